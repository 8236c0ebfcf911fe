// Which of a title's terms names the thing that was sold. The rest describe it.
import { kindFor } from "../tax-data/knowledge";
import type { Kind } from "../tax-data/schemas";
import { bestMatch, type Match, Strength } from "../tax-data/terms";
import { SURCHARGE } from "./clues";
import { cuesIn, describesNextWord, isMeasure, type Title } from "./title";

export interface Sale {
  title: Title;
  /** What the seller usually sells. */
  sellerKind: Kind;
  /** It costs too much to be claimed at once if it is equipment. */
  isDear: boolean;
}

const PRIVATE_GOODS = ["food", "body"];

const isOneWord = ({ start, end }: Match) => end - start === 1;
const isForGoods = ({ id }: Match) => kindFor(id).department !== undefined && kindFor(id).form !== "service";
const namesEquipment = (term: Match) => term.strength > Strength.weak && kindFor(term.id).lifeYears !== undefined;

/** A vague word ("Ultrathin pads"), or a word for hardware among words for private goods ("Chocolate mouse"). */
function isOutOfPlaceInSupermarket(term: Match, { terms }: Title): boolean {
  if (term.strength === Strength.weak) return term.start > 0;
  const isHardware = ["trade", "technology"].includes(kindFor(term.id).department ?? "");
  return isHardware && isOneWord(term) && terms.some(({ id }) => PRIVATE_GOODS.includes(kindFor(id).department ?? ""));
}

/** A word that makes no sense as the thing sold. */
function isStray(term: Match, { title, sellerKind, isDear }: Sale): boolean {
  const { form, category, department } = kindFor(term.id);
  if (sellerKind.department === "food" && category !== "none" && isOutOfPlaceInSupermarket(term, title)) return true;
  if (form !== "service" || !isOneWord(term) || !describesNextWord(term, title)) return false;
  // "Shipping tape", "Economy binder"
  if ((term.id === SURCHARGE || term.strength === Strength.weak) && title.terms.some(isForGoods)) return true;
  // "Video conference system"
  if (cuesIn(title, "machine").some(({ start }) => start === term.end)) return true;
  // "Training manikin"
  const sellsOtherGoods = sellerKind.department !== undefined && sellerKind.department !== department;
  return isDear && (sellsOtherGoods || title.written.some(isMeasure));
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

/** However long, a term that runs straight into equipment's name describes it: "Flash memory camcorder". */
function equipmentAfter(term: Match, terms: Match[], { title }: Sale): Match | undefined {
  if (term.strength === Strength.decisive || !describesNextWord(term, title)) return undefined;
  return terms.find((next) => next.start === term.end && namesEquipment(next) && !describesNextWord(next, title));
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
  const mayBeFeature = isOneWord(term) ? isDear || form === "service" : isDear && term.id === SURCHARGE;
  return mayBeFeature ? equipment : undefined;
}

const isSameSort = (one: Kind, other: Kind) =>
  one.id === other.id || (one.department !== undefined && one.department === other.department);

/** The best term of the sort that most of the words and the shop agree on, if that is not this term's. */
function rivalOf(term: Match, terms: Match[], sellerKind: Kind) {
  const voters = [sellerKind, ...terms.map(({ id }) => kindFor(id))];
  const votesFor = ({ id }: Match) => voters.filter((voter) => isSameSort(voter, kindFor(id))).length;
  const votes = Math.max(...terms.map(votesFor));
  const rival = bestMatch(terms.filter((other) => votesFor(other) === votes));
  return rival && votes > votesFor(term) ? { rival, votes } : undefined;
}

/** A word gives way when the others and the shop agree on something else: "Rice paper rolls". */
function outvoting(term: Match, terms: Match[], { title, sellerKind }: Sale): Match | undefined {
  const outvoted = term.strength === Strength.decisive ? undefined : rivalOf(term, terms, sellerKind);
  if (!outvoted || term.strength === Strength.weak) return outvoted?.rival;
  const { rival, votes } = outvoted;
  const [kind, rivalKind] = [kindFor(term.id), kindFor(rival.id)];
  // A course or a garment is not outvoted by the words for its subject or its wearer's trade.
  if (!kind.department && !kind.lifeYears) return undefined;

  // A maker and its dealer know their own goods: a "Pacvac backpack" is a vacuum.
  const isDealersBrand = rival.start === 0 && rival.strength === Strength.weak && isSameSort(sellerKind, rivalKind);
  if (isDealersBrand && namesEquipment(term) && ![kind, rivalKind].some(({ category }) => category === "none")) {
    return rival;
  }
  const isFollowed = terms.some(({ start }) => start >= term.end && start < (title.phraseEnds[0] ?? 0));
  const isDescriptive = isFollowed || (isOneWord(term) && describesNextWord(term, title));
  return isDescriptive && (votes > 2 || rival.start > term.start) ? rival : undefined;
}

export function headNounOf(sale: Sale): Match | undefined {
  const terms = candidatesIn(sale);
  const term = strongest(terms, sale.title);
  if (!term) return undefined;
  const corrections = [equipmentAfter, equipmentBefore, outvoting].map((correct) => correct(term, terms, sale));
  return corrections.find(Boolean) ?? term;
}
