import { randomUUID } from "node:crypto";
import { priceYear, sydneyDate } from "@tax-receipts/core";
import { describe, expect, test } from "vitest";
import { receiptPdf } from "../reading/draw";
import { thisFy } from "../support/client";
import { inDays, setClock } from "../support/clock";
import { claim, decide, invoice, printed } from "../support/invoices";
import { useServer } from "../support/server";

const server = useServer();

const lastYear = () => `${thisFy()}-05-01`;
const labels = async (user, fy = thisFy()) => (await user.must("GET", `/years/${fy}`)).labels;
const save = (user, fields, id = randomUUID()) => user.must("PUT", `/records/${id}`, fields);
const synced = (user) => user.must("GET", "/documents");

describe("records", () => {
  test("count at once, reach the sync, and stay deleted", async () => {
    const user = await server.newUser();
    const wash = { kind: "laundry", date: sydneyDate(), loads: 3, mixed: false, note: "TFN 876 543 210" };
    const { id } = await save(user, wash);
    await save(user, wash, id);
    expect(await labels(user)).toEqual({ D3: 300 });
    expect((await synced(user)).records).toMatchObject([{ id, loads: 3, note: expect.not.stringMatching(/876/) }]);

    await user.must("DELETE", `/records/${id}`);
    expect((await user.call("PUT", `/records/${id}`, wash)).status).toBe(410);
    expect(await labels(user)).toEqual({});
  });

  test("are refused in plain words, and are nobody else's", async () => {
    const [user, stranger] = [await server.newUser(), await server.newUser()];
    const car = await save(user, { kind: "vehicle", name: "Swift", isCar: true });
    const trip = { kind: "trip", date: sydneyDate(), km: 10, purpose: "Clinic", vehicleId: car.id };
    await save(user, trip);
    const refusal = async (reply) => (await reply).body.error.message;
    expect(await refusal(user.call("PUT", `/records/${randomUUID()}`, { ...trip, date: "2199-01-01" }))).toMatch(
      /future/,
    );
    expect(await refusal(user.call("DELETE", `/records/${car.id}`))).toMatch(/has trips/);
    expect(await refusal(stranger.call("PUT", `/records/${randomUUID()}`, trip))).toMatch(/vehicle/);
    await stranger.must("DELETE", `/records/${car.id}`);
    expect((await synced(user)).records.map(({ kind }) => kind)).toEqual(["vehicle", "trip"]);
  });

  test("of a locked year are taken but not shown", async () => {
    const user = await server.newUser();
    expect(await save(user, { kind: "home", date: lastYear(), hours: 8 })).toMatchObject({ kind: "hidden" });
    expect((await user.call("GET", `/years/${thisFy() - 1}`)).status).toBe(402);
    await user.must("POST", "/entitlement/purchase");
    expect(await labels(user, thisFy() - 1)).toEqual({ D5: 560 });
  });
});

test("a decision is remembered for its seller and kind until it is undone, and an undone one follows a new occupation", async () => {
  const user = await server.newUser();
  const startingShare = async () => (await user.analyse(await invoice())).deductions[0].workUsePct;
  const { deductions } = await claim(user, {}, { workUsePct: 30 });
  expect(await startingShare()).toBe(30);
  await decide(user, deductions[0], { userDecision: "pending" });
  expect(await startingShare()).toBe(100);

  const accepted = await claim(user, { merchant: "Wombat Medical" });
  await user.saveProfile({ occupation: "accountant" });
  const { document } = await decide(user, accepted.deductions[0], { userDecision: "pending" });
  expect(document.deductions).toMatchObject([{ category: "none" }]);
});

test("rejecting a copy does not make the seller's next receipt private", async () => {
  const user = await server.newUser();
  await claim(user);
  await claim(user, {}, { userDecision: "rejected" });
  const next = await user.analyse(await invoice({ items: [["Stethoscope", 9000]] }));
  expect(next.deductions).toMatchObject([{ category: "D5" }]);
});

test("a refund that quotes an invoice is taken off it, until the user says otherwise", async () => {
  const user = await server.newUser();
  const paper = (...rows) => receiptPdf([["Kestrel Clinical Supplies"], [`Date: ${printed(sydneyDate())}`], ...rows]);
  const sale = await paper(["TAX INVOICE"], ["Invoice no: INV-7021"], ["Stethoscope", "220.00"], ["TOTAL", "$220.00"]);
  await decide(user, (await user.analyse(sale)).deductions[0]);
  const quoting = [["CREDIT NOTE"], ["Invoice no: INV-7555"], ["Original invoice: INV-7021"]];
  const refund = await user.analyse(await paper(...quoting, ["Goodwill", "25.00"], ["TOTAL", "$25.00"]));
  expect(await labels(user)).toEqual({ D5: 19_500 });
  await user.must("PATCH", `/documents/${refund.id}`, { refundOf: "none" });
  expect(await labels(user)).toEqual({ D5: 22_000 });
});

test("an earlier year keeps the occupation that it had", async () => {
  const user = await server.newUser({ subscribed: true });
  await user.analyse(await invoice({ date: lastYear() }));
  await user.saveProfile({ occupation: "accountant" });
  const late = await user.analyse(await invoice({ date: lastYear(), merchant: "Wombat Medical" }));
  expect(late.deductions).toMatchObject([{ category: "D5" }]);
});

test("a free user's phone prices the year as the server does, when a locked purchase is refunded", async () => {
  const user = await server.newUser({ subscribed: true, occupation: "it" });
  const laptop = await claim(user, {
    date: lastYear(),
    merchant: "Numbat Computers",
    items: [["Laptop 14in", 200_000]],
  });
  await decide(user, laptop.deductions[1]);
  await server.context().db.execute(`delete from subscriptions where user_id = '${user.id}'`);
  const before = await synced(user);
  expect(priceYear(before, thisFy()).totalCents).toBe((await labels(user)).D5);

  const rows = [["Numbat Computers"], ["CREDIT NOTE"], [`Date: ${printed(sydneyDate())}`]];
  await user.analyse(await receiptPdf([...rows, ["Laptop 14in", "-2000.00"], ["TOTAL", "-$2,000.00"]]));
  const changes = await user.must("GET", `/documents?since=${before.cursor}`);
  expect(changes.documents).toHaveLength(2);
  expect(priceYear(changes, thisFy())).toMatchObject({ totalCents: 0, issues: [{ code: "refund-earlier-year" }] });
  expect(await labels(user)).toEqual({});
});

describe("after a subscription lapses, the phone prices the year as the server does", () => {
  const lastYears = (user, name, cents, fields = {}) =>
    claim(user, { date: lastYear(), merchant: "Bilby Trade", items: [[name, cents]], ...fields }, { workUsePct: 80 });
  const withLaterYear = async (user, ...purchase) => decide(user, (await lastYears(user, ...purchase)).deductions[1]);
  const drill = "Cordless drill";

  test.each([
    ["a ute that is not listed", (user) => withLaterYear(user, "New Ford Ranger XL ute", 5_200_000)],
    ["a car over the limit", (user) => withLaterYear(user, "New Lexus ES300h sedan", 9_000_000)],
    [
      "identical items",
      async (user) => {
        await lastYears(user, drill, 19_000);
        await lastYears(user, drill, 19_000, { date: `${thisFy()}-06-01` });
      },
    ],
    [
      "two copies of one purchase",
      async (user) => {
        await withLaterYear(user, drill, 60_000);
        await withLaterYear(user, drill, 60_000);
      },
    ],
    [
      "a copy whose later year alone was accepted",
      async (user) => {
        await lastYears(user, drill, 60_000);
        await withLaterYear(user, drill, 60_000);
      },
    ],
    [
      "an exchange",
      async (user) => {
        await withLaterYear(user, drill, 60_000);
        const items = [
          ["Corded mitre saw", 80_000],
          [`Returned ${drill}`, -60_000],
        ];
        await claim(user, { merchant: "Bilby Trade", items });
      },
    ],
  ])("with %s", async (_name, buy) => {
    const user = await server.newUser({ subscribed: true, occupation: "tradie" });
    await buy(user);
    const lodged = await labels(user);
    await server.context().db.execute(`delete from subscriptions where user_id = '${user.id}'`);
    const { totals } = priceYear(await synced(user), thisFy());
    expect(lodged).not.toEqual({});
    expect([await labels(user), Object.fromEntries(totals.map((one) => [one.category, one.cents]))]).toEqual([
      lodged,
      lodged,
    ]);
  });
});

test("a date that locks a receipt can be corrected for 30 days from then, and no later", async () => {
  const user = await server.newUser();
  const [early, late] = [await claim(user), await claim(user, { merchant: "Wombat Medical" })];
  const mistyped = `${thisFy() - 1}-09-01`;
  const redate = ({ id }, docDate) => user.must("PATCH", `/documents/${id}`, { docDate });
  await redate(late, mistyped);
  setClock(inDays(20));
  await redate(early, mistyped);
  setClock(inDays(20));
  expect(await redate(early, sydneyDate())).toMatchObject({ locked: false });
  expect(await redate(late, sydneyDate())).toMatchObject({ locked: true, totalCents: null, deductions: [] });
  expect(await labels(user)).toEqual({ D5: 12_000 });
});

test("the year follows each change and deletion", async () => {
  const user = await server.newUser();
  const [first, second] = [
    await claim(user),
    await claim(user, { merchant: "Wombat Medical", items: [["Fob watch", 3000]] }),
  ];
  expect(await labels(user)).toEqual({ D5: 15_000 });
  await decide(user, second.deductions[0], { workUsePct: 50 });
  expect(await labels(user)).toEqual({ D5: 13_500 });
  await user.must("DELETE", `/documents/${first.id}`);
  expect(await labels(user)).toEqual({ D5: 1500 });
});
