// Tells when two lines name the same product.

const COUNT_AND_PRICE =
  /^\s*\d+\s*(?:x|×|of:)\s|\b(?:qty|quantity):?\s*\d+|\s[x×]\s?\d+\s*$|@?\s*\$\s?[\d,.]+(?:\s*(?:each|ea)\b)?|@\s*[\d,.]+/g;

const INCHES = /(\d)[ -]?(?:inch(?:es)?\b|in\b|["”])/g;

/** Items that differ only by these are near-identical. */
const COLOURS =
  "black white grey gray silver red blue green navy pink yellow orange purple brown beige teal gold blk wht " +
  "charcoal graphite cream ivory tan khaki olive maroon burgundy plum aqua oak walnut natural matte colour color";
const TRIVIAL = new Set(
  `${COLOURS} each ea the a for of on return returned refund refunded credit exchange`.split(" "),
);

const known = new Map<string, string[]>();
const MAX_KNOWN = 50_000;

/** Sorted, without counts, prices or colours. */
export function productWords(description: string): string[] {
  let words = known.get(description);
  if (words) return words;
  const bare = description.toLowerCase().replace(COUNT_AND_PRICE, " ").replace(INCHES, "$1in ");
  const all = bare.split(/[^a-z0-9\u00c0-\uffff]+/).filter((word) => word && !TRIVIAL.has(word));
  words = all.map((word) => (word.length > 3 && word.endsWith("s") ? word.slice(0, -1) : word)).sort();
  if (known.size >= MAX_KNOWN) known.clear();
  known.set(description, words);
  return words;
}

/** Letters and digits together, and no mere size such as "512gb" or "1600x800mm". */
const isModelNumber = (word: string) =>
  word.length > 4 && /[a-z]/.test(word) && /\d{2}/.test(word) && !/^[\dx]+[a-z]{0,4}$/.test(word);

/** Shops word one product differently, but agree on its model. An accessory names the model that it is for. */
export const modelOf = (description: string) =>
  productWords(description.split(/\b(?:for|suits?|fits|with)\b/i)[0] ?? "").find(isModelNumber);

const isWord = (word: string) => /^[a-z]{3,}$/.test(word);
const isAlike = (a: string, b: string) => a === b || (a.startsWith(b) && isWord(b)) || (b.startsWith(a) && isWord(a));

/** From 0 to 1. A till may shorten a name, or its words, so the shorter of the two is the measure. */
function overlap(first: string[], second: string[]): number {
  const fewer = Math.min(first.length, second.length);
  const shared = Math.min(fewer, first.filter((word) => second.some((other) => isAlike(word, other))).length);
  // The second term prefers the closer of two names that both hold all of it.
  return fewer ? (shared / fewer) * 0.99 + (shared / Math.max(first.length, second.length)) * 0.01 : 0;
}

const REMARK = /\s[-–—]\s|[:(),]/;

/** The ways in which a refund's line may name a product. It may hold remarks too: "Part refund - Oak stool (scratched)". */
export function namesIn(description: string): string[][] {
  const phrases = description.split(REMARK).map(productWords);
  const isName = (words: string[]) => words.filter(isWord).length > 1;
  return [productWords(description), ...(phrases.length > 1 ? phrases.filter(isName) : [])];
}

export const likeness = (names: string[][], description: string) =>
  Math.max(...names.map((name) => overlap(name, productWords(description))));
