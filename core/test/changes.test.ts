import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { editDeduction, editDocument, putDeduction } from "../src";
import { bases, LAPTOP, receipt, yearOf } from "./receipts";

const claimsIn = (document, fy) => yearOf([document], [], fy).claims;

const basket = () =>
  receipt({
    amounts: [1000, 2000, 4000],
    deductions: [{ lines: [0] }, { lines: [1, 2], category: "none", workUsePct: 0 }],
  });
const lines = (document, ...indexes) => ({
  kind: "lines",
  lineItemIds: indexes.map((at) => document.lineItems[at].id),
});
const added = (document, fields) => ({
  id: randomUUID(),
  documentId: document.id,
  category: "D3",
  workUsePct: 100,
  ...fields,
});

test("an edit is remembered, clears the doubt, and moves the figures and the year", () => {
  const doubtful = receipt({ totalCents: 52_725, doubtfulFields: ["totalCents", "gstCents"] });
  expect(editDocument(doubtful, { totalCents: 2725, docDate: "2026-06-30" })).toMatchObject({
    fy: 2025,
    editedFields: ["totalCents", "docDate"],
    doubtfulFields: ["gstCents"],
    deductions: [{ baseCents: 2725, fy: 2025 }],
  });
});

test("a deduction goes when its last line is removed", () => {
  const document = basket();
  expect(bases(editDocument(document, { lineItems: document.lineItems.slice(1) }))).toEqual([6000]);
});

test("a moved line leaves the suggestion that held it", () => {
  const document = basket();
  const move = (...indexes) =>
    editDeduction(document, document.deductions[0].id, { basis: lines(document, ...indexes) });
  expect(bases(move(0, 1))).toEqual([3000, 4000]);
  expect(bases(move(0, 1, 2))).toEqual([7000]);
});

test("work use starts again when a deduction crosses between private and work", () => {
  const document = basket();
  const [work, personal] = document.deductions;
  expect(editDeduction(document, personal.id, { category: "D3" }).deductions[1].deductibleCents).toBe(6000);
  expect(editDeduction(document, work.id, { category: "none" }).deductions[0].workUsePct).toBe(0);
});

test("an added amount comes out of the suggestion that covered the whole receipt", () => {
  const document = receipt({ totalCents: 7000 });
  expect(bases(putDeduction(document, added(document, { baseCents: 2500 })))).toEqual([4500, 2500]);
});

test("a decision on the whole receipt displaces every pending suggestion", () => {
  const document = basket();
  const { deductions } = putDeduction(document, added(document, { baseCents: 7000, userDecision: "accepted" }));
  expect(deductions).toMatchObject([{ category: "D3", baseCents: 7000, editedByUser: true }]);
});

test("a decision on lines that are gone keeps its amount", () => {
  const document = receipt({ totalCents: 7000, deductions: [] });
  const restored = added(document, { basis: lines(basket(), 0), costCents: 1000 });
  expect(bases(putDeduction(document, restored))).toEqual([1000]);
});

test("a later year that the user decided follows the asset's cost and keeps the decision", () => {
  const laptop = receipt({ totalCents: 200_000, docDate: "2026-01-01", deductions: [{ equipment: LAPTOP }] });
  const decided = editDeduction(laptop, laptop.deductions[1].id, { userDecision: "accepted", workUsePct: 50 });
  expect(editDocument(decided, { totalCents: 100_000 }).deductions[1]).toMatchObject({
    userDecision: "accepted",
    baseCents: 50_411,
    deductibleCents: 25_206,
  });
});

test("a later year's decision stays in its year, through a new date or another decision", () => {
  const laptop = receipt({ totalCents: 200_000, docDate: "2026-01-01", deductions: [{ equipment: LAPTOP }] });
  const decided = editDeduction(laptop, laptop.deductions[1].id, { userDecision: "accepted" });
  expect(claimsIn(editDocument(decided, { docDate: "2026-12-01" }), 2027)).toEqual([]);
  expect(claimsIn(putDeduction(decided, added(decided, {})), 2026)).toHaveLength(1);
});

test("marking a refund withdraws the claim", () => {
  const claimed = receipt({ totalCents: 12_000, deductions: [{ userDecision: "accepted" }] });
  expect(claimsIn(editDocument(claimed, { isRefund: true }), 2026)).toEqual([]);
});

test("a whole deduction sent back with another base covers that amount", () => {
  const document = receipt({ totalCents: 12_000 });
  expect(bases(putDeduction(document, { ...document.deductions[0], baseCents: 5000 }))).toEqual([5000]);
});

test("totals count accepted claims of the year alone", () => {
  const accepted = { userDecision: "accepted" };
  const documents = [
    receipt({ totalCents: 100, deductions: [{ ...accepted, category: "gifts" }] }),
    receipt({ totalCents: 200, deductions: [accepted] }),
    receipt({ totalCents: 400, deductions: [{ ...accepted, onTopOfStandard: true }] }),
    receipt({ totalCents: 800 }),
    receipt({ totalCents: 1600, deductions: [{ ...accepted, category: "none" }] }),
    receipt({ totalCents: 3200, deductions: [accepted], deleted: true }),
    receipt({ totalCents: 6400, deductions: [accepted], docDate: "2026-06-30" }),
  ];
  const year = yearOf(documents);
  const wanted = [
    { category: "D5", cents: 600, count: 2 },
    { category: "gifts", cents: 100, count: 1 },
  ];
  expect(year.totals).toEqual(wanted);
  expect(year.standard).toEqual({ cents: 100_000, coveredCents: 200, onTopCents: 400 });
});
