const singular = (word: string) =>
  word.length < 4 ? word : word.replace(/ies$|ie$/, "y").replace(/(?<=ss|x|ch|sh)es?$|(?<!s)s$/, "");

/** Lower-case singular words, so that "Nurse's Watches" and "nurse watch" are the same. */
export const wordsOf = (text: string) =>
  (
    text
      .normalize("NFKD")
      .toLowerCase()
      .replace(/[\p{M}\p{Cf}'’]/gu, "")
      .match(/[a-z0-9]+/g) ?? []
  )
    .filter((word) => word !== "and")
    .map(singular);

const LOOKALIKES: Record<string, string> = { 0: "o", 1: "l", i: "l", 5: "s", 8: "b", rn: "m", vv: "w" };
/** Shorter words are too often one letter from another real word. */
const MIN_TYPO_LENGTH = 8;

const shapeOf = (word: string) => singular(word.replace(/[0158i]|rn|vv/g, (seen) => LOOKALIKES[seen] ?? seen));
const withoutVowels = (word: string) => word.replace(/(?!^)[aeiou]/g, "");
const withoutOneLetter = (word: string) =>
  word.length < MIN_TYPO_LENGTH ? [] : [...word].map((_, at) => word.slice(0, at) + word.slice(at + 1)).slice(1);
const cutShort = (word: string) => [...word].map((_, at) => word.slice(0, at)).slice(MIN_TYPO_LENGTH - 1);

/** Gives the known word that a misread ("g1ove"), squeezed ("stplr"), cut ("stethosc") or mistyped one stands for. */
export function spellerFor(known: Set<string>): (word: string) => string {
  const meant = new Map<string, string>();
  for (const word of known) {
    const squeezed = withoutVowels(word);
    const slips = [word, ...(squeezed.length > 3 ? [squeezed] : []), ...withoutOneLetter(word), ...cutShort(word)];
    for (const shape of slips.map(shapeOf)) if (!meant.has(shape)) meant.set(shape, word);
  }
  return (word) => {
    if (known.has(word) || word.length < 4 || word.length > 30 || !/[a-z]{2}/.test(word)) return word;
    return [word, ...withoutOneLetter(word)].map((slip) => meant.get(shapeOf(slip))).find(Boolean) ?? word;
  };
}
