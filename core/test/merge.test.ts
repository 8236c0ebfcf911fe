// Two devices start from one receipt. B's changes arrive first, and then those that A made offline.
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { mergeAddition, mergeDecision, mergeEdit, seenIn } from "../src";
import { receipt } from "./receipts";

const start = () =>
  receipt({
    amounts: [3000, 4000, 5000],
    names: ["Gloves", "Shears", "Clogs"],
    deductions: [{ lines: [0] }, { lines: [1] }, { lines: [2] }],
  });

// Each takes what its device showed, and gives the change as the server applies it.
const edit = (shown, fields) => (held) => mergeEdit(held, fields, seenIn(shown, { edit: fields }));

function decide(shown, index, choices) {
  const { id } = shown.deductions[index];
  return (held) => mergeDecision(held, id, choices, seenIn(shown, { choices, id }));
}

function add(shown, baseCents) {
  const input = { id: randomUUID(), documentId: shown.id, category: "D5", workUsePct: 100, baseCents, ...ACCEPT };
  return (held) => mergeAddition(held, input, seenIn(shown));
}

const editLines = (shown, changes) =>
  edit(shown, {
    lineItems: shown.lineItems.flatMap((line, index) =>
      changes[index] === null ? [] : { ...line, ...changes[index] },
    ),
  });

/** Applies each change twice, as when its reply is lost. */
const arrive = (document, ...changes) => changes.reduce((held, change) => change(change(held)), document);

const ACCEPT = { userDecision: "accepted" };
const claimed = ({ deductions }) =>
  deductions.filter(({ userDecision }) => userDecision === "accepted").map(({ deductibleCents }) => deductibleCents);

describe("lines", () => {
  test("edited on different devices all stand, and so does a claim on one", () => {
    const before = start();
    const ofB = [
      editLines(before, { 1: { description: "Trauma shears" }, 2: { quantity: 2 } }),
      decide(before, 1, ACCEPT),
    ];
    const merged = arrive(before, ...ofB, editLines(before, { 0: { description: "Nitrile gloves" } }));
    expect(merged.lineItems).toMatchObject([
      { description: "Nitrile gloves" },
      { description: "Trauma shears" },
      { quantity: 2 },
    ]);
    expect([claimed(merged), merged.conflicts]).toEqual([[4000], []]);
  });

  test("merge within a line, and keep the lower of two prices", () => {
    const before = start();
    const merged = arrive(
      before,
      editLines(before, { 0: { amountCents: 3500, quantity: 2 } }),
      editLines(before, { 0: { amountCents: 2500, description: "Mitts" } }),
    );
    const line = { description: "Mitts", quantity: 2 };
    expect(merged.lineItems[0]).toMatchObject({ ...line, amountCents: 2500 });
    expect(merged.conflicts).toMatchObject([{ kind: "line", line: { ...line, amountCents: 3500 } }]);
  });

  test("keep a discount under the line that it was added to", () => {
    const before = start();
    const [first, ...rest] = before.lineItems;
    const discount = { id: randomUUID(), description: "Markdown", amountCents: -500, quantity: 1 };
    const merged = arrive(
      before,
      editLines(before, { 2: null }),
      edit(before, { lineItems: [first, discount, ...rest] }),
    );
    expect(merged.lineItems.map(({ description }) => description)).toEqual(["Gloves", "Markdown", "Shears"]);
  });

  test("stay, and ask, when removed from under the other device's claim", () => {
    const before = start();
    const merged = arrive(before, decide(before, 2, ACCEPT), editLines(before, { 2: null }));
    expect([claimed(merged), merged.conflicts]).toMatchObject([[5000], [{ kind: "line", line: null }]]);
  });

  test("stay when removed by a device that also rejected what the other accepted", () => {
    const before = start();
    const reject = decide(before, 2, { userDecision: "rejected" });
    const merged = arrive(before, decide(before, 2, ACCEPT), reject, editLines(reject(before), { 2: null }));
    expect(merged.conflicts).toMatchObject([{ kind: "decision", choices: ACCEPT }, { kind: "line" }]);
  });

  test("that were removed first take no claim unasked", () => {
    const before = start();
    const restore = (held) => mergeAddition(held, { ...before.deductions[2], ...ACCEPT }, seenIn(before));
    const merged = arrive(before, editLines(before, { 2: null }), restore);
    expect([claimed(merged), merged.conflicts]).toMatchObject([[], [{ kind: "lines-gone" }]]);
  });
});

describe("a total", () => {
  test.each([
    [9000, 15_000],
    [15_000, 9000],
  ])("set to %d and then to %d is the lower, is doubtful, and keeps the other", (ofB, ofA) => {
    const before = start();
    const merged = arrive(before, edit(before, { totalCents: ofB }), edit(before, { totalCents: ofA }));
    expect(merged).toMatchObject({ totalCents: 9000, doubtfulFields: ["totalCents"], conflicts: [{ value: 15_000 }] });

    const retyped = arrive(merged, edit(merged, { totalCents: 14_000 }));
    expect(retyped).toMatchObject({ totalCents: 14_000, doubtfulFields: [], conflicts: [] });
  });

  test("typed twice offline leaves only the last in dispute", () => {
    const before = start();
    const first = edit(before, { totalCents: 8000 });
    const merged = arrive(
      before,
      edit(before, { totalCents: 9000 }),
      first,
      edit(first(before), { totalCents: 15_000 }),
    );
    expect(merged).toMatchObject({ totalCents: 9000, conflicts: [{ value: 15_000 }] });
  });

  test("that the user typed replaces one that was only read meanwhile", () => {
    const before = start();
    const merged = arrive({ ...before, totalCents: 100 }, edit(before, { totalCents: 15_000 }));
    expect(merged).toMatchObject({ totalCents: 15_000, conflicts: [] });
  });
});

describe("claims", () => {
  test("accepted on what is now a refund wait in a conflict", () => {
    const before = start();
    const restore = (held) => mergeAddition(held, { ...before.deductions[0], ...ACCEPT }, seenIn(before));
    const merged = arrive(before, edit(before, { isRefund: true }), restore);
    expect([claimed(merged), merged.conflicts]).toMatchObject([[], [{ kind: "not-purchase", claim: ACCEPT }]]);
  });

  test("are announced when a refund mark that did not know of them stops them", () => {
    const before = start();
    const merged = arrive(before, decide(before, 0, ACCEPT), edit(before, { isRefund: true }));
    expect(merged.conflicts).toMatchObject([{ kind: "not-purchase", claim: { deductibleCents: 3000 } }]);
  });

  test("typed on each device count once", () => {
    const before = receipt({ totalCents: 12_000, deductions: [] });
    const merged = arrive(before, add(before, 4500), add(before, 4500));
    expect([claimed(merged), merged.conflicts]).toMatchObject([[4500], [{ kind: "overlap" }]]);
  });

  test("accepted for different lines both count", () => {
    const before = start();
    const merged = arrive(before, decide(before, 0, ACCEPT), decide(before, 1, ACCEPT));
    expect([claimed(merged), merged.conflicts]).toEqual([[3000, 4000], []]);
  });

  test.each([
    [{ ...ACCEPT, workUsePct: 80 }, { ...ACCEPT, workUsePct: 50 }, [1500]],
    [ACCEPT, { userDecision: "rejected" }, []],
  ])("decided as %j and %j keep what claims less, whichever arrives first", (more, less, expected) => {
    const before = start();
    const changes = [decide(before, 0, more), decide(before, 0, less)];
    for (const merged of [arrive(before, ...changes), arrive(before, ...changes.reverse())]) {
      expect([claimed(merged), merged.conflicts]).toMatchObject([expected, [{ kind: "decision", choices: more }]]);
    }
  });
});
