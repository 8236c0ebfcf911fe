import type { Line } from "../text/lines";
import { best } from "../text/words";
import { sizeOf, withRole, type Entry } from "./entries";
import { readLabel, type Role } from "./labels";
import { isGstOf } from "./total-checks";

const SUM_WORDS = ["total", "amount", "price", "charges"] as const;
const TAX_TABLE_LINES = 6;
/** No common sales tax is a larger part of the total. */
const MAX_TAX_SHARE = 0.22;

function isTaxTableHeading({ text, isExact }: Line): boolean {
  if (!/summ|anal|break/i.test(text)) return false;
  const { concepts } = readLabel(text, isExact);
  return concepts.has("summary") && concepts.has("tax");
}

/** Corrects the roles that a label alone gets wrong, by each amount's size and place. */
export function withSettledRoles(lines: Line[], entries: Entry[]): Entry[] {
  const sums = withRole(entries, "total", "subtotal", "newCharges", "due", "payment");
  const largest = sizeOf(best(sums, sizeOf) ?? { cents: 0 });
  const namedWithoutTax = new Set(sums.filter(({ concepts }) => !concepts.has("tax")).map(({ cents }) => cents));
  const firstSumAt = sums.find(({ isPlain }) => isPlain)?.at ?? Infinity;
  const lastTotalAt =
    withRole(entries, "total").findLast(({ isPlain, concepts }) => isPlain && !concepts.has("tax"))?.at ?? Infinity;
  const hasTotal = withRole(entries, "total", "due", "newCharges").some(
    (entry) => entry.isPlain && sizeOf(entry) > largest * MAX_TAX_SHARE,
  );
  const taxTableAts = new Set(
    lines.flatMap((line, at) =>
      isTaxTableHeading(line) ? Array.from({ length: TAX_TABLE_LINES + 1 }, (_, step) => at + step) : [],
    ),
  );

  function settle(entry: Entry): Role {
    const { role, concepts, cents, at } = entry;
    if (taxTableAts.has(at) && entry.columns.length > 1) return "tax";
    // "Total incl. GST" names the total on one receipt and the tax on another.
    if ((role === "total" || role === "newCharges") && concepts.has("tax") && !namedWithoutTax.has(cents)) {
      const namesSum = SUM_WORDS.some((concept) => concepts.has(concept));
      return namesSum && sizeOf(entry) > largest * MAX_TAX_SHARE ? role : "tax";
    }
    const opensWithGst = role === "item" && /^\W*gst\b/i.test(entry.line.text) && !concepts.has("excluding");
    if (opensWithGst && (at > firstSumAt || isGstOf(sizeOf(entry), largest))) return "tax";
    // Rounding is a few cents. More than that is the rounded sum, or an adjustment to a bill.
    if (role === "rounding" && [cents, ...entry.alternatives].every((reading) => Math.abs(reading) >= 100)) {
      return /r(?:ou)?nd/i.test(entry.line.text) ? "subtotal" : "item";
    }
    // Among the items, a gift card or a cash book is being bought, and a voucher is a discount.
    const isOnShelf = role === "prepaid" || (role === "payment" && !entry.isPlain && firstSumAt < Infinity);
    if (isOnShelf && at < firstSumAt && !concepts.has("paid")) return "item";
    // "Total (3 items)" and "Total fees" are the total when nothing else is.
    if (role === "subtotal" && !hasTotal && concepts.has("total") && (concepts.has("count") || concepts.has("fee")))
      return "total";
    // Below the total, a "fleet card" is no longer something on the shelf.
    if (role === "item" && at > lastTotalAt && !entry.isInProse && !concepts.has("fee")) {
      if (concepts.has("change")) return "change";
      if (concepts.has("prepaid")) return "prepaid";
      if (concepts.has("card") && namedWithoutTax.has(cents)) return "payment";
    }
    return role;
  }
  return entries.map((entry) => ({ ...entry, role: settle(entry) }));
}
