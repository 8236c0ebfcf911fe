import { type CalendarDate, daysBetween } from "../dates";
import { fyEnd, fyOf, fyStart } from "../financial-year";
import type { Equipment, Sale } from "../schemas/deduction";

/** Equipment that costs more than this, alone or with its like, is claimed over its life. */
const INSTANT_CLAIM_LIMIT_CENTS = 30_000;

/** The life to assume where none is known. */
export const ASSUMED_LIFE_YEARS = 5;

export const ASSUMED_EQUIPMENT: Equipment = { lifeYears: ASSUMED_LIFE_YEARS, lifeAssumed: true, quantity: 1 };

export const isOverInstantLimit = (costCents: number) => costCents > INSTANT_CLAIM_LIMIT_CENTS;

/** Something that is claimed over its life. */
export interface Asset extends Pick<Equipment, "lifeYears" | "method"> {
  name: string;
  costCents: number;
  firstUsed: CalendarDate;
  sold?: Sale | null;
}

/** Before the work share. */
export interface DeclineYear {
  fy: number;
  daysHeld: number;
  openingCents: number;
  declineCents: number;
  /** In the year of sale: by how much the proceeds fell short of what was left, or passed it. */
  lossCents: number;
  gainCents: number;
}

/** Each year to `throughFy`, or until it is sold or nothing is left. */
export function declineSchedule(asset: Omit<Asset, "name">, throughFy: number): DeclineYear[] {
  const { costCents, lifeYears, method, firstUsed } = asset;
  // A purchase date can be corrected to after its sale.
  const sold = asset.sold && { ...asset.sold, date: asset.sold.date < firstUsed ? firstUsed : asset.sold.date };
  const lastFy = Math.min(throughFy, sold ? fyOf(sold.date) : Infinity);

  const years: DeclineYear[] = [];
  let openingCents = costCents;
  for (let fy = fyOf(firstUsed); fy <= lastFy && (openingCents > 0 || sold); fy++) {
    const sale = sold && fyOf(sold.date) === fy ? sold : null;
    const daysHeld = daysBetween(years.length ? fyStart(fy) : firstUsed, sale?.date ?? fyEnd(fy)) + 1;
    const yearlyCents = method === "prime" ? costCents : openingCents * 2;
    // The tax office's divisor stays 365 in a leap year.
    const declineCents = Math.min(openingCents, Math.round((yearlyCents * daysHeld) / (365 * lifeYears)));
    const leftCents = openingCents - declineCents;
    const overCents = sale ? sale.proceedsCents - leftCents : 0;
    years.push({
      fy,
      daysHeld,
      openingCents,
      declineCents,
      lossCents: Math.max(0, -overCents),
      gainCents: Math.max(0, overCents),
    });
    openingCents = leftCents;
  }
  return years;
}

export const declineIn = (asset: Asset, fy: number) => declineSchedule(asset, fy).find((year) => year.fy === fy);

/** What an asset gives to deduct in a year, before the work share. */
export function assetBaseCents(asset: Asset, fy: number): number {
  const year = declineIn(asset, fy);
  return year ? year.declineCents + year.lossCents : 0;
}
