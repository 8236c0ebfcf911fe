import { deductionSchema, linesOf, sumCents } from "@tax-receipts/core";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { occupations } from "../../src/services/tax-data";
import { itemTerms } from "../../src/services/tax-data/knowledge";
import { expandTerms } from "../../src/services/tax-data/terms";
import { judged, receipt, taxpayer } from "./purchases";

const pharmacy = (fields = {}) =>
  receipt(
    "Hilltop Pharmacy",
    [
      ["Fob watch", 2499],
      ["Pen torch", 1249],
      ["Shampoo", 1892],
      ["Multivitamins", 3000],
    ],
    fields,
  );
const accepted = (deduction, changes = {}) => ({ ...deduction, userDecision: "accepted", ...changes });

it("is sure of one word among unknown ones only from a seller of work goods", () => {
  const confidenceAt = (merchant) =>
    judged("tradie", receipt(merchant, [["Quillon Brava goggles", 4500]]))[0].confidence;
  expect([confidenceAt("Hilltop Hardware"), confidenceAt("QXR")]).toEqual(["high", "medium"]);
});

describe("baskets", () => {
  it("claims only the work lines, and points them out", () => {
    const deductions = judged("nurse", pharmacy());
    expect(deductions).toMatchObject([
      { category: "none", costCents: 4892, deductibleCents: 0 },
      { category: "D5", deductibleCents: 3748, itemKinds: ["fob-watch", "clinical-equipment"], equipment: null },
    ]);
    expect(deductions[1].reason).toMatch(/easy to miss/);
  });

  it("covers the whole receipt when every line agrees", () => {
    const tools = receipt("Corner Store", [
      ["Chisel", 2000],
      ["Mallet", 3000],
      ["Discount", -500],
    ]);
    expect(judged("tradie", tools)).toMatchObject([{ basis: { kind: "remainder" }, deductibleCents: 4500 }]);
  });

  it("keeps dear private equipment apart, ready to be depreciated", () => {
    const saws = receipt("Corner Store", [
      ["Mitre saw", 60000],
      ["Table saw", 50000],
      ["Milk", 400],
    ]);
    const deductions = judged("nurse", saws);
    expect(deductions).toMatchObject([
      { category: "none", label: "Mitre saw", equipment: { quantity: 1 } },
      { category: "none", label: "Table saw", equipment: { quantity: 1 } },
      { category: "none", label: "Milk", equipment: null },
    ]);
    expect(deductions[0].reason).not.toMatch(/decline in value/);
  });

  it("is not sure of a split basket's share of a discount", () => {
    const sale = receipt("Corner Store", [
      ["Chisel", 3000],
      ["Shampoo", 1000],
      ["10% off entire order", -400],
    ]);
    expect(judged("tradie", sale)[0]).toMatchObject({
      confidence: "medium",
      deductibleCents: 2700,
      reason: expect.stringMatching(/an estimate/),
    });
  });

  it("lets shipping and surcharges follow the goods", () => {
    const order = receipt("Corner Store", [
      ["Stethoscope", 12000],
      ["Express shipping", 995],
      ["Card surcharge", 130],
    ]);
    expect(judged("nurse", order)).toMatchObject([
      { basis: { kind: "remainder" }, label: "Stethoscope", deductibleCents: 13125, equipment: { quantity: 1 } },
    ]);
  });

  it("asks about private lines when one of them is unknown", () => {
    const groceries = receipt("Coles", [
      ["Milk", 400],
      ["ZX-40 Pro", 300],
    ]);
    expect(judged("nurse", groceries)).toMatchObject([
      { category: "none", confidence: "low", reason: expect.stringMatching(/some are unclear/) },
    ]);
  });
});

describe("equipment", () => {
  it("claims a year's decline in value of a laptop", () => {
    const laptop = receipt("Corner Store", [["Laptop 14 inch 512GB SSD", 200000]]);
    const [suggested] = judged("it", laptop);
    expect(suggested).toMatchObject({
      confidence: "medium",
      workUsePct: 50,
      equipment: { lifeYears: 2, lifeAssumed: false },
    });
    expect(suggested.baseCents).toBe(99178);
  });

  it("sets apart each line over $300, counting its GST", () => {
    const lines = [
      ["Mitre saw", 28000],
      ["Nail gun", 50000],
      ["Sander", 40000, 2],
      ["Chisel", 2000],
    ];
    const deductions = judged("tradie", receipt("Corner Store", lines, { totalCents: 132000, gstCents: 12000 }));
    expect(deductions.map(({ label, equipment }) => [label, equipment?.lifeAssumed])).toEqual([
      ["Nail gun", true],
      ["Sander", true],
      ["Mitre saw", false],
      ["Chisel", false],
    ]);
    expect(deductions[0].reason).toMatch(/decline in value.*assumption/);
  });

  it.each(["Generator hire", "Repair of mitre saw", "Welding course"])("claims %s at once", (item) => {
    expect(judged("tradie", receipt("Corner Store", [[item, 45000]]))).toMatchObject([
      { equipment: null, deductibleCents: 45000 },
    ]);
  });
});

describe("what was read", () => {
  it.each(["totalCents", "lineItems"])("is never high when %s is in doubt", (field) => {
    const claim = judged("nurse", pharmacy({ doubtfulFields: [field] }))[1];
    expect(claim.confidence).toBe("medium");
    expect(claim.reason).toMatch(/hard to read/);
  });

  it("judges from the merchant, or else the text, when there are no lines", () => {
    const bare = (merchant) => receipt(merchant, [], { totalCents: 8000 });
    expect(judged("it", bare("Optus"), { text: "Optus\nWin a laptop" })).toMatchObject([
      { basis: { kind: "remainder" }, itemKinds: ["phone-plan"], deductibleCents: 4000 },
    ]);
    expect(judged("nurse", bare("Corner Store"), { text: "Corner Store\n4 Hammer St\nScrub top 80.00" })).toMatchObject(
      [{ category: "D3", confidence: "medium" }],
    );
    expect(judged("nurse", bare(null))).toMatchObject([{ confidence: "low", deductibleCents: 0, itemKinds: [] }]);
  });

  it("starts a fare at 100% only when the receipt shows a work trip", () => {
    const taxi = receipt("City Cabs", [["Fare", 4000]]);
    expect(judged("office", taxi)[0].workUsePct).toBe(0);
    expect(judged("office", taxi, { text: "City Cabs\nPurpose: client visit" })[0].workUsePct).toBe(100);
  });

  it("claims nothing for a refund", () => {
    const [refund, ...rest] = judged("nurse", pharmacy({ isRefund: true }));
    expect([refund.category, rest]).toEqual(["none", []]);
    expect(refund.reason).toMatch(/taken off the claim/);
  });
});

describe("the user's word", () => {
  it("suggests only for lines that the user has not decided", () => {
    const document = pharmacy();
    const [privateLines, workLines] = judged("nurse", document);
    expect(judged("nurse", { ...document, deductions: [accepted(workLines)] })).toMatchObject([
      { basis: privateLines.basis },
    ]);
    expect(judged("nurse", { ...document, deductions: [workLines, privateLines].map((one) => accepted(one)) })).toEqual(
      [],
    );
    expect(
      judged("nurse", { ...document, deductions: [accepted(workLines, { basis: { kind: "remainder" } })] }),
    ).toEqual([]);
  });
});

it("gives any receipt valid suggestions that cover each line once", () => {
  const terms = itemTerms.flatMap(([, rows]) => expandTerms(rows).slice(0, 5)).map(({ words }) => words.join(" "));
  const words = fc.oneof(fc.constantFrom(...terms), fc.string({ unit: "grapheme", maxLength: 40 }));
  const lines = fc.array(fc.tuple(words, fc.integer({ min: 1, max: 90000 })), { minLength: 1, maxLength: 12 });
  const who = fc.constantFrom(...occupations.map(({ id }) => taxpayer(id, { employmentType: "mixed" })));
  fc.assert(
    fc.property(who, words, lines, (person, merchant, bought) => {
      const document = receipt(merchant, bought, { doubtfulFields: ["totalCents"] });
      const deductions = judged(person, document);
      for (const deduction of deductions) {
        deductionSchema.parse(deduction);
        expect(deduction.reason.split(". ").length).toBeLessThanOrEqual(2);
        expect(deduction.reason).not.toContain("{");
      }
      // Each card's share of a surcharge is rounded.
      const uncovered = document.totalCents - sumCents(deductions.map(({ costCents }) => costCents));
      expect(uncovered).toBeGreaterThanOrEqual(0);
      expect(uncovered).toBeLessThan(deductions.length);
      if (deductions.length > 1)
        expect(deductions.flatMap(linesOf).sort()).toEqual(document.lineItems.map(({ id }) => id).sort());
    }),
    { seed: 7, numRuns: 400 },
  );
});
