import { type Profile, sydneyDate, fyOf, type User, workingYear } from "@tax-receipts/core";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { now } from "../../db/columns";
import { deletedAccounts, profiles, subscriptions, tfnVault, users } from "../../db/schema/accounts";
import type { Db } from "../../db/types";
import { needsSubscription, notSignedIn } from "../api-error";
import type { Taxpayer } from "../deductions/types";
import { renewPersonalCode } from "./local-sign-in";

const UPLOAD_GRACE_SECONDS = 3600;

/** Who is calling, and what they may see today. */
export interface Account {
  user: User;
  /** Null before onboarding. */
  profile: Profile | null;
  subscription: typeof subscriptions.$inferSelect | null;
  isSubscriber: boolean;
  /** Earlier years are locked without the subscription. */
  freeFy: number;
  revision: number;
  carriedThroughFy: number;
}

export const selectAccounts = (db: Db) =>
  db
    .select({ user: users, profile: profiles, subscription: subscriptions, tfnLast3: tfnVault.last3 })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .leftJoin(tfnVault, eq(tfnVault.userId, users.id));

export function toAccount([row]: Awaited<ReturnType<typeof selectAccounts>>): Account {
  if (!row) throw notSignedIn();
  const { user, profile, subscription, tfnLast3 } = row;
  const freeFy = profile ? workingYear(profile.currentFy) : fyOf(sydneyDate());
  return {
    user: { id: user.id, email: user.email, createdAt: user.createdAt },
    profile: profile && { ...profile, currentFy: freeFy, tfnLast3 },
    subscription,
    isSubscriber: subscription !== null && subscription.expiresAt > now(),
    freeFy,
    revision: user.revision,
    carriedThroughFy: user.carriedThroughFy,
  };
}

export const loadAccount = async (db: Db, userId: string) =>
  toAccount(await selectAccounts(db).where(eq(users.id, userId)));

/** Before onboarding, the general rules apply. */
export const taxpayerOf = ({ profile }: Account): Taxpayer =>
  profile ?? { occupation: "other", occupationOther: null, employmentType: "employee" };

export function requireSubscriber(account: Account): void {
  if (!account.isSubscriber) throw needsSubscription();
}

export const isAccountDeleted = async (db: Db, userId: string) =>
  (await db.$count(deletedAccounts, eq(deletedAccounts.id, userId))) > 0;

/** Every row goes at once, sessions and the inbox address among them. Jobs remove the files. */
export async function deleteAccount(context: Context, { id: userId, email }: User): Promise<void> {
  const { db, jobs, settings } = context;
  if (!settings.OIDC_ISSUER) await renewPersonalCode(context, email);
  await db.transaction(async (tx) => {
    await tx.delete(users).where(eq(users.id, userId));
    await tx.insert(deletedAccounts).values({ id: userId }).onConflictDoNothing();
    await jobs.add(tx, "remove-files", { folder: userId });
    // Once more, for a file that was still arriving.
    await jobs.add(tx, "remove-files", { folder: userId }, { startAfter: UPLOAD_GRACE_SECONDS });
  });
}
