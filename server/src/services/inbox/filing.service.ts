// Turns a kept message into documents. Every step is safe to repeat, since a document's id follows from its content.
import { type MailPart, maskText, storableText } from "@tax-receipts/core";
import { and, eq } from "drizzle-orm";
import { v5 as uuidFrom } from "uuid";
import type { Context } from "../../context";
import { mail, type MailRow } from "../../db/schema/inbox";
import { ApiError, notFound } from "../api-error";
import { attachFile, createDocument } from "../documents/intake.service";
import { readMessage } from "./spool.service";
import { type Part, type PartFile, UNREADABLE, unpackMail } from "./unpack";

/** Masked before it is cut, so that no cut leaves part of a number behind. */
function storable(text = ""): string | null {
  const line = text.slice(0, 1000).replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, " ");
  return storableText(maskText(line), 200).trim() || null;
}

const documentIdOf = (row: MailRow, file: PartFile) => uuidFrom(row.fingerprint + file.key, row.userId);

export async function openMail(context: Context, row: MailRow) {
  const raw = await readMessage(context, row);
  return raw ? unpackMail(raw) : UNREADABLE;
}

/** False when a body cannot be rendered. */
async function fileAsDocument(context: Context, row: MailRow, { name, from }: Part, file: PartFile): Promise<boolean> {
  const bytes = await file.bytes().catch((error: unknown) => void context.log.warn("body not rendered", { error }));
  if (!bytes) return false;
  const id = documentIdOf(row, file);
  const origin = { id, source: "email", mimeType: file.mimeType, createdAt: row.receivedAt } as const;
  const document = await createDocument(context, row.userId, {
    ...origin,
    fileName: storable(name),
    sender: storable(from),
  });
  if (!document.sha256 && !document.deleted) await attachFile(context, row.userId, id, bytes);
  return true;
}

/** The `unpack-mail` job. If the user deletes the document or the account meanwhile, it fails once and then sees that. */
export async function fileMail(context: Context, mailId: string): Promise<void> {
  const isWaiting = and(eq(mail.id, mailId), eq(mail.status, "waiting"));
  const [row] = await context.db.select().from(mail).where(isWaiting);
  if (!row) return;

  const { heading, parts, confirmation } = await openMail(context, row);
  const outcomes: MailPart[] = [];
  for (const part of parts) {
    const { kind, dropped, file } = part;
    const outcome = { kind, name: storable(part.name), dropped, documentId: file ? documentIdOf(row, file) : null };
    const failed = !dropped && file && !(await fileAsDocument(context, row, part, file));
    outcomes.push(failed ? { ...outcome, dropped: "unreadable", documentId: null } : outcome);
  }
  await context.db
    .update(mail)
    .set({
      status: confirmation ? "confirmation" : "unpacked",
      sender: storable(heading.from),
      subject: storable(confirmation ? heading.subject?.replace(/^\(#\d+\)/, "") : heading.subject),
      parts: outcomes,
    })
    .where(isWaiting);
}

/** Makes a document of a part that was dropped, because the user says that it is a receipt. */
export async function fileDroppedPart(context: Context, row: MailRow, documentId: string): Promise<void> {
  const { parts } = await openMail(context, row);
  const part = parts.find(({ file }) => file && documentIdOf(row, file) === documentId);
  if (!part?.file) throw notFound("part of this mail");
  if (!(await fileAsDocument(context, row, part, part.file))) {
    throw new ApiError(422, "mail_unreadable", "This mail's text cannot be made into a PDF.");
  }
  await context.db.transaction(async (tx) => {
    const [current] = await tx.select().from(mail).where(eq(mail.id, row.id)).for("update");
    const outcomes = current?.parts.map((each) => (each.documentId === documentId ? { ...each, dropped: null } : each));
    if (outcomes) await tx.update(mail).set({ parts: outcomes }).where(eq(mail.id, row.id));
  });
}
