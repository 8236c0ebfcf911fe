import words from "../../../../data/reading/parties.json";
import { neighbours, type Line, type Spot } from "../text/lines";
import { phrase } from "../text/words";

const heading = (list: string) => new RegExp(`^${phrase(list)} ?(?::|$)`, "i");
const CUSTOMER_HEADING = heading(words.customer);
export const SUPPLIER_HEADING = heading(words.supplier);

export const ADDRESS_BLOCK_LINES = 5;

export type Party = "customer" | "supplier";

function partyNamedBy(text = ""): Party | undefined {
  if (CUSTOMER_HEADING.test(text)) return "customer";
  return SUPPLIER_HEADING.test(text) ? "supplier" : undefined;
}

/** Whose details a cell holds, when a heading such as "Bill to" in it, beside it or above it says so. */
export function partyOf(lines: Line[], spot: Spot): Party | undefined {
  for (const { line, at, cell, column } of [spot, ...neighbours(lines, spot, -1, ADDRESS_BLOCK_LINES)]) {
    const left = line.cells[column - 1];
    const isInListOfLabels = !!lines[at + 1]?.cells[column - 1]?.text.endsWith(":");
    const isBesideLabel = left && left.text.endsWith(":") && (cell.left - left.right < 0.2 || isInListOfLabels);
    const party = partyNamedBy(cell.text) ?? (isBesideLabel ? partyNamedBy(left.text) : undefined);
    if (party || (cell !== spot.cell && cell.text.endsWith(":"))) return party;
  }
}
