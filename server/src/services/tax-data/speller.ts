// Tills shorten words and cameras misread them.
import { singular } from "./words";

const LOOKALIKES: Record<string, string> = { 0: "o", 1: "l", i: "l", 5: "s", 8: "b", rn: "m", vv: "w" };
/** Shorter words are too often one letter from another real word. */
const MIN_TYPO_LENGTH = 8;
const MAX_WORD_LENGTH = 30;

const shapeOf = (word: string) => singular(word.replace(/[0158i]|rn|vv/g, (seen) => LOOKALIKES[seen] ?? seen));
const skeletonOf = (word: string) => word.replace(/(?!^)[aeiouy]|c(?=k)/g, "").replace(/(.)\1/g, "$1");
const withoutOneLetter = (word: string) =>
  word.length < MIN_TYPO_LENGTH ? [] : [...word].map((_, at) => word.slice(0, at) + word.slice(at + 1)).slice(1);
const cutShort = (word: string) => [...word].map((_, at) => word.slice(0, at)).slice(MIN_TYPO_LENGTH - 1);

/** Whether `short` is `word` with some letters after the first left out, and at most `ratio` times shorter. */
function abbreviates(short: string, word: string, ratio: number): boolean {
  let found = 0;
  for (const letter of word) if (letter === short[found]) found++;
  return short[0] === word[0] && found === short.length && word.length <= ratio * short.length;
}

const differsByOne = (word: string, other: string) =>
  word.length > 3 &&
  word.length === other.length &&
  [...word].filter((letter, at) => letter !== other[at]).length === 1;

function groupBy(pairs: [key: string, word: string][]) {
  const groups = new Map<string, string[]>();
  for (const [key, word] of pairs) {
    const group = groups.get(key) ?? [];
    if (!group.includes(word)) group.push(word);
    groups.set(key, group);
  }
  return (key = "") => groups.get(key) ?? [];
}

/** A text's words as they stand, and at the same positions as they were most likely meant. */
export interface Wording {
  written: string[];
  meant: string[];
}

/** Makes a function that finds, for each word that none of the phrases has, the one that it stands for. */
export function spellerFor(phrases: string[][]): (words: string[]) => Wording {
  const known = new Set(phrases.flat());
  const shortestFirst = [...known].sort((a, b) => a.length - b.length);
  const withShape = groupBy(shortestFirst.map((word) => [shapeOf(word), word]));
  const withSkeleton = groupBy(shortestFirst.map((word) => [skeletonOf(word), word]));
  const withSlip = groupBy(
    shortestFirst.flatMap((word) =>
      [...withoutOneLetter(word), ...cutShort(word)].map((slip) => [slip, word] as [string, string]),
    ),
  );
  const pairs = phrases.flatMap((words) => words.slice(1).map((word, at) => [words[at], word] as [string, string]));
  const following = groupBy(pairs);
  const preceding = groupBy(pairs.map(([first, second]) => [second, first]));

  const isOdd = (word: string) => !known.has(word) && word.length > 2 && word.length <= MAX_WORD_LENGTH;

  /** Misread ("g1ove"), squeezed ("stplr"), cut ("stethosc") or mistyped ("calculater"). */
  function alone(word: string): string {
    if (!isOdd(word) || /^\d\d/.test(word)) return word;
    // A short word with nothing strange in it is more likely a real one that we lack: "barn" is not "bam".
    // A digit at its end makes it a model name.
    const mayBeMisread = word.length > 4 || /\d\D/.test(word);
    const mayBeSqueezed = word.length > 5 || !/[aeiou]/.test(word);
    return (
      (mayBeMisread ? withShape(shapeOf(word))[0] : undefined) ??
      withSkeleton(skeletonOf(word)).find((full) => mayBeSqueezed && abbreviates(word, full, 2)) ??
      [word, ...withoutOneLetter(word)].flatMap(withSlip)[0] ??
      word
    );
  }

  /** Two words that lost the space between them, as in "chiselset". */
  function runTogether(word: string): string[] | undefined {
    if (!isOdd(word) || word.length < MIN_TYPO_LENGTH) return undefined;
    for (let at = word.length - 3; at >= 3; at--) {
      const parts = [singular(word.slice(0, at)), word.slice(at)];
      if (parts.every((part) => known.has(part))) return parts;
    }
    return undefined;
  }

  return (text) => {
    const parts = text.map((word) => {
      const respelled = alone(word);
      return { word, meant: runTogether(respelled) ?? [respelled] };
    });
    const written = parts.flatMap(({ word, meant }) => meant.map(() => word));
    const words = parts.flatMap(({ meant }) => meant);
    // Beside a known word, a much looser likeness is enough: "circ saw", "torque wremch".
    const meant = words.map((word, at) => {
      const original = written[at] ?? word;
      const neighbours = isOdd(original) ? [...preceding(words[at + 1]), ...following(words[at - 1])] : [];
      return neighbours.find((full) => abbreviates(original, full, 3) || differsByOne(original, full)) ?? word;
    });
    return { written, meant };
  };
}
