import type { Deduction, DeductionEdit, DeductionInput } from "../schemas/deduction";
import type { Document, LineItem } from "../schemas/document";
import { completeDeduction } from "./blank";
import { coveredLines, linesBasis, ownersOf } from "./lines";
import { isItem } from "./net-lines";
import { unexplained } from "./relabel";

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

  const moved = { ...completeDeduction({ id: line.id, documentId: document.id, category, workUsePct }), userDecision };
  const { chosenFy, forBusiness, confidence, staysLow } = owner ?? moved;
  const { id: _id, ...add } = unexplained(
    { ...moved, chosenFy, forBusiness, confidence, staysLow, basis: linesBasis([line]) },
    owner?.category === "none",
  );
  return { add };
}
