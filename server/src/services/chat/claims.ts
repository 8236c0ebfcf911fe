import { claimsIn, formatMoney, fySpan, RETURN_LABELS, sumCents, totalsByCategory } from "@tax-receipts/core";
import type { Db } from "../../db/types";
import type { Account } from "../accounts/account.service";
import { isLockedYear } from "../documents/visibility";
import { claimedDocuments } from "../review/review.service";

/** The user's own figures for a year, as Review adds them up. */
export async function describeClaims(db: Db, account: Account, fy: number): Promise<string> {
  const year = fySpan(fy);
  if (isLockedYear(account, fy)) {
    return `Your receipts for ${year} are kept, but past years need the subscription.`;
  }

  const documents = await claimedDocuments(db, account.user.id, fy);
  const totals = totalsByCategory(documents.flatMap((document) => claimsIn(document, fy)));
  if (!totals.length) {
    return `You have claimed $0.00 for ${year} so far. Add a receipt and accept its suggestion to start your total.`;
  }
  const lines = totals.map(({ category, cents }) => {
    const { label, heading } = RETURN_LABELS[category];
    return `${label} ${heading}: ${formatMoney(cents)}`;
  });
  const total = formatMoney(sumCents(totals.map(({ cents }) => cents)));
  return [`You have claimed ${total} for ${year} so far, counting accepted deductions only.`, ...lines].join("\n");
}
