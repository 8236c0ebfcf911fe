import { type CalendarDate, fyOf } from "@tax-receipts/core";
import words from "../../../data/document-kinds.json";
import { namedYear } from "./named-year";
import type { PurchaseSigns } from "./purchase-signs";
import { headOf, type Line, mention, title } from "./wording";

const { statement } = words;
const isStatementTitle = title(statement.titles);
const isPlainTitle = title(statement.plainTitles);
const isReceiptTitle = title(statement.receiptTitles);
const namesWholeYear = mention(statement.wholeYears);
const looksBack = mention(statement.claims);
const saysLastYear = mention(statement.lastYear);
/** An accountant's work on a year, and cover for a year, count when they are paid. */
const isNotAboutPayments = mention(statement.notPayments);

/** Each line with the next, since a sentence may wrap in the middle of its dates. */
const withWrapping = (lines: Line[]) =>
  lines.map((line, at) => ({ ...line, text: `${line.text} ${lines[at + 1]?.text ?? ""}` }));

/** The year of a statement of a year's payments, or null for any other document. */
export function findStatementYear(lines: Line[], purchase: PurchaseSigns, issued: CalendarDate | null): number | null {
  const issuedFy = issued ? fyOf(issued) : null;
  const yearOf = (line: Line) => namedYear(line.text) ?? (issuedFy && saysLastYear(line) ? issuedFy - 1 : null);
  const hasBegun = (fy: number | null) => fy !== null && fy <= (issuedFy ?? Infinity);

  const aboutPayments = lines.filter((line) => !isNotAboutPayments(line));
  const passages = [...aboutPayments, ...withWrapping(aboutPayments)];
  if (headOf(aboutPayments).some(isStatementTitle)) return passages.map(yearOf).find(hasBegun) ?? null;

  // With no such title, it must tell of payments in a year that is over.
  const isOver = (fy: number | null) => fy !== null && fy < (issuedFy ?? Infinity);
  const head = headOf(aboutPayments);
  const isTillReceipt = purchase.isTitled && purchase.isTendered;
  const isPlainStatement = !purchase.isTitled && head.some(isPlainTitle);
  const telling = [
    ...head.filter(isReceiptTitle),
    ...(isTillReceipt ? [] : passages.filter(looksBack)),
    ...(isPlainStatement ? passages.filter((line) => isPlainTitle(line) || namesWholeYear(line)) : []),
  ];
  return telling.map(yearOf).find(isOver) ?? null;
}
