import { currencies } from "countries-list/currencies";
import words from "../../../../data/reading/currencies.json";
import { anyOf } from "./words";

const IN_USE = new Set(Intl.supportedValuesOf("currency"));
const ISO_CODES = Object.entries(currencies).filter(([code]) => IN_USE.has(code));
const WORD_CODES = words.codesThatAreWords.split(" ");

/** The currencies that each sign can stand for, likeliest first. */
export const SIGNS = new Map<string, string[]>([
  // A character such as "₺" is nothing but a currency's sign.
  ...ISO_CODES.filter(([, { symbolNative }]) => /^\p{Sc}$/u.test(symbolNative) && symbolNative !== "$").map(
    ([code, { symbolNative }]): [string, string[]] => [symbolNative, [code]],
  ),
  ...Object.entries(words.signs).map(([sign, codes]): [string, string[]] => [sign, codes.split(" ")]),
]);

/** A pattern for the codes that can be nothing else. "PEN", "TOP" and "CUP" are mostly goods. */
export const PLAIN_CODE = anyOf(ISO_CODES.map(([code]) => code).filter((code) => !WORD_CODES.includes(code)));
export const COMMON_MARKS = `${words.commonCodes} ${words.commonSigns}`.split(" ");
export const WORD_CODE = anyOf(WORD_CODES);
export const SIGN = anyOf([...SIGNS.keys()]);
