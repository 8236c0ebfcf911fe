// How a receipt's lines and its total are shared among its deductions.
import {
  type Basis,
  CASH_ROUNDING_CENTS,
  type Category,
  isUsersOwn,
  categorySchema,
  type DeductionEdit,
  type DeductionInput,
  isDepreciated,
  type Deduction,
  type Document,
  isClaim,
  type LineItem,
  linesOf,
  sumCents,
} from "@tax-receipts/core";
import { awaitsDecision } from "./standing";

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

/** Whether the line is an asset by itself. Its schedule has to follow it wherever it goes. */
const isAsset = (document: Document, owner?: Deduction) =>
  !!owner && isDepreciated(owner) && coveredLines(document, owner).length === 1;

/** A deduction that exists, or the category of a new one. */
export type Destination = Deduction | Category;

/** Where a line is and where it can go. Nothing joins an asset, as it would be depreciated with it. */
export function destinationsOf(document: Document, line: LineItem): Destination[] {
  const owner = ownerOf(document, line);
  const canTake = (other: Deduction) =>
    other.basis.kind !== "amount" && !isDepreciated(other) && !isAsset(document, owner);
  const existing = directDeductions(document).filter((deduction) => deduction === owner || canTake(deduction));
  return [...existing, ...categorySchema.options.filter((name) => !existing.some(({ category }) => category === name))];
}

type Move = { deductionId: string; edit: DeductionEdit } | { add: Omit<DeductionInput, "id"> };

const linesBasis = (lineItemIds: string[]) => ({ kind: "lines" as const, lineItemIds });

/** The one change that takes a line to its destination. */
export function planMove(document: Document, line: LineItem, to: Destination): Move {
  const owner = ownerOf(document, line);
  if (typeof to === "string") {
    if (owner && isAsset(document, owner)) return { deductionId: owner.id, edit: { category: to } };
    const workUsePct = to === "none" ? 0 : 100;
    return {
      add: { documentId: document.id, category: to, workUsePct, label: line.description, basis: linesBasis([line.id]) },
    };
  }
  // A remainder also covers items that were not read, so it stays a remainder wherever it can.
  const kept = owner ? linesOf(owner).filter((id) => id !== line.id) : [];
  if (owner && kept.length && to.basis.kind === "remainder" && !to.equipment) {
    return { deductionId: owner.id, edit: { basis: linesBasis(kept) } };
  }
  // With another line it is no longer one piece of equipment.
  const basis = linesBasis([...coveredLines(document, to), line].map(({ id }) => id));
  return { deductionId: to.id, edit: { basis, equipment: null } };
}

export const unclaimedCents = (document: Document) =>
  (document.totalCents ?? 0) - costOf(directDeductions(document).filter(isClaim));

/** A claim on the whole receipt follows its total. Beside earlier decisions, only a fixed amount is sure to be met. */
export const basisForAmount = (document: Document, cents: number): Basis =>
  cents === document.totalCents && !document.deductions.some(isUsersOwn)
    ? { kind: "remainder" }
    : { kind: "amount", cents };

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
