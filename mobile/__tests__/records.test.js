import { priceYear } from "@tax-receipts/core";
import { claimsBehind, lodgingEntries, wholeDollars } from "@/lib/records/lodging";
import { diaryEntries, measureText } from "@/lib/records/diary";
import { hoursText, parseHours, parseKm, typedDay } from "@/lib/records/typed";
import { isOpenWeek, pastWeeks } from "@/lib/records/weeks";

test.each([
  ["1,250.5 km", 1250.5],
  ["1,250", 1250],
  ["84 210KM", 84210],
  ["1\u00a0250.5", 1250.5],
  ["12,5", 12.5],
  ["0,125", 0.125],
  [" 38 kms ", 38],
  ["４２", 42],
  ["12 miles", NaN],
  ["1.2.3", NaN],
  ["-4", NaN],
  ["", NaN],
])("the distance %j is %d", (typed, km) => expect(parseKm(typed)).toBe(km));

test.each([
  ["7:30", 7.5],
  ["07:45 hrs", 7.75],
  ["7h 30m", 7.5],
  ["7h30", 7.5],
  ["7,5", 7.5],
  ["7½ hours", 7.5],
  ["8 h", 8],
  ["45 min", 0.75],
  ["7:75", NaN],
  ["9-5", NaN],
])("the hours %j are %d", (typed, hours) => expect(parseHours(typed)).toBe(hours));

test("every number of minutes survives being shown in a form and saved again", () => {
  for (let minutes = 1; minutes <= 24 * 60; minutes++) {
    expect(parseHours(hoursText(minutes / 60))).toBeCloseTo(minutes / 60, 9);
  }
});

test("amounts are shown with their units", () => {
  expect([measureText("trip", 1250.5), measureText("home", 22 / 3), measureText("laundry", 1)]).toEqual([
    "1,250.5 km",
    "7.33 hours",
    "1 load",
  ]);
});

test("a day must be given, and must have come", () => {
  const messageFor = (date) => typedDay.safeParse(date).error?.issues[0].message;
  expect(["", "2199-01-01", "2024-02-29"].map(messageFor)).toEqual([
    "Choose a date.",
    "The date cannot be in the future.",
    undefined,
  ]);
});

describe("a usual week of Mondays and Thursdays", () => {
  const usual = { kind: "home", amounts: [8, 0, 0, 7.5, 0, 0, 0], mixed: false, forBusiness: false };
  const datesOf = (weeks) => weeks.map(({ entries }) => entries.map(({ date }) => date));

  test("is offered only once its last day has come, and only within the year", () => {
    expect(datesOf(pastWeeks(usual, [], 2025, "2025-07-09"))).toEqual([["2025-07-03"]]);
    expect(datesOf(pastWeeks(usual, [], 2025, "2025-07-10"))).toEqual([["2025-07-07", "2025-07-10"], ["2025-07-03"]]);
    expect(datesOf(pastWeeks(usual, [], 2024, "2025-07-10"))[0]).toEqual(["2025-06-30"]);
  });

  test("is closed by any day of its kind in that week and year", () => {
    const records = [
      { kind: "home", date: "2025-07-08", hours: 2 },
      { kind: "home", date: "2025-06-30", hours: 8 },
      { kind: "laundry", date: "2025-07-02", loads: 1 },
    ];
    expect(pastWeeks(usual, records, 2025, "2025-07-10").map(isOpenWeek)).toEqual([false, true]);
  });
});

describe("the lodging guide", () => {
  const car = { id: "car", kind: "vehicle", name: "Jazz", isCar: true };
  const trip = (id, km, forBusiness) => ({ id, kind: "trip", date: "2025-08-04", km, vehicleId: "car", forBusiness });
  const yearOf = (...records) => priceYear({ documents: [], records }, 2025);
  const valuesOf = ({ details }) => details.map(({ value }) => value);

  test("gives the kilometres that count, without the business's", () => {
    const [capped] = lodgingEntries(yearOf(car, trip("a", 4000), trip("b", 2000)), "D1");
    expect(valuesOf(capped)).toEqual(["Cents per kilometre", "5000"]);

    const shared = yearOf(car, trip("a", 300), trip("b", 100, true));
    expect(valuesOf(lodgingEntries(shared, "D1")[0])).toEqual(["Cents per kilometre", "300"]);
    expect(claimsBehind(shared, "business").map(({ recordIds }) => recordIds)).toEqual([["b"]]);
  });

  test("splits a label into entries that add up to it, and lists a gain as income", () => {
    const desk = { id: "desk", kind: "asset", name: "Desk", firstUsed: "2022-07-01", costCents: 100_000 };
    const life = { lifeYears: 10, method: "prime", workUsePct: 100 };
    const sold = { date: "2025-12-31", proceedsCents: 90_000 };
    const year = yearOf({ ...desk, ...life, sold }, { id: "day", kind: "home", date: "2025-08-04", hours: 7.25 });
    const entries = lodgingEntries(year, "D5");
    expect(entries.map(({ part }) => part)).toEqual(["decline", "home"]);
    expect(entries[0].cents + entries[1].cents).toBe(year.totalCents);
    expect(valuesOf(entries[1])).toEqual(["Fixed rate", "7.25"]);
    expect(claimsBehind(year, "income").map(({ id }) => id)).toEqual(["desk"]);
  });

  test("drops cents rather than rounding up", () => expect(wholeDollars(120_399)).toBe("1203"));
});

test("the latest trip of a day is the one that still waits to be sent", () => {
  const trip = (id, revision, updatedAt) => ({ id, kind: "trip", date: "2025-08-04", revision, updatedAt });
  const trips = [trip("waiting", 0, new Date(0).toISOString()), trip("sent", 7, "2025-08-04T01:00:00.000Z")];
  expect(diaryEntries(trips, "trip").map(({ id }) => id)).toEqual(["waiting", "sent"]);
});
