// Cheap equipment cannot be claimed at once when its like, or its set, cost over $300 in the same year.
import { isOverInstantLimit } from "../claims/depreciation";
import { type Links, partsIn } from "../claims/parts";
import { isPurchase } from "../claims/permissions";
import type { Piece } from "../claims/pieces";
import { sumCents } from "../money";
import type { Deduction } from "../schemas/deduction";
import type { Document } from "../schemas/document";
import { modelOf, productWords } from "./names";

export interface Bought {
  document: Document;
  deduction: Deduction;
  piece: Piece;
  /** After refunds. */
  costCents: number;
}

export const hasEquipment = ({ things, deductions }: Document) =>
  things?.some(({ life }) => life) || deductions.some(({ equipment }) => equipment);

/** Every named piece of equipment that is, or may yet be, claimed. */
export function equipmentBought(documents: readonly Document[], linksOf: (id: string) => Links | undefined): Bought[] {
  const bought: Bought[] = [];
  for (const document of documents) {
    if (document.locked || !isPurchase(document) || !hasEquipment(document)) continue;
    for (const deduction of document.deductions) {
      if (deduction.carried || deduction.category === "none" || deduction.userDecision === "rejected") continue;
      for (const { piece, refundedCents } of partsIn(document, deduction, deduction.fy, linksOf(document.id))) {
        const costCents = piece.costCents - refundedCents;
        if (piece.equipment && piece.lines.length === 1 && costCents > 0)
          bought.push({ document, deduction, piece, costCents });
      }
    }
  }
  return bought;
}

/** Groups of two or more, in one year, that pass the limit together. */
function dearGroups(bought: Bought[], keyOf: (one: Bought) => string): Bought[][] {
  const groups = new Map<string, Bought[]>();
  for (const one of bought) {
    const key = keyOf(one);
    if (!key) continue;
    const group = groups.get(`${one.deduction.fy} ${key}`);
    if (group) group.push(one);
    else groups.set(`${one.deduction.fy} ${key}`, [one]);
  }
  const isDear = (group: Bought[]) => isOverInstantLimit(sumCents(group.map((one) => one.costCents)));
  return [...groups.values()].filter((group) => group.length > 1 && isDear(group));
}

function productKey({ piece: { name, thing } }: Bought): string {
  const model = modelOf(name);
  return model ? `${thing?.kind} ${model}` : productWords(name).join(" ");
}

export const identicalGroups = (bought: Bought[]) => dearGroups(bought, productKey);

/** Only the user knows what makes a set. We ask about one kind of thing that shares a brand, as its first word. */
export function possibleSets(bought: Bought[]): Bought[][] {
  const undecided = bought.filter(
    ({ deduction, costCents }) => deduction.inSet === null && !isOverInstantLimit(costCents),
  );
  const brandOf = (name: string) => /[a-z]{2,}/i.exec(name)?.[0].toLowerCase() ?? "";
  return dearGroups(undecided, ({ piece }) => (piece.thing ? `${piece.thing.kind} ${brandOf(piece.name)}` : ""));
}
