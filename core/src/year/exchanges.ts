// An exchange is a purchase that is partly paid for by handing back an earlier one.
import { sumCents } from "../money";
import type { Document, LineItem } from "../schemas/document";

const RETURN_WORD = /\b(return|refund|exchange)(ed|d)?\b/i;

export const isHandedBack = (line: LineItem) => line.amountCents < 0 && RETURN_WORD.test(line.description);

/** The part that is a refund. */
export function handedBack(exchange: Document): Document {
  const lineItems = exchange.lineItems.filter(isHandedBack);
  return { ...exchange, lineItems, totalCents: -sumCents(lineItems.map((line) => line.amountCents)) };
}

/** The part that is a purchase, at its whole price. */
export const takenAway = (exchange: Document): Document => ({
  ...exchange,
  lineItems: exchange.lineItems.filter((line) => !isHandedBack(line)),
  totalCents: (exchange.totalCents ?? 0) + (handedBack(exchange).totalCents ?? 0),
});
