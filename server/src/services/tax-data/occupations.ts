import type { ClaimCategory, Reference } from "@tax-receipts/core";
import type { Taxpayer } from "../deductions/types";
import { lookupIn, readData, readFolder } from "./files";
import { byId, missedSchema, occupationSchema } from "./schemas";
import { sourceFor } from "./sources";
import { bestMatch, termIndex } from "./terms";

/** The occupation that holds the general rules. */
const OTHER = "other";

const missedFor = lookupIn(readData("often-missed.json", byId(missedSchema)), "often missed claim");

export const occupations = readFolder("occupations", occupationSchema)
  .map((occupation) => ({
    ...occupation,
    source: sourceFor(occupation.source),
    oftenMissed: occupation.oftenMissed.map((id) => ({
      id,
      ...missedFor(id),
      source: sourceFor(missedFor(id).source),
    })),
  }))
  .sort((a, b) => Number(a.id === OTHER) - Number(b.id === OTHER) || a.name.localeCompare(b.name));
export type Occupation = (typeof occupations)[number];

const occupationFor = lookupIn(Object.fromEntries(occupations.map((entry) => [entry.id, entry])), "occupation");
const findAliases = termIndex(occupations.map(({ id, aliases }) => [id, aliases]));

export const isOccupation = (id: string) => occupations.some((occupation) => occupation.id === id);

/** The occupation that some free text names. */
export function findOccupation(text: string): Occupation | undefined {
  const match = bestMatch(findAliases(text));
  return match && occupationFor(match.id);
}

/** The main one comes first. Other stands for the occupation nearest to what the user typed. */
export function occupationsOf(taxpayer: Taxpayer): [Occupation, ...Occupation[]] {
  const resolved = (id: string) =>
    id !== OTHER && isOccupation(id)
      ? occupationFor(id)
      : (findOccupation(taxpayer.occupationOther ?? "") ?? occupationFor(OTHER));
  const main = resolved(taxpayer.occupation);
  const second = taxpayer.secondOccupation ? resolved(taxpayer.secondOccupation) : main;
  return second === main ? [main] : [main, second];
}

/** The main occupation. */
export const resolveOccupation = (taxpayer: Taxpayer) => occupationsOf(taxpayer)[0];

/** An estimate, never to be shown as the tax office's figure. Income protection has none, as it follows the salary. */
export function benchmarkCents(taxpayer: Taxpayer, category: ClaimCategory): number {
  if (category === "D15") return Infinity;
  return Math.max(...occupationsOf(taxpayer).map((occupation) => occupation.estimatedBenchmarkDollars[category])) * 100;
}

function oftenMissedBy(taxpayer: Taxpayer) {
  const tips = occupationsOf(taxpayer).flatMap((occupation) => occupation.oftenMissed);
  return [...new Map(tips.map((tip) => [tip.id, tip])).values()];
}

export const referenceFor = (taxpayer: Taxpayer | null): Omit<Reference, "aiEnabled"> => ({
  occupations: occupations.map(({ id, name }) => ({ id, name })),
  oftenMissed: taxpayer ? oftenMissedBy(taxpayer) : [],
});
