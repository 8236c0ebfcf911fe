import { z } from "zod";
import { sourceSchema } from "./common";

export const oftenMissedSchema = z.object({
  id: z.string(),
  title: z.string(),
  reason: z.string(),
  /** A deduction of one of these kinds shows that the user is not missing it. */
  itemKinds: z.array(z.string()),
  /** Set where it is claimed with this kind of record, which then shows the same. */
  record: z.enum(["trip", "home", "laundry"]).optional(),
  source: sourceSchema,
});
export type OftenMissed = z.infer<typeof oftenMissedSchema>;

/** `GET /reference`: the part of the server's tax data that screens show. The phone caches it. */
export const referenceSchema = z.object({
  occupations: z.array(z.object({ id: z.string(), name: z.string() })),
  /** For this user's occupation. */
  oftenMissed: z.array(oftenMissedSchema),
  /** Whether the operator has set an AI provider. */
  aiEnabled: z.boolean(),
});
export type Reference = z.infer<typeof referenceSchema>;
