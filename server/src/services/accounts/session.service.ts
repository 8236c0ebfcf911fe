import { createHash, randomBytes } from "node:crypto";
import { fyOf, type Session, type SignIn, sydneyDate } from "@tax-receipts/core";
import { and, eq, gt, lt } from "drizzle-orm";
import type { Context } from "../../context";
import { daysFromNow, now } from "../../db/columns";
import { sessions, users } from "../../db/schema/accounts";
import type { Db } from "../../db/types";
import { notSignedIn } from "../api-error";
import { type Account, selectAccounts, toAccount } from "./account.service";
import { verifyLocalCode } from "./local-sign-in";
import type { Identity } from "./identity";

const SESSION_DAYS = 90;

const hashOf = (token: string) => createHash("sha256").update(token).digest("hex");

async function identify(context: Context, request: SignIn): Promise<Identity> {
  const { verifyIdToken } = context;
  if (request.provider === "oidc" && verifyIdToken) return verifyIdToken(request.token);
  if (request.provider === "local" && !verifyIdToken) return verifyLocalCode(context, request);
  throw notSignedIn("This server does not offer that way of signing in.");
}

export async function signIn(context: Context, request: SignIn): Promise<Session> {
  const identity = await identify(context, request);
  const token = randomBytes(32).toString("base64url");
  await context.db.transaction(async (tx) => {
    const known = await tx
      .insert(users)
      .values({ ...identity, carriedThroughFy: fyOf(sydneyDate()) })
      .onConflictDoUpdate({ target: [users.issuer, users.subject], set: { email: identity.email } })
      .returning({ userId: users.id });
    const session = { tokenHash: hashOf(token), expiresAt: daysFromNow(SESSION_DAYS) };
    await tx.insert(sessions).values(known.map(({ userId }) => ({ ...session, userId })));
  });
  const { user, profile } = await authenticate(context.db, token);
  return { token, user, profile };
}

export async function authenticate(db: Db, token: string): Promise<Account> {
  const found = await selectAccounts(db)
    .innerJoin(sessions, eq(sessions.userId, users.id))
    .where(and(eq(sessions.tokenHash, hashOf(token)), gt(sessions.expiresAt, now())));
  return toAccount(found);
}

export async function signOut(db: Db, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashOf(token)));
}

export async function removeExpiredSessions(db: Db): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, now()));
}
