import { type Document, formatMoney, type LineItem } from "@tax-receipts/core";
import { useState } from "react";
import { LineExcerpt } from "@/components/evidence/LineExcerpt";
import { Button, Group, PickerSheet, Row, Section, Sheet, Text } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { type Destination, destinationsOf, mismatchedLinesCents, ownerOf, planMove } from "@/lib/receipts/lines";
import { addDeduction, editDeduction } from "@/lib/store/documents";

const LINES_SHOWN = 12;

const isMovable = ({ isRefund }: Document, line: LineItem) => line.amountCents > 0 && !isRefund;

export function LineItems({ document }: { document: Document }) {
  const [showsAll, setShowsAll] = useState(false);
  const [opened, setOpened] = useState<LineItem>();
  const { lineItems, foreign } = document;
  if (!lineItems.length) return null;

  const shown = showsAll ? lineItems : lineItems.slice(0, LINES_SHOWN);
  const mismatch = mismatchedLinesCents(document);
  return (
    <Section label={t("documents.lines")}>
      <Group>
        {shown.map((line) => {
          const owner = isMovable(document, line) && ownerOf(document, line);
          return (
            <Row
              key={line.id}
              title={line.quantity > 1 ? `${line.quantity} × ${line.description}` : line.description}
              subtitle={owner ? t(`common.category.${owner.category}`) : undefined}
              value={formatMoney(line.amountCents, foreign?.currency)}
              onPress={() => setOpened(line)}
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
      {opened && <LineSheet document={document} line={opened} onClose={() => setOpened(undefined)} />}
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

/** Where the line was read, and where it can be moved to. */
function LineSheet({ document, line, onClose }: { document: Document; line: LineItem; onClose: () => void }) {
  const owner = ownerOf(document, line);
  const [move] = useAction(async (to: Destination) => {
    if (to === owner) return;
    const plan = planMove(document, line, to);
    await ("add" in plan ? addDeduction(plan.add) : editDeduction(document.id, plan.deductionId, plan.edit));
  });
  const excerpt = <LineExcerpt document={document} line={line} />;
  if (!isMovable(document, line)) {
    return (
      <Sheet title={line.description} onClose={onClose}>
        {excerpt}
      </Sheet>
    );
  }
  return (
    <PickerSheet<Destination>
      title={t("deductions.move.title", { line: line.description })}
      options={destinationsOf(document, line).map((value) => ({ value, label: nameOf(value) }))}
      value={owner}
      onPick={move}
      onClose={onClose}
    >
      {excerpt}
    </PickerSheet>
  );
}
