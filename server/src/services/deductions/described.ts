// Judges a thing that someone describes, by the same steps as a line of a receipt.
import { type Deduction, fyOf, sydneyDate, type Thing } from "@tax-receipts/core";
import type { Kind } from "../tax-data/schemas";
import { isDearEquipment } from "./basket";
import { UNKNOWN } from "./clues";
import { identifierFor } from "./identify";
import { equipmentNotes, explain } from "./reasons";
import type { Taxpayer } from "./types";
import { verdictFor } from "./verdict";

export interface Judgement
  extends
    Pick<Deduction, "category" | "confidence" | "workUsePct" | "question" | "reason" | "source">,
    Pick<Thing, "life" | "role"> {
  kind: Kind;
  /** False when the words name nothing that the rules know. */
  isKnown: boolean;
  /** At the price given, it cannot be claimed at once. */
  isDepreciated: boolean;
}

export function judgeDescribed(
  description: string,
  taxpayer: Taxpayer,
  { priceCents, fy = fyOf(sydneyDate()) }: { priceCents?: number; fy?: number } = {},
): Judgement {
  const identity = identifierFor(null, "").line(description, { costCents: priceCents ?? null, quantity: 1 });
  const verdict = verdictFor(identity, taxpayer, fy);
  const { kind, life, role } = identity;
  const { category, confidence, workUsePct, question } = verdict;
  const isDepreciated = role === "vehicle" || isDearEquipment({ life, costCents: priceCents ?? 0 });
  const line = { ...identity, ...verdict };
  const explanation = explain(line, taxpayer, equipmentNotes(line, isDepreciated));
  const isKnown = kind.id !== UNKNOWN;
  return { kind, isKnown, life, role, isDepreciated, category, confidence, workUsePct, question, ...explanation };
}
