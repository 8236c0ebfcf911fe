import { shareOf, sumCents } from "../money";
import type { Deduction } from "../schemas/deduction";
import type { Document } from "../schemas/document";
import { isPayment, netLines } from "./net-lines";

export type Amounts = Pick<Document, "totalCents" | "gstCents" | "foreign" | "lineItems">;

export const CASH_ROUNDING_CENTS = 5;

export const listedCents = ({ lineItems }: Amounts) =>
  sumCents(lineItems.map((line) => (isPayment(line) ? 0 : line.amountCents)));

/** By how much the printed total passes its lines. Zero when the lines only leave out GST. */
export function unlistedCents(receipt: Amounts): number {
  const gap = (receipt.foreign?.totalCents ?? receipt.totalCents ?? 0) - listedCents(receipt);
  return receipt.gstCents && Math.abs(gap - receipt.gstCents) <= CASH_ROUNDING_CENTS ? 0 : gap;
}

export const linesAddUp = (receipt: Amounts) => Math.abs(unlistedCents(receipt)) <= CASH_ROUNDING_CENTS;

/** GST is at most an eleventh of a price, give or take rounding on each line. */
export const isPossibleGst = (gstCents: number, totalCents: number) =>
  gstCents <= totalCents / 11 + CASH_ROUNDING_CENTS;

/**
 * Gives the cost of any set of a receipt's lines, with their share of GST, discounts and surcharges.
 * Lines that fall short of the total are not scaled up to it: the gap may be an item that was not read.
 */
export function lineCosts(receipt: Amounts): (lineItemIds: string[]) => number {
  const { amounts } = netLines(receipt.lineItems);
  const totalCents = receipt.totalCents ?? 0;
  const whole = sumCents([...amounts.values()]) + Math.max(0, unlistedCents(receipt));
  return (lineItemIds) => {
    const part = sumCents([...new Set(lineItemIds)].map((id) => amounts.get(id) ?? 0));
    return whole > 0 ? shareOf(totalCents, part, whole) : 0;
  };
}

/** When the total cannot cover everything, what the user accepted is served first. */
function precedence({ basis, userDecision, category }: Deduction): number {
  const mayBeClaimed = userDecision !== "rejected" && category !== "none";
  return (basis.kind === "remainder" ? 3 : 0) + (!mayBeClaimed ? 2 : userDecision === "accepted" ? 0 : 1);
}

/** The cost behind each deduction, by id. Together they never exceed the total. */
export function allocateCosts(receipt: Amounts, deductions: Deduction[]): Map<string, number> {
  const costOfLines = lineCosts(receipt);
  const costs = new Map<string, number>();
  let left = receipt.totalCents ?? 0;
  for (const { id, basis } of [...deductions].sort((a, b) => precedence(a) - precedence(b))) {
    const wanted =
      basis.kind === "lines" ? costOfLines(basis.lineItemIds) : basis.kind === "amount" ? basis.cents : left;
    const cost = Math.min(wanted, left);
    costs.set(id, cost);
    left -= cost;
  }
  return costs;
}
