import { formatDay, localDate, type Mail } from "@tax-receipts/core";
import { Badge, Card, Inline, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import type { Tone } from "@/lib/theme";

function outcomeOf({ status, parts }: Mail): { label: string; tone: Tone } {
  if (status === "waiting") return { label: t("inbox.mail.waiting"), tone: "neutral" };
  if (status === "confirmation") return { label: t("inbox.mail.confirmation"), tone: "warning" };
  const count = parts.filter((part) => !part.dropped).length;
  if (count === 0) return { label: t("inbox.mail.nothing"), tone: "danger" };
  return { label: t("inbox.mail.receipts", { count }), tone: "success" };
}

/** So that a lost attachment shows in the list, even beside a receipt that was made. */
const countLeftOut = ({ parts }: Mail) =>
  parts.filter(({ dropped }) => dropped && !["decoration", "signature", "repeated", "covering_note"].includes(dropped))
    .length;

function formatArrival(moment: Date) {
  return `${formatDay(localDate(moment))}, ${moment.toLocaleTimeString("en-AU", { hour: "numeric", minute: "2-digit" })}`;
}

/** In a list, where it can be pressed, long lines are cut short. */
export function MailSummary({ mail, onPress }: { mail: Mail; onPress?: () => void }) {
  const { label, tone } = outcomeOf(mail);
  const leftOut = countLeftOut(mail);
  return (
    <Card stripe={tone} onPress={onPress} style={{ gap: 2 }}>
      {mail.status !== "waiting" && (
        <>
          <Text variant="strong" numberOfLines={onPress && 2}>
            {mail.subject ?? t("inbox.mail.noSubject")}
          </Text>
          <Text variant="small" color="muted" numberOfLines={onPress && 1}>
            {mail.sender ?? t("inbox.mail.noSender")}
          </Text>
        </>
      )}
      <Inline wrap style={{ marginTop: 4 }}>
        <Text variant="small" color="muted" grow>
          {formatArrival(new Date(mail.receivedAt))}
        </Text>
        {leftOut > 0 && <Badge label={t("inbox.mail.leftOutCount", { count: leftOut })} tone="warning" />}
        <Badge label={label} tone={tone} />
      </Inline>
    </Card>
  );
}
