// How a receipt's lines and its total are shared among its deductions.
import {
  type Basis,
  type Deduction,
  type Document,
  isClaim,
  type LineItem,
  linesOf,
  sumCents,
} from "@tax-receipts/core";
import { awaitsDecision } from "./standing";

const CASH_ROUNDING_CENTS = 5;

/** Later years of an asset repeat its cost, so they have no part in sharing the receipt. */
export const directDeductions = (document: Document) => document.deductions.filter(({ carried }) => !carried);

const costOf = (deductions: Deduction[]) => sumCents(deductions.map((deduction) => deduction.costCents));

export function ownerOf(document: Document, line: LineItem): Deduction | undefined {
  const direct = directDeductions(document);
  return (
    direct.find((deduction) => linesOf(deduction).includes(line.id)) ??
    direct.find(({ basis }) => basis.kind === "remainder")
  );
}

export const coveredLines = (document: Document, deduction: Deduction) =>
  document.lineItems.filter((line) => line.amountCents > 0 && ownerOf(document, line)?.id === deduction.id);

/** The one change of basis that gives `line` to `target`. */
export function moveLine(document: Document, line: LineItem, target: Deduction): { deductionId: string; basis: Basis } {
  const owner = ownerOf(document, line);
  const kept = owner ? linesOf(owner).filter((id) => id !== line.id) : [];
  // A remainder also covers items that were not read, so it stays a remainder wherever it can.
  if (owner && kept.length && target.basis.kind === "remainder") {
    return { deductionId: owner.id, basis: { kind: "lines", lineItemIds: kept } };
  }
  const lineItemIds = [...coveredLines(document, target), line].map(({ id }) => id);
  return { deductionId: target.id, basis: { kind: "lines", lineItemIds } };
}

export const unclaimedCents = (document: Document) =>
  (document.totalCents ?? 0) - costOf(directDeductions(document).filter(isClaim));

/** The cost of what may be claimed in a basket that is mostly private, or else zero. */
export function hiddenClaimCents(document: Document): number {
  const direct = directDeductions(document);
  const claimable = direct.filter((deduction) => deduction.category !== "none" && deduction.workUsePct > 0);
  const privateCents = costOf(direct.filter(({ category }) => category === "none"));
  return costOf(claimable) < privateCents ? costOf(claimable.filter(awaitsDecision)) : 0;
}

/** What the lines add up to, when that matches the printed total neither with GST nor without. */
export function mismatchedLinesCents({ lineItems, foreign, totalCents, gstCents }: Document): number | null {
  const printed = foreign?.totalCents ?? totalCents;
  const listed = sumCents(lineItems.map((line) => line.amountCents));
  if (printed === null) return null;
  return [listed, listed + (gstCents ?? 0)].some((sum) => Math.abs(sum - printed) <= CASH_ROUNDING_CENTS)
    ? null
    : listed;
}
