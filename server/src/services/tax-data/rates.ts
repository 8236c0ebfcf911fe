import { readData } from "./files";
import { type Rates, ratesSchema } from "./schemas";

const rates = readData("rates.json", ratesSchema);

/** A year or a rate that is not known is missing. It is never taken from another year. */
export const ratesFor = (fy: number): Rates | undefined => rates.years[fy];

export const standardDeductions = Object.entries(rates.years).flatMap(([fy, { standardDeductionCents: cents }]) =>
  cents ? { fy: Number(fy), cents } : [],
);
