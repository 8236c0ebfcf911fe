import type { Deduction, Document, Habit, Profile } from "@tax-receipts/core";
import type { IdentifiedLine } from "./things";

export type Taxpayer = Pick<Profile, "occupation" | "occupationOther" | "secondOccupation" | "employmentType">;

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
  | "question"
  | "staysLow"
  | "vehicleId"
  | "forBusiness"
  | "onTopOfStandard"
>;

export interface Purchase {
  /** Masked. Its deductions are only those that the user has decided or edited: their lines need no suggestion. */
  document: Document;
  /** The receipt's masked text, for what the line items alone do not say. */
  text: string;
  lines: IdentifiedLine[];
  taxpayer: Taxpayer;
  /** The user's last decision on each kind of thing from this seller. */
  habits: Habit[];
}
