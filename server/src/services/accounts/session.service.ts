import { createHash, randomBytes } from "node:crypto";
import { fyOf, type Session, type SignIn, sydneyDate } from "@tax-receipts/core";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { daysFromNow, now } from "../../db/columns";
import { preparedOnce } from "../../db/prepared";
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

const accountBySession = preparedOnce((db) => {
  const isLive = and(eq(sessions.tokenHash, sql.placeholder("hash")), gt(sessions.expiresAt, sql.placeholder("now")));
  const holder = db.select({ id: sessions.userId }).from(sessions).where(isLive);
  return selectAccounts(db).where(eq(users.id, holder)).prepare("account_by_session");
});

export const authenticate = async (db: Db, token: string): Promise<Account> =>
  toAccount(await accountBySession(db).execute({ hash: hashOf(token), now: now() }));

export async function signOut(db: Db, token: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, hashOf(token)));
}

export async function removeExpiredSessions(db: Db): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, now()));
}
