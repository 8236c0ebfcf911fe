import { distance } from "fastest-levenshtein";
import type { Spot } from "../text/lines";
import { best, squashed } from "../text/words";
import type { Layout } from "./layout";
import { LEGAL_FORM } from "./names";

const MIN_LETTERS = 6;
const MAX_MISREAD_SHARE = 0.25;

/** Whether two names could be readings of the same print. */
export const looksAlike = (a: string, b: string) => distance(a, b) <= MAX_MISREAD_SHARE * Math.max(a.length, b.length);

/** Runs of about as many words as the name has, with a capital in them. */
function phrasesIn(text: string, wordCount: number): string[] {
  const parts = text.split(/[ ,/@]+|\.(?=\p{L}{2})/u);
  const lengths = [wordCount, wordCount + 1, wordCount - 1].filter(Boolean);
  return parts
    .flatMap((_, from) => lengths.map((length) => parts.slice(from, from + length).join(" ")))
    .filter((phrase) => /\p{Lu}/u.test(phrase));
}

/** OCR misreads a logo's lettering, and the same name often stands again in plain type. This takes the surest reading. */
export function bestSpelling(name: string, spot: Spot | undefined, { spots }: Layout): string {
  const letters = squashed(name);
  if (!spot || spot.line.isExact || letters.length < MIN_LETTERS || LEGAL_FORM.test(name)) return name;

  const isOtherReading = (other: string) =>
    Math.abs(other.length - letters.length) <= 1 && !letters.includes(other) && looksAlike(other, letters);
  const readings = spots.flatMap(({ cell }) =>
    phrasesIn(cell.text, name.split(" ").length)
      .filter((text) => isOtherReading(squashed(text)))
      .map((text) => ({ text: text.replace(/\W+$/, ""), confidence: cell.confidence })),
  );
  const page = squashed(spots.map(({ cell }) => cell.text).join(""));
  const timesPrinted = (text: string) => Math.max(1, page.split(squashed(text)).length - 1);
  const asRead = { text: name, confidence: spot.cell.confidence };
  return best([asRead, ...readings], ({ text, confidence }) => timesPrinted(text) + confidence)?.text ?? name;
}
