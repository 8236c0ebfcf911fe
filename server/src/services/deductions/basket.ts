// Sorts a receipt's lines into the groups that each become one suggestion.
import { type Deduction, isOverInstantLimit, lineCosts, linesOf, sumCents } from "@tax-receipts/core";
import { resolveOccupation } from "../tax-data";
import { SURCHARGE, UNKNOWN } from "./clues";
import { identifierFor, type Thing } from "./identify";
import { judge, type Verdict } from "./judge";
import type { Purchase } from "./types";

export interface Entry extends Verdict {
  /** Empty when the receipt has no line items. */
  lineItemIds: string[];
  label: string;
  costCents: number;
  quantity: number;
  /** The verdict follows the user's last choice. */
  remembered: boolean;
}

/** The dearest entry comes first. */
export type Group = [Entry, ...Entry[]];

export const costOf = (group: Group) => sumCents(group.map((entry) => entry.costCents));

export const isDearEquipment = ({ life, costCents, quantity }: Entry) =>
  life !== null && isOverInstantLimit(costCents, quantity);

/** A set, or near-identical items, cannot be claimed at once if they pass the limit together. Only the user can tell. */
export function piecesOfPossibleSets(entries: Entry[]): Set<Entry> {
  const pieces = entries.filter((entry) => entry.life && entry.category !== "none" && !isDearEquipment(entry));
  const costs = new Map<string, number>();
  for (const { kind, costCents } of pieces) costs.set(kind.id, (costs.get(kind.id) ?? 0) + costCents);
  return new Set(pieces.filter(({ kind }) => isOverInstantLimit(costs.get(kind.id) ?? 0, 1)));
}

/** The same item keeps its category and work use. Another of its kind keeps only the work use. */
function lastChoice({ kind, category, confidence }: Verdict, label: string, pastChoices: Deduction[]) {
  const past = pastChoices.find(
    (choice) => choice.label === label || (choice.category === category && choice.itemKinds.includes(kind.id)),
  );
  if (!past) return { remembered: false };
  return {
    category: past.category,
    workUsePct: past.workUsePct,
    confidence: past.category === category ? confidence : "low",
    remembered: true,
  } satisfies Partial<Entry>;
}

function entriesOf({ document, text, taxpayer, pastChoices }: Purchase): Entry[] {
  const occupation = resolveOccupation(taxpayer);
  const identify = identifierFor(document.merchant, text);
  const entry = (thing: Thing, bought: Pick<Entry, "lineItemIds" | "label" | "costCents" | "quantity">): Entry => {
    const verdict = judge(thing, occupation);
    return { ...verdict, ...bought, ...lastChoice(verdict, bought.label, pastChoices) };
  };

  const charged = document.lineItems.filter((item) => item.amountCents > 0);
  const lines = charged.map((item) => ({ item, thing: identify.line(item.description) }));
  const goods = lines.filter(({ thing }) => thing.kind.id !== SURCHARGE);
  if (!goods.length) {
    const thing = identify.whole();
    const label = thing.evidence === "shop" ? (document.merchant ?? thing.kind.name) : thing.kind.name;
    return [entry(thing, { lineItemIds: [], label, costCents: document.totalCents ?? 0, quantity: 1 })];
  }

  // Shipping and surcharges get no suggestion of their own: they are listed with the dearest thing bought.
  const taken = new Set(document.deductions.flatMap(linesOf));
  const extras = lines.filter((line) => !goods.includes(line) && !taken.has(line.item.id)).map(({ item }) => item.id);
  const costOfLines = lineCosts(document);
  return goods
    .sort((a, b) => b.item.amountCents - a.item.amountCents)
    .flatMap(({ item, thing }, rank) => {
      if (taken.has(item.id)) return [];
      const lineItemIds = rank === 0 ? [item.id, ...extras] : [item.id];
      const costCents = document.totalCents === null ? item.amountCents : costOfLines(lineItemIds);
      // A bill's one line may say no more than "New charges", while the rest of its text says what they are for.
      const whole = goods.length === 1 && thing.kind.id === UNKNOWN ? identify.whole() : thing;
      const known = whole.kind.id === UNKNOWN ? thing : whole;
      return entry(known, { lineItemIds, label: item.description, costCents, quantity: item.quantity });
    });
}

function groupKey(entry: Entry): string {
  // Private equipment stands alone too, so that it is depreciated if the user claims it after all.
  if (isDearEquipment(entry)) return entry.lineItemIds.join();
  if (entry.category === "none") return "none";
  return [entry.category, entry.confidence, entry.workUsePct, entry.kind.onTopOfStandard].join();
}

export function groupsOf(purchase: Purchase): Group[] {
  const groups = new Map<string, Group>();
  for (const entry of entriesOf(purchase)) {
    const key = groupKey(entry);
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  return [...groups.values()];
}
