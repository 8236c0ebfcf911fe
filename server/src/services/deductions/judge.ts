// Whether this occupation may claim a thing, and how sure that is.
import { ASSUMED_LIFE_YEARS, type Category, type Confidence, type Equipment } from "@tax-receipts/core";
import type { Occupation } from "../tax-data";
import { type Kind, type Standing, STANDINGS } from "../tax-data/schemas";
import { UNKNOWN } from "./clues";
import type { Thing } from "./identify";

export interface Verdict {
  kind: Kind;
  category: Category;
  confidence: Confidence;
  workUsePct: number;
  /** The rule that explains it. */
  ruleId: string;
  /** Only the sort of shop suggests what it is. */
  guessed: boolean;
  life: Omit<Equipment, "quantity"> | null;
}

const MIXED_USE_PCT = 50;

function standingOf({ kind, subjects, isWorkTrip }: Thing, occupation: Occupation): [Standing, ruleId: string] {
  if (isWorkTrip) return ["likely", kind.category === "D1" ? kind.rule : "work-trip"];
  const usual = STANDINGS.find((standing) => occupation.kinds[standing].includes(kind.id)) ?? kind.standing;
  if (!kind.onOwnSubject || !subjects.length) return [usual, kind.rule];
  const isAmong = (listed: string[]) => subjects.some((subject) => listed.includes(subject));
  if (isAmong(occupation.subjects.own)) return [kind.onOwnSubject, kind.id === UNKNOWN ? "own-field" : kind.rule];
  return isAmong(occupation.subjects.near) ? [usual, kind.rule] : ["possible", "another-field"];
}

function lifeOf({ kind: { lifeYears }, isUpkeep }: Thing): Verdict["life"] {
  if (!lifeYears || isUpkeep) return null;
  const lifeAssumed = lifeYears === "unknown";
  return { lifeYears: lifeAssumed ? ASSUMED_LIFE_YEARS : lifeYears, lifeAssumed };
}

export function judge(thing: Thing, occupation: Occupation): Verdict {
  const { kind, evidence } = thing;
  const [standing, ruleId] = standingOf(thing, occupation);
  const isSure = standing === "clear" && evidence === "named";
  const about = {
    kind,
    ruleId,
    category: kind.category,
    life: lifeOf(thing),
    guessed: evidence === "shop" && kind.id !== UNKNOWN,
  };

  if (kind.category === "none" || standing === "unrelated") {
    const unclaimed = { ...about, category: "none" as const, workUsePct: 0 };
    if (evidence === "shop") return { ...unclaimed, confidence: "low", ruleId: "unknown" };
    if (standing === "unrelated") return { ...unclaimed, confidence: "medium", ruleId: "unrelated" };
    return { ...unclaimed, confidence: isSure ? "high" : "medium" };
  }
  if (standing === "possible") return { ...about, confidence: "low", workUsePct: 0 };
  if (kind.use === "mixed") return { ...about, confidence: "medium", workUsePct: MIXED_USE_PCT };
  if (kind.use === "trip") return { ...about, confidence: "medium", workUsePct: thing.isWorkTrip ? 100 : 0 };
  return { ...about, confidence: isSure ? "high" : "medium", workUsePct: 100 };
}
