import { formatMoney, type Year } from "@tax-receipts/core";
import { router } from "expo-router";
import { useState } from "react";
import { Banner, Button, Group, Row, Section } from "@/components/ui";
import { t } from "@/lib/i18n";
import { titleOf } from "@/lib/receipts/standing";

const ROWS_SHOWN = 3;

/** The accepted claims that the year changed or set aside, each with its reason. */
export function YearChanges({ year }: { year: Year }) {
  const [showsAll, setShowsAll] = useState(false);
  if (!year.changed.length) return null;
  const shown = showsAll ? year.changed : year.changed.slice(0, ROWS_SHOWN);
  return (
    <Section label={t("year.changed")}>
      <Group>
        {shown.map(({ id, document, label, notes, deductibleCents }) => (
          <Row
            key={id}
            title={document ? `${titleOf(document)}: ${label}` : label}
            subtitle={notes[0]?.text}
            value={formatMoney(deductibleCents)}
            onPress={document ? () => router.push(`/document/${document.id}`) : undefined}
          />
        ))}
      </Group>
      {shown.length < year.changed.length && (
        <Button
          label={t("year.showAll", { count: year.changed.length })}
          variant="link"
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}

const ASKED = ["rule-change", "refund-unmatched", "possible-set", "unclear-discount", "which-vehicle"] as const;

/** Points to the first receipt for each kind of question that changes the year's total. */
export function YearQuestions({ year }: { year: Year }) {
  return ASKED.map((code) => {
    const issues = year.issues.filter((issue) => issue.code === code);
    const documentId = issues[0]?.documentIds[0];
    return (
      documentId && (
        <Banner
          key={code}
          tone="warning"
          icon="help-circle-outline"
          title={t(`year.asks.${code}`, { count: issues.length })}
          onPress={() => router.push(`/document/${documentId}`)}
        />
      )
    );
  });
}
