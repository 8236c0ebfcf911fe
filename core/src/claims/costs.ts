import { shareOf, sumCents } from "../money";
import type { Deduction } from "../schemas/deduction";
import type { Document } from "../schemas/document";
import { netAmounts } from "./net-lines";

export type Amounts = Pick<Document, "totalCents" | "gstCents" | "foreign" | "lineItems">;

export const CASH_ROUNDING_CENTS = 5;

/**
 * Gives the cost of any set of a receipt's lines, with their share of GST, discounts and surcharges.
 * Lines that fall short of the total are not scaled up to it: the gap may be an item that was not read.
 */
export function lineCosts(receipt: Amounts): (lineItemIds: string[]) => number {
  const amounts = netAmounts(receipt.lineItems);
  const totalCents = receipt.totalCents ?? 0;
  const printedTotal = receipt.foreign?.totalCents ?? totalCents;
  const listed = sumCents(receipt.lineItems.map((item) => item.amountCents));
  const gstCents = receipt.gstCents ?? 0;
  const excludesGst = gstCents > 0 && Math.abs(listed + gstCents - printedTotal) <= CASH_ROUNDING_CENTS;
  const unexplained = excludesGst ? 0 : Math.max(0, printedTotal - listed);
  const whole = sumCents([...amounts.values()]) + unexplained;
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
