// What a provider says is believed only where the text that it was given says so too.
import { type CalendarDate, formatDay, parseAmount } from "@tax-receipts/core";

const NUMBER = "\\d{1,3}(?:,\\d{3}){1,3}(?:\\.\\d\\d?)?|\\d+(?:\\.\\d+)?";
const DOLLARS = new RegExp(`(?<=\\$ ?)(?:${NUMBER})`, "g");
const WITH_CENTS = /(?<![\d.])(?:\d{1,3},\d{3}|\d{1,6})\.\d\d(?!\.?\d)/g;

/** In cents. A bare whole number, such as a postcode or a quantity, is not an amount. */
export function amountsIn(text: string): Set<number> {
  const written = [DOLLARS, WITH_CENTS].flatMap((pattern) => text.match(pattern) ?? []);
  return new Set(written.map(parseAmount).filter((cents) => cents !== null));
}

export function hasOnlyAmountsFrom(source: string, text: string): boolean {
  const known = amountsIn(source);
  return [...amountsIn(text)].every((cents) => known.has(cents));
}

const lettersOf = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");

export const hasName = (text: string, name: string) =>
  lettersOf(name).length > 1 && lettersOf(text).includes(lettersOf(name));

/** Day first, year first, or with the month's name first. */
export function hasDate(text: string, date: CalendarDate): boolean {
  const [year = "", month, day] = date.split("-").map((part) => part.replace(/^0/, "0?"));
  const named = `${formatDay(date).slice(-3)}[a-z]{0,6}`;
  const nth = `${day}(?:st|nd|rd|th)?`;
  const orders = [
    [nth, `(?:${month}|${named})`, `(?:${year}|${year.slice(2)})`],
    [named, nth, year],
    [year, month, day],
  ];
  return orders.some((parts) => new RegExp(`(?<!\\d)${parts.join("[ ,./-]{1,3}")}(?!\\d)`, "i").test(text));
}
