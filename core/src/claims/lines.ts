// Which deduction holds which of a receipt's lines.
import { storableText } from "../schemas/common";
import type { Deduction } from "../schemas/deduction";
import type { Document, LineItem } from "../schemas/document";

type Split = Pick<Document, "lineItems" | "deductions">;

const NAMED_IN_LABEL = 2;

export const linesOf = ({ basis }: Pick<Deduction, "basis">) => (basis.kind === "lines" ? basis.lineItemIds : []);

export const linesBasis = (lines: Pick<LineItem, "id">[]) => ({
  kind: "lines" as const,
  lineItemIds: lines.map(({ id }) => id),
});

/** Later years of an asset repeat its cost, so they have no part in sharing the receipt. */
export const directDeductions = ({ deductions }: Pick<Document, "deductions">) =>
  deductions.filter(({ carried }) => !carried);

/** The deduction for the year of purchase. A stub may hold only the later years. */
export const firstYearOf = ({ deductions }: Pick<Document, "deductions">, deduction: Deduction) =>
  deduction.carried ? deductions.find(({ id }) => id === deduction.carried?.fromId) : deduction;

/** The charged lines of each direct deduction, by its id. */
export function linesByDeduction(document: Split): Map<string, LineItem[]> {
  const direct = directDeductions(document);
  const owners = new Map<string, string>();
  for (const deduction of direct) for (const id of linesOf(deduction)) owners.set(id, deduction.id);
  const remainderId = direct.find(({ basis }) => basis.kind === "remainder")?.id ?? "";

  const covered = new Map<string, LineItem[]>(direct.map(({ id }) => [id, []]));
  for (const line of document.lineItems) {
    if (line.amountCents > 0) covered.get(owners.get(line.id) ?? remainderId)?.push(line);
  }
  return covered;
}

export const coveredLines = (document: Split, { id }: Deduction) => linesByDeduction(document).get(id) ?? [];

/** The deduction that holds each charged line, by the line's id. */
export function ownersOf(document: Split): Map<string, Deduction> {
  const covered = linesByDeduction(document);
  return new Map(document.deductions.flatMap((owner) => (covered.get(owner.id) ?? []).map(({ id }) => [id, owner])));
}

/** "Hammer, Drill and 3 more". Takes the dearest first. */
export function labelFor(names: string[]): string {
  const more = names.length - NAMED_IN_LABEL;
  return storableText(names.slice(0, NAMED_IN_LABEL).join(", ") + (more > 0 ? ` and ${more} more` : ""), 200);
}
