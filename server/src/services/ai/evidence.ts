// What a provider says is believed only where the text that it was given says so too.
import type { CalendarDate } from "@tax-receipts/core";
import { findAmounts } from "../fields/text/amounts";
import { datesIn } from "../fields/text/dates";

/** In cents. A bare whole number, such as a postcode or a quantity, is not an amount. */
export const amountsIn = (text: string) =>
  new Set(text.split("\n").flatMap((line) => findAmounts(line, true).map(({ cents }) => Math.abs(cents))));

export function hasOnlyAmountsFrom(source: string, text: string): boolean {
  const known = amountsIn(source);
  return [...amountsIn(text)].every((cents) => known.has(cents));
}

const lettersOf = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");

export const hasName = (text: string, name: string) =>
  lettersOf(name).length > 1 && lettersOf(text).includes(lettersOf(name));

export const hasDate = (text: string, date: CalendarDate) => datesIn(text).some((found) => found.date === date);
