import { z } from "zod";
import { fySchema, idSchema, momentSchema } from "./common";
import { CLAIM_CATEGORIES } from "./deduction";

const levelSchema = z.enum(["low", "medium", "high"]);

export const auditInputSchema = z.object({ fy: fySchema });

export const auditIssueSchema = z.object({
  /** Names like issues, such as "duplicate" or "to-review". */
  kind: z.string(),
  points: z.int(),
  /** Null for an issue with the user's records. */
  documentId: idSchema.nullable(),
  relatedDocumentIds: z.array(idSchema),
  severity: levelSchema,
  message: z.string(),
});
export type AuditIssue = z.infer<typeof auditIssueSchema>;

export const auditReportSchema = z.object({
  id: idSchema,
  fy: fySchema,
  score: z.int().min(0).max(100),
  band: levelSchema,
  issues: z.array(auditIssueSchema),
  createdAt: momentSchema,
});
export type AuditReport = z.infer<typeof auditReportSchema>;

/** `GET /years/{fy}`: what the user lodges. It holds no standard deduction. */
export const lodgementSchema = z.object({
  labels: z.partialRecord(z.enum(CLAIM_CATEGORIES), z.int()),
  businessCents: z.int(),
  /** Gains on equipment, to declare as income. */
  incomeCents: z.int(),
});
export type Lodgement = z.infer<typeof lodgementSchema>;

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

export const exportInputSchema = z.object({ fy: fySchema, format: z.enum(["pdf", "csv", "xlsx"]) });
export type ExportInput = z.infer<typeof exportInputSchema>;

export const exportJobSchema = exportInputSchema.extend({
  id: idSchema,
  status: z.literal("ready"),
  rows: z.array(claimRowSchema),
});
export type ExportJob = z.infer<typeof exportJobSchema>;
