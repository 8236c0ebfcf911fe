import { isLeftOut, MAIL_KEPT_DAYS, type MailPart, SEEN_MAIL_KEPT_DAYS } from "@tax-receipts/core";
import { useCallback, useEffect } from "react";
import { Banner, Button, ErrorState, Group, LoadingState, Section, Text } from "@/components/ui";
import { postMailRetry } from "@/lib/api/inbox";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { loadMail, markMailSeen } from "@/lib/store/inbox";
import { GmailConfirmation } from "./GmailConfirmation";
import { DroppedPart, KeptPart } from "./MailParts";
import { MailSummary } from "./MailSummary";
import { useLiveRemote } from "./useLiveRemote";

/** Logos come last, so that they do not bury what may need saving. */
const isDecoration = (part: MailPart) => part.dropped === "decoration" && !part.mayBeReceipt;

export function OpenedMail({ id }: { id: string }) {
  const { data: mail, error, reload } = useLiveRemote(useCallback(() => loadMail(id), [id]));
  const [retry, retrying] = useAction(() => postMailRetry(id).then(reload));
  // Only once it is on the screen has the user been told.
  useEffect(() => {
    if (mail?.isUnseen) void markMailSeen(mail.id);
  }, [mail]);
  if (!mail) return error ? <ErrorState text={error} onRetry={reload} /> : <LoadingState />;

  const parts = [...mail.parts].sort((a, b) => Number(isDecoration(a)) - Number(isDecoration(b)));
  const kept = parts.flatMap((part, index) => (part.dropped ? [] : <KeptPart key={index} part={part} />));
  const dropped = parts.flatMap((part, index) =>
    part.dropped ? <DroppedPart key={index} mailId={id} part={part} reason={part.dropped} onSaved={reload} /> : [],
  );
  return (
    <>
      <MailSummary mail={mail} />
      {mail.status === "waiting" && <Banner text={t("inbox.mail.waitingText")} />}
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
          {mail.status === "unpacked" && parts.some((part) => part.dropped === "unreadable") && (
            <Button label={t("common.retry")} variant="secondary" busy={retrying} onPress={retry} />
          )}
          {parts.some(isLeftOut) && (
            <Text variant="small" color="muted">
              {t("inbox.mail.removal", { days: MAIL_KEPT_DAYS, seenDays: SEEN_MAIL_KEPT_DAYS })}
            </Text>
          )}
        </Section>
      )}
    </>
  );
}
