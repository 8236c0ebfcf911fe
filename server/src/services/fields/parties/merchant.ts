import weights from "../../../../data/reading/name-weights.json";
import words from "../../../../data/reading/parties.json";
import { containing, squashed } from "../text/words";
import type { MailHeader } from "../types";
import { ranked, weigh } from "../weighing";
import { namesBranch } from "./addresses";
import { SELLER_BY_ABN, sellerNamed } from "./large-sellers";
import type { Layout } from "./layout";
import { findNameCandidates, type NameCandidate } from "./name-candidates";
import { nameSignsIn, type NameSigns } from "./name-signs";
import { isNameEnding, stemOf } from "./names";
import { bestSpelling, looksAlike } from "./spelling";

export interface WeighedName extends NameCandidate {
  signs: NameSigns;
  score: number;
}

export interface Merchant extends Pick<NameCandidate, "name" | "spot"> {
  isDoubtful: boolean;
}

/** A name is given when it scores above zero, and is sure with this score and this lead over any other. */
const SURE_SCORE = 3;
const CLEAR_LEAD = 1;
const CORPORATE_WORD = containing(words.corporateWords);

/** Everything that could be the seller's name, likeliest first. */
export function weighNames(layout: Layout, mail: MailHeader | null): WeighedName[] {
  const candidates = findNameCandidates(layout, mail);
  const signsOf = nameSignsIn(layout, candidates, mail);
  return ranked(
    candidates.map((candidate) => {
      const signs = signsOf(candidate);
      return { ...candidate, signs, score: weigh(signs, weights) };
    }),
  );
}

/** Whether two names are one business, with or without a branch, a legal form or a misread letter. */
function isSameBusiness(a: string, b: string): boolean {
  const [stem, other] = [stemOf(a), stemOf(b)];
  return stem.includes(other) || other.includes(stem) || looksAlike(stem, other);
}

/** The best name, if it is better than none. */
export const likeliestOf = (names: WeighedName[]) => names.find(({ score }) => score > 0);

/** The likeliest name of another business. */
export const rivalOf = (name: string, names: WeighedName[]) =>
  names.find((other) => !other.signs.customer && !isSameBusiness(name, other.name));

/** One ABN can serve several brands, so a name that the document vouches for beats the table's. */
const isVouchedFor = ({ signs }: WeighedName) =>
  signs.tradingAs || signs.supplierHeading || signs.largeSeller || (signs.inHead && signs.inDomain);

/** What `longer` has after the words of `shorter`, however OCR spaced them. */
function restOf(longer: string, shorter: string): string | undefined {
  const parts = longer.split(" ");
  const last = parts.findIndex((_, index) => squashed(parts.slice(0, index + 1).join("")) === squashed(shorter));
  return last < 0 ? undefined : parts.slice(last + 1).join(" ");
}

/** The shop at the head of a docket, over the Australian company that runs it. */
function shopOf({ name, signs, spot }: WeighedName, names: WeighedName[]): string | undefined {
  if (
    !signs.inHead ||
    signs.supplierHeading ||
    !/\bpty\b/i.test(name) ||
    !CORPORATE_WORD.test(name) ||
    sellerNamed(name)
  )
    return;
  const isAbove = (other: WeighedName) => !!other.spot && !!spot && other.spot.at === spot.at - 1;
  return names.find(
    (other) => isAbove(other) && other.score > SURE_SCORE && !other.signs.legalForm && !isStandIn(other),
  )?.name;
}

/** A logo's first letter or word is often drawn, so OCR reads only the rest. Plain type then gives the whole name. */
function wholeLogoOf(name: string, { signs, spot }: WeighedName, names: WeighedName[]): string | undefined {
  if (!signs.largest || spot?.line.isExact) return;
  const isPlainName = (other: WeighedName) => other.score > SURE_SCORE && !other.signs.legalForm;
  return names.find((other) => isPlainName(other) && squashed(other.name).indexOf(squashed(name)) > 0)?.name;
}

/** Nothing but its place on the page speaks for it, and it reads like a customer, a town or a slogan. */
function isStandIn({ signs }: WeighedName): boolean {
  const isBackedUp = signs.inDomain || signs.inSender || signs.largeSeller || signs.inSignature || signs.largest;
  return !isBackedUp && !!(signs.addressee || signs.person || signs.place || signs.slogan || signs.onlyTrade);
}

/** A branch's name and the "Retail Pty Ltd" of the small print are left off, when the web address shows the brand. */
function brandOf({ name, signs }: WeighedName, names: WeighedName[]): string | undefined {
  if (signs.malaysianForm) return;
  const isExtra = (rest: string) => (signs.legalForm ? !signs.inHead || CORPORATE_WORD.test(rest) : namesBranch(rest));
  return names.find((other) => {
    const rest = other.origin === "domain" ? restOf(name, other.name) : undefined;
    return rest && isExtra(rest);
  })?.name;
}

/** A farewell or a web address shortens a name that the head of the page gives in full. */
function fullNameOf({ name, origin, signs }: WeighedName, names: WeighedName[]): string | undefined {
  if (signs.legalForm) return;
  return names.find((other) => {
    const isFuller = other.signs.legalForm
      ? other.signs.inHead && origin === "domain"
      : other.signs.inHead || origin === "domain";
    const rest = isFuller ? restOf(other.name.replace(",", ""), name) : undefined;
    return rest && /\p{L}/u.test(rest) && isNameEnding(rest);
  })?.name;
}

/** The business that sold the goods, by the name that it trades under. Null is better than a guess. */
export function chooseMerchant(names: WeighedName[], abn: string | null, layout: Layout): Merchant | null {
  const winner = likeliestOf(names);
  const listed = SELLER_BY_ABN.get(abn ?? "");
  if (listed && !(winner && isVouchedFor(winner) && !isSameBusiness(winner.name, listed))) {
    const printed = names.find(({ name, spot }) => spot && isSameBusiness(name, listed));
    return { name: listed, spot: printed?.spot, isDoubtful: false };
  }
  if (!winner) return null;

  const spelled = bestSpelling(winner.name, winner.spot, layout);
  const name =
    brandOf(winner, names) ??
    shopOf(winner, names) ??
    fullNameOf(winner, names) ??
    wholeLogoOf(spelled, winner, names) ??
    spelled;
  const lead = winner.score - (rivalOf(winner.name, names)?.score ?? 0);
  const isFaint = Number(winner.signs.faint) > 0.5 && name === winner.name && !winner.signs.repeated;
  const isDoubtful = winner.score < SURE_SCORE || lead < CLEAR_LEAD || isFaint || isStandIn(winner);
  return { name: sellerNamed(name) ?? name, spot: winner.spot, isDoubtful };
}
