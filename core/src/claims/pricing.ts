// One document's own figures. `year/` then sets them beside the user's other documents and records.
import { v5 as derivedId } from "uuid";
import { sydneyDate } from "../dates";
import { documentFy, fyOf } from "../financial-year";
import { percentOf, sumCents } from "../money";
import type { Deduction } from "../schemas/deduction";
import type { Document } from "../schemas/document";
import { allocateCosts } from "./costs";
import { directDeductions } from "./lines";
import { type Links, partsIn } from "./parts";
import { isPurchase } from "./permissions";
import { hasOwnEquipment, piecesByDeduction } from "./pieces";

/** Whether the user has had a say in it. Analysis replaces only the others. */
export const isUsersOwn = (deduction: Deduction) => deduction.editedByUser || deduction.userDecision !== "pending";

/** An asset whose later year the user has decided is theirs as well, or that year would go with it. */
export function usersOwn({ deductions }: Pick<Document, "deductions">): Deduction[] {
  const decidedAssets = new Set(deductions.filter(isUsersOwn).map(({ carried }) => carried?.fromId));
  return deductions.filter((deduction) => isUsersOwn(deduction) || decidedAssets.has(deduction.id));
}

/** What the employer repaid in one year of an asset is claimed in none. */
export function isRepaid({ deductions }: Pick<Document, "deductions">, deduction: Deduction): boolean {
  const firstId = deduction.carried?.fromId ?? deduction.id;
  return deductions.some(({ id, carried, reimbursed }) => reimbursed && (carried?.fromId ?? id) === firstId);
}

/** Whether the deduction's figure is a year's decline in value, by its own receipt alone. */
export const isDepreciated = (document: Document, deduction: Deduction) =>
  deduction.carried !== null || partsIn(document, deduction, deduction.fy).some(({ asset }) => asset);

const withClaim = (deduction: Deduction): Deduction => ({
  ...deduction,
  deductibleCents: deduction.category === "none" ? 0 : percentOf(deduction.baseCents, deduction.workUsePct),
});

/** An earlier release claimed its whole price, which leaves nothing for later years until that is changed. */
const wasClaimedAtOnce = ({ earlierFigure, costCents, workUsePct }: Deduction) =>
  earlierFigure?.deductibleCents === percentOf(costCents, workUsePct);

/** One deduction for each later year of an asset so far. Each keeps what the user made of it. */
function laterYears(document: Document, first: Deduction, thisFy: number, links?: Links): Deduction[] {
  const decided = document.deductions.filter((one) => one.carried?.fromId === first.id && isUsersOwn(one));
  const lastFy = Math.max(thisFy, ...decided.map(({ fy }) => fy));
  const counts = isPurchase(document) && !isRepaid(document, first) && first.category !== "none";
  const offers = counts && first.userDecision !== "rejected" && !wasClaimedAtOnce(first);
  const isOffered = (one: Deduction) => one.carried?.fromId === first.id && !isUsersOwn(one);
  const isDearByExchange = links?.isExchange && !document.deductions.some(isOffered);

  const years: Deduction[] = [];
  let { workUsePct } = first;
  for (let fy = first.fy + 1; fy <= lastFy; fy++) {
    const parts = counts ? partsIn(document, first, fy, links).filter(({ asset }) => asset) : [];
    const baseCents = sumCents(parts.map((part) => part.baseCents));
    const own = decided.find((deduction) => deduction.fy === fy);
    const isSoldNow = parts.some(({ asset }) => asset?.sold && fyOf(asset.sold.date) === fy);
    if (!own && !(offers && fy <= thisFy && (baseCents > 0 || isSoldNow))) continue;

    // The user accepted it at once, before its twin or an exchange made it dear, so the rest needs no second yes.
    const follows = isDearByExchange || parts.every(({ isOneOfMany }) => isOneOfMany);
    workUsePct = own?.workUsePct ?? workUsePct;
    years.push({
      ...first,
      // The phone and the server each work this id out, and must agree.
      id: derivedId(String(fy), first.id),
      fy,
      baseCents,
      workUsePct,
      carried: { fromId: first.id, years: fy - first.fy },
      userDecision: own?.userDecision ?? (follows ? first.userDecision : "pending"),
      reimbursed: own?.reimbursed ?? false,
      editedByUser: own?.editedByUser ?? false,
      earlierFigure: own?.earlierFigure ?? null,
    });
  }
  return years;
}

/** Works out every figure that follows from a document's fields: its year, and each deduction's base and claim. */
export function priceDocument(document: Document, today = sydneyDate(), links?: Links): Document {
  // A stub lacks the amounts that its bases came from.
  if (document.locked) return { ...document, deductions: document.deductions.map(withClaim) };

  const fy = documentFy(document);
  const costs = allocateCosts(document, directDeductions(document));
  const withCost = (one: Deduction) => ({ ...one, fy: one.chosenFy ?? fy, costCents: costs.get(one.id) ?? 0 });
  const costed = { ...document, fy, deductions: document.deductions.map((one) => (one.carried ? one : withCost(one))) };

  const deductions = directDeductions(costed).flatMap((deduction) => {
    const [piece, another] = piecesByDeduction(costed).get(deduction.id) ?? [];
    const judged = piece && !another ? piece.equipment : null;
    const equipment = hasOwnEquipment(costed, deduction) ? deduction.equipment : judged;
    const counts = isPurchase(costed) && !isRepaid(costed, deduction);
    const parts = counts ? partsIn(costed, deduction, deduction.fy, links) : [];
    const first = { ...deduction, equipment, baseCents: sumCents(parts.map((part) => part.baseCents)) };
    return [first, ...laterYears(costed, first, fyOf(today), links)].map(withClaim);
  });
  return { ...costed, deductions };
}
