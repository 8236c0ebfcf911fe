import { describe, expect, test } from "vitest";
import { editDeduction, editDocument, hasItsShare, priceDocument, upgradeDeduction, waitingGroups } from "../src";
import { bought, labelsOf, lasting, receipt, yearOf } from "./receipts";

const ACCEPTED = { userDecision: "accepted" };
const codes = (listed) => listed.map(({ code }) => code);
const refundOf = (name, cents, fields = {}) =>
  bought(name, cents, {}, { isRefund: true, docDate: "2026-10-20", deduction: { category: "none" }, ...fields });

describe("equipment", () => {
  test("a $2,400 laptop at 80% claims $1,436.06, and then $483.94", () => {
    const laptop = bought("ThinkPad", 240_000, lasting(2), { deduction: { workUsePct: 80 }, today: "2027-07-01" });
    const carried = editDeduction(laptop, laptop.deductions[1].id, ACCEPTED);
    expect(labelsOf([laptop])).toEqual({ D5: 143_606 });
    expect(yearOf([laptop], [], 2027)).toMatchObject({ totalCents: 0, toReview: { cents: 48_394 } });
    expect(priceDocument(carried, "2027-07-01").deductions[1].deductibleCents).toBe(48_394);
  });

  test("prime cost takes an even share of the cost", () => {
    const desk = bought("Desk", 100_000, lasting(20), { docDate: "2026-07-01" });
    const equipment = { ...desk.deductions[0].equipment, method: "prime" };
    expect(labelsOf([editDeduction(desk, desk.deductions[0].id, { equipment })])).toEqual({ D5: 5000 });
  });

  test("any claim can be switched to and from equipment", () => {
    const desk = bought("Desk", 100_000, lasting(20), { docDate: "2026-07-01" });
    const [{ id, equipment }] = desk.deductions;
    const atOnce = editDeduction(desk, id, { equipment: null });
    expect(labelsOf([atOnce])).toEqual({ D5: 100_000 });
    expect(labelsOf([editDeduction(atOnce, id, { equipment })])).toEqual({ D5: 10_000 });
  });

  test("a drill corrected to $2,990 leaves the hammer's card, still accepted, and is depreciated", () => {
    const tools = receipt({
      docDate: "2026-07-01",
      amounts: [4000, 2990],
      names: ["Hammer", "Drill"],
      things: [lasting(10, "hand-tools"), lasting(4, "power-tools")],
      deductions: [{ ...ACCEPTED, confidence: "high", label: "Hammer, Drill" }],
    });
    const lineItems = [tools.lineItems[0], { ...tools.lineItems[1], amountCents: 299_000 }];
    expect(yearOf([editDocument(tools, { lineItems, totalCents: 303_000 })]).claims).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ label: "Hammer", deductibleCents: 4000 }),
        expect.objectContaining({ label: "Drill", deductibleCents: 149_500 }),
      ]),
    );
  });

  test("identical items over $300 together are depreciated, and their later years follow the first yes", () => {
    const stools = ["Oak stool black", "Oak stool, white", "OAK STOOL"].map((name, day) =>
      bought(name, 15_000, lasting(10), { docDate: "2025-07-01", merchant: `Shop ${day}` }),
    );
    expect(labelsOf(stools.slice(0, 2), [], 2025)).toEqual({ D5: 30_000 });
    expect(labelsOf(stools, [], 2025)).toEqual({ D5: 9000 });
    expect(labelsOf(stools, [], 2026)).toEqual({ D5: 7200 });
    expect(yearOf(stools, [], 2025).changed.map(({ notes }) => codes(notes))).toEqual(Array(3).fill(["identical"]));
  });

  test.each([
    ["Ergo chair, charcoal", "Ergo chair (cream)", 19_000],
    ["Acme 27QX400 27in monitor", 'ACME 27" IPS Monitor 27QX400-B', 19_000],
    ["Acme 24in monitor", "ACME 24 INCH MONITOR", 19_000],
    ["Acme DHP484 drill", "Battery for DHP484", 38_000],
    ["Oak desk 1600x800mm", "Steel bench 1600x800mm", 38_000],
  ])("%j and %j at $190 each claim %i cents", (first, second, cents) => {
    const pair = [first, second].map((name) => bought(name, 19_000, lasting(4), { docDate: "2026-07-01" }));
    expect(labelsOf(pair)).toEqual({ D5: cents });
  });

  test("a possible duplicate is counted once, and is no second item until the user says so", () => {
    const first = bought("Monitor 27", 18_900, lasting(4), { docDate: "2026-07-01" });
    const copy = bought("Monitor 27", 18_900, lasting(4), { docDate: "2026-07-01", duplicateOf: first.id });
    expect(labelsOf([first, copy])).toEqual({ D5: 18_900 });
    expect(codes(yearOf([first, copy]).issues)).toEqual(["duplicate"]);
    expect(labelsOf([first, editDocument(copy, { isSecondPurchase: true })])).toEqual({ D5: 18_900 / 2 + 18_900 / 2 });
    expect(yearOf([first, editDocument(copy, { isSecondPurchase: true })]).claims).toHaveLength(2);
  });

  test("a possible set asks, and is depreciated on a yes", () => {
    const pieces = ["Kincrome socket rail", "Kincrome ratchet"].map((name) =>
      bought(name, 20_000, lasting(10), { docDate: "2026-07-01" }),
    );
    const answered = (inSet) => pieces.map((one) => editDeduction(one, one.deductions[0].id, { inSet }));
    expect(codes(yearOf(pieces).issues)).toEqual(["possible-set"]);
    expect(yearOf(answered(false))).toMatchObject({ totalCents: 40_000, issues: [] });
    expect(yearOf(answered(true))).toMatchObject({ totalCents: 8000, issues: [] });
  });

  test("what the employer repaid claims nothing in any year", () => {
    const laptop = bought("Laptop", 200_000, lasting(2), { docDate: "2026-01-01" });
    const both = editDeduction(laptop, laptop.deductions[1].id, ACCEPTED);
    for (const { id } of both.deductions) {
      const repaid = editDeduction(both, id, { userDecision: "rejected", reimbursed: true });
      expect([2025, 2026].map((fy) => yearOf([repaid], [], fy).totalCents)).toEqual([0, 0]);
    }
  });

  test("a sale deducts the shortfall, or gives income", () => {
    const laptop = bought("Laptop", 100_000, lasting(4), { docDate: "2025-07-01", deduction: { workUsePct: 50 } });
    const later = laptop.deductions[1].id;
    const soldFor = (proceedsCents) =>
      yearOf([editDeduction(laptop, later, { ...ACCEPTED, sold: { date: "2026-09-11", proceedsCents } })]);
    expect(soldFor(0)).toMatchObject({ totalCents: 25_000, incomeCents: 0 });
    expect(soldFor(65_000)).toMatchObject({ totalCents: 2500, incomeCents: 10_000 });
  });
});

describe("a refund", () => {
  const scrubs = () =>
    receipt({
      merchant: "Bilby Supplies",
      docDate: "2026-10-01",
      amounts: [5000, 6000, 900],
      names: ["Scrub top navy", "Scrub pants navy", "Chocolate"],
      things: [],
      deductions: [
        { ...ACCEPTED, category: "D3", lines: [0, 1] },
        { category: "none", lines: [2] },
      ],
    });

  test.each([
    ["names a line", refundOf("SCRUB PANTS", 6000), 5000],
    ["names a line among remarks", refundOf("Part refund - scrub pants (torn hem)", 1000), 10_000],
    ["shortens its words", refundOf("SCR PANT", 1000), 10_000],
    ["equals a line", refundOf("Item", 6000), 5000],
    ["equals the total", refundOf("Goods returned", 11_900), undefined],
    ["is for a private line", refundOf("Chocolate", 900), 11_000],
  ])("that %s is taken off at once", (_name, refund, cents) => {
    expect(labelsOf([scrubs(), refund]).D3).toBe(cents);
    expect(yearOf([scrubs(), refund]).issues).toEqual([]);
  });

  test("goes to the like purchase whose price it equals", () => {
    const top = bought("Acme scrub top M", 4500, {}, { deduction: { category: "D3" } });
    const pants = bought("Acme scrub pants M", 5500);
    expect(labelsOf([top, pants, refundOf("Acme scrub top M", 4500)])).toEqual({ D5: 5500 });
  });

  test("of part of a fee needs no name, but other goods of one kind do", () => {
    const [course, saw] = [{ kind: "course" }, lasting(4, "power-tools")];
    const withdrawal = { ...refundOf("Withdrawal, 75%", 45_000), things: bought("", 1, course).things };
    const drill = { ...refundOf("Refund of drill", 5000), things: bought("", 1, saw).things };
    expect(labelsOf([bought("Life support", 60_000, course), withdrawal])).toEqual({ D5: 15_000 });
    expect(labelsOf([bought("Jigsaw", 20_000, saw), drill])).toEqual({ D5: 20_000 });
  });

  test("within an exchange leaves the new thing at its whole price, if we hold what came back", () => {
    const drill = bought("Acme drill", 14_900, lasting(4), { docDate: "2026-07-01" });
    const exchange = receipt({
      merchant: "Bilby Supplies",
      docDate: "2026-07-01",
      amounts: [40_000, -14_900],
      names: ["Rotary hammer", "Returned: Acme drill"],
      things: [lasting(4)],
      deductions: [ACCEPTED],
    });
    expect(labelsOf([drill, exchange])).toEqual({ D5: 20_000 });
    expect(labelsOf([drill, exchange], [], 2027)).toEqual({ D5: 10_027 });
    expect(yearOf([exchange])).toMatchObject({ totalCents: 25_100, issues: [] });
  });

  test("that fits nothing asks, and is then taken from the claim", () => {
    const [purchase, refund] = [scrubs(), refundOf("Goodwill", 1500)];
    expect(yearOf([purchase, refund])).toMatchObject({ totalCents: 11_000, issues: [{ code: "refund-unmatched" }] });
    expect(labelsOf([purchase, { ...refund, refundOf: purchase.id }])).toEqual({ D3: 9500 });
  });

  test("can be undone, and its copy is not taken off again", () => {
    const refund = refundOf("Scrub pants", 3000);
    expect(labelsOf([scrubs(), { ...refund, refundOf: "none" }])).toEqual({ D3: 11_000 });
    expect(labelsOf([scrubs(), refund, refundOf("Scrub pants", 3000, { duplicateOf: refund.id })])).toEqual({
      D3: 8000,
    });
  });

  test("for an earlier year ends the later ones, and leaves that return to be amended", () => {
    const laptop = bought("Laptop", 200_000, lasting(2), { docDate: "2026-01-01" });
    const books = [editDeduction(laptop, laptop.deductions[1].id, ACCEPTED), refundOf("Laptop", 200_000)];
    expect(labelsOf(books, [], 2025)).toEqual({ D5: 99_178 });
    expect(yearOf(books)).toMatchObject({ totalCents: 0, issues: [{ code: "refund-earlier-year" }] });
  });

  test("ticked by mistake gives the claim back when it is unticked", () => {
    const ticked = editDocument(scrubs(), { isRefund: true });
    expect(codes(yearOf([ticked]).changed[0].notes)).toEqual(["not-a-purchase"]);
    expect(labelsOf([editDocument(ticked, { isRefund: false })])).toEqual({ D3: 11_000 });
  });
});

test("a statement counts in the year that it names, and the user can choose any claim's year", () => {
  const fees = bought("Union fees", 70_000, {}, { docDate: "2026-07-08", kind: "statement", statementFy: 2025 });
  expect([labelsOf([fees], [], 2025), labelsOf([fees])]).toEqual([{ D5: 70_000 }, {}]);
  expect(labelsOf([editDeduction(fees, fees.deductions[0].id, { chosenFy: 2026 })])).toEqual({ D5: 70_000 });
});

test("a claimed statement counts in place of the receipts that it adds up", () => {
  const gift = (cents, fields) => bought("Donation", cents, {}, { deduction: { category: "gifts" }, ...fields });
  const statement = gift(25_000, { docDate: "2026-07-08", kind: "statement", statementFy: 2025 });
  const [within, after] = [gift(10_000, { docDate: "2025-12-15" }), gift(4000, { docDate: "2026-07-02" })];
  const books = [within, statement, after];
  expect([labelsOf(books, [], 2025), labelsOf(books)]).toEqual([{ gifts: 25_000 }, { gifts: 4000 }]);
  expect(yearOf(books, [], 2025).changed).toMatchObject([{ notes: [{ documentIds: [statement.id] }] }]);

  const undone = editDeduction(statement, statement.deductions[0].id, { userDecision: "pending" });
  expect(labelsOf([within, undone], [], 2025)).toEqual({ gifts: 10_000 });
  expect(labelsOf([editDocument(within, { isSecondPurchase: true }), statement], [], 2025)).toEqual({ gifts: 35_000 });
});

test("a foreign amount that we could not place is not cleared with the others", () => {
  const unknown = { deduction: { category: "none", confidence: "low", userDecision: "pending" } };
  const foreign = { ...unknown, totalCents: null, foreign: { currency: "USD", totalCents: 900 } };
  const documents = [bought("Widget", 900, {}, unknown), bought("Widget", 900, {}, foreign)];
  const groups = waitingGroups({ documents, records: [] }, yearOf(documents));
  expect(groups.map(({ kind }) => kind)).toEqual(["unknown", "careful"]);
});

test("a guessed share is not ready to be accepted with others, until the user gives one", () => {
  const guess = { userDecision: "pending", question: "work-use", workUsePct: 50 };
  const bill = bought("Phone plan", 6000, {}, { deduction: guess });
  const answered = editDeduction(bill, bill.deductions[0].id, { workUsePct: 30 });
  const waiting = (one) => waitingGroups({ documents: [one], records: [] }, yearOf([one]))[0].members[0];
  expect([bill, answered].map(waiting).map(hasItsShare)).toEqual([false, true]);
});

test("a typed share answers for a ute, but a car needs its logbook", () => {
  const asked = { category: "D1", confidence: "low", question: "vehicle", workUsePct: 0 };
  const confidenceAfterShare = (years) => {
    const invoice = bought("Vehicle", 5_200_000, { ...lasting(years), role: "vehicle" }, { deduction: asked });
    return yearOf([editDeduction(invoice, invoice.deductions[0].id, { workUsePct: 80 })]).claims[0].confidence;
  };
  expect([7.5, 8].map(confidenceAfterShare)).toEqual(["medium", "low"]);
});

test("business costs reach no label, and a claim of nothing is not counted", () => {
  const hosting = bought("Hosting", 13_200, {}, { deduction: { forBusiness: true } });
  const nothing = bought("Parking", 900, {}, { deduction: { workUsePct: 0 } });
  expect(yearOf([hosting, nothing])).toMatchObject({
    totals: [],
    businessCents: 13_200,
    claims: [{ label: "Hosting" }],
  });
});

test("a figure from an earlier release stands, and says so, until the user takes the new one", () => {
  const laptop = bought("Laptop", 240_000, lasting(2), { deduction: { workUsePct: 80 } });
  const { earlierFigure: _none, ...stored } = { ...laptop.deductions[0], deductibleCents: 192_000 };
  const upgraded = priceDocument({ ...laptop, deductions: [upgradeDeduction(stored)] }, "2027-07-01");
  expect(upgraded.deductions).toHaveLength(1);
  expect(yearOf([upgraded])).toMatchObject({
    totalCents: 192_000,
    issues: [{ code: "rule-change", message: expect.stringMatching(/\$1,920\.00.*\$1,436\.06/) }],
  });
  expect(labelsOf([editDocument(upgraded, { totalCents: 240_000 })])).toEqual({ D5: 192_000 });
  expect(labelsOf([editDeduction(upgraded, stored.id, { earlierFigure: null })])).toEqual({ D5: 143_606 });
});
