// Which vehicle a cost belongs to, and that vehicle's work share.
import { firstYearOf } from "../claims/lines";
import { piecesByDeduction } from "../claims/pieces";
import { daysBetween } from "../dates";
import { fyOf } from "../financial-year";
import { logbookRules } from "../rates";
import type { Deduction } from "../schemas/deduction";
import type { Document } from "../schemas/document";
import type { Trip, Vehicle, YearChoices } from "../schemas/record";

/** Parking, tolls and fares are D2 too, but are no vehicle's cost. */
export function isVehicleCost(document: Document, deduction: Deduction): boolean {
  if (deduction.category !== "D2") return deduction.category === "D1";
  const first = firstYearOf(document, deduction);
  if (!first || document.locked) return deduction.vehicleId !== null;
  const pieces = piecesByDeduction(document).get(first.id) ?? [];
  return pieces.some(({ thing }) => thing?.role === "vehicle" || thing?.role === "vehicle-cost");
}

/** Someone with one vehicle is not asked which. */
export function vehicleFor({ vehicleId }: Pick<Deduction, "vehicleId">, vehicles: Vehicle[]): Vehicle | undefined {
  if (vehicleId) return vehicles.find(({ id }) => id === vehicleId);
  return vehicles.length === 1 ? vehicles[0] : undefined;
}

/** Rounded, since tenths do not add up exactly. */
export const kmOf = (trips: Trip[]) => Math.round(trips.reduce((sum, trip) => sum + trip.km, 0) * 100) / 100;

export interface LogbookStanding {
  workKm: number;
  totalKm: number | null;
  /** Null until nothing is lacking. */
  sharePct: number | null;
  /** What it still needs, for the user. */
  lacks: string | null;
}

/** Null for a vehicle with no logbook. `trips` may be of any vehicle. */
export function logbookStanding({ id, logbook }: Vehicle, trips: Trip[]): LogbookStanding | null {
  if (!logbook) return null;
  const { from, to, odometerStart, odometerEnd } = logbook;
  const logged = trips.filter(({ vehicleId, date }) => vehicleId === id && date >= from && (!to || date <= to));
  const workKm = kmOf(logged);
  const totalKm = odometerEnd == null ? null : odometerEnd - odometerStart;
  const lacking = (lacks: string) => ({ workKm, totalKm, sharePct: null, lacks });

  if (!to || totalKm === null) return lacking("It needs its last day and odometer reading, after 12 weeks.");
  if (daysBetween(from, to) + 1 < logbookRules.days) return lacking("It covers less than 12 weeks.");
  if (logged.some((trip) => trip.odometerStart == null)) return lacking("Each of its trips needs odometer readings.");
  if (totalKm === 0 || workKm > totalKm) return lacking("Its trips are longer than its odometer readings allow.");
  return { workKm, totalKm, sharePct: Math.round((100 * workKm) / totalKm), lacks: null };
}

/** The year's own share, or else a finished logbook's while it lasts, or else the one typed for the vehicle. */
export function vehicleSharePct(vehicle: Vehicle, trips: Trip[], choices: YearChoices, fy: number): number | null {
  const { logbook } = vehicle;
  const lasts = logbook && fy >= fyOf(logbook.from) && fy < fyOf(logbook.from) + logbookRules.lastsYears;
  const logged = lasts ? logbookStanding(vehicle, trips)?.sharePct : null;
  return choices.vehicleShares?.[vehicle.id] ?? logged ?? vehicle.workUsePct ?? null;
}
