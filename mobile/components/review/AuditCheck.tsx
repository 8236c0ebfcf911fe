import { type AuditIssue, type AuditReport, formatDate, localDate, type Year } from "@tax-receipts/core";
import { DocumentLinks } from "@/components/documents/DocumentLinks";
import { Badge, Banner, Button, Card, Inline, Section, Text } from "@/components/ui";
import { usePaidAction } from "@/lib/hooks/usePaidAction";
import { t } from "@/lib/i18n";
import { useIsSubscriber } from "@/lib/store/account";
import { fingerprintOf, runAudit, useAudits } from "@/lib/store/audits";

const BAND_TONES = { low: "success", medium: "warning", high: "danger" } as const;

export function AuditCheck({ year }: { year: Year }) {
  const subscriber = useIsSubscriber();
  const checked = useAudits(({ byYear }) => (subscriber ? byYear[year.fy] : undefined));
  const [run, busy] = usePaidAction(() => runAudit(year.fy));
  const isOutdated = checked !== undefined && checked.fingerprint !== fingerprintOf(year);
  return (
    <Section label={t("review.audit.label")}>
      <Card>
        {checked && <Score report={checked.report} isOutdated={isOutdated} />}
        <Text variant="small" color="muted">
          {t("review.audit.text")}
        </Text>
        <Button
          label={t("review.audit.run")}
          icon={subscriber ? "shield-checkmark-outline" : "lock-closed-outline"}
          busy={busy}
          onPress={run}
        />
      </Card>
      {checked?.report.issues.length === 0 && !isOutdated && (
        <Banner tone="success" icon="checkmark-circle-outline" title={t("review.audit.clear")} />
      )}
      {likeIssues(checked?.report.issues ?? []).map(([kind, issues]) => (
        <Issues key={kind} issues={issues} />
      ))}
    </Section>
  );
}

function Score({ report: { score, band, createdAt }, isOutdated }: { report: AuditReport; isOutdated: boolean }) {
  return (
    <>
      <Inline wrap>
        <Text variant="amount" figures grow>
          {t("review.audit.score", { score })}
        </Text>
        <Badge label={t(`review.audit.band.${band}`)} tone={isOutdated ? "neutral" : BAND_TONES[band]} />
      </Inline>
      <Text variant="smallStrong" color={isOutdated ? "warning" : "muted"}>
        {t(isOutdated ? "review.audit.outdated" : "review.audit.checked", {
          date: formatDate(localDate(new Date(createdAt))),
        })}
      </Text>
    </>
  );
}

function groupBy(issues: AuditIssue[], keyOf: (issue: AuditIssue) => string) {
  const groups = new Map<string, AuditIssue[]>();
  for (const issue of issues) groups.set(keyOf(issue), [...(groups.get(keyOf(issue)) ?? []), issue]);
  return [...groups];
}

const likeIssues = (issues: AuditIssue[]) => groupBy(issues, ({ kind, points }) => `${kind} ${points > 0}`);

/** Issues of one kind. Those that say the same thing say it once, above all their receipts. */
function Issues({ issues }: { issues: AuditIssue[] }) {
  const points = issues.reduce((sum, issue) => sum + issue.points, 0);
  const stripe = issues[0]?.severity === "high" ? "danger" : points > 0 ? "warning" : "neutral";
  return (
    <Card stripe={stripe}>
      <Text variant="smallStrong" color="muted">
        {t("review.audit.points", { count: points })}
      </Text>
      {groupBy(issues, ({ message }) => message).flatMap(([message, alike]) => {
        const ids = alike.flatMap(({ documentId, relatedDocumentIds }) =>
          [documentId ?? [], relatedDocumentIds].flat(),
        );
        return [
          <Text key={message}>{message}</Text>,
          <DocumentLinks key={`${message} links`} ids={[...new Set(ids)]} />,
        ];
      })}
    </Card>
  );
}
