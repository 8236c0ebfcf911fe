import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import {
  bindTypedAmounts,
  deductionInputSchema,
  editDeduction,
  editDocument,
  linesAddUp,
  planMove,
  putDeduction,
} from "../src";
import { bases, bought, labelsOf, lasting, receipt, yearOf } from "./receipts";

function move(document, lineIndex, category) {
  const plan = planMove(document, document.lineItems[lineIndex], category);
  return plan.add
    ? putDeduction(document, deductionInputSchema.parse({ ...plan.add, id: randomUUID() }))
    : editDeduction(document, plan.deductionId, plan.edit);
}

const basket = (deductions, fields = {}) =>
  receipt({ amounts: [4000, 6000], names: ["Stethoscope", "Textbook"], things: [], deductions, ...fields });
const HALF = { userDecision: "accepted", workUsePct: 50, confidence: "high", label: "Textbook, Stethoscope" };

test("a receipt's only line takes its decision and share to the new category, but not its reason", () => {
  const document = bought("Workshop", 12_000, {}, { deduction: { ...HALF, reason: "Tools are deductible." } });
  expect(move(document, 0, "D4").deductions).toMatchObject([
    {
      category: "D4",
      userDecision: "accepted",
      deductibleCents: 6000,
      confidence: "medium",
      reason: expect.stringMatching(/^You chose/),
    },
  ]);
});

test("a line moved out of a claim leaves its label too", () => {
  expect(yearOf([move(basket([HALF]), 1, "D4")]).claims).toMatchObject([
    { category: "D4", label: "Textbook", deductibleCents: 3000 },
    { category: "D5", label: "Stethoscope", deductibleCents: 2000 },
  ]);
});

test("a line never joins a rejected deduction of its new category", () => {
  const document = basket([
    { ...HALF, lines: [0] },
    { category: "D4", userDecision: "rejected", lines: [1] },
  ]);
  expect(labelsOf([move(document, 0, "D4")])).toEqual({ D4: 2000 });
});

test("an asset keeps its schedule in another category", () => {
  const laptop = bought("Laptop", 200_000, lasting(2));
  expect(bases(move(laptop, 0, "D4"))).toEqual(bases(laptop));
});

test("a line that is removed and typed again keeps its claim", () => {
  const document = basket([{ ...HALF, lines: [0] }]);
  const retyped = { ...document.lineItems[0], id: randomUUID(), description: "stethoscope" };
  expect(labelsOf([editDocument(document, { lineItems: [document.lineItems[1], retyped] })])).toEqual({ D5: 2000 });
});

test("a typed amount takes the line that costs as much, or else the place of the suggestion that it may repeat", () => {
  const offered = [{ lines: [0] }, { category: "none", lines: [1] }];
  const typed = (cents) => ({ basis: { kind: "amount", cents }, category: "D5", userDecision: "accepted" });
  const bound = bindTypedAmounts(basket([typed(4000), ...offered]));
  const document = basket(offered);
  const added = putDeduction(document, { ...typed(3500), id: randomUUID(), documentId: document.id, workUsePct: 100 });
  expect(yearOf([bound])).toMatchObject({ totalCents: 4000, toReview: { cents: 0 } });
  expect(yearOf([added])).toMatchObject({ totalCents: 3500, toReview: { cents: 0 } });
});

test("lines stop being doubted once they add up, with or without GST", () => {
  const doubted = basket([{}], { totalCents: 70_000, doubtfulFields: ["lineItems"] });
  expect(linesAddUp(doubted)).toBe(false);
  expect(editDocument(doubted, { totalCents: 11_000, gstCents: 1000 }).doubtfulFields).toEqual([]);
});

test.each([
  ["Markdown", {}, [4000, 5000]],
  ["10% off", {}, [3600, 5400]],
  ["Discount", { wholeBasket: true }, [3600, 5400]],
  ["Gift card redeemed", {}, [4000, 6000]],
])("a last line of %j %j is placed rightly", (description, extra, wanted) => {
  const document = basket([{ lines: [0] }, { lines: [1] }]);
  const lineItems = [
    ...document.lineItems,
    { id: randomUUID(), description, amountCents: -1000, quantity: 1, ...extra },
  ];
  expect(bases(editDocument(document, { lineItems, totalCents: wanted[0] + wanted[1] }))).toEqual(wanted);
});

test("a last discount that could be either is asked about", () => {
  const deductions = [
    { ...HALF, lines: [0] },
    { category: "none", lines: [1] },
  ];
  const document = basket(deductions, {
    docDate: "2026-10-01",
    amounts: [4000, 6000, -500],
    names: ["A", "B", "Member discount"],
  });
  expect(yearOf([document]).issues).toMatchObject([{ code: "unclear-discount", lineItemId: document.lineItems[2].id }]);
});
