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
import { exchangeFor } from "./oidc-attempt";

const SESSION_DAYS = 90;
const INVITATION_USED =
  "This address already has an account, which only its personal code opens. Find that in Settings on a device that is signed in, or ask whoever runs the server.";

const hashOf = (token: string) => createHash("sha256").update(token).digest("hex");

async function identify(
  context: Context,
  request: SignIn,
  origin: string,
): Promise<{ identity: Identity; isInvitation?: boolean }> {
  const { oidc } = context;
  if (request.provider === "local" && !oidc) return verifyLocalCode(context, request);
  if (request.provider === "oidc" && oidc) return { identity: await oidc.verifyIdToken(request.token) };
  if (request.provider === "oidc-code" && oidc) {
    return { identity: await oidc.exchangeCode(exchangeFor(context, origin, request.ticket), request.answer) };
  }
  throw notSignedIn("This server does not offer that way of signing in.");
}

export async function signIn(context: Context, request: SignIn, origin: string): Promise<Session> {
  const { identity, isInvitation } = await identify(context, request, origin);
  const token = randomBytes(32).toString("base64url");
  await context.db.transaction(async (tx) => {
    const insert = tx.insert(users).values({ ...identity, carriedThroughFy: fyOf(sydneyDate()) });
    const upsert = isInvitation
      ? insert.onConflictDoNothing()
      : insert.onConflictDoUpdate({ target: [users.issuer, users.subject], set: { email: identity.email } });
    const [user] = await upsert.returning({ id: users.id });
    if (!user) throw notSignedIn(INVITATION_USED);
    await tx
      .insert(sessions)
      .values({ tokenHash: hashOf(token), userId: user.id, expiresAt: daysFromNow(SESSION_DAYS) });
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

export async function endSession(db: Db, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export const signOut = (db: Db, token: string) => endSession(db, hashOf(token));

export async function signOutEverywhere(db: Db, userId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, userId));
}

export async function removeExpiredSessions(db: Db): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, now()));
}
