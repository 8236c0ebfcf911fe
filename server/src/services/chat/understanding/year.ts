import { type CalendarDate, fyOf } from "@tax-receipts/core";

const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");

export const MONTH_PATTERN =
  "(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may(?! i| be)|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\\b";

/** From 1. */
export const monthNumber = (name: string) => MONTHS.indexOf(name.slice(0, 3)) + 1;

/** What follows a number that only looks like a year: 2025 km, or 20-21 hours. */
const NO_UNIT = "(?! ?(?:k|hour|hr|day|week|dollar|buck))";

const SPAN = new RegExp(`(?<![\\d/$-])(?:20)?([123]\\d) ?[-–/] ?(?:20)?([123]\\d)(?![\\d/-])${NO_UNIT}`, "g");
const MONTH_AND_YEAR = new RegExp(`\\b(${MONTHS.join("|")})[a-z]{0,6},? (20[123]\\d)\\b`);
const NUMERIC_DATE = /\b\d\d?[/-](\d\d?)[/-](20[123]\d)\b/;
/** "FY25", "for 2025" and "my 2025 return" name a year by its end. */
const END_YEAR = new RegExp(
  `\\b(?:fy ?(?:20)?|(?:in|for|year) 20)([123]\\d)\\b${NO_UNIT}|\\b20([123]\\d) (?:return|tax|fin|fy|income|rate)`,
);
const RELATIVE = /\b(last|previous|this|next) (?:financial |tax |income )?(?:year|yr|fy)/g;
const OFFSETS: Record<string, number> = { last: -1, previous: -1, this: 0, next: 1 };

const fyOfMonth = (year: string, month: number) => fyOf(`${year}-${String(month).padStart(2, "0")}-01`);

/** The financial year that a question asks about, if it names one. */
export function yearAskedAbout(question: string, today: CalendarDate): number | undefined {
  const text = question.toLowerCase();
  const span = [...text.matchAll(SPAN)].find(([, from, to]) => Number(to) === Number(from) + 1);
  if (span) return 2000 + Number(span[1]);
  const [, monthName = "", year] = MONTH_AND_YEAR.exec(text) ?? [];
  if (year) return fyOfMonth(year, monthNumber(monthName));
  const [, month, datedYear] = NUMERIC_DATE.exec(text) ?? [];
  if (datedYear) return fyOfMonth(datedYear, Number(month));
  const [, named, bare] = END_YEAR.exec(text) ?? [];
  if (named ?? bare) return 1999 + Number(named ?? bare);
  // In "last year it was $300, what about this year?" the later year is the one asked about.
  const offsets = [...text.matchAll(RELATIVE)].map(([, word = ""]) => OFFSETS[word] ?? 0);
  return offsets.length ? fyOf(today) + Math.max(...offsets) : undefined;
}
