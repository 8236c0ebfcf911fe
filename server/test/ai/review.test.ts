import { describe, expect, test } from "vitest";
import { createAiClient } from "../../src/services/ai/client";
import { prepareReview, reviewPurchase } from "../../src/services/ai/review";
import { sourceFor } from "../../src/services/tax-data";
import { useStandIn } from "./use-stand-in";

const standIn = await useStandIn();

const TEXT = "Numbat Medical\nPerth 6000\n14/08/2025\nPen torch 110.00\nGST 10.00\nTotal 110.00";
const UNREAD = { merchant: null, docDate: null, totalCents: null, gstCents: null, foreign: null, isRefund: false };
const NO_OPINION = { merchant: null, date: null, total: null, gst: null, suggestions: [] };
const AS_PRINTED = { merchant: "Numbat Medical", date: "2025-08-14", total: "$110.00", gst: "10.00" };
const UNKNOWN_ITEM = { category: "D5", workUsePct: 50, confidence: "low", label: "Pen torch", itemKinds: [] };

function purchaseOf(document = {}, text = TEXT) {
  return {
    document: { ...UNREAD, doubtfulFields: [], editedFields: [], ...document },
    text,
    habits: [],
    taxpayer: { occupation: "nurse", occupationOther: null, employmentType: "employee" },
  };
}

function review(reply, { document = {}, suggestion = {}, habits = [] } = {}) {
  standIn.behaviour = { reply: { ...NO_OPINION, ...reply } };
  const purchase = { ...purchaseOf(document), habits };
  const suggestions = [{ ...UNKNOWN_ITEM, reason: "The rules' reason.", ...suggestion }];
  return reviewPurchase(
    createAiClient(standIn.settings),
    prepareReview(purchase, suggestions, ""),
    purchase,
    suggestions,
  );
}

test("the prompt has the occupation, the rules' reasons and the text, and is what the user is shown", async () => {
  await review({});
  const suggestions = [{ ...UNKNOWN_ITEM, reason: "The rules' reason." }];
  expect(standIn.lastSent()).toBe(prepareReview(purchaseOf(), suggestions, "").text);
  for (const part of ["Nurse", "Scrubs", "The rules' reason.", TEXT]) expect(standIn.lastSent()).toContain(part);
});

test("a long text keeps both of its ends", () => {
  const { text } = prepareReview(
    purchaseOf({}, `Numbat Medical\n${"Swabs 1.50\n".repeat(5000)}Total 7,500.00`),
    [],
    "",
  );
  expect(text).toMatch(/Numbat Medical.*Total 7,500\.00$/s);
  expect(text.length).toBeLessThan(12_000);
});

describe("fields", () => {
  test("empty ones are settled by what the text shows", async () => {
    const fields = { merchant: "Numbat Medical", docDate: "2025-08-14", totalCents: 11000, gstCents: 1000 };
    expect((await review(AS_PRINTED)).fields).toEqual(fields);
  });

  test.each([
    { merchant: "Default store name" },
    { date: "2025-08-15" },
    { date: "yesterday" },
    { total: "120.00" },
    { total: "6000" },
    { total: "-110.00" },
    { gst: "110.00" },
  ])("%j is not believed", async (reply) => {
    expect((await review(reply, { document: { totalCents: 11000, doubtfulFields: ["totalCents"] } })).fields).toEqual(
      {},
    );
  });

  test("only a doubtful one may change, and never one that the user set", async () => {
    const document = {
      ...{ merchant: "Numbat", docDate: "2025-08-01", totalCents: 71000 },
      doubtfulFields: ["totalCents", "docDate"],
      editedFields: ["docDate", "gstCents"],
    };
    expect((await review(AS_PRINTED, { document })).fields).toEqual({ totalCents: 11000 });
  });

  test("a foreign total is not taken for dollars of ours", async () => {
    const { fields } = await review(AS_PRINTED, { document: { foreign: { currency: "USD", totalCents: 11000 } } });
    expect(Object.keys(fields)).toEqual(["merchant", "docDate"]);
  });
});

describe("suggestions", () => {
  const OPINION = { number: 1, category: "D5", workUsePct: 100, confidence: "high", reason: "Nurses use these." };
  const revised = async (opinion, options = {}) =>
    (await review({ suggestions: [{ ...OPINION, ...opinion }] }, options)).suggestions;

  test("one that the rules could not place is improved, but not to high", async () => {
    expect(await revised({})).toMatchObject([{ workUsePct: 100, confidence: "medium", reason: OPINION.reason }]);
  });

  test("what the rules call private stays low and unclaimed", async () => {
    const suggestion = { category: "none", workUsePct: 0, confidence: "high", itemKinds: ["groceries"] };
    expect(await revised({}, { suggestion })).toMatchObject([{ category: "D5", workUsePct: 0, confidence: "low" }]);
  });

  test("a mixed-use item keeps its share and rating", async () => {
    const suggestion = { confidence: "medium", itemKinds: ["laptop"] };
    expect(await revised({}, { suggestion })).toMatchObject([{ workUsePct: 50, confidence: "medium" }]);
  });

  test("one may be doubted", async () => {
    const suggestion = { confidence: "high", workUsePct: 100, itemKinds: ["torch"] };
    const doubted = await revised({ category: "none" }, { suggestion });
    expect(doubted).toMatchObject([{ category: "none", workUsePct: 0, confidence: "medium" }]);
  });

  test.each([
    ["brings in an amount", { reason: "Claim $950 for this." }, {}],
    ["is about no suggestion", { number: 2 }, {}],
    [
      "goes against the user's last choice",
      {},
      { habits: [{ itemKind: "torch" }], suggestion: { itemKinds: ["torch"] } },
    ],
    ["is about a refund", {}, { document: { isRefund: true } }],
  ])("an opinion that %s is dropped", async (_, opinion, options) => {
    const untouched = { ...UNKNOWN_ITEM, reason: "The rules' reason.", ...options.suggestion };
    expect(await revised(opinion, options)).toEqual([untouched]);
  });

  test.each([
    ["income-protection", "D15"],
    ["vehicle", "D1"],
    ["loan-principal", "none"],
  ])("%s stays at %s, with the rules' reason", async (kind, category) => {
    const suggestion = { category, confidence: "high", itemKinds: [kind] };
    const [kept] = await revised({}, { suggestion });
    expect(kept).toMatchObject({ category, reason: "The rules' reason." });
    expect(kept.confidence).not.toBe("high");
  });

  test("dear equipment still says that it is depreciated", async () => {
    const source = sourceFor("dear-equipment");
    const [moved] = await revised({ category: "D4" }, { suggestion: { source } });
    expect(moved).toMatchObject({ category: "D4", source, reason: expect.stringMatching(/decline in value/) });
  });

  test("a long first sentence does not become the card's one line", async () => {
    const reason = `Nurses use these ${"again and ".repeat(10)}again.`;
    expect(await revised({ reason })).toMatchObject([{ reason: `The rules' reason. ${reason}` }]);
  });

  test("a reply cannot accept a claim or carry a TFN back", async () => {
    const [suggestion] = await revised({ userDecision: "accepted", reason: "Filed under 876 543 210." });
    expect(suggestion).not.toHaveProperty("userDecision");
    expect(suggestion.reason).toBe("Filed under [number removed].");
  });
});
