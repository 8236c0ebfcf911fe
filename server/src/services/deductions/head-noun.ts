// Which of a title's terms names the thing that was sold. The rest describe it.
import { kindFor } from "../tax-data/knowledge";
import type { Kind } from "../tax-data/schemas";
import { bestMatch, type Match, Strength } from "../tax-data/terms";
import { cuesIn, describesNextWord, isMeasure, type Title } from "./title";

export interface Sale {
  title: Title;
  /** What the seller usually sells. */
  sellerKind: Kind;
  /** It costs too much to be claimed at once if it is equipment. */
  isDear: boolean;
}

const isOneWord = ({ start, end }: Match) => end - start === 1;
const namesEquipment = (term: Match) => term.strength > Strength.weak && kindFor(term.id).lifeYears !== undefined;

/** A word that only describes the next one, and makes no sense as the thing sold. */
function isStray(term: Match, { title, sellerKind, isDear }: Sale): boolean {
  if (!isOneWord(term) || !describesNextWord(term, title)) return false;
  if (kindFor(term.id).form !== "service") return false;
  // "Video conference system"
  if (cuesIn(title, "machine").some(({ start }) => start === term.end)) return true;
  return isDear && (sellerKind.department !== undefined || title.written.some(isMeasure));
}

/** Leaves out what comes with the thing. */
function candidatesIn(sale: Sale): Match[] {
  const { title } = sale;
  const terms = title.terms.filter((term) => !isStray(term, sale));
  const main = terms.filter(({ start }) => start < title.extrasAt);
  const isNamed = main.some(({ strength }) => strength > Strength.weak);
  const isDecidedLater = terms.some(({ strength }) => strength === Strength.decisive);
  return isNamed || (main.length && !isDecidedLater) ? main : terms;
}

/** The first phrase names the thing, unless a later one has a stronger term. */
function strongest(terms: Match[], title: Title): Match | undefined {
  const opening = bestMatch(terms.filter(({ start }) => start < (title.phraseEnds[0] ?? 0)));
  const overall = bestMatch(terms);
  const term = opening && opening.strength === overall?.strength ? opening : overall;
  // With nothing named, the brand that opens a title says more than a vague word in its middle.
  const isVague = term?.strength === Strength.weak && describesNextWord(term, title);
  return isVague && terms[0]?.start === 0 ? terms[0] : term;
}

/** Equipment's name is followed by its features: "Printer duplex printing", "Laptop 16GB backlit keyboard". */
function equipmentBefore(term: Match, terms: Match[], { title, isDear }: Sale): Match | undefined {
  const { lifeYears, form } = kindFor(term.id);
  const equipment = terms.findLast(
    (earlier) =>
      namesEquipment(earlier) && earlier.end < term.start && !terms.some(({ start }) => start === earlier.end),
  );
  if (!equipment || term.strength === Strength.decisive) return undefined;
  const between = title.written.slice(equipment.end, term.start);
  // A cheap line may well be an accessory or a refill: "iPhone 15 case".
  if (lifeYears) return isDear && between.some(isMeasure) ? equipment : undefined;
  const mayBeFeature = isOneWord(term) && (isDear || form === "service");
  return mayBeFeature ? equipment : undefined;
}

/** A vague word gives way when the other words and the shop agree on something else: "Rice paper rolls". */
function outvoting(term: Match, terms: Match[], { title, sellerKind }: Sale): Match | undefined {
  const isFollowed = terms.some(({ start }) => start >= term.end && start < (title.phraseEnds[0] ?? 0));
  const isVague = term.strength === Strength.weak || isFollowed || (isOneWord(term) && describesNextWord(term, title));
  if (!isVague || term.strength === Strength.decisive) return undefined;
  // A course or a garment is not outvoted by the words for its subject or its wearer's trade.
  if (term.strength > Strength.weak && !kindFor(term.id).department) return undefined;
  const voters = [sellerKind, ...terms.map(({ id }) => kindFor(id))];
  const votesFor = ({ id }: Match) =>
    voters.filter((voter) => voter.id === id || (voter.department && voter.department === kindFor(id).department))
      .length;
  const most = Math.max(...terms.map(votesFor));
  const rival = bestMatch(terms.filter((other) => votesFor(other) === most));
  // A thing that is named outright gives way only to a later word, or to a clear majority.
  const isClose = term.strength > Strength.weak && most < 3 && (rival?.start ?? 0) < term.start;
  return most > votesFor(term) && !isClose ? rival : undefined;
}

export function headNounOf(sale: Sale): Match | undefined {
  const terms = candidatesIn(sale);
  const term = strongest(terms, sale.title);
  return term && (equipmentBefore(term, terms, sale) ?? outvoting(term, terms, sale) ?? term);
}
