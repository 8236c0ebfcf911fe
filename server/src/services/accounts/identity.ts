import { and, eq } from "drizzle-orm";
import { SetupError } from "../../config/setup-error";
import { users } from "../../db/schema/accounts";
import { documents } from "../../db/schema/documents";
import type { Db } from "../../db/types";

export const LOCAL_ISSUER = "local";

/** A user is known by issuer and subject. The email address is only for display, since a provider may reassign it. */
export type Identity = Pick<typeof users.$inferSelect, "issuer" | "subject" | "email">;

const isUser = (issuer: string, subject: string) => and(eq(users.issuer, issuer), eq(users.subject, subject));

/** Hands a local account, with all that it holds, to an identity at the OpenID provider. */
export async function linkAccount(db: Db, email: string, { issuer, subject }: Omit<Identity, "email">): Promise<void> {
  await db.transaction(async (tx) => {
    const [local] = await tx.select({ id: users.id }).from(users).where(isUser(LOCAL_ISSUER, email));
    if (!local) throw new SetupError(`There is no local account for ${email}.`);

    // Signing in through the provider before the link was made leaves an account, which gives way if it is unused.
    const [existing] = await tx.select({ id: users.id }).from(users).where(isUser(issuer, subject)).for("update");
    if (existing) {
      if (await tx.$count(documents, eq(documents.userId, existing.id))) {
        throw new SetupError(`${subject} already has an account with receipts, so nothing was linked.`);
      }
      await tx.delete(users).where(eq(users.id, existing.id));
    }
    await tx.update(users).set({ issuer, subject }).where(eq(users.id, local.id));
  });
}
