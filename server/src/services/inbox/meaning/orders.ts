// A marketplace or a payment service may report several orders in one mail, each with its own number and total.
import { sumCents } from "@tax-receipts/core";
import { statesTotal } from "../../document-kinds/purchase-signs";
import { toLine } from "../../document-kinds/wording";
import { hasAmount, type Row, rowMeaning } from "../body/rows";
import { LIMITS } from "../limits";

export interface Order {
  /** The greeting and letterhead above the first order. */
  shared: Row[];
  own: Row[];
}

/** Each gives a label, and the value that sets one order apart from the next. */
const OPENINGS = [
  /\b(order|transaction|invoice|receipt|booking|ref|reference)(?: (?:id|no|number|ref|reference)\b)?[.:# ]*((?=[a-z-]{0,8}\d)[a-z\d-]{3,40})(?![\d/.])/,
  /^(order|purchase|payment) #?(\d\d?)(?:$|:| of \d| from | - )/,
  /^(sold by|seller|merchant|paid to|order from):? (.{2,60})/,
];

const totalsIn = (rows: Row[]) =>
  rows.map((row) => toLine(rowMeaning(row))).flatMap((line) => (statesTotal(line) && line.cents) || []);

/** For each label, such as "Order", the rows where it first has each of its values. */
function numberedRows(rows: Row[]): number[][] {
  const byLabel = new Map<string, Map<string, number>>();
  for (const [index, row] of rows.entries()) {
    const { text } = toLine(rowMeaning(row));
    const [, label, number] = OPENINGS.map((opening) => opening.exec(text)).find(Boolean) ?? [];
    if (!label || !number) continue;
    const numbers = byLabel.get(label) ?? new Map<string, number>();
    if (!numbers.has(number)) byLabel.set(label, numbers.set(number, index));
  }
  return [...byLabel.values()].map((numbers) => [...numbers.values()]);
}

/** Each order after the first starts below the last amount of the one before, since its seller may head its number. */
function cutAt(rows: Row[], starts: number[]): Row[][] {
  const cuts = starts.map((start, index) =>
    index === 0 ? start : rows.slice(0, start).findLastIndex((row) => hasAmount([row])) + 1,
  );
  return cuts.map((cut, index) => rows.slice(cut, cuts[index + 1]));
}

/** The last order, without any total for the whole mail that follows it. Undefined if that total holds more than the orders. */
function withoutGrandTotal(last: Row[], earlierTotals: number[][]): Row[] | undefined {
  const totals = totalsIn(last);
  const closing = totals.at(-1) ?? 0;
  const hasGrandTotal = totals.length > (earlierTotals[0]?.length ?? 0) && closing !== totals[0];
  if (!hasGrandTotal) return last;
  const earlierCents = sumCents(earlierTotals.map((own) => own.at(-1) ?? 0));
  if (!totals.includes(closing - earlierCents)) return undefined;
  const closesAt = last.findIndex((row) => totalsIn([row])[0] === closing);
  return last.slice(0, closesAt);
}

function splitAt(rows: Row[], starts: number[]): Order[] | undefined {
  const sections = cutAt(rows, starts);
  const totals = sections.map(totalsIn);
  if (totals.some((own) => own.length === 0)) return undefined;
  const last = withoutGrandTotal(sections.at(-1) ?? [], totals.slice(0, -1));
  const shared = rows.slice(0, starts[0]).filter((row) => !hasAmount([row]));
  return last && sections.with(-1, last).map((own) => ({ shared, own }));
}

export function splitOrders(rows: Row[]): Order[] {
  const candidates = numberedRows(rows).filter(({ length }) => length > 1 && length <= LIMITS.orders);
  return candidates.map((starts) => splitAt(rows, starts)).find(Boolean) ?? [{ shared: [], own: rows }];
}
