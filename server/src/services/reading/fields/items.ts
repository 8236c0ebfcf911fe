import { MAX_LINE_ITEMS } from "@tax-receipts/core";
import type { ReceiptFields } from "../types";
import type { Entry } from "./entries";
import type { Charge } from "./item-sums";
import type { Line } from "./lines";
import { madeOf } from "./words";
import columns from "../../../../data/reading/items.json";

const MAX_DESCRIPTION_LENGTH = 200;
const MAX_WRAPPED_LINES = 2;

const isColumnHeading = madeOf(columns.headings);
const isMeasure = madeOf(columns.measures);
const STOCK_CODE = /^(?:[A-Z]{0,4}-?\d{4,}[A-Z]?|[A-Z]{2,4}-[A-Z\d-]*\d[A-Z\d-]*)(?: |$)/;
const DETAIL = /^\W*(?:s\/n|serial|sku|imei|item (?:no|code)|barcode|plu)\b/i;
const COUNTS = [
  /\b(?:qty|quantity):? ?(\d{1,4})(?![\d.])/i,
  /(?:^| )(\d{1,4}) ?(?:@|[x×*](?= ?\$?\d+\.|$))/i,
  /^(\d{1,3}) ?[x×] /i,
  / [x×] ?(\d{1,2})$/i,
];

/** The words of these cells, without stock codes, tax marks, quantities and prices. */
const wordingOf = (cells: string[]) =>
  cells
    .filter((text) => !isMeasure(text) && !DETAIL.test(text))
    .join(" ")
    .replace(/^[%*#^ ]+|[*#^:$ -]+$/g, "")
    .replace(STOCK_CODE, "")
    .replace(/^\d{1,3} ?[x×] /i, "");

function quantityOf({ entry, cents }: Charge, notes: string[]): number {
  const counts = entry.labelCells.filter((text) => /^\d{1,4}$/.test(text)).map(Number);
  const prices = entry.columns.slice(0, -1);
  // A number in a column of its own is the quantity when a unit price bears it out. Hours and litres have decimals.
  const proven = [...counts, ...prices.map((price) => price / 100)].find(
    (count) =>
      Number.isInteger(count) &&
      count > 0 &&
      count < 10_000 &&
      prices.some((price) => Math.abs(price * count - cents) <= count / 2),
  );
  const stated = [entry.labelCells.join(" "), ...notes].flatMap((text) =>
    COUNTS.flatMap((pattern) => pattern.exec(text)?.[1] ?? []),
  )[0];
  const leading = !prices.length && /^([1-9]) \p{L}{3}(?!h\b|e\b)/u.exec(entry.labelCells.join(" "))?.[1];
  const count = proven ?? Number(stated ?? (leading || (prices.length ? 1 : counts[0]) || 1));
  return proven || (count > 0 && cents % count === 0) ? count : 1;
}

/** Each charge with its description, which may stand on the line above its amount or run on below it. */
export function describeItems(lines: Line[], entries: Entry[], charges: Charge[]): ReceiptFields["lineItems"] {
  const pricedAts = new Set(
    [...entries.filter(({ isGuess }) => !isGuess), ...charges.map(({ entry }) => entry)].map(({ at }) => at),
  );
  const textAt = (at: number) => {
    const line = lines[at];
    return line && !pricedAts.has(at) && !isColumnHeading(line.text)
      ? wordingOf(line.cells.map(({ text }) => text))
      : "";
  };
  const kept = charges.slice(0, MAX_LINE_ITEMS);
  const namesAbove = new Set(
    kept.flatMap(({ entry }) => (!wordingOf(entry.labelCells) && textAt(entry.at - 1) ? [entry.at - 1] : [])),
  );
  // Some tills print every item's code and price first, and its name on the next line.
  const [firstAt = 0] = kept.map(({ entry }) => entry.at);
  if (!wordingOf(kept[0]?.entry.labelCells ?? []) && !namesAbove.has(firstAt - 1)) namesAbove.clear();

  function linesBelow({ at, line }: Entry): number[] {
    const below: number[] = [];
    for (let next = at + 1; !pricedAts.has(next) && !namesAbove.has(next); next++) {
      const [previous, following] = [lines[next - 1], lines[next]];
      const cell = following?.cells[0];
      if (!previous || !cell || following.page !== line.page || below.length === MAX_WRAPPED_LINES) break;
      if (cell.left > 0.5 || following.top - previous.top > 1.8 * cell.height) break;
      below.push(next);
    }
    return below;
  }

  return kept.map((charge) => {
    const { at, labelCells } = charge.entry;
    const below = linesBelow(charge.entry);
    const parts = [namesAbove.has(at - 1) ? textAt(at - 1) : "", wordingOf(labelCells), ...below.map(textAt)];
    return {
      description: parts.filter(Boolean).join(" ").slice(0, MAX_DESCRIPTION_LENGTH) || "Item",
      amountCents: charge.cents,
      quantity: quantityOf(
        charge,
        below.map((next) => lines[next]?.text ?? ""),
      ),
    };
  });
}
