// The numbers in a question, each with its unit and how often it recurs.
import type { CalendarDate } from "@tax-receipts/core";
import { MONTH_PATTERN, monthNumber } from "./year";

type Period = "day" | "week" | "fortnight" | "month" | "quarter";

export interface Quantity {
  count: number;
  per?: Period;
}

export interface Quantities {
  km?: Quantity;
  hours?: Quantity;
  loads?: Quantity;
  /** In cents, in the order given. */
  prices?: Quantity[];
  incomeCents?: number;
  workPct?: number;
  daysPerWeek?: number;
  days?: number;
  weeks?: number;
  months?: number;
  /** The year is absent when the question gives none. */
  date?: { day: number; month: number; year?: number };
  /** A number with no unit, which a follow-up may mean as a correction. */
  bare?: number;
}

const NUMBER_WORDS = "zero one two three four five six seven eight nine ten eleven twelve".split(" ");
const NUMBER =
  "(?<![\\da-z.,/-])(?<count>\\d{1,3}(?:,\\d{3})+(?:\\.\\d+)?|\\d{1,7}(?:\\.\\d+)?)(?<thousands>k\\b| grand\\b| thousand\\b)?";
const EVERY = "(?: ?/ ?| (?:a|an|per|each|every) )";
const PER = `(?:(?: (?!for|and|times|days)[a-z]+){0,4}?${EVERY}(?<per>day|shift|week|wk|fortnight|month|mo|quarter)\\b| (?<often>dai|week|fortnight|month|quarter)ly)?`;
const PERIODS: Record<string, Period> = { shift: "day", dai: "day", wk: "week", mo: "month" };

const FORMER_PRICE = /(?:down from|reduced from|rrp|instead of|originally|normally) \$?[\d,.]+/g;
const STANDARD_DEDUCTION = /\$?1,?000 (?=standard|instant|automatic)/g;
const YEAR_SPAN = /\b(?:20)?\d\d ?[-–/] ?(?:20)?\d\d\b(?![/-])/g;
const EARNING =
  "(?:earn\\w*|mak(?:e|ing)|salary(?: is| of)?|income(?: is| of)?|wages?(?: is| of)?|(?:^|im |am |was |tax |pay |rate |someone |if |and |about |me )on|(?:bracket|rate) (?:is|for|at))(?: about| around| roughly)? \\$?";
const NOT_MONEY = "(?![\\d,.]*\\d| ?%| ?(?:km|k|hour|hr|load|week|day|month|year|c|cent)s?\\b)";

function withDigits(text: string): string {
  return text
    .replace(new RegExp(`\\b(?:${NUMBER_WORDS.join("|")})\\b`, "g"), (word) => String(NUMBER_WORDS.indexOf(word)))
    .replace(/\bonce(?= a)/, "1 times")
    .replace(/\btwice\b/, "2 times")
    .replace(/\ba (grand|load)\b(?= )/, "1 $1")
    .replace(/\b(?:half(?! (?:an|the year|of the year))|50\/50)/, "50%")
    .replace(/\b([1-9]0)\/[1-9]0(?= (?:split )?work)/, "$1%")
    .replace(FORMER_PRICE, "")
    .replace(STANDARD_DEDUCTION, "")
    .replace(YEAR_SPAN, "");
}

function allOf(text: string, pattern: string): Quantity[] {
  return [...text.matchAll(new RegExp(pattern + PER, "g"))].map(({ groups = {} }) => {
    const period = groups.per ?? groups.often;
    const count = Number(groups.count?.replaceAll(",", "")) * (groups.thousands ? 1000 : 1);
    return { count, per: period === undefined ? undefined : (PERIODS[period] ?? (period as Period)) };
  });
}

function dateIn(text: string): Quantities["date"] {
  const numeric = /\b(\d\d?)\/(\d\d?)\/(20\d\d)\b/.exec(text);
  if (numeric) return { day: Number(numeric[1]), month: Number(numeric[2]), year: Number(numeric[3]) };
  const worded = new RegExp(
    `(?:\\b(\\d\\d?)(?:st|nd|rd|th)? (?:of )?)(${MONTH_PATTERN})(?: (20\\d\\d))?|\\b(${MONTH_PATTERN}) (\\d\\d?)(?:st|nd|rd|th)?\\b`,
  ).exec(text);
  if (!worded) return undefined;
  const [, day, month, year, monthFirst, dayAfter] = worded;
  return {
    day: Number(day ?? dayAfter),
    month: monthNumber(month ?? monthFirst ?? ""),
    year: year ? Number(year) : undefined,
  };
}

function workPctIn(text: string): number | undefined {
  const [, digits, isPrivate] = /(\d{1,3}) ?(?:%|per ?cent)( (?:for |is )?(?:personal|private))?/.exec(text) ?? [];
  if (digits === undefined || Number(digits) > 100) return undefined;
  return isPrivate ? 100 - Number(digits) : Number(digits);
}

const isSalary = ({ count, per }: Quantity) => count >= 10_000 && !per;

const WEEKS_IN_YEAR = 52;

function weeksIn(text: string, stated: number | undefined): number | undefined {
  if (stated === undefined) return /\b(?:all|whole|full) year\b/.test(text) ? WEEKS_IN_YEAR : undefined;
  const areWeeksOff = new RegExp(
    `(?:except|minus|less|apart from)(?: for)? ${stated} w|\\b${stated} (?:weeks|wks) (?:of )?(?:annual )?(?:leave|off|holidays?)`,
  ).test(text);
  return areWeeksOff && stated < WEEKS_IN_YEAR ? WEEKS_IN_YEAR - stated : stated;
}

export function quantitiesIn(plain: string): Quantities {
  const text = withDigits(plain);
  const first = (pattern: string) => allOf(text, pattern)[0];
  const total = (unit: string) => allOf(text, `${NUMBER} ?${unit}\\b`).find(({ per }) => !per)?.count;
  const income =
    allOf(text, `${EARNING}${NUMBER}${NOT_MONEY}`).find(isSalary) ??
    allOf(text, `${NUMBER}(?= (?:a year |pa |annual )?(?:salary|income|wage))`).find(isSalary);
  const prices = allOf(
    text,
    `(?:\\$ ?|(?=[\\d,.]+ ?(?:dollars|bucks|grand|(?:plus|\\+|ex|incl?) ?gst|(?:/|a |per )(?:month|mo)\\b))|(?<=\\b(?:cost|costs|paid|spent|was|gst (?:in|on)) ))${NUMBER}${NOT_MONEY}(?: dollars| bucks)?`,
  )
    .filter(({ count }) => count !== income?.count)
    .map(({ count, per }) => ({ count: Math.round(count * 100), per }));
  const found: Quantities = {
    km: first(`(?<!\\$)${NUMBER} ?(?:work |business |work related )?(?:kms?|ks|kays|kilomet(?:re|er)s?)\\b`),
    hours:
      first(`${NUMBER} ?(?:wfh |home )?(?:hours?|hrs?|h)\\b`) ??
      first(`\\bhours (?:\\w+ ){0,3}(?:were|was|are|is|came to|total) ${NUMBER}`),
    loads: first(`${NUMBER} (?:[a-z]+ ){0,2}(?:loads?|washes)\\b`),
    prices: prices.length ? prices : undefined,
    incomeCents: income && Math.round(income.count * 100),
    workPct: workPctIn(text),
    daysPerWeek: allOf(text, `${NUMBER} ?(?:full )?(?:days?|shifts?|times|x)\\b`).find(({ per }) => per === "week")
      ?.count,
    days: total("(?:days|shifts|times|trips)"),
    weeks: weeksIn(text, total("(?:working |work )?(?:weeks|wks)")),
    months: total("months"),
    date: dateIn(text),
    bare: first(`(?<!\\$|\\b(?:in|fy) ?)${NUMBER}(?=[?.! ]*(?:instead|then)?[?.! ]*$)`)?.count,
  };
  return Object.fromEntries(Object.entries(found).filter(([, value]) => value !== undefined));
}

/** How many times a period came round in the year. Undefined when the question does not say. */
export function timesInYear(
  per: Period | undefined,
  { days, daysPerWeek, weeks, months }: Quantities,
): number | undefined {
  if (!per) return 1;
  if (per === "day") return daysPerWeek && weeks ? daysPerWeek * weeks : days;
  if (per === "week") return weeks;
  if (per === "fortnight") return weeks && weeks / 2;
  return per === "month" ? months : months && months / 3;
}

/** A date with no year is taken to fall in `fy`. Undefined when there is no such day. */
export function calendarDate(
  { day, month, year }: NonNullable<Quantities["date"]>,
  fy: number,
): CalendarDate | undefined {
  const date = new Date(Date.UTC(year ?? (month >= 7 ? fy : fy + 1), month - 1, day));
  return date.getUTCMonth() === month - 1 ? date.toISOString().slice(0, 10) : undefined;
}
