import { v5 as derivedId } from "uuid";
import { type CalendarDate, sydneyDate } from "../dates";
import { documentFy, effectiveDate, fyOf } from "../financial-year";
import { percentOf } from "../money";
import type { Deduction } from "../schemas/deduction";
import type { Document } from "../schemas/document";
import { allocateCosts } from "./costs";
import { declineSchedule, isDepreciated } from "./depreciation";

/** Whether the user has had a say in it. Analysis replaces only the others. */
export const isUsersOwn = (deduction: Deduction) => deduction.editedByUser || deduction.userDecision !== "pending";

/** An asset whose later year the user has decided is theirs as well, or that year would go with it. */
export function usersOwn({ deductions }: Pick<Document, "deductions">): Deduction[] {
  const decidedAssets = new Set(deductions.filter(isUsersOwn).map(({ carried }) => carried?.fromId));
  return deductions.filter((deduction) => isUsersOwn(deduction) || decidedAssets.has(deduction.id));
}

const withClaim = (deduction: Deduction): Deduction => ({
  ...deduction,
  deductibleCents: deduction.category === "none" ? 0 : percentOf(deduction.baseCents, deduction.workUsePct),
});

/** One deduction for each year of an asset so far. A later year keeps what the user made of it. */
function yearsOfUse(first: Deduction, purchased: CalendarDate, known: Deduction[], thisFy: number): Deduction[] {
  if (!isDepreciated(first)) return [first];
  const decided = known.filter((deduction) => deduction.carried?.fromId === first.id && isUsersOwn(deduction));
  const lastFy = Math.max(first.fy, thisFy, ...decided.map(({ fy }) => fy));
  const asset = { costCents: first.costCents, lifeYears: first.equipment.lifeYears, purchased };

  return declineSchedule(asset, lastFy).flatMap(({ fy, declineCents }, years) => {
    const figures = { fy, baseCents: declineCents, costCents: first.costCents, equipment: first.equipment };
    if (years === 0) return { ...first, ...figures };
    // The phone and the server each work this id out, and must agree.
    const id = derivedId(String(fy), first.id);
    const carried = { fromId: first.id, years };
    const own = decided.find((deduction) => deduction.id === id);
    if (own) return { ...own, ...figures, carried };
    if (first.userDecision === "rejected" || fy > thisFy || declineCents === 0) return [];
    return { ...first, ...figures, id, carried, userDecision: "pending" as const, editedByUser: false };
  });
}

/** Works out every figure that follows from a document's fields: its year, and each deduction's base and claim. */
export function priceDocument(document: Document, today = sydneyDate()): Document {
  // A stub lacks the amounts that its bases came from.
  if (document.locked) return { ...document, deductions: document.deductions.map(withClaim) };

  const purchased = effectiveDate(document);
  const fy = documentFy(document);
  const direct = document.deductions.filter((deduction) => !deduction.carried);
  const costs = allocateCosts(document, direct);
  const deductions = direct.flatMap((deduction) => {
    const costCents = costs.get(deduction.id) ?? 0;
    const first = { ...deduction, fy, costCents, baseCents: costCents };
    return yearsOfUse(first, purchased, document.deductions, fyOf(today)).map(withClaim);
  });
  return { ...document, fy, deductions };
}
