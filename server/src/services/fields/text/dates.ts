import type { CalendarDate } from "@tax-receipts/core";
import words from "../../../../data/reading/dates.json";
import { anyOf, matchesOf } from "./words";

export interface PrintedDate {
  /** Null when it cannot be a real day, perhaps through a misread digit. */
  date: CalendarDate | null;
  /** The other real day that it gives when day and month change places. */
  swapped: CalendarDate | null;
  /** The order of a date in figures that can be read only one way. */
  order: "dayFirst" | "monthFirst" | null;
  start: number;
  end: number;
}

function monthNames(language: string, month: number): string[] {
  const nameOf = (form: "long" | "short") =>
    new Date(2000, month - 1, 15).toLocaleString(language, { month: form }).toLowerCase().replace(".", "");
  // OCR drops accents.
  return [nameOf("long"), nameOf("short")].flatMap((name) => [name, name.normalize("NFD").replace(/\p{M}/gu, "")]);
}

const MONTHS = new Map([
  ...words.languages
    .split(" ")
    .flatMap((language) =>
      Array.from({ length: 12 }, (_, index) =>
        monthNames(language, index + 1).map((name) => [name, index + 1] as const),
      ).flat(),
    ),
  ...Object.entries(words.otherMonthNames),
]);
const NAME = `(?<name>${anyOf([...MONTHS.keys()])})`;
const TIME = String.raw`\d\d?[:.]\d`;
// A time may follow with a comma, colon or slash between, or with nothing where OCR ran it on: "02/11/2610:38".
const END = String.raw`(?:(?![\d:]|[.,/]\d)|(?=,?${TIME}|/\d\d?:\d\d|: )|(?<=20\d\d)(?=:))`;
const YEAR = String.raw`(?<year>20\d\d|\d\d)${END}`;
const FULL_YEAR = String.raw`(?<year>20\d\d)${END}`;
const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th)?`;
const [FIRST, SECOND] = [String.raw`(?<first>\d\d?)`, String.raw`(?<second>\d\d?)`];
const toPattern = (format: string) => new RegExp(format, "gi");

const FORMATS = Object.values({
  "2026-04-03": String.raw`(?<!\d)(?<year>20\d\d)[-/.年] ?(?<month>\d\d?)[-/.月] ?(?<day>\d\d?)${END}`,
  "3/4/26": String.raw`(?<![\d$]|\d[/.])${FIRST} ?(?<mark>[-/.]) ?${SECOND} ?(?:\k<mark>|[-/.](?=20\d\d)) ?${YEAR}`,
  "40551907/03.04.2026": String.raw`(?<=\d{3}/|:\d\d/)${FIRST}(?<mark>[-.])${SECOND}\k<mark>${YEAR}`,
  "12:113/4/26": String.raw`(?<=\d:\d\d)${FIRST}(?<mark>/)${SECOND}/${YEAR}`,
  "03 04 2026": String.raw`(?<![\d$.,/:-]|\d )(?<first>\d\d)[ /-](?<second>\d\d)[ /-]${FULL_YEAR}(?! \d{3})`,
  "03-04 26 7:20": String.raw`(?<![\d$.,/:-])(?<first>\d\d)[/-](?<second>\d\d)[ .,](?<year>\d\d)(?= +\d\d?:\d\d)`,
  "3rd of April 2026": String.raw`(?<![\d$]|\d[:.])${DAY}(?: day of | of | de |[-/., ]{0,2})${NAME}(?: de |[-/.,' ]{0,3})${YEAR}`,
  "Apr 3, 2026": String.raw`(?<![a-z])${NAME}[-/.' ]{0,2}${DAY}(?:[-/,. ]{1,2}| \d\d:\d\d:\d\d (?:[a-z]{3,4} )?|(?=20\d\d))${FULL_YEAR}`,
  "Apr 3, 26": String.raw`(?<![a-z]|\d[ -])${NAME}[-/. ]{0,2}${DAY}(?:, ?'?| ?['’]|[/ ]|(?<=-\d\d)-)(?<year>\d\d)${END}(?! ?[ap]m| [a-z]{4})`,
  "Apr0326 1:47": String.raw`(?<![a-z\d]|\d[ -])${NAME}(?<day>\d\d)(?<year>\d\d)(?= ?\d\d?:\d\d)`,
  "2026-Apr-03": String.raw`(?<!\d)(?<year>20\d\d)[-/ ]${NAME}[-/ ](?<day>\d\d?)${END}`,
  // OCR may run a docket number into the day, lose a slash, or read one as a 1 or a 7.
  "44120 3/04/2026": String.raw`(?<=\d{3})(?<day>\d\d)[-/](?:${NAME}|(?<month>\d\d))[-/]${FULL_YEAR}`,
  "03104/2026": String.raw`(?<![\w/-])(?:(?<=date\W{0,3})|(?=\d{2,5}/))(?<first>\d\d)[ /17]?(?<second>\d\d)[ /17]?${FULL_YEAR}`,
  "Date 20260403": String.raw`(?<=date\W{0,3})(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)${END}`,
}).map(toPattern);

/** A quick test that spares most cells the formats. */
const MAY_HOLD_DATE = /20\d\d|\d\W{1,3}\d\d?\W{1,3}\d\d|\p{L}{3}\W{0,2}\d\d?\D{0,4}\d\d|\d\D{0,13}\p{L}{3}\D{0,4}\d\d/u;

const FORMATS_WITHOUT_YEAR = [
  String.raw`(?<![\d$:.])${DAY}(?: of)? ${NAME}(?![a-z]|\W{0,3}\d\d(?![:.]\d))`,
  String.raw`(?<![a-z]|\d )${NAME}\.? ${DAY}(?![\d:a-z]|\.\d|\W{0,3}\d\d(?![:.]\d))`,
].map(toPattern);

function calendarDate(year: number, month: number, day: number): CalendarDate | null {
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.toISOString().slice(0, 10) : null;
}

function toDate(
  { 0: printed, index: start, groups = {} }: RegExpExecArray,
  year: number,
  isMonthFirst: boolean,
): PrintedDate {
  const place = { start, end: start + printed.length };
  if (!groups.first) {
    const month = MONTHS.get(groups.name?.toLowerCase() ?? "") ?? Number(groups.month);
    return { date: calendarDate(year, month, Number(groups.day)), swapped: null, order: null, ...place };
  }
  const [first, second] = [Number(groups.first), Number(groups.second)];
  const [dayFirst, monthFirst] = [calendarDate(year, second, first), calendarDate(year, first, second)];
  if (dayFirst && monthFirst) {
    const [date, swapped] = isMonthFirst ? [monthFirst, dayFirst] : [dayFirst, monthFirst];
    return { date, swapped: first === second ? null : swapped, order: null, ...place };
  }
  const order = dayFirst ? "dayFirst" : monthFirst && "monthFirst";
  return { date: dayFirst ?? monthFirst, swapped: null, order: order || null, ...place };
}

/** The dates in a text, in order. */
export function datesIn(text: string, isMonthFirst = false): PrintedDate[] {
  if (!MAY_HOLD_DATE.test(text)) return [];
  const matches = FORMATS.flatMap((format) => matchesOf(format, text)).sort((a, b) => a.index - b.index);
  const found = matches.map((match) => toDate(match, Number(match.groups?.year), isMonthFirst));
  return found.filter(({ start }, index) => start >= (found[index - 1]?.end ?? 0));
}

/** Dates such as "30 June", each as its last occurrence up to `latest`. */
export function datesWithoutYearIn(text: string, latest: CalendarDate): PrintedDate[] {
  const year = Number(latest.slice(0, 4));
  return FORMATS_WITHOUT_YEAR.flatMap((format) => matchesOf(format, text)).map((match) => {
    const thisYear = toDate(match, year, false);
    return thisYear.date && thisYear.date <= latest ? thisYear : toDate(match, year - 1, false);
  });
}
