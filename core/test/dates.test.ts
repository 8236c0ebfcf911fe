import { expect, test } from "vitest";
import {
  effectiveDate,
  formatDate,
  fyLabel,
  fyOf,
  fyStart,
  latestDateAnywhere,
  selectableYears,
  sydneyDate,
  workingYear,
} from "../src";
import { calendarDate, holds } from "./seeded";

test("every date lies in its financial year", () =>
  holds(calendarDate, (date) => fyStart(fyOf(date)) <= date && date < fyStart(fyOf(date) + 1)));

test("the working year is always one that may be chosen", () =>
  holds(calendarDate, calendarDate, (chosen, today) =>
    selectableYears(today).includes(workingYear(fyOf(chosen), today)),
  ));

test.each([
  ["2027-06-30", [2026]],
  ["2027-07-01", [2027, 2026]],
  ["2027-11-30", [2027, 2026]],
  ["2027-12-01", [2027]],
])("on %s the years on offer are %j", (today, years) => expect(selectableYears(today)).toEqual(years));

test("the day turns at midnight in Sydney, summer and winter", () => {
  const moments = ["2026-06-30T13:59:59Z", "2026-06-30T14:00:00Z", "2026-12-31T13:00:00Z"];
  expect(moments.map((moment) => sydneyDate(new Date(moment)))).toEqual(["2026-06-30", "2026-07-01", "2027-01-01"]);
});

test("a user east of Sydney may already be on tomorrow's date", () => {
  expect(latestDateAnywhere(new Date("2026-06-30T12:30:00Z"))).toBe("2026-07-01");
});

test("an undated document counts on the day of its capture", () => {
  const createdAt = "2026-06-30T20:00:00Z";
  expect(effectiveDate({ docDate: null, createdAt })).toBe("2026-07-01");
  expect(effectiveDate({ docDate: "2026-06-28", createdAt })).toBe("2026-06-28");
});

test("years are named by their end", () => {
  expect([fyLabel(2026), formatDate("2027-01-05")]).toEqual(["FY2027 · 2026–27", "5 Jan 2027"]);
});
