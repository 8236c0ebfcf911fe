import { type Document, upgradeDeduction } from "@tax-receipts/core";
import { and, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import { preparedOnce } from "../../db/prepared";
import { documents } from "../../db/schema/documents";
import type { Db } from "../../db/types";
import { ApiError, notFound } from "../api-error";

/** A document with the columns that stay on the server. */
export type StoredDocument = Document & typeof documents.$inferSelect;

export const NOTHING_READ = {
  rawText: null,
  aiPayload: null,
  layout: null,
  merchantKey: null,
  referenceHash: null,
  isUnpaid: false,
  staysLocked: false,
  failedAttempts: 0,
};

/** All but the long texts. */
const { rawText: _text, aiPayload: _payload, layout: _layout, ...shortColumns } = getTableColumns(documents);
export const SYNCED_COLUMNS = shortColumns;

export const fromRow = <Row extends Pick<Document, "deductions">>(row: Row) => ({
  ...row,
  deductions: row.deductions.map(upgradeDeduction),
  currency: "AUD" as const,
  locked: false,
});

export async function selectDocuments(db: Db, userId: string, filter: SQL | undefined): Promise<StoredDocument[]> {
  const rows = await db
    .select()
    .from(documents)
    .where(and(eq(documents.userId, userId), filter));
  return rows.map(fromRow);
}

const documentById = preparedOnce((db) =>
  db
    .select()
    .from(documents)
    .where(and(eq(documents.id, sql.placeholder("id")), eq(documents.userId, sql.placeholder("userId"))))
    .prepare("document_by_id"),
);

/** Deleted documents are found too, as tombstones. */
export async function findDocument(db: Db, userId: string, id: string): Promise<StoredDocument | undefined> {
  return (await documentById(db).execute({ id, userId })).map(fromRow)[0];
}

export async function requireDocument(db: Db, userId: string, id: string): Promise<StoredDocument> {
  const document = await findDocument(db, userId, id);
  if (!document) throw notFound("document");
  return document;
}

export async function requireLiveDocument(db: Db, userId: string, id: string): Promise<StoredDocument> {
  const document = await requireDocument(db, userId, id);
  if (document.deleted) throw new ApiError(410, "document_deleted", "This document was deleted.");
  return document;
}

/** Matches documents that hold a deduction with these values. */
export const hasDeduction = (values: object) => sql`${documents.deductions} @> ${JSON.stringify([values])}::jsonb`;
