import type { Charge } from "./sums/item-sums";
import type { Line } from "./text/lines";

const MAX_QUANTITY = 9999;
const STATED_COUNTS = [
  /\b(?:qty|quantity):? ?(\d{1,4})(?![\d.])/i,
  /(?:^| )(\d{1,4}) ?(?:(?:ea|pk|pcs?|units?)? ?@|[x×*](?= ?\$?\d+\.|$))/i,
  /^(\d{1,3}) ?[x×] /i,
  /(?<!\d{2}) [x×] ?(\d{1,2})$/i,
];

/** A number in a cell of its own, or at the start of the description. */
function bareCount({ entry: { labelCells } }: Charge): number {
  const printed =
    labelCells.findLast((text) => /^\d{1,3}$/.test(text)) ?? /^\d(?= \p{L})/u.exec(labelCells[0] ?? "")?.[0];
  return Number(printed ?? 0);
}

/** Bare numbers are quantities when most items have one and they do not number the lines. "2 drawer cabinet" is one thing. */
export function hasCountColumn(charges: Charge[]): boolean {
  const counts = charges.map(bareCount).filter(Boolean);
  return counts.length > Math.max(1, charges.length / 2) && counts.some((count, index) => count !== index + 1);
}

/** How many were bought. It is 1 unless the receipt shows otherwise, since it decides whether a unit cost over $300. */
export function quantityOf(charge: Charge, linesBelow: Line[], isCounted: boolean): number {
  const { entry, cents } = charge;
  const prices = entry.columns.slice(0, -1);
  const isWhole = (count: number) => Number.isInteger(count) && count > 0 && count <= MAX_QUANTITY;
  const proven = [...entry.labelCells.map(Number), ...prices.map((price) => price / 100)]
    .filter(isWhole)
    .find((count) => prices.some((price) => Math.abs(price * count - cents) <= count / 2));
  const texts = [entry.labelCells.join(" "), ...linesBelow.map(({ text }) => text)];
  const stated = texts.flatMap((text) => STATED_COUNTS.map((pattern) => Number(pattern.exec(text)?.[1])));
  const claimed = [...stated, isCounted ? bareCount(charge) : 1].find(isWhole) ?? 1;
  return proven ?? (cents % claimed === 0 ? claimed : 1);
}
