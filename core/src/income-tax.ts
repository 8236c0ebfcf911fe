// A resident's income tax, before offsets and the Medicare levy.
import { percentOf, sumCents } from "./money";

export interface Bracket {
  aboveCents: number;
  pct: number;
}

export const TAX_FREE_CENTS = 1_820_000;
export const MEDICARE_LEVY_PCT = 2;

const LOWEST_PCT: Record<number, number> = { 2024: 16, 2025: 16, 2026: 15, 2027: 14 };

/** Lowest first. Undefined for a year whose rates are not held. */
export function taxBrackets(fy: number): Bracket[] | undefined {
  const lowestPct = LOWEST_PCT[fy];
  if (lowestPct === undefined) return undefined;
  return [
    { aboveCents: TAX_FREE_CENTS, pct: lowestPct },
    { aboveCents: 4_500_000, pct: 30 },
    { aboveCents: 13_500_000, pct: 37 },
    { aboveCents: 19_000_000, pct: 45 },
  ];
}

export const marginalPct = (incomeCents: number, brackets: Bracket[]) =>
  brackets.filter(({ aboveCents }) => incomeCents > aboveCents).at(-1)?.pct ?? 0;

export function incomeTaxCents(incomeCents: number, brackets: Bracket[]): number {
  const parts = brackets.map(({ aboveCents, pct }, at) => {
    const topCents = Math.min(incomeCents, brackets[at + 1]?.aboveCents ?? Infinity);
    return percentOf(Math.max(0, topCents - aboveCents), pct);
  });
  return sumCents(parts);
}
