import words from "../../../../data/reading/parties.json";
import type { TextCell } from "../../reading/types";
import { datesIn } from "../text/dates";
import { neighbours, type Line, type Spot } from "../text/lines";
import { madeOf, phrase, squashed } from "../text/words";
import { isAddress } from "./addresses";

const heading = (list: string) => new RegExp(`^${phrase(list)} ?(?::|$)`, "i");
export const CUSTOMER_HEADING = heading(words.customer);
export const SUPPLIER_HEADING = heading(words.supplier);

/** Nothing but the words of headings and labels. */
export const isHeading = madeOf(words.headings);

export const ADDRESS_BLOCK_LINES = 5;
/** A longer block goes on only while it holds more of an address. */
const LONGEST_BLOCK_LINES = 9;
const GREETING = /^(?:dear|hi|hello),? (?:(?:mr|mrs|ms|miss|dr)\.? )?(\p{L}{2,})/iu;
const ACCOUNT_NAME = /^(?:account|acct?|a\/c) name:?(.*)/i;
const HONORIFIC = /^(?:mr|mrs|ms|miss|mx)\.? \p{L}+(?: [\p{L}'-]+)+$/iu;
const ADDRESS_ENDING = /@|^australia$|^(?:ph|phone|mob|mobile)?\W*\d[\d ]{7,}$/i;

type Party = "customer" | "supplier";

/** Whose details each cell holds, where the document says so. All other text may be the seller's. */
export type Sides = Map<TextCell, Party>;

function partyNamedBy(text = ""): Party | undefined {
  if (CUSTOMER_HEADING.test(text)) return "customer";
  return SUPPLIER_HEADING.test(text) ? "supplier" : undefined;
}

/** The name in the bank details that an invoice asks to be paid into. Elsewhere an account's name is the customer's. */
export function payeeIn(lines: Line[], { line, at, column }: Spot): string | undefined {
  const label = [line.cells[column - 1], line.cells[column]].map((cell) => cell?.text ?? "");
  const name = ACCOUNT_NAME.exec(label[1]!)?.[1] ?? ACCOUNT_NAME.exec(label.join(" ").trim())?.[1];
  return name !== undefined && lines.slice(Math.max(0, at - 2), at + 3).some(({ text }) => /\bBSB\b/.test(text))
    ? name.trim()
    : undefined;
}

/** The party whose block starts at this cell: it is a heading such as "Bill to", or stands beside one. */
function headedParty(lines: Line[], spot: Spot): Party | undefined {
  const { line, at, cell, column } = spot;
  if (payeeIn(lines, spot) !== undefined) return "supplier";
  const left = line.cells[column - 1];
  const isInListOfLabels = !!lines[at + 1]?.cells[column - 1]?.text.endsWith(":");
  const isBesideLabel = left?.text.endsWith(":") && (cell.left - left.right < 0.2 || isInListOfLabels);
  return partyNamedBy(cell.text) ?? (isBesideLabel ? partyNamedBy(left?.text) : undefined);
}

/** In a list of labels and values, "Customer" has its name to the right, and another label or a charge under it. */
function valueBeside(lines: Line[], { line, at, cell, column }: Spot): Spot | undefined {
  const [value, next] = [line.cells[column + 1], lines[at + 1]?.cells];
  const isListed = line.cells.length === 2 && next?.length === 2 && /\d/.test(next[1]!.text);
  const isName = !!value && !/[\d:]/.test(value.text) && !isHeading(value.text) && !partyNamedBy(value.text);
  const isOverLabel = isListed && (isHeading(next[0]!.text) || /^\W*[\d,]+\.\d\d$/.test(next[1]!.text));
  return isName && isOverLabel && !/: ?\S/.test(cell.text) ? { line, at, cell: value, column: column + 1 } : undefined;
}

function blockFrom(lines: Line[], start: Spot): Spot[] {
  const value = valueBeside(lines, start);
  if (value) return [start, value];
  const below = neighbours(lines, start, 1, LONGEST_BLOCK_LINES);
  const end = below.findIndex(({ cell: { text }, line, column }, index) => {
    const isNextField = text.endsWith(":") || datesIn(text).length > 0 || !!line.cells[column - 1]?.text.endsWith(":");
    const isMoreAddress = isAddress(text) || ADDRESS_ENDING.test(text);
    return (isNextField && !isMoreAddress) || (index >= ADDRESS_BLOCK_LINES && !isMoreAddress);
  });
  return [start, ...(end < 0 ? below : below.slice(0, end))];
}

/** A letter's addressee has no heading, but is greeted by name or has a title. */
function addresseeBlocks(lines: Line[], spots: Spot[]): Spot[] {
  const greeted = spots.map(({ cell }) => GREETING.exec(cell.text)?.[1]).find(Boolean);
  const namesGreeted = (text: string) => {
    const parts = text.split(" ").map(squashed);
    return !!greeted && parts.length <= 4 && parts.includes(squashed(greeted));
  };
  return spots.flatMap((spot) => {
    const { text, height } = spot.cell;
    if (!namesGreeted(text) && !HONORIFIC.test(text)) return [];
    const below = neighbours(lines, spot, 1, 3).filter(({ cell }) => cell.height > 0.85 * height);
    const address = below.slice(0, below.findLastIndex(({ cell }) => isAddress(cell.text)) + 1);
    // A shop may be called "Mr Spark Electrics", but then it heads the page.
    return namesGreeted(text) || (address.length > 0 && spot.at > 0) ? [spot, ...address] : [];
  });
}

/** Tells the customer's text from the seller's. */
export function findSides(lines: Line[], spots: Spot[]): Sides {
  const sides: Sides = new Map(addresseeBlocks(lines, spots).map(({ cell }) => [cell, "customer"]));
  for (const spot of spots) {
    const party = headedParty(lines, spot);
    if (party) for (const { cell } of blockFrom(lines, spot)) sides.set(cell, party);
  }
  return sides;
}
