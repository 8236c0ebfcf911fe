import words from "../../../../data/reading/parties.json";
import type { TextCell } from "../../reading/types";
import { neighbour, type Spot } from "../text/lines";
import { phrase, squashed } from "../text/words";
import type { MailHeader } from "../types";
import { withoutDomains, type Domain } from "./domains";
import { SELLER_BY_DOMAIN, sellersMentionedIn } from "./large-sellers";
import type { Layout } from "./layout";
import { embeddedNameIn, introducedNameIn, isNameEnding, LEGAL_FORM, nameIn, TRADE, tradingNameIn } from "./names";
import { payeeIn } from "./sides";

export interface NameCandidate {
  name: string;
  /** How the document gives it. A `printed` name stands on its own, and a `wrapped` one on two lines. */
  origin:
    | "printed"
    | "wrapped"
    | "tradingAs"
    | "introduced"
    | "embedded"
    | "payee"
    | "mentioned"
    | "domain"
    | "mailSender"
    | "mailSubject";
  spot?: Spot;
}

type NamedLayout = Layout & { names: Map<TextCell, string | null> };

const MAIL_ROBOT = new RegExp(`${phrase(words.mailRobots)}| via .*|<.*|\\S*@.*|"`, "gi");
const SURVEY_SITE = /survey|feedback|listens|opinion|(?<!in)voice\.|cares\.|^tell(?:us|the)|^talkto/;
const BREAKS_OFF = /\b(?:and|of|the)$/i;
const OPENS_MALAY_NAME = /^(?:perniagaan|syarikat|kedai|pasaraya|restoran) /i;
const MAX_WORDS_IN_DOMAIN = 5;

/** Two cells, one above the other, as one name: when the first breaks off, or both are one large heading. */
function joined({ names, bodyHeight, pricedLines }: NamedLayout, upper?: Spot, lower?: Spot): string | null {
  if (!upper || !lower || pricedLines.has(lower.line)) return null;
  const [start, end] = [names.get(upper.cell), names.get(lower.cell)];
  if (!start || !end || LEGAL_FORM.test(start)) return null;
  if (upper.cell.text.endsWith("&") || lower.cell.text.startsWith("&")) return `${start} & ${end}`;

  const mismatch = Math.abs(upper.cell.height / lower.cell.height - 1);
  const isLarge = mismatch < 0.13 && lower.cell.height > 1.45 * bodyHeight;
  const isOneHeading = isLarge && lower.cell.confidence > 0.9 && !/[,\d]/.test(end) && !LEGAL_FORM.test(end);
  // "Perniagaan" or "Kedai" opens a Malay name, so the company's form under it ends the same name.
  const isMalayName = OPENS_MALAY_NAME.test(start) && !OPENS_MALAY_NAME.test(end) && end.split(" ").length <= 3;
  const runsOn =
    (isMalayName && LEGAL_FORM.test(end)) || isNameEnding(end) || BREAKS_OFF.test(start) || end.startsWith("(");
  const isAlike = mismatch < 0.5 && lower.line.cells.length === upper.line.cells.length;
  const isLogoAndTrade =
    !start.includes(" ") && !TRADE.test(start) && isNameEnding(end) && lower.line.cells.length === 1;
  return isOneHeading || isLogoAndTrade || (runsOn && (isAlike || LEGAL_FORM.test(end))) ? `${start} ${end}` : null;
}

function printedName(layout: NamedLayout, spot: Spot): NameCandidate | null {
  const { lines, names } = layout;
  const { text } = spot.cell;
  const tradingName = tradingNameIn(text);
  if (tradingName) return { name: tradingName, origin: "tradingAs", spot };
  // The sentence may break before the name: "Thanks for dining with us at".
  const nextText = / (?:at|from|to|with)$/i.test(text) ? neighbour(lines, spot, 1)?.cell.text : undefined;
  const introducedName = introducedNameIn(nextText ? `${text} ${nextText}` : text);
  if (introducedName) return { name: introducedName, origin: "introduced", spot };
  const payee = nameIn(payeeIn(lines, spot) ?? "");
  if (payee) return { name: payee, origin: "payee", spot };
  const embedded = embeddedNameIn(text);
  if (embedded) return { name: embedded, origin: "embedded", spot };
  const name = names.get(spot.cell);
  if (!name) return null;
  const wrapped = joined(layout, neighbour(lines, spot, -1), spot) ?? joined(layout, spot, neighbour(lines, spot, 1));
  return wrapped ? { name: wrapped, origin: "wrapped", spot } : { name, origin: "printed", spot };
}

/** The name behind a domain: a large seller's, else the words of the document that spell it, else the label itself. */
function nameOfDomain({ name, label }: Domain, texts: string[]): string {
  const listed = SELLER_BY_DOMAIN.get(name);
  if (listed) return listed;
  const wanted = squashed(label);
  for (const text of texts.filter((text) => squashed(text).includes(wanted))) {
    const parts = text.split(" ");
    const runs = parts.flatMap((_, from) =>
      Array.from({ length: MAX_WORDS_IN_DOMAIN }, (_, more) => parts.slice(from, from + more + 1).join(" ")),
    );
    const spelled = runs.find((run) => /^[\p{Lu}\d]/u.test(run) && squashed(run) === wanted);
    if (spelled) return spelled.replace(/\W+$/, "");
  }
  return label.replaceAll("-", " ").replace(/\b[a-z]/g, (letter) => letter.toUpperCase());
}

function mailNames({ sender, subject }: MailHeader): NameCandidate[] {
  // A payment service sends "Your receipt from …" on behalf of the shop.
  const [inSubject, inSender] = [introducedNameIn(subject), nameIn(sender.replace(MAIL_ROBOT, ""))];
  return [
    ...(inSubject ? [{ name: inSubject, origin: "mailSubject" as const }] : []),
    ...(inSender ? [{ name: inSender, origin: "mailSender" as const }] : []),
  ];
}

/** Everything that could be the seller's name. */
export function findNameCandidates(layout: Layout, mail: MailHeader | null): NameCandidate[] {
  const { spots, domains } = layout;
  const worded = spots.filter(({ cell }) => /\p{L}.?\p{L}/u.test(cell.text));
  const named = { ...layout, names: new Map(worded.map(({ cell }) => [cell, nameIn(cell.text)])) };
  const texts = domains.length > 0 ? worded.map(({ cell }) => withoutDomains(cell.text)) : [];
  const firstMentions = domains.filter(
    ({ name }, index) => domains.findIndex((other) => other.name === name) === index && !SURVEY_SITE.test(name),
  );
  const smallPrint = worded.filter(({ line, cell }) => !layout.itemLines.has(line) && !layout.sides.has(cell));
  const mentioned = sellersMentionedIn(smallPrint.map(({ cell }) => cell.text));
  return [
    ...mentioned.map((name) => ({ name, origin: "mentioned" as const })),
    ...worded.flatMap((spot) => printedName(named, spot) ?? []),
    ...(mail ? mailNames(mail) : []),
    ...firstMentions.map((domain) => ({
      name: nameOfDomain(domain, texts),
      origin: "domain" as const,
      spot: domain.spot,
    })),
  ];
}
