import { describe, expect, test } from "vitest";
import { deletionRefusal, logbookStanding, recordRefusal } from "../src";
import { bought, labelsOf, lasting, record, yearOf } from "./receipts";

const vehicle = (fields = {}) => record("vehicle", { name: "Corolla", isCar: true, ...fields });
const trip = ({ id }, km, fields = {}) =>
  record("trip", { date: "2026-08-03", km, purpose: "Client", vehicleId: id, ...fields });
const choose = (choices) => record("year", { fy: 2026, ...choices });
const fuel = (cents, deduction = {}) =>
  bought("Fuel", cents, { role: "vehicle-cost" }, { deduction: { category: "D1", workUsePct: 0, ...deduction } });
const purchase = (cents, years) =>
  bought(
    "Vehicle",
    cents,
    { ...lasting(years), role: "vehicle" },
    { docDate: "2026-07-01", deduction: { category: "D1", workUsePct: 80 } },
  );

describe("a vehicle", () => {
  test("is claimed by the method that gives more, until the user chooses", () => {
    const car = vehicle({ workUsePct: 50 });
    const records = [car, trip(car, 100)];
    expect(labelsOf([fuel(10_000)], records)).toEqual({ D1: 9100 });
    expect(yearOf([fuel(10_000)], records).changed[0].notes[0].code).toBe("km-method");
    expect(labelsOf([fuel(20_000)], records)).toEqual({ D1: 10_000 });
    expect(labelsOf([fuel(20_000)], [...records, choose({ carMethods: { [car.id]: "km" } })])).toEqual({ D1: 9100 });
  });

  test("stops at 5,000 km, and borrows no other year's rate", () => {
    const car = vehicle();
    expect(labelsOf([], [car, trip(car, 3000), trip(car, 2500.5)])).toEqual({ D1: 455_000 });
    const later = yearOf([], [car, trip(car, 10, { date: "2040-08-01" })], 2040);
    expect(later).toMatchObject({ totalCents: 0, issues: [{ code: "no-rate" }] });
  });

  test("is never claimed at once: a ute goes to D2, and a car stops at the car limit", () => {
    expect(labelsOf([purchase(5_200_000, 7.5)])).toEqual({ D2: 1_109_334 });
    expect(labelsOf([purchase(9_000_000, 8)], [vehicle({ workUsePct: 100 })])).toEqual({ D1: 6_988_300 / 4 });
  });

  test("must be named among several, and a car needs a share", () => {
    const [car, ute] = [vehicle(), vehicle({ isCar: false, workUsePct: 90 })];
    expect(yearOf([fuel(10_000, { workUsePct: 100 })], [car, ute])).toMatchObject({
      totalCents: 0,
      issues: [{ code: "which-vehicle" }],
    });
    expect(labelsOf([fuel(10_000, { vehicleId: ute.id })], [car, ute])).toEqual({ D2: 9000 });
    expect(labelsOf([fuel(10_000, { vehicleId: car.id, workUsePct: 100 })], [car, ute])).toEqual({});
  });

  test("takes its share from a 12-week logbook, for five years", () => {
    const logbook = { from: "2026-07-06", to: "2026-09-27", odometerStart: 1000, odometerEnd: 2000 };
    const car = vehicle({ logbook, workUsePct: 10 });
    const trips = [trip(car, 600, { odometerStart: 1100, odometerEnd: 1700 })];
    const shareIn = (fy) => yearOf([], [car, ...trips], fy).vehicles[0].sharePct;
    expect([2025, 2026, 2030, 2031].map(shareIn)).toEqual([10, 60, 60, 10]);
    expect(logbookStanding({ ...car, logbook: { ...logbook, to: "2026-09-26" } }, trips).lacks).toMatch(/12 weeks/);
  });
});

test("the fixed home rate absorbs paper but not the mouse beside it, and is provisional while unconfirmed", () => {
  const basket = bought(
    "",
    0,
    {},
    {
      amounts: [1000, 4000],
      names: ["Paper", "Mouse"],
      things: [{ role: "home-cost" }, lasting(4)],
    },
  );
  const day = record("home", { date: "2026-08-03", hours: 20 });
  expect(yearOf([basket], [day])).toMatchObject({ totalCents: 5400, home: { method: "fixed", isProvisional: true } });
  expect(labelsOf([basket], [day, choose({ homeMethod: "actual" })])).toEqual({ D5: 5000 });
});

test("laundry is $1 a load, or 50c when mixed, and counts against the standard deduction", () => {
  const washes = [false, true].map((mixed) => record("laundry", { date: "2026-08-03", loads: 3, mixed }));
  expect(yearOf([], washes)).toMatchObject({
    totals: [{ category: "D3", cents: 450 }],
    standard: { coveredCents: 450 },
  });
});

test("equipment entered by hand lacks evidence in the year of its purchase, and in no later one", () => {
  const desk = { name: "Desk", costCents: 90_000, lifeYears: 5, method: "prime", workUsePct: 50 };
  const issuesFor = (firstUsed) => yearOf([], [record("asset", { ...desk, firstUsed })]).issues.map(({ code }) => code);
  expect(issuesFor("2026-07-01")).toEqual(["missing-evidence"]);
  expect(issuesFor("2026-06-30")).toEqual([]);
});

test("bad records are refused in plain words", () => {
  const car = vehicle();
  const logged = trip(car, 50, { odometerStart: 100, odometerEnd: 150 });
  const records = [car, logged, record("home", { date: "2026-08-03", hours: 15 })];
  const refusalOf = (input) => recordRefusal(input, records)?.message ?? null;
  const asset = { name: "Desk", firstUsed: "2026-01-01", costCents: 1, lifeYears: 5, method: "prime", workUsePct: 50 };
  expect(refusalOf(record("home", { date: "2026-08-03", hours: 15 }))).toMatch(/more than 24 hours/);
  expect(refusalOf(trip(car, 10, { date: "2026-08-04", odometerStart: 90, odometerEnd: 100 }))).toMatch(/backwards/);
  expect(refusalOf(trip(car, 10, { odometerStart: 90, odometerEnd: 100 }))).toBeNull();
  expect(refusalOf(record("asset", { ...asset, sold: { date: "2025-01-01", proceedsCents: 0 } }))).toMatch(/before/);
  expect(refusalOf({ ...logged, km: 49 })).toBeNull();
  expect(deletionRefusal(car.id, records)).toMatch(/has trips/);
});
