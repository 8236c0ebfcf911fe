// Turns a document's deductions into the year's claims.
import { type Asset, declineIn } from "../claims/depreciation";
import { firstYearOf } from "../claims/lines";
import { type Part, partsIn } from "../claims/parts";
import { isPurchase } from "../claims/permissions";
import { isRepaid } from "../claims/pricing";
import { isClaim } from "../claims/standing";
import { effectiveDate, fySpan } from "../financial-year";
import { formatMoney, percentOf, sumCents } from "../money";
import { vehicleLifeYears } from "../rates";
import type { ClaimCategory, Deduction } from "../schemas/deduction";
import type { Document } from "../schemas/document";
import { hasEquipment } from "./identical";
import { RETURN_LABELS } from "./labels";
import { type LinkedBooks, linkedDocument } from "./links";
import { type Garage, setAside, withVehicle } from "./methods";
import type { Claim, Note } from "./types";
import { isVehicleCost } from "./vehicles";

/** A stub has no lines, so its asset is rebuilt from the deduction. */
function stubAssets(document: Document, { equipment, label, costCents, sold }: Deduction): Asset[] {
  return equipment ? [{ ...equipment, name: label, costCents, sold, firstUsed: effectiveDate(document) }] : [];
}

function notesOn(books: LinkedBooks, document: Document, deduction: Deduction, parts: Part[]): Note[] {
  if (!isPurchase(document)) {
    const text = `This document is marked as ${document.isRefund ? "a refund" : "not a purchase"}, so it claims nothing.`;
    return [{ code: "not-a-purchase", text }];
  }
  if (isRepaid(document, deduction)) {
    return [{ code: "repaid", text: "Your employer paid you back, so it claims nothing in any year." }];
  }

  const notes: Note[] = [];
  const refundedCents = sumCents(parts.map((part) => part.refundedCents));
  if (refundedCents > 0) {
    const documentIds = [...new Set(books.links.get(document.id)?.refunds?.map((refund) => refund.documentId))];
    notes.push({ code: "refunded", text: `${formatMoney(refundedCents)} of it was refunded.`, documentIds });
  }
  for (const { piece, asset, isOneOfMany } of parts) {
    if (isOneOfMany) {
      const text = `You bought more than one ${piece.name} in the year, for over $300 together, so each is claimed over its life.`;
      notes.push({ code: "identical", text, documentIds: books.identical.get(piece.lines[0]?.id ?? "") });
    }
    if (asset && asset.costCents < piece.costCents - refundedCents) {
      notes.push({
        code: "car-limit",
        text: `Its cost is capped at the car limit of ${formatMoney(asset.costCents)}.`,
      });
    }
  }
  if (deduction.carried && deduction.baseCents === 0 && !notes.length) {
    notes.push({ code: "no-decline", text: "It has no decline in value left to claim in this year." });
  }
  return notes;
}

/** Even before the user lists it, a ute or a motorcycle is known by its life. */
function isOtherVehicle({ locked }: Document, deduction: Deduction, parts: Part[]): boolean {
  const isShort = (years = Infinity) => years < vehicleLifeYears.car;
  const { category, itemKinds, equipment, equipmentByUser } = deduction;
  if (category !== "D1") return false;
  if (locked) return itemKinds.includes("vehicle") && !equipmentByUser && isShort(equipment?.lifeYears);
  return parts.some(({ piece: { thing }, asset }) => thing?.role === "vehicle" && asset && isShort(thing.life?.years));
}

/** A claim is no longer low once the user has given its purpose, or the share that it asked for. */
function confidenceOf({ note }: Document, deduction: Deduction, category: ClaimCategory) {
  const { confidence, staysLow, question, editedByUser } = deduction;
  // A car's share must come from its logbook.
  const asksShare = question === "work-use" || (question === "vehicle" && category !== "D1");
  return confidence === "low" && !staysLow && (note || (asksShare && editedByUser)) ? "medium" : confidence;
}

function claimOf(books: LinkedBooks, document: Document, deduction: Deduction, garage: Garage): Claim {
  const { id, fy, baseCents, workUsePct, deductibleCents } = deduction;
  const first = document.locked ? undefined : firstYearOf(document, deduction);
  const counts = isPurchase(document) && !isRepaid(document, deduction);
  const links = books.links.get(document.id);
  // Most receipts hold nothing that the year treats apart.
  const isPlain = !links && !hasEquipment(document) && !document.things?.some(({ role }) => role);
  const parts = first && counts && !isPlain ? partsIn(document, first, fy, links) : [];
  const assets = document.locked ? stubAssets(document, deduction) : parts.flatMap(({ asset }) => asset ?? []);
  const homeCosts = parts.filter(({ piece, asset }) => piece.thing?.role === "home-cost" && !asset);
  const gainCents = sumCents(assets.map((asset) => declineIn(asset, fy)?.gainCents ?? 0));
  const category = isOtherVehicle(document, deduction, parts) ? "D2" : (deduction.category as ClaimCategory);

  const claim: Claim = {
    id,
    origin: "receipt",
    document,
    recordIds: [],
    isAccepted: deduction.userDecision === "accepted",
    category,
    date: document.docDate,
    label: deduction.label,
    baseCents,
    workUsePct,
    deductibleCents,
    homeCostCents: homeCosts.length ? percentOf(sumCents(homeCosts.map((part) => part.baseCents)), workUsePct) : 0,
    gainCents,
    assets,
    vehicle: null,
    forBusiness: deduction.forBusiness && deduction.category !== "gifts" && deduction.category !== "D15",
    onTopOfStandard: deduction.onTopOfStandard,
    confidence: confidenceOf(document, deduction, category),
    isProvisional: false,
    notes: notesOn(books, document, deduction, parts),
  };
  const shared = gainCents ? { ...claim, gainCents: percentOf(gainCents, workUsePct) } : claim;
  return isVehicleCost(document, deduction) ? withVehicle(shared, deduction, garage) : shared;
}

/** A statement counts in place of its receipts. Of copies of one purchase, the first with a claim in the year counts. */
function unlessCopy(books: LinkedBooks, claim: Claim, document: Document, fy: number): Claim {
  const statement = books.stated.get(claim.id);
  if (statement) {
    const text = "The yearly statement that you claimed includes this payment, so it is counted once.";
    return setAside(claim, { code: "duplicate", text, documentIds: [statement.id] });
  }
  const copies = books.copies.get(document.id);
  if (!copies) return claim;
  const isClaimed = (copy: Document) =>
    isPurchase(copy) && linkedDocument(books, copy, fy).deductions.some((one) => isClaim(one) && one.fy === fy);
  // A copy that was claimed at once in the year of purchase leaves no later year to another.
  const counted = copies.find(isClaimed) ?? copies.find((copy) => copy.deductions.some(isClaim));
  if (!counted || counted.id === document.id) return claim;
  const text = "It looks like a purchase that you have already claimed, so it is counted once.";
  return setAside(claim, { code: "duplicate", text, documentIds: [counted.id] });
}

const figureText = (cents: number, category: ClaimCategory, fy: number) =>
  `${formatMoney(cents)} at ${RETURN_LABELS[category].label} in ${fySpan(fy)}`;

/** A figure that an earlier release counted stands until the user takes the new one. Listing its vehicle does that too. */
function withEarlierFigure(claim: Claim, deduction: Deduction): { claim: Claim; fy: number } {
  const { earlierFigure: earlier, fy } = deduction;
  if (!earlier || earlier.category === "none" || claim.vehicle) return { claim, fy };
  const { category, deductibleCents } = earlier;
  if (category === claim.category && deductibleCents === claim.deductibleCents && earlier.fy === fy)
    return { claim, fy };

  const now = claim.deductibleCents ? figureText(claim.deductibleCents, claim.category, fy) : "nothing";
  const why = claim.notes[0]?.text ?? (claim.assets.length ? "It is claimed over its effective life." : "");
  const text = `You accepted ${figureText(deductibleCents, category, earlier.fy)}. By today's rules it is ${now}. ${why}`;
  const homeCostCents = claim.homeCostCents ? deductibleCents : 0;
  const notes: Note[] = [{ code: "rule-change", text: text.trim() }];
  return { claim: { ...claim, category, deductibleCents, homeCostCents, notes }, fy: earlier.fy };
}

export function receiptClaims(books: LinkedBooks, garage: Garage, fy: number): Claim[] {
  const claims: Claim[] = [];
  for (const stored of books.documents) {
    const document = linkedDocument(books, stored, fy);
    for (const deduction of document.deductions) {
      if (deduction.fy !== fy && deduction.earlierFigure?.fy !== fy) continue;
      if (deduction.category === "none" || deduction.userDecision === "rejected") continue;
      const fresh = unlessCopy(books, claimOf(books, document, deduction, garage), document, fy);
      const counted = withEarlierFigure(fresh, deduction);
      if (counted.fy === fy) claims.push(counted.claim);
    }
  }
  return claims;
}
