import { sumCents } from "@tax-receipts/core";
import places from "../../../../data/reading/places.json";
import { sizeOf, withRole } from "../sums/entries";
import type { Sums } from "../sums/reconcile";
import { isGstOf } from "../sums/total-checks";
import { datesIn } from "../text/dates";
import { anyOf, containing, containingGlued } from "../text/words";
import { phoneCountriesIn, placesIn, statesOf } from "./gazetteer";

export type CountrySignName = keyof typeof places.weights;

export interface CountrySign {
  country: string;
  name: CountrySignName;
}

// OCR reads an O as a zero, and drops the spaces around a state.
const stateCodeOf = (country: string) =>
  anyOf(statesOf(country).map(({ code }) => code))
    .replaceAll("O", "[O0]")
    .replaceAll("I", "[I1l]");
const [US_STATE, CANADIAN_PROVINCE] = [stateCodeOf("US"), stateCodeOf("CA")];

const shape = (country: string, name: CountrySignName, source: string) => ({
  country,
  name,
  pattern: new RegExp(source),
});
const worded = (name: CountrySignName, lists: Record<string, string>, toPattern: (list: string) => RegExp) =>
  Object.entries(lists).map(([country, list]) => ({ country, name, pattern: toPattern(list) }));

const PATTERNS = [
  shape("AU", "postcode", String.raw`\b(?:NSW|VIC|Vic|QLD|Qld|SA|WA|TAS|Tas|NT|ACT)[ ,.]{0,2}\d{4}(?!\d)`),
  shape(
    "US",
    "postcode",
    String.raw`(?:[A-Za-z0]{3}[ ,._]{1,3}|[a-z]{3}|^)${US_STATE}[ ,._]{0,3}\d{5}(?:-\d{4})?(?![\w-])`,
  ),
  shape("US", "postcode", String.raw`${anyOf(statesOf("US").map(({ name }) => name))}[ ,.]{1,2}\d{5}\b`),
  shape("US", "state", String.raw`[A-Za-z]{3}, ?(?!WA|CO)${US_STATE}\.?$`),
  shape("CA", "postcode", String.raw`\b${CANADIAN_PROVINCE}[ ,]{0,2}[A-Z]\d[A-Z] ?\d[A-Z]\d\b`),
  shape("CA", "state", String.raw`[A-Za-z]{3}, ?(?!NT)${CANADIAN_PROVINCE}\.?$`),
  shape("GB", "postcode", String.raw`(?:[A-Za-z]{4}[,.]? |^)[A-Z]{1,2}\d[A-Z\d]? \d[ABD-HJLNP-UW-Z]{2}(?:[,.]|$)`),
  shape("AU", "taxNumber", String.raw`\bABN\W{0,2}\d\d ?\d{3} ?\d{3} ?\d{3}`),
  shape("NZ", "taxNumber", String.raw`\b(?:GST|IRD)\D{0,14}\d{2,3}-\d{3}-\d{3}(?![\d-])`),
  shape("GB", "taxNumber", String.raw`\bVAT\D{0,24}(?:GB ?\d{3}|\b\d{3} \d{4} \d\d\b)`),
  shape("CA", "taxNumber", String.raw`\d{4} ?RT ?000\d`),
  shape("MY", "taxNumber", String.raw`(?:[GC]ST|Reg)\D{0,14}00\d{10}(?!\d)`),
  shape("MY", "localForm", String.raw`(?<![\d-])(?:0\d\d?- ?\d{3,4} ?\d{4}(?![\d-])|\d{6,9}-[A-Z]\b)`),
  shape(
    "AU",
    "localPhone",
    String.raw`(?<![\d-])(?:\(0[2378]\) ?\d{4} ?\d{4}|0[2378] \d{4} \d{4}|(?:04\d\d|1[38]00) \d{3} \d{3})(?!\d)`,
  ),
  ...worded("word", places.words, containingGlued),
  ...worded("usualWord", places.usualWords, containing),
];

/** What a cell of the seller's text says about the country. */
export function signsInText(text: string): CountrySign[] {
  const isMonthFirst = datesIn(text).some(({ order }) => order === "monthFirst");
  return [
    ...PATTERNS.filter(({ pattern }) => pattern.test(text)),
    ...placesIn(text).map(({ country, kind }) => ({ country, name: kind })),
    ...phoneCountriesIn(text).map((country) => ({ country, name: "phone" as const })),
    ...(isMonthFirst ? [{ country: "US", name: "monthFirst" as const }] : []),
  ];
}

const TAX_RATES: Record<string, Record<string, string>> = places.taxRates;
const NAMED_TAX = /\b(gst|vat)(?![a-z])/i;
const PRINTED_RATE = /(?<![\d.])(\d\d?)(?:[.,]0+)? ?%/;
const GST_PERCENT = 10;
const SALES_TAX_PERCENT = { least: 2, most: 13 };

/** What the tax's name and rate say. A plain "tax" that is added at the till, and is not 10%, is American. */
export function signsInTax({ entries, total, charges }: Sums): CountrySign[] {
  const nets = withRole(entries, "subtotal", "total").map(sizeOf);
  const itemsCents = sumCents(charges.map(({ cents }) => cents));
  const taxes = entries.filter(
    ({ role, concepts, isGuess }) => (role === "tax" || (role === "item" && concepts.has("tax"))) && !isGuess,
  );
  return taxes.flatMap((tax): CountrySign[] => {
    const [text, cents] = [tax.line.text, sizeOf(tax)];
    if (!total || !cents || cents >= total.cents) return [];
    const net = total.cents - cents;
    const isRateOf = (percent: number, base: number) => Math.abs(cents - (base * percent) / 100) < 1.6;
    const taxName = NAMED_TAX.exec(text)?.[1]?.toLowerCase();
    if (taxName) {
      const rates = TAX_RATES[taxName] ?? {};
      // Some Australian goods are free of GST, so a lower rate says nothing unless it is printed.
      const worked = Object.keys(rates).find((rate) => Number(rate) >= GST_PERCENT && isRateOf(Number(rate), net));
      const country = rates[PRINTED_RATE.exec(text)?.[1] ?? worked ?? ""];
      if (country) return [{ country, name: "taxRate" }];
      return [{ country: taxName === "gst" ? "AU" : "GB", name: "taxName" }];
    }
    const isTenth =
      isGstOf(cents, total.cents) || nets.some((base) => base < total.cents && isRateOf(GST_PERCENT, base));
    const isAdded = [...nets, itemsCents].some((base) => base <= net && base > 0.7 * net);
    const percent = (100 * cents) / net;
    const isSalesTax = percent >= SALES_TAX_PERCENT.least && percent <= SALES_TAX_PERCENT.most;
    return /tax/i.test(text) && isAdded && isSalesTax && !isTenth ? [{ country: "US", name: "salesTax" }] : [];
  });
}
