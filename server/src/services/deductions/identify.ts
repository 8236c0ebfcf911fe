// What was bought, whoever bought it.
import { cues, itemTerms, kindFor, merchantTerms, modifiers, subjectTerms } from "../tax-data/knowledge";
import type { Kind } from "../tax-data/schemas";
import { bestMatch, type Match, Strength, termIndex } from "../tax-data/terms";

export interface Thing {
  kind: Kind;
  /** What shows it to be of that kind: its own name, a hint such as a brand, or only the sort of shop. */
  evidence: "named" | "hinted" | "shop";
  /** The fields of work or study that it mentions. */
  subjects: string[];
  /** A repair, hire or spare for equipment, which is not itself equipment. */
  isUpkeep: boolean;
  isWorkTrip: boolean;
}

interface Clue {
  kindId: string;
  weight: number;
  evidence: Thing["evidence"];
}

const findItems = termIndex(itemTerms);
const findMerchants = termIndex(merchantTerms);
const findSubjects = termIndex(subjectTerms);
const findCues = termIndex(Object.entries(cues));
const modifierSearches = modifiers.map(({ of, becomes, terms }) => ({
  of,
  becomes,
  find: termIndex([[becomes, terms]]),
}));

/** A clue's weight by its term's strength. The item outweighs the shop, unless the seller sells only one thing. */
const WEIGHTS = {
  item: [2, 5, 7],
  respelledItem: [1.5, 3.5],
  seller: [1, 4, 6],
  sellerInItem: [0, 3, 3],
  itemInSeller: [0.25, 0.5, 0.5],
};
const NO_CLUE: Clue = { kindId: "unknown", weight: 0, evidence: "shop" };
const MAX_TEXT_ROWS = 60;
const MAX_ROW_LENGTH = 200;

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
const heaviest = (clues: Clue[]) => clues.reduce((best, clue) => (clue.weight > best.weight ? clue : best), NO_CLUE);

function itemClue(description: string): Clue {
  const all = bestMatch(findItems(description));
  const head = bestMatch(findItems(description.split(ASIDE, 1).join("")));
  // A term that runs across the break ("working with children") is longer than any part of it.
  const headStands = head && all && (all.start >= head.end || all.end <= head.start);
  return heaviest([
    clueFrom(headStands ? head : undefined, "item"),
    clueFrom(all, "item"),
    clueFrom(bestMatch(findMerchants(description)), "sellerInItem"),
  ]);
}

function modified(kind: Kind, description: string): Kind {
  const modifier = modifierSearches.find(
    ({ of, find }) => (of.includes(kind.id) || of.includes(kind.category)) && find(description).length,
  );
  return modifier ? kindFor(modifier.becomes) : kind;
}

const idsOf = (matches: Match[]) => matches.map(({ id }) => id);

/** Gives the means to identify one receipt's lines, or the receipt as a whole. */
export function identifierFor(merchant: string | null, text: string) {
  const rows = text.split("\n", MAX_TEXT_ROWS).map((row) => row.slice(0, MAX_ROW_LENGTH));
  const name = merchant ?? rows[0] ?? "";
  const seller = heaviest([
    clueFrom(bestMatch(findMerchants(name)), "seller"),
    clueFrom(bestMatch(findItems(name)), "itemInSeller"),
  ]);
  const sellerSubjects = idsOf(findSubjects(name));
  const body = rows.filter((row) => !(name && row.includes(name)) && !idsOf(findCues(row)).includes("boilerplate"));
  const showsWorkTrip = body.some((row) => idsOf(findCues(row)).includes("workTrip"));

  function line(description: string): Thing {
    const item = itemClue(description);
    const clue = heaviest([item, seller]);
    const yields = kindFor(item.kindId).yieldsTo.includes(seller.kindId);
    const plain = kindFor(yields ? seller.kindId : clue.kindId);
    const kind = modified(plain, description);
    // Two hints that agree, such as "membership" and a union, are as good as a name.
    const isBorneOut = (yields || item.kindId === seller.kindId) && seller.evidence === "hinted";
    const subjects = idsOf(findSubjects(description));
    const found = idsOf(findCues(description));
    return {
      kind,
      evidence: kind !== plain ? "hinted" : isBorneOut ? "named" : yields ? "hinted" : clue.evidence,
      subjects: subjects.length ? subjects : sellerSubjects,
      isUpkeep: found.includes("upkeep"),
      isWorkTrip: showsWorkTrip || found.includes("workTrip"),
    };
  }

  /** Loose text also holds adverts and terms of sale, so it only hints, and a seller of one thing comes first. */
  function whole(): Thing {
    const bySeller = line("");
    if (bySeller.evidence === "hinted") return bySeller;
    const named = body.map(line).find(({ evidence, kind }) => evidence === "named" && kind.id !== "surcharge");
    return named ? { ...named, evidence: "hinted" } : bySeller;
  }

  return { line, whole };
}
