import type { Mail, MailDetail, MailPage, MailQuery } from "@tax-receipts/core";
import { and, desc, eq, isNull, ne, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { now } from "../../db/columns";
import { mail, type MailRow } from "../../db/schema/inbox";
import { nullIfUnreadable } from "../analysis-error";
import { notFound } from "../api-error";
import { fileDroppedPart } from "./filing.service";
import { LIMITS } from "./limits";
import { openMail } from "./opening";

const PAGE_SIZE = 50;

const belongsTo = (userId: string) => and(eq(mail.userId, userId), ne(mail.status, "arriving"));

const IS_UNSEEN = and(eq(mail.needsUser, true), isNull(mail.seenAt));

function show({ id, status, sender, subject, parts, receivedAt, needsUser, seenAt }: MailRow): Mail {
  const isUnseen = needsUser === true && seenAt === null;
  return { id, status: status === "arriving" ? "waiting" : status, sender, subject, parts, receivedAt, isUnseen };
}

async function requireMail({ db }: Context, userId: string, id: string): Promise<MailRow> {
  const [row] = await db
    .select()
    .from(mail)
    .where(and(belongsTo(userId), eq(mail.id, id)));
  if (!row) throw notFound("mail");
  return row;
}

export async function listMail(context: Context, userId: string, { before, only }: MailQuery): Promise<MailPage> {
  const last = before ? await requireMail(context, userId, before) : undefined;
  const rows = await context.db
    .select()
    .from(mail)
    .where(
      and(
        belongsTo(userId),
        only && IS_UNSEEN,
        last && sql`(${mail.receivedAt}, ${mail.id}) < (${last.receivedAt}, ${last.id})`,
      ),
    )
    .orderBy(desc(mail.receivedAt), desc(mail.id))
    .limit(PAGE_SIZE + 1);
  const page = rows.slice(0, PAGE_SIZE).map(show);
  return { mail: page, next: (rows.length > PAGE_SIZE && page.at(-1)?.id) || null };
}

export async function getMail(context: Context, userId: string, id: string): Promise<MailDetail> {
  const row = await requireMail(context, userId, id);
  const opened = row.status === "confirmation" ? await nullIfUnreadable(openMail(context, row)) : undefined;
  return { ...show(row), confirmation: opened?.confirmation ?? null };
}

export async function saveMailPart(context: Context, userId: string, id: string, documentId: string): Promise<void> {
  await fileDroppedPart(context, await requireMail(context, userId, id), documentId);
}

export const countUnseenMail = ({ db }: Context, userId: string) => db.$count(mail, and(belongsTo(userId), IS_UNSEEN));

/** The user has been shown what this mail needs. A repeat keeps the first time. */
export async function markSeen(context: Context, userId: string, id: string): Promise<void> {
  await requireMail(context, userId, id);
  await context.db
    .update(mail)
    .set({ seenAt: now() })
    .where(and(eq(mail.id, id), IS_UNSEEN));
}

/** Unpacks a mail again if part of it could not be opened, and leaves any other alone. */
export async function retryMail(context: Context, userId: string, id: string): Promise<void> {
  const { parts } = await requireMail(context, userId, id);
  if (!parts.some(({ dropped }) => dropped === "unreadable")) return;
  await context.db.transaction(async (tx) => {
    const isUnpacked = and(eq(mail.id, id), eq(mail.status, "unpacked"));
    const [row] = await tx.update(mail).set({ status: "waiting", failedAttempts: 0 }).where(isUnpacked).returning();
    // Its size is not known here, so it waits its turn among the large ones.
    if (row) await context.jobs.add(tx, "unpack-mail", { userId, mailId: id, bytes: LIMITS.messageBytes });
  });
}
