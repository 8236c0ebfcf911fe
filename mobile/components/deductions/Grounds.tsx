import {
  type Confidence,
  coveredLines,
  type Deduction,
  directDeductions,
  formatMoney,
  sumCents,
} from "@tax-receipts/core";
import { useState } from "react";
import { Badge, Button, SourceLink, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import type { DeductionProps } from "./actions";

const LINES_SHOWN = 3;

export const CONFIDENCE_TONES = { high: "success", medium: "warning", low: "danger" } as const;

export function ConfidenceBadge({ confidence }: { confidence: Confidence }) {
  return <Badge label={t(`deductions.confidence.${confidence}`)} tone={CONFIDENCE_TONES[confidence]} />;
}

/** One sentence, with the rest and its source a tap away. */
export function Reason({ deduction: { reason, source } }: { deduction: Deduction }) {
  const [isOpen, setIsOpen] = useState(false);
  const lead = /^.+?[.?](?=\s+[A-Z])/.exec(reason)?.[0] ?? reason;
  return (
    <>
      <Text>{isOpen ? reason : lead}</Text>
      {isOpen && source && <SourceLink source={source} />}
      {!isOpen && (source || lead !== reason) && (
        <Button label={t("deductions.why")} variant="link" onPress={() => setIsOpen(true)} />
      )}
    </>
  );
}

/** Which part of the receipt a deduction is for. */
export function Covered({ document, deduction }: DeductionProps) {
  const lines = directDeductions(document).length > 1 ? coveredLines(document, deduction) : [];
  const named = lines
    .slice(0, LINES_SHOWN)
    .map((line) => `${line.description} ${formatMoney(line.amountCents, document.foreign?.currency)}`);
  if (lines.length > LINES_SHOWN) named.push(t("deductions.moreLines", { count: lines.length - LINES_SHOWN }));
  const isAdjusted = deduction.costCents !== sumCents(lines.map((line) => line.amountCents));
  if (lines.length && isAdjusted && !document.foreign)
    named.push(t("deductions.adjusted", { amount: formatMoney(deduction.costCents) }));
  const text = named.join(" · ") || deduction.label;
  return text ? (
    <Text variant="small" color="muted">
      {text}
    </Text>
  ) : null;
}
