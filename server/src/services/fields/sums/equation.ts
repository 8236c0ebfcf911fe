import { findAmounts } from "../text/amounts";
import type { Line } from "../text/lines";
import type { MoneyEntry } from "./entries";
import { readLabel } from "./labels";

/** Each heading of a bill's summary ends in one of these. */
const HEADING =
  /\S.*?\b(?:balance|bill|payments?|received|credits?|adjustments?|charges|due|payable)\b(?: (?:due|received|this (?:bill|period)|(?:brought|carried) forward|(?:&|and) \w+))?/gi;

/** The headings of "$20.00 - $20.00 + $88.00 = $88.00": those above it, else what such a sum always means. */
function headingsOf(count: number, above: Line | undefined): string[] {
  const cells = (above?.cells ?? []).map(({ text }) => text).filter((text) => /\p{L}/u.test(text));
  const split = above?.text.match(HEADING) ?? [];
  const printed = [cells, split].find(({ length }) => length === count);
  return printed ?? [...Array<string>(count - 2).fill("previous balance"), "new charges", "amount due"];
}

/** A bill may print its summary as one equation, with the headings on the line above. */
export function equationEntries(lines: Line[], line: Line, at: number): MoneyEntry[] {
  if (!/\+.*=/.test(line.text) || /\p{L}{3}|%/u.test(line.text)) return [];
  const amounts = line.cells.flatMap((cell) =>
    findAmounts(cell.text, line.isExact).map((amount) => ({ ...amount, cell })),
  );
  if (amounts.length < 3) return [];
  const headings = headingsOf(amounts.length, lines[at - 1]);
  return amounts.map(({ cents, alternatives, isGuess, cell }, index) => {
    const label = readLabel(headings[index]!, line.isExact);
    // The other terms are the last bill and what was paid of it.
    const role = index === amounts.length - 1 ? "due" : label.role === "newCharges" ? label.role : "aside";
    const labelCells = [headings[index]!];
    return {
      ...label,
      role,
      cents,
      alternatives,
      isGuess,
      line,
      at,
      cell,
      labelCells,
      columns: [cents],
      isInProse: false,
    };
  });
}
