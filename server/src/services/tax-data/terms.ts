import { spellerFor, type Wording } from "./speller";
import { wordsOf } from "./words";

/** In the data, `~` before a term marks it weak and `!` decisive. */
export const Strength = { weak: 0, plain: 1, decisive: 2 } as const;
const MARKS: Record<string, number> = { "~": Strength.weak, "!": Strength.decisive };

export interface Match {
  id: string;
  strength: number;
  /** Positions among the text's words. */
  start: number;
  end: number;
  /** A word had to be respelled to find it. */
  respelled: boolean;
}

/** "safety/work boot/shoe, ~blundstone" gives five terms. */
export const expandTerms = (rows: string[]) =>
  rows
    .flatMap((row) => row.split(", "))
    .flatMap((term) =>
      term
        .split(" ")
        .reduce((heads, word) => heads.flatMap((head) => word.split("/").map((one) => `${head} ${one}`)), [""])
        .map((phrase) => ({ words: wordsOf(phrase), strength: MARKS[term.charAt(0)] ?? Strength.plain })),
    );

export const MAX_TERM_WORDS = 6;
/** Most words are ruled out by this many letters. */
const OPENING_LENGTH = 3;

type Vocabulary = [id: string, rows: string[]][];

/** A search for a vocabulary's terms. A term inside a longer one ("course" in "main course") is not found. */
export function indexOf(vocabulary: Vocabulary) {
  const terms = vocabulary.flatMap(([id, rows]) => expandTerms(rows).map((term) => ({ id, ...term })));
  // Keys have no spaces, so that "hi vis", "hi-vis" and "hivis" are one term.
  const byKey = new Map(terms.map((term) => [term.words.join(""), term]));

  const openings = new Set([...byKey.keys()].map((key) => key.slice(0, OPENING_LENGTH)));
  const mayOpenTerm = (word = "") => word.length < OPENING_LENGTH || openings.has(word.slice(0, OPENING_LENGTH));

  function longestAt(start: number, limit: number, { written, meant }: Wording): Match | undefined {
    if (!mayOpenTerm(written[start]) && !mayOpenTerm(meant[start])) return undefined;
    let longest: Match | undefined;
    let writtenKey = "";
    let meantKey = "";
    for (let at = start; at < Math.min(limit, start + MAX_TERM_WORDS); at++) {
      writtenKey += written[at];
      meantKey += meant[at];
      const exact = byKey.get(writtenKey);
      const term = exact ?? byKey.get(meantKey);
      if (term) longest = { id: term.id, strength: term.strength, start, end: at + 1, respelled: !exact };
    }
    return longest;
  }

  /** No term runs on into the word at `breakAt`. */
  function find(wording: Wording, breakAt = 0): Match[] {
    const matches: Match[] = [];
    for (const start of wording.written.keys()) {
      const match = longestAt(start, start < breakAt ? breakAt : wording.written.length, wording);
      if (match && match.end > (matches.at(-1)?.end ?? 0)) matches.push(match);
    }
    return matches;
  }

  return { phrases: terms.map((term) => term.words), find };
}

/** Reads text once for all of these indexes. A word that any of them knows is never respelled. */
export function readerFor(indexes: { phrases: string[][] }[]): (text: string) => Wording {
  const respell = spellerFor(indexes.flatMap((index) => index.phrases));
  return (text) => respell(wordsOf(text));
}

/** A search of plain text, for a vocabulary that is used alone. */
export function termIndex(vocabulary: Vocabulary): (text: string) => Match[] {
  const index = indexOf(vocabulary);
  const read = readerFor([index]);
  return (text) => index.find(read(text));
}

/** The strongest, then the longest, then the last: English puts the thing itself after the words that describe it. */
export function bestMatch(matches: Match[]): Match | undefined {
  // A decisive word that only describes the next thing ("training shoes"), or that was respelled, decides nothing.
  const describes = ({ end }: Match, next?: Match) => next?.start === end && next.strength > Strength.weak;
  const length = ({ start, end }: Match) => end - start;
  return matches
    .map((match, at) =>
      match.respelled || describes(match, matches[at + 1])
        ? { ...match, strength: Math.min(match.strength, Strength.plain) }
        : match,
    )
    .sort(
      (a, b) =>
        b.strength - a.strength || length(b) - length(a) || Number(a.respelled) - Number(b.respelled) || b.end - a.end,
    )[0];
}
