// A conflict is settled by ordinary edits, so that two devices that answer it differently are merged like any others.
import { isClaimable } from "../claims/permissions";
import type { Deduction, DeductionEdit } from "../schemas/deduction";
import type { Conflict, Document, DocumentEdit, LineItem } from "../schemas/document";

/** `both` is for two claims that turn out to be for different things. */
export type Side = "kept" | "other" | "both";

export interface Settlement {
  /** Goes first, and may be empty. */
  edit: DocumentEdit;
  decisions: { deductionId: string; edit: DeductionEdit }[];
  /** Goes last. */
  addition?: Deduction;
}

function withLine(lines: LineItem[], lineId: string, line: LineItem | null): LineItem[] {
  if (!line) return lines.filter(({ id }) => id !== lineId);
  return lines.some(({ id }) => id === lineId)
    ? lines.map((held) => (held.id === lineId ? line : held))
    : [...lines, line];
}

/** The edits that give the user the side that they chose. */
export function settlementOf(document: Document, conflict: Conflict, side: Side): Settlement {
  const nothing = { edit: {}, decisions: [] };
  if (conflict.kind === "field") {
    return { ...nothing, edit: { [conflict.field]: side === "kept" ? document[conflict.field] : conflict.value } };
  }
  if (side === "kept") return nothing;
  switch (conflict.kind) {
    case "line":
      return { ...nothing, edit: { lineItems: withLine(document.lineItems, conflict.lineId, conflict.line) } };
    case "decision":
      return { ...nothing, decisions: [{ deductionId: conflict.deductionId, edit: conflict.choices }] };
    case "not-purchase": {
      const edit: DocumentEdit = isClaimable(document) ? { isRefund: false } : { isRefund: false, kind: "purchase" };
      return { edit, decisions: [], addition: conflict.claim };
    }
    case "lines-gone":
      return { ...nothing, addition: conflict.claim };
    case "overlap": {
      const displaced = document.deductions.filter(({ id }) => side === "other" && conflict.rivalIds.includes(id));
      const decisions = displaced.map(({ id }) => ({ deductionId: id, edit: { userDecision: "rejected" as const } }));
      return { ...nothing, decisions, addition: conflict.claim };
    }
  }
}

/** Only where one of them is a bare amount might two claims be for different things. */
export function mayClaimBoth(document: Document, conflict: Conflict): boolean {
  if (conflict.kind !== "overlap" || conflict.claim.userDecision !== "accepted") return false;
  const { basis } = conflict.claim;
  const rivals = document.deductions.filter(({ id }) => conflict.rivalIds.includes(id));
  return rivals.every((rival) => basis.kind === "amount" || rival.basis.kind === "amount");
}
