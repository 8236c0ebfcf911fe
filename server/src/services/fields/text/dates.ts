import type { CalendarDate } from "@tax-receipts/core";
import words from "../../../../data/reading/dates.json";
import { anyOf } from "./words";

const MONTH = `(?<name>${anyOf([...words.months, ...words.months.map((month) => month.slice(0, 3)), "sept", "0ct", "n0v"])})`;
// OCR may run the time on to the year: "02/11/2610:38".
const END = String.raw`(?:(?![\d:]|[.,/]\d)|(?=\d\d?[:.]\d))`;
const YEAR = String.raw`(?<year>20\d\d|\d\d)${END}`;
const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th)?`;
const FORMATS = [
  String.raw`(?<!\d)(?<year>20\d\d)[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)${END}`,
  String.raw`(?<![\d$]|\d[/.])(?<day>\d\d?) ?(?<mark>[-/.]) ?(?<month>\d\d?) ?(?:\k<mark>|[-/.](?=20\d\d)) ?${YEAR}`,
  String.raw`(?<![\d$]|\d[:.])${DAY}(?: of |[-/., ]{0,2})${MONTH}[-/.,' ]{0,3}${YEAR}`,
  String.raw`(?<![a-z])${MONTH}[-/. ]{0,2}${DAY}(?:[-/,. ]{1,2}| \d\d:\d\d:\d\d |(?=20\d\d))(?<year>20\d\d)${END}`,
  String.raw`(?<!\d)(?<year>20\d\d)[-/ ]${MONTH}[-/ ](?<day>\d\d?)${END}`,
  // OCR may run a docket number into the day.
  String.raw`(?<=\d{3})(?<day>\d\d)[-/](?:${MONTH}|(?<month>\d\d))[-/](?<year>20\d\d)${END}`,
  // OCR may lose a slash, or read it as a 1 or a 7.
  String.raw`(?<![\w/-])(?:(?<=date\W{0,3})|(?=\d{2,5}/))(?<day>\d\d)[ /17]?(?<month>\d\d)[ /17]?(?<year>20\d\d)${END}`,
  String.raw`(?<=date\W{0,3})(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)${END}`,
].map((format) => new RegExp(format, "gi"));

function calendarDate(year: number, month: number, day: number): CalendarDate | null {
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.toISOString().slice(0, 10) : null;
}

/** The dates in a text. One that cannot be a real day, perhaps through a misread digit, is null. */
export function datesIn(text: string, isAmerican = false): { date: CalendarDate | null; start: number; end: number }[] {
  if (!/\d\d/.test(text)) return [];
  const found = FORMATS.flatMap((format) =>
    [...text.matchAll(format)].map(({ 0: printed, index: start, groups = {} }) => {
      const name = groups.name?.toLowerCase().replace("0", "o");
      const month = name ? words.months.findIndex((full) => full.startsWith(name)) + 1 : Number(groups.month);
      const [year, day] = [Number(groups.year), Number(groups.day)];
      const dayFirst = calendarDate(year, month, day);
      const monthFirst = groups.mark ? calendarDate(year, day, month) : null;
      return {
        date: isAmerican ? (monthFirst ?? dayFirst) : (dayFirst ?? monthFirst),
        start,
        end: start + printed.length,
      };
    }),
  ).sort((a, b) => a.start - b.start);
  return found.filter(({ start }, index) => start >= (found[index - 1]?.end ?? 0));
}
