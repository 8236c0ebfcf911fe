// Ranks passages twice: by the subjects that a question names, and by how much it reads like their sample questions.
import MiniSearch from "minisearch";
import { stemmer } from "stemmer";
import { findOccupation } from "../tax-data";
import { itemTerms } from "../tax-data/knowledge";
import { expandTerms, type Match, Strength, termIndex } from "../tax-data/terms";
import { wordsOf } from "../tax-data/words";
import { type Passage, passageFor, passages } from "./guide";
import { typoFixer } from "./spelling";

/** What a term adds to a passage's score, by its strength. */
const TERM_SCORES = [1, 3, 5];
const OVERRULING_SCORE = 8;
const ITEM_SCORE = 2.5;
const OCCUPATION_SCORE = 2;
const WORDING_SCORE = 3;
/** A passage that the question does not name must hold this share of the question's words. */
const MIN_COVERAGE = 0.6;

const STOP_WORDS = new Set(
  wordsOf(`a about also am an any are as at be been but by can could did do does for from get got had has have hey hi
    i if im in is it its ive just me my of on or our please should so some still that the their them there they this
    to u was we were what whats will with would you your claim claimable deductible deduct tax`),
);
const ABOUT_CLAIMS = /\b(claim|deduct|writ\w+ (\w+ )?off)/;
const ABOUT_TAX = /\b(tax|ato|return|receipt|expense|work|job|boss|lodg|rate|cost|fee|paid|bought|\d|(im|ive|my)\b)/;
const GENERAL_QUESTION = /^(what|who|where|why|how|tell|write|best|should|can you)(?! about)/;
const OPEN_QUESTION = /\b(what|which|anything|list|thing|stuff|tip|(?<!\ba (tax |work )?)(deduction|expense))/;
const WHAT_TO_CLAIM = /\b(what|anything)( \w+){0,7} (claim|deduct|write off)/;

const contentWords = (text: string) => wordsOf(text).filter((word) => !STOP_WORDS.has(word) && !/^\d/.test(word));

const wording = new MiniSearch<Passage>({
  fields: ["title", "asks", "answer"],
  tokenize: contentWords,
  processTerm: (word) => stemmer(word),
  searchOptions: { boost: { title: 2, asks: 2, answer: 1 } },
});
wording.addAll(passages);

/** For each term, written without spaces, what it adds to each passage that lists it. */
const termScores = new Map<string, Map<Passage, number>>();
const vocabulary = passages.flatMap((passage) =>
  expandTerms(passage.terms).map(({ words, strength }): [string, string[]] => {
    const key = words.join("");
    const score = passage.overrules && strength === Strength.decisive ? OVERRULING_SCORE : TERM_SCORES[strength];
    termScores.set(key, (termScores.get(key) ?? new Map()).set(passage, score));
    return [key, [words.join(" ")]];
  }),
);

/** The index's own respelling is made for a till's abbreviations. In a sentence it takes "real" for "rental". */
function exactly(find: (text: string) => Match[]) {
  return (text: string) => find(text).filter(({ respelled }) => !respelled);
}
const findTerms = exactly(termIndex(vocabulary));
const findItems = exactly(termIndex(itemTerms));

const fixTypo = typoFixer([
  ...STOP_WORDS,
  ...[...vocabulary, ...itemTerms].flatMap(([, rows]) => wordsOf(rows.join(" "))),
  ...passages.flatMap(({ answer, asks }) => wordsOf(`${answer} ${asks.join(" ")}`)),
]);

const respelled = (question: string) => wordsOf(question).map(fixTypo).join(" ");

export const asksAboutClaiming = (question: string) => ABOUT_CLAIMS.test(respelled(question));

/** A bare "steel caps?" asks about a claim, but "best coffee in town?" names its subject only in passing. */
const couldBePurchase = (text: string) => ABOUT_CLAIMS.test(text) || !GENERAL_QUESTION.test(text);

/** Each passage's subjects in the text, with their scores. */
function subjectsIn(text: string): Map<Passage, Map<string, number>> {
  const subjects = new Map(passages.map((passage) => [passage, new Map<string, number>()]));
  const terms = findTerms(text);
  for (const { id } of terms) termScores.get(id)?.forEach((score, passage) => subjects.get(passage)?.set(id, score));
  for (const item of couldBePurchase(text) ? findItems(text) : []) {
    const isTerm = terms.some(({ start, end }) => start <= item.start && end >= item.end);
    if (isTerm || item.strength === Strength.weak) continue;
    for (const passage of passages.filter(({ kinds }) => kinds.includes(item.id))) {
      subjects.get(passage)?.set(item.id, ITEM_SCORE);
    }
  }
  const namesNothing = [...subjects.values()].every((scores) =>
    [...scores.values()].every((score) => score < ITEM_SCORE),
  );
  if ((findOccupation(text) && OPEN_QUESTION.test(text)) || (namesNothing && WHAT_TO_CLAIM.test(text))) {
    subjects.get(passageFor("occupation"))?.set("occupation", OCCUPATION_SCORE);
  }
  return subjects;
}

export interface Hit {
  passage: Passage;
  score: number;
  /** The terms by which the question names it outright. */
  named: string[];
}

/** The passages that bear on a question, best first. None when it is outside the guide. */
export function searchGuide(question: string): Hit[] {
  const text = respelled(question);
  const wordCount = new Set(contentWords(text).map((word) => stemmer(word))).size;
  const onTopic = couldBePurchase(text) || ABOUT_TAX.test(text) || findOccupation(text);
  const results = wording.search(text);
  return [...subjectsIn(text)]
    .flatMap(([passage, subjects]) => {
      const result = results.find(({ id }) => id === passage.id);
      const matchedWords = result?.queryTerms.length ?? 0;
      const coverage = wordCount ? matchedWords / wordCount : 1;
      const named = [...subjects].filter(([, score]) => score >= ITEM_SCORE).map(([term]) => term);
      const subjectScore = [...subjects.values()].reduce((sum, score) => sum + score, 0);
      const isCovered = coverage >= MIN_COVERAGE && (subjectScore > 0 || wordCount > 2);
      const readsAlike = matchedWords > 1 && results.slice(0, 3).some(({ id }) => id === passage.id);
      const needed = !onTopic ? 4 : readsAlike ? 1 : 2;
      if (!isCovered && subjectScore < needed) return [];
      const wordingScore = (WORDING_SCORE * (result?.score ?? 0)) / (results[0]?.score ?? 1);
      return { passage, named, score: subjectScore + wordingScore };
    })
    .sort((a, b) => b.score - a.score);
}
