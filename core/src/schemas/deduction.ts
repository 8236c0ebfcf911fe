import { z } from "zod";
import { centsSchema, freeText, fySchema, idSchema, pastDateSchema, sourceSchema } from "./common";

export const CLAIM_CATEGORIES = ["D1", "D2", "D3", "D4", "D5", "gifts", "D10", "D15"] as const;
export type ClaimCategory = (typeof CLAIM_CATEGORIES)[number];

export const categorySchema = z.enum([...CLAIM_CATEGORIES, "none"]);
export type Category = z.infer<typeof categorySchema>;

export const confidenceSchema = z.enum(["high", "medium", "low"]);
export type Confidence = z.infer<typeof confidenceSchema>;

export const MAX_LINE_ITEMS = 500;

/** Which part of the receipt a deduction covers. `remainder` is all that no other deduction covers. */
export const basisSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("remainder") }),
  z.object({ kind: z.literal("lines"), lineItemIds: z.array(idSchema).min(1).max(MAX_LINE_ITEMS) }),
  z.object({ kind: z.literal("amount"), cents: centsSchema }),
]);
export type Basis = z.infer<typeof basisSchema>;

const LIFE_RANGE = "The effective life must be from 1 to 50 years.";
const QUANTITY_RANGE = "The quantity must be a whole number from 1 to 100,000.";
const WORK_USE_RANGE = "Work use must be a whole number from 0 to 100.";

export const equipmentSchema = z.object({
  lifeYears: z.number(LIFE_RANGE).min(1, LIFE_RANGE).max(50, LIFE_RANGE),
  lifeAssumed: z.boolean(),
  quantity: z.int(QUANTITY_RANGE).min(1, QUANTITY_RANGE).max(100_000, QUANTITY_RANGE),
  /** Diminishing value, unless it says otherwise. */
  method: z.enum(["diminishing", "prime"]).optional(),
});
export type Equipment = z.infer<typeof equipmentSchema>;

/** A loss is a sale for nothing. */
export const saleSchema = z.object({ date: pastDateSchema, proceedsCents: centsSchema });
export type Sale = z.infer<typeof saleSchema>;

export const workUseSchema = z.int(WORK_USE_RANGE).min(0, WORK_USE_RANGE).max(100, WORK_USE_RANGE);

export const itemKindSchema = z.string().regex(/^[a-z][a-z0-9-]{0,59}$/);

/** What a line is, whoever bought it and whatever they decide. */
export const thingSchema = z.object({
  /** Null stands for a receipt that has no lines. */
  lineItemId: idSchema.nullable(),
  kind: itemKindSchema,
  /** Set on equipment at any price, so that a corrected amount is still treated rightly. */
  life: z.object({ years: z.number(), assumed: z.boolean() }).nullable(),
  /** A vehicle's purchase, its running cost, or a cost that the fixed rate for home hours absorbs. */
  role: z.enum(["vehicle", "vehicle-cost", "home-cost"]).nullable(),
});
export type Thing = z.infer<typeof thingSchema>;

export const deductionSchema = z.object({
  id: idSchema,
  documentId: idSchema,
  category: categorySchema,
  fy: fySchema,
  basis: basisSchema,
  /** What the covered part of the receipt cost. */
  costCents: centsSchema,
  /** The cost, or for equipment over $300 this year's decline in value. */
  baseCents: centsSchema,
  workUsePct: workUseSchema,
  deductibleCents: centsSchema,
  confidence: confidenceSchema,
  /** What was bought, in a few words. */
  label: freeText(200),
  reason: freeText(600),
  source: sourceSchema.nullable(),
  /** Ids from the server's vocabulary of things bought, the dearest first. */
  itemKinds: z.array(itemKindSchema).max(MAX_LINE_ITEMS),
  /** Set when all that it covers is one piece of equipment, at any price. */
  equipment: equipmentSchema.nullable(),
  /** The user said whether it is equipment. Otherwise `equipment` follows the document's `things`. */
  equipmentByUser: z.boolean(),
  /** The user's answer to whether its equipment belongs to a set that cost over $300. */
  inSet: z.boolean().nullable(),
  sold: saleSchema.nullable(),
  /** The year that the user put it in, in place of the document's. */
  chosenFy: fySchema.nullable(),
  vehicleId: idSchema.nullable(),
  /** A cost of the user's own business, which reaches no D label. */
  forBusiness: z.boolean(),
  /** What the suggestion needs the user to say. */
  question: z.enum(["work-use", "work-trip", "vehicle", "work-purpose"]).nullable(),
  /** Ordinary clothing and commuting, whose confidence no answer lifts. */
  staysLow: z.boolean(),
  /** What an earlier release counted. The year counts this until the user takes the new figure. */
  earlierFigure: z.object({ category: categorySchema, fy: fySchema, deductibleCents: centsSchema }).nullable(),
  /** Set on a later year of an asset: the deduction of the purchase year, and how many years after it this is. */
  carried: z.object({ fromId: idSchema, years: z.int().min(1) }).nullable(),
  /** Union and association fees and income protection are claimed on top of the standard deduction. */
  onTopOfStandard: z.boolean(),
  userDecision: z.enum(["pending", "accepted", "rejected"]),
  /** Rejected because the employer paid it back. */
  reimbursed: z.boolean(),
  editedByUser: z.boolean(),
});
export type Deduction = z.infer<typeof deductionSchema>;

export const deductionEditSchema = deductionSchema
  .pick({
    category: true,
    workUsePct: true,
    userDecision: true,
    reimbursed: true,
    basis: true,
    equipment: true,
    equipmentByUser: true,
    inSet: true,
    sold: true,
    chosenFy: true,
    vehicleId: true,
    forBusiness: true,
    earlierFigure: true,
  })
  .partial();
export type DeductionEdit = z.infer<typeof deductionEditSchema>;

/** A deduction that the user adds or restores. Without a `basis`, `baseCents` is the amount that it covers. */
export const deductionInputSchema = deductionSchema
  .partial()
  .required({ id: true, documentId: true, category: true, workUsePct: true });
export type DeductionInput = z.infer<typeof deductionInputSchema>;
