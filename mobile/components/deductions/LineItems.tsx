import { type Category, type Deduction, type Document, formatMoney, type LineItem } from "@tax-receipts/core";
import { useState } from "react";
import { Button, Group, type Option, PickerSheet, Row, Section, Text } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { directDeductions, mismatchedLinesCents, moveLine, ownerOf } from "@/lib/receipts/lines";
import { addDeduction, editDeduction } from "@/lib/store/documents";
import { CATEGORY_OPTIONS } from "./CategoryPicker";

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

/** Offers the deductions that can take a line, then each category that has none. */
function MoveLinePicker({ document, line, onClose }: { document: Document; line: LineItem; onClose: () => void }) {
  const owner = ownerOf(document, line);
  const takers = directDeductions(document).filter(({ basis }) => basis.kind !== "amount");
  const options: Option<Deduction | Category>[] = [
    ...takers.map((value) => ({
      value,
      label: t("deductions.move.existing", {
        category: t(`common.category.${value.category}`),
        amount: formatMoney(value.costCents),
      }),
    })),
    // A line that joined an asset would be depreciated with it, so an asset's category is offered afresh too.
    ...CATEGORY_OPTIONS.filter(
      ({ value }) => !takers.some(({ category, equipment }) => category === value && !equipment),
    ),
  ];

  const [move] = useAction(async (target: Deduction | Category) => {
    if (target === owner) return;
    if (typeof target !== "string") {
      const { deductionId, basis } = moveLine(document, line, target);
      return editDeduction(document.id, deductionId, { basis });
    }
    return addDeduction({
      documentId: document.id,
      category: target,
      label: line.description,
      workUsePct: target === "none" ? 0 : 100,
      basis: { kind: "lines", lineItemIds: [line.id] },
    });
  });
  return (
    <PickerSheet
      title={t("deductions.move.title", { line: line.description })}
      options={options}
      value={owner}
      onPick={move}
      onClose={onClose}
    />
  );
}
