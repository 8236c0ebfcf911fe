// What each item on a receipt cost once its own discounts are taken off.
import { sumCents } from "../money";
import type { LineItem } from "../schemas/document";

const SURCHARGE_WORD = /^(shipping|delivery|postage|freight|handling|surcharge)$/;
const SURCHARGE_FILLER =
  /^(and|standard|express|flat|rate|home|card|credit|debit|visa|mastercard|amex|eftpos|payment|fees?|charges?)$/;
const MAY_BE_SURCHARGE = /shipping|delivery|postage|freight|handling|surcharge/i;
const DISCOUNT_WORD = /^(discount|void|voided|promo|promotion|saving|savings|less|off|sale|special|item|member|price)$/;

/** A gift card pays for the purchase, and makes it no cheaper. */
const PAYMENT = /\b(gift ?(card|voucher|cert\w*)|e-?gift|store credit|deposit|(amount|already) paid)\b/i;
const BASKET_WORDS = /\b(order|basket|cart|entire|everything|store-?wide|site-?wide|total|transaction|spend|code)\b/i;
/** Discounts that some shops give on one item and others on all. */
const EITHER_WORDS = /\b(staff|team|trade|member\w*|loyalty|rewards?|seniors?|student|coupon|voucher)\b/i;

/** How far up the receipt a discount's item is looked for. */
const LOOK_BACK = 50;
const ROUNDING_CENTS = 2;

const wordsOf = ({ description }: LineItem): string[] => description.toLowerCase().match(/[a-z]{3,}/g) ?? [];

/** A charge for the whole order. "Freight handling course" is not one. */
function isSurcharge(line: LineItem): boolean {
  if (!MAY_BE_SURCHARGE.test(line.description)) return false;
  const words = wordsOf(line).filter((word) => !SURCHARGE_FILLER.test(word));
  return words.length > 0 && words.every((word) => SURCHARGE_WORD.test(word));
}

export const isItem = (line: LineItem) => line.amountCents > 0 && !isSurcharge(line);

export const isPayment = (line: LineItem) => line.amountCents < 0 && PAYMENT.test(line.description);

function namedItem(discount: LineItem, above: LineItem[]): LineItem | undefined {
  const names = wordsOf(discount).filter((word) => !DISCOUNT_WORD.test(word));
  const cancels = /void|cancel/i.test(discount.description);
  return (
    above.findLast((item) => names.length > 0 && names.every((name) => wordsOf(item).includes(name))) ??
    above.findLast((item) => cancels && item.amountCents === -discount.amountCents)
  );
}

/** Whether it is the percentage that it prints of this amount. */
function isPercentageOf({ description, amountCents }: LineItem, cents: number): boolean {
  const percent = /(\d+(?:\.\d+)?) ?%/.exec(description)?.[1];
  return percent !== undefined && Math.abs((cents * Number(percent)) / 100 + amountCents) <= ROUNDING_CENTS;
}

interface Placing {
  /** Missing when the whole basket shares it. */
  item?: LineItem;
  isGuess?: boolean;
}

/** A discount belongs to the item that it names, or else to the one above it, unless its words or place say otherwise. */
function placing(discount: LineItem, above: LineItem[], basketCents: number, isBelowLast: boolean): Placing {
  const previous = above.at(-1);
  const named = namedItem(discount, above);
  if (named || !previous) return { item: named };
  if (discount.wholeBasket !== undefined) return discount.wholeBasket ? {} : { item: previous };
  if (isPercentageOf(discount, previous.amountCents)) return { item: previous };
  if (isPercentageOf(discount, basketCents) || BASKET_WORDS.test(discount.description)) return {};
  if (-discount.amountCents > previous.amountCents) return {};
  return { item: previous, isGuess: isBelowLast && above.length > 1 && EITHER_WORDS.test(discount.description) };
}

function workOut(lineItems: LineItem[]) {
  const amounts = new Map<string, number>();
  const unclearDiscounts: LineItem[] = [];
  const items = new Set(lineItems.filter(isItem));
  const basketCents = sumCents([...items].map((item) => item.amountCents));
  const above: LineItem[] = [];
  for (const line of lineItems) {
    if (items.has(line)) {
      above.push(line);
      amounts.set(line.id, line.amountCents);
    } else if (line.amountCents < 0 && !isPayment(line)) {
      const { item, isGuess } = placing(line, above.slice(-LOOK_BACK), basketCents, above.length === items.size);
      const net = (amounts.get(item?.id ?? "") ?? 0) + line.amountCents;
      if (item && net >= 0) amounts.set(item.id, net);
      if (isGuess) unclearDiscounts.push(line);
    }
  }
  return { amounts, unclearDiscounts };
}

const workedOut = new WeakMap<LineItem[], ReturnType<typeof workOut>>();

/** `amounts` is by line id. Surcharges and whole-basket discounts are left out, so that every item takes a share. */
export function netLines(lineItems: LineItem[]) {
  let result = workedOut.get(lineItems);
  if (!result) workedOut.set(lineItems, (result = workOut(lineItems)));
  return result;
}
