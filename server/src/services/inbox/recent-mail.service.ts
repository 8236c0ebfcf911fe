import type { Mail, MailDetail, MailPage } from "@tax-receipts/core";
import { and, desc, eq, ne, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { mail, type MailRow } from "../../db/schema/inbox";
import { notFound } from "../api-error";
import { fileDroppedPart, openMail } from "./filing.service";

const PAGE_SIZE = 50;

const belongsTo = (userId: string) => and(eq(mail.userId, userId), ne(mail.status, "arriving"));

function show({ id, status, sender, subject, parts, receivedAt }: MailRow): Mail {
  return { id, status: status === "arriving" ? "waiting" : status, sender, subject, parts, receivedAt };
}

async function requireMail({ db }: Context, userId: string, id: string): Promise<MailRow> {
  const [row] = await db
    .select()
    .from(mail)
    .where(and(belongsTo(userId), eq(mail.id, id)));
  if (!row) throw notFound("mail");
  return row;
}

export async function listMail(context: Context, userId: string, before?: string): Promise<MailPage> {
  const last = before ? await requireMail(context, userId, before) : undefined;
  const rows = await context.db
    .select()
    .from(mail)
    .where(and(belongsTo(userId), last && sql`(${mail.receivedAt}, ${mail.id}) < (${last.receivedAt}, ${last.id})`))
    .orderBy(desc(mail.receivedAt), desc(mail.id))
    .limit(PAGE_SIZE + 1);
  const page = rows.slice(0, PAGE_SIZE).map(show);
  return { mail: page, next: (rows.length > PAGE_SIZE && page.at(-1)?.id) || null };
}

export async function getMail(context: Context, userId: string, id: string): Promise<MailDetail> {
  const row = await requireMail(context, userId, id);
  const opened = row.status === "confirmation" ? await openMail(context, row) : undefined;
  return { ...show(row), confirmation: opened?.confirmation ?? null };
}

export async function saveMailPart(context: Context, userId: string, id: string, documentId: string): Promise<void> {
  await fileDroppedPart(context, await requireMail(context, userId, id), documentId);
}
