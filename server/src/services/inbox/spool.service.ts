// Received messages, kept whole and encrypted.
import { createHash } from "node:crypto";
import { MAIL_KEPT_DAYS, SEEN_MAIL_KEPT_DAYS } from "@tax-receipts/core";
import { and, eq, lt, ne, or } from "drizzle-orm";
import type { Context } from "../../context";
import { daysFromNow } from "../../db/columns";
import { mail, type MailRow } from "../../db/schema/inbox";

const AUTHORS_HEADERS = /^(?:message-id|date|from|subject):.*(?:\r?\n[ \t].*)*/gim;
const MAX_HEADER_BYTES = 256 * 1024;

const folderOf = ({ userId, id }: MailRow) => `${userId}/${id}`;
const keyOf = (row: MailRow) => `${folderOf(row)}/message`;

/** Each relay adds headers, and a Message-ID may be missing or reused, so this covers all that the author wrote. */
function fingerprintOf(raw: Buffer): string {
  const head = raw.toString("latin1", 0, MAX_HEADER_BYTES);
  const bodyStart = Math.max(0, head.search(/\r?\n\r?\n/));
  const written = head.slice(0, bodyStart).match(AUTHORS_HEADERS) ?? [];
  return createHash("sha256").update(written.sort().join("\n")).update(raw.subarray(bodyStart)).digest("hex");
}

/** Resolves once the message and its job are durable for every recipient. A redelivery changes nothing. */
export async function spoolMessage({ db, storage, jobs }: Context, userIds: string[], raw: Buffer): Promise<void> {
  const fingerprint = fingerprintOf(raw);
  for (const userId of userIds) {
    const [row] = await db
      .insert(mail)
      .values({ userId, fingerprint })
      .onConflictDoUpdate({ target: [mail.userId, mail.fingerprint], set: { fingerprint } })
      .returning();
    if (row?.status !== "arriving") continue;

    await storage.put(keyOf(row), raw);
    await db.transaction(async (tx) => {
      const isFirst = and(eq(mail.id, row.id), eq(mail.status, "arriving"));
      const changed = await tx.update(mail).set({ status: "waiting" }).where(isFirst).returning({ id: mail.id });
      if (changed.length > 0) await jobs.add(tx, "unpack-mail", { userId, mailId: row.id, bytes: raw.length });
    });
  }
}

export async function readMessage({ storage }: Context, row: MailRow): Promise<Buffer | null> {
  const bytes = await storage.get(keyOf(row));
  return bytes && Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
}

export async function removeMail({ db, storage }: Context, row: MailRow): Promise<void> {
  await storage.removeFolder(folderOf(row));
  await db.delete(mail).where(eq(mail.id, row.id));
}

/** Nothing in it is left to save, or the user was shown what is and has had time to act. */
const mayBeRemoved = () =>
  or(
    eq(mail.status, "arriving"),
    and(ne(mail.status, "waiting"), or(eq(mail.needsUser, false), lt(mail.seenAt, daysFromNow(-SEEN_MAIL_KEPT_DAYS)))),
  );

/** Documents have their own files and stay. */
export async function removeOldMail(context: Context): Promise<void> {
  const isOld = and(lt(mail.receivedAt, daysFromNow(-MAIL_KEPT_DAYS)), mayBeRemoved());
  for (;;) {
    const rows = await context.db.select().from(mail).where(isOld).limit(500);
    if (rows.length === 0) return;
    for (const row of rows) await removeMail(context, row);
  }
}
