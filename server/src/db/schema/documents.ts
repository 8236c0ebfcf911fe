import type { Document } from "@tax-receipts/core";
import { sql } from "drizzle-orm";
import { bigint, boolean, date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import type { StoredLayout } from "../../services/documents/stored-layout";
import { moment } from "../columns";
import { owner } from "./accounts";

/** Line items and deductions sit in their document's row, since they change, sync and go with it. */
export const documents = pgTable(
  "documents",
  {
    id: uuid().primaryKey(),
    userId: owner(),
    revision: bigint({ mode: "number" }).notNull(),
    source: text().$type<Document["source"]>().notNull(),
    mimeType: text().$type<Document["mimeType"]>().notNull(),
    fileName: text(),
    sender: text(),
    sha256: text(),
    pageCount: integer(),
    pageRange: jsonb().$type<Document["pageRange"]>(),
    status: text().$type<Document["status"]>().notNull(),
    errorCode: text().$type<Document["errorCode"]>(),
    fy: integer().notNull(),
    merchant: text(),
    docDate: date(),
    totalCents: integer(),
    gstCents: integer(),
    abn: text(),
    isRefund: boolean().notNull(),
    kind: text().$type<Document["kind"]>().notNull().default("purchase"),
    readKind: text().$type<Document["kind"]>().notNull().default("purchase"),
    statementFy: integer(),
    note: text(),
    refundOf: text(),
    isSecondPurchase: boolean().notNull().default(false),
    things: jsonb().$type<Document["things"]>(),
    datedAt: moment(),
    foreign: jsonb().$type<Document["foreign"]>(),
    lineItems: jsonb().$type<Document["lineItems"]>().notNull(),
    deductions: jsonb().$type<Document["deductions"]>().notNull(),
    conflicts: jsonb().$type<Document["conflicts"]>().notNull().default([]),
    doubtfulFields: jsonb().$type<Document["doubtfulFields"]>().notNull(),
    editedFields: jsonb().$type<Document["editedFields"]>().notNull(),
    holdsTfn: boolean(),
    duplicateOf: uuid(),
    deleted: boolean().notNull(),
    createdAt: moment().notNull(),
    updatedAt: moment().notNull(),

    rawText: text(),
    aiPayload: text(),
    layout: jsonb().$type<StoredLayout>(),
    /** The merchant with its spelling evened out. */
    merchantKey: text(),
    /** A keyed hash of the invoice number, which could be a TFN if it were stored as printed. */
    referenceHash: text(),
    isUnpaid: boolean().notNull().default(false),
    /** An edit moved it out of a locked year after the days for correcting it. Only the subscription opens it. */
    staysLocked: boolean().notNull().default(false),
    failedAttempts: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.revision),
    index().on(table.userId, table.merchantKey, table.revision),
    index().on(table.userId, table.totalCents),
    index().on(table.userId, table.sha256),
    index()
      .on(table.duplicateOf)
      .where(sql`${table.duplicateOf} is not null`),
    index("documents_unsearched_index")
      .on(table.id)
      .where(sql`${table.holdsTfn} is null and ${table.rawText} is not null`),
    index("documents_waiting_index")
      .on(table.userId)
      .where(sql`${table.status} = 'uploaded'`),
  ],
);
