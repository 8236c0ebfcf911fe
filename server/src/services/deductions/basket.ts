// Sorts a receipt's lines into the groups that each become one suggestion.
import { isOverInstantLimit, linesOf, sumCents } from "@tax-receipts/core";
import { habitFor, type StartingPoint, startingPoint } from "./habits";
import type { Identity } from "./identify";
import { type IdentifiedLine, isSurcharge } from "./things";
import type { Purchase } from "./types";
import { verdictFor } from "./verdict";

export interface JudgedLine extends Identity, StartingPoint {
  /** Its own id, then those of any surcharges that follow it. Empty when the receipt has no line items. */
  lineItemIds: string[];
  label: string;
  costCents: number;
}

/** The dearest line comes first. */
export type Group = [JudgedLine, ...JudgedLine[]];

export const costOf = (group: Group) => sumCents(group.map((line) => line.costCents));

/** Identical units count together, so the quantity makes no difference. */
export const isDearEquipment = ({ life, costCents }: Pick<JudgedLine, "life" | "costCents">) =>
  life !== null && isOverInstantLimit(costCents);

function judgedLines({ document, lines, taxpayer, habits }: Purchase): JudgedLine[] {
  const taken = new Set(document.deductions.flatMap(linesOf));
  const isOpen = ({ item }: IdentifiedLine) => !item || !taken.has(item.id);
  const idsOf = (some: IdentifiedLine[]) => some.flatMap(({ item }) => item?.id ?? []);
  const goods = lines.filter((line) => !isSurcharge(line));
  const surcharges = lines.filter(isSurcharge).filter(isOpen);

  return goods.filter(isOpen).map((line) => {
    const { item, identity, costCents } = line;
    const { kind, evidence } = identity;
    const verdict = verdictFor(identity, taxpayer, document.fy);
    return {
      ...identity,
      ...startingPoint(verdict, habitFor(line, habits), kind.staysLow),
      // Shipping and surcharges get no suggestion of their own: they are listed with the dearest thing bought.
      lineItemIds: idsOf(line === goods[0] ? [line, ...surcharges] : [line]),
      label: item?.description ?? (evidence === "shop" ? document.merchant : null) ?? kind.name,
      costCents,
    };
  });
}

function groupKey(line: JudgedLine): string {
  const { category, confidence, workUsePct, question, role, vehicleId, forBusiness, kind } = line;
  // Private equipment stands alone too, so that it is depreciated if the user claims it after all.
  if (isDearEquipment(line) && role !== "vehicle") return line.lineItemIds.join();
  if (category === "none" && role !== "vehicle") return "none";
  const treatment = [role, vehicleId, forBusiness, kind.onTopOfStandard, kind.staysLow];
  return [category, confidence, workUsePct, question, ...treatment].join();
}

export function groupsOf(purchase: Purchase): Group[] {
  const groups = new Map<string, Group>();
  for (const line of judgedLines(purchase)) {
    const key = groupKey(line);
    const group = groups.get(key);
    if (group) group.push(line);
    else groups.set(key, [line]);
  }
  return [...groups.values()];
}
