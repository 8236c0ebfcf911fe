import { type Document, formatMoney, type LineItem } from "@tax-receipts/core";
import { useState } from "react";
import { Button, Group, PickerSheet, Row, Section, Text } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { type Destination, destinationsOf, mismatchedLinesCents, ownerOf, planMove } from "@/lib/receipts/lines";
import { addDeduction, editDeduction } from "@/lib/store/documents";

const LINES_SHOWN = 12;

export function LineItems({ document }: { document: Document }) {
  const [showsAll, setShowsAll] = useState(false);
  const [moving, setMoving] = useState<LineItem>();
  const { lineItems, foreign, isRefund } = document;
  if (!lineItems.length) return null;

  const shown = showsAll ? lineItems : lineItems.slice(0, LINES_SHOWN);
  const mismatch = mismatchedLinesCents(document);
  return (
    <Section label={t("documents.lines")}>
      <Group>
        {shown.map((line) => {
          const movable = line.amountCents > 0 && !isRefund;
          const owner = movable && ownerOf(document, line);
          return (
            <Row
              key={line.id}
              title={line.quantity > 1 ? `${line.quantity} × ${line.description}` : line.description}
              subtitle={owner ? t(`common.category.${owner.category}`) : undefined}
              value={formatMoney(line.amountCents, foreign?.currency)}
              onPress={movable ? () => setMoving(line) : undefined}
            />
          );
        })}
      </Group>
      {shown.length < lineItems.length && (
        <Button
          label={t("documents.showAllLines", { count: lineItems.length })}
          variant="link"
          onPress={() => setShowsAll(true)}
        />
      )}
      {mismatch !== null && (
        <Text variant="small" color="muted">
          {t("documents.linesDiffer", { amount: formatMoney(mismatch, foreign?.currency) })}
        </Text>
      )}
      {moving && <MoveLinePicker document={document} line={moving} onClose={() => setMoving(undefined)} />}
    </Section>
  );
}

const nameOf = (to: Destination) =>
  typeof to === "string"
    ? t(`common.category.${to}`)
    : t("deductions.move.existing", {
        category: t(`common.category.${to.category}`),
        amount: formatMoney(to.costCents),
      });

function MoveLinePicker({ document, line, onClose }: { document: Document; line: LineItem; onClose: () => void }) {
  const owner = ownerOf(document, line);
  const [move] = useAction(async (to: Destination) => {
    if (to === owner) return;
    const plan = planMove(document, line, to);
    await ("add" in plan ? addDeduction(plan.add) : editDeduction(document.id, plan.deductionId, plan.edit));
  });
  return (
    <PickerSheet<Destination>
      title={t("deductions.move.title", { line: line.description })}
      options={destinationsOf(document, line).map((value) => ({ value, label: nameOf(value) }))}
      value={owner}
      onPick={move}
      onClose={onClose}
    />
  );
}
