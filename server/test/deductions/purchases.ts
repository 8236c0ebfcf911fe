import { randomUUID } from "node:crypto";
import { blankDocument, completeDeduction, type Document, type Habit, priceDocument } from "@tax-receipts/core";
import { suggestDeductions } from "../../src/services/deductions/suggest";
import { identifiedLines, thingsIn } from "../../src/services/deductions/things";
import type { Taxpayer } from "../../src/services/deductions/types";

export type Line = [description: string, amountCents: number, quantity?: number];

export function receipt(merchant: string | null, lines: Line[], fields: Partial<Document> = {}): Document {
  return {
    ...blankDocument({ id: randomUUID(), source: "camera", mimeType: "image/jpeg", createdAt: "2027-01-01T00:00:00Z" }),
    merchant,
    docDate: "2027-01-01",
    fy: 2026,
    totalCents: lines.reduce((sum, [, cents]) => sum + cents, 0),
    lineItems: lines.map(([description, amountCents, quantity = 1]) => ({
      id: randomUUID(),
      description,
      amountCents,
      quantity,
    })),
    ...fields,
  };
}

export const taxpayer = (occupation: string, rest: Partial<Taxpayer> = {}): Taxpayer => ({
  occupation,
  occupationOther: null,
  employmentType: "employee",
  ...rest,
});

/** The suggestions for a receipt, priced as the analysis prices them. */
export function judged(who: string | Taxpayer, document: Document, { text = "", habits = [] as Habit[] } = {}) {
  const suggestions = suggestDeductions({
    document,
    text,
    lines: identifiedLines(document, text),
    habits,
    taxpayer: typeof who === "string" ? taxpayer(who) : who,
  }).map((suggestion) => completeDeduction({ ...suggestion, id: randomUUID(), documentId: document.id }));
  const { deductions } = priceDocument(
    { ...document, things: thingsIn(document, text), deductions: [...document.deductions, ...suggestions] },
    "2027-01-06",
  );
  return deductions.slice(document.deductions.length);
}
