import { type Basis, type Document, labelFor, linesOf } from "@tax-receipts/core";
import { occupationsOf } from "../tax-data";
import { costOf, type Group, groupsOf, isDearEquipment } from "./basket";
import { UNKNOWN } from "./clues";
import { equipmentNotes, explain, type Notes } from "./reasons";
import type { Purchase, Suggestion, Taxpayer } from "./types";

const refund = (taxpayer: Taxpayer): Suggestion => ({
  category: "none",
  basis: { kind: "remainder" },
  workUsePct: 0,
  confidence: "medium",
  label: "Refund",
  ...explain({ ruleId: "refund", category: "none", occupation: occupationsOf(taxpayer)[0] }, taxpayer),
  itemKinds: [],
  question: null,
  staysLow: false,
  vehicleId: null,
  forBusiness: false,
  onTopOfStandard: false,
});

const hasDoubtfulAmounts = ({ totalCents, foreign, doubtfulFields, lineItems }: Document) =>
  (totalCents === null && !foreign) ||
  doubtfulFields.includes("totalCents") ||
  (doubtfulFields.includes("lineItems") && lineItems.length > 0);

function suggestionFor(group: Group, groups: Group[], { document, taxpayer }: Purchase): Suggestion {
  // Private lines share one suggestion, which is only as sure as the least sure of them.
  const lead =
    group.find(({ confidence }) => confidence === "low") ??
    group.find(({ confidence }) => confidence === "medium") ??
    group[0];
  const isDoubtful = hasDoubtfulAmounts(document);
  const isClaim = lead.category !== "none";
  const ruleId = !isClaim && group.length > 1 && lead.ruleId === "unknown" ? "some-unknown" : lead.ruleId;
  const coversAll = groups.length === 1 && !document.deductions.some((own) => linesOf(own).length);
  const lineItemIds = group.flatMap((line) => line.lineItemIds);
  const basis: Basis = coversAll || !lineItemIds.length ? { kind: "remainder" } : { kind: "lines", lineItemIds };

  const sharesDiscount = isClaim && !coversAll && document.lineItems.some((item) => item.amountCents < 0);
  const isUnsure = isDoubtful || sharesDiscount;
  const notes: Notes = {
    guessed: isClaim && lead.evidence === "shop" && lead.kind.id !== UNKNOWN,
    doubtful: isDoubtful && isClaim,
    discounted: sharesDiscount,
    ...equipmentNotes(lead, isDearEquipment(lead)),
    hidden:
      lead.workUsePct > 0 && groups.some((other) => other[0].category === "none" && costOf(other) > costOf(group)),
    remembered: lead.remembered,
  };
  return {
    category: lead.category,
    basis,
    workUsePct: lead.workUsePct,
    confidence: isUnsure && lead.confidence === "high" ? "medium" : lead.confidence,
    label: labelFor(group.map((line) => line.label)),
    ...explain({ ...lead, ruleId }, taxpayer, notes),
    itemKinds: [...new Set(group.map((line) => line.kind.id))].filter((id) => id !== UNKNOWN),
    question: lead.question,
    staysLow: isClaim && lead.kind.staysLow,
    vehicleId: lead.vehicleId,
    forBusiness: lead.forBusiness,
    onTopOfStandard: isClaim && lead.kind.onTopOfStandard,
  };
}

/** What the rules make of the part of a receipt that the user has not already decided. */
export function suggestDeductions(purchase: Purchase): Suggestion[] {
  const { document, taxpayer } = purchase;
  if (document.deductions.some(({ basis, carried }) => basis.kind === "remainder" && !carried)) return [];
  if (document.isRefund) return [refund(taxpayer)];
  const groups = groupsOf(purchase);
  return groups.map((group) => suggestionFor(group, groups, purchase));
}
