import fc from "fast-check";
import { expect, test } from "vitest";
import { formatMoney, parseAmount, percentOf, plainAmount } from "../src";
import { cents, holds } from "./seeded";

test.each([
  ["$1,299", 129_900],
  ["45.5", 4550],
  ["45,50", 4550],
  [" $ 12.00\u00a0", 1200],
  ["A$1 299.95", 129_995],
  ["31.47 AUD", 3147],
  [".5", 50],
  ["7.", 700],
  ["１２．５０", 1250],
  ["-$4.20", -420],
  ["−4.20", -420],
  ["0", 0],
])("%j is %i cents", (typed, wanted) => expect(parseAmount(typed)).toBe(wanted));

test.each(["", "$", "1.299", "1,2,3", "12.3.4", "US$20", "1e3", "twelve", "12 5"])("%j is not an amount", (typed) =>
  expect(parseAmount(typed)).toBeNull(),
);

test("formats dollars, negatives and other currencies", () => {
  expect([formatMoney(123_456_789), formatMoney(-5), formatMoney(2000, "USD")]).toEqual([
    "$1,234,567.89",
    "-$0.05",
    "USD 20.00",
  ]);
});

test("any amount that is shown can be typed back", () =>
  holds(cents, (amount) => {
    expect([parseAmount(formatMoney(amount)), parseAmount(plainAmount(amount))]).toEqual([amount, amount]);
  }));

test("a percentage is the nearest cent, with halves up", () =>
  holds(cents, fc.integer({ min: 0, max: 100 }), (amount, percent) => {
    const errorInHundredths = percentOf(amount, percent) * 100 - amount * percent;
    expect(errorInHundredths).toBeGreaterThan(-50);
    expect(errorInHundredths).toBeLessThanOrEqual(50);
  }));
