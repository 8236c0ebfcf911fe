import { z } from "zod";
import { fySchema, idSchema } from "./common";
import { CLAIM_CATEGORIES } from "./deduction";

export const claimRowSchema = z.object({
  /** Null for a claim that rests on the user's own records. */
  documentId: idSchema.nullable(),
  category: z.enum(CLAIM_CATEGORIES),
  /** Null when none was read or typed. The day of capture is not a purchase date. */
  date: z.iso.date().nullable(),
  merchant: z.string(),
  abn: z.string().nullable(),
  description: z.string(),
  totalCents: z.int().nullable(),
  baseCents: z.int(),
  /** The base is a year's decline in value, not a price. */
  depreciated: z.boolean(),
  workUsePct: z.int(),
  deductibleCents: z.int(),
});
export type ClaimRow = z.infer<typeof claimRowSchema>;

const cellSchema = z.union([z.string(), z.number(), z.null()]);
export type Cell = z.infer<typeof cellSchema>;

const columnSchema = z.object({
  heading: z.string(),
  /** Money is in cents, and a date is `YYYY-MM-DD`. */
  kind: z.enum(["text", "date", "money", "percent", "number"]),
  /** In characters, roughly. */
  width: z.int(),
  /** Too long for a column on paper, where it goes under its row. */
  below: z.enum(["detail", "warning"]).optional(),
});
export type Column = z.infer<typeof columnSchema>;

const tableSchema = z.object({
  title: z.string(),
  columns: z.array(columnSchema),
  rows: z.array(z.array(cellSchema)),
  total: z.array(cellSchema).nullable(),
});
export type Table = z.infer<typeof tableSchema>;

/** The one description of an export. Each format only draws it. */
export const reportSchema = z.object({
  title: z.string(),
  /** Says which receipts could still change the totals. Null when none could. */
  waiting: z.string().nullable(),
  /** Whose report it is. */
  facts: z.array(z.object({ name: z.string(), value: z.string() })),
  /** The totals by label, and then any figures that stand apart from them. */
  summary: z.array(tableSchema),
  claims: tableSchema,
  /** Each has the columns of `claims`, and none of its amounts is in the total. */
  business: tableSchema,
  income: tableSchema,
  /** Those that have rows. */
  schedules: z.array(tableSchema),
});
export type Report = z.infer<typeof reportSchema>;

/** A document that the report gives a number. */
export const originalSchema = z.object({
  documentId: idSchema,
  /** Its name in the evidence pack, which starts with its number. */
  fileName: z.string(),
  /** False while the server has not received the file. */
  isStored: z.boolean(),
  holdsTfn: z.boolean(),
});
export type Original = z.infer<typeof originalSchema>;

const choiceSchema = z.object({ fy: fySchema, format: z.enum(["pdf", "csv", "xlsx", "zip"]) });
export type ExportFormat = z.infer<typeof choiceSchema>["format"];

export const exportInputSchema = choiceSchema.extend({
  /** How many receipts the device has yet to upload. */
  unsent: z.int().min(0).optional(),
});
export type ExportInput = z.infer<typeof exportInputSchema>;

export const exportJobSchema = choiceSchema.extend({
  id: idSchema,
  status: z.literal("ready"),
  rows: z.array(claimRowSchema),
  report: reportSchema,
  originals: z.array(originalSchema),
});
export type ExportJob = z.infer<typeof exportJobSchema>;
