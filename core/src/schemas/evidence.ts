import { z } from "zod";
import { idSchema } from "./common";

/** Pages of a file, from 1 and inclusive. */
export const pageRangeSchema = z
  .object({ first: z.int().min(1), last: z.int().min(1) })
  .refine(({ first, last }) => first <= last, "The first page must not come after the last.");
export type PageRange = z.infer<typeof pageRangeSchema>;

/** A part of a page's upright preview, in shares of its width and height. */
const regionSchema = z.object({
  page: z.int(),
  left: z.number(),
  top: z.number(),
  width: z.number(),
  height: z.number(),
});
export type Region = z.infer<typeof regionSchema>;

export const locatedFieldSchema = z.enum(["merchant", "docDate", "totalCents", "gstCents"]);
export type LocatedField = z.infer<typeof locatedFieldSchema>;

const runnerUp = <Value extends z.ZodType>(value: Value) =>
  z.object({ value, region: regionSchema.nullable() }).nullable();

/** Where a document's values were read, and what else they might have been. */
export const evidenceSchema = z.object({
  regions: z.record(locatedFieldSchema, regionSchema.nullable()),
  /** By the id of the line item. */
  lines: z.record(idSchema, regionSchema),
  /** The total is in the receipt's own currency. */
  runnersUp: z.object({
    merchant: runnerUp(z.string()),
    docDate: runnerUp(z.iso.date()),
    totalCents: runnerUp(z.int()),
  }),
});
export type Evidence = z.infer<typeof evidenceSchema>;
