// Finds where one invoice ends and the next begins in a file of several pages. In doubt, the pages stay together.
import type { CalendarDate, PageRange } from "@tax-receipts/core";
import { extractFields } from ".";
import { toText } from "../reading/rows";
import type { TextRow } from "../reading/types";
import type { ReceiptFields } from "./types";

const HEADING_ROWS = 15;
const TITLE = /\b(invoice|receipt|bill|order|credit note|adjustment note)\b/i;
const LATER_PAGE =
  /\bpage:? *([2-9]|[1-9]\d) *(of|\/) *\d|\bcontinued from\b|\(cont(inued|'d|\.)?\)|\bbrought forward\b/i;

/** A page, read as if it were the whole document. */
interface LonePage extends ReceiptFields {
  number: number;
  /** Without commas, so that an amount can be looked for in it. */
  text: string;
  total: number | null;
  hasTitle: boolean;
}

function readAlone(rows: TextRow[], index: number, today: CalendarDate): LonePage {
  const { fields } = extractFields(rows, today);
  return {
    ...fields,
    number: index + 1,
    text: toText(rows).replaceAll(",", ""),
    total: fields.foreign?.totalCents ?? fields.totalCents,
    hasTitle: TITLE.test(toText(rows.slice(0, HEADING_ROWS))),
  };
}

const differ = <Value>(a: Value | null, b: Value | null) => a !== null && b !== null && a !== b;
const shapeOf = (reference: string) => reference.replace(/\d+/g, "9");
const mentions = (pages: LonePage[], words: string | null) => !!words && pages.some(({ text }) => text.includes(words));
const printedTotal = ({ total }: LonePage) => (total === null ? null : (total / 100).toFixed(2));
const hasSureTotal = (page: LonePage) => page.total !== null && !page.doubtfulFields.includes("totalCents");

/** Its number is another of the same series, which no earlier page lists. A card slip's number is of another series. */
function isNextInSeries(page: LonePage, earlier: LonePage[]): boolean {
  const { reference } = page;
  const first = earlier.find((other) => other.reference)?.reference;
  if (!reference || !first || mentions(earlier, reference)) return false;
  return shapeOf(reference) === shapeOf(first) && Math.abs(reference.length - first.length) <= 1;
}

/** It has a seller or a date of its own, and a total that is neither a section of the earlier one nor a payment of it. */
function isAnotherPurchase(page: LonePage, earlier: LonePage[]): boolean {
  const first = earlier[0]!;
  const totalled = earlier.find(hasSureTotal);
  if (!totalled || !page.docDate || !hasSureTotal(page)) return false;
  if (mentions(earlier, printedTotal(page)) || mentions([page], printedTotal(totalled))) return false;
  if (mentions([page], first.reference)) return false;
  const isHeaded = page.hasTitle || page.abn !== null;
  return differ(page.abn, first.abn) || (isHeaded && differ(page.docDate, first.docDate));
}

const beginsInvoice = (page: LonePage, earlier: LonePage[]) =>
  !LATER_PAGE.test(page.text) && (isNextInSeries(page, earlier) || isAnotherPurchase(page, earlier));

/** The pages of each invoice, given each page's rows. Together they cover the file. */
export function findParts(rowsByPage: TextRow[][], today: CalendarDate): PageRange[] {
  const runs: LonePage[][] = [];
  for (const page of rowsByPage.map((rows, index) => readAlone(rows, index, today))) {
    const current = runs.at(-1);
    if (current && !beginsInvoice(page, current)) current.push(page);
    else runs.push([page]);
  }
  // Pages with no total, such as a covering letter or a packing slip, stay with an invoice.
  const totalled = runs.filter((run) => run.some((page) => page.total !== null));
  const starts = [1, ...totalled.slice(1).map((run) => run[0]!.number)];
  return starts.map((first, index) => ({ first, last: (starts[index + 1] ?? rowsByPage.length + 1) - 1 }));
}
