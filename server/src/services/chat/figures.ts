// Fills a passage's blanks from the tax data, so that the guide repeats no yearly figure.
import { formatMoney, fySpan, type Rates, ratesFor } from "@tax-receipts/core";
import { findOccupation, type Occupation } from "../tax-data";
import { lookupIn } from "../tax-data/files";
import { kindFor } from "../tax-data/knowledge";
import type { Passage } from "./guide";

export interface Asked {
  question: string;
  fy: number;
  occupation: Occupation;
  /** A sentence or two on what the user has claimed in that year. */
  claims: string;
}

const MAX_KILOMETRES = 5000;
/** How many years from the one asked about to look for a figure, nearest first. */
const YEARS_AWAY = Array.from({ length: 30 }, (_, distance) => [-distance, distance]).flat();

const dollars = (cents: number) => formatMoney(cents).replace(/\.00$/, "");
const listed = (items: string[]) =>
  items.map((item) => item.replace(/^[A-Z](?![A-Z])/, (c) => c.toLowerCase())).join("; ");

function nearestKnown(rate: keyof Rates, askedFy: number): { fy: number; cents: number } {
  const fy = askedFy + (YEARS_AWAY.find((years) => ratesFor(askedFy + years)?.[rate]) ?? 0);
  return { fy, cents: ratesFor(fy)?.[rate] ?? 0 };
}

/** States a rate for the year, or says that it is not known. Another year's rate is never passed off as this one's. */
function rateSentence(rate: keyof Rates, unit: string, askedFy: number, worked: (cents: number) => string): string {
  const { fy, cents } = nearestKnown(rate, askedFy);
  if (fy === askedFy) return `For ${fySpan(fy)} the rate is ${cents} cents per ${unit}.${worked(cents)}`;
  return `I have no confirmed rate for ${fySpan(askedFy)}, so check with the ATO. For ${fySpan(fy)} it is ${cents} cents per ${unit}.`;
}

/** A yearly count of some unit in the question: 3,000 in "I drove 3,000 km", but nothing in "40 km a day". */
function countOf(unit: string, question: string): number {
  const perShortPeriod = " (?:a|an|per|each|every) (?:day|week|fortnight|month|way|shift|trip)";
  const count = new RegExp(
    `(?<![\\d$.,-])(\\d{1,2},\\d{3}|\\d{1,5}) ?(?:work )?(?:${unit})s?\\b(?!${perShortPeriod})`,
    "i",
  );
  return Number(count.exec(question)?.[1]?.replace(",", "") ?? 0);
}

function carRate({ fy, question }: Asked): string {
  const km = Math.min(countOf("km|k|kilomet(?:re|er)", question) || MAX_KILOMETRES, MAX_KILOMETRES);
  const lead = km === MAX_KILOMETRES ? "The limit of" : "So";
  const worked = (cents: number) =>
    ` ${lead} ${km.toLocaleString("en-AU")} km of work trips gives ${dollars(km * cents)}.`;
  return rateSentence("carCentsPerKm", "kilometre", fy, worked);
}

function homeRate({ fy, question }: Asked): string {
  const hours = countOf("hour|hr", question);
  const worked = (cents: number) => (hours ? ` So ${hours} hours gives ${dollars(hours * cents)}.` : "");
  return rateSentence("homeCentsPerHour", "hour worked from home", fy, worked);
}

function dueDate({ fy }: Asked): string {
  const date = new Date(Date.UTC(fy + 1, 9, 31));
  while (date.getUTCDay() % 6 === 0) date.setUTCDate(date.getUTCDate() + 1);
  return date.toLocaleDateString("en-AU", { dateStyle: "full", timeZone: "UTC" }).replace(",", "");
}

function occupationClaims({ question, occupation }: Asked): string {
  const { work, claimable, wronglyClaimed, oftenMissed } = findOccupation(question) ?? occupation;
  return [
    `For work in ${work}, you can usually claim: ${listed(claimable)}.`,
    `You can't claim: ${listed(wronglyClaimed)}.`,
    `Often missed: ${listed(oftenMissed.map(({ title }) => title))}.`,
  ].join("\n\n");
}

const amount = (rate: keyof Rates) => (asked: Asked) => dollars(nearestKnown(rate, asked.fy).cents);

const figureFor = lookupIn<(asked: Asked, argument: string) => string>(
  {
    year: ({ fy }) => fySpan(fy),
    endYear: ({ fy }) => String(fy + 1),
    carRate,
    homeRate,
    dueDate,
    standardDeduction: amount("standardDeductionCents"),
    laundryLimit: amount("laundryWithoutReceiptsCents"),
    noReceiptLimit: amount("workClaimsWithoutReceiptsCents"),
    life: (_, kind) => `${kindFor(kind).lifeYears} years`,
    occupationClaims,
    claims: ({ claims }) => claims,
  },
  "figure",
);

/** The passage as it reads for this user and year. */
export function render({ answer, earlier, notes }: Passage, asked: Asked): string {
  const template = earlier && asked.fy < earlier.before ? earlier.answer : answer;
  const text = template.replace(/\{(\w+):?([\w-]*)\}/g, (_, name: string, argument: string) =>
    figureFor(name)(asked, argument),
  );
  return [text, notes[asked.occupation.id]].filter(Boolean).join(" ");
}
