import { blankDocument, completeDeduction, priceDocument } from "@tax-receipts/core";
import { consequencesOf } from "@/lib/receipts/consequences";
import { changedFields, editFormSchema, toEditForm } from "@/lib/receipts/edit-form";
import { listByMonth } from "@/lib/receipts/list";
import { stillMissing } from "@/lib/receipts/missing";
import { nextToReview, standingOf } from "@/lib/receipts/standing";

const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;
const lines = (...numbers) => ({ kind: "lines", lineItemIds: numbers.map(uuid) });

function receipt({ amounts = [], deductions = [], ...fields }) {
  const id = fields.id ?? uuid(100);
  return priceDocument(
    {
      ...blankDocument({ id, source: "camera", mimeType: "image/jpeg", createdAt: "2026-09-01T00:00:00Z" }),
      status: "analysed",
      docDate: "2026-08-20",
      totalCents: amounts.reduce((sum, cents) => sum + cents, 0),
      lineItems: amounts.map((amountCents, index) => ({
        id: uuid(index),
        description: "Item",
        amountCents,
        quantity: 1,
      })),
      deductions: deductions.map((part, index) =>
        completeDeduction({ id: uuid(200 + index), documentId: id, category: "D5", workUsePct: 100, ...part }),
      ),
      ...fields,
    },
    "2026-09-01",
  );
}

test.each([
  ["marking a refund", { isRefund: true }, /takes away \$120\.00/],
  ["removing the claimed line", { lineItems: [] }, /takes away \$120\.00/],
  ["a date in a locked year", { docDate: "2025-08-20" }, /2025–26, which needs the subscription/],
  ["too much GST", { gstCents: 2000 }, /\$20\.00 of \$150\.00/],
  ["a new name", { merchant: "Bilby Tools", gstCents: 1364 }, /^$/],
])("the user is asked about %s only if it costs them", (_name, edit, warning) => {
  const document = receipt({ amounts: [12000, 3000], deductions: [{ basis: lines(0), userDecision: "accepted" }] });
  expect(consequencesOf(document, edit, (fy) => fy >= 2026).join()).toMatch(warning);
});

test.each([
  ["review", { deductions: [{}] }],
  ["review", { deductions: [{ category: "none", confidence: "low" }] }],
  ["unclaimed", { deductions: [{ category: "none", confidence: "high" }] }],
  ["failed", { status: "failed", deductions: [{}] }],
  ["claimed", { status: "failed", deductions: [{ userDecision: "accepted" }] }],
  ["review", { doubtfulFields: ["totalCents"], deductions: [{ userDecision: "accepted" }] }],
  ["review", { doubtfulFields: ["docDate"], deductions: [{ userDecision: "accepted" }] }],
  ["review", { doubtfulFields: ["lineItems"], deductions: [{ userDecision: "accepted" }] }],
  ["review", { docDate: null, deductions: [{ userDecision: "accepted" }] }],
  ["claimed", { doubtfulFields: ["merchant"], deductions: [{ userDecision: "accepted" }] }],
  ["unclaimed", { doubtfulFields: ["totalCents"], deductions: [{ userDecision: "rejected" }] }],
  ["locked", { locked: true }],
])("a document stands as %s with %j", (standing, fields) => {
  expect(standingOf(receipt({ amounts: [1000], ...fields }))).toBe(standing);
});

test("the next to review goes round the list and is never the same document", () => {
  const [a, b, c] = [[{}], [], [{}]].map((deductions, index) =>
    receipt({ id: uuid(index), amounts: [100], deductions }),
  );
  expect([nextToReview([a, b, c], a.id), nextToReview([a, b, c], c.id), nextToReview([a, b], a.id)]).toEqual([
    c,
    a,
    undefined,
  ]);
});

test("the list heads each month that has a match", () => {
  const [august, july, june] = ["08", "07", "06"].map((month) =>
    receipt({ docDate: `2026-${month}-02`, merchant: month === "07" ? "Bilby Tools" : "Zoë’s Café" }),
  );
  expect(listByMonth([august, july, june], " ZOE'S caf", {})).toEqual(["2026-08", august, "2026-06", june]);
  expect(listByMonth([august, july, june], "", { fy: 2025 })).toEqual(["2026-06", june]);
});

test("a reminder goes once a receipt of that year shows its kind", () => {
  const reminders = [{ itemKinds: ["sunscreen", "hat"] }, { itemKinds: ["union-fees"] }];
  const documents = [receipt({ amounts: [900], deductions: [{ itemKinds: ["hat"] }] })];
  expect(stillMissing(reminders, { documents, records: [] }, 2026)).toEqual([reminders[1]]);
  expect(stillMissing(reminders, { documents, records: [] }, 2025)).toEqual(reminders);
});

test("a reminder goes once that year has its kind of record", () => {
  const reminders = ["laundry", "home"].map((record) => ({ itemKinds: [], record }));
  const books = { documents: [], records: [{ kind: "laundry", date: "2026-08-01", loads: 1 }] };
  expect(stillMissing(reminders, books, 2026)).toEqual([reminders[1]]);
  expect(stillMissing(reminders, books, 2025)).toEqual(reminders);
});

test("a form that was only retyped changes nothing", () => {
  const document = receipt({ amounts: [129900, -500], merchant: "Bilby Tools", abn: "51824753556" });
  const retyped = { ...toEditForm(document), totalCents: "$1,294", merchant: " Bilby Tools " };
  expect(changedFields(document, editFormSchema.parse(retyped))).toEqual({});
});
