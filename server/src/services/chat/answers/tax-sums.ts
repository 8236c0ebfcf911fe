// Sums about tax itself: GST, the tax on an income, what a deduction saves, and the standard deduction.
import {
  fySpan,
  incomeTaxCents,
  marginalPct,
  MEDICARE_LEVY_PCT,
  percentOf,
  ratesFor,
  shareOf,
  taxBrackets,
} from "@tax-receipts/core";
import { dollars } from "../figures";
import { passageFor } from "../guide";
import { tagsOf } from "../understanding/question";
import { type Enquiry, type Reply, stated, unsure } from "./reply";

const BEFORE_GST = /\b(?:ex|excl\w*|before|plus|add|without) (?:the )?gst|\+ ?gst/;

function gstOn(cents: number, text: string): Reply {
  const { source } = passageFor("gst");
  if (BEFORE_GST.test(text) && !/\b(?:incl?|including)\b/.test(text)) {
    const gstCents = percentOf(cents, 10);
    return stated(
      `If ${dollars(cents)} is the price before GST, the GST is ${dollars(gstCents)}, making ${dollars(cents + gstCents)}.`,
      source,
    );
  }
  const gstCents = shareOf(cents, 1, 11);
  return stated(
    `The GST in ${dollars(cents)} is ${dollars(gstCents)}, one eleventh, leaving ${dollars(cents - gstCents)}. It is less if some items are GST-free.`,
    source,
  );
}

function standardTopUp(costCents: number, standardCents: number): Reply {
  const text =
    costCents < standardCents
      ? `You get ${dollars(standardCents)}: the standard deduction tops your ${dollars(costCents)} of work costs up by ${dollars(standardCents - costCents)}, if you earn at least that in wages.`
      : `You get your actual ${dollars(costCents)}, in place of the ${dollars(standardCents)} standard deduction. You need evidence for all of it.`;
  return stated(
    `${text} Union fees, donations, income protection and tax agent fees are extra.`,
    passageFor("standard-deduction").source,
  );
}

function onIncome(incomeCents: number, { fy, question }: Enquiry, tags: Set<string>): Reply | undefined {
  const brackets = taxBrackets(fy);
  if (!["saving", "brackets", "incomeTax", "medicare"].some((tag) => tags.has(tag))) return undefined;
  if (!brackets) return unsure(`I don't know the tax rates for ${fySpan(fy)}. The ATO lists them for each year.`);

  const { source } = passageFor("tax-rates");
  const basis = `on ${dollars(incomeCents)} in ${fySpan(fy)}`;
  const taxCents = incomeTaxCents(incomeCents, brackets);
  const levyOn = (cents: number) => percentOf(cents, MEDICARE_LEVY_PCT);
  const deductionCents =
    question.quantities.prices?.[0]?.count ?? (tags.has("standard") ? ratesFor(fy)?.standardDeductionCents : undefined);
  if (deductionCents && tags.has("saving")) {
    const savedCents = taxCents - incomeTaxCents(incomeCents - deductionCents, brackets);
    const withLevy = savedCents ? `, or ${dollars(savedCents + levyOn(deductionCents))} with the Medicare levy` : "";
    return stated(
      `A ${dollars(deductionCents)} deduction saves about ${dollars(savedCents)} of tax ${basis}${withLevy}. It lowers your taxable income; you don't get the whole cost back.`,
      source,
    );
  }
  if (tags.has("brackets") || tags.has("saving")) {
    const pct = marginalPct(incomeCents, brackets);
    return stated(
      `Your marginal rate is ${pct}% ${basis}, plus any ${MEDICARE_LEVY_PCT}% Medicare levy. Each dollar that you deduct saves tax at that rate.`,
      source,
    );
  }
  const levy = `The Medicare levy adds up to ${dollars(levyOn(incomeCents))}, making ${dollars(taxCents + levyOn(incomeCents))}`;
  return stated(
    `A resident's income tax ${basis} is ${dollars(taxCents)}, before offsets. ${levy}. Study loan repayments are not included.`,
    source,
  );
}

export function taxSumFor(enquiry: Enquiry): Reply | undefined {
  const { question, fy } = enquiry;
  const { prices, incomeCents } = question.quantities;
  const tags = tagsOf(question);
  const cents = prices?.length === 1 ? prices[0]?.count : undefined;
  const standardCents = ratesFor(fy)?.standardDeductionCents;
  if (cents && tags.has("+gst") && question.intent !== "claim" && !tags.has("deduction"))
    return gstOn(cents, question.text);
  if (cents && standardCents && cents !== standardCents && tags.has("standard") && question.intent === "amount")
    return standardTopUp(cents, standardCents);
  return incomeCents && question.intent !== "claim" ? onIncome(incomeCents, enquiry, tags) : undefined;
}
