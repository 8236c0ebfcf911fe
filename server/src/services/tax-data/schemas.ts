import { categorySchema, CLAIM_CATEGORIES, oftenMissedSchema } from "@tax-receipts/core";
import { z } from "zod";

const id = z.string().regex(/^[a-z][a-z0-9-]{0,59}$/);
const ids = z.array(id).default([]);
export const byId = <Schema extends z.ZodType>(schema: Schema) => z.record(id, schema);

/** Rows of comma-separated terms, as `expandTerms` reads them. */
export const termsSchema = z.array(z.string().min(1));

/** How well a kind of thing fits a line of work, best first. */
export const STANDINGS = ["clear", "likely", "possible", "unrelated"] as const;
const standingSchema = z.enum(STANDINGS);
export type Standing = z.infer<typeof standingSchema>;

export const ruleSchema = z.strictObject({
  /** One short sentence, which a card shows alone. */
  says: z.string().endsWith(".").max(64),
  /** A clause that says more, or what to check. `{work}` stands for the line of work. */
  check: z.string().optional(),
  /** Without one, the source is the guide to the user's occupation. */
  source: id.optional(),
});
export type Rule = z.infer<typeof ruleSchema>;

export const kindSchema = z.strictObject({
  name: z.string(),
  category: categorySchema,
  rule: id,
  /** For an occupation that does not list this kind. */
  standing: standingSchema,
  /** Set where the topic decides, as for a course: the standing when it is the occupation's own. */
  onOwnSubject: standingSchema.optional(),
  /** `mixed` is seldom all for work. `trip` depends on where the user was going. */
  use: z.enum(["mixed", "trip"]).optional(),
  /** Set on equipment. */
  lifeYears: z.union([z.number().positive(), z.literal("unknown")]).optional(),
  /** Set on what is not kept. A kind with neither this nor a life is equipment only when it is dear. */
  form: z.enum(["service", "consumable"]).optional(),
  role: z.enum(["vehicle", "vehicle-cost", "home-cost"]).optional(),
  /** Kinds that are sold side by side, so that a word for one bears out a word for another. */
  department: id.optional(),
  /** The label that it had in earlier returns. */
  formerly: z.strictObject({ beforeFy: z.int(), category: categorySchema }).optional(),
  /** The law leaves no doubt about its label, so an AI provider may not move it. */
  settled: z.boolean().default(false),
  /** No answer from the user makes it a safe claim. */
  staysLow: z.boolean().default(false),
  /** Kinds of seller that know better: a shirt on a dry cleaner's receipt is laundry. */
  yieldsTo: ids,
  onTopOfStandard: z.boolean().default(false),
});
export type Kind = z.infer<typeof kindSchema> & { id: string };

/** Words that turn one kind of thing into another, as a logo does a shirt. */
export const modifierSchema = z.strictObject({
  /** Kinds, or whole categories. */
  of: z.array(z.string()),
  becomes: id,
  /** The words may stand anywhere on the receipt, as "car loan" does above a line of interest. */
  anywhere: z.boolean().default(false),
  terms: termsSchema,
});

/** Words that set the effective life of some kinds of equipment, as "cordless" does a drill's. */
export const lifeRuleSchema = z.strictObject({ of: ids, years: z.number().positive(), terms: termsSchema });

export const cuesSchema = z.strictObject({
  /** Something done to a thing, or paid for its use. */
  upkeep: termsSchema,
  /** Upkeep that is also sold with the thing itself. */
  thrownIn: termsSchema,
  /** Holds a word of upkeep or service, but describes goods. */
  ofGoods: termsSchema,
  service: termsSchema,
  /** Used up, though its kind also holds things that last. */
  supply: termsSchema,
  /** Makes equipment of the word before it. */
  machine: termsSchema,
  /** May follow a thing's name without being a thing. */
  trailing: termsSchema,
  workTrip: termsSchema,
  boilerplate: termsSchema,
});

export const missedSchema = oftenMissedSchema.omit({ id: true }).extend({ source: id });

export const occupationSchema = z.strictObject({
  id,
  name: z.string(),
  /** Completes "your work in …". */
  work: z.string(),
  aliases: termsSchema,
  source: id,
  claimable: z.array(z.string()),
  wronglyClaimed: z.array(z.string()),
  oftenMissed: ids,
  subjects: z.strictObject({ own: ids, near: ids }),
  kinds: z.strictObject({ clear: ids, likely: ids, possible: ids, unrelated: ids }),
  /** A year's usual claim. These are our estimates: the tax office publishes none by occupation and label. */
  estimatedBenchmarkDollars: z.record(z.enum(CLAIM_CATEGORIES).exclude(["D15"]), z.int().positive()),
});
