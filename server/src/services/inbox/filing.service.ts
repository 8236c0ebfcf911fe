// Turns a kept message into documents. Every step is safe to repeat, since a document's id follows from its content.
import { isLeftOut, type MailPart, maskText, storableText } from "@tax-receipts/core";
import { and, eq, isNull, ne } from "drizzle-orm";
import { v5 as uuidFrom } from "uuid";
import type { Context } from "../../context";
import { mail, type MailRow } from "../../db/schema/inbox";
import { AnalysisError, nullIfUnreadable } from "../analysis-error";
import { ApiError, notFound } from "../api-error";
import { attachFile, createDocument } from "../documents/intake.service";
import { LIMITS } from "./limits";
import { openMail, sortMail } from "./opening";
import { saveTranscript } from "./transcripts";
import { type Content, type Part, UNREADABLE, type Unpacked } from "./unpack/types";

/** Masked before it is cut, so that no cut leaves part of a number behind. */
function storable(text = ""): string | null {
  const line = text.slice(0, 1000).replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, " ");
  return storableText(maskText(line), 200).trim() || null;
}

const documentIdOf = (row: MailRow, content: Content) => uuidFrom(row.fingerprint + content.key, row.userId);

const needsUser = (parts: MailPart[]) =>
  parts.every((part) => part.dropped) || parts.some((part) => isLeftOut(part) || (part.isCut && !part.dropped));

function outcomeOf(row: MailRow, { kind, name, dropped, content, fileType, isCut, mayBeReceipt }: Part): MailPart {
  const documentId = content ? documentIdOf(row, content) : null;
  return { kind, name: storable(name), dropped, documentId, fileType, isCut, mayBeReceipt };
}

/** False when a body cannot be drawn. */
async function fileAsDocument(context: Context, row: MailRow, { name, from }: Part, content: Content) {
  const { userId, receivedAt } = row;
  const file =
    "letter" in content
      ? await nullIfUnreadable(context.reader.mail("draw", [content.letter], { userId }))
      : { bytes: content.bytes, transcript: null };
  if (!file) return false;

  const id = documentIdOf(row, content);
  const origin = { id, source: "email", mimeType: content.mimeType, createdAt: receivedAt } as const;
  const document = await createDocument(context, userId, {
    ...origin,
    fileName: storable(name),
    sender: storable(from),
  });
  if (document.sha256 || document.deleted) return true;
  if (file.transcript) await saveTranscript(context, document, file.transcript);
  await attachFile(context, userId, id, file.bytes);
  return true;
}

/** A message that crashes or stalls the reader fails its job, and so is tried again, but only so many times. */
async function sortOrGiveUp(context: Context, row: MailRow): Promise<Unpacked> {
  try {
    return await sortMail(context, row);
  } catch (error) {
    if (!(error instanceof AnalysisError)) throw error;
    const failedAttempts = row.failedAttempts + 1;
    await context.db.update(mail).set({ failedAttempts }).where(eq(mail.id, row.id));
    if (failedAttempts < LIMITS.attempts) throw error;
    return UNREADABLE;
  }
}

/** The `unpack-mail` job. If the user deletes the document or the account meanwhile, it fails once and then sees that. */
export async function fileMail(context: Context, mailId: string): Promise<void> {
  const isWaiting = and(eq(mail.id, mailId), eq(mail.status, "waiting"));
  const [row] = await context.db.select().from(mail).where(isWaiting);
  if (!row) return;

  const { heading, parts, confirmation } = await sortOrGiveUp(context, row);
  const savedBefore = new Set(row.parts.flatMap((part) => (part.dropped ? [] : part.documentId)));
  const outcomes: MailPart[] = [];
  for (const part of parts) {
    const outcome = outcomeOf(row, part);
    const failed = !part.dropped && part.content && !(await fileAsDocument(context, row, part, part.content));
    if (savedBefore.has(outcome.documentId)) outcomes.push({ ...outcome, dropped: null });
    else outcomes.push(failed ? { ...outcome, dropped: "unreadable", documentId: null } : outcome);
  }
  await context.db
    .update(mail)
    .set({
      status: confirmation ? "confirmation" : "unpacked",
      sender: storable(heading.from),
      subject: storable(confirmation ? heading.subject?.replace(/^\(#\d+\)/, "") : heading.subject),
      parts: outcomes,
      needsUser: needsUser(outcomes),
      seenAt: null,
    })
    .where(isWaiting);
}

/** Changes a mail's list of parts as it is now, since the user may have saved one meanwhile. */
function changeParts({ db }: Context, id: string, change: (part: MailPart) => MailPart) {
  return db.transaction(async (tx) => {
    const [current] = await tx.select().from(mail).where(eq(mail.id, id)).for("update");
    const parts = current?.parts.map(change);
    if (parts)
      await tx
        .update(mail)
        .set({ parts, needsUser: needsUser(parts) })
        .where(eq(mail.id, id));
  });
}

/** Makes a document of a part that was dropped, because the user says that it is a receipt. */
export async function fileDroppedPart(context: Context, row: MailRow, documentId: string): Promise<void> {
  const { parts } = (await nullIfUnreadable(openMail(context, row))) ?? UNREADABLE;
  const part = parts.find(({ content }) => content && documentIdOf(row, content) === documentId);
  if (!part?.content) throw notFound("part of this mail");
  if (!(await fileAsDocument(context, row, part, part.content))) {
    throw new ApiError(422, "mail_unreadable", "This mail's text cannot be made into a PDF.");
  }
  await changeParts(context, row.id, (each) => (each.documentId === documentId ? { ...each, dropped: null } : each));
}

const EXAMINED_AT_ONCE = 500;

/** The first release let any attachment displace a body, unread. This marks each such body that may be a receipt. */
export async function examineEarlierMail(context: Context): Promise<void> {
  const isUnexamined = and(isNull(mail.needsUser), ne(mail.status, "waiting"), ne(mail.status, "arriving"));
  const rows = await context.db.select().from(mail).where(isUnexamined).limit(EXAMINED_AT_ONCE);
  for (const row of rows) {
    const sorted = await nullIfUnreadable(sortMail(context, row));
    const wanted = sorted?.parts.map((part) => outcomeOf(row, part)).filter((part) => !part.dropped || isLeftOut(part));
    const isWanted = (id: string | null) => wanted?.some(({ documentId }) => documentId === id) ?? true;
    await changeParts(context, row.id, (part) =>
      part.dropped && part.documentId && isWanted(part.documentId) ? { ...part, mayBeReceipt: true } : part,
    );
  }
}
