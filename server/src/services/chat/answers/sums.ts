// What a claim comes to, from the numbers in the question. The caller has checked that it can be claimed.
import {
  carKmLimit,
  declineSchedule,
  formatDate,
  fyOf,
  fySpan,
  fyStart,
  homeRate,
  isOverInstantLimit,
  laundryRate,
  percentOf,
  ratesFor,
} from "@tax-receipts/core";
import { dollars, rateSentence } from "../figures";
import { passageFor } from "../guide";
import { calendarDate, type Quantities, type Quantity, timesInYear } from "../understanding/quantities";
import { tagsOf } from "../understanding/question";
import { isDear, judgementOf, lifeInWords } from "./claim";
import { type Enquiry, type Reply, stated, unsure } from "./reply";

const HOURS_IN_A_LONG_DAY = 14;
const KM_IN_A_LONG_DAY = 500;
const WHOLE_YEAR = { weeks: 52, months: 12 };

const counted = (count: number) => count.toLocaleString("en-AU", { maximumFractionDigits: 2 });

/** The year's count. When the question doesn't say for how long, the count for one period, with words that say so. */
function tally({ count, per }: Quantity, quantities: Quantities): { total: number; span: string; askBack: string } {
  const times = timesInYear(per, quantities);
  if (times) return { total: count * times, span: "", askBack: "" };
  const days = per === "day" ? quantities.daysPerWeek : undefined;
  const period = days ? "week" : per;
  return { total: count * (days ?? 1), span: ` a ${period}`, askBack: ` For how many ${period}s?` };
}

/** In "40 km, twice a week" the distance is that of one day. */
function eachDay(quantity: Quantity, mostInADay: number, { daysPerWeek, days }: Quantities): Quantity {
  const isDaily = !quantity.per && quantity.count <= mostInADay && Boolean(daysPerWeek ?? days);
  return isDaily ? { ...quantity, per: "day" } : quantity;
}

function forDistance(km: Quantity, { fy, question }: Enquiry, tags: Set<string>): Reply {
  if (tags.has("+utes")) {
    const askBack = "I'm not sure that cents per kilometre applies. Is the vehicle a car, carrying less than a tonne?";
    return unsure(askBack, [{ passage: passageFor("utes") }, { passage: passageFor("cents-per-km") }]);
  }
  const rate = ratesFor(fy)?.carCentsPerKm;
  if (!rate) return unsure(`I don't know what that comes to. ${rateSentence("carCentsPerKm", "kilometre", fy)}`);
  const { total, span, askBack } = tally(eachDay(km, KM_IN_A_LONG_DAY, question.quantities), question.quantities);
  const claimed = Math.min(total, carKmLimit);
  const capped = total > carKmLimit ? " The method stops at that distance; a logbook may give you more." : "";
  const sum = `${dollars(Math.round(claimed * rate))}${span} for ${fySpan(fy)}: ${counted(claimed)} km of work trips at ${rate} cents per kilometre.`;
  const rule = "It goes at D1. Driving between home and your usual workplace doesn't count.";
  return stated(`That comes to ${sum}${capped} ${rule}${askBack}`, passageFor("cents-per-km").source);
}

function forHours(hours: Quantity, { fy, question: { quantities } }: Enquiry): Reply {
  const rate = homeRate(fy);
  if (!rate) return unsure(`I don't know what that comes to, as the method for ${fySpan(fy)} was different.`);
  const { total, span, askBack } = tally(eachDay(hours, HOURS_IN_A_LONG_DAY, quantities), quantities);
  const caveat = rate.isProvisional ? " The ATO has not yet confirmed that rate for this year." : "";
  const sum = `${dollars(Math.round(total * rate.cents))}${span} for ${fySpan(fy)}: ${counted(total)} hours at ${rate.cents} cents.`;
  const rule =
    "It goes at D5, and covers power, internet, phone and stationery. You need a record of your actual hours.";
  return stated(`That comes to ${sum}${caveat} ${rule}${askBack}`, passageFor("fixed-rate").source);
}

function forLaundry(loads: Quantity, { fy, question }: Enquiry): Reply {
  const { workLoadCents, mixedLoadCents } = laundryRate(fy);
  const isMixed = question.cues.includes("mixedLoad");
  const { total, span, askBack } = tally(loads, question.quantities);
  const basis = isMixed
    ? `mixed loads at ${mixedLoadCents} cents`
    : `loads of only work clothes at ${dollars(workLoadCents)}`;
  const sum = `${dollars(Math.round(total * (isMixed ? mixedLoadCents : workLoadCents)))}${span}: ${counted(total)} ${basis}.`;
  const rule =
    "It goes at D3, for a uniform or protective or occupation-specific clothing. Keep a record of your loads.";
  return stated(`That comes to ${sum} ${rule}${askBack}`, passageFor("laundry").source);
}

function loadsIn({ loads, daysPerWeek, days }: Quantities): Quantity | undefined {
  if (loads) return loads.per || !daysPerWeek ? loads : { ...loads, count: loads.count * daysPerWeek, per: "week" };
  if (daysPerWeek) return { count: daysPerWeek, per: "week" };
  return days ? { count: days } : undefined;
}

const shareInWords = (workPct: number | undefined) =>
  workPct === undefined ? "if it is all for work" : `at ${workPct}% work use`;

function forDecline(costCents: number, enquiry: Enquiry): Reply | undefined {
  const { quantities, cues, text } = enquiry.question;
  const { life, role } = judgementOf(enquiry) ?? {};
  if (!life || role === "vehicle") return undefined;
  const firstUsed = quantities.date && calendarDate(quantities.date, enquiry.fy);
  const method = cues.includes("primeCost") ? "prime" : "diminishing";
  const asset = { costCents, lifeYears: life.years, method, firstUsed: firstUsed ?? fyStart(enquiry.fy) } as const;
  const fy = Math.max(enquiry.fy, fyOf(asset.firstUsed));
  const declineCents = declineSchedule(asset, fy).find((year) => year.fy === fy)?.declineCents ?? 0;
  const figure = `${dollars(percentOf(declineCents, quantities.workPct ?? 100))} for ${fySpan(fy)}, ${shareInWords(quantities.workPct)}`;
  const rule = `It cost more than $300, so you depreciate it over ${lifeInWords(life)}, here by ${method === "prime" ? "prime cost" : "diminishing value"}.`;
  const { source } = passageFor("depreciation");
  if (firstUsed) return stated(`That comes to ${figure}, from ${formatDate(firstUsed)}. ${rule}`, source);
  const askBack = /\b(?:whole|full|all) year\b/.test(text)
    ? ""
    : " Less if you started later: on what date did you first use it?";
  return stated(`That comes to ${figure}, if you used it from 1 July. ${rule}${askBack}`, source);
}

function forPrice(price: Quantity, enquiry: Enquiry, claim: Reply | undefined): Reply | undefined {
  const { quantities } = enquiry.question;
  if (isDear(enquiry)) return forDecline(price.count, enquiry);
  const times = timesInYear(price.per, { ...WHOLE_YEAR, ...quantities });
  if (!times) return undefined;
  const costCents = Math.round(price.count * times);
  const span = price.per ? ` over ${counted(times)} ${price.per}s` : "";
  const cents = percentOf(costCents, quantities.workPct ?? 100);
  const basis =
    quantities.workPct === undefined
      ? `${span}, if all of it qualifies`
      : `: ${quantities.workPct}% of ${dollars(costCents)}${span}`;
  // With no share to apply, the conditions are the greater part of the answer.
  const rule =
    quantities.workPct === undefined && claim ? claim.text : "Keep the receipt, and a record of your work use.";
  return stated(
    `That comes to ${dollars(cents)}${basis}. ${rule}`,
    ...(claim?.sources ?? [passageFor("work-share").source]),
  );
}

/** `claim` is the answer on whether the thing can be claimed, where the question names one. */
export function sumFor(enquiry: Enquiry, claim: Reply | undefined): Reply | undefined {
  const { quantities } = enquiry.question;
  const { km, hours, prices = [], workPct } = quantities;
  const tags = tagsOf(enquiry.question);
  const loads = tags.has("+laundry") || quantities.loads ? loadsIn(quantities) : undefined;
  if (km && tags.has("commute") && !tags.has("workTrip")) return undefined;
  if (km && !tags.has("logbook")) return forDistance(km, enquiry, tags);
  if (hours && (tags.has("atHome") || tags.has("homeRate"))) return forHours(hours, enquiry);
  if (loads) return forLaundry(loads, enquiry);

  if (!claim && enquiry.question.unknownObject) return undefined;
  const [price, other] = prices;
  if (
    !price ||
    (tags.has("saving") && workPct === undefined && !tags.has("repaid")) ||
    tags.has("allowance") ||
    (tags.has("@car-running-costs") && !tags.has("logbook"))
  )
    return undefined;
  if (tags.has("repaid")) {
    const ownCents = other && Math.abs(price.count - other.count);
    const isSimple = ownCents && !judgementOf(enquiry)?.life;
    return isSimple ? forPrice({ count: ownCents }, enquiry, claim) : undefined;
  }
  // With two prices, or with no thing and no share, there is no telling what to work out.
  if (other || (!claim && (workPct === undefined || (!price.per && isOverInstantLimit(price.count))))) return undefined;
  return forPrice(price, enquiry, claim);
}
