import type { Category, Source } from "@tax-receipts/core";
import { resolveOccupation, sourceFor } from "../tax-data";
import { ruleFor } from "../tax-data/knowledge";
import type { Taxpayer } from "./types";

/** Clauses for a reason's second sentence. */
const NOTES = {
  guessed: "we went by the shop, as we did not recognise the item",
  doubtful: "check the amounts, which were hard to read",
  discounted: "its share of the receipt's discounts is an estimate",
  depreciated: "at over $300 it is claimed by its decline in value over several years",
  lifeAssumed: "its life is assumed to be five years, which you can change",
  set: "a set, or near-identical items, costing over $300 together must be claimed over several years",
  hidden: "it is easy to miss among this receipt's private items",
  remembered: "it starts from your last choice for this merchant",
};
export type Notes = Partial<Record<keyof typeof NOTES, boolean>>;

const WHERE_IT_GOES = {
  employee: undefined,
  contractor: "as a contractor, claim it in the business section of myTax",
  mixed: "if it was for contract work, claim it in the business section of myTax",
};

/** The rule in one sentence, then what to check in another. */
export function explain(
  { ruleId, category }: { ruleId: string; category: Category },
  taxpayer: Taxpayer,
  notes: Notes = {},
): { reason: string; source: Source } {
  const { says, check, source } = ruleFor(ruleId);
  const isWorkExpense = !["none", "gifts", "D10"].includes(category);
  const noted = Object.entries(NOTES).map(([name, clause]) => notes[name as keyof Notes] && clause);
  const checks = [check, ...noted, isWorkExpense && WHERE_IT_GOES[taxpayer.employmentType]].filter(Boolean).join("; ");
  const reason = checks ? `${says} ${checks.charAt(0).toUpperCase()}${checks.slice(1)}.` : says;
  const occupation = resolveOccupation(taxpayer);
  return { reason: reason.replace("{work}", occupation.work), source: source ? sourceFor(source) : occupation.source };
}
