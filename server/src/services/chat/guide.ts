import { CLAIM_CATEGORIES } from "@tax-receipts/core";
import { z } from "zod";
import { sourceFor } from "../tax-data";
import { lookupIn, readData, readFolder } from "../tax-data/files";
import { byId, termsSchema } from "../tax-data/schemas";

const verdictSchema = z.enum(["yes", "no", "depends"]);
export type Verdict = z.infer<typeof verdictSchema>;

const passageSchema = z.strictObject({
  title: z.string(),
  /** The verdict comes first. `{name}` stands for one of the figures in figures.ts. */
  answer: z.string(),
  /** On claiming its subject, when the question states no circumstances. A passage of facts has none. */
  verdict: verdictSchema.optional(),
  /** Where its subject goes in the return. */
  label: z.enum(CLAIM_CATEGORIES).optional(),
  /** Rulings can name several passages at once by this. */
  family: z.string().optional(),
  /** The answer for the years before a change in the law. */
  earlier: z.strictObject({ before: z.int(), answer: z.string() }).optional(),
  /** A further sentence, by occupation. */
  notes: z.record(z.string(), z.string()).default({}),
  source: z.string().transform(sourceFor),
  /** What people call the subject. */
  terms: termsSchema,
  /** Kinds of purchase whose whole vocabulary leads here too. */
  kinds: z.array(z.string()).default([]),
  /** Its verdict holds whatever was bought, as that of a fine does, so it goes ahead of the passage on the thing. */
  overrules: z.boolean().default(false),
  /** Ways of asking. */
  asks: z.array(z.string()).min(1),
});
export type Passage = z.infer<typeof passageSchema> & { id: string };

export const passages: Passage[] = readFolder("guide/passages", byId(passageSchema))
  .flatMap((file) => Object.entries(file))
  .map(([id, passage]) => ({ id, ...passage }));

export const passageFor = lookupIn(Object.fromEntries(passages.map((passage) => [passage.id, passage])), "passage");

const rulingSchema = z.strictObject({
  /** Tags of the question: a space means "and", `/` "or" and `!` "not". */
  when: z.string().transform((text) => text.split(" ").map((choice) => choice.split("/"))),
  /** Whether it is allowed. A ruling that states a fact has none. */
  verdict: verdictSchema.optional(),
  /** The answer when asked "do I need…?", where it has one. */
  needed: verdictSchema.optional(),
  /** Absent when the passage says it well enough. */
  says: z.string().optional(),
  passage: z.string().transform(passageFor),
  /** The first and last years that it holds for. */
  from: z.int().default(0),
  until: z.int().default(9999),
});
export type Ruling = z.infer<typeof rulingSchema>;

const rulingsIn = (name: string) => readData(`guide/rulings/${name}.json`, z.array(rulingSchema));

/** In each list the first that fits is taken. */
export const rulings = {
  /** Circumstances that settle a claim, whatever its price. */
  circumstances: rulingsIn("circumstances"),
  facts: rulingsIn("facts"),
};
