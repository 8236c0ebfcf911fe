import { randomUUID } from "node:crypto";
import type { Entitlement } from "@tax-receipts/core";
import type { Context } from "../../context";
import { daysFromNow, now } from "../../db/columns";
import { subscriptions } from "../../db/schema/accounts";
import { ApiError } from "../api-error";
import { type Account, loadAccount } from "./account.service";

export const entitlementOf = ({ settings }: Context, { isSubscriber, subscription }: Account): Entitlement => ({
  tier: isSubscriber ? "essential" : "free",
  expiresAt: subscription?.expiresAt ?? null,
  originalTransactionId: subscription?.originalTransactionId ?? null,
  lastVerifiedAt: now(),
  billing: settings.BILLING,
});

/** The local purchase: a year's subscription, with nothing charged. Repeating it adds no time. */
export async function purchase(context: Context, account: Account): Promise<Entitlement> {
  if (context.settings.BILLING === "off") {
    throw new ApiError(403, "billing_off", "Subscriptions are not on sale on this server yet.");
  }
  if (!account.isSubscriber) {
    const expiresAt = daysFromNow(365);
    await context.db
      .insert(subscriptions)
      .values({ userId: account.user.id, expiresAt, originalTransactionId: `local-${randomUUID()}` })
      .onConflictDoUpdate({ target: subscriptions.userId, set: { expiresAt } });
  }
  return entitlementOf(context, await loadAccount(context.db, account.user.id));
}
