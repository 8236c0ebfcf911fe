// What the words of a line or of a seller's name point to.
import { cues, itemTerms, kindFor, merchantTerms, modifiers, subjectTerms } from "../tax-data/knowledge";
import type { Kind } from "../tax-data/schemas";
import type { Wording } from "../tax-data/speller";
import { bestMatch, type Match, readerFor, Strength, indexOf } from "../tax-data/terms";

/** The two kinds that the code treats apart. */
export const UNKNOWN = "unknown";
export const SURCHARGE = "surcharge";

export interface Clue {
  kindId: string;
  weight: number;
  /** What points to that kind: the thing's own name, a hint such as a brand, or only the sort of shop. */
  evidence: "named" | "hinted" | "shop";
}

const items = indexOf(itemTerms);
const merchants = indexOf(merchantTerms);
const subjects = indexOf(subjectTerms);
const cueIndex = indexOf(Object.entries(cues));
const modifierIndexes = modifiers.map(({ of, becomes, terms }) => ({ of, becomes, ...indexOf([[becomes, terms]]) }));

export const read = readerFor([items, merchants, subjects, cueIndex, ...modifierIndexes]);

/**
 * A clue's weight by where it stands, for a weak, a plain and a decisive term.
 * The item outweighs the shop, unless the item is vague or the seller sells only one thing.
 */
const WEIGHTS = {
  item: [6, 10, 12],
  respelledItem: [3, 8],
  sellerInItem: [0, 4, 4],
  seller: [5, 9, 11],
  itemInSeller: [1, 2, 2],
};
const NO_CLUE: Clue = { kindId: UNKNOWN, weight: 0, evidence: "shop" };

/** What follows these only says more about the thing: "Case for iPad", "Laptop with mouse". */
const ASIDE = /\s(?:for|with|w\/|incl?\.?|includes|including|suits?|fits|to|at|by|in|[-–—+|])\s|[,:(]/i;

function clueFrom(match: Match | undefined, place: keyof typeof WEIGHTS): Clue {
  if (!match) return NO_CLUE;
  const isWeak = match.strength === Strength.weak;
  const isShop = place === "itemInSeller" || (place === "seller" && isWeak);
  const isNamed = place === "item" && !isWeak && !match.respelled;
  const weight = WEIGHTS[place === "item" && match.respelled ? "respelledItem" : place][match.strength] ?? 0;
  return { kindId: match.id, weight, evidence: isShop ? "shop" : isNamed ? "named" : "hinted" };
}

/** The first wins a tie. */
export const heaviest = (...clues: Clue[]) =>
  clues.reduce((best, clue) => (clue.weight > best.weight ? clue : best), NO_CLUE);

export function itemClue(description: string, wording: Wording): Clue {
  const matches = items.find(wording);
  const asideAt = description.search(ASIDE);
  const headLength = asideAt < 0 ? 0 : read(description.slice(0, asideAt)).written.length;
  return heaviest(
    clueFrom(bestMatch(matches.filter(({ start }) => start < headLength)), "item"),
    clueFrom(bestMatch(matches), "item"),
  );
}

/** One word among several that we do not know, as in "Trail rider goggles", may not be the thing that it seems. */
export function isPassingMention(wording: Wording): boolean {
  const known = items.find(wording).reduce((count, { start, end }) => count + end - start, 0);
  return known === 1 && wording.written.filter((word) => /^[a-z]{3,}$/.test(word)).length > 2;
}

/** A seller that a line names, as on the receipt of a payment service. */
export const sellerInItemClue = (wording: Wording) => clueFrom(bestMatch(merchants.find(wording)), "sellerInItem");

export const sellerClue = (name: Wording) =>
  heaviest(
    clueFrom(bestMatch(merchants.find(name)), "seller"),
    // Shops have invented names, which are often a letter away from some product.
    clueFrom(bestMatch(items.find(name).filter(({ respelled }) => !respelled)), "itemInSeller"),
  );

/** The first modifier that applies wins. */
export function modified(kind: Kind, wording: Wording): Kind {
  const modifier = modifierIndexes.find(
    ({ of, find }) => (of.includes(kind.id) || of.includes(kind.category)) && find(wording).length,
  );
  return modifier ? kindFor(modifier.becomes) : kind;
}

export const subjectsIn = (wording: Wording) => subjects.find(wording).map(({ id }) => id);

export const hasCue = (wording: Wording, cue: keyof typeof cues) => cueIndex.find(wording).some(({ id }) => id === cue);
