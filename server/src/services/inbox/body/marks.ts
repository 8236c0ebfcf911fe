// Struck and raised text, carried in plain strings as Unicode writes them: "$̶6̶0̶" and "$49⁹⁵".

const STROKE = "\u0336";
const STRUCK_RUN = /((?:.\u0336)+)/su;
const RAISED_DIGITS = "⁰¹²³⁴⁵⁶⁷⁸⁹";
const RAISED_CENTS = /(?<![\d.,])(\d[\d,]{0,12})\.? ?([⁰¹²³⁴-⁹]{2})(?![⁰¹²³⁴-⁹])/g;
/** All but a square or cubic metre's. */
const FOOTNOTE = /(?<!(?:\b|\d)[cmk]?m)[⁰¹²³⁴-⁹]+/g;

export const strike = (text: string) => text.replace(/\S/gu, `$&${STROKE}`);

export const raise = (text: string) => text.replace(/\d/g, (digit) => RAISED_DIGITS[Number(digit)] ?? digit);

export const startsWithRaisedCents = (text: string) => /^[⁰¹²³⁴-⁹]{2}(?![⁰¹²³⁴-⁹])/.test(text);

/** The text in runs, without its strokes. */
export const runsOf = (text: string) =>
  text
    .split(STRUCK_RUN)
    .filter(Boolean)
    .map((run) => ({ text: run.replaceAll(STROKE, ""), isStruck: run.endsWith(STROKE) }));

/** What the text means: a struck price no longer holds, raised cents are cents, and a footnote mark is no digit. */
export const meaningOf = (text: string) =>
  text
    .replace(/.\u0336/gsu, "")
    .replace(RAISED_CENTS, (_, dollars: string, cents: string) => `${dollars}.${cents.normalize("NFKC")}`)
    .replace(FOOTNOTE, "")
    .replace(/ {2,}/g, " ")
    .trim();
