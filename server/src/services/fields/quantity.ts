import type { Charge } from "./sums/item-sums";
import { countStatedIn } from "./text/counts";
import type { Line } from "./text/lines";

const MAX_QUANTITY = 9999;

/** A number in a cell of its own, or at the start of the description. */
function bareCount({ entry: { labelCells } }: Charge): number {
  const printed =
    labelCells.findLast((text) => /^\d{1,3}$/.test(text)) ?? /^\d(?= \p{L})/u.exec(labelCells[0] ?? "")?.[0];
  return Number(printed ?? 0);
}

/**
 * Bare numbers are quantities under a heading that says so, or when most items have one and they do not number the
 * lines. "2 drawer cabinet" is one thing.
 */
export function hasCountColumn(charges: Charge[], linesAbove: Line[]): boolean {
  const headings = linesAbove.flatMap(({ cells }) => cells).filter(({ text }) => /^(?:qty|quantity)\b\W*$/i.test(text));
  const isUnderHeading = ({ entry }: Charge) =>
    entry.line.cells.some(
      ({ text, left, right }) =>
        /^\d{1,3}$/.test(text) && headings.some((heading) => left < heading.right && right > heading.left),
    );
  const counts = charges.map(bareCount).filter(Boolean);
  const isMost = counts.length > Math.max(1, charges.length / 2);
  return charges.some(isUnderHeading) || (isMost && counts.some((count, index) => count !== index + 1));
}

/** How many were bought. It is 1 unless the receipt shows otherwise, since it decides whether a unit cost over $300. */
export function quantityOf(charge: Charge, linesBelow: Line[], isCounted: boolean): number {
  const { entry, cents } = charge;
  const isWhole = (count: number) => Number.isInteger(count) && count > 0 && count <= MAX_QUANTITY;
  const stated = [
    countStatedIn(entry.labelCells),
    ...linesBelow.map(({ cells }) =>
      countStatedIn(
        cells.map(({ text }) => text),
        true,
      ),
    ),
  ];
  // A row may print the count with decimals, among its prices.
  const counts = [...entry.labelCells.map(Number), ...entry.columns.slice(0, -1).map((price) => price / 100)];
  const prices = cents === entry.cents ? entry.columns.slice(0, -1) : entry.columns;
  const proven = counts
    .filter(isWhole)
    .find((count) => prices.some((price) => Math.abs(price * count - cents) <= count / 2));
  const claimed = [...stated, isCounted ? bareCount(charge) : 1].find(isWhole) ?? 1;
  return proven ?? (cents % claimed === 0 ? claimed : 1);
}
