// What each item on a receipt cost once its own discounts are taken off.
import type { LineItem } from "../schemas/document";

const SURCHARGE_WORD = /^(shipping|delivery|postage|freight|handling|surcharge)$/;
const SURCHARGE_FILLER =
  /^(and|standard|express|flat|rate|home|card|credit|debit|visa|mastercard|amex|eftpos|payment|fees?|charges?)$/;
const DISCOUNT_WORD = /^(discount|void|voided|promo|promotion|saving|savings|less|off|sale|special|item|member|price)$/;

/** How far up the receipt a discount's item is looked for. */
const LOOK_BACK = 50;

const wordsOf = ({ description }: LineItem): string[] => description.toLowerCase().match(/[a-z]{3,}/g) ?? [];

/** A charge for the whole order. "Freight handling course" is not one. */
function isSurcharge(line: LineItem): boolean {
  const words = wordsOf(line).filter((word) => !SURCHARGE_FILLER.test(word));
  return words.length > 0 && words.every((word) => SURCHARGE_WORD.test(word));
}

/** The item that a discount names or cancels, or else the one above it. Below the last item it is the whole basket's. */
function discountedItem(discount: LineItem, above: LineItem[], isBelowLast: boolean): LineItem | undefined {
  const names = wordsOf(discount).filter((word) => !DISCOUNT_WORD.test(word));
  return (
    above.findLast((item) => names.length > 0 && names.every((name) => wordsOf(item).includes(name))) ??
    above.findLast((item) => item.amountCents === -discount.amountCents && /void|cancel/i.test(discount.description)) ??
    (isBelowLast ? undefined : above.at(-1))
  );
}

/** By line id. Surcharges and whole-basket discounts are left out, so that every item takes a share of them. */
export function netAmounts(lineItems: LineItem[]): Map<string, number> {
  const items = new Set(lineItems.filter((line) => line.amountCents > 0 && !isSurcharge(line)));
  const amounts = new Map<string, number>();
  const above: LineItem[] = [];
  for (const line of lineItems) {
    if (items.has(line)) {
      above.push(line);
      amounts.set(line.id, line.amountCents);
    } else if (line.amountCents < 0) {
      const id = discountedItem(line, above.slice(-LOOK_BACK), above.length === items.size)?.id ?? "";
      const net = (amounts.get(id) ?? 0) + line.amountCents;
      if (net >= 0) amounts.set(id, net);
    }
  }
  return amounts;
}
