import { type Category, type Document, effectiveDate, fyOf, plainAmount, sydneyDate } from "@tax-receipts/core";
import { type Standing, standingOf, titleOf } from "./standing";

export interface Filters {
  fy?: number;
  standing?: Standing;
  category?: Category;
}

/** A month's heading, given as its `YYYY-MM`, or a document. */
export type ListItem = string | Document;

/** "Bob's Café" is found by "bobs cafe". */
const searchable = (text: string) =>
  text
    .normalize("NFKD")
    .replace(/[\p{M}\s'’.,&$-]/gu, "")
    .toLowerCase();

/** A document keeps its identity until it changes, so what a search needs is worked out once for each. */
const entries = new WeakMap<Document, { words: string; month: string }>();

function findableIn(document: Document): string[] {
  const { note, totalCents, foreign, lineItems, deductions } = document;
  const amounts = [totalCents, foreign?.totalCents, ...lineItems.map((line) => line.amountCents)];
  return [
    titleOf(document),
    note ?? "",
    ...lineItems.map((line) => line.description),
    ...deductions.map((deduction) => deduction.label),
    ...amounts.flatMap((cents) => (typeof cents === "number" ? plainAmount(cents) : [])),
  ];
}

function entryOf(document: Document) {
  let entry = entries.get(document);
  if (!entry) {
    entry = { words: findableIn(document).map(searchable).join("\n"), month: effectiveDate(document).slice(0, 7) };
    entries.set(document, entry);
  }
  return entry;
}

/** An asset also belongs to each later year in which it is claimed. */
export const isInYear = (document: Document, fy: number) =>
  document.fy === fy || document.deductions.some((deduction) => deduction.fy === fy);

const passes = (document: Document, { fy, standing, category }: Filters) =>
  (!fy || isInYear(document, fy)) &&
  (!standing || standingOf(document) === standing) &&
  (!category || document.deductions.some((deduction) => deduction.category === category));

/** Takes documents newest first, and puts a heading before each month of those that match. */
export function listByMonth(documents: Document[], search: string, filters: Filters): ListItem[] {
  const wanted = searchable(search);
  const items: ListItem[] = [];
  let lastMonth = "";
  for (const document of documents) {
    const { words, month } = entryOf(document);
    if (!words.includes(wanted) || !passes(document, filters)) continue;
    if (month !== lastMonth) items.push(month);
    items.push(document);
    lastMonth = month;
  }
  return items;
}

/** This year and every year that holds a document or a deduction, newest first. */
export function yearsOf(documents: Document[], ...also: number[]): number[] {
  const years = new Set([fyOf(sydneyDate()), ...also]);
  for (const document of documents) for (const { fy } of [document, ...document.deductions]) years.add(fy);
  return [...years].sort((a, b) => b - a);
}
