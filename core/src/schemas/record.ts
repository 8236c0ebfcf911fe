// What a user records without a receipt: diaries, vehicles, older equipment and choices.
import { z } from "zod";
import { centsSchema, freeText, fySchema, idSchema, momentSchema, pastDateSchema } from "./common";
import { categorySchema, equipmentSchema, itemKindSchema, saleSchema, workUseSchema } from "./deduction";

const between = (least: number, most: number, message: string) =>
  z.number(message).min(least, message).max(most, message);

const required = (maxLength: number, message: string) => freeText(maxLength).refine((text) => text !== "", message);

const odometerSchema = between(0, 9_999_999, "Enter the odometer reading in kilometres.");

const annotations = { note: freeText(500).nullish(), forBusiness: z.boolean().optional() };

export const logbookSchema = z.object({
  from: pastDateSchema,
  odometerStart: odometerSchema,
  /** Both are empty while the logbook is still being kept. */
  to: pastDateSchema.nullish(),
  odometerEnd: odometerSchema.nullish(),
});
export type Logbook = z.infer<typeof logbookSchema>;

export const vehicleSchema = z.object({
  kind: z.literal("vehicle"),
  name: required(60, "Give the vehicle a name."),
  /** False from one tonne of load, and for a motorcycle. */
  isCar: z.boolean(),
  /** For any year that has no share of its own and no finished logbook. */
  workUsePct: workUseSchema.nullish(),
  logbook: logbookSchema.nullish(),
  note: annotations.note,
});

export const tripSchema = z.object({
  kind: z.literal("trip"),
  date: pastDateSchema,
  km: between(0.1, 5000, "A trip must be from 0.1 to 5,000 km."),
  purpose: required(200, "Say what the trip was for."),
  vehicleId: idSchema,
  odometerStart: odometerSchema.nullish(),
  odometerEnd: odometerSchema.nullish(),
  ...annotations,
});

export const homeHoursSchema = z.object({
  kind: z.literal("home"),
  date: pastDateSchema,
  hours: between(0.01, 24, "Enter the hours of one day: more than 0, and 24 at most."),
  ...annotations,
});

const LOADS_RANGE = "Enter a whole number of loads from 1 to 50.";

export const laundrySchema = z.object({
  kind: z.literal("laundry"),
  date: pastDateSchema,
  loads: z.int(LOADS_RANGE).min(1, LOADS_RANGE).max(50, LOADS_RANGE),
  /** Washed with private clothes. */
  mixed: z.boolean(),
  ...annotations,
});

export const assetSchema = z.object({
  kind: z.literal("asset"),
  name: required(200, "Say what the equipment is."),
  firstUsed: pastDateSchema,
  costCents: centsSchema,
  lifeYears: equipmentSchema.shape.lifeYears,
  method: equipmentSchema.shape.method.unwrap(),
  workUsePct: workUseSchema.nullish(),
  vehicleId: idSchema.nullish(),
  sold: saleSchema.nullish(),
  ...annotations,
});

/** Null takes a choice back. */
export const yearChoicesSchema = z.object({
  homeMethod: z.enum(["fixed", "actual"]).nullish(),
  carMethods: z.record(idSchema, z.enum(["km", "logbook"]).nullable()).optional(),
  vehicleShares: z.record(idSchema, workUseSchema.nullable()).optional(),
});
export type YearChoices = z.infer<typeof yearChoicesSchema>;

const yearSchema = yearChoicesSchema.extend({
  kind: z.literal("year"),
  fy: fySchema,
  /** What the profile said in that year. The server sets it when the profile later changes. */
  work: z
    .object({
      occupation: z.string().max(60),
      occupationOther: freeText(100).nullable(),
      secondOccupation: z.string().max(60).nullable(),
    })
    .optional(),
});

/** The user's last decision on one kind of thing from one seller. The server learns it, and the user may forget it. */
const habitSchema = z.object({
  kind: z.literal("habit"),
  seller: freeText(200),
  itemKind: itemKindSchema,
  /** The thing decided on, for showing. */
  label: freeText(200),
  deductionId: idSchema,
  category: categorySchema,
  workUsePct: workUseSchema,
  userDecision: z.enum(["accepted", "rejected"]),
  vehicleId: idSchema.nullable(),
  forBusiness: z.boolean(),
});

const KINDS = [
  vehicleSchema,
  tripSchema,
  homeHoursSchema,
  laundrySchema,
  assetSchema,
  yearSchema,
  habitSchema,
] as const;

export const recordFieldsSchema = z.discriminatedUnion("kind", KINDS, "That is not a kind of record.");
export type RecordFields = z.infer<typeof recordFieldsSchema>;

export const recordInputSchema = recordFieldsSchema.and(z.object({ id: idSchema }));
export type RecordInput = z.infer<typeof recordInputSchema>;

/** If the record exists, only the `changed` fields are taken, so that another device's changes to the rest stand. */
const changedSchema = z.object({ changed: z.array(z.string().max(30)).max(30).optional() });

export const recordBodySchema = recordFieldsSchema.and(changedSchema);
export type RecordBody = z.infer<typeof recordBodySchema>;

export const recordSaveSchema = recordInputSchema.and(changedSchema);
export type RecordSave = z.infer<typeof recordSaveSchema>;

/** What is left to show of a deleted record, or of one in a locked year. */
const hiddenSchema = z.object({ kind: z.literal("hidden") });

export const taxRecordSchema = z
  .discriminatedUnion("kind", [...KINDS, hiddenSchema])
  .and(z.object({ id: idSchema, revision: z.int(), deleted: z.boolean(), updatedAt: momentSchema }));
export type TaxRecord = z.infer<typeof taxRecordSchema>;

/** A record as the rules need it, saved or not. */
export type AnyRecord = RecordInput | TaxRecord;

export type RecordOf<Kind extends RecordFields["kind"]> = Extract<RecordFields, { kind: Kind }> & { id: string };
export type Vehicle = RecordOf<"vehicle">;
export type Trip = RecordOf<"trip">;
export type Habit = RecordOf<"habit">;

export const recordsOfKind = <Kind extends RecordFields["kind"]>(records: readonly AnyRecord[], kind: Kind) =>
  records.filter((record) => record.kind === kind) as unknown as RecordOf<Kind>[];
