import { expect, test } from "vitest";
import { extractFields } from "../../src/services/fields";
import { rowsOf, TODAY } from "./printed";

const itemsOf = (...lines) => extractFields(rowsOf(["Kemp Hardware", ...lines].join("\n")), TODAY).fields.lineItems;

test.each([
  "Mitre saw 18V x2",
  "4 x 4 recovery winch",
  "Combo kit 2 x 5.0Ah",
  "Memory kit 2 x 16GB",
  "Gazebo 3 x 3",
  "Action camera X4",
  "10 x zoom camera",
  "Monitor 1920 x 1080 @ 60Hz",
  "Barbecue promo $70 off",
  "6 piece tool kit",
])("%s is one thing, under its whole name", (description) => {
  expect(itemsOf(`${description}    $600.00`, "Total    $600.00")).toEqual([
    { description, amountCents: 60000, quantity: 1 },
  ]);
});

test.each([
  [["3 x Stool    $450.00"]],
  [["Stool × 3    $450.00"]],
  [["3 of: Stool    $150.00"]],
  [["Stool    3    $150.00"]],
  [["Stool    $150.00", "Quantity: 3"]],
  [["Stool    $450.00", "Quantity: 3"]],
  [["Item     Qty    Amount", "Stool    3      $450.00"]],
])("%j is three stools", (lines) => {
  expect(itemsOf(...lines, "Total    $450.00")).toEqual([{ description: "Stool", amountCents: 45000, quantity: 3 }]);
});

test("only a discount after the subtotal is off the whole basket", () => {
  const items = itemsOf(
    "Desk        300.00",
    "Lamp         20.00",
    "Markdown     -5.00",
    "Subtotal    315.00",
    "Delivery     10.00",
    "Discount    -30.00",
    "Total       295.00",
  );
  expect(items.filter(({ wholeBasket }) => wholeBasket).map(({ amountCents }) => amountCents)).toEqual([-3000]);
  expect(items).toHaveLength(5);
});
