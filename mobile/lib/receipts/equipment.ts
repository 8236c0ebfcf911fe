import { ASSUMED_LIFE_YEARS, type Deduction, type Equipment, INSTANT_CLAIM_LIMIT_CENTS } from "@tax-receipts/core";

export const ASSUMED_EQUIPMENT: Equipment = { lifeYears: ASSUMED_LIFE_YEARS, lifeAssumed: true, quantity: 1 };

/** Only the user can say whether such a purchase is equipment. */
export const isUnrecognised = (deduction: Deduction) => deduction.itemKinds.length === 0;

/** Whether being equipment would change what is claimed. */
export const couldBeAsset = ({ category, costCents }: Pick<Deduction, "category" | "costCents">) =>
  costCents > INSTANT_CLAIM_LIMIT_CENTS && (category === "D4" || category === "D5");
