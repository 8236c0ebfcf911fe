import fc from "fast-check";

/** The same cases on every run. */
export const holds = (...args) => fc.assert(fc.property(...args), { seed: 20270106, numRuns: 300 });

export const cents = fc.integer({ min: 0, max: 99_999_999 });

export const calendarDate = fc
  .date({ min: new Date("2015-01-01"), max: new Date("2035-12-31"), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
