import { type CalendarDate, daysBetween } from "../dates";
import { fyOf, fyStart } from "../financial-year";
import type { Deduction, Equipment } from "../schemas/deduction";

/** Equipment that costs more than this a unit is claimed over its life. */
const INSTANT_CLAIM_LIMIT_CENTS = 30_000;

/** The life to assume where none is known. */
export const ASSUMED_LIFE_YEARS = 5;

export interface DeclineYear {
  fy: number;
  daysHeld: number;
  declineCents: number;
}

export const isOverInstantLimit = (costCents: number, quantity: number) =>
  costCents > INSTANT_CLAIM_LIMIT_CENTS * quantity;

export function isDepreciated(deduction: Deduction): deduction is Deduction & { equipment: Equipment } {
  const { equipment, category, costCents } = deduction;
  return equipment !== null && category !== "none" && isOverInstantLimit(costCents, equipment.quantity);
}

/** Decline in value by the diminishing value method, for each year to `throughFy` or until nothing is left. */
export function declineSchedule(
  asset: { costCents: number; lifeYears: number; purchased: CalendarDate },
  throughFy: number,
): DeclineYear[] {
  const years: DeclineYear[] = [];
  let valueCents = asset.costCents;
  for (let fy = fyOf(asset.purchased); fy <= throughFy && valueCents > 0; fy++) {
    const daysHeld = daysBetween(years.length ? fyStart(fy) : asset.purchased, fyStart(fy + 1));
    // The tax office's divisor stays 365 in a leap year.
    const declineCents = Math.min(valueCents, Math.round((valueCents * daysHeld * 2) / (365 * asset.lifeYears)));
    years.push({ fy, daysHeld, declineCents });
    valueCents -= declineCents;
  }
  return years;
}
