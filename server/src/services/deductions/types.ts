import type { Deduction, Document, Profile } from "@tax-receipts/core";

export type Taxpayer = Pick<Profile, "occupation" | "occupationOther" | "employmentType">;

/** A deduction before it has an id or figures. */
export type Suggestion = Pick<
  Deduction,
  | "category"
  | "basis"
  | "workUsePct"
  | "confidence"
  | "label"
  | "reason"
  | "source"
  | "itemKinds"
  | "equipment"
  | "onTopOfStandard"
>;

export interface Purchase {
  /** Masked. Its deductions are only those that the user has decided or edited: their lines need no suggestion. */
  document: Document;
  /** The receipt's masked text, for what the line items alone do not say. */
  text: string;
  taxpayer: Taxpayer;
  /** What this user accepted before from the same merchant, newest first. */
  pastChoices: Deduction[];
}
