import { COMMON_MARKS, PLAIN_CODE, SIGN } from "./currency-marks";
import type { Line } from "./lines";
import { matchesOf } from "./words";

export interface Amount {
  /** Negative for a credit. */
  cents: number;
  /** What it would be if OCR lost its decimal point or took its dollar sign for a digit. */
  alternatives: number[];
  /** A price for each, not what was charged. */
  isRate: boolean;
  /** A price for a month or a year, which is what was charged unless another amount follows. */
  isRecurring: boolean;
  /** Bare digits, which are an amount only if the sums say so. */
  isGuess: boolean;
  start: number;
  end: number;
}

/** Enough for a hotel bill in rupiah or dong. */
const MAX_FOREIGN_CENTS = 99_999_999_999;
const CURRENCY = String.raw`(?:(?<![a-z])(?:${PLAIN_CODE}|${SIGN})(?:(?<=rp|rs)\.)? ?\$?|[$£€¥])`;
/** Thousands may be parted by a comma, a point or an apostrophe, and in India every two digits after the first three. */
const GROUPED = String.raw`\d{1,3}(?:[,.'’]\d{3}){1,3}|\d{1,2}(?:,\d\d){1,2},\d{3}`;
/** A space parts thousands only after a currency's sign or before a decimal comma. "2 150.00" is a count and a price. */
const SPACED = String.raw`(?<=[$£€] ?|\b(?:aud|eur|chf|zar|nok|sek|kr) )\d{1,3} \d{3}(?=[.,]\d\d)|(?<=^)\d{1,3} \d{3}(?=,\d\d)`;
const WITH_CENTS = String.raw`(?:${GROUPED}|${SPACED}|\d{1,9})[.,]\d\d|(?<![a-z.])\.\d\d`;
const WHOLE = String.raw`\d{1,3}(?:[,'’]\d{3}){1,3}|(?<=(?:rp\.?|idr|vnd|₫) ?)\d{1,3}(?:\.\d{3}){1,3}|\d{1,7}`;
const NOT_MONEY = String.raw`\d|[.,/:]\d|-\d| ?%| ?(?:kgs?|kilos?|lbs?|cbm|km|kwh|mj|kl|gb|mb|ml|mm|cm|ltrs?|litres?|hrs?|hours?|[ap]m)\b|[lmgc]\b(?! ?$)|l$`;
const AMOUNT = new RegExp(
  String.raw`(?<open>\(|(?<![a-z\d])-|(?<![^ ])- (?=\$))?(?<currency>${CURRENCY} ?)?(?<minus>-)?(?<!\d|\d[.,/:'’])` +
    String.raw`(?:(?<decimal>${WITH_CENTS})|(?<whole>${WHOLE}))(?!${NOT_MONEY})(?<close>\)|-(?![\w$])| ?cr\b)?(?<trailing> ?${CURRENCY}(?![a-z]| ?\d))?`,
  "gi",
);
const RATE_BEFORE = /@ ?$/;
const RATE_AFTER = /^ ?(?:\/ ?[a-z]|ea\b|each\b|per\b|p\/)/i;
const PERIOD_AFTER = /^ ?(?:\/ ?|per )(?:year|yr|annum|month|mth|mo|quarter|week|wk|fortnight)\b/i;
const LETTER_MARK = /^[a-z]+\.? ?$/i;
const BARE_DIGITS = /^[$S]?(\d{1,4})[ :'-]?(\d\d)$/;

const digitsOf = (text: string) => Number(text.replace(/\D/g, ""));

/** Model names look like a currency and a number too, such as "RS 500" and "DKK200". */
const isMarkOfWhole = (mark: string, digits: string) =>
  !LETTER_MARK.test(mark) || /\D/.test(digits) || COMMON_MARKS.includes(mark.replace(".", ""));

/** The sums of money in one cell. A whole number counts only beside a currency sign. */
export function findAmounts(text: string, isExact: boolean): Amount[] {
  if (!/\d/.test(text)) return [];
  return matchesOf(AMOUNT, text).flatMap(({ 0: printed, index: start, groups = {} }) => {
    const { open, currency, minus, decimal, whole = "", close, trailing } = groups;
    const size = decimal ? digitsOf(decimal) : digitsOf(whole) * 100;
    const mark = (currency ?? trailing)?.trim();
    if (size > MAX_FOREIGN_CENTS || (!decimal && !(mark && isMarkOfWhole(mark, whole)))) return [];
    const isCredit = minus || open?.startsWith("-") || (close === ")" ? open : close);
    const sign = isCredit && size ? -1 : 1;
    const slips = !decimal ? [size / 100] : !currency && /^[3-9]\d/.test(decimal) ? [digitsOf(decimal.slice(1))] : [];
    const period = PERIOD_AFTER.exec(text.slice(start + printed.length))?.[0] ?? "";
    const end = start + printed.length + period.length;
    const isCutShort = !decimal && !isExact && /^\.\d?$/.test(text.slice(end));
    return {
      cents: sign * size,
      alternatives: isExact ? [] : slips.map((cents) => sign * cents),
      isRate: period !== "" || RATE_BEFORE.test(text.slice(0, start)) || RATE_AFTER.test(text.slice(end)),
      isRecurring: period !== "",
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
  return [{ cents, alternatives: [], isRate: false, isRecurring: false, isGuess: true, start: 0, end: text.length }];
}

const DOTTED_DATE = /\d+\.\d\d\.\d+/g;
const WHOLE_UNITS = /^(?:\d{1,3}(?:[.,]\d{3}){1,3}|\d{3})$/;

/** Yen, rupiah and dong have no cents. Where no amount has any, figures such as "85.000" that end a line are given some. */
export function withCentsWritten(lines: Line[]): Line[] {
  const lastText = ({ cells }: Line) => (cells.length > 1 ? cells.at(-1)!.text : "");
  const grouped = lines.filter((line) => WHOLE_UNITS.test(lastText(line)) && /\D\d\d0$/.test(lastText(line)));
  if (grouped.length < 2 || lines.some(({ text }) => /\d[.,]\d\d(?![\d.,:])/.test(text.replace(DOTTED_DATE, ""))))
    return lines;
  return lines.map((line) => {
    const last = line.cells.at(-1)!;
    if (!WHOLE_UNITS.test(lastText(line))) return line;
    return { ...line, cells: line.cells.with(-1, { ...last, text: `${digitsOf(last.text)}.00` }) };
  });
}
