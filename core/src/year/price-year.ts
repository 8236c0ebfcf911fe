// The one place where a year is priced. Every total that a user sees or lodges is this function's result.
import { awaitsDecision, hasUnsureFigures, isClaim } from "../claims/standing";
import { isPurchase } from "../claims/permissions";
import { compareText } from "../compare-text";
import { sumCents } from "../money";
import { ratesFor } from "../rates";
import { choicesFor } from "../records/ids";
import { CLAIM_CATEGORIES, type Deduction } from "../schemas/deduction";
import type { Document } from "../schemas/document";
import { recordsOfKind } from "../schemas/record";
import { issuesOf } from "./issues";
import { totalsByCategory } from "./labels";
import { linkBooks } from "./links";
import { applyCarMethods, applyHomeMethod, type Garage, withVehicle } from "./methods";
import { receiptClaims } from "./receipt-claims";
import { equipmentClaim, laundryClaims } from "./record-claims";
import type { Books, Claim, Year } from "./types";
import { vehicleSharePct } from "./vehicles";

const centsOf = (claims: Claim[]) => sumCents(claims.map((claim) => claim.deductibleCents));

function equipmentClaims({ records }: Books, garage: Garage): Claim[] {
  return recordsOfKind(records, "asset").flatMap((record) => {
    const vehicle = garage.vehicles.find(({ id }) => id === record.vehicleId);
    const claim = equipmentClaim(record, vehicle?.isCar ?? false, garage.fy);
    return claim && vehicle ? withVehicle(claim, { vehicleId: vehicle.id }, garage) : (claim ?? []);
  });
}

/** Undated claims come last under their label. */
const inReturnOrder = (a: Claim, b: Claim) =>
  (a.category === b.category ? 0 : CLAIM_CATEGORIES.indexOf(a.category) - CLAIM_CATEGORIES.indexOf(b.category)) ||
  compareText(a.date ?? "~", b.date ?? "~") ||
  compareText(a.id, b.id);

function standardFor(lodged: Claim[], fy: number): Year["standard"] {
  const work = lodged.filter(({ category }) => category !== "gifts" && category !== "D10");
  const isOnTop = (claim: Claim) => claim.onTopOfStandard || claim.category === "D15";
  return {
    cents: ratesFor(fy)?.standardDeductionCents ?? null,
    coveredCents: centsOf(work.filter((claim) => !isOnTop(claim))),
    onTopCents: centsOf(work.filter(isOnTop)),
  };
}

function waitsIn(document: Document, fy: number): boolean {
  const waits = (one: Deduction) =>
    one.fy === fy && (awaitsDecision(one) || (isClaim(one) && hasUnsureFigures(document)));
  return document.deductions.some(waits) && isPurchase(document);
}

export function priceYear(books: Books, fy: number): Year {
  const { records } = books;
  const linked = linkBooks(books);
  const choices = choicesFor(records, fy);
  const trips = recordsOfKind(records, "trip");
  const owned = recordsOfKind(records, "vehicle");
  const shares = new Map(owned.map((vehicle) => [vehicle.id, vehicleSharePct(vehicle, trips, choices, fy)]));
  const garage = { fy, vehicles: owned, shares };

  const costs = [
    ...receiptClaims(linked, garage, fy),
    ...equipmentClaims(books, garage),
    ...laundryClaims(records, fy),
  ];
  const { claims: afterCars, vehicles } = applyCarMethods(costs, records, choices, garage);
  const { claims: all, home } = applyHomeMethod(afterCars, records, choices, fy);

  const waiting = all.filter((claim) => !claim.isAccepted);
  const accepted = all.filter((claim) => claim.isAccepted);
  const claims = accepted.filter((claim) => claim.deductibleCents > 0).sort(inReturnOrder);
  const lodged = claims.filter((claim) => !claim.forBusiness);
  return {
    fy,
    claims,
    changed: accepted.filter((claim) => claim.notes.some(({ code }) => code !== "vehicle-share")),
    byId: new Map(all.map((claim) => [claim.id, claim])),
    totals: totalsByCategory(lodged),
    totalCents: centsOf(lodged),
    businessCents: centsOf(claims) - centsOf(lodged),
    incomeCents: sumCents(accepted.map((claim) => claim.gainCents)),
    standard: standardFor(lodged, fy),
    vehicles,
    home,
    toReview: {
      documentIds: linked.documents.filter((document) => waitsIn(document, fy)).map(({ id }) => id),
      cents: centsOf(waiting),
      unsharedCents: sumCents(waiting.map((claim) => (claim.workUsePct === 0 ? claim.baseCents : 0))),
    },
    issues: issuesOf(linked, { fy, accepted, vehicles, home }, trips),
  };
}
