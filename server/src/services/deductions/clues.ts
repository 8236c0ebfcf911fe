// What the words of a line or of a seller's name point to.
import { kindFor } from "../tax-data/knowledge";
import type { Kind } from "../tax-data/schemas";
import type { Wording } from "../tax-data/speller";
import { bestMatch, type Match, Strength } from "../tax-data/terms";
import { items, merchants, modifierIndexes, subjects, type Title } from "./title";

/** The kinds that the code treats apart. */
export const UNKNOWN = "unknown";
export const SURCHARGE = "surcharge";

export interface Clue {
  kindId: string;
  weight: number;
  /** What points to that kind: the thing's own name, a hint such as a brand, or only the sort of shop. */
  evidence: "named" | "hinted" | "shop";
}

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

export const itemClue = (headNoun: Match | undefined) => clueFrom(headNoun, "item");

/** One word among several that we do not know, as in "Trail rider goggles", may not be the thing that it seems. */
export function isPassingMention({ terms, written }: Title): boolean {
  const known = terms.reduce((count, { start, end }) => count + end - start, 0);
  return known === 1 && written.filter((word) => /^[a-z]{3,}$/.test(word)).length > 2;
}

/** A seller that a line names, as on the receipt of a payment service. */
export function sellerInItemClue(wording: Wording): Clue {
  const fillsLine = ({ start, end }: Match) => 3 * (end - start) >= wording.written.length;
  return clueFrom(bestMatch(merchants.find(wording).filter(fillsLine)), "sellerInItem");
}

export const sellerClue = (name: Wording) =>
  heaviest(
    clueFrom(bestMatch(merchants.find(name)), "seller"),
    // Shops have invented names, which are often a letter away from some product.
    clueFrom(bestMatch(items.find(name).filter(({ respelled }) => !respelled)), "itemInSeller"),
  );

/** The first modifier that applies wins. */
export function modified(kind: Kind, line: Wording, receiptRows: () => Wording[]): Kind {
  const modifier = modifierIndexes.find(({ of, anywhere, find }) => {
    if (!of.includes(kind.id) && !of.includes(kind.category)) return false;
    return [line, ...(anywhere ? receiptRows() : [])].some((wording) => find(wording).length);
  });
  return modifier ? kindFor(modifier.becomes) : kind;
}

export const subjectsIn = (wording: Wording) => subjects.find(wording).map(({ id }) => id);
