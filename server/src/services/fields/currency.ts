import currencies from "../../../data/reading/currencies.json";
import type { Entry } from "./sums/entries";
import type { Line } from "./text/lines";
import { anyOf, best, containing, containingGlued } from "./text/words";

const SIGNS: Record<string, string> = currencies.signs;
// Letters name a currency only as a word of their own, and "RM" only by a price or as a column's unit.
const MARK = new RegExp(
  String.raw`(?<![A-Za-z])(?:${anyOf(currencies.codes.split(" "))}(?![A-Za-z])|RM(?= ?-?\d+[.,]\d\d|\)))|` +
    String.raw`(?<![A-Za-z])${anyOf(Object.keys(SIGNS).filter((sign) => sign !== "RM"))}(?![A-Za-z])`,
  "g",
);
const patternsOf = (lists: Record<string, string>) =>
  Object.entries(lists).map(([code, list]) => ({ code, pattern: containingGlued(list) }));
const NAMES = patternsOf(currencies.names);
/** Postcodes and tax numbers whose shape belongs to one country. */
const SHAPES = [
  {
    code: "USD",
    pattern: new RegExp(
      String.raw`[a-z],? ${anyOf(currencies.americanStates.split(" "))},? \d{5}\b|, [A-Z]{2} \d{5}\b`,
    ),
  },
  { code: "GBP", pattern: /[A-Za-z]{4},? [A-Z]{1,2}\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}(?:,|$)/ },
  { code: "NZD", pattern: /\b(?:GST|IRD)\D{0,14}\d{2,3}-\d{3}-\d{3}\b/ },
  { code: "CAD", pattern: /\b[A-Z]{2},? [A-Z]\d[A-Z] ?\d[A-Z]\d\b/ },
];
const PLACES = [...patternsOf(currencies.places), ...SHAPES];
const AUSTRALIAN = containing(currencies.australianPlaces);
const CONVERSION = containing(currencies.conversions);
const MAX_HEADING_LENGTH = 12;
const STATEMENT = /\b(?:amounts?|prices?|charges?|currency|totals?|figures|billed)\b/i;

/** OCR doubles a dollar sign into "S$" more often than it meets a Singapore one. */
const marksIn = ({ text, isExact }: Line) => [
  ...(text.match(MARK) ?? []).filter((mark) => isExact || mark !== "S$").map((mark) => SIGNS[mark] ?? mark),
  ...NAMES.filter(({ pattern }) => pattern.test(text)).map(({ code }) => code),
];

function commonest(codes: string[]): string | undefined {
  return best(
    [...new Set(codes)],
    (code) => codes.filter((other) => other === code).length + (code === "AUD" ? 0.5 : 0),
  );
}

function currencyOfPlace(lines: Line[]): string | undefined {
  if (lines.some(({ text }) => AUSTRALIAN.test(text))) return "AUD";
  const codes = lines.flatMap(({ text }) => PLACES.filter(({ pattern }) => pattern.test(text)).map(({ code }) => code));
  return commonest(codes);
}

/** OCR cannot read the euro sign, but a whole receipt written "12,50" gives it away. */
const hasDecimalCommas = (entries: Entry[]) =>
  entries.length > 2 &&
  entries.every(({ line }) => !/\$|\d\.\d\d(?![.\d])/.test(line.text)) &&
  entries.some(({ line }) => /\d,\d\d(?!\d)/.test(line.text));

/** The total's currency: as marked on it, else on the other amounts, else that of the seller's country. */
export function findCurrency(lines: Line[], entries: Entry[], totals: Entry[]): string {
  const priced = new Set(entries.map(({ line }) => line));
  const others = lines.filter(
    (line) => priced.has(line) || line.text.length <= MAX_HEADING_LENGTH || STATEMENT.test(line.text),
  );
  const place = currencyOfPlace(
    lines.filter((line) => !entries.length || !priced.has(line) || /gst|tax|vat|hst/i.test(line.text)),
  );
  const marks = others.filter(({ text }) => !CONVERSION.test(text)).flatMap(marksIn);
  // One stray mark on an Australian receipt is a product's name, an exchange rate or a misread.
  const isStray =
    place === "AUD" && marks.length === 1 && others.some((line) => priced.has(line) && marksIn(line).length);
  return (
    totals.flatMap(({ line }) => marksIn(line))[0] ??
    (isStray ? undefined : commonest(marks)) ??
    place ??
    (hasDecimalCommas(entries) ? "EUR" : "AUD")
  );
}

/** Whether 03/04 is the fourth of March. Sellers elsewhere charge in US dollars too, so the place decides. */
export const isAmerican = (lines: Line[], currency: string) => currency === "USD" && currencyOfPlace(lines) === "USD";
