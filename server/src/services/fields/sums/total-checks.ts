import { sumCents } from "@tax-receipts/core";
import { best } from "../text/words";
import { sizeOf, withRole, type MoneyEntry } from "./entries";
import type { Charge } from "./item-sums";
import { LABEL_WEIGHTS, type Candidate } from "./total-candidates";

const MAX_STEPS = 7;
const MAX_PAYMENTS = 6;
const MAX_ROUNDING_CENTS = 4;
const SUGGESTED_TIP = /\d ?%.*(?:tip|grat)|(?:tip|grat).*\d ?%|suggest/i;
const SUM_ROLES = ["subtotal", "total", "newCharges", "due", "payment"];

/** What a line under a subtotal may do to it. Tax may be in it already, and OCR may have lost a minus. */
function effectsOf(entry: MoneyEntry): number[] {
  const size = sizeOf(entry);
  if (entry.isInProse) return [0];
  if (entry.role === "rounding") return [0, size, -size];
  if (entry.role === "discount") return [0, -size];
  if (entry.role === "tax") return [0, size];
  return entry.role === "item" ? [0, entry.cents] : [0];
}

/** Pairs of sums where the later is the earlier with the tax, fees, discounts and rounding printed between them. */
export function findSteps(entries: MoneyEntry[]): { from: number; to: number }[] {
  return entries.flatMap((start, index) => {
    // Just above the tax stands the subtotal, whatever it is called.
    const isAboveTax =
      (start.role === "item" || start.concepts.has("count")) && entries[index + 1]?.concepts.has("tax");
    if (!(SUM_ROLES.includes(start.role) || isAboveTax) || start.concepts.has("cash") || !start.cents) return [];
    const from = sizeOf(start);
    let [reachable, previous] = [[from], start];
    for (const entry of entries.slice(index + 1, index + 1 + MAX_STEPS)) {
      const to = sizeOf(entry);
      const isRounded = entry.role === "total" && to % 5 === 0 && Math.abs(to - from) <= MAX_ROUNDING_CENTS;
      const isSum = SUM_ROLES.includes(entry.role) || (entry.role === "item" && previous.role === "rounding");
      previous = entry;
      if (isSum && to && to !== from && (isRounded || reachable.includes(to))) return [{ from, to }];
      if (["payment", "prepaid", "change"].includes(entry.role) && to !== from) break;
      // What a bill adds to its new charges is owed from before.
      if (start.role === "newCharges" && entry.role === "item") break;
      reachable = [...new Set(effectsOf(entry).flatMap((effect) => reachable.map((sum) => sum + effect)))];
    }
    return [];
  });
}

/** What the payments come to, less change and cash out. A card slip repeats a payment, so each reading is kept. */
export function paidAmounts(entries: MoneyEntry[]): Set<number> {
  const sizes = (...roles: MoneyEntry["role"][]) =>
    withRole(entries, ...roles)
      .map(sizeOf)
      .filter(Boolean)
      .slice(0, MAX_PAYMENTS);
  const payments = sizes("payment", "prepaid");
  // Change that lost its decimal point is still change.
  const change = sizes("change")[0] ?? sizeOf(entries.find(({ role }) => role === "change") ?? { cents: 0 });
  const [cashOut = 0] = sizes("cashOut");
  const handedOver = [...sizes("payment"), ...payments.map((_, index) => sumCents(payments.slice(0, index + 1)))];
  const backs = [change, change + cashOut];
  return new Set(handedOver.flatMap((paid) => backs.map((back) => paid - back)).filter((cents) => cents > 0));
}

/** GST is an eleventh of a price that includes it. Tills that round it line by line may be a cent or two out. */
export const isGstOf = (gstCents: number, totalCents: number) =>
  gstCents > 0 && Math.abs(gstCents - totalCents / 11) < 1.6;

/** A tax line agrees with the total: as GST at the Australian rate, or as a net amount and its tax side by side. */
export function taxAgrees(taxes: MoneyEntry[], totalCents: number): boolean {
  return taxes.some(
    (tax) =>
      isGstOf(sizeOf(tax), totalCents) || (tax.columns.length > 1 && sumCents(tax.columns.slice(-2)) === totalCents),
  );
}

/** The amount is another candidate plus change, cash out or arrears, or less a gift card. None changes what the goods cost. */
export function isAfterOtherMoney(
  entries: MoneyEntry[],
  { cents, entries: printed }: Candidate,
  candidates: Candidate[],
): boolean {
  const firstAt = best(printed, ({ at }) => -at)?.at ?? 0;
  const above = entries.filter(({ at }) => at < firstAt);
  const isCost = (sums: number[], minWeight: number) =>
    candidates.some((other) => other.cents !== cents && other.weight >= minWeight && sums.includes(other.cents));
  const arrears = withRole(above, "aside").filter(({ concepts }) => concepts.has("due") || concepts.has("balance"));
  const prepayments = withRole(above, "prepaid").map(sizeOf);
  const lessHandedBack = withRole(entries, "cashOut", "change").map((entry) => cents - sizeOf(entry));
  const plusPrepaid = [...prepayments, sumCents(prepayments)].map((prepaid) => cents + prepaid);
  const lessArrears = arrears.map((entry) => cents - entry.cents);
  // What the payments come to, after change, is the cost even if the change happens to reach another sum.
  const wasHandedOver = !paidAmounts(entries).has(cents) || withRole(entries, "cashOut").length > 0;
  return (
    (wasHandedOver && isCost(lessHandedBack, LABEL_WEIGHTS.subtotal)) ||
    (printed[0]?.role !== "newCharges" && isCost(plusPrepaid, LABEL_WEIGHTS.subtotal)) ||
    isCost(lessArrears, LABEL_WEIGHTS.due)
  );
}

/** The true total may be misread: a fee, rounding or larger total below this one is unexplained, or a gift card or cash out above. */
export function hasLooseEnd(
  entries: MoneyEntry[],
  { cents, entries: printed }: Candidate,
  charges: Charge[] = [],
): boolean {
  const lastAt = best(printed, ({ at }) => at)?.at ?? 0;
  const cashOut = sizeOf(withRole(entries, "cashOut")[0] ?? { cents: 0 });
  const counted = new Set(charges.map(({ entry }) => entry));
  const isLoose = (entry: MoneyEntry) => {
    if (entry.role === "prepaid") return printed.every(({ at }) => at > entry.at);
    if (entry.role === "cashOut") return !counted.size && printed.every(({ at }) => at > entry.at);
    if (entry.at <= lastAt || counted.has(entry)) return false;
    if (entry.role === "rounding") return cents % 5 !== 0;
    if (entry.role === "item")
      return entry.concepts.has("fee") && sizeOf(entry) < cents && !SUGGESTED_TIP.test(entry.line.text);
    // Once the items add up, a "Safety net total" further down is something else.
    const isTotal = ["total", "due"].includes(entry.role) && (entry.isPlain || !counted.size);
    return isTotal && sizeOf(entry) > cents && sizeOf(entry) !== cents + cashOut;
  };
  return entries.some((entry) => entry.cents !== 0 && !entry.isInProse && isLoose(entry));
}
