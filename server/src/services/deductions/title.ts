// Reads a line of a receipt, or a seller's name, into words and phrases.
import { cues, itemTerms, lifeRules, merchantTerms, modifiers, subjectTerms } from "../tax-data/knowledge";
import type { Wording } from "../tax-data/speller";
import { indexOf, type Match, readerFor } from "../tax-data/terms";

type Cue = keyof typeof cues;

const searchable = <Rule extends { terms: string[] }>(rule: Rule) => ({ ...rule, ...indexOf([["", rule.terms]]) });

export const items = indexOf(itemTerms);
export const merchants = indexOf(merchantTerms);
export const subjects = indexOf(subjectTerms);
export const modifierIndexes = modifiers.map(searchable);
export const lifeIndexes = lifeRules.map(searchable);
const cueIndexes = new Map(Object.entries(cues).map(([cue, terms]) => [cue, searchable({ terms })]));

export const read = readerFor([items, merchants, subjects, ...modifierIndexes, ...lifeIndexes, ...cueIndexes.values()]);

export const cuesIn = (wording: Wording, cue: Cue): Match[] => cueIndexes.get(cue)?.find(wording) ?? [];
export const hasCue = (wording: Wording, cue: Cue) => cuesIn(wording, cue).length > 0;

export interface Title extends Wording {
  /** The terms for goods and services in it. */
  terms: Match[];
  /** Where each phrase ends. Later phrases only say more about the first: "Case for iPad". */
  phraseEnds: number[];
  /** Where the list of what comes with the thing begins: "Laptop with mouse". */
  extrasAt: number;
}

const PAUSE = /(?=\s(?:for|suits?|fits|to|at|by|in|[-–—|])\s|,(?!\d)|[:(])/i;
const EXTRAS = new RegExp(
  [
    /\s(?:with|w\/|incl?\.?|includes|including|bonus|\+)\s/,
    /[-,(]\s?(?:free|bonus|plus|with|incl\w*)\s/,
    /(?:,|\s-|\sand)\s[^,]{1,60}\s(?:included|bundle)\b/,
  ]
    .map(({ source }) => source)
    .join("|"),
  "i",
);

export function titleOf(description: string): Title {
  const wording = read(description);
  const cut = description.search(EXTRAS);
  const main = cut < 0 ? description : description.slice(0, cut);
  let extrasAt = 0;
  const wordCount = (phrase: string) => (phrase === description ? wording : read(phrase)).written.length;
  const phraseEnds = main.split(PAUSE).map((phrase) => (extrasAt += wordCount(phrase)));
  return { ...wording, terms: items.find(wording, extrasAt), phraseEnds, extrasAt };
}

/** Whether a term only says what sort the next word is, as "training" does in "training manikin". */
export function describesNextWord({ end }: Match, title: Title): boolean {
  if (title.phraseEnds.includes(end) || !/^[a-z]{3,}$/.test(title.written[end] ?? "")) return false;
  return !cuesIn(title, "trailing").some(({ start }) => start === end);
}

/** A size, a power or a capacity, which goods have and services lack. */
export const isMeasure = (word: string) =>
  /^\d+(?:[gt]b|[mc]m|in|inch|k?w|v|k?va|ah|kg|nm|[mg]?hz|mp|cc|hp)$/.test(word);
