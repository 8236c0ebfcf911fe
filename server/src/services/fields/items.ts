import { MAX_CENTS, MAX_LINE_ITEMS } from "@tax-receipts/core";
import columns from "../../../data/reading/items.json";
import type { ReceiptFields } from "./types";
import { hasCountColumn, quantityOf } from "./quantity";
import { withRole, type MoneyEntry } from "./sums/entries";
import type { Sums } from "./sums/reconcile";
import { countStatedIn } from "./text/counts";
import type { Line } from "./text/lines";
import { containing, madeOf } from "./text/words";

export interface DescribedItem {
  item: ReceiptFields["lineItems"][number];
  line: Line;
}

const MAX_DESCRIPTION_LENGTH = 200;
const MAX_WRAPPED_LINES = 2;
const INDENT = 0.03;

const isOnlyHeadings = madeOf(columns.headings);
const HEADING = containing(columns.headings);
/** OCR may spoil some of a table's headings, but not all. */
const isColumnHeading = ({ text, cells }: Line) =>
  (isOnlyHeadings(text) && !countStatedIn([text], true)) ||
  cells.filter((cell) => HEADING.test(cell.text) && !/\d/.test(cell.text)).length > 1;
const isMeasure = madeOf(columns.measures);
const STOCK_CODE = /^(?:[A-Z]{0,4}-?\d{4,}[A-Z]?|[A-Z]{2,4}-[A-Z\d-]*\d[A-Z\d-]*)(?: |$)/;
const LEAST_SPEND = /\b(?:spend|over) \$/i;
const DETAIL = /^\W*(?:s\/n|serial|sku|imei|item (?:no|code)|barcode|plu|date|cashier|renews|report a problem)\b/i;

/** The words of these cells, without stock codes, tax marks, quantities and prices. */
const wordingOf = (cells: string[]) =>
  cells
    .filter((text) => !isMeasure(text) && !DETAIL.test(text))
    .join(" ")
    .replace(/^[%*#^ ]+|[*#^:$ -]+$/g, "")
    .replace(STOCK_CODE, "");

const wordingOfLine = (line: Line) => wordingOf(line.cells.map(({ text }) => text));

/** The lines next to an amount's own, up (-1) or down (1), that may hold more of its description. */
function runOn(lines: Line[], from: number, step: 1 | -1, taken: Set<number>): number[] {
  const ats: number[] = [];
  for (let at = from + step; ats.length < MAX_WRAPPED_LINES && !taken.has(at); at += step) {
    const [line, previous] = [lines[at], lines[at - step]];
    const cell = line?.cells[0];
    if (!line || !cell || previous?.page !== line.page || isColumnHeading(line)) break;
    if (cell.left > 0.5 || (step === 1 && line.top - previous.top > 1.8 * cell.height)) break;
    ats.push(at);
  }
  return ats;
}

/** The lines above a bare quantity and price that name the item: the nearest with words, and the start of an indented one. */
function nameAbove(lines: Line[], { at, labelCells }: MoneyEntry, priced: Set<number>): number[] {
  if (wordingOf(labelCells)) return [];
  const worded = runOn(lines, at, -1, priced).filter((above) => lines[above] && wordingOfLine(lines[above]));
  const [near = 0, far = 1] = worded.map((above) => lines[above]?.cells[0]?.left);
  return worded.slice(0, near > far + INDENT ? 2 : 1).reverse();
}

/** Each charge with its description, which may stand above its amount or run on below it. */
export function describeItems(lines: Line[], { entries, charges }: Sums): DescribedItem[] {
  const kept = charges.filter(({ cents }) => Math.abs(cents) <= MAX_CENTS).slice(0, MAX_LINE_ITEMS);
  const priced = new Set(
    [...entries.filter(({ isGuess }) => !isGuess), ...kept.map(({ entry }) => entry)].map(({ at }) => at),
  );
  const names = kept.map(({ entry }) => nameAbove(lines, entry, priced));
  // Some tills print every item's code and price first, and its name on the next line.
  const areNamesBelow = !names[0]?.length && !wordingOf(kept[0]?.entry.labelCells ?? []);
  const taken = areNamesBelow ? priced : new Set([...priced, ...names.flat()]);
  const isCounted = hasCountColumn(kept, lines.slice(0, kept[0]?.entry.at));
  const sumAts = withRole(entries, "subtotal", "total").map(({ at }) => at);
  const lastGoodsAt = kept.findLast(({ entry, cents }) => cents > 0 && !entry.concepts.has("fee"))?.entry.at ?? -1;
  const basketEndAt = sumAts.find((at) => at > lastGoodsAt) ?? Infinity;
  const linesAt = (ats: number[] = []) => ats.flatMap((at) => lines[at] ?? []);

  return kept.map((charge, index) => {
    const above = areNamesBelow ? [] : linesAt(names[index]);
    const below = linesAt(runOn(lines, charge.entry.at, 1, taken));
    const quantity = quantityOf(charge, below, isCounted);
    const description = [...above.map(wordingOfLine), wordingOf(charge.entry.labelCells), ...below.map(wordingOfLine)]
      .filter(Boolean)
      .join(" ")
      .replace(new RegExp(`^${quantity} ?(?:[x×]|of:)? (?=\\p{L})| ?[x×] ?${quantity}$`, "iu"), "");
    const item = {
      description: description.slice(0, MAX_DESCRIPTION_LENGTH) || "Item",
      amountCents: charge.cents,
      quantity,
    };
    const isOffBasket = charge.cents < 0 && (charge.entry.at > basketEndAt || LEAST_SPEND.test(charge.entry.line.text));
    return { item: isOffBasket ? { ...item, wholeBasket: true } : item, line: charge.entry.line };
  });
}
