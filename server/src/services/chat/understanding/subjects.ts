// What a question is about: the things that it names, weighed by the part that each plays in its sentence.
import MiniSearch from "minisearch";
import { stemmer } from "stemmer";
import { type Match, Strength } from "../../tax-data/terms";
import { type Passage, passageFor, passages } from "../guide";
import { findItems, findTerms, listingsOf, passageOfKind } from "./lexicon";
import { type Role, type Word, wordsWithRoles } from "./roles";
import { CLAIM_VERBS, contentWords, isOnlyGrammar, LINKS, STOP_WORDS, TAX_TALK } from "./word-lists";

export interface Subject {
  passage: Passage;
  score: number;
  /** It is named by more than a weak term. */
  isNamed: boolean;
  /** It is what the question asks to claim, not something mentioned on the way. */
  isObject: boolean;
  isBought: boolean;
  /** The words by which a receipt would name it. */
  item?: string;
}

/** What a term adds to a passage's score, by its strength. */
const TERM_SCORES = [0.7, 3, 5];
const OVERRULING_SCORE = 14;
const NAMED_SCORE = 3;
const WEAK_ITEM_SCORE = 1;
const WORDING_SCORE = 2.5;
/** A subject named this firmly stands, whatever else was bought. */
const SURE_SCORE = 6;
const DESCRIBING_WEIGHT = 0.5;
const ROLE_WEIGHTS: Record<Role, number> = { object: 2, bought: 1.5, other: 1, setting: 0.6 };

const wording = new MiniSearch<Passage>({
  fields: ["title", "asks", "answer"],
  tokenize: contentWords,
  processTerm: (word) => stemmer(word),
  searchOptions: { boost: { title: 2, asks: 2, answer: 1 } },
});
wording.addAll(passages);

/** Something to claim, and not a rule or a circumstance. */
export const isThing = ({ passage, isNamed, item }: Subject) => isNamed && Boolean(passage.verdict ?? item);

/** "Can I claim the drive?" names its subject by a word that would say little elsewhere. */
export const isWeakObject = ({ isObject, item, passage }: Subject) =>
  isObject && (item !== undefined || passage.family === "travel");

const textOf = (words: Word[]) => words.map(({ text }) => text).join(" ");
const isStrong = (term: Match) => listingsOf(term).some(({ strength }) => strength > Strength.weak);

/** A "tea bag" is no bag. A decisive term gives way only to an item that has a passage of its own. */
function isPartOf(term: Match, item: Match): boolean {
  const isInside = item.start <= term.start && item.end >= term.end && item.end - item.start > term.end - term.start;
  if (!isInside || item.strength === Strength.weak) return false;
  return listingsOf(term).every(({ strength }) => strength < Strength.decisive) || Boolean(passageOfKind(item.id));
}

function matchesIn(words: Word[]): { terms: Match[]; items: Match[] } {
  const spanOf = ({ start, end }: Match) => words.slice(start, end);
  // Terms are matched without their spaces, so "did I" would be found as "DiDi".
  const isPhrase = (span: Word[]) =>
    span.some(({ text }) => !STOP_WORDS.has(text)) && span.slice(1).every(({ opensClause }) => !opensClause);
  const isItem = (span: Word[]) =>
    span.some(({ text }) => !TAX_TALK.has(text) && !STOP_WORDS.has(text)) && !LINKS.has(span.at(-1)?.text ?? "");
  const items = findItems(textOf(words)).filter((item) => isPhrase(spanOf(item)) && isItem(spanOf(item)));
  const terms = findTerms(textOf(words)).filter((term) => isPhrase(spanOf(term)));
  return { items, terms: terms.filter((term) => !items.some((item) => isPartOf(term, item))) };
}

function scored(words: Word[]): Subject[] {
  const { terms, items } = matchesIn(words);
  const found = new Map<Passage, Subject>();
  const counted = new Set<string>();
  const namesThing = (term: Match) => isStrong(term) && listingsOf(term).some(({ passage }) => passage.verdict);
  const nounStarts = new Set(terms.filter(namesThing).map(({ start }) => start));
  const opensWithVerb = ({ start }: Match) => CLAIM_VERBS.has(words[start]?.text ?? "");
  const weightOf = (match: Match) => ROLE_WEIGHTS[(!opensWithVerb(match) && words[match.start]?.role) || "other"];

  function count(passage: Passage, match: Match, points: number) {
    const subject = found.get(passage) ?? { passage, score: 0, isNamed: false, isObject: false, isBought: false };
    const roles = words.slice(match.start, match.end).map(({ role }) => role);
    // English puts the thing itself last: a "licence course" is a course.
    const describes = nounStarts.has(match.end) && !words[match.end]?.opensClause && !passage.overrules;
    const weight = weightOf(match) * (describes ? DESCRIBING_WEIGHT : 1);
    if (!counted.has(passage.id + match.id)) subject.score += points * weight;
    subject.isNamed ||= points >= NAMED_SCORE;
    subject.isObject ||= roles.includes("object") && !opensWithVerb(match);
    subject.isBought ||= roles.includes("bought");
    counted.add(passage.id + match.id);
    found.set(passage, subject);
  }

  for (const term of terms) {
    for (const { passage, strength } of listingsOf(term)) {
      const overrules = passage.overrules && strength === Strength.decisive;
      count(passage, term, overrules ? OVERRULING_SCORE : (TERM_SCORES[strength] ?? 0));
    }
  }

  for (const item of items.toSorted((a, b) => weightOf(b) - weightOf(a))) {
    const passage = passageOfKind(item.id) ?? passageFor("basics");
    const isTerm = terms.some((term) => term.start < item.end && term.end > item.start && isStrong(term));
    if (!isTerm && item.strength > Strength.weak) count(passage, item, NAMED_SCORE);
    else if (!isTerm && words[item.start]?.role === "object") count(passage, item, WEAK_ITEM_SCORE);
    const subject = found.get(passage);
    if (subject) subject.item ??= textOf(words.slice(item.start, item.end));
  }

  const results = wording.search(textOf(words));
  for (const subject of found.values()) {
    const score = results.find(({ id }) => id === subject.passage.id)?.score ?? 0;
    subject.score += (WORDING_SCORE * score) / (results[0]?.score ?? 1);
  }
  return [...found.values()].sort((a, b) => b.score - a.score);
}

/** Every subject that the text touches, best first, and the words of its object that nothing here knows. */
export function subjectsIn(text: string, asking: string): { subjects: Subject[]; unknownObject: string } {
  const words = wordsWithRoles(text, asking);
  const subjects = scored(words);
  if (subjects.some(({ isObject }) => isObject)) return { subjects, unknownObject: "" };

  const nounsAs = (role: Role) =>
    contentWords(textOf(words.filter((word) => word.role === role)))
      .filter((word) => !isOnlyGrammar(word))
      .join(" ");
  // "Can I claim it?" asks about what was bought. Where that is unknown, a thing mentioned beside it is no answer.
  const knowsBought = subjects.some(({ isBought, score }) => isBought || score >= SURE_SCORE);
  return { subjects, unknownObject: nounsAs("object") || (knowsBought ? "" : nounsAs("bought")) };
}
