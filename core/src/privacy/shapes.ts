// The allow-list: numbers that ordinary text needs. Each pattern is bounded, so trying it costs a fixed time.

const anyOf = (...patterns: string[]) => `(?:${patterns.join("|")})`;

/** Not a piece of a longer number that uses the same separator, as 12.05.26 is of 876.12.05.26. */
const whole = (pattern: string, separator: string) => `(?<!\\d${separator})${pattern}(?!${separator}?\\d)`;

const DAY = "(?:0?[1-9]|[12]\\d|3[01])";
const MONTH = "(?:0?[1-9]|1[0-2])";
const YEAR = "(?:19[4-9]|20[0-4])\\d";
const NTH_DAY = `${DAY}(?:st|nd|rd|th)?`;
const MONTH_NAME = `${anyOf(
  "jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?",
  "sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?",
)}(?![a-z])`;

const THOUSANDS = "[1-9]\\d{0,2},\\d{3}";
const DOLLARS = anyOf(THOUSANDS, "[1-9]\\d{0,5}", "0");

const amount = anyOf(
  whole(`${DOLLARS}\\.\\d\\d`, "\\."),
  `(?<=[$£€] ?|(?:aud|usd|nzd) ?)${DOLLARS}(?:\\.\\d{1,3})?(?!\\.?\\d|,\\d{3})`,
);

/** The separator that the look-ahead captures, so that a date uses the same one throughout. */
const BY = "(?:\\1)";
const numericDate = `(?=\\d{1,4}([-/.]))${whole(
  anyOf(
    `${anyOf(DAY + BY + MONTH, MONTH + BY + DAY)}${BY}${anyOf(YEAR, "[0-3]\\d")}`,
    `${YEAR}${BY}${MONTH}${BY}${DAY}`,
  ),
  BY,
)}`;

const namedDate = `${NTH_DAY}${anyOf(
  `[ -]?${MONTH_NAME}(?:[ ,.-]{0,2}${YEAR}(?!\\.?\\d))?`,
  `,? ${YEAR}(?<=\\b${MONTH_NAME}\\.? \\w{1,4},? \\d{4})(?!\\.?\\d)`,
)}`;

const time = whole("(?:[01]?\\d|2[0-4])(?::[0-5]\\d){1,2}", ":");

const shortSpans = Array.from({ length: 40 }, (_, index) => `${index + 10}[-/]${index + 11}`);
const yearSpan = whole(anyOf(`20${anyOf(...shortSpans)}`, `${YEAR} ?[-/] ?${YEAR}`), "[-/]");

/** An amount under $1,000,000, a date, a time or a span of years. */
export const ALLOWED = anyOf(numericDate, amount, namedDate, time, yearSpan);

const UNIT = anyOf(
  "[mck]?m|kms|[mk]?g|mcg|ml|[kmgt]b|v|k?w|kwh|m?ah|[mg]?hz|gsm|pk|pack|pcs?|sheets",
  "c|cents|hrs?|hours?|days?|weeks?|months?|years?",
);

/** A count such as 5,000 or a size such as 256GB. It may also be the end of a TFN, so its neighbours decide. */
export const MEASURE = `(?<!\\d[.,])${anyOf(
  `${THOUSANDS}(?![.,]?\\d)`,
  `\\d{1,4}(?:\\.\\d{1,3})?(?= ?${UNIT}(?![a-z\\d])|%(?![\\da-f]))`,
)}`;

/** A million or more, taken whole so that its tail cannot pass for an amount. */
export const MILLIONS = "\\d{1,3}(?:,\\d{3}){2,5}";

/** Digits with nothing beside them that any shape above needs. Trying this first spares most numbers the rest. */
export const BARE_NUMBER = "(?<![$£€d] ?)\\d+(?![\\d,.:%/-]| ?(?:[-/cgklmpvw]|[a-z]{2})| \\d{4})";

export const isYear = (digits: string) => /^20[0-4]\d$/.test(digits);
