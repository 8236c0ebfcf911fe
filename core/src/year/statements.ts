// A yearly statement adds up payments that the user may also hold receipts for.
import { directDeductions } from "../claims/lines";
import { isPurchase } from "../claims/permissions";
import { isClaim } from "../claims/standing";
import type { Deduction } from "../schemas/deduction";
import type { Document } from "../schemas/document";
import { byDate } from "./order";
import { sameSellerAmong } from "./sellers";

function isSameSpending(stated: Deduction, paid: Deduction): boolean {
  const isKnown = stated.itemKinds.length > 0 && paid.itemKinds.length > 0;
  const isSameKind = !isKnown || paid.itemKinds.some((kind) => stated.itemKinds.includes(kind));
  return paid.fy === stated.fy && paid.category === stated.category && isSameKind;
}

/** By deduction id, the claimed statement that already includes it. One covers no more than it states. */
export function coveredByStatements(documents: readonly Document[]): Map<string, Document> {
  const covered = new Map<string, Document>();
  const statements = documents.filter((one) => one.kind === "statement" && isPurchase(one));
  if (!statements.length) return covered;
  const receipts = documents.filter((one) => one.kind === "purchase" && !one.isRefund && !one.isSecondPurchase);
  const sameSeller = sameSellerAmong(receipts, statements);

  for (const statement of statements) {
    const payments = sameSeller(statement).sort(byDate).flatMap(directDeductions);
    for (const stated of directDeductions(statement).filter((one) => isClaim(one) && one.deductibleCents > 0)) {
      let leftCents = stated.costCents;
      for (const paid of payments) {
        if (covered.has(paid.id) || paid.costCents > leftCents || !isSameSpending(stated, paid)) continue;
        covered.set(paid.id, statement);
        if (isClaim(paid)) leftCents -= paid.costCents;
      }
    }
  }
  return covered;
}
