// A typed amount names no lines, so it is kept from claiming what a suggestion also offers.
import type { Basis, Deduction } from "../schemas/deduction";
import type { Document } from "../schemas/document";
import { lineCosts, unlistedCents } from "./costs";
import { directDeductions, linesBasis, linesOf } from "./lines";
import { isItem } from "./net-lines";
import { isUsersOwn, usersOwn } from "./pricing";
import { costOf } from "./standing";

/** The free line, or the suggestion's lines, that cost exactly this much. */
export function linesCosting(document: Document, cents: number): Basis | undefined {
  const direct = directDeductions(document);
  const taken = new Set(direct.filter(isUsersOwn).flatMap(linesOf));
  const offered = direct.filter((one) => !isUsersOwn(one) && one.category !== "none").map(({ basis }) => basis);
  const single = document.lineItems.filter((line) => isItem(line) && !taken.has(line.id));
  const costOfLines = lineCosts(document);
  const candidates = [...offered, ...single.map((line) => linesBasis([line]))];
  return candidates.find((basis) => basis.kind === "lines" && costOfLines(basis.lineItemIds) === cents);
}

export const isTypedAmount = ({ basis, carried, category, userDecision }: Deduction) =>
  basis.kind === "amount" && !carried && category !== "none" && userDecision !== "rejected";

/** Drops the suggestions that `typed` may be for: those of its category first, until they come to as much. */
export function withoutOverlaps(priced: Document, typed: Deduction[]): Document {
  const own = new Set(usersOwn(priced));
  const isTypedCategory = ({ category }: Deduction) => Number(typed.some((one) => one.category === category));
  const offered = directDeductions(priced)
    .filter((one) => !own.has(one) && one.basis.kind === "lines" && one.category !== "none")
    .sort((a, b) => isTypedCategory(b) - isTypedCategory(a) || b.costCents - a.costCents);

  const dropped = new Set<string>();
  let overlapCents = costOf(typed) - Math.max(0, unlistedCents(priced));
  for (const { id, costCents } of offered) {
    if (overlapCents <= 0) break;
    dropped.add(id);
    overlapCents -= costCents;
  }
  return { ...priced, deductions: priced.deductions.filter(({ id, carried }) => !dropped.has(carried?.fromId ?? id)) };
}

/** Drops the suggestions for which the user's own deductions leave nothing of the total. */
export function withoutSpentSuggestions(priced: Document): Document {
  if (!priced.totalCents) return priced;
  return { ...priced, deductions: priced.deductions.filter((other) => isUsersOwn(other) || other.costCents > 0) };
}
