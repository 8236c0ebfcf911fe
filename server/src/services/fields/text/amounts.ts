import { MAX_CENTS } from "@tax-receipts/core";
import currencies from "../../../../data/reading/currencies.json";
import { anyOf } from "./words";

export interface Amount {
  /** Negative for a credit. */
  cents: number;
  /** What it would be if OCR lost its decimal point or took its dollar sign for a digit. */
  alternatives: number[];
  /** A price for each, not what was charged. */
  isRate: boolean;
  /** Bare digits, which are an amount only if the sums say so. */
  isGuess: boolean;
  start: number;
  end: number;
}

const CURRENCY = `(?:(?<![a-z])${anyOf([...Object.keys(currencies.signs), ...currencies.codes.split(" ")])} ?\\$?|[$£€¥])`;
const WITH_CENTS = String.raw`(?:\d{1,3}(?:[,.]\d{3}){1,2}|\d{1,7})[.,]\d\d|(?<![a-z.])\.\d\d`;
const WHOLE = String.raw`\d{1,3}(?:,\d{3}){1,2}|\d{1,7}`;
const NOT_MONEY = String.raw`\d|[.,/:]\d|-\d| ?%| ?(?:kg|km|kwh|mj|kl|gb|mb|ml|mm|cm|ltrs?|litres?|hrs?|hours?|[ap]m)\b|[lmgc]\b(?! ?$)|l$`;
const AMOUNT = new RegExp(
  String.raw`(?<open>\(|(?<![a-z\d])-|(?<![^ ])- (?=\$))?(?<currency>${CURRENCY} ?)?(?<minus>-)?(?<!\d|\d[.,/:])` +
    String.raw`(?:(?<decimal>${WITH_CENTS})|(?<whole>${WHOLE}))(?!${NOT_MONEY})(?<close>\)|-(?![\w$])| ?cr\b)?(?<trailing> ?${CURRENCY}(?![a-z]| ?\d))?`,
  "gi",
);
const RATE_BEFORE = /@ ?$/;
const RATE_AFTER = /^ ?(?:\/ ?[a-z]|ea\b|each\b|per\b|p\/)/i;
const BARE_DIGITS = /^[$S]?(\d{1,4})[ :'-]?(\d\d)$/;

const digitsOf = (text: string) => Number(text.replace(/\D/g, ""));

/** The sums of money in one cell. A whole number counts only beside a currency sign. */
export function findAmounts(text: string, isExact: boolean): Amount[] {
  return [...text.matchAll(AMOUNT)].flatMap(({ 0: printed, index: start, groups = {} }) => {
    const { open, currency, minus, decimal, whole = "", close, trailing } = groups;
    const size = decimal ? digitsOf(decimal) : digitsOf(whole) * 100;
    if (size > MAX_CENTS || (!decimal && !currency && !trailing)) return [];
    const isCredit = minus || open?.startsWith("-") || (close === ")" ? open : close);
    const sign = isCredit && size ? -1 : 1;
    const slips = !decimal ? [size / 100] : !currency && /^[3-9]\d/.test(decimal) ? [digitsOf(decimal.slice(1))] : [];
    const end = start + printed.length;
    const isCutShort = !decimal && !isExact && /^\.\d?$/.test(text.slice(end));
    return {
      cents: sign * size,
      alternatives: isExact ? [] : slips.map((cents) => sign * cents),
      isRate: RATE_BEFORE.test(text.slice(0, start)) || RATE_AFTER.test(text.slice(end)),
      isGuess: isCutShort,
      start,
      end,
    };
  });
}

/** An amount whose decimal point OCR lost, from a cell that stands where amounts do. */
export function guessAmount(text: string): Amount[] {
  if (!BARE_DIGITS.test(text)) return [];
  const cents = digitsOf(text);
  return [{ cents, alternatives: [], isRate: false, isGuess: true, start: 0, end: text.length }];
}
