import fc from "fast-check";
import { expect, test } from "vitest";
import { extractFields } from "../../src/services/fields";
import { rowsOf, TODAY } from "./printed";

const GOODS = ["Glue sticks", "Markers", "Erasers", "Stapler", "Card stock", "Hole punch", "Masking tape", "Chalk"];

const printed = (name, cents) => `${name.padEnd(20)}${(cents / 100).toFixed(2).padStart(8)}`;
const [glue, markers, erasers, stapler] = [415, 650, 305, 1195].map((cents, at) => printed(GOODS[at], cents));

/** A line that starts with "?" was cut by the photo's edge, and read with little confidence. */
function read(photos, totalCents) {
  const text = [
    "Quoll Stationery",
    photos.map((lines) => lines.join("\n")).join("\n~\n"),
    printed("TOTAL", totalCents),
  ];
  const rows = rowsOf(text.join("\n"), 0.97);
  for (const [cell] of rows.map(({ cells }) => cells)) {
    if (cell.text.startsWith("?")) Object.assign(cell, { text: cell.text.slice(1), confidence: 0.6 });
  }
  const { lineItems, doubtfulFields } = extractFields(rows, TODAY).fields;
  return { amounts: lineItems.map(({ amountCents }) => amountCents), isSure: !doubtfulFields.includes("lineItems") };
}

test("a docket reads the same however its photos overlap", () => {
  const purchases = fc.array(fc.nat(GOODS.length - 1), { minLength: 18, maxLength: 18 });
  const joinsUp = fc.property(purchases, fc.nat(5), fc.nat(5), (goods, first, second) => {
    const amounts = goods.map((at) => [415, 653, 307, 1195, 889, 2141, 562, 178][at]);
    const lines = goods.map((at, index) => printed(GOODS[at], amounts[index]));
    const photos = [lines.slice(0, 6), lines.slice(6 - first, 12), lines.slice(12 - second)];
    const total = amounts.reduce((sum, cents) => sum + cents);
    const found = read(photos, total);
    expect([found.amounts.toSorted(), found.isSure]).toEqual([amounts.toSorted(), true]);
  });
  fc.assert(joinsUp, { seed: 20270106, numRuns: 100 });
});

test.each([
  ["once", 1370, [415, 650, 305]],
  ["twice", 2020, [415, 650, 650, 305]],
])("the total says that a line on both sides of a join was bought %s", (_, total, amounts) => {
  expect(
    read(
      [
        [glue, markers],
        [markers, erasers],
      ],
      total,
    ),
  ).toEqual({ amounts, isSure: true });
});

test("a line cut by a photo's edge is taken from the photo that has it whole", () => {
  const photos = [
    [glue, markers, `?${printed("Lrnccrc", 905)}`],
    [`?${printed("IVIdIKeIs", 850)}`, erasers, stapler],
  ];
  expect(read(photos, 2565)).toEqual({ amounts: [415, 650, 305, 1195], isSure: true });
});

test("a line that fell between two photos leaves the items in doubt, and none doubled", () => {
  expect(read([[glue, markers], [markers, erasers], [stapler]], 3454)).toEqual({
    amounts: [415, 650, 305, 1195],
    isSure: false,
  });
});
