import { z } from "zod";
import { isValidAbn } from "../checksums";
import { latestDateAnywhere } from "../dates";
import { MIME_TYPES } from "../files";
import { MAX_CENTS } from "../money";
import { centsSchema, freeText, fySchema, idSchema, momentSchema } from "./common";
import { deductionSchema, MAX_LINE_ITEMS } from "./deduction";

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

export const fieldNameSchema = z.enum([
  "merchant",
  "docDate",
  "totalCents",
  "gstCents",
  "abn",
  "lineItems",
  "isRefund",
]);
export type FieldName = z.infer<typeof fieldNameSchema>;

export const lineItemSchema = z.object({
  id: idSchema,
  description: freeText(200),
  /** The line's total as printed. A discount is negative. */
  amountCents: z.int().min(-MAX_CENTS).max(MAX_CENTS, "The amount must be below $1,000,000."),
  quantity: z.int().min(1).max(100_000).default(1),
});
export type LineItem = z.infer<typeof lineItemSchema>;

const editableFields = {
  merchant: freeText(200).nullable(),
  docDate: z.iso.date("That is not a real date.").nullable(),
  totalCents: centsSchema.nullable(),
  gstCents: centsSchema.nullable(),
  abn: z
    .string()
    .overwrite((typed) => typed.normalize("NFKC").replace(/[\s\p{Cf}\p{Pd}]|^\s*ABN:?/giu, ""))
    .refine(isValidAbn, "That is not a valid ABN. Check its 11 digits.")
    .nullable(),
  lineItems: z.array(lineItemSchema).max(MAX_LINE_ITEMS),
  isRefund: z.boolean(),
};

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
  pageCount: z.int().nullable(),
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
  deductions: z.array(deductionSchema),
  /** An earlier document that looks like the same purchase. */
  duplicateOf: idSchema.nullable(),
  /** A stub of a past year's document, for a free user. It holds only deductions that fall in an open year. */
  locked: z.boolean(),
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
  fileUrl: z.string().nullable(),
  /** Takes `&page=` (from 1) and `&width=` (pixels). */
  previewUrl: z.string().nullable(),
});
export type DocumentDetail = z.infer<typeof documentDetailSchema>;

export const newDocumentSchema = z.object({
  id: idSchema,
  source: z.enum(["camera", "share"]),
  mimeType: z.enum(MIME_TYPES),
  createdAt: momentSchema,
  fileName: freeText(200).nullish(),
});
export type NewDocument = z.infer<typeof newDocumentSchema>;

export const createdDocumentSchema = z.object({ document: documentSchema, uploadUrl: z.string() });

export const storedFileSchema = z.object({ sha256: z.string() });

export const documentEditSchema = z
  .object({
    ...editableFields,
    docDate: editableFields.docDate
      .refine((date) => !date || date <= latestDateAnywhere(), "The date cannot be in the future.")
      .refine((date) => !date || date >= "1990-01-01", "The date must be in 1990 or later."),
    lineItems: editableFields.lineItems.refine(
      (items) => new Set(items.map((item) => item.id)).size === items.length,
      "Each line item needs an id of its own.",
    ),
  })
  .partial();
export type DocumentEdit = z.infer<typeof documentEditSchema>;

export const syncPageSchema = z.object({
  documents: z.array(documentSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The cursor given no longer holds, so this page starts from the beginning. */
  restarted: z.boolean(),
  /** Changes when the database is restored from a backup. Revisions compare only within one epoch. */
  epoch: z.string(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;
