import { type DropReason, formatMoney, type MailPart } from "@tax-receipts/core";
import { router } from "expo-router";
import { View } from "react-native";
import { Button, Row, toast } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { troubleWith } from "@/lib/receipts/mail-outcome";
import { titleOf } from "@/lib/receipts/standing";
import { useDocument } from "@/lib/store/documents";
import { saveMailPart } from "@/lib/store/inbox";

const nameOf = ({ kind, name }: MailPart) =>
  kind === "text" ? t("inbox.mail.text") : (name ?? t("inbox.mail.attachment"));

export function KeptPart({ part }: { part: MailPart }) {
  const document = useDocument(part.documentId);
  if (!document) return <Row icon="receipt-outline" title={nameOf(part)} subtitle={t("inbox.mail.gone")} />;
  const title = titleOf(document);
  const notes = [
    title !== nameOf(part) && nameOf(part),
    troubleWith(document)?.label,
    part.isCut && t("inbox.mail.cut"),
  ];
  return (
    <Row
      icon="receipt-outline"
      title={title}
      subtitle={notes.filter(Boolean).join(" · ") || undefined}
      value={document.totalCents === null ? undefined : formatMoney(document.totalCents)}
      onPress={() => router.push(`/document/${document.id}`)}
    />
  );
}

function reasonFor({ fileType, mayBeReceipt }: MailPart, reason: DropReason): string {
  if (reason === "file_unsupported" && fileType) return t("inbox.mail.wrongType", { type: fileType });
  const sentence = t(`inbox.dropped.${reason}`);
  return mayBeReceipt ? `${sentence} ${t("inbox.mail.mayBeReceipt")}` : sentence;
}

interface DroppedProps {
  mailId: string;
  part: MailPart;
  reason: DropReason;
  onSaved: () => void;
}

export function DroppedPart({ mailId, part, reason, onSaved }: DroppedProps) {
  const { kind, documentId } = part;
  const [save, busy] = useAction(async (id: string) => {
    await saveMailPart(mailId, id);
    toast.success(t("inbox.mail.saved"));
    onSaved();
  });
  return (
    <>
      <Row
        icon={kind === "text" ? "document-text-outline" : "attach-outline"}
        title={nameOf(part)}
        subtitle={reasonFor(part, reason)}
      />
      {documentId && (
        <View style={{ marginLeft: 46, marginRight: 14, marginTop: -12 }}>
          <Button
            label={t(kind === "text" ? "inbox.mail.saveText" : "inbox.mail.saveFile")}
            variant="link"
            busy={busy}
            onPress={() => save(documentId)}
          />
        </View>
      )}
    </>
  );
}
