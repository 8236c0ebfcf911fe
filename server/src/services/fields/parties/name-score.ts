import { datesIn } from "../text/dates";
import { neighbour, neighbours, spotsOf, type Line, type Spot } from "../text/lines";
import { SUPPLIER_HEADING } from "./blocks";
import {
  CONTACT,
  COPYRIGHT,
  isAddress,
  isNameEnding,
  isTitle,
  LEGAL_FORM,
  MALAYSIAN_FORM,
  nameIn,
  OPERATOR,
  TAGLINE,
  TRADE,
} from "./names";

const HEAD_LINES = 14;
const REGISTRATION = /\bA\.?B\.?N|\d{5,} ?-? ?[A-Z]\b|\b(?:gst|reg)\b/i;
const SLOGAN = /^\p{Lu}\S* (?:\S+ )?\p{Ll}{3,} \p{Ll}{3,}| .* .*[!?]$|, \p{Lu}\p{Ll}+!$/u;
const COMPANY_NUMBER = /^\(?[A-Z]{0,3}\d{5,}[ -]{0,2}[A-Z]\)?$/;
const PERSON = /^\p{Lu}[\p{L}.]*(?: \p{Lu}[\p{L}'-]*){1,2}$/u;
/** Type smaller than this part of the width is on a sheet of paper, not a docket. */
const LETTER_TYPE = 0.028;

const isProperName = (text: string) => !isTitle(text) && /^\p{Lu}/u.test(nameIn(text) ?? "");

/** What the page as a whole says about where a name may stand. */
export interface Layout {
  lines: Line[];
  bodyHeight: number;
  /** Of the largest text at the head of the page that could be a name. */
  nameHeight: number;
  /** The line where the items begin, and the first lines with an address and with a date. */
  headEndAt: number;
  addressAt: number;
  dateAt: number;
}

export function layoutOf(lines: Line[], firstItemAt: number): Layout {
  const spots = spotsOf(lines);
  const heights = spots.map(({ cell }) => cell.height).sort((a, b) => a - b);
  const isAddressLine = ({ at, cell: { text } }: Spot) =>
    at > 0 && /\p{L}{4}/u.test(text) && isAddress(text) && !LEGAL_FORM.test(text);
  const headEndAt = Math.min(HEAD_LINES, firstItemAt);
  const names = spots.filter(({ at, cell }) => at < headEndAt && isProperName(cell.text));
  return {
    lines,
    bodyHeight: heights[heights.length >> 1] || 1,
    nameHeight: Math.max(...names.map(({ cell }) => cell.height)),
    headEndAt,
    addressAt: spots.find(isAddressLine)?.at ?? HEAD_LINES,
    dateAt: spots.find(({ cell }) => datesIn(cell.text).length)?.at ?? Infinity,
  };
}

/** How much a cell looks like the seller's name. `rank` counts the lines above it that hold a name. */
export function nameScore(layout: Layout, spot: Spot, name: string, rank: number): number {
  const { text, height, confidence } = spot.cell;
  const textsTo = (step: 1 | -1) => neighbours(layout.lines, spot, step, 4).map(({ cell }) => cell.text);
  const [above, below] = [textsTo(-1), textsTo(1)];
  const heading = neighbour(layout.lines, spot, -1)?.cell;
  const size = isTitle(text) ? 1 : height / layout.bodyHeight;
  const isInHead = spot.at < layout.headEndAt;
  const isLegal = LEGAL_FORM.test(name);
  const isTrade = TRADE.test(name);
  const isLabelled =
    SUPPLIER_HEADING.test(text) || COPYRIGHT.test(text) || above[0]?.replace(SUPPLIER_HEADING, "") === "";
  const isRegistered = [text, ...below].some((other) => REGISTRATION.test(other) || CONTACT.test(other));
  const signsOff = isRegistered && (isTrade || size > 1.2 || /A\.?B\.?N/.test(text + below[0]));
  if (!isInHead && !isLegal && !isLabelled && !signsOff) return -Infinity;

  const details = below.find((other) => !isNameEnding(other) && !LEGAL_FORM.test(other)) ?? "";
  const signs: [boolean, number][] = [
    [isInHead, Math.max(1, 3 - 0.7 * rank)],
    [size > 1.1, Math.min(3.5, (size - 1.1) * (spot.line.isExact ? 6 : 4))],
    [isInHead && size > 1.2 && height === layout.nameHeight, 1.5],
    [isTrade && !isLegal, 2],
    // An Australian "Pty Ltd" is often a family's trust behind the shop. A Malaysian docket goes by its company.
    [isLegal, 1],
    [MALAYSIAN_FORM.test(name), spot.at <= layout.addressAt ? 8 : 3],
    [OPERATOR.test(text), -1.5],
    [isLabelled, 3],
    [isRegistered, 1.5],
    [isAddress(details) || REGISTRATION.test(details), 1.5],
    [!isLegal && size < 1.2 && (above.some(isAddress) || spot.at > layout.dateAt) && !signsOff, -2],
    [SLOGAN.test(name) || TAGLINE.test(name), -3],
    // An event has a year in its name.
    [isTitle(text) || / 20\d\d$/.test(name), -2],
    // What the business does, in smaller type under its name.
    [!MALAYSIAN_FORM.test(name) && !!heading && heading.height > 1.15 * height && isProperName(heading.text), -2.5],
    [COMPANY_NUMBER.test(below[0] ?? ""), 1],
    // The person whom a letter is addressed to.
    [height < LETTER_TYPE && size < 1.15 && !isRegistered && !isTrade && PERSON.test(name), -3],
    // Handwriting, stamps and logos read as short, lower-case or unsure text.
    [name.length < 4 || /^\d/.test(name), -2],
    [!/\p{Lu}/u.test(name), -2],
    [confidence < 0.85, -3],
  ];
  return signs.reduce((score, [holds, weight]) => score + (holds ? weight : 0), 0);
}
