// Each car, and the home, is claimed by one method, which sets the other's claims aside.
import { declineIn } from "../claims/depreciation";
import { percentOf, sumCents } from "../money";
import { carKmLimit, homeRate, ratesFor } from "../rates";
import type { Deduction } from "../schemas/deduction";
import type { AnyRecord, Vehicle, YearChoices } from "../schemas/record";
import { diaryClaims, diaryOf } from "./record-claims";
import type { Claim, HomeYear, Note, VehicleYear } from "./types";
import { kmOf, vehicleFor } from "./vehicles";

/** The user's vehicles, with each one's share for the year by its id. */
export interface Garage {
  fy: number;
  vehicles: Vehicle[];
  shares: Map<string, number | null>;
}

export const setAside = (claim: Claim, note: Note): Claim => ({
  ...claim,
  deductibleCents: 0,
  homeCostCents: 0,
  gainCents: 0,
  notes: [note, ...claim.notes],
});

const acceptedSum = (claims: Claim[], centsOf: (claim: Claim) => number) =>
  sumCents(claims.filter((claim) => claim.isAccepted).map(centsOf));

/** A vehicle's cost takes that vehicle's label and share. With no vehicle listed, it keeps its own. */
export function withVehicle(
  claim: Claim,
  owner: Pick<Deduction, "vehicleId">,
  { fy, vehicles, shares }: Garage,
): Claim {
  if (!vehicles.length) return claim;
  const vehicle = vehicleFor(owner, vehicles);
  if (!vehicle) return setAside(claim, { code: "which-vehicle", text: "Choose its vehicle, and it will count." });

  const attached = { ...claim, vehicle, category: vehicle.isCar ? ("D1" as const) : ("D2" as const) };
  const workUsePct = shares.get(vehicle.id) ?? null;
  if (workUsePct === null) {
    const text = `A car's costs count only with a logbook share, and ${vehicle.name} has none.`;
    return vehicle.isCar ? setAside(attached, { code: "no-logbook", text }) : attached;
  }
  const gainCents = sumCents(claim.assets.map((asset) => declineIn(asset, fy)?.gainCents ?? 0));
  return {
    ...attached,
    workUsePct,
    deductibleCents: percentOf(claim.baseCents, workUsePct),
    gainCents: percentOf(gainCents, workUsePct),
    confidence: claim.confidence === "low" ? "medium" : claim.confidence,
    notes: [
      ...claim.notes,
      { code: "vehicle-share", text: `It takes the ${workUsePct}% work share of ${vehicle.name}.` },
    ],
  };
}

export function applyCarMethods(claims: Claim[], records: readonly AnyRecord[], choices: YearChoices, garage: Garage) {
  const rateCents = ratesFor(garage.fy)?.carCentsPerKm;
  const allTrips = diaryOf(records, "trip", garage.fy);
  const byKm = new Set<Vehicle>();
  const tripClaims: Claim[] = [];

  const vehicles = garage.vehicles.map((vehicle): VehicleYear => {
    const trips = allTrips.filter(({ vehicleId }) => vehicleId === vehicle.id);
    const km = kmOf(trips);
    const costsCents = acceptedSum(claims, (claim) => (claim.vehicle === vehicle ? claim.deductibleCents : 0));
    const about = { vehicle, km, costsCents, sharePct: garage.shares.get(vehicle.id) ?? null };
    if (!vehicle.isCar) return { ...about, kmCents: null, method: "actual", isChosen: false };

    const claimedKm = Math.min(km, carKmLimit);
    const kmCents = rateCents ? Math.round(claimedKm * rateCents) : null;
    const chosen = choices.carMethods?.[vehicle.id];
    const method = chosen ?? (kmCents && kmCents >= costsCents ? "km" : "logbook");
    if (method === "km") {
      byKm.add(vehicle);
      const capped: Note = { code: "km-limit", text: "Cents per kilometre stops at 5,000 km a car." };
      const label = `${vehicle.name}, ${claimedKm} km at ${rateCents ?? 0}c`;
      const known = { id: `trips ${vehicle.id}`, origin: "trips", category: "D1", label, vehicle } as const;
      const notes = km > claimedKm ? [capped] : [];
      tripClaims.push(...diaryClaims({ ...known, notes }, kmCents ?? 0, trips, (trip) => trip.km));
    }
    return { ...about, kmCents, method, isChosen: Boolean(chosen) };
  });

  const costs = claims.map((claim) => {
    if (!claim.vehicle || !byKm.has(claim.vehicle)) return claim;
    const text = `${claim.vehicle.name} is claimed by cents per kilometre, which already pays for this.`;
    const notes = claim.notes.filter(({ code }) => code !== "no-logbook" && code !== "vehicle-share");
    // The sale of a car that had a logbook share may still be income.
    return { ...setAside({ ...claim, notes }, { code: "km-method", text }), gainCents: claim.gainCents };
  });
  return { claims: [...costs, ...tripClaims], vehicles };
}

const ABSORBED: Note = {
  code: "fixed-rate",
  text: "The fixed rate for your home hours already pays for phone, internet, power and stationery.",
};

export function applyHomeMethod(claims: Claim[], records: readonly AnyRecord[], choices: YearChoices, fy: number) {
  const days = diaryOf(records, "home", fy);
  const hours = Math.round(days.reduce((sum, day) => sum + day.hours, 0) * 100) / 100;
  const rate = homeRate(fy);
  const fixedCents = rate && Math.round(hours * rate.cents);
  const actualCents = acceptedSum(claims, (claim) => claim.homeCostCents);
  const chosen = rate ? choices.homeMethod : null;
  const method = chosen ?? (fixedCents && fixedCents >= actualCents ? "fixed" : "actual");
  const isProvisional = rate?.isProvisional ?? false;
  const home: HomeYear = { hours, fixedCents, actualCents, method, isChosen: Boolean(chosen), isProvisional };
  if (method === "actual") return { claims, home };

  const others = claims.map((claim) => {
    if (!claim.homeCostCents) return claim;
    return { ...setAside(claim, ABSORBED), deductibleCents: claim.deductibleCents - claim.homeCostCents };
  });
  const label = `Working from home, ${hours} hours at ${rate?.cents}c`;
  const known = { id: "home", origin: "home", category: "D5", label, isProvisional } as const;
  return { claims: [...others, ...diaryClaims(known, fixedCents ?? 0, days, (day) => day.hours)], home };
}
