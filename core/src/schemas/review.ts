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
