import type { Habit } from "@tax-receipts/core";
import { describe, expect, it } from "vitest";
import { judgeDescribed } from "../../src/services/deductions/described";
import { judged, receipt, taxpayer } from "./purchases";

const card = (who, item: string, dollars = 90, { merchant = "Corner Store", habits = [], fields = {} } = {}) =>
  judged(who, receipt(merchant, [[item, dollars * 100]], fields), { habits })[0];

describe("labels", () => {
  it.each([
    ["Income protection premiums", "D15"],
    ["Income protection paid through super", "none"],
    ["Life cover premiums", "none"],
    ["Car loan repayment", "none"],
    ["Car loan interest", "D1"],
    ["Toyota Hilux ute", "D1"],
  ])("%s goes to %s", (item, category) => {
    expect(card("tradie", item, 9000).category).toBe(category);
  });

  it.each([
    [2022, "Wound care seminar", "D5"],
    [2023, "Wound care seminar", "D4"],
    [2022, "Diploma of Nursing", "D4"],
  ])("in the year from %d, %s goes to %s", (fy, item, category) => {
    expect(card("nurse", item, 90, { fields: { fy, docDate: `${fy}-09-01` } }).category).toBe(category);
  });

  it("starts a contractor's work costs in the business, but not gifts", () => {
    const contractor = taxpayer("tradie", { employmentType: "contractor" });
    expect(["Chisel", "Donation"].map((item) => card(contractor, item).forBusiness)).toEqual([true, false]);
  });
});

it.each([
  ["Mobile plan", "work-use", false],
  ["Taxi fare", "work-trip", false],
  ["Unleaded", "vehicle", false],
  ["Quillon Brava", "work-purpose", false],
  ["Business shirt", "work-purpose", true],
  ["Staff parking", "work-purpose", true],
  ["Stethoscope", null, false],
])("%s asks %s", (item, question, staysLow) => {
  expect(card("nurse", item)).toMatchObject({ question, staysLow });
});

it("judges for whichever of two occupations fits better", () => {
  const both = taxpayer("it", { secondOccupation: "teacher" });
  expect(card("it", "Phonics flash cards").category).toBe("none");
  expect(card(both, "Phonics flash cards")).toMatchObject({ category: "D5", confidence: "high" });
  expect(card(both, "Network cable tester")).toMatchObject({ category: "D5", confidence: "high" });
  expect(card(both, "Angle grinder").category).toBe("none");
});

describe("habits", () => {
  const habit = (itemKind: string, rest: Partial<Habit> = {}) => ({
    habits: [
      {
        itemKind,
        category: "D5",
        workUsePct: 30,
        userDecision: "accepted",
        vehicleId: null,
        forBusiness: false,
        ...rest,
      },
    ],
  });

  it("starts the same kind at the last share, and leaves other kinds alone", () => {
    expect(card("it", "Mobile plan, May", 60, habit("phone-plan"))).toMatchObject({ workUsePct: 30, question: null });
    expect(card("it", "Home internet", 60, habit("phone-plan"))).toMatchObject({
      workUsePct: 50,
      question: "work-use",
    });
  });

  it("keeps the vehicle and the business, and then no longer asks", () => {
    const choice = { category: "D1", vehicleId: crypto.randomUUID(), forBusiness: true } as const;
    expect(card("it", "Diesel", 60, habit("fuel", choice))).toMatchObject({
      ...choice,
      confidence: "medium",
      question: null,
    });
  });

  it("offers nothing for what was rejected, and leaves the decision to the user", () => {
    expect(card("it", "Mobile plan", 60, habit("phone-plan", { userDecision: "rejected" }))).toMatchObject({
      category: "none",
      userDecision: "pending",
      reason: expect.stringMatching(/^You did not claim this last time\./),
    });
  });

  it("keeps a private thing and ordinary clothing low", () => {
    expect(card("it", "Tea bags", 5, habit("groceries"))).toMatchObject({ category: "D5", confidence: "low" });
    expect(card("it", "Shirt", 50, habit("ordinary-clothing", { category: "D3" })).confidence).toBe("low");
  });

  it("never applies to a line that was not recognised", () => {
    expect(card("tradie", "Item", 60, habit("unknown")).workUsePct).toBe(0);
    expect(card("tradie", "Item", 60, { ...habit("hand-tools"), merchant: "Bunnings" }).workUsePct).toBe(100);
  });
});

it.each([
  ["Hammer drill", 200, /\$300 or less/],
  ["Hammer drill", 400, /more than \$300/],
  ["Hammer drill repair", 400, /Tools, computers/],
  ["Toyota Hilux ute", 40000, /car you own/],
])("%s at $%d links to a page that fits", (item, dollars, title) => {
  expect(card("tradie", item, dollars).source.title).toMatch(title);
});

it.each([
  ["Hammer drill", 400],
  ["Business shirt", 60],
  ["Income protection", 900],
  ["Quillon Brava", 900],
])("judges %s in words as it does on a receipt", (item, dollars) => {
  const { category, confidence, workUsePct, reason, source } = card("tradie", item, dollars);
  const described = judgeDescribed(item, taxpayer("tradie"), { priceCents: dollars * 100 });
  expect(described).toMatchObject({ category, confidence, workUsePct, reason, source });
});
