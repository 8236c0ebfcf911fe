/** `YYYY-MM-DD`, with no time zone. These sort and compare as strings. */
export type CalendarDate = string;

const DAY_MS = 86_400_000;
const MONTHS = "January February March April May June July August September October November December".split(" ");

const utcDate = (ms: number): CalendarDate => new Date(ms).toISOString().slice(0, 10);

const sydney = new Intl.DateTimeFormat("en-AU", {
  timeZone: "Australia/Sydney",
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
});

export const sydneyDate = (moment = new Date()): CalendarDate => sydney.format(moment).split("/").reverse().join("-");

/** The date on this device's own calendar. */
export const localDate = (moment = new Date()) => utcDate(moment.getTime() - moment.getTimezoneOffset() * 60_000);

/** The date at UTC+14. A later one is in the future for every user. */
export const latestDateAnywhere = (moment = new Date()) => utcDate(moment.getTime() + 14 * 3_600_000);

export const daysBetween = (from: CalendarDate, to: CalendarDate) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

const monthName = (date: CalendarDate) => MONTHS[Number(date.slice(5, 7)) - 1] ?? "";

/** "January 2027" */
export const formatMonth = (date: CalendarDate) => `${monthName(date)} ${date.slice(0, 4)}`;

/** "5 Jan" */
export const formatDay = (date: CalendarDate) => `${Number(date.slice(8))} ${monthName(date).slice(0, 3)}`;

/** "5 Jan 2027" */
export const formatDate = (date: CalendarDate) => `${formatDay(date)} ${date.slice(0, 4)}`;
