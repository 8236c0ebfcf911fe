// Tells when two lines name the same product.

const COUNT_AND_PRICE = /^\s*\d+\s*(?:x|×|of:)\s|\b(?:qty|quantity):?\s*\d+|\s[x×]\s?\d+\s*$|@?\s*\$\s?[\d,.]+(?:\s*(?:each|ea)\b)?|@\s*[\d,.]+/g;

/** Items that differ only by these are near-identical. */
const TRIVIAL = new Set(
  "black white grey gray silver red blue green navy pink yellow orange purple brown beige teal gold blk wht each ea the a return returned refund refunded credit for of".split(
    " ",
  ),
);

const known = new Map<string, string[]>();
const MAX_KNOWN = 50_000;

/** Sorted, without counts, prices or colours. */
export function productWords(description: string): string[] {
  let words = known.get(description);
  if (words) return words;
  const bare = description.toLowerCase().replace(COUNT_AND_PRICE, " ");
  const all = bare.split(/[^a-z0-9\u00c0-\uffff]+/).filter((word) => word && !TRIVIAL.has(word));
  words = all.map((word) => (word.length > 3 && word.endsWith("s") ? word.slice(0, -1) : word)).sort();
  if (known.size >= MAX_KNOWN) known.clear();
  known.set(description, words);
  return words;
}

/** From 0 to 1. A till may shorten a name on the refund, so the shorter of the two is the measure. */
export function likeness(a: string, b: string): number {
  const [first, second] = [productWords(a), productWords(b)];
  const shared = first.filter((word) => second.includes(word)).length;
  const fewer = Math.min(first.length, second.length);
  // The second term prefers the closer of two names that both hold all of it.
  return fewer ? (shared / fewer) * 0.99 + (shared / Math.max(first.length, second.length)) * 0.01 : 0;
}
