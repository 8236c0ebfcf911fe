import { sumCents } from "@tax-receipts/core";
import type { Line } from "../text/lines";
import { best } from "../text/words";
import { sizeOf, withRole, type MoneyEntry } from "./entries";
import { readLabel, type Role } from "./labels";
import { isGstOf } from "./total-checks";

const SUM_WORDS = ["total", "amount", "price", "charges"] as const;
const OFFER_WORDS = ["discount", "reduction"] as const;
/** Nobody paid for a voucher for 10% or 4c a litre, or one that the shop gave away. */
const FREE_VOUCHER = /\d ?(?:%|c\/l|cpl)|fuel|(?:loyalty|welcome|birthday|member|staff) voucher/i;
const SAVING = /\bsav(?:e|ed|ings?)\b/i;
const TAX_TABLE_LINES = 6;
/** No common sales tax is a larger part of the total. */
const MAX_TAX_SHARE = 0.22;

function isTaxTableHeading({ text, isExact }: Line): boolean {
  if (!/summ|anal|break/i.test(text)) return false;
  const { concepts } = readLabel(text, isExact);
  return concepts.has("summary") && concepts.has("tax");
}

/** Where no label says "total", it is the line that the items above add up to, or a bare amount at the head of them. */
function withUnnamedTotal(entries: MoneyEntry[]): MoneyEntry[] {
  if (withRole(entries, "total", "due", "newCharges").length) return entries;
  const items = withRole(entries, "item", "discount").filter(({ isInProse }) => !isInProse);
  const [first, ...rest] = items;
  const isHeadline = !!first && !first.labelCells.length && first.cents === sumCents(rest.map(({ cents }) => cents));
  let running = 0;
  const sums = items.filter(({ cents }, index) => (running += cents) === 2 * cents && index > 1);
  // One item may cost as much as those before it by chance, but then a payment or subtotal counts it too.
  const isCounted = withRole(entries, "payment", "subtotal").some(({ cents }) => cents === running);
  const total = isHeadline ? first : isCounted ? undefined : sums.at(-1);
  return entries.map((entry) => (entry === total ? { ...entry, role: "total", isPlain: false } : entry));
}

/** A garbled or displaced label hides a total, but not that it is the amount above plus the tax in between. */
function withSummedTotal(entries: MoneyEntry[]): MoneyEntry[] {
  const firm = entries.filter(({ isGuess, isInProse, cents }) => !isGuess && !isInProse && cents > 0);
  const largestNamed = best(withRole(firm, "total", "due", "newCharges", "payment"), sizeOf);
  const total = firm.findLast((sum, index) => {
    const [net, tax] = [firm[index - 2], firm[index - 1]];
    if (!net || !tax || net.cents + tax.cents !== sum.cents || tax.cents > sum.cents * MAX_TAX_SHARE) return false;
    const isAmongSums = [net, tax].some(({ role }) => role === "subtotal" || role === "tax");
    return isAmongSums && ["item", "tax", "subtotal"].includes(sum.role) && sum.cents > (largestNamed?.cents ?? 0);
  });
  return entries.map((entry) => (entry === total ? { ...entry, role: "total", isPlain: false } : entry));
}

/** Corrects the roles that a label alone gets wrong, by each amount's size and place. */
export function withSettledRoles(lines: Line[], entries: MoneyEntry[]): MoneyEntry[] {
  const priced = entries.filter(({ isGuess }) => !isGuess);
  const sums = withRole(entries, "total", "subtotal", "newCharges", "due", "payment");
  const taxes = withRole(entries, "tax").slice(0, TAX_TABLE_LINES);
  const largest = sizeOf(best(sums, sizeOf) ?? { cents: 0 });
  const namedWithoutTax = new Set(sums.filter(({ concepts }) => !concepts.has("tax")).map(({ cents }) => cents));
  const firstSumAt = sums.find(({ isPlain }) => isPlain)?.at ?? Infinity;
  const lastTotal = withRole(entries, "total").findLast(({ isPlain, concepts }) => isPlain && !concepts.has("tax"));
  const lastTotalAt = lastTotal?.at ?? Infinity;
  const firstItem = entries.find(({ role, isInProse }) => role === "item" && !isInProse);
  const named = withRole(entries, "total", "due", "newCharges").filter(
    (entry) => entry.isPlain && sizeOf(entry) > largest * MAX_TAX_SHARE,
  );
  const hasTotal = named.some(({ role }) => role !== "due");
  const largestDue = sizeOf(best(named, sizeOf) ?? { cents: 0 });
  const taxTableAts = new Set(
    lines.flatMap((line, at) =>
      isTaxTableHeading(line) ? Array.from({ length: TAX_TABLE_LINES + 1 }, (_, step) => at + step) : [],
    ),
  );

  const itemsCents = sumCents(withRole(entries, "item", "discount").map(({ cents }) => cents));
  const hasPurchase = withRole(entries, "item").some(({ cents }) => cents > 0);

  function settle(entry: MoneyEntry): Role {
    const { role, concepts, cents, at } = entry;
    if (taxTableAts.has(at) && entry.columns.length > 1) return "tax";
    // A remark on tax does not make the largest sum a tax: "Total due (not registered for GST)".
    const isRemark = role === "tax" && !entry.isPlain && !entry.isInProse && concepts.has("total");
    if (isRemark && cents >= largest && cents >= itemsCents) return "total";
    // "Total incl. GST" names the total on one receipt and the tax on another.
    if ((role === "total" || role === "newCharges") && concepts.has("tax") && !namedWithoutTax.has(cents)) {
      const namesSum =
        SUM_WORDS.some((concept) => concepts.has(concept)) || taxes.some((tax) => isGstOf(sizeOf(tax), sizeOf(entry)));
      return namesSum && sizeOf(entry) > largest * MAX_TAX_SHARE ? role : "tax";
    }
    const opensWithGst = role === "item" && /^\W*gst\b/i.test(entry.line.text) && !concepts.has("excluding");
    if (opensWithGst && (at > firstSumAt || isGstOf(sizeOf(entry), largest))) return "tax";
    // Rounding is a few cents. More than that is the rounded sum, or an adjustment to a bill.
    if (role === "rounding" && [cents, ...entry.alternatives].every((reading) => Math.abs(reading) >= 100)) {
      return /r(?:ou)?nd/i.test(entry.line.text) ? "subtotal" : "item";
    }
    // A gift card or voucher that is taken off is payment, wherever it stands.
    const isOffer = OFFER_WORDS.some((concept) => concepts.has(concept)) || FREE_VOUCHER.test(entry.line.text);
    const isTakenOff = (cents < 0 && hasPurchase) || concepts.has("less");
    const isPrepaid = concepts.has("prepaid") || (concepts.has("card") && concepts.has("applied"));
    if (isPrepaid && isTakenOff && role !== "aside") return isOffer ? "discount" : "prepaid";
    if (role === "aside" && isTakenOff && at < lastTotalAt && SAVING.test(entry.line.text)) return "discount";
    // Among the items, a gift card or a cash book is being bought.
    const isOnShelf = role === "prepaid" || (role === "payment" && !entry.isPlain && firstSumAt < Infinity);
    const isSpent = concepts.has("paid") || concepts.has("tendered") || concepts.has("redeemed");
    if (isOnShelf && at < firstSumAt && !isSpent) return "item";
    // A card slip lists no goods, only the purchase and its surcharge.
    if (role === "payment" && entry === priced[0] && priced[1]?.concepts.has("fee") && named.length) return "item";
    // "Total (3 items)" and "Total fees" are the total when nothing else is, or when only an instalment is due.
    if (role === "subtotal" && concepts.has("total") && (concepts.has("count") || concepts.has("fee"))) {
      return hasTotal || largestDue >= cents ? role : "total";
    }
    if (role === "aside" && at < firstSumAt && /^(?:qty|quantity)\W*\d/i.test(entry.labelCells.join(" ")))
      return "item";
    // Under the items and their total, the same amount again is its payment, whatever the card is called.
    const repeatsTotal = role === "item" && !entry.isInProse && cents === lastTotal?.cents && at > lastTotalAt;
    if (repeatsTotal && at <= lastTotalAt + 2 && (firstItem?.at ?? Infinity) < lastTotalAt) return "payment";
    // Below the total, a "fleet card" is no longer something on the shelf.
    if (role === "item" && at > lastTotalAt && !entry.isInProse && !concepts.has("fee")) {
      if (concepts.has("change")) return "change";
      const isPaidByOthers = cents < 0 && at === lastTotalAt + 1 && !concepts.has("reduction");
      if (concepts.has("prepaid") || isPaidByOthers) return "prepaid";
      if (concepts.has("card") && namedWithoutTax.has(cents)) return "payment";
    }
    return role;
  }
  return withUnnamedTotal(withSummedTotal(entries.map((entry) => ({ ...entry, role: settle(entry) }))));
}
