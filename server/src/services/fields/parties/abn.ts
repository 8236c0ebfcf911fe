import { isValidAbn } from "@tax-receipts/core";
import { labelsOf, neighbours, type Line, type Spot } from "../text/lines";
import { best } from "../text/words";
import type { Layout } from "./layout";
import { nameIn } from "./names";
import { ADDRESS_BLOCK_LINES } from "./sides";

const LABEL = /A[. ]{0,2}[B8][. ]{0,2}[NM](?![a-z]{3})|\babn\b|[Bb]usiness [Nn]umber|BUSINESS NUMBER|\bAbn\b/;
const CUSTOMERS_LABEL =
  /(?:your|cust(?:omer|\.)?|client|buyer|purchaser|recipient|member|insured|acct|account)(?:'?s)? ?a\.?b\.?n/i;
const ELEVEN_DIGITS = /(?<![\d])(?=((?:[\dOoIlSB][ .-]{0,2}){10}[\dOoIlSB])(?!\d))/g;
/** An ABN under another name counts as this much further from the merchant's. */
const OTHER_BLOCK_LINES = 10;
const LOOKALIKES: Record<string, string> = { O: "0", o: "0", I: "1", l: "1", S: "5", B: "8" };

export interface FoundAbn {
  abn: string | null;
  /** Lines labelled as an ABN whose digits fail the checksum. */
  misreadAbns: Line[];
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
export function findAbn({ lines, spots, sides }: Layout, merchant?: { name: string; spot?: Spot }): FoundAbn {
  const numbered = spots.filter(({ cell }) => /\d/.test(cell.text));
  const found = numbered.flatMap((spot) =>
    labelledAbns(lines, spot).map((abn) => ({ abn, spot, party: sides.get(spot.cell) })),
  );
  const firstWord = merchant?.name.toLowerCase().split(" ")[0];
  const isNamed = ({ line }: Spot) => !!firstWord && line.text.toLowerCase().includes(firstWord);
  const distance = ({ line: { row }, cell }: Spot, name = merchant?.spot) =>
    name ? Math.abs(row - name.line.row) + (cell.left > name.cell.right || cell.right < name.cell.left ? 4 : 0) : row;
  const above = (spot: Spot, count: number) => neighbours(lines, spot, -1, count).map(({ cell }) => cell);
  const isUnderMerchant = (spot: Spot, count: number) =>
    above(spot, count).some((cell) => cell === merchant?.spot?.cell);
  const isUnderOtherName = (spot: Spot) =>
    !isUnderMerchant(spot, ADDRESS_BLOCK_LINES) && above(spot, ADDRESS_BLOCK_LINES).some(({ text }) => nameIn(text));
  const suppliers = found.filter(
    ({ party, spot }) => party !== "customer" || isNamed(spot) || isUnderMerchant(spot, 1),
  );
  const winner = best(suppliers, ({ party, spot }) =>
    party === "supplier" || isNamed(spot) ? 0 : -distance(spot) - (isUnderOtherName(spot) ? OTHER_BLOCK_LINES : 0),
  );
  return { abn: winner?.abn ?? null, misreadAbns: found.length ? [] : lines.filter(({ text }) => LABEL.test(text)) };
}
