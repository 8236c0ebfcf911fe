import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { benchmarkCents } from "../../src/services/tax-data";
import { thisFy } from "../support/client";
import { claim, invoice } from "../support/invoices";
import { useServer } from "../support/server";

const server = useServer();

const audit = (user) => user.must("POST", "/audit", { fy: thisFy() });

const scoredIn = ({ issues }) => issues.filter(({ points }) => points > 0);

async function claimByHand(user, { totalCents, ...deduction }) {
  const origin = { source: "camera", mimeType: "image/jpeg", createdAt: new Date().toISOString() };
  const documentId = randomUUID();
  await user.must("POST", "/documents", { ...origin, id: documentId });
  await user.must("PATCH", `/documents/${documentId}`, { totalCents });
  const accepted = { documentId, category: "D3", workUsePct: 100, userDecision: "accepted", ...deduction };
  await user.must("PUT", `/deductions/${randomUUID()}`, accepted);
  return documentId;
}

test("each accepted copy after the first adds 5, in one issue that links them all", async () => {
  const user = await server.newUser({ subscribed: true });
  const copies = [await claim(user), await claim(user), await claim(user)];
  await user.analyse(await invoice());
  const { score, band, ...report } = await audit(user);
  const issues = scoredIn(report);
  expect([score, band, issues.length]).toEqual([10, "low", 1]);
  expect([issues[0].documentId, ...issues[0].relatedDocumentIds].toSorted()).toEqual(
    copies.map(({ id }) => id).toSorted(),
  );
});

test("a category adds 10 only when it is over twice its benchmark", async () => {
  const user = await server.newUser({ subscribed: true });
  const largest = await claimByHand(user, { totalCents: 2 * benchmarkCents({ occupation: "nurse" }, "D3") });
  expect((await audit(user)).score).toBe(0);
  await claimByHand(user, { totalCents: 1 });
  expect(scoredIn(await audit(user))).toMatchObject([
    { points: 10, documentId: largest, message: expect.stringMatching(/twice our estimate/) },
  ]);
});

test("each low-confidence claim adds 15, through the bands, up to 100", async () => {
  const user = await server.newUser({ subscribed: true });
  const results = [];
  for (let count = 0; count < 7; count++) {
    await claimByHand(user, { totalCents: 100, confidence: "low" });
    results.push(await audit(user).then(({ score, band }) => `${score} ${band}`));
  }
  expect(results).toEqual(["15 low", "30 low", "45 medium", "60 medium", "75 high", "90 high", "100 high"]);
});

test("an export holds the year's accepted claims and nothing else", async () => {
  const user = await server.newUser({ subscribed: true });
  await claim(user, {}, { workUsePct: 50 });
  await claim(user, { date: `${thisFy()}-06-30` });
  await claim(user, {}, { userDecision: "rejected" });
  const { rows } = await user.must("POST", "/exports", { fy: thisFy(), format: "xlsx" });
  expect(rows).toMatchObject([{ merchant: "Kestrel Clinical Supplies", totalCents: 12_000, deductibleCents: 6000 }]);
});

test("all else that the year knows is listed with no points, and a purpose lifts a low claim", async () => {
  const user = await server.newUser({ subscribed: true });
  const doubted = await claimByHand(user, { totalCents: 900, confidence: "low", question: "work-trip" });
  await claimByHand(user, { totalCents: 900, confidence: "low", staysLow: true });
  await user.analyse(await invoice());
  expect((await audit(user)).score).toBe(30);

  await user.must("PATCH", `/documents/${doubted}`, { note: "Parking for a home visit" });
  const { score, issues } = await audit(user);
  expect(score).toBe(15);
  expect(issues.map(({ kind, points }) => `${kind} ${points}`)).toEqual([
    "low-confidence 15",
    "unsure-figures 0",
    "unsure-figures 0",
    "to-review 0",
  ]);
});
