import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { declineSchedule, priceDocument, sumCents } from "../src";
import { bases, LAPTOP, receipt, TODAY } from "./receipts";
import { calendarDate, cents, holds } from "./seeded";

const WORK_AND_PRIVATE = [{ lines: [0, 1] }, { lines: [2], category: "none" }];

describe("a basket", () => {
  test("one deduction claims its share of the total", () => {
    const [deduction] = receipt({ totalCents: 12_001, deductions: [{ workUsePct: 50 }] }).deductions;
    expect(deduction).toMatchObject({ baseCents: 12_001, deductibleCents: 6001, fy: 2026 });
  });

  test("a pharmacy basket claims its work lines alone", () => {
    const { deductions } = receipt({ amounts: [2499, 1249, 4892], deductions: WORK_AND_PRIVATE });
    expect(deductions.map((deduction) => deduction.deductibleCents)).toEqual([3748, 0]);
  });

  test.each([
    ["lines printed without GST get their share of it", { totalCents: 11_000, gstCents: 1000 }, [5500, 5500]],
    ["a line that was not read inflates nothing", { totalCents: 15_000 }, [5000, 5000]],
    ["a discount that was not read scales every line down", { totalCents: 9000 }, [4500, 4500]],
    ["foreign lines follow the dollars charged", { totalCents: 15_700, foreign: { totalCents: 10_000 } }, [7850, 7850]],
    ["nothing is claimed before the total is known", { totalCents: null }, [0, 0]],
  ])("%s", (_name, fields, wanted) => {
    expect(bases(receipt({ amounts: [2000, 3000, 5000], deductions: WORK_AND_PRIVATE, ...fields }))).toEqual(wanted);
  });

  test("a discount belongs to the item above it, even on the last line", () => {
    expect(bases(receipt({ amounts: [6000, -1000, 4000], deductions: [{ lines: [0] }, { lines: [2] }] }))).toEqual([
      5000, 4000,
    ]);
    expect(bases(receipt({ amounts: [6000, 4000, -1000], deductions: [{ lines: [0] }, { lines: [1] }] }))).toEqual([
      6000, 3000,
    ]);
  });

  test.each([
    ["VOID", -10_000, [5000, 0]],
    ["Discount stethoscope 50% off", -5000, [5000, 5000]],
    ["Shampoo promo", -1000, [4000, 10_000]],
    ["Catalogue offer on anti-dandruff shampoos", -1000, [4000, 10_000]],
    ["Haircare 20% off", -1000, [4000, 10_000]],
    ["$15 off all items", -1500, [4500, 9000]],
    ["Discount on whole purchase", -1500, [4500, 9000]],
    ["Express shipping", 1500, [5500, 11_000]],
    ["Freight handling course", 1500, [5000, 10_000]],
  ])("a last line of %j goes where it belongs", (name, amount, wanted) => {
    const lines = { amounts: [5000, 10_000, amount], names: ["Shampoo", "Stethoscope", name] };
    expect(bases(receipt({ ...lines, deductions: [{ lines: [0] }, { lines: [1] }] }))).toEqual(wanted);
  });

  test("an order's discount above its shipping is still the whole basket's", () => {
    const lines = { amounts: [10_000, 10_000, -4000, 1000], names: ["Tray", "Perfume", "Order discount", "Shipping"] };
    expect(bases(receipt({ ...lines, deductions: [{ lines: [0] }, { lines: [1] }] }))).toEqual([8500, 8500]);
  });

  test.each([
    ["free shipping makes no item cheaper", [1200, -1200], ["Shipping", "Free shipping"], [5000, 10_000]],
    ["a percentage may be of the basket after a markdown", [-4000, -1100], ["Markdown", "Staff 10%"], [4500, 5400]],
  ])("%s", (_name, amounts, names, wanted) => {
    const lines = { amounts: [5000, 10_000, ...amounts], names: ["Shampoo", "Stethoscope", ...names] };
    expect(bases(receipt({ ...lines, deductions: [{ lines: [0] }, { lines: [1] }] }))).toEqual(wanted);
  });

  test("bases never exceed the total, whatever the lines say", () => {
    const amounts = fc.array(fc.integer({ min: -50_000, max: 500_000 }), { minLength: 3, maxLength: 12 });
    holds(amounts, cents, cents, cents, (amounts, totalCents, gstCents, typed) => {
      const deductions = [
        ...amounts.map((_, line) => ({ lines: [line] })),
        { basis: { kind: "amount", cents: typed } },
        {},
      ];
      const priced = receipt({ amounts, totalCents, gstCents, deductions });
      expect(sumCents(bases(priced))).toBe(totalCents);
      expect(Math.min(...bases(priced))).toBeGreaterThanOrEqual(0);
      expect(priceDocument(priced, TODAY)).toEqual(priced);
    });
  });
});

describe("equipment", () => {
  const laptop = (fields = {}, deduction = {}) =>
    receipt({
      totalCents: 200_000,
      docDate: "2026-01-01",
      deductions: [{ equipment: LAPTOP, workUsePct: 60, ...deduction }],
      ...fields,
    });

  test("a $2,000 laptop held 181 days at 60% claims $595.07, and the next year brings the rest", () => {
    expect(laptop({}, { userDecision: "accepted" }).deductions).toMatchObject([
      { fy: 2025, deductibleCents: 59_507, userDecision: "accepted" },
      { fy: 2026, baseCents: 100_822, workUsePct: 60, userDecision: "pending" },
    ]);
  });

  test("a later year comes only once it has begun, and never for a rejected asset", () => {
    expect(laptop({ today: "2026-06-30" }).deductions).toHaveLength(1);
    expect(laptop({}, { userDecision: "rejected" }).deductions).toHaveLength(1);
  });

  test("$300 or less is claimed at once, and identical units are tested together", () => {
    expect(bases(laptop({ totalCents: 30_000 }))).toEqual([30_000]);
    expect(bases(laptop({ totalCents: 60_000 }, { equipment: { ...LAPTOP, quantity: 2 } }))).toEqual([29_753, 30_247]);
    expect(bases(laptop({ totalCents: 30_001 }))[0]).toBeLessThan(30_000);
  });

  test("an asset's years never add up to more than its cost", () =>
    holds(cents, fc.double({ min: 1, max: 50, noNaN: true }), calendarDate, (costCents, lifeYears, firstUsed) => {
      const declines = declineSchedule({ costCents, lifeYears, firstUsed }, 2080).map((year) => year.declineCents);
      expect(sumCents(declines)).toBeLessThanOrEqual(costCents);
      expect(Math.min(0, ...declines)).toBe(0);
    }));
});
