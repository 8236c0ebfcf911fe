import { z } from "zod";
import { sourceFor } from "../tax-data";
import { lookupIn, readFolder } from "../tax-data/files";
import { byId, termsSchema } from "../tax-data/schemas";

const passageSchema = z.strictObject({
  title: z.string(),
  /** The verdict comes first. `{name}` stands for one of the figures in figures.ts. */
  answer: z.string(),
  /** The answer for the years before a change in the law. */
  earlier: z.strictObject({ before: z.int(), answer: z.string() }).optional(),
  /** A further sentence, by occupation. */
  notes: z.record(z.string(), z.string()).default({}),
  source: z.string().transform(sourceFor),
  /** What people call the subject. */
  terms: termsSchema,
  /** Kinds of purchase whose whole vocabulary leads here too. */
  kinds: z.array(z.string()).default([]),
  /** Its verdict holds whatever was bought, as being paid back does, so it goes ahead of the passage on the thing. */
  overrules: z.boolean().default(false),
  /** Ways of asking. */
  asks: z.array(z.string()).min(1),
});
export type Passage = z.infer<typeof passageSchema> & { id: string };

export const passages: Passage[] = readFolder("guide", byId(passageSchema))
  .flatMap((file) => Object.entries(file))
  .map(([id, passage]) => ({ id, ...passage }));

export const passageFor = lookupIn(Object.fromEntries(passages.map((passage) => [passage.id, passage])), "passage");
