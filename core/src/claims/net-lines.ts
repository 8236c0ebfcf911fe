// What each item on a receipt cost once its own discounts are taken off.
import { sumCents } from "../money";
import type { LineItem } from "../schemas/document";

const SURCHARGE_WORD = /^(shipping|delivery|postage|freight|handling|surcharge)$/;
const SURCHARGE_FILLER =
  /^(and|standard|express|flat|rate|home|card|credit|debit|visa|mastercard|amex|eftpos|payment|fees?|charges?)$/;
const MAY_BE_SURCHARGE = /shipping|delivery|postage|freight|handling|surcharge/i;
/** Words of a discount's line that say nothing of which item it is for. */
const DISCOUNT_WORD =
  /^(discount|void|voided|promo|promotion|saving|less|off|sale|special|item|member|price|offer|deal|markdown|clearance|rebate|instant|bonu|free|buy|get|save|and|for|the|with|you|your|was|now|all|staff|trade|team|loyalty|reward|senior|student|coupon|voucher|credit|store|online)$/;

/** A gift card pays for the purchase, and makes it no cheaper. */
const PAYMENT = /\b(gift ?(card|voucher|cert\w*)|e-?gift|store credit|deposit|(amount|already) paid)\b/i;
const BASKET_WORDS =
  /\b(order|basket|cart|purchase|entire|whole|all items|everything|store-?wide|site-?wide|total|transaction|subtotal|bill|invoice|spend|code)\b/i;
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

const stemsOf = (line: LineItem) => wordsOf(line).map((word) => word.replace(/s$/, ""));

/** The item that has most of the discount's own words, the nearest first, and whether it has them all. */
function namedItem(discount: LineItem, above: LineItem[]): { item?: LineItem; isExact: boolean } {
  const names = stemsOf(discount).filter((word) => !DISCOUNT_WORD.test(word));
  const counts = above.map((item) => names.filter((name) => stemsOf(item).includes(name)).length);
  const most = Math.max(0, ...counts);
  if (most > 0) return { item: above[counts.lastIndexOf(most)], isExact: most === names.length };
  const cancels = /void|cancel/i.test(discount.description);
  const item = above.findLast((item) => cancels && item.amountCents === -discount.amountCents);
  return { item, isExact: item !== undefined };
}

/** Whether it is the percentage that it prints of this amount. */
function isPercentageOf({ description, amountCents }: LineItem, cents: number): boolean {
  const percent = /(\d+(?:\.\d+)?) ?%/.exec(description)?.[1];
  return percent !== undefined && Math.abs((cents * Number(percent)) / 100 + amountCents) <= ROUNDING_CENTS;
}

type Amounts = Map<string, number>;

interface Placing {
  /** Missing when the whole basket shares it. */
  item?: LineItem;
  isGuess?: boolean;
}

/**
 * A discount belongs to the item that it names, or else to the one above it, unless its words or place say otherwise.
 * `amounts` holds the items so far, less their discounts so far.
 */
function placing(discount: LineItem, above: LineItem[], amounts: Amounts, basketCents: number[]): Placing {
  const previous = above.at(-1);
  const named = namedItem(discount, above);
  if (named.isExact || !previous) return { item: named.item };
  if (discount.wholeBasket === false) return { item: previous };
  const isPercentageOfItem = ({ id, amountCents }: LineItem) =>
    [amountCents, amounts.get(id) ?? 0].some((cents) => isPercentageOf(discount, cents));
  if (!discount.wholeBasket && isPercentageOfItem(previous)) return { item: previous };

  const { description } = discount;
  if (basketCents.some((cents) => isPercentageOf(discount, cents)) || BASKET_WORDS.test(description)) return {};
  const item = named.item ?? above.findLast(isPercentageOfItem);
  if (item) return { item };
  if (discount.wholeBasket || MAY_BE_SURCHARGE.test(description) || -discount.amountCents > previous.amountCents)
    return {};
  return { item: previous, isGuess: above.length > 1 && EITHER_WORDS.test(description) };
}

function workOut(lineItems: LineItem[]) {
  const amounts: Amounts = new Map();
  const unclearDiscounts: LineItem[] = [];
  const items = new Set(lineItems.filter(isItem));
  const listedCents = sumCents([...items].map((item) => item.amountCents));
  let discountedCents = listedCents;
  const above: LineItem[] = [];
  for (const line of lineItems) {
    if (items.has(line)) {
      above.push(line);
      amounts.set(line.id, line.amountCents);
    } else if (line.amountCents < 0 && !isPayment(line)) {
      const { item, isGuess } = placing(line, above.slice(-LOOK_BACK), amounts, [listedCents, discountedCents]);
      const net = (amounts.get(item?.id ?? "") ?? 0) + line.amountCents;
      if (item && net >= 0) amounts.set(item.id, net);
      if (isGuess && above.length === items.size) unclearDiscounts.push(line);
      discountedCents += line.amountCents;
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
