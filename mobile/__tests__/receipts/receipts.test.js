import { blankDocument, completeDeduction, editDeduction, priceDocument, putDeduction } from "@tax-receipts/core";
import { changedFields, editFormSchema, toEditForm } from "@/lib/receipts/edit-form";
import { basisForAmount, destinationsOf, mismatchedLinesCents, planMove } from "@/lib/receipts/lines";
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

function move(document, lineIndex, to) {
  const plan = planMove(document, document.lineItems[lineIndex], to);
  const moved = plan.add
    ? putDeduction(document, { ...plan.add, id: uuid(300) })
    : editDeduction(document, plan.deductionId, plan.edit);
  return moved.deductions.filter(({ carried }) => !carried);
}

describe("moving a line", () => {
  const equipment = { lifeYears: 4, lifeAssumed: false, quantity: 1 };

  test("a remainder keeps the part of the total that was not read", () => {
    const document = receipt({
      amounts: [1000, 2000],
      totalCents: 3500,
      deductions: [{ category: "D3", basis: lines(0, 1) }, {}],
    });
    expect(move(document, 1, document.deductions[1]).map(({ costCents }) => costCents)).toEqual([1000, 2500]);
  });

  test("two cheap tools together are not taken for one asset", () => {
    const document = receipt({
      amounts: [25000, 20000],
      deductions: [{ basis: lines(0), equipment }, { category: "none" }],
    });
    expect(move(document, 1, document.deductions[0])).toMatchObject([{ deductibleCents: 45000 }]);
  });

  test("an asset keeps its schedule, and nothing can join it", () => {
    const document = receipt({
      amounts: [200000, 1000],
      deductions: [{ basis: lines(0), equipment }, { category: "D4" }],
    });
    const [asset, other] = document.deductions;
    expect(destinationsOf(document, document.lineItems[1])).not.toContain(asset);
    expect(destinationsOf(document, document.lineItems[0])).not.toContain(other);
    expect(move(document, 0, "D4")[0]).toMatchObject({ category: "D4", baseCents: asset.baseCents });
  });
});

test("an amount added by hand is claimed in full, even beside a rejected suggestion", () => {
  const document = receipt({ amounts: [2500, 6000], deductions: [{ basis: lines(0), userDecision: "rejected" }] });
  const added = { id: uuid(300), documentId: document.id, category: "D4", workUsePct: 100, userDecision: "accepted" };
  const { deductions } = putDeduction(document, { ...added, basis: basisForAmount(document, 8500) });
  expect(deductions.at(-1).deductibleCents).toBe(8500);
});

test("lines that leave out GST are no mismatch", () => {
  expect(mismatchedLinesCents(receipt({ amounts: [10000], totalCents: 11000, gstCents: 1000 }))).toBeNull();
  expect(mismatchedLinesCents(receipt({ amounts: [6000, 5000], totalCents: 9900 }))).toBe(11000);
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
  expect(stillMissing(reminders, documents, 2026)).toEqual([reminders[1]]);
  expect(stillMissing(reminders, documents, 2025)).toEqual(reminders);
});

test("a form that was only retyped changes nothing", () => {
  const document = receipt({ amounts: [129900, -500], merchant: "Bilby Tools", abn: "51824753556" });
  const retyped = { ...toEditForm(document), totalCents: "$1,294", merchant: " Bilby Tools " };
  expect(changedFields(document, editFormSchema.parse(retyped))).toEqual({});
});
