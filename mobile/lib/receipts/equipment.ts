import { ASSUMED_LIFE_YEARS, type Deduction, type Equipment, isOverInstantLimit } from "@tax-receipts/core";

export const ASSUMED_EQUIPMENT: Equipment = { lifeYears: ASSUMED_LIFE_YEARS, lifeAssumed: true, quantity: 1 };

/** Only the user can say whether such a purchase is equipment. */
export const isUnrecognised = (deduction: Deduction) => deduction.itemKinds.length === 0;

/** Whether being equipment would change what is claimed. */
export const couldBeAsset = ({ category, costCents }: Pick<Deduction, "category" | "costCents">) =>
  isOverInstantLimit(costCents, 1) && (category === "D4" || category === "D5");
