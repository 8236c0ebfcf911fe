import { spellerFor } from "./speller";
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

const MAX_TERM_WORDS = 6;

/** Makes a search for a vocabulary's terms. A term inside a longer one ("course" in "main course") is not found. */
export function termIndex(vocabulary: [id: string, rows: string[]][]): (text: string) => Match[] {
  const terms = vocabulary.flatMap(([id, rows]) => expandTerms(rows).map((term) => ({ id, ...term })));
  // Keys have no spaces, so that "hi vis", "hi-vis" and "hivis" are one term.
  const byKey = new Map(terms.map((term) => [term.words.join(""), term]));
  const respell = spellerFor(terms.map((term) => term.words));

  return (text) => {
    const written = wordsOf(text);
    const words = respell(written);
    const matches: Match[] = [];
    for (let start = 0; start < words.length; start++) {
      const covered = Math.max(start, matches.at(-1)?.end ?? 0);
      for (let end = Math.min(words.length, start + MAX_TERM_WORDS); end > covered; end--) {
        const exact = byKey.get(written.slice(start, end).join(""));
        const term = exact ?? byKey.get(words.slice(start, end).join(""));
        if (!term) continue;
        matches.push({ id: term.id, strength: term.strength, start, end, respelled: !exact });
        break;
      }
    }
    return matches;
  };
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
