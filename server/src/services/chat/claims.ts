import { formatMoney, fySpan, isLockedYear, RETURN_LABELS } from "@tax-receipts/core";
import type { Db } from "../../db/types";
import type { Account } from "../accounts/account.service";
import { loadYear } from "../years/year.service";

/** The user's own figures for a year, as Review adds them up. */
export async function describeClaims(db: Db, account: Account, fy: number): Promise<string> {
  const year = fySpan(fy);
  if (isLockedYear(account, fy)) {
    return `Your receipts for ${year} are kept, but past years need the subscription.`;
  }

  const { totals, totalCents } = await loadYear(db, account, fy);
  if (!totals.length) {
    return `You have claimed $0.00 for ${year} so far. Add a receipt and accept its suggestion to start your total.`;
  }
  const lines = totals.map(({ category, cents }) => {
    const { label, heading } = RETURN_LABELS[category];
    return `${label} ${heading}: ${formatMoney(cents)}`;
  });
  const total = formatMoney(totalCents);
  return [`You have claimed ${total} for ${year} so far, counting accepted deductions only.`, ...lines].join("\n");
}
