import { documentSchema, taxRecordSchema, syncPageSchema } from "@tax-receipts/core";
import { z } from "zod";

/** All that a later server's documents and records are sure to have. */
const itemSchema = z.looseObject({ id: z.string(), deleted: z.boolean() });
type Item = z.infer<typeof itemSchema>;

function sortOut<T>(items: Item[], schema: z.ZodType<T>) {
  const known: T[] = [];
  const unknown: Item[] = [];
  for (const item of items) {
    const parsed = schema.safeParse(item);
    if (parsed.success) known.push(parsed.data);
    else unknown.push(item);
  }
  return { known, unknown };
}

/** A page of changes. What this version of the app does not understand is set aside, and the rest still arrives. */
export const pageSchema = syncPageSchema
  .extend({ documents: z.array(itemSchema), records: z.array(itemSchema) })
  .transform((page) => {
    const documents = sortOut(page.documents, documentSchema);
    const records = sortOut(page.records, taxRecordSchema);
    const unknown = [...documents.unknown, ...records.unknown];
    return { ...page, documents: documents.known, records: records.known, unknown };
  });
export type Page = z.output<typeof pageSchema>;
