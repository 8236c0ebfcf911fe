import words from "../../../data/document-kinds.json";
import { claim, heading, label, type Line, mention, stamp, title } from "./wording";

/** What speaks for a purchase. Every other kind must get past these. */
export interface PurchaseSigns {
  /** It calls itself an invoice, a receipt or an order confirmation. */
  isTitled: boolean;
  /** It does so in a heading, and not only before a number. */
  isHeaded: boolean;
  /** It thanks the buyer, or has an invoice or order number. */
  isOrdered: boolean;
  /** It says in words that money was paid. */
  isPaid: boolean;
  /** It lists an amount against cash or a card. */
  isTendered: boolean;
  /** It has a line for its total. */
  hasTotal: boolean;
}

const { purchase } = words;
const isPurchaseTitle = title(purchase.titles);
const isPurchaseHeading = heading([...purchase.titles, "tax invoice .*"]);
const ORDER_TESTS = [claim(purchase.claims), mention(purchase.numbers)];
const PAID_TESTS = [label(purchase.paidLabels), stamp(purchase.paidStamps), claim(purchase.paidClaims)];
/** "Can be paid by card" and "must be paid in full" are terms. */
const YET_TO_PAY = /\bbe paid\b|\bdeposit\b/;

export const saysPaid = (line: Line) => !YET_TO_PAY.test(line.text) && PAID_TESTS.some((test) => test(line));
export const statesTotal = label(purchase.totals);
const namesTender = label(purchase.tenders);
const isAboutTender = mention(purchase.notTenders);
export const isTender = (line: Line) => namesTender(line) && !isAboutTender(line);

export const findPurchaseSigns = (lines: Line[]): PurchaseSigns => ({
  isTitled: lines.some(isPurchaseTitle),
  isHeaded: lines.some(isPurchaseHeading),
  isOrdered: ORDER_TESTS.some((test) => lines.some(test)),
  isPaid: lines.some(saysPaid),
  isTendered: lines.some(isTender),
  hasTotal: lines.some(statesTotal),
});
