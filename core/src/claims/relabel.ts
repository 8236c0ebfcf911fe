// A deduction's words describe its lines and its category, so they change when those do.
import type { Deduction } from "../schemas/deduction";
import type { Document, LineItem } from "../schemas/document";
import { labelFor, linesByDeduction } from "./lines";
import { isItem } from "./net-lines";

/** The rule that we gave was for something else, so we are no longer sure. What we called private stays doubtful. */
export function ownGrounds({ category, confidence }: Pick<Deduction, "category" | "confidence">, wasPrivate: boolean) {
  const isLow = category !== "none" && (wasPrivate || confidence === "low");
  return {
    reason: "You chose this yourself. Keep a note of how it relates to your work.",
    source: null,
    question: isLow ? "work-purpose" : null,
    confidence: isLow ? "low" : "medium",
  } as const;
}

const ITEMS_CHANGED = "Its items have changed since it was suggested. Check that they are for your work.";

const dearestFirst = (lines: LineItem[] = []) => lines.filter(isItem).sort((a, b) => b.amountCents - a.amountCents);

const namesOf = (lines: LineItem[]) => lines.map((line) => line.description);

export function kindsOf({ things }: Document, lines: LineItem[]): string[] {
  const kinds = new Map(things?.map((thing) => [thing.lineItemId, thing.kind]));
  return [...new Set(lines.flatMap(({ id }) => kinds.get(id) ?? []))].filter((kind) => kind !== "unknown");
}

export function relabel(before: Document, after: Document): Document {
  const [linesBefore, linesAfter] = [linesByDeduction(before), linesByDeduction(after)];
  const deductions = after.deductions.map((deduction) => {
    const held = dearestFirst(linesBefore.get(deduction.id));
    const holds = dearestFirst(linesAfter.get(deduction.id));
    const isNew = !linesBefore.has(deduction.id);
    const isSame = isNew ? deduction.label !== "" : namesOf(held).join() === namesOf(holds).join();
    if (isSame || !holds.length) return deduction;

    const itemKinds = kindsOf(after, holds);
    const labelled = { ...deduction, label: labelFor(namesOf(holds)), itemKinds };
    const isAboutSame = isNew || itemKinds.join() === deduction.itemKinds.join() || deduction.category === "none";
    return isAboutSame ? labelled : { ...labelled, ...ownGrounds(labelled, false), reason: ITEMS_CHANGED };
  });
  return { ...after, deductions };
}
