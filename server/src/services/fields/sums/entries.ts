import type { TextCell } from "../../reading/types";
import { findAmounts, guessAmount, type Amount } from "../text/amounts";
import { neighbour, type Line, type Spot } from "../text/lines";
import { best, hasWord } from "../text/words";
import { equationEntries } from "./equation";
import { readLabel, type Label } from "./labels";

/** An amount with what the receipt calls it. */
export interface MoneyEntry extends Label, Pick<Amount, "cents" | "alternatives" | "isGuess"> {
  line: Line;
  at: number;
  cell: TextCell;
  /** The line's cells before its amounts. */
  labelCells: string[];
  /** Every amount that shares the label, such as unit price, GST and line total. */
  columns: number[];
  /** It stands in the middle of a sentence. */
  isInProse: boolean;
}

type Placed = Amount & { spot: Spot };

/** Amounts that follow one another with no words in between. */
interface Group {
  labelCells: string[];
  amounts: Placed[];
}

const MAX_AMOUNTS_IN_CELL = 6;
const ITEM_HEADING = /desc|item|qty|product|service|details/i;
const TAX_CODE = /^\W*(?:gst(?: ?free| on \w+)?|(?:inc|ex)l?\.? ?gst|free?|n-?t|zrl|each|ea|aud|usd|nzd|myr)\W*$/i;

const isWording = (text: string) => hasWord(text) && !TAX_CODE.test(text);

/** "$66.00/year" in the column of amounts or after "Total" was charged. In a sentence it tells of later bills. */
const isPriceOrTotal = (text: string, { start }: Amount, column: number) =>
  start === 0 ? column > 0 : /^(?:total|amount|price)\b[^\d]{0,12}$/i.test(text.slice(0, start));

/** The line's labelled amounts, and the text after the last of them. */
function groupsOf(line: Line, at: number): { groups: Group[]; rest: string } {
  const groups: Group[] = [];
  let texts: string[] = [];
  line.cells.forEach((cell, column) => {
    const found = findAmounts(cell.text, line.isExact).slice(-MAX_AMOUNTS_IN_CELL);
    const mayGuess = !line.isExact && !found.length && !groups.length && column > 0 && cell.right > 0.8;
    let from = 0;
    const endsLine = (amount: Amount) => column === line.cells.length - 1 && amount === found.at(-1) && !groups.length;
    const charged = found.filter(
      (amount) =>
        !amount.isRate || (amount.isRecurring && endsLine(amount) && isPriceOrTotal(cell.text, amount, column)),
    );
    for (const amount of mayGuess ? guessAmount(cell.text) : charged) {
      const labelCells = [...texts, cell.text.slice(from, amount.start).trim()].filter(Boolean);
      const placed = { ...amount, spot: { line, at, cell, column } };
      const last = groups.at(-1);
      if (last && !labelCells.some(isWording)) last.amounts.push(placed);
      else groups.push({ labelCells, amounts: [placed] });
      [texts, from] = [[], amount.end];
    }
    texts.push(cell.text.slice(from).trim());
  });
  return { groups, rest: texts.join(" ") };
}

/** A sum's label is often the nearest cell alone, with another column's text further left. */
function labelOf({ labelCells, amounts }: Group, isExact: boolean): Label {
  const whole = readLabel(labelCells.join(" "), isExact);
  const nearest = labelCells.findLast(hasWord) ?? "";
  const isTaxColumn = TAX_CODE.test(nearest) && /^[\d.]+$/.test(labelCells[labelCells.indexOf(nearest) - 1] ?? "");
  if (isTaxColumn || amounts.length > 1 || labelCells.filter(hasWord).length < 2) return whole;
  const near = readLabel(nearest, isExact);
  const continues = whole.isPlain && !labelCells.some((text) => /\d/.test(text) && text !== nearest);
  return near.isPlain && near.role !== "item" && !continues ? near : whole;
}

function toEntry(label: Label, { labelCells, amounts }: Group, isInProse = false): MoneyEntry[] {
  const isSum = label.role === "total" || label.role === "subtotal";
  const amount = isSum ? best(amounts, ({ cents }) => Math.abs(cents)) : amounts.at(-1);
  if (!amount) return [];
  const { cents, alternatives, isGuess, spot } = amount;
  const columns = amounts.map((other) => other.cents);
  const { line, at, cell } = spot;
  return [{ ...label, cents, alternatives, isGuess, line, at, cell, labelCells, columns, isInProse }];
}

/** Amounts under their labels, as in the boxes at the top of a bill. */
function stackedEntries(lines: Line[], { labelCells, amounts }: Group): MoneyEntry[] {
  const isBare = !labelCells.some((text) => /[\p{L}\d]/u.test(text));
  const lineAbove = lines[(amounts[0]?.spot.at ?? 0) - 1];
  if (!lineAbove || findAmounts(lineAbove.text, true).length) return [];
  const isDescription = (text: string) =>
    (isWording(text) || /gst/i.test(text)) && (!/\d/.test(text) || /\p{L}{4} \p{L}{4}/u.test(text));
  if (!isBare && (ITEM_HEADING.test(lineAbove.text) || labelCells.some(isDescription))) return [];
  return amounts.flatMap((amount) => {
    const { spot } = amount;
    const loneLabel = amounts.length === 1 && lineAbove.cells.length === 1 ? lineAbove : undefined;
    const text = (loneLabel ?? neighbour(lines, spot, -1)?.cell)?.text ?? "";
    const label = readLabel(text, spot.line.isExact);
    // Beside other values, a bare "Total" or "GST" above is the heading of a table of items.
    const fits = isBare
      ? label.role !== "item"
      : label.concepts.size > 1 &&
        (["due", "paid", "donation", "refund"] as const).some((concept) => label.concepts.has(concept));
    const isLabel = fits && label.isPlain && amount.start === 0;
    return isLabel ? toEntry(label, { labelCells: [text], amounts: [amount] }) : [];
  });
}

/** Words after an amount in its own cell belong to its label: "Includes $3.45 GST", "$20.00 paid on 3 May". */
function sentenceEntry(group: Group, next: Group | undefined, isExact: boolean): MoneyEntry[] {
  const label = labelOf(group, isExact);
  const ending = group.amounts.at(-1);
  const isFollowed = next?.amounts[0]?.spot.cell === ending?.spot.cell;
  const after = ending?.spot.cell.text.slice(ending.end, isFollowed ? next?.amounts[0]?.start : undefined) ?? "";
  const endsClause = /^\)?[.,]$/.test(after) && (group.labelCells.at(-1) ?? "").split(" ").length > 3;
  if (!hasWord(after) && !endsClause) return toEntry(label, group);
  const isNamed = label.isPlain && label.role !== "item";
  if (isNamed && !label.concepts.has("including")) return toEntry(label, group);
  const whole = readLabel(`${group.labelCells.at(-1) ?? ""} ${after.replace(/^,/, "").split(/[),;]/)[0]}`, isExact);
  if (whole.isPlain && whole.role !== "item") return toEntry(whole, group);
  return isNamed || TAX_CODE.test(after) ? toEntry(label, group) : toEntry(whole, group, true);
}

function entriesOf(lines: Line[], line: Line, at: number): MoneyEntry[] {
  const equation = equationEntries(lines, line, at);
  if (equation.length) return equation;
  const { groups, rest } = groupsOf(line, at);
  const [first, last] = [groups[0], groups.at(-1)];
  if (!first || !last) return [];
  const stacked = stackedEntries(lines, first);
  if (stacked.length) return stacked;
  const lastCell = last.amounts[0];
  // The first amount may be within the label, as in "Total (includes $3.45 GST)" or "Barbecue promo $70 off".
  const labelRunsOn =
    labelOf(last, line.isExact).role === "item" ||
    !!groups.at(-2)?.amounts.some(({ spot, end }) => hasWord(spot.cell.text.slice(end)));
  if (groups.length > 1 && lastCell?.start === 0 && !isWording(rest) && labelRunsOn) {
    const labelCells = line.cells.slice(0, lastCell.spot.column).map(({ text }) => text);
    const label = first.labelCells.some(hasWord)
      ? labelOf(first, line.isExact)
      : readLabel(labelCells.join(" "), line.isExact);
    // A former price and its discount, beside the price that was charged.
    const isMarkedDown = label.role === "aside" && /\d ?%/.test(labelCells.join(" "));
    return toEntry(isMarkedDown ? { ...label, role: "item" } : label, { labelCells, amounts: last.amounts });
  }
  const entries = groups.flatMap((group, index) => sentenceEntry(group, groups[index + 1], line.isExact));
  const isSentence = line.cells.length === 1 && entries.some(({ isInProse }) => isInProse);
  return isSentence ? entries.map((entry) => ({ ...entry, isInProse: true, isPlain: false })) : entries;
}

/** Every amount on the receipt, in reading order, with the role that its label alone gives it. */
export const findEntries = (lines: Line[]): MoneyEntry[] => lines.flatMap((line, at) => entriesOf(lines, line, at));

export const withRole = (entries: MoneyEntry[], ...roles: MoneyEntry["role"][]) =>
  entries.filter((entry) => roles.includes(entry.role) && !entry.isGuess);

export const sizeOf = (entry: Pick<MoneyEntry, "cents">) => Math.abs(entry.cents);
