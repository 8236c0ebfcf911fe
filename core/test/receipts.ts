import { randomUUID } from "node:crypto";
import { blankDocument, completeDeduction, priceDocument, priceYear, sumCents } from "../src";

export const TODAY = "2027-01-06";

export const LAPTOP = { lifeYears: 2, lifeAssumed: false, quantity: 1 };

/** A priced document. Each deduction names its `lines` by index, or covers the remainder. `things` go by line. */
export function receipt({ amounts = [], names = [], things = null, deductions = [{}], today = TODAY, ...fields }) {
  const id = randomUUID();
  const lineItems = amounts.map((amountCents, at) => ({
    id: randomUUID(),
    description: names[at] ?? "",
    amountCents,
    quantity: 1,
  }));
  const document = {
    ...blankDocument({ id, source: "camera", mimeType: "image/jpeg", createdAt: "2026-12-01T00:00:00Z" }),
    totalCents: sumCents(amounts),
    lineItems,
    things:
      things &&
      lineItems.map(({ id }, at) => ({ lineItemId: id, kind: "thing", life: null, role: null, ...things[at] })),
    ...fields,
    deductions: deductions.map(({ lines, ...deduction }) =>
      completeDeduction({
        id: randomUUID(),
        documentId: id,
        category: "D5",
        workUsePct: 100,
        ...(lines && { basis: { kind: "lines", lineItemIds: lines.map((index) => lineItems[index].id) } }),
        ...deduction,
      }),
    ),
  };
  return priceDocument(document, today);
}

export const bases = (document) => document.deductions.map((deduction) => deduction.baseCents);

export const yearOf = (documents, records = [], fy = 2026) => priceYear({ documents, records }, fy);

export const lasting = (years, kind = "thing") => ({ kind, life: { years, assumed: false } });

/** An accepted one-line purchase. */
export const bought = (name, cents, thing = {}, { deduction = {}, ...fields } = {}) =>
  receipt({
    merchant: "Bilby Supplies",
    docDate: "2026-10-01",
    amounts: [cents],
    names: [name],
    things: [thing],
    deductions: [{ userDecision: "accepted", label: name, ...deduction }],
    ...fields,
  });

export const record = (kind, fields) => ({ id: randomUUID(), kind, ...fields });

export const labelsOf = (...args) => Object.fromEntries(yearOf(...args).totals.map((one) => [one.category, one.cents]));
