import { type Document, localDate } from "@tax-receipts/core";
import { router } from "expo-router";
import { View } from "react-native";
import { deleteAfterAsking } from "@/components/documents/delete-document";
import { Thumbnail } from "@/components/documents/Thumbnail";
import { Badge, Bar, Button, Card, confirm, Inline, Text, toast, Touchable } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { titleOf } from "@/lib/receipts/standing";
import { discardWaiting, retryAnalysis, useUploadProgress } from "@/lib/store/documents";
import type { Subject, Waiting } from "@/lib/sync/types";
import { space } from "@/lib/theme";
import { subjectTitle } from "./titles";

const clockTime = new Intl.DateTimeFormat("en-AU", { hour: "numeric", minute: "2-digit" });
const dayAndTime = new Intl.DateTimeFormat("en-AU", {
  day: "numeric",
  month: "short",
  hour: "numeric",
  minute: "2-digit",
});

const open = ({ id }: Document) => router.push(`/document/${id}`);

/** An allowance can put a file off until tomorrow. */
const timeOfTry = (at: number) => (localDate(new Date(at)) === localDate() ? clockTime : dayAndTime).format(at);

function explain({ why, message, nextTryAt }: Waiting) {
  const reason = t(`waiting.why.${why}`);
  if (why !== "server" && why !== "refused") return reason;
  const next = nextTryAt ? t("waiting.nextTry", { time: timeOfTry(nextTryAt) }) : t("waiting.nextOpen");
  return [reason, message, next].filter(Boolean).join(" ");
}

export function WaitingCard({ waiting }: { waiting: Waiting }) {
  const { id, document, what, why, canDiscard } = waiting;
  const progress = useUploadProgress(id);
  const stuck = why === "refused" || why === "file_missing";
  const heading = <Heading subject={waiting} badge={t(`waiting.what.${what}`)} isDeleted={what === "delete"} />;
  return (
    <Card stripe={stuck ? "danger" : "warning"}>
      {document && what !== "delete" ? <Touchable onPress={() => open(document)}>{heading}</Touchable> : heading}
      <Text variant="small" color={stuck ? "danger" : "text"}>
        {explain(waiting)}
      </Text>
      {progress !== undefined && (
        <View role="progressbar" aria-label={t("waiting.progress")} aria-valuenow={Math.round(progress * 100)}>
          <Bar share={progress} />
        </View>
      )}
      {canDiscard && <Discard waiting={waiting} />}
      {document && stuck && what === "upload" && !canDiscard && <DeleteReceipt document={document} />}
    </Card>
  );
}

function Discard({ waiting }: { waiting: Waiting }) {
  const name = subjectTitle(waiting);
  const [discard] = useAction(async () => {
    const confirmed = await confirm({
      title: t("waiting.discard.title"),
      message: t("waiting.discard.message", { name }),
      confirmLabel: t("waiting.discard.confirm"),
      destructive: true,
    });
    if (!confirmed) return;
    await discardWaiting(waiting.id);
    toast.success(t("waiting.discard.done"));
  });
  return (
    <Inline>
      <Button
        label={t("waiting.discard.label")}
        accessibilityLabel={t("waiting.discard.labelOne", { name })}
        variant="link"
        icon="close-circle-outline"
        onPress={discard}
      />
    </Inline>
  );
}

function DeleteReceipt({ document }: { document: Document }) {
  const [remove] = useAction(() => deleteAfterAsking(document));
  return (
    <Inline>
      <Button label={t("waiting.deleteReceipt")} variant="link" icon="trash-outline" onPress={remove} />
    </Inline>
  );
}

export function FailedCard({ document }: { document: Document }) {
  const [retry, retrying] = useAction(() => retryAnalysis(document.id));
  const name = titleOf(document);
  return (
    <Card stripe="danger">
      <Heading subject={{ document }} />
      <Text variant="small">{t(`documents.error.${document.errorCode ?? "reader_failed"}`)}</Text>
      <Inline gap={space.xl} wrap>
        <Button
          label={t("waiting.retry")}
          accessibilityLabel={t("waiting.retryOne", { name })}
          variant="link"
          icon="refresh"
          busy={retrying}
          onPress={retry}
        />
        <Button
          label={t("waiting.open")}
          accessibilityLabel={t("waiting.openOne", { name })}
          variant="link"
          icon="create-outline"
          onPress={() => open(document)}
        />
      </Inline>
    </Card>
  );
}

/** Receipts that have not been read share one title, so the picture and the time of capture tell them apart. */
function Heading({ subject, badge, isDeleted }: { subject: Subject; badge?: string; isDeleted?: boolean }) {
  const { document } = subject;
  return (
    <Inline gap={space.md} style={{ alignItems: "flex-start" }}>
      {document && !isDeleted && <Thumbnail document={document} />}
      <View style={{ flex: 1 }}>
        <Text variant="strong" numberOfLines={2}>
          {subjectTitle(subject)}
        </Text>
        {document && (
          <Text variant="small" color="muted">
            {t("waiting.added", { when: dayAndTime.format(new Date(document.createdAt)) })}
          </Text>
        )}
      </View>
      {badge && <Badge label={badge} />}
    </Inline>
  );
}
