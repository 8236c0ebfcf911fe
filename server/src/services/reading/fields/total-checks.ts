import { sumCents } from "@tax-receipts/core";
import { sizeOf, withRole, type Entry } from "./entries";

const MAX_STEPS = 7;
const MAX_PAYMENTS = 6;
const MAX_ROUNDING_CENTS = 4;
const SUM_ROLES = ["subtotal", "total", "newCharges", "due", "payment"];

/** What a line under a subtotal may do to it. Tax may be in it already, and OCR may have lost a minus. */
function effectsOf(entry: Entry): number[] {
  const size = sizeOf(entry);
  if (entry.isGuess || entry.isInProse) return [0];
  if (entry.role === "rounding") return [0, size, -size];
  if (entry.role === "discount") return [0, -size];
  if (entry.role === "tax") return [0, size];
  return entry.role === "item" ? [0, entry.cents] : [0];
}

/** Pairs of sums where the later is the earlier with the tax, fees, discounts and rounding printed between them. */
export function findSteps(entries: Entry[]): { from: number; to: number }[] {
  return entries.flatMap((start, index) => {
    if (!SUM_ROLES.includes(start.role) || start.concepts.has("cash") || !start.cents) return [];
    const from = sizeOf(start);
    let reachable = [from];
    for (const entry of entries.slice(index + 1, index + 1 + MAX_STEPS)) {
      const to = sizeOf(entry);
      const isRounded = entry.role === "total" && to % 5 === 0 && Math.abs(to - from) <= MAX_ROUNDING_CENTS;
      if (SUM_ROLES.includes(entry.role) && to && to !== from && (isRounded || reachable.includes(to)))
        return [{ from, to }];
      if (["payment", "prepaid", "change"].includes(entry.role) && to !== from) break;
      reachable = [...new Set(effectsOf(entry).flatMap((effect) => reachable.map((sum) => sum + effect)))];
    }
    return [];
  });
}

/** What the payments come to, less change and cash out. A card slip repeats a payment, so each reading is kept. */
export function paidAmounts(entries: Entry[]): Set<number> {
  const sizes = (...roles: Entry["role"][]) =>
    withRole(entries, ...roles)
      .map(sizeOf)
      .filter(Boolean)
      .slice(0, MAX_PAYMENTS);
  const payments = sizes("payment", "prepaid");
  const [change = 0] = sizes("change");
  const [cashOut = 0] = sizes("cashOut");
  const handedOver = [...sizes("payment"), ...payments.map((_, index) => sumCents(payments.slice(0, index + 1)))];
  const backs = change || cashOut ? [change, cashOut, change + cashOut].filter(Boolean) : [0];
  return new Set(handedOver.flatMap((paid) => backs.map((back) => paid - back)).filter((cents) => cents > 0));
}

/** GST is an eleventh of a price that includes it. Tills that round it line by line may be a cent or two out. */
export const isGstOf = (gstCents: number, totalCents: number) =>
  gstCents > 0 && Math.abs(gstCents - totalCents / 11) < 1.6;

/** A tax line agrees with the total: as GST at the Australian rate, or as a net amount and its tax side by side. */
export function taxAgrees(taxes: Entry[], totalCents: number): boolean {
  return taxes.some(
    (tax) =>
      isGstOf(sizeOf(tax), totalCents) || (tax.columns.length > 1 && sumCents(tax.columns.slice(-2)) === totalCents),
  );
}
