import type { AuditIssue, AuditReport, Claim } from "@tax-receipts/core";
import { router } from "expo-router";
import { useState } from "react";
import { Badge, Banner, Button, Card, Group, Inline, Row, Section, Text } from "@/components/ui";
import { postAudit } from "@/lib/api/review";
import { usePaidAction } from "@/lib/hooks/usePaidAction";
import { t } from "@/lib/i18n";
import { addedOn, titleOf } from "@/lib/receipts/standing";
import { useIsSubscriber } from "@/lib/store/account";
import { flush, useDocuments } from "@/lib/store/documents";

const BAND_TONES = { low: "success", medium: "warning", high: "danger" } as const;

const fingerprint = (claims: Claim[]) =>
  claims.map(({ id, category, deductibleCents }) => `${id} ${category} ${deductibleCents}`).join();

export function AuditCheck({ claims, fy }: { claims: Claim[]; fy: number }) {
  const subscriber = useIsSubscriber();
  const [checked, setChecked] = useState<{ report: AuditReport; claims: string } | null>(null);
  const [run, busy] = usePaidAction(async () => {
    await flush();
    setChecked({ report: await postAudit(fy), claims: fingerprint(claims) });
  });
  const shown = subscriber ? checked : null;
  return (
    <Section label={t("review.audit.label")}>
      {shown?.report.issues.map((issue, index) => (
        <Issue key={index} issue={issue} />
      ))}
      {shown && !shown.report.issues.length && (
        <Banner tone="success" icon="checkmark-circle-outline" title={t("review.audit.clear")} />
      )}
      <Card>
        {shown && <Score report={shown.report} outdated={shown.claims !== fingerprint(claims)} />}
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
    </Section>
  );
}

function Score({ report: { score, band }, outdated }: { report: AuditReport; outdated: boolean }) {
  return (
    <>
      <Inline wrap>
        <Text variant="amount" figures grow>
          {t("review.audit.score", { score })}
        </Text>
        <Badge label={t(`review.audit.band.${band}`)} tone={BAND_TONES[band]} />
      </Inline>
      {outdated && (
        <Text variant="smallStrong" color="warning">
          {t("review.audit.outdated")}
        </Text>
      )}
    </>
  );
}

function Issue({ issue }: { issue: AuditIssue }) {
  const all = useDocuments();
  const documents = [issue.documentId, ...issue.relatedDocumentIds].flatMap(
    (id) => all.find((document) => document.id === id) ?? [],
  );
  return (
    <Card stripe={issue.severity === "high" ? "danger" : "warning"}>
      <Text>{issue.message}</Text>
      <Group>
        {documents.map((document) => (
          <Row
            key={document.id}
            title={titleOf(document)}
            subtitle={t(`documents.origin.${document.source}`, { date: addedOn(document) })}
            onPress={() => router.push(`/document/${document.id}`)}
          />
        ))}
      </Group>
    </Card>
  );
}
