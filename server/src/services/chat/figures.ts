// Fills a passage's blanks from the tax data, so that the guide repeats no yearly figure.
import {
  formatMoney,
  fySpan,
  MEDICARE_LEVY_PCT,
  type Rates,
  ratesFor,
  TAX_FREE_CENTS,
  taxBrackets,
  vehicleLifeYears,
} from "@tax-receipts/core";
import { type Occupation } from "../tax-data";
import { lookupIn } from "../tax-data/files";
import { kindFor } from "../tax-data/knowledge";
import type { Passage } from "./guide";

export interface Asked {
  fy: number;
  occupation: Occupation;
}

/** How many years from the one asked about to look for a figure, nearest first. */
const YEARS_AWAY = Array.from({ length: 30 }, (_, distance) => [-distance, distance]).flat();

export const dollars = (cents: number) => formatMoney(cents).replace(/\.00$/, "");
const listed = (items: string[]) =>
  items.map((item) => item.replace(/^[A-Z](?![A-Z])/, (c) => c.toLowerCase())).join("; ");

function nearestKnown(rate: keyof Rates, askedFy: number): { fy: number; cents: number } {
  const fy = askedFy + (YEARS_AWAY.find((years) => ratesFor(askedFy + years)?.[rate]) ?? 0);
  return { fy, cents: ratesFor(fy)?.[rate] ?? 0 };
}

/** States a rate for the year, or says that it is not known. Another year's rate is never passed off as this one's. */
export function rateSentence(rate: keyof Rates, unit: string, askedFy: number): string {
  const { fy, cents } = nearestKnown(rate, askedFy);
  if (fy === askedFy) return `For ${fySpan(fy)} the rate is ${cents} cents per ${unit}.`;
  return `For ${fySpan(fy)} the rate is ${cents} cents per ${unit}; I have no confirmed rate for ${fySpan(askedFy)}, so check with the ATO.`;
}

function taxRates({ fy }: Asked): string {
  const brackets = taxBrackets(fy);
  if (!brackets) return `I don't know the tax rates for ${fySpan(fy)}. The ATO lists them for each year.`;
  const steps = brackets.map(({ pct, aboveCents }) => `${pct}% above ${dollars(aboveCents)}`).join(", ");
  const levy = `The ${MEDICARE_LEVY_PCT}% Medicare levy is extra.`;
  return `For ${fySpan(fy)}, residents pay no tax up to ${dollars(TAX_FREE_CENTS)}, then ${steps}. Each rate applies only to the income in its band. ${levy}`;
}

function carLimit({ fy: askedFy }: Asked): string {
  const { fy, cents } = nearestKnown("carLimitCents", askedFy);
  return `The car limit for ${fySpan(fy)} is ${dollars(cents)}. A dearer car first held in that year is depreciated from the limit.`;
}

const NO_GIFT_MINIMUM_FROM_FY = 2024;

const giftMinimum = ({ fy }: Asked) =>
  fy < NO_GIFT_MINIMUM_FROM_FY
    ? `For ${fySpan(fy)} a gift had to be $2 or more, to a deductible gift recipient (DGR).`
    : "There is no minimum: the $2 minimum was removed for gifts from 1 July 2024. The gift must go to a deductible gift recipient (DGR).";

function dueDate({ fy }: Asked): string {
  const date = new Date(Date.UTC(fy + 1, 9, 31));
  while (date.getUTCDay() % 6 === 0) date.setUTCDate(date.getUTCDate() + 1);
  return date.toLocaleDateString("en-AU", { dateStyle: "full", timeZone: "UTC" }).replace(",", "");
}

function occupationClaims({ occupation }: Asked): string {
  const { work, claimable, wronglyClaimed, oftenMissed } = occupation;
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
    carRate: ({ fy }) => rateSentence("carCentsPerKm", "kilometre", fy),
    homeRate: ({ fy }) => rateSentence("homeCentsPerHour", "hour worked from home", fy),
    carLimit,
    vehicleLife: () =>
      `The effective life is ${vehicleLifeYears.car} years for a car, and ${vehicleLifeYears.ute} years for a one-tonne ute. Cents per kilometre already covers depreciation.`,
    taxRates,
    giftMinimum,
    dueDate,
    standardDeduction: amount("standardDeductionCents"),
    laundryLimit: amount("laundryWithoutReceiptsCents"),
    noReceiptLimit: amount("workClaimsWithoutReceiptsCents"),
    life: (_, kind) => `${kindFor(kind).lifeYears} years`,
    occupationClaims,
  },
  "figure",
);

export const filledIn = (template: string, asked: Asked) =>
  template.replace(/\{(\w+):?([\w-]*)\}/g, (_, name: string, argument: string) => figureFor(name)(asked, argument));

/** The passage as it reads for this user and year. */
export function render({ answer, earlier, notes }: Passage, asked: Asked): string {
  const template = earlier && asked.fy < earlier.before ? earlier.answer : answer;
  return [filledIn(template, asked), notes[asked.occupation.id]].filter(Boolean).join(" ");
}
