import { sumCents } from "@tax-receipts/core";
import { countStatedIn } from "../text/counts";
import type { Line } from "../text/lines";
import { best } from "../text/words";
import { sizeOf, withRole, type MoneyEntry } from "./entries";

/** A line that was charged for, with the reading of its amount that was chosen. */
export interface Charge {
  entry: MoneyEntry;
  cents: number;
}

const MAX_TAX_LINES = 4;
const BARE_RATE = /^(?:qty:? ?)?[\d.]+ ?[x×*]$/i;

const isCharge = ({ role, isGuess, isInProse, labelCells, columns }: MoneyEntry) =>
  (role === "item" || role === "discount") &&
  !isGuess &&
  !isInProse &&
  !(columns.length === 1 && BARE_RATE.test(labelCells.join(" ")));

/** A product whose name reads like a sum ("Cash book", "Gift card"), or whose amount is damaged. */
const mayBeCharge = (entry: MoneyEntry) =>
  !entry.isInProse &&
  entry.role !== "prepaid" &&
  (!entry.isPlain || entry.role === "item" || entry.concepts.has("fee"));

/** Tables put the line's total last, or before a column of GST or a running balance. */
const COLUMN_CHOICES: ((entry: MoneyEntry) => number | undefined)[] = [
  ({ cents }) => cents,
  ({ columns }) => columns.at(-2),
  ({ columns }) => best(columns, Math.abs),
  ({ columns }) => columns[0],
];

function toCharge(entry: MoneyEntry, cents = entry.cents): Charge {
  return { entry, cents: entry.role === "discount" ? -Math.abs(cents) : cents };
}

/** A refund prints its items with a minus, or without. */
const upright = (charges: Charge[]) =>
  sumCents(charges.map(({ cents }) => cents)) < 0
    ? charges.map((charge) => ({ ...charge, cents: -charge.cents }))
    : charges;

export const purchases = (charges: Charge[]) => charges.filter(({ cents }) => cents > 0).length;

/** The longest unbroken run of charges that adds up to one of the sums. */
function runAddingTo(charges: Charge[], sums: number[]): Charge[] {
  const startOf = new Map([[0, 0]]);
  let [running, from, to] = [0, 0, 0];
  charges.forEach(({ cents }, index) => {
    running += cents;
    for (const sum of sums) {
      const start = startOf.get(running - sum);
      if (start !== undefined && index + 1 - start > to - from) [from, to] = [start, index + 1];
    }
    if (!startOf.has(running)) startOf.set(running, index + 1);
  });
  return charges.slice(from, to);
}

/** The charges with one of them read another way or left out, if that makes them add up. */
function mendedToAdd(charges: Charge[], sums: number[]): Charge[] | undefined {
  const listed = sumCents(charges.map(({ cents }) => cents));
  for (const leaveOut of [false, true]) {
    for (const [index, { entry, cents }] of charges.entries()) {
      const readings = leaveOut ? [0] : [...entry.alternatives, ...entry.columns, -cents];
      const mended = readings.find((reading) => sums.includes(listed - cents + reading));
      if (mended !== undefined && charges.length > 1 + Number(leaveOut))
        return charges.with(index, { entry, cents: mended }).filter((charge) => charge.cents);
    }
  }
}

/** Without the lines that add the items up again by kind, such as "Food" and "Beverage". */
function withoutRecap(charges: MoneyEntry[]): MoneyEntry[] {
  let running = 0;
  const sums = charges.map(({ cents }) => (running += cents));
  const indexOf = new Map(sums.map((sum, index) => [sum, index]));
  const recapEnds = sums.map((sum) => indexOf.get(2 * sum) ?? 0);
  const lastItem = recapEnds.findLastIndex((end, index) => index > 0 && end > index);
  return charges.filter((_, index) => index <= lastItem || index > (recapEnds[lastItem] ?? -1));
}

/** How many an item's line, or one of the two under it, says were bought. */
function countOf({ labelCells, at }: MoneyEntry, lines: Line[], pricedAts: Set<number>): number {
  const belowAts = pricedAts.has(at + 1) ? [] : [at + 1, at + 2].filter((below) => !pricedAts.has(below));
  const below = belowAts.map((below) => countStatedIn([lines[below]?.text ?? ""], true));
  const inOwnCell = Number(labelCells.find((text) => /^\d{1,3}$/.test(text)));
  return [countStatedIn(labelCells), inOwnCell, ...below].find(Boolean) ?? 1;
}

export interface ItemSums {
  /** The charges printed above the total, whether or not they add up. */
  listed: Charge[];
  /** The charges that make up this total, with or without its tax and rounding. */
  addingTo(totalCents: number): Charge[] | undefined;
}

export function itemSums(lines: Line[], entries: MoneyEntry[]): ItemSums {
  const priced = entries.filter(({ columns }) => columns.some(Boolean));
  const charges = priced.filter(isCharge);
  const firstAt = charges[0]?.at ?? Infinity;
  const endAt =
    withRole(entries, "total", "newCharges", "due", "payment").find(({ at, isPlain }) => isPlain && at > firstAt)?.at ??
    Infinity;
  const totalAt = withRole(entries, "total", "subtotal").find(({ isPlain }) => isPlain)?.at ?? 0;
  const listed = upright(charges.filter(({ at }) => at < endAt).map((entry) => toCharge(entry))).filter(
    ({ cents }) => cents,
  );
  const selections = [
    charges,
    // Some tills add up the discounts again, or print what was saved under a price that is already lower.
    charges.filter(({ concepts }) => !concepts.has("total")),
    charges.filter(({ role }) => role !== "discount"),
    priced.filter((entry) => isCharge(entry) || (entry.at < endAt && mayBeCharge(entry))),
    // A "Card" or a "Credit card wallet" among the items is being bought.
    priced.filter((entry) => isCharge(entry) || (entry.role === "payment" && entry.at > firstAt && entry.at < totalAt)),
    // A former price is noted under an item, outside the column of amounts.
    charges.filter(({ line, concepts }) => line.cells.length > 1 && !concepts.has("aside")),
    withoutRecap(charges),
  ];
  // An online order may give only the price of one: "10 of: Marker pack".
  const pricedAts = new Set(priced.map(({ at }) => at));
  const counts = new Map(priced.map((entry) => [entry, countOf(entry, lines, pricedAts)]));
  const timesCount = (entry: MoneyEntry) => entry.cents * counts.get(entry)!;
  const readings = selections.flatMap((selection) =>
    [...COLUMN_CHOICES, timesCount].map((choose) =>
      selection.map((entry) => toCharge(entry, choose(entry))).filter(({ cents }) => cents),
    ),
  );
  const taxes = withRole(entries, "tax").slice(0, MAX_TAX_LINES).map(sizeOf);
  const rounding = sizeOf(withRole(entries, "rounding")[0] ?? { cents: 0 });

  // Under a scanned docket's total, a tax table or card slip with misread labels adds up to it too.
  const isInDocketFoot = ({ entry: { at, line } }: Charge) =>
    !line.isExact && at > endAt && line.page === listed[0]?.entry.line.page;

  function addingTo(totalCents: number) {
    const withTax = [totalCents, totalCents - rounding, totalCents + rounding];
    const sums = [...new Set([0, ...taxes, sumCents(taxes)].flatMap((tax) => withTax.map((sum) => sum - tax)))].filter(
      (sum) => sum > 0,
    );
    const signed = [...sums, ...(sumCents(charges.map(({ cents }) => cents)) < 0 ? sums.map((sum) => -sum) : [])];
    const runs = readings.map((reading) => runAddingTo(reading, signed)).filter((run) => !run.every(isInDocketFoot));
    const whole = runs.map(upright).find((run) => run.length && purchases(run) >= purchases(listed));
    if (whole) return whole;
    const run = best(runs, ({ length }) => length) ?? [];
    // A single line that equals the total, among others that do not add up, is the total under another name.
    const isEnough = run.length > 1 || (run.length === 1 && (listed.length <= 2 || run[0]?.entry.line.isExact));
    return mendedToAdd(listed, sums) ?? (isEnough ? upright(run) : undefined);
  }
  return { listed, addingTo };
}
