import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { signIn } from "../support/client";
import { setClock } from "../support/clock";
import { claim, decide, invoice } from "../support/invoices";
import { useServer } from "../support/server";

const server = useServer();

const since = (user, cursor = "") => user.must("GET", `/documents?since=${cursor}`);

/** A session does not outlast a jump of months, so the user signs in again. */
const on = (date, user) => {
  setClock(`${date}T02:00:00Z`);
  return user && signIn(server.url, user.email);
};

describe("the cursor", () => {
  test("misses nothing while writes race with reads, across pages", async () => {
    const user = await server.newUser();
    const ids = Array.from({ length: 230 }, () => randomUUID());
    const origin = { source: "camera", mimeType: "image/jpeg", createdAt: new Date().toISOString() };
    let writing = true;
    const writes = Promise.all(ids.map((id) => user.must("POST", "/documents", { ...origin, id })));
    void writes.finally(() => (writing = false));

    const seen = [];
    for (let page = { hasMore: true }, last = false; page.hasMore || !last;) {
      last = !writing;
      page = await since(user, page.cursor);
      seen.push(...page.documents.map(({ id }) => id));
    }
    expect(seen.toSorted()).toEqual(ids.toSorted());
    expect(await since(user)).toMatchObject({ hasMore: true, restarted: false });
  });

  test("tells of a changed deduction and of a deletion, and then of nothing", async () => {
    const user = await server.newUser();
    const [kept, removed] = [await user.analyse(await invoice()), await claim(user, { merchant: "Other" })];
    const { cursor } = await since(user);
    await decide(user, kept.deductions[0]);
    await user.must("DELETE", `/documents/${removed.id}`);
    const page = await since(user, cursor);
    expect(page.documents).toMatchObject([{ deductions: [{ userDecision: "accepted" }] }, { deleted: true }]);
    expect((await since(user, page.cursor)).documents).toEqual([]);
  });

  test("starts over after a change of tier, a rewound database or nonsense", async () => {
    const user = await server.newUser();
    await claim(user);
    const { cursor } = await since(user);
    for (const stale of [`${cursor}000`, "nonsense"]) {
      expect(await since(user, stale)).toMatchObject({ restarted: true, documents: { length: 1 } });
    }
    await user.must("POST", "/entitlement/purchase");
    expect(await since(user, cursor)).toMatchObject({ restarted: true, documents: { length: 1 } });
  });
});

describe("years and tiers", () => {
  test("the free year is a choice from 1 July and moves on by itself on 1 December", async () => {
    on("2026-06-30");
    let user = await server.newUser();
    const { id } = await claim(user);
    const choose = (currentFy) => user.saveProfile({ currentFy });
    await expect(choose(2026)).rejects.toThrow(/422.*2025–26/);

    user = await on("2026-07-01", user);
    expect((await user.document(id)).locked).toBe(false);
    await choose(2026);
    expect((await user.document(id)).locked).toBe(true);
    await choose(2025);

    user = await on("2026-11-30", user);
    expect((await user.document(id)).totalCents).toBe(12_000);
    user = await on("2026-12-01", user);
    expect((await user.must("GET", "/profile")).currentFy).toBe(2026);
    expect(await user.document(id)).toMatchObject({ locked: true, merchant: null, rawText: null, fileUrl: null });
    await expect(choose(2025)).rejects.toThrow("422");
  });

  test("a misread year gives a stub whose file can be seen and whose date can be corrected", async () => {
    on("2026-12-10");
    const user = await server.newUser();
    const stub = await user.analyse(await invoice({ date: "2025-12-09" }));
    expect(stub).toMatchObject({ locked: true, fy: 2025, totalCents: null, lineItems: [], deductions: [] });
    expect((await user.call("GET", stub.fileUrl)).status).toBe(200);
    expect(await user.must("PATCH", `/documents/${stub.id}`, { docDate: "2026-12-09" })).toMatchObject({
      locked: false,
      totalCents: 12_000,
    });
  });

  test("expiry locks the past again, deletes nothing, and still takes a waiting decision", async () => {
    on("2025-12-10");
    let user = await server.newUser({ subscribed: true });
    const { id, deductions } = await user.analyse(await invoice());

    user = await on("2026-12-11", user);
    expect((await user.must("POST", "/entitlement/restore")).tier).toBe("free");
    expect((await user.call("POST", "/audit", { fy: 2026 })).status).toBe(402);
    expect((await user.call("POST", "/exports", { fy: 2026, format: "csv" })).status).toBe(402);
    expect(await decide(user, deductions[0])).toMatchObject({ baseCents: 0, document: { locked: true } });

    await user.must("POST", "/entitlement/purchase");
    expect((await user.document(id)).deductions).toMatchObject([{ userDecision: "accepted", baseCents: 12_000 }]);
  });

  test("an asset's next year arrives with that year, though its purchase is locked", async () => {
    on("2026-01-01");
    let user = await server.newUser({ occupation: "it" });
    const { deductions } = await claim(user, { items: [["Laptop computer", 200_000]] }, { workUsePct: 60 });
    expect(deductions).toMatchObject([{ fy: 2025, deductibleCents: 59_507 }]);

    user = await on("2026-12-02", user);
    const [stub] = await user.documents();
    expect(stub).toMatchObject({ locked: true, deductions: [{ fy: 2026, userDecision: "pending", workUsePct: 60 }] });
    expect(await decide(user, stub.deductions[0])).toMatchObject({ deductibleCents: 60_493 });
  });
});
