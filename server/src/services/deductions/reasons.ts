import type { Source, Thing } from "@tax-receipts/core";
import { occupationsOf, sourceFor } from "../tax-data";
import { ruleFor } from "../tax-data/knowledge";
import type { Taxpayer } from "./types";
import { isWorkExpense, type Verdict } from "./verdict";

export const DEPRECIATED = "at over $300 it is claimed by its decline in value over several years";

/** Clauses for a reason's second sentence. */
const NOTES = {
  guessed: "we went by the shop, as we did not recognise the item",
  doubtful: "check the amounts, which were hard to read",
  discounted: "its share of the receipt's discounts is an estimate",
  depreciated: DEPRECIATED,
  lifeAssumed: "its life is our assumption, which you can change",
  hidden: "it is easy to miss among this receipt's private items",
  remembered: "it starts from your last choice for this seller",
};
export type Notes = Partial<Record<keyof typeof NOTES, boolean>>;

const WHERE_IT_GOES = {
  employee: undefined,
  contractor: "as a contractor, you claim it in the business section of myTax",
  mixed: "if it was for contract work, mark it as a cost of your business",
};

const CHEAP_EQUIPMENT = "equipment";
export const DEAR_EQUIPMENT = "dear-equipment";
const ALL_EQUIPMENT = "tools";

type Explained = Pick<Verdict, "ruleId" | "category" | "occupation"> & Partial<Pick<Thing, "life" | "role">>;

/** The page about equipment depends on its price, and neither fits a repair or a hire. */
function sourceOf({ ruleId, occupation, life }: Explained, notes: Notes): Source {
  const { source } = ruleFor(ruleId);
  if (notes.depreciated) return sourceFor(DEAR_EQUIPMENT);
  if (source === CHEAP_EQUIPMENT && !life) return sourceFor(ALL_EQUIPMENT);
  return source ? sourceFor(source) : occupation.source;
}

/** A vehicle's own rule already says that it is depreciated. */
export function equipmentNotes({ category, life, role }: Explained, isDear: boolean): Notes {
  const depreciated = isDear && category !== "none" && role !== "vehicle";
  return { depreciated, lifeAssumed: depreciated && life?.assumed === true };
}

/** The rule in one short sentence, which a card shows alone, then all else in another. */
export function explain(line: Explained, taxpayer: Taxpayer, notes: Notes = {}): { reason: string; source: Source } {
  const { says, check } = ruleFor(line.ruleId);
  const whereItGoes = isWorkExpense(line.category) && WHERE_IT_GOES[taxpayer.employmentType];
  const noted = Object.entries(NOTES).map(([name, clause]) => notes[name as keyof Notes] && clause);
  const checks = [check, ...noted, whereItGoes].filter(Boolean).join("; ");
  const reason = checks ? `${says} ${checks.charAt(0).toUpperCase()}${checks.slice(1)}.` : says;
  const occupations = line.category === "none" ? occupationsOf(taxpayer) : [line.occupation];
  const work = occupations.map((occupation) => occupation.work).join(" or ");
  return { reason: reason.replace("{work}", work), source: sourceOf(line, notes) };
}
