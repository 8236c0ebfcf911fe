import { formatDay, localDate, type Mail } from "@tax-receipts/core";
import { Badge, Card, Inline, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { outcomesOf, toneOf } from "@/lib/receipts/mail-outcome";
import { useOutboxView } from "@/lib/store/outbox";

function formatArrival(moment: Date) {
  return `${formatDay(localDate(moment))}, ${moment.toLocaleTimeString("en-AU", { hour: "numeric", minute: "2-digit" })}`;
}

/** In a list, where it can be pressed, long lines are cut short. */
export function MailSummary({ mail, onPress }: { mail: Mail; onPress?: () => void }) {
  const outcomes = outcomesOf(
    mail,
    useOutboxView((view) => view.byId),
  );
  return (
    <Card stripe={toneOf(outcomes)} onPress={onPress} style={{ gap: 2 }}>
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
        {outcomes.map((outcome) => (
          <Badge key={outcome.label} {...outcome} />
        ))}
      </Inline>
    </Card>
  );
}
