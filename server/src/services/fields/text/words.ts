const escaped = (text: string) => text.replace(/[$.*+?^()[\]{}|\\/]/g, "\\$&");

/** A pattern for any of these, longest first. A space in one stands for what print and OCR leave there, or nothing. */
export const anyOf = (entries: string[]) =>
  `(?:${entries
    .toSorted((a, b) => b.length - a.length)
    .map((entry) => escaped(entry).replaceAll(" ", "[ .:@(-]{0,3}"))
    .join("|")})`;

/** A pattern for any phrase of a comma-separated list, as whole words. */
export const phrase = (list: string) => `(?<![a-z])${anyOf(list.split(", "))}(?![a-z])`;

export const containing = (list: string) => new RegExp(phrase(list), "i");

/** Like `containing`, but finds the longer phrases also where OCR has run them into their neighbours. */
export const containingGlued = (list: string) =>
  new RegExp(
    list
      .split(", ")
      .map((entry) => (entry.length >= 7 ? anyOf([entry]) : phrase(entry)))
      .join("|"),
    "i",
  );

export const startingWith = (list: string) => new RegExp(`^\\W*${phrase(list)}`, "i");

/** Matches text that holds nothing but the list's phrases, numbers and punctuation. */
export function madeOf(list: string): (text: string) => boolean {
  const [spaced, glued] = [new RegExp(phrase(list), "gi"), new RegExp(anyOf(list.split(", ")), "gi")];
  // OCR runs capitals together, but "Notable" is not "no table".
  const rest = (text: string) =>
    /[a-z]/.test(text) ? text.replace(/([a-z])([A-Z][a-z]{2})/g, "$1 $2").replace(spaced, "") : text.replace(glued, "");
  return (text) => !/\p{L}/u.test(rest(text));
}

/** Only the letters and digits, in lower case, for comparing two readings of the same words. */
export const squashed = (text: string) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^a-z\d]/g, "");

export const hasWord = (text: string) => /\p{L}{3}/u.test(text);

/** The first of the items with the highest score. */
export function best<Item>(items: readonly Item[], scoreOf: (item: Item) => number): Item | undefined {
  let leader: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = scoreOf(item);
    if (!leader || score > leader.score) leader = { item, score };
  }
  return leader?.item;
}

export function differsByOneLetter(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let same = 0;
  while (same < a.length && a[same] === b[same]) same++;
  return a.slice(same + Number(a.length >= b.length)) === b.slice(same + Number(b.length >= a.length));
}

/** The matches of a global pattern that never matches nothing. `matchAll` would copy a long pattern at every call. */
export function matchesOf(pattern: RegExp, text: string): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}
