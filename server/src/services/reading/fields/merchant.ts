import words from "../../../../data/reading/parties.json";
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

const HEAD_LINES = 14;
/** Names stand at the top or in the small print at the end, so the middle of a long document is not searched. */
const SEARCHED_LINES = 120;
const MAIL_ROBOT = new RegExp(`${phrase(words.mailRobots)}| via .*|<.*|\\S*@.*|"`, "gi");
const REGISTRATION = /\bA\.?B\.?N|\d{5,} ?-? ?[A-Z]\b|\b(?:gst|reg)\b/i;
const PERSON = /^\p{Lu}[\p{L}.]*(?: \p{Lu}[\p{L}'-]*){1,2}$/u;
/** Type smaller than this part of the width is on a sheet of paper, not a docket. */
const LETTER_TYPE = 0.028;
const GREETING = /^(?:dear|hi|hello) (\p{L}+)/iu;

function medianHeight(spots: Spot[]): number {
  const heights = spots.map(({ cell }) => cell.height).sort((a, b) => a - b);
  return heights[heights.length >> 1] || 1;
}

/** A long name runs over two lines, in one size of type. */
function wholeName(lines: Line[], spot: Spot, name: string, bodyHeight: number): string {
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

function printedCandidates(lines: Line[], firstAmountAt: number): Candidate[] {
  const spots = spotsOf(lines);
  const bodyHeight = medianHeight(spots);
  const customer = lines.map(({ text }) => GREETING.exec(text)?.[1]).find(Boolean);
  const addressAt =
    spots.find(
      ({ at, cell }) => at > 0 && /\p{L}{4}/u.test(cell.text) && isAddress(cell.text) && !LEGAL_FORM.test(cell.text),
    )?.at ?? HEAD_LINES;
  let rank = 0;
  return spots.flatMap((spot): Candidate[] => {
    const { text, height, confidence } = spot.cell;
    const tradingName = tradingNameIn(text);
    const introducedName = introducedNameIn(text);
    const name = nameIn(text);
    if (!tradingName && !introducedName && !name) return [];
    const party = partyOf(lines, spot);
    const asCustomer = party === "customer" || (customer && name?.startsWith(`${customer} `)) ? -6 : 0;
    if (tradingName) return [{ name: tradingName, spot, score: 8 + asCustomer }];
    if (introducedName || !name) return introducedName ? [{ name: introducedName, spot, score: 4 }] : [];

    const isInHead = spot.at < Math.min(HEAD_LINES, firstAmountAt);
    const size = height / bodyHeight;
    const below = neighbours(lines, spot, 1, 4).map(({ cell }) => cell.text);
    const isLabelled =
      SUPPLIER_HEADING.test(text) ||
      SUPPLIER_HEADING.test(neighbour(lines, spot, -1)?.cell.text.replace(/: ?\S.*/, " x") ?? "");
    const isRegistered = [text, ...below].some((other) => REGISTRATION.test(other) || CONTACT.test(other));
    if (
      !isInHead &&
      !LEGAL_FORM.test(name) &&
      !(isRegistered && (TRADE.test(name) || size > 1.2 || isLabelled || /A\.?B\.?N/.test(text + below[0])))
    )
      return [];
    const isAddressee = height < LETTER_TYPE && size < 1.15 && !isRegistered && PERSON.test(name) && !TRADE.test(name);
    const score =
      (isInHead ? Math.max(1, 3 - 0.7 * rank++) : 0) +
      Math.min(3.5, Math.max(0, size - 1.1) * (spot.line.isExact ? 6 : 4)) +
      // A Malaysian docket is known by its registered company. An Australian "Pty Ltd" is often a family's trust.
      (MALAYSIAN_FORM.test(name) && spot.at <= addressAt
        ? 8
        : MALAYSIAN_FORM.test(name)
          ? 3
          : LEGAL_FORM.test(name)
            ? 1.5
            : TRADE.test(name)
              ? 2
              : 0) +
      (isLabelled && party === "supplier" ? 3 : 0) +
      (isRegistered ? 1.5 : 0) +
      (below[0] && (isAddress(below[0]) || REGISTRATION.test(below[0])) ? 1.5 : 0) +
      // Handwriting, stamps and logos read as short, lower-case or unsure text.
      (name.length < 4 || /^\d/.test(name) ? -2 : 0) +
      (/\p{Lu}/u.test(name) ? 0 : -2) +
      (confidence < 0.85 ? -3 : 0) +
      (isAddressee ? -3 : 0) +
      asCustomer;
    return [{ name: wholeName(lines, spot, name, bodyHeight), spot, score }];
  });
}

function mailCandidates({ sender, subject }: MailHeader): Candidate[] {
  const names = [nameIn(sender.replace(MAIL_ROBOT, "")), introducedNameIn(subject)];
  return names.flatMap((name) => (name ? [{ name, score: 5.5 }] : []));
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
  const winner = best(candidates, (candidate) => candidate.score + (isEchoed(candidate) ? 2 : 0));
  return winner && winner.score > 0 ? winner : null;
}
