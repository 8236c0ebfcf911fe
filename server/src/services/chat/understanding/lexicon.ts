// The words that chat knows: the guide's terms, and the receipts' vocabulary of things bought.
import { stemmer } from "stemmer";
import { itemTerms } from "../../tax-data/knowledge";
import { expandTerms, type Match, termIndex } from "../../tax-data/terms";
import { singular, wordsOf } from "../../tax-data/words";
import { type Passage, passages } from "../guide";
import { CUES } from "./cues";
import { typoFixer } from "./spelling";
import { contentWords, isOnlyGrammar, SMALL_TALK, STAND_INS, STOP_WORDS } from "./word-lists";

/** For each term, written without spaces, its strength in each passage that lists it. */
const termStrengths = new Map<string, Map<Passage, number>>();
const vocabulary = passages.flatMap((passage) =>
  expandTerms(passage.terms).map(({ words, strength }): [string, string[]] => {
    const key = words.join("");
    termStrengths.set(key, (termStrengths.get(key) ?? new Map()).set(passage, strength));
    return [key, [words.join(" ")]];
  }),
);

export const listingsOf = (term: Match) =>
  [...(termStrengths.get(term.id) ?? [])].map(([passage, strength]) => ({ passage, strength }));

export const passageOfKind = (kind: string) => passages.find(({ kinds }) => kinds.includes(kind));

/** The index's own respelling is made for a till's abbreviations. In a sentence it takes "real" for "rental". */
function exactly(find: (text: string) => Match[]) {
  return (text: string) => find(text).filter(({ respelled }) => !respelled);
}
export const findTerms = exactly(termIndex(vocabulary));
export const findItems = exactly(termIndex(itemTerms));

const fixTypo = typoFixer([
  ...STOP_WORDS,
  ...STAND_INS,
  ...SMALL_TALK,
  ...Object.values(CUES).flatMap(({ source }) => wordsOf(source)),
  ...[...vocabulary, ...itemTerms].flatMap(([, rows]) => wordsOf(rows.join(" "))),
  ...passages.flatMap(({ answer, asks }) => wordsOf(`${answer} ${asks.join(" ")}`)),
]);

export const withoutTypos = (text: string) =>
  text.replace(/[a-z]{5,}/g, (word) => {
    const fixed = fixTypo(singular(word));
    return fixed === singular(word) ? word : fixed;
  });

const stemsIn = ({ title, answer, asks, terms }: Passage) =>
  new Set(wordsOf([title, answer, ...asks, ...terms].join(" ")).map((word) => stemmer(word)));

/** The share of the text's words that the passage or its terms use. */
export function coverageOf(text: string, passage: Passage): number {
  const known = stemsIn(passage);
  const words = contentWords(text);
  return words.filter((word) => known.has(stemmer(word))).length / (words.length || 1);
}

/** The words that no cue, term or item accounts for, nor the passage. They may state a circumstance. */
export function unreadWords(text: string, passage: Passage): string[] {
  const words = wordsOf(Object.values(CUES).reduce((left, cue) => left.replace(cue, " "), withoutTypos(text)));
  const matches = [...findTerms(words.join(" ")), ...findItems(words.join(" "))];
  const unmatched = words.filter((_, at) => !matches.some(({ start, end }) => at >= start && at < end));
  const known = stemsIn(passage);
  const isUnread = (word: string) => !known.has(stemmer(word)) && !isOnlyGrammar(word) && !SMALL_TALK.has(word);
  return contentWords(unmatched.join(" ")).filter(isUnread);
}
