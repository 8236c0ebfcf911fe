import words from "../../../../data/reading/parties.json";
import { datesIn } from "./date";
import type { Entry } from "./entries";
import { neighbour, neighbours, spotsOf, type Line, type Spot } from "./lines";
import type { MailHeader } from "./mail-header";
import {
  CONTACT,
  introducedNameIn,
  isAddress,
  isNameEnding,
  LEGAL_FORM,
  MALAYSIAN_FORM,
  nameIn,
  OPERATOR,
  TRADE,
  tradingNameIn,
} from "./names";
import { partyOf, SUPPLIER_HEADING } from "./parties";
import { best, phrase, squashed } from "./words";

export interface Merchant {
  name: string;
  spot?: Spot;
}

interface Candidate extends Merchant {
  score: number;
}

const SCORES = { tradingAs: 8, mailed: 5.5, introduced: 5, echoed: 2, customer: -6 };
const HEAD_LINES = 14;
/** Names stand at the top or in the small print at the end, so the middle of a long document is not searched. */
const SEARCHED_LINES = 120;
const MAIL_ROBOT = new RegExp(`${phrase(words.mailRobots)}| via .*|<.*|\\S*@.*|"`, "gi");
const REGISTRATION = /\bA\.?B\.?N|\d{5,} ?-? ?[A-Z]\b|\b(?:gst|reg)\b/i;
const SLOGAN = /^\p{Lu}\S* (?:\S+ )?\p{Ll}{3,} \p{Ll}{3,}/u;
const PERSON = /^\p{Lu}[\p{L}.]*(?: \p{Lu}[\p{L}'-]*){1,2}$/u;
/** Type smaller than this part of the width is on a sheet of paper, not a docket. */
const LETTER_TYPE = 0.028;
const GREETING = /^(?:dear|hi|hello) (\p{L}+)/iu;

function medianHeight(spots: Spot[]): number {
  const heights = spots.map(({ cell }) => cell.height).sort((a, b) => a - b);
  return heights[heights.length >> 1] || 1;
}

/** A long name runs over two lines, in one size of type. */
function wholeName({ lines, bodyHeight }: Layout, spot: Spot, name: string): string {
  const joins = (upper: Spot | undefined, lower: Spot | undefined) => {
    const [start, end] = [nameIn(upper?.cell.text ?? ""), nameIn(lower?.cell.text ?? "")];
    if (!upper || !lower || !start || !end || LEGAL_FORM.test(start)) return null;
    const ratio = upper.cell.height / lower.cell.height;
    const isLarge = ratio > 0.88 && ratio < 1.14 && lower.cell.height > 1.45 * bodyHeight;
    const isOneHeading = isLarge && lower.cell.confidence > 0.9 && !/[,\d]/.test(end) && !LEGAL_FORM.test(end);
    const runsOn = isNameEnding(end) || /(?:&|\band|\bof)$/i.test(upper.cell.text) || /^[&(]/.test(lower.cell.text);
    return isOneHeading || runsOn
      ? `${start}${/&$/.test(upper.cell.text) || /^&/.test(lower.cell.text) ? " & " : " "}${end}`
      : null;
  };
  return joins(neighbour(lines, spot, -1), spot) ?? joins(spot, neighbour(lines, spot, 1)) ?? name;
}

/** What the page as a whole says about where a name may stand. */
interface Layout {
  lines: Line[];
  bodyHeight: number;
  /** The line where the items begin, and the first lines with an address and with a date. */
  headEndAt: number;
  addressAt: number;
  dateAt: number;
}

/** How much a cell looks like the seller's name. `rank` counts the names above it. */
function scoreOf(layout: Layout, spot: Spot, name: string, rank: number): number {
  const { text, height, confidence } = spot.cell;
  const textsTo = (step: 1 | -1) => neighbours(layout.lines, spot, step, 4).map(({ cell }) => cell.text);
  const [above, below] = [textsTo(-1), textsTo(1)];
  const size = height / layout.bodyHeight;
  const isInHead = spot.at < layout.headEndAt;
  const isLegal = LEGAL_FORM.test(name);
  const isTrade = TRADE.test(name);
  const isLabelled = SUPPLIER_HEADING.test(text) || SUPPLIER_HEADING.exec(above[0] ?? "")?.[0] === (above[0] ?? null);
  const isRegistered = [text, ...below].some((other) => REGISTRATION.test(other) || CONTACT.test(other));
  const signsOff = isRegistered && (isTrade || isLabelled || size > 1.2 || /A\.?B\.?N/.test(text + below[0]));
  if (!isInHead && !isLegal && !signsOff) return -Infinity;

  const details = below.find((other) => !isNameEnding(other) && !LEGAL_FORM.test(other)) ?? "";
  const signs: [boolean, number][] = [
    [isInHead, Math.max(1, 3 - 0.7 * rank)],
    [size > 1.1, Math.min(3.5, (size - 1.1) * (spot.line.isExact ? 6 : 4))],
    [isTrade && !isLegal, 2],
    // An Australian "Pty Ltd" is often a family's trust behind the shop. A Malaysian docket goes by its company.
    [isLegal, 1],
    [MALAYSIAN_FORM.test(name), spot.at <= layout.addressAt ? 8 : 3],
    [OPERATOR.test(text), -1.5],
    [isLabelled, 3],
    [isRegistered, 1.5],
    [isAddress(details) || REGISTRATION.test(details), 1.5],
    [!isLegal && size < 1.2 && (above.some(isAddress) || spot.at > layout.dateAt) && !signsOff, -2],
    [SLOGAN.test(name), -3],
    // The person whom a letter is addressed to.
    [height < LETTER_TYPE && size < 1.15 && !isRegistered && !isTrade && PERSON.test(name), -3],
    // Handwriting, stamps and logos read as short, lower-case or unsure text.
    [name.length < 4 || /^\d/.test(name), -2],
    [!/\p{Lu}/u.test(name), -2],
    [confidence < 0.85, -3],
  ];
  return signs.reduce((score, [holds, weight]) => score + (holds ? weight : 0), 0);
}

function printedCandidates(lines: Line[], firstItemAt: number): Candidate[] {
  const spots = spotsOf(lines);
  const isAddressLine = ({ at, cell: { text } }: Spot) =>
    at > 0 && /\p{L}{4}/u.test(text) && isAddress(text) && !LEGAL_FORM.test(text);
  const layout: Layout = {
    lines,
    bodyHeight: medianHeight(spots),
    headEndAt: Math.min(HEAD_LINES, firstItemAt),
    addressAt: spots.find(isAddressLine)?.at ?? HEAD_LINES,
    dateAt: spots.find(({ cell }) => datesIn(cell.text).length)?.at ?? Infinity,
  };
  const greeted = lines.map(({ text }) => GREETING.exec(text)?.[1]).find(Boolean);
  let rank = 0;

  function candidateAt(spot: Spot): Candidate | null {
    const { text } = spot.cell;
    const [tradingName, introducedName, name] = [tradingNameIn(text), introducedNameIn(text), nameIn(text)];
    if (tradingName) return { name: tradingName, spot, score: SCORES.tradingAs };
    if (introducedName) return { name: introducedName, spot, score: SCORES.introduced };
    return name ? { name: wholeName(layout, spot, name), spot, score: scoreOf(layout, spot, name, rank++) } : null;
  }

  return spots.flatMap((spot) => {
    const candidate = candidateAt(spot);
    if (!candidate) return [];
    const isCustomer = partyOf(lines, spot) === "customer" || (!!greeted && candidate.name.startsWith(`${greeted} `));
    return { ...candidate, score: candidate.score + (isCustomer ? SCORES.customer : 0) };
  });
}

function mailCandidates({ sender, subject }: MailHeader): Candidate[] {
  const names = [nameIn(sender.replace(MAIL_ROBOT, "")), introducedNameIn(subject)];
  return names.flatMap((name) => (name ? [{ name, score: SCORES.mailed }] : []));
}

/** The business that sold the goods, by the name that it trades under. */
export function findMerchant(lines: Line[], entries: Entry[], mail: MailHeader | null): Merchant | null {
  const searched =
    lines.length > 2 * SEARCHED_LINES ? [...lines.slice(0, SEARCHED_LINES), ...lines.slice(-SEARCHED_LINES)] : lines;
  const firstAmountAt =
    entries.find(({ at, isGuess, isInProse, role }) => at > 1 && !isGuess && !isInProse && role === "item")?.at ??
    Infinity;
  const candidates = [...printedCandidates(searched, firstAmountAt), ...(mail ? mailCandidates(mail) : [])];
  // The true name tends to come again: with "Pty Ltd" after it, in a web address, or in the mail's sender.
  const echoes = [
    ...searched.filter(({ text }) => LEGAL_FORM.test(text) || /www|@|\.com|ABN/i.test(text)),
    { text: mail?.sender ?? "" },
  ].map((line) => ({ line, text: squashed(line.text) }));
  const isEchoed = ({ name, spot }: Candidate) => {
    const stem = squashed(name.replace(/^the /i, "")).slice(0, 7);
    return (
      stem.length > 3 &&
      echoes.some(({ line, text }) => line !== spot?.line && (spot || "row" in line) && text.includes(stem))
    );
  };
  const winner = best(candidates, (candidate) => candidate.score + (isEchoed(candidate) ? SCORES.echoed : 0));
  return winner && winner.score > 0 ? winner : null;
}
