/** The signs that speak for or against a value. A number is how strongly one holds. */
export type Signs<Name extends string = string> = Partial<Record<Name, boolean | number>>;

/** A value that was considered, with why it scored as it did. */
export interface Verdict {
  value: string | number | null;
  signs: Signs;
  score: number;
}

export function weigh<Name extends string>(signs: Signs<Name>, weights: Record<Name, number>): number {
  let score = 0;
  for (const name in signs) score += Number(signs[name] ?? 0) * weights[name];
  return score;
}

/** Highest score first. Of equals, the earlier stays ahead. */
export const ranked = <Item extends { score: number }>(items: Item[]) => items.toSorted((a, b) => b.score - a.score);
