// The two sides of a conflict, in words.
import {
  type Conflict,
  type Deduction,
  type Document,
  type DocumentKind,
  editDeduction,
  formatAbn,
  formatDate,
  formatMoney,
  fyLabel,
  type LineItem,
  recordsOfKind,
} from "@tax-receipts/core";
import { t } from "@/lib/i18n";
import { titleOf } from "@/lib/receipts/standing";
import { getDocuments } from "@/lib/store/documents";
import { getRecords } from "@/lib/store/records";

type FieldConflict = Extract<Conflict, { kind: "field" }>;

function purchaseText(documentId: string) {
  if (documentId === "none") return t("waiting.conflict.noPurchase");
  const purchase = getDocuments().find(({ id }) => id === documentId);
  if (!purchase) return t("waiting.conflict.anotherReceipt");
  return [titleOf(purchase), purchase.docDate && formatDate(purchase.docDate)].filter(Boolean).join(", ");
}

function valueText(field: FieldConflict["field"], value: FieldConflict["value"]): string {
  if (value === null) return t("waiting.conflict.empty");
  if (typeof value === "boolean") return t(value ? "waiting.conflict.yes" : "waiting.conflict.no");
  if (typeof value === "number") return field === "statementFy" ? fyLabel(value) : formatMoney(value);
  switch (field) {
    case "docDate":
      return formatDate(value);
    case "abn":
      return formatAbn(value);
    case "kind":
      return t(`kinds.name.${value as DocumentKind}`);
    case "refundOf":
      return purchaseText(value);
    default:
      return value;
  }
}

function lineText({ foreign }: Document, line: LineItem | null | undefined) {
  if (!line) return t("waiting.conflict.removed");
  const quantity = line.quantity > 1 ? `${line.quantity} × ` : "";
  return `${quantity}${line.description}, ${formatMoney(line.amountCents, foreign?.currency)}`;
}

function claimText(claim: Deduction | undefined) {
  if (!claim) return t("waiting.conflict.decision.rejected");
  const { userDecision, equipment, sold } = claim;
  const decision = t(`waiting.conflict.decision.${userDecision}`, { amount: formatMoney(claim.deductibleCents) });
  const details = [
    claim.label,
    t(`common.category.${claim.category}`),
    t("waiting.conflict.share", { percent: claim.workUsePct }),
    claim.chosenFy && fyLabel(claim.chosenFy),
    recordsOfKind(getRecords(), "vehicle").find(({ id }) => id === claim.vehicleId)?.name,
    equipment && t("waiting.conflict.equipment", { years: equipment.lifeYears }),
    claim.inSet && t("waiting.conflict.inSet"),
    sold && t("waiting.conflict.sold", { day: formatDate(sold.date) }),
    claim.forBusiness && t("waiting.conflict.business"),
    claim.reimbursed && t("waiting.conflict.repaid"),
  ];
  return `${decision}: ${details.filter(Boolean).join(", ")}`;
}

export const titleOfConflict = (conflict: Conflict) =>
  conflict.kind === "field"
    ? t("waiting.conflict.title.field", { field: t(`waiting.conflict.field.${conflict.field}`) })
    : t(`waiting.conflict.title.${conflict.kind}`);

export function sidesOf(document: Document, conflict: Conflict): { kept: string; other: string } {
  const claimIn = ({ deductions }: Document, deductionId: string) => deductions.find(({ id }) => id === deductionId);
  switch (conflict.kind) {
    case "field":
      return {
        kept: valueText(conflict.field, document[conflict.field]),
        other: valueText(conflict.field, conflict.value),
      };
    case "line": {
      const kept = document.lineItems.find(({ id }) => id === conflict.lineId);
      return { kept: lineText(document, kept), other: lineText(document, conflict.line) };
    }
    case "decision": {
      const { deductionId, choices } = conflict;
      const other = claimIn(editDeduction(document, deductionId, choices), deductionId);
      return { kept: claimText(claimIn(document, deductionId)), other: claimText(other) };
    }
    case "not-purchase":
      return {
        kept: document.isRefund
          ? t("waiting.conflict.refund")
          : t("waiting.conflict.notPurchase", { kind: t(`kinds.name.${document.kind}`) }),
        other: t("waiting.conflict.purchase", { claim: claimText(conflict.claim) }),
      };
    case "lines-gone":
      return { kept: t("waiting.conflict.removedUnclaimed"), other: claimText(conflict.claim) };
    case "overlap": {
      const rivals = conflict.rivalIds.map((rivalId) => claimText(claimIn(document, rivalId)));
      return { kept: rivals.join("\n"), other: claimText(conflict.claim) };
    }
  }
}
