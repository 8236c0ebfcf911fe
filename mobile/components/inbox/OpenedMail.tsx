import type { MailPart } from "@tax-receipts/core";
import { useCallback } from "react";
import { Banner, Button, ErrorState, Group, LoadingState, Section } from "@/components/ui";
import { getMail } from "@/lib/api/inbox";
import { useRemote } from "@/lib/hooks/useRemote";
import { t } from "@/lib/i18n";
import { syncDocuments } from "@/lib/store/outbox";
import { GmailConfirmation } from "./GmailConfirmation";
import { DroppedPart, KeptPart } from "./MailParts";
import { MailSummary } from "./MailSummary";

/** Logos come last, so that they do not bury what may need saving. */
const isDecoration = (part: MailPart) => part.dropped === "decoration";

/** The documents come too, so that none of the mail's is taken for deleted. */
async function loadWithDocuments(id: string) {
  const mail = await getMail(id);
  await syncDocuments();
  return mail;
}

export function OpenedMail({ id }: { id: string }) {
  const { data: mail, error, retry } = useRemote(useCallback(() => loadWithDocuments(id), [id]));
  if (!mail) return error ? <ErrorState text={error} onRetry={retry} /> : <LoadingState />;

  const parts = [...mail.parts].sort((a, b) => Number(isDecoration(a)) - Number(isDecoration(b)));
  const kept = parts.flatMap((part, index) => (part.dropped ? [] : <KeptPart key={index} part={part} />));
  const dropped = parts.flatMap((part, index) =>
    part.dropped ? <DroppedPart key={index} mailId={id} part={part} reason={part.dropped} onSaved={retry} /> : [],
  );
  return (
    <>
      <MailSummary mail={mail} />
      {mail.status === "waiting" && (
        <Banner text={t("inbox.mail.waitingText")}>
          <Button label={t("inbox.mail.checkAgain")} variant="secondary" onPress={retry} />
        </Banner>
      )}
      {mail.status === "unpacked" && mail.parts.length === 0 && <Banner text={t("inbox.mail.empty")} />}
      {mail.confirmation && <GmailConfirmation {...mail.confirmation} />}
      {kept.length > 0 && (
        <Section label={t("inbox.mail.made")}>
          <Group>{kept}</Group>
        </Section>
      )}
      {dropped.length > 0 && (
        <Section label={t("inbox.mail.leftOut")}>
          <Group>{dropped}</Group>
        </Section>
      )}
    </>
  );
}
