import { and, eq, inArray, isNotNull, or, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { documents } from "../../db/schema/documents";
import { mail } from "../../db/schema/inbox";
import { removeMail } from "./spool.service";

/** The `remove-spent-mail` job: a message goes with the last document that was made from it, unless it needs the user. */
export async function removeSpentMail(context: Context, userId: string, documentId: string): Promise<void> {
  const { db } = context;
  const madeIt = sql`${mail.parts} @> ${JSON.stringify([{ documentId }])}::jsonb`;
  // One that may hold a receipt that was never saved stays until the user has seen that.
  const holdsNothingElse = or(eq(mail.needsUser, false), isNotNull(mail.seenAt));
  const rows = await db
    .select()
    .from(mail)
    .where(and(eq(mail.userId, userId), madeIt, holdsNothingElse));
  for (const row of rows) {
    const ids = row.parts.flatMap((part) => part.documentId ?? []);
    const live = await db.$count(documents, and(inArray(documents.id, ids), eq(documents.deleted, false)));
    if (live === 0) await removeMail(context, row);
  }
}
