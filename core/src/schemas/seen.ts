import { z } from "zod";
import { idSchema } from "./common";
import { deductionEditSchema } from "./deduction";
import { fieldValuesSchema } from "./document";

/**
 * What a device showed when its user made a change. With it, the change is merged with whatever another device has
 * done since. Without it, the change simply replaces what is there.
 */
export const seenSchema = z.object({
  /** The values that an edit of the document replaces. */
  fields: fieldValuesSchema.optional(),
  /** The values that an edit of a deduction replaces. */
  choices: deductionEditSchema.optional(),
  wasPurchase: z.boolean(),
  acceptedIds: z.array(idSchema),
  conflictIds: z.array(idSchema),
  /** The conflict that this change answers. */
  settles: idSchema.optional(),
});
export type Seen = z.infer<typeof seenSchema>;
