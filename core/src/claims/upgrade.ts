// Opens what release 0.1 stored, on the server or the phone.
import type { Deduction } from "../schemas/deduction";
import type { Document } from "../schemas/document";
import { blankDocument, completeDeduction } from "./blank";

/** An accepted deduction keeps the figure that it was counted at, so that new rules change nothing unannounced. */
export function upgradeDeduction(stored: Deduction): Deduction {
  if (stored.earlierFigure !== undefined) return stored;
  const { category, fy, deductibleCents, userDecision, equipment } = stored;
  const wasCounted = userDecision === "accepted" && category !== "none";
  return completeDeduction({
    ...stored,
    // A life that was not assumed may be the user's own.
    equipmentByUser: stored.editedByUser && equipment !== null && (!equipment.lifeAssumed || !stored.itemKinds.length),
    earlierFigure: wasCounted ? { category, fy, deductibleCents } : null,
  });
}

export const upgradeDocument = (stored: Document): Document => ({
  ...blankDocument(stored),
  ...stored,
  deductions: stored.deductions.map(upgradeDeduction),
});
