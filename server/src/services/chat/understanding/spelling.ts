import MiniSearch from "minisearch";

/** In a shorter word, one wrong letter usually makes another real word: boats is not boots. */
const LONG_WORD = 7;

const sorted = (word: string) => [...word].sort().join("");

/** Makes a function that gives the known word behind a slip of the thumb, and leaves any other word alone. */
export function typoFixer(words: string[]): (word: string) => string {
  const known = new Set(words);
  const index = new MiniSearch<{ id: string }>({ fields: ["id"] });
  index.addAll([...known].map((id) => ({ id })));
  const within = (edits: number, word: string) =>
    index
      .search(word, { fuzzy: edits })
      .map(({ id }) => String(id))
      .filter((near) => near[0] === word[0]);

  return (word) => {
    if (known.has(word) || !/^[a-z]{5,20}$/.test(word)) return word;
    const swapped = within(2, word).find((near) => sorted(near) === sorted(word));
    const slipped = within(1, word).find((near) => word.length >= LONG_WORD || near.length > Math.max(word.length, 5));
    return swapped ?? slipped ?? word;
  };
}
