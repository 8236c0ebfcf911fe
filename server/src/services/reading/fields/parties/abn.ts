import { isValidAbn } from "@tax-receipts/core";
import { labelsOf, spotsOf, type Line, type Spot } from "../text/lines";
import { best } from "../text/words";
import { partyOf } from "./blocks";

const LABEL = /A[. ]{0,2}[B8][. ]{0,2}[NM](?![a-z]{3})|\babn\b|[Bb]usiness [Nn]umber|BUSINESS NUMBER|\bAbn\b/;
const CUSTOMERS_LABEL = /(?:your|customer|client|buyer|purchaser|recipient)(?:'?s)? ?a\.?b\.?n/i;
const ELEVEN_DIGITS = /(?<![\d])(?=((?:[\dOoIlSB][ .-]{0,2}){10}[\dOoIlSB])(?!\d))/g;
const LOOKALIKES: Record<string, string> = { O: "0", o: "0", I: "1", l: "1", S: "5", B: "8" };

export interface FoundAbn {
  abn: string | null;
  /** Lines labelled as an ABN whose digits fail the checksum. */
  misread: Line[];
}

function labelledAbns(lines: Line[], spot: Spot): string[] {
  // OCR may break the digits across cells.
  const text = spot.line.cells
    .slice(spot.column, spot.column + 4)
    .map((cell) => cell.text)
    .join(" ");
  return [...text.matchAll(ELEVEN_DIGITS)].flatMap(({ 1: printed = "", index }) => {
    const digits = printed.replace(/\D/g, (letter) => LOOKALIKES[letter] ?? "");
    if (index >= spot.cell.text.length || !isValidAbn(digits)) return [];
    const label = labelsOf(lines, spot, text.slice(Math.max(0, index - 30), index)).find((label) => LABEL.test(label));
    return label && !CUSTOMERS_LABEL.test(label) ? [digits] : [];
  });
}

/** The supplier's ABN. Of several, it is the one nearest to the merchant's name and not in the customer's block. */
export function findAbn(lines: Line[], merchant: { name: string; spot?: Spot } | null): FoundAbn {
  const spots = spotsOf(lines).filter(({ cell }) => /\d/.test(cell.text));
  const found = spots.flatMap((spot) =>
    labelledAbns(lines, spot).map((abn) => ({ abn, spot, party: partyOf(lines, spot) })),
  );
  const firstWord = merchant?.name.toLowerCase().split(" ")[0];
  const isNamed = ({ line }: Spot) => !!firstWord && line.text.toLowerCase().includes(firstWord);
  const distance = ({ line: { row }, cell }: Spot, name = merchant?.spot) =>
    name ? Math.abs(row - name.line.row) + (cell.left > name.cell.right || cell.right < name.cell.left ? 4 : 0) : row;
  const suppliers = found.filter(({ party, spot }) => party !== "customer" || isNamed(spot));
  const winner = best(suppliers, ({ party, spot }) => (party === "supplier" || isNamed(spot) ? 0 : -distance(spot)));
  return { abn: winner?.abn ?? null, misread: found.length ? [] : lines.filter(({ text }) => LABEL.test(text)) };
}
