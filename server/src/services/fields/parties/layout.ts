import type { MoneyEntry } from "../sums/entries";
import { datesIn } from "../text/dates";
import { spotsOf, type Line, type Spot } from "../text/lines";
import type { MailHeader } from "../types";
import { isAddress } from "./addresses";
import { domainsIn, type Domain } from "./domains";
import { LEGAL_FORM } from "./names";
import { findSides, type Sides } from "./sides";

/** The parties stand at the top or in the small print at the end, so the middle of a long document is not searched. */
const SEARCHED_LINES = 120;
const HEAD_LINES = 14;
const MAX_DOMAINS = 20;

/** What the document as a whole says about where the seller's details may stand. */
export interface Layout {
  lines: Line[];
  spots: Spot[];
  sides: Sides;
  /** Those outside the customer's block, and the mail sender's. */
  domains: (Domain & { spot?: Spot })[];
  pricedLines: Set<Line>;
  /** From the first item to the last. */
  itemLines: Set<Line>;
  bodyHeight: number;
  /** Indexes into `lines`: where the head ends, and the first lines with an address and with a date. */
  headEndAt: number;
  addressAt: number;
  dateAt: number;
}

const isAddressLine = ({ at, cell: { text } }: Spot) =>
  at > 0 && /\p{L}{4}/u.test(text) && isAddress(text) && !LEGAL_FORM.test(text);

export function layoutOf(allLines: Line[], entries: MoneyEntry[], mail: MailHeader | null): Layout {
  const lines = allLines.filter((_, at) => at < SEARCHED_LINES || at >= allLines.length - SEARCHED_LINES);
  const spots = spotsOf(lines);
  const sides = findSides(lines, spots);
  const heights = spots.map(({ cell }) => cell.height).sort((a, b) => a - b);

  const amounts = entries.filter(({ isGuess, isInProse }) => !isGuess && !isInProse);
  const firstItemAt = amounts.find(({ at, role }) => at > 1 && role === "item")?.at ?? Infinity;
  const firstSumAt = amounts.find(({ at, role }) => at > firstItemAt && /total$/.test(role))?.at ?? firstItemAt;

  const printedDomains = spots
    .filter(({ cell }) => sides.get(cell) !== "customer")
    .flatMap((spot) => domainsIn(spot.cell.text).map((domain) => ({ ...domain, spot })));
  return {
    lines,
    spots,
    sides,
    domains: [...domainsIn(mail?.sender ?? ""), ...printedDomains].slice(0, MAX_DOMAINS),
    pricedLines: new Set(amounts.map(({ line }) => line)),
    itemLines: new Set(allLines.slice(firstItemAt, firstSumAt)),
    bodyHeight: heights[heights.length >> 1] || 1,
    headEndAt: Math.min(HEAD_LINES, firstItemAt),
    addressAt: spots.find(isAddressLine)?.at ?? HEAD_LINES,
    dateAt: spots.find(({ cell }) => datesIn(cell.text).length)?.at ?? Infinity,
  };
}
