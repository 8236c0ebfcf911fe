// Whether a taxpayer may claim a thing, and how sure that is.
import type { Category, Deduction } from "@tax-receipts/core";
import { type Occupation, occupationsOf } from "../tax-data";
import { type Kind, type Standing, STANDINGS } from "../tax-data/schemas";
import { UNKNOWN } from "./clues";
import type { Identity } from "./identify";
import type { Taxpayer } from "./types";

export interface Verdict extends Pick<
  Deduction,
  "category" | "confidence" | "workUsePct" | "question" | "forBusiness"
> {
  /** The rule that explains it. */
  ruleId: string;
  /** The one of the taxpayer's occupations that the thing fits best. */
  occupation: Occupation;
}

const MIXED_USE_PCT = 50;

export const UNCLAIMED = { category: "none", workUsePct: 0, question: null, forBusiness: false } as const;

export const isWorkExpense = (category: Category) => !["none", "gifts", "D10", "D15"].includes(category);

function standingOf({ kind, subjects, isWorkTrip }: Identity, occupation: Occupation): [Standing, ruleId: string] {
  if (isWorkTrip) return ["likely", kind.category === "D1" ? kind.rule : "work-trip"];
  const usual = STANDINGS.find((standing) => occupation.kinds[standing].includes(kind.id)) ?? kind.standing;
  if (!kind.onOwnSubject || !subjects.length) return [usual, kind.rule];
  const isAmong = (listed: string[]) => subjects.some((subject) => listed.includes(subject));
  if (isAmong(occupation.subjects.own)) return [kind.onOwnSubject, kind.id === UNKNOWN ? "own-field" : kind.rule];
  return isAmong(occupation.subjects.near) ? [usual, kind.rule] : ["possible", "another-field"];
}

/** The main occupation wins a tie. */
function bestStanding(identity: Identity, taxpayer: Taxpayer) {
  return occupationsOf(taxpayer)
    .map((occupation) => {
      const [standing, ruleId] = standingOf(identity, occupation);
      return { occupation, standing, ruleId };
    })
    .reduce((best, next) => (STANDINGS.indexOf(next.standing) < STANDINGS.indexOf(best.standing) ? next : best));
}

function questionOf({ kind, isWorkTrip }: Identity, standing: Standing): Verdict["question"] {
  if (kind.category === "D1") return "vehicle";
  if (kind.use === "trip") return isWorkTrip ? null : "work-trip";
  if (kind.use === "mixed") return "work-use";
  return standing === "possible" ? "work-purpose" : null;
}

const categoryIn = (fy: number, { category, formerly }: Kind) =>
  formerly && fy < formerly.beforeFy ? formerly.category : category;

export function verdictFor(identity: Identity, taxpayer: Taxpayer, fy: number): Verdict {
  const { kind, evidence, isWorkTrip } = identity;
  const { standing, ...grounds } = bestStanding(identity, taxpayer);
  const confidence = standing === "clear" && evidence === "named" ? "high" : "medium";

  if (kind.category === "none" || standing === "unrelated") {
    const unclaimed = { ...grounds, ...UNCLAIMED };
    if (evidence === "shop") return { ...unclaimed, confidence: "low", ruleId: "unknown" };
    return { ...unclaimed, confidence, ruleId: standing === "unrelated" ? "unrelated" : grounds.ruleId };
  }

  const category = categoryIn(fy, kind);
  const forBusiness = taxpayer.employmentType === "contractor" && isWorkExpense(category);
  const claim = { ...grounds, category, forBusiness, question: questionOf(identity, standing) };
  if (standing === "possible") return { ...claim, confidence: "low", workUsePct: 0 };
  if (kind.use === "mixed") return { ...claim, confidence: "medium", workUsePct: MIXED_USE_PCT };
  if (kind.use === "trip") return { ...claim, confidence: "medium", workUsePct: isWorkTrip ? 100 : 0 };
  return { ...claim, confidence, workUsePct: 100 };
}
