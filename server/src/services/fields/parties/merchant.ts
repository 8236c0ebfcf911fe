import words from "../../../../data/reading/parties.json";
import type { Entry } from "../sums/entries";
import { neighbour, spotsOf, type Line, type Spot } from "../text/lines";
import type { MailHeader } from "../types";
import { best, phrase, squashed } from "../text/words";
import { partyOf } from "./blocks";
import { layoutOf, nameScore, type Layout } from "./name-score";
import { introducedNameIn, isNameEnding, LEGAL_FORM, nameIn, tradingNameIn } from "./names";

export interface Merchant {
  name: string;
  spot?: Spot;
}

interface Candidate extends Merchant {
  score: number;
}

const SCORES = { tradingAs: 8, mailed: 5.5, introduced: 5, echoed: 2, customer: -6 };
/** Names stand at the top or in the small print at the end, so the middle of a long document is not searched. */
const SEARCHED_LINES = 120;
const MAIL_ROBOT = new RegExp(`${phrase(words.mailRobots)}| via .*|<.*|\\S*@.*|"`, "gi");
const GREETING = /^(?:dear|hi|hello) (\p{L}+)/iu;

/** Two cells, one above the other, as one name: when the first breaks off, or both are one large heading. */
function joined(bodyHeight: number, upper?: Spot, lower?: Spot): string | null {
  const [start, end] = [nameIn(upper?.cell.text ?? ""), nameIn(lower?.cell.text ?? "")];
  if (!upper || !lower || !start || !end || LEGAL_FORM.test(start)) return null;
  if (upper.cell.text.endsWith("&") || lower.cell.text.startsWith("&")) return `${start} & ${end}`;
  const { height, confidence } = lower.cell;
  const mismatch = Math.abs(upper.cell.height / height - 1);
  const isLarge = mismatch < 0.13 && height > 1.45 * bodyHeight;
  const isOneHeading = isLarge && confidence > 0.9 && !/[,\d]/.test(end) && !LEGAL_FORM.test(end);
  const runsOn = isNameEnding(end) || /\b(?:and|of)$/i.test(start) || end.startsWith("(");
  return isOneHeading ||
    (runsOn && ((mismatch < 0.5 && lower.line.cells.length === upper.line.cells.length) || LEGAL_FORM.test(end)))
    ? `${start} ${end}`
    : null;
}

const wrappedName = ({ lines, bodyHeight }: Layout, spot: Spot) =>
  joined(bodyHeight, neighbour(lines, spot, -1), spot) ?? joined(bodyHeight, spot, neighbour(lines, spot, 1));

function printedCandidates(lines: Line[], firstItemAt: number): Candidate[] {
  const layout = layoutOf(lines, firstItemAt);
  const greeted = lines.map(({ text }) => GREETING.exec(text)?.[1]).find(Boolean);
  const namedAts = new Set<number>();

  function candidateAt(spot: Spot): Candidate | null {
    const { text } = spot.cell;
    const [tradingName, introducedName, name] = [tradingNameIn(text), introducedNameIn(text), nameIn(text)];
    if (tradingName) return { name: tradingName, spot, score: SCORES.tradingAs };
    if (introducedName) return { name: introducedName, spot, score: SCORES.introduced };
    if (!name) return null;
    const rank = namedAts.add(spot.at).size - 1;
    return { name: wrappedName(layout, spot) ?? name, spot, score: nameScore(layout, spot, name, rank) };
  }

  return spotsOf(lines).flatMap((spot) => {
    const candidate = candidateAt(spot);
    if (!candidate) return [];
    const isCustomer = partyOf(lines, spot) === "customer" || (!!greeted && candidate.name.startsWith(`${greeted} `));
    return { ...candidate, score: candidate.score + (isCustomer ? SCORES.customer : 0) };
  });
}

function mailCandidates({ sender, subject }: MailHeader): Candidate[] {
  // A payment service sends "Your receipt from …" on behalf of the shop.
  const name = introducedNameIn(subject) ?? nameIn(sender.replace(MAIL_ROBOT, ""));
  return name ? [{ name, score: SCORES.mailed }] : [];
}

/** The true name tends to come again: with "Pty Ltd" or an ABN after it, in a web address, or as the mail's sender. */
function isEchoed({ name, spot }: Candidate, signatures: Line[], sender = ""): boolean {
  const stem = squashed(name.replace(/^the /i, "")).slice(0, 7);
  const others = [...signatures.filter((line) => line !== spot?.line).map(({ text }) => text), spot ? sender : ""];
  return stem.length > 3 && squashed(others.join(" ")).includes(stem);
}

/** The business that sold the goods, by the name that it trades under. */
export function findMerchant(lines: Line[], entries: Entry[], mail: MailHeader | null): Merchant | null {
  const searched = lines.filter((_, at) => at < SEARCHED_LINES || at >= lines.length - SEARCHED_LINES);
  const firstItem = entries.find(
    ({ at, isGuess, isInProse, role }) => at > 1 && !isGuess && !isInProse && role === "item",
  );
  const candidates = [...printedCandidates(searched, firstItem?.at ?? Infinity), ...(mail ? mailCandidates(mail) : [])];
  const signatures = searched.filter(({ text }) => LEGAL_FORM.test(text) || /www|@|\.com|ABN/i.test(text));
  const winner = best(
    candidates,
    (candidate) => candidate.score + (isEchoed(candidate, signatures, mail?.sender) ? SCORES.echoed : 0),
  );
  return winner && winner.score > 0 ? winner : null;
}
