import { z } from "zod";
import { MIME_TYPES } from "../files";
import { MAX_CENTS } from "../money";
import {
  abnSchema,
  centsSchema,
  dateSchema,
  freeText,
  fySchema,
  idSchema,
  momentSchema,
  pastDateSchema,
} from "./common";
import { deductionEditSchema, deductionSchema, MAX_LINE_ITEMS, thingSchema } from "./deduction";
import { evidenceSchema, pageRangeSchema } from "./evidence";
import { taxRecordSchema } from "./record";

export const documentStatusSchema = z.enum(["queued", "uploading", "uploaded", "analysing", "analysed", "failed"]);
export type DocumentStatus = z.infer<typeof documentStatusSchema>;

export const errorCodeSchema = z.enum([
  "pdf_locked",
  "file_broken",
  "no_text",
  "too_many_pages",
  "too_many_pixels",
  "reader_failed",
  "ai_refused",
  "ai_timeout",
  "ai_malformed",
  "ai_unavailable",
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** A `statement` lists a year's payments. A `credit` is a bill on which nothing was charged. */
export const documentKindSchema = z.enum([
  "purchase",
  "statement",
  "payslip",
  "quote",
  "cart",
  "declined",
  "shipping",
  "credit",
  "bank-statement",
  "own-invoice",
  "other",
]);
export type DocumentKind = z.infer<typeof documentKindSchema>;

export const fieldNameSchema = z.enum([
  "merchant",
  "docDate",
  "totalCents",
  "gstCents",
  "abn",
  "lineItems",
  "isRefund",
  "kind",
  "statementFy",
  "note",
  "refundOf",
  "isSecondPurchase",
]);
export type FieldName = z.infer<typeof fieldNameSchema>;

export const lineItemSchema = z.object({
  id: idSchema,
  description: freeText(200),
  /** The line's total as printed. A discount is negative. */
  amountCents: z
    .int()
    .min(-MAX_CENTS, "A discount must be below $1,000,000.")
    .max(MAX_CENTS, "The amount must be below $1,000,000."),
  quantity: z.int().min(1).max(100_000).default(1),
  /** On a discount: whether every item shares it, where its place on the receipt or the user has said so. */
  wholeBasket: z.boolean().optional(),
});
export type LineItem = z.infer<typeof lineItemSchema>;

const editableFields = {
  merchant: freeText(200).nullable(),
  docDate: dateSchema.nullable(),
  totalCents: centsSchema.nullable(),
  gstCents: centsSchema.nullable(),
  abn: abnSchema.nullable(),
  lineItems: z.array(lineItemSchema).max(MAX_LINE_ITEMS),
  isRefund: z.boolean(),
  kind: documentKindSchema,
  /** The year whose payments it states. It counts there, whenever it was issued. */
  statementFy: fySchema.nullable(),
  /** Why it was for work. */
  note: freeText(500).nullable(),
  /** On a refund: the purchase that the user says it is for, or "none". Null leaves the match to the year. */
  refundOf: z.union([idSchema, z.literal("none")]).nullable(),
  /** The user says that it only looks like a duplicate. */
  isSecondPurchase: z.boolean(),
};

export const fieldValuesSchema = z.object(editableFields).partial();

/** Where two devices changed one thing, the document keeps the safer version, and this holds the other. */
export const conflictSchema = z.discriminatedUnion("kind", [
  z.object({
    id: idSchema,
    kind: z.literal("field"),
    field: fieldNameSchema.exclude(["lineItems"]),
    value: z.union([z.string(), z.number(), z.boolean(), z.null()]),
  }),
  /** A null `line` was removed. */
  z.object({ id: idSchema, kind: z.literal("line"), lineId: idSchema, line: lineItemSchema.nullable() }),
  z.object({ id: idSchema, kind: z.literal("decision"), deductionId: idSchema, choices: deductionEditSchema }),
  /** A claim on what the other device called a refund, or something else that cannot be claimed. */
  z.object({ id: idSchema, kind: z.literal("not-purchase"), claim: deductionSchema }),
  /** A claim on items that the other device removed. */
  z.object({ id: idSchema, kind: z.literal("lines-gone"), claim: deductionSchema }),
  /** A claim that may be for the same money as the other device's. */
  z.object({ id: idSchema, kind: z.literal("overlap"), claim: deductionSchema, rivalIds: z.array(idSchema) }),
]);
export type Conflict = z.infer<typeof conflictSchema>;

export const documentSchema = z.object({
  id: idSchema,
  source: z.enum(["camera", "email", "share"]),
  mimeType: z.enum(MIME_TYPES),
  /** For display only: files are stored by id. */
  fileName: freeText(200).nullable(),
  /** Who mailed it. */
  sender: z.string().nullable(),
  /** Null until the server holds the file. */
  sha256: z.string().nullable(),
  /** Of its own pages. Null until it is read. */
  pageCount: z.int().nullable(),
  /** Its pages, when its file holds several invoices. */
  pageRange: pageRangeSchema.nullable().default(null),
  status: documentStatusSchema,
  errorCode: errorCodeSchema.nullable(),
  fy: fySchema,
  ...editableFields,
  currency: z.literal("AUD"),
  /** The total as printed, when that is not in dollars of ours. Line items are then in that currency too. */
  foreign: z.object({ currency: z.string(), totalCents: z.int() }).nullable(),
  /** Read, but not borne out by the rest of the receipt. */
  doubtfulFields: z.array(fieldNameSchema),
  /** Set by the user. Analysis leaves these alone. */
  editedFields: z.array(fieldNameSchema),
  /** A TFN stands in the file, so warn before the original is shared or exported. Null until its text is searched. */
  holdsTfn: z.boolean().nullable().default(null),
  /** The kind that was read, which the user may have overruled. */
  readKind: documentKindSchema,
  /** Null until the server has judged it. */
  things: z.array(thingSchema).nullable(),
  deductions: z.array(deductionSchema),
  conflicts: z.array(conflictSchema).default([]),
  /** An earlier document that looks like the same purchase. */
  duplicateOf: idSchema.nullable(),
  /** A stub of a past year's document, for a free user. It holds only deductions that fall in an open year. */
  locked: z.boolean(),
  /** When a reading or an edit last put it in its year, by the server's clock. */
  datedAt: momentSchema.nullable(),
  deleted: z.boolean(),
  /** Rises with every change on the server, so that an older reply never replaces a newer one. */
  revision: z.int(),
  createdAt: momentSchema,
  updatedAt: momentSchema,
});
export type Document = z.infer<typeof documentSchema>;

/** What only `GET /documents/{id}` adds. The phone stores none of it. */
export const documentDetailSchema = documentSchema.extend({
  rawText: z.string().nullable(),
  /** The exact masked text that went to the AI provider, or null when nothing left the server. */
  aiPayload: z.string().nullable(),
  /** Null until it is read, and for what release 0.1 read. */
  evidence: evidenceSchema.nullable().default(null),
  fileUrl: z.string().nullable(),
  /** Takes `&page=` (from 1), `&width=` (pixels) and `&upright=false` (the page as it came). */
  previewUrl: z.string().nullable(),
});
export type DocumentDetail = z.infer<typeof documentDetailSchema>;

export const newDocumentSchema = z.object({
  id: idSchema,
  source: z.enum(["camera", "share"]),
  mimeType: z.enum(MIME_TYPES),
  createdAt: momentSchema,
  fileName: freeText(200).nullish(),
  /** For sending back a later invoice of a file, which a restore from a backup has lost. */
  pageRange: pageRangeSchema.nullish(),
});
export type NewDocument = z.infer<typeof newDocumentSchema>;

export const createdDocumentSchema = z.object({ document: documentSchema, uploadUrl: z.string() });

export const storedFileSchema = z.object({ sha256: z.string() });

export const documentEditSchema = z
  .object({
    ...editableFields,
    docDate: pastDateSchema.nullable(),
    lineItems: editableFields.lineItems.refine(
      (items) => new Set(items.map((item) => item.id)).size === items.length,
      "Each line item needs an id of its own.",
    ),
  })
  .partial();
export type DocumentEdit = z.infer<typeof documentEditSchema>;

export const syncPageSchema = z.object({
  documents: z.array(documentSchema),
  records: z.array(taxRecordSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The cursor given no longer holds, so this page starts from the beginning. */
  restarted: z.boolean(),
  /** Changes when the database is restored from a backup. Revisions compare only within one epoch. */
  epoch: z.string(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;
