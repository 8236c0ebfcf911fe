// The user's last decision on a kind of thing from a seller is where the next suggestion starts.
import type { Deduction, Habit } from "@tax-receipts/core";
import { UNKNOWN } from "./clues";
import type { IdentifiedLine } from "./things";
import { UNCLAIMED, type Verdict } from "./verdict";

export interface StartingPoint extends Verdict, Pick<Deduction, "vehicleId"> {
  remembered: boolean;
}

/** One line that was not recognised says nothing of the next. A whole docket from a seller of fuel does. */
export function habitFor({ item, identity: { kind, evidence } }: IdentifiedLine, habits: Habit[]): Habit | undefined {
  if (kind.id === UNKNOWN || (item && evidence === "shop")) return undefined;
  return habits.find(({ itemKind }) => itemKind === kind.id);
}

export function startingPoint(verdict: Verdict, habit: Habit | undefined, staysLow: boolean): StartingPoint {
  const fresh = { ...verdict, vehicleId: null, remembered: false };
  if (!habit) return fresh;
  if (habit.userDecision === "rejected" || habit.category === "none") {
    if (verdict.category === "none") return fresh;
    return { ...fresh, ...UNCLAIMED, confidence: "medium", ruleId: "declined" };
  }

  const { category, workUsePct, vehicleId, forBusiness } = habit;
  const remembered = { ...verdict, category, workUsePct, vehicleId, forBusiness, remembered: true };
  if (verdict.category === "none") {
    return { ...remembered, confidence: "low", question: "work-purpose", ruleId: "claimed-before" };
  }
  // A share or a vehicle holds from one bill to the next. Each trip and each purchase has a purpose of its own.
  const isAnswered = verdict.question === "work-use" || (verdict.question === "vehicle" && vehicleId !== null);
  if (isAnswered && !staysLow) return { ...remembered, confidence: "medium", question: null };
  const isMoved = category !== verdict.category && verdict.confidence === "high";
  return isMoved ? { ...remembered, confidence: "medium" } : remembered;
}
