import {
  type Document,
  type DocumentKind,
  documentKindSchema,
  effectiveDate,
  formatMoney,
  fyLabel,
  fyOf,
  hasClaim,
  isClaimable,
} from "@tax-receipts/core";
import { useState } from "react";
import { Banner, Button, confirm, PickerSheet, Row, toast } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { editDocument } from "@/lib/store/documents";
import { useCheckedEdit } from "./useCheckedEdit";

interface Props {
  document: Document;
}

const UNION_FEES = /\bunion\b(?! (?:bank|super))|\b(?:association|federation) (?:fees?|dues)\b/i;
const YEARS_OFFERED = 4;
const KINDS = documentKindSchema.options.map((value) => ({ value, label: t(`kinds.name.${value}`) }));

const mayStopClaiming = () =>
  confirm({
    title: t("kinds.stopClaiming"),
    message: t("kinds.stopClaimingText"),
    confirmLabel: t("kinds.stopClaimingConfirm"),
    destructive: true,
  });

async function changeKind(document: Document, kind: DocumentKind) {
  if (kind === document.kind) return;
  if (hasClaim(document) && !isClaimable({ kind }) && !(await mayStopClaiming())) return;
  await editDocument(document.id, { kind, statementFy: kind === "statement" ? document.fy : null });
}

/** Says what a document is, unless it is a plain purchase. */
export function KindNotice({ document }: Props) {
  const { kind, locked, lineItems } = document;
  const [makePurchase] = useAction(async () => {
    await changeKind(document, "purchase");
    toast.success(t("kinds.madePurchase"));
  });
  if (locked || kind === "purchase") return null;
  if (kind === "statement") return <StatementYear document={document} />;

  const fees = kind === "payslip" && lineItems.find(({ description }) => UNION_FEES.test(description));
  const text = fees
    ? t("kinds.unionFees", { amount: formatMoney(Math.abs(fees.amountCents)) })
    : t(`kinds.text.${kind}`);
  return (
    <Banner icon="document-text-outline" title={t(`kinds.title.${kind}`)} text={text}>
      <Button
        label={t(kind === "bank-statement" ? "kinds.claimPayment" : "kinds.makePurchase")}
        variant="secondary"
        onPress={makePurchase}
      />
    </Banner>
  );
}

function StatementYear({ document }: Props) {
  const [picking, setPicking] = useState(false);
  const saveEdit = useCheckedEdit(document);
  const [setYear] = useAction((statementFy: number) => saveEdit({ statementFy }));
  const years = Array.from({ length: YEARS_OFFERED }, (_, back) => fyOf(effectiveDate(document)) - back);
  return (
    <Banner
      icon="calendar-outline"
      title={t("kinds.statement", { year: fyLabel(document.fy) })}
      text={t("kinds.statementText")}
    >
      <Button label={t("kinds.changeYear")} variant="secondary" onPress={() => setPicking(true)} />
      {picking && (
        <PickerSheet
          title={t("kinds.yearTitle")}
          options={years.map((value) => ({ value, label: fyLabel(value) }))}
          value={document.fy}
          onPick={setYear}
          onClose={() => setPicking(false)}
        />
      )}
    </Banner>
  );
}

/** A row of a `Group`, from which any kind can be chosen. */
export function KindRow({ document }: Props) {
  const [picking, setPicking] = useState(false);
  const [change] = useAction((kind: DocumentKind) => changeKind(document, kind));
  return (
    <>
      <Row
        icon="pricetag-outline"
        title={t("kinds.row")}
        subtitle={t(`kinds.name.${document.kind}`)}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <PickerSheet
          title={t("kinds.pickTitle")}
          options={KINDS}
          value={document.kind}
          onPick={change}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
