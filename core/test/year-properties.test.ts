// Plays random things that a user can do, and checks the year after each.
import fc from "fast-check";
import { v5 as derivedId } from "uuid";
import { expect, test } from "vitest";
import {
  CLAIM_CATEGORIES,
  claimRows,
  directDeductions,
  editDeduction,
  editDocument,
  isClaim,
  isRepaid,
  linesOf,
  planMove,
  putDeduction,
  sumCents,
} from "../src";
import { lasting, receipt, record, yearOf } from "./receipts";
import { holds } from "./seeded";

const YEARS = [2024, 2025, 2026];
const DATES = ["2024-09-01", "2025-06-30", "2025-07-01", "2026-02-02", "2026-08-08"];
const GOODS = [
  ["Monitor", 18_900, lasting(4)],
  ["Laptop", 240_000, lasting(2)],
  ["Hammer", 4000, lasting(10)],
  ["Paper", 1500, { role: "home-cost" }],
  ["Diesel", 9000, { role: "vehicle-cost" }],
  ["Markdown", -500, {}],
] as const;

const pick = (list, n) => list[n % list.length];
const onDeduction = (editFor) => (document, n) => {
  const deduction = pick(document.deductions, n);
  return deduction ? editDeduction(document, deduction.id, editFor(n)) : document;
};
const withLines = (document, lineItems) =>
  editDocument(document, { lineItems, totalCents: Math.max(0, sumCents(lineItems.map((line) => line.amountCents))) });

/** These leave every accepted claim in place, though its figure may change. */
const KEEPING = {
  accept: onDeduction(() => ({ userDecision: "accepted" })),
  share: onDeduction((n) => ({ workUsePct: 1 + (n % 100) })),
  category: onDeduction((n) => ({ category: pick(CLAIM_CATEGORIES, n) })),
  equipment: onDeduction((n) => ({ equipment: n % 2 ? null : { lifeYears: 3, lifeAssumed: false, quantity: 1 } })),
  set: onDeduction((n) => ({ inSet: n % 2 === 0 })),
  business: onDeduction((n) => ({ forBusiness: n % 2 === 0 })),
  refund: (document) => editDocument(document, { isRefund: !document.isRefund }),
  kind: (document, n) => editDocument(document, { kind: pick(["quote", "purchase"], n) }),
  correct: (document, n) =>
    withLines(
      document,
      document.lineItems.map((line, at) => (at === 0 ? { ...line, amountCents: 1000 + n * 97 } : line)),
    ),
  move(document, n, id) {
    const line = pick(
      document.lineItems.filter(({ amountCents }) => amountCents > 0),
      n,
    );
    if (!line) return document;
    const plan = planMove(document, line, pick(CLAIM_CATEGORIES, n));
    return plan.add
      ? putDeduction(document, { ...plan.add, id })
      : editDeduction(document, plan.deductionId, plan.edit);
  },
};
/** With these the user takes a claim away themselves, or is asked first. */
const TAKING = {
  reject: onDeduction((n) => ({ userDecision: "rejected", reimbursed: n % 2 === 0 })),
  undo: onDeduction(() => ({ userDecision: "pending" })),
  date: (document, n) => editDocument(document, { docDate: pick(DATES, n) }),
  year: onDeduction((n) => ({ chosenFy: pick(YEARS, n) })),
  removeLine: (document) => withLines(document, document.lineItems.slice(1)),
  type: (document, n, id) =>
    putDeduction(document, {
      id,
      documentId: document.id,
      category: "D5",
      workUsePct: 100,
      userDecision: "accepted",
      baseCents: n * 50,
    }),
};
const ACTIONS = { ...KEEPING, ...TAKING };

function purchase(indexes, n) {
  const goods = [pick(GOODS.slice(0, -1), n), ...indexes.map((index) => pick(GOODS, index))];
  const charged = goods.flatMap(([, cents], at) => (cents > 0 ? [at] : []));
  const category = (at) => (goods[at][0] === "Diesel" ? "D1" : "D5");
  return receipt({
    merchant: "Bilby Supplies",
    docDate: pick(DATES, n),
    names: goods.map(([name]) => name),
    amounts: goods.map(([, cents]) => cents),
    things: goods.map(([, , thing]) => thing),
    deductions: n % 2 ? [{}] : charged.map((at) => ({ lines: [at], category: category(at) })),
  });
}

function expectNothingTwice(document, years) {
  const direct = directDeductions(document);
  const lineIds = direct.flatMap(linesOf);
  expect(new Set(lineIds).size).toBe(lineIds.length);
  expect(new Set(document.deductions.map(({ id }) => id)).size).toBe(document.deductions.length);
  const claims = years.flatMap((year) => year.claims).filter((claim) => claim.document?.id === document.id);
  expect(sumCents(claims.map((claim) => claim.baseCents))).toBeLessThanOrEqual(document.totalCents);
  if (document.isRefund || document.kind === "quote") expect(claims).toEqual([]);
  const repaid = document.deductions.filter((one) => isRepaid(document, one)).map(({ id }) => id);
  expect(claims.filter(({ id }) => repaid.includes(id))).toEqual([]);
}

/** Each is still accepted, and if it now comes to nothing the year says why. */
function expectNoneVanished(before, after) {
  for (const { id, document } of before.claims.filter(({ origin }) => origin === "receipt")) {
    const now = after.byId.get(id);
    const isStored = document.deductions.some(
      (one) => one.id === id && isClaim(one) && (one.editedByUser || !one.carried),
    );
    if (isStored) expect(now?.isAccepted).toBe(true);
    if (now?.deductibleCents === 0 && now.baseCents * now.workUsePct >= 100) expect(after.changed).toContain(now);
  }
}

function expectTotalsAgree(year) {
  const lodged = sumCents(year.totals.map(({ cents }) => cents));
  expect([
    year.totalCents,
    sumCents(
      claimRows(year)
        .filter((row) => !row.forBusiness)
        .map((row) => row.deductibleCents),
    ),
  ]).toEqual([lodged, lodged]);
  expect(sumCents(year.claims.map((claim) => claim.deductibleCents))).toBe(lodged + year.businessCents);
}

const number = fc.nat(999);
const purchases = fc.array(fc.tuple(fc.array(number, { maxLength: 3 }), number), { minLength: 1, maxLength: 3 });
const steps = fc.array(fc.tuple(fc.constantFrom("accept", "accept", ...Object.keys(ACTIONS)), number, number), {
  minLength: 15,
  maxLength: 30,
});

test("no sequence of changes claims anything twice or loses a claim unannounced", () =>
  holds(purchases, steps, fc.boolean(), (bought, steps, hasRecords) => {
    const car = record("vehicle", { name: "Corolla", isCar: true, workUsePct: 60 });
    const diary = DATES.flatMap((date) => [
      record("home", { date, hours: 8 }),
      record("trip", { date, km: 40, purpose: "Client", vehicleId: car.id }),
    ]);
    const records = hasRecords ? [car, ...diary] : [];
    let documents = bought.map(([indexes, n]) => purchase(indexes, n));
    let years = YEARS.map((fy) => yearOf(documents, records, fy));

    for (const [step, [action, which, n]] of steps.entries()) {
      const target = pick(documents, which);
      const changed = ACTIONS[action](target, n, derivedId(String(step), target.id));
      documents = documents.map((document) => (document === target ? changed : document));
      const before = years;
      years = YEARS.map((fy) => yearOf(documents, records, fy));

      for (const document of documents) expectNothingTwice(document, years);
      years.forEach(expectTotalsAgree);
      if (action in KEEPING) years.forEach((year, at) => expectNoneVanished(before[at], year));
    }
  }));
