// Every figure on a screen comes from here: core's pricing of a year, over what this device holds.
import {
  type Books,
  type Claim,
  type Deduction,
  type Document,
  fyOf,
  linkBooks,
  linkedDocument,
  priceYear,
  sydneyDate,
  type Year,
} from "@tax-receipts/core";
import { getDocuments, useDocuments } from "./documents";
import { getRecords, useRecords } from "./records";

const priced = new WeakMap<Books["documents"], { records: Books["records"]; years: Map<number, Year> }>();

/** A year is priced once for all the screens that show it, until something changes. */
export function yearOf(books: Books, fy: number): Year {
  let known = priced.get(books.documents);
  if (known?.records !== books.records) {
    known = { records: books.records, years: new Map() };
    priced.set(books.documents, known);
  }
  const year = known.years.get(fy) ?? priceYear(books, fy);
  known.years.set(fy, year);
  return year;
}

export const getBooks = (): Books => ({ documents: getDocuments(), records: getRecords() });

export const useBooks = (): Books => ({ documents: useDocuments(), records: useRecords() });

export const usePricedYear = (fy: number) => yearOf(useBooks(), fy);

/** With the later years that identical items bring, and without those that a refund ends. */
export const useLinkedDocument = (document: Document) =>
  linkedDocument(linkBooks(useBooks()), document, fyOf(sydneyDate()));

/** What the year makes of a deduction. One that is private or rejected has no claim. */
export function claimFor(books: Books, { id, fy, earlierFigure }: Deduction): Claim | undefined {
  return yearOf(books, earlierFigure?.fy ?? fy).byId.get(id) ?? yearOf(books, fy).byId.get(id);
}
