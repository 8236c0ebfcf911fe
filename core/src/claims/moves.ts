import type { Deduction, DeductionEdit, DeductionInput } from "../schemas/deduction";
import type { Document, LineItem } from "../schemas/document";
import { coveredLines, linesBasis, ownersOf } from "./lines";
import { isItem } from "./net-lines";
import { ownGrounds } from "./relabel";

type Move = { deductionId: string; edit: DeductionEdit } | { add: Omit<DeductionInput, "id"> };

/** The one change that puts a line in a category. Its decision and share go with it. */
export function planMove(document: Document, line: LineItem, category: Deduction["category"]): Move {
  const owner = ownersOf(document).get(line.id);
  const keepsDecision = owner && owner.category !== "none" && owner.userDecision !== "rejected" && category !== "none";
  const startsOver = { userDecision: "pending" as const, workUsePct: category === "none" ? 0 : 100 };
  const { userDecision, workUsePct } = keepsDecision ? owner : startsOver;
  if (owner && coveredLines(document, owner).every((other) => other.id === line.id || !isItem(other))) {
    return { deductionId: owner.id, edit: { category, userDecision, workUsePct } };
  }

  const { chosenFy, vehicleId, forBusiness, staysLow, confidence = "medium" } = owner ?? {};
  const grounds = ownGrounds({ category, confidence }, owner?.category === "none");
  const kept = { userDecision, workUsePct, ...(owner && { chosenFy, vehicleId, forBusiness, staysLow }) };
  return { add: { documentId: document.id, category, basis: linesBasis([line]), ...kept, ...grounds } };
}
