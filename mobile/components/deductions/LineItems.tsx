import {
  type Category,
  coveredLines,
  type Document,
  formatMoney,
  isItem,
  type LineItem,
  linesAddUp,
  listedCents,
  ownersOf,
  planMove,
} from "@tax-receipts/core";
import { useState } from "react";
import { PageJoins } from "@/components/capture/PageJoins";
import { LineExcerpt } from "@/components/evidence/LineExcerpt";
import { Button, Group, PickerSheet, Row, Section, Sheet, Text } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { addDeduction, editDeduction } from "@/lib/store/documents";
import { CATEGORY_OPTIONS } from "./categories";

const LINES_SHOWN = 12;

const isMovable = ({ isRefund }: Document, line: LineItem) => isItem(line) && !isRefund;

export function LineItems({ document }: { document: Document }) {
  const [showsAll, setShowsAll] = useState(false);
  const [opened, setOpened] = useState<LineItem>();
  const { lineItems, foreign } = document;
  if (!lineItems.length) return null;

  const shown = showsAll ? lineItems : lineItems.slice(0, LINES_SHOWN);
  const hasTotal = document.totalCents !== null || foreign !== null;
  const owners = ownersOf(document);
  return (
    <Section label={t("documents.lines")}>
      <Group>
        {shown.map((line) => {
          const owner = isMovable(document, line) && owners.get(line.id);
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
      {hasTotal && !linesAddUp(document) && (
        <>
          <Text variant="small" color="muted">
            {t("documents.linesDiffer", { amount: formatMoney(listedCents(document), foreign?.currency) })}
          </Text>
          {(document.pageCount ?? 0) > 1 && <PageJoins document={document} />}
        </>
      )}
      {opened && <LineSheet document={document} line={opened} onClose={() => setOpened(undefined)} />}
    </Section>
  );
}

/** Where the line was read, and where it can be moved to. */
function LineSheet({ document, line, onClose }: { document: Document; line: LineItem; onClose: () => void }) {
  const owner = ownersOf(document).get(line.id);
  const isAmongOthers = owner && owner.category !== "none" && coveredLines(document, owner).filter(isItem).length > 1;
  const [move] = useAction(async (category: Category) => {
    onClose();
    const plan = planMove(document, line, category);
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
    <PickerSheet
      title={t("deductions.move.title", { line: line.description })}
      options={CATEGORY_OPTIONS}
      value={owner?.category}
      onPick={(category) => category !== owner?.category && move(category)}
      onClose={onClose}
    >
      {excerpt}
      {isAmongOthers && (
        <Button label={t("deductions.move.apart")} variant="link" onPress={() => move(owner.category)} />
      )}
    </PickerSheet>
  );
}
