// Tax rates by financial year. They ship with the app, so that it prices a year offline.
import data from "../data/rates.json";
import type { Asset } from "./claims/depreciation";
import { fyOf } from "./financial-year";
import { shareOf } from "./money";

export interface Rates {
  carCentsPerKm?: number;
  carLimitCents?: number;
  homeCentsPerHour?: number;
  laundryWithoutReceiptsCents?: number;
  workClaimsWithoutReceiptsCents?: number;
  standardDeductionCents?: number;
}

const years: Record<string, Rates> = data.years;

export const { carKmLimit, logbook: logbookRules, vehicleLifeYears, sources: rateSources } = data;

/** A year or a rate that is not known is missing. It is never taken from another year. */
export const ratesFor = (fy: number): Rates | undefined => years[fy];

/** The last rate has no end date, so it stands in for a year that has none yet. Earlier methods worked differently. */
export function homeRate(fy: number): { cents: number; isProvisional: boolean } | null {
  const { absorbsBillsFromFy, openEndedCentsPerHour, openEndedFromFy } = data.homeRate;
  const cents = ratesFor(fy)?.homeCentsPerHour;
  if (cents && fy >= absorbsBillsFromFy) return { cents, isProvisional: false };
  return fy >= openEndedFromFy ? { cents: openEndedCentsPerHour, isProvisional: true } : null;
}

export const laundryRate = (fy: number) => ({ ...data.laundry, isProvisional: fy >= data.laundry.draftFromFy });

/** The limit only ever rises, so the nearest known year is the safe guess for a later one. */
function carLimitCents(fy: number): number {
  const known = Object.keys(years).map(Number);
  const nearest = Math.min(Math.max(fy, Math.min(...known)), Math.max(...known));
  return ratesFor(nearest)?.carLimitCents ?? Infinity;
}

/** A dear car is depreciated from the limit of its first year, and its proceeds shrink by the same share. */
export function cappedAtCarLimit(asset: Asset): Asset {
  const { costCents, sold } = asset;
  const limitCents = carLimitCents(fyOf(asset.firstUsed));
  if (costCents <= limitCents) return asset;
  const cappedSale = sold && { ...sold, proceedsCents: shareOf(sold.proceedsCents, limitCents, costCents) };
  return { ...asset, costCents: limitCents, sold: cappedSale };
}
