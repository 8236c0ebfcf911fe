import { randomUUID } from "node:crypto";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { AnalysisError } from "../../src/services/analysis-error";
import { Outage } from "../../src/services/outage";
import { receiptPdf } from "../reading/draw";
import { until } from "../support/client";
import { claim, decide, invoice, printed } from "../support/invoices";
import { useServer } from "../support/server";

const server = useServer();

function spyOn(part, method) {
  const spy = vi.spyOn(server.context()[part], method);
  onTestFinished(() => spy.mockRestore());
  return spy;
}

/** Makes reading wait until `release` is called. */
function holdReader() {
  const { read } = server.context().reader;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  return { release, spy: spyOn("reader", "read").mockImplementation((...args) => held.then(() => read(...args))) };
}

const BASKET = [
  ["Stethoscope", 9000],
  ["Dog food", 3000],
];

describe("the user's word wins", () => {
  test("fields and deductions from before the reading are kept, and the rest is filled in", async () => {
    const user = await server.newUser();
    const { release } = holdReader();
    const id = await user.upload(await invoice());
    await user.must("PATCH", `/documents/${id}`, { totalCents: 11_000 });
    await user.must("PUT", `/deductions/${randomUUID()}`, { documentId: id, category: "D4", workUsePct: 40 });
    release();
    expect(await user.settled(id)).toMatchObject({
      merchant: "Kestrel Clinical Supplies",
      totalCents: 11_000,
      deductions: [{ category: "D4", deductibleCents: 4400 }],
    });
  });

  test("a result that comes after a deletion is dropped", async () => {
    const user = await server.newUser();
    const { release, spy } = holdReader();
    const id = await user.upload(await invoice());
    await until(() => spy.mock.calls.length);
    await user.must("DELETE", `/documents/${id}`);
    release();
    await user.analyse(await invoice());
    expect((await user.must("GET", "/documents")).documents[0]).toMatchObject({ id, deleted: true, merchant: null });
  });

  test("a new occupation re-judges only what is pending", async () => {
    const user = await server.newUser();
    const accepted = await claim(user);
    const file = await invoice({ merchant: "Plover Trading" });
    const pending = await Promise.all(Array.from({ length: 25 }, () => user.analyse(file)));
    await user.saveProfile({ occupation: "accountant" });
    expect((await user.document(accepted.id)).deductions).toEqual(accepted.deductions);
    const isRejudged = ({ id, deductions }) => id === accepted.id || deductions[0].category === "none";
    await until(async () => (await user.documents()).every(isRejudged));
    // An Accept that was made before the change must not land on the new suggestion.
    await expect(decide(user, pending[0].deductions[0])).rejects.toThrow("404");
  });

  test("a suggestion that still says the same keeps its id", async () => {
    const user = await server.newUser();
    const { id, deductions } = await user.analyse(await invoice());
    const edited = await user.must("PATCH", `/documents/${id}`, { totalCents: 11_000 });
    expect(edited.deductions).toMatchObject([{ id: deductions[0].id, baseCents: 11_000 }]);
  });

  test("a foreign receipt cannot be accepted before the dollars charged are entered", async () => {
    const user = await server.newUser({ occupation: "it" });
    const rows = [["Gannet Cloud Inc"], ["Receipt"], ["Software subscription", "US$20.00"], ["Total", "US$20.00"]];
    const { id, deductions } = await user.analyse(await receiptPdf(rows));
    await expect(decide(user, deductions[0])).rejects.toThrow(/422.*Australian dollars/);
    await user.must("PATCH", `/documents/${id}`, { totalCents: 3147 });
    expect((await decide(user, deductions[0], { workUsePct: 100 })).deductibleCents).toBe(3147);
  });

  test("a decision on a suggestion that has since been replaced is put back", async () => {
    const user = await server.newUser();
    const { id, deductions } = await user.analyse(await invoice({ items: BASKET }));
    const work = deductions.find(({ category }) => category === "D5");
    await user.saveProfile({ occupation: "accountant" });
    const { document } = await user.must("PUT", `/deductions/${work.id}`, { ...work, userDecision: "accepted" });
    expect(document.id).toBe(id);
    expect(document.deductions.map(({ baseCents }) => baseCents).toSorted()).toEqual([3000, 9000]);
  });

  test("the last choice for a merchant and item is the next starting point", async () => {
    const user = await server.newUser();
    const bill = { merchant: "Tern Telecom", items: [["Mobile phone plan", 6500]] };
    await decide(user, (await user.analyse(await invoice(bill))).deductions[0], { workUsePct: 35 });
    expect((await user.analyse(await invoice(bill))).deductions[0].workUsePct).toBe(35);
  });
});

describe("faults", () => {
  test("a reader that keeps crashing gets three attempts, and a retry starts again", async () => {
    const user = await server.newUser();
    const read = spyOn("reader", "read").mockRejectedValue(new AnalysisError("reader_failed"));
    const { id, status, errorCode } = await user.analyse(await invoice());
    expect([status, errorCode, read.mock.calls.length]).toEqual(["failed", "reader_failed", 3]);
    read.mockRestore();
    await user.must("POST", `/documents/${id}/analyse`);
    expect(await user.settled(id)).toMatchObject({ status: "analysed", errorCode: null });
  });

  test("a storage outage uses no attempt", async () => {
    const user = await server.newUser();
    const get = spyOn("storage", "get");
    for (let faults = 0; faults < 3; faults++) get.mockRejectedValueOnce(new Outage("File storage is unavailable"));
    expect((await user.analyse(await invoice())).status).toBe("analysed");
    expect(get).toHaveBeenCalledTimes(4);
  });

  test("one user's unfinished documents do not hold up another's receipt", async () => {
    const [hoarder, other] = [await server.newUser(), await server.newUser()];
    const { read } = server.context().reader;
    const [backlog, single] = [await invoice(), await invoice({ merchant: "Single" })];
    const { release, spy } = holdReader();
    for (let count = 0; count < 20; count++) await hoarder.upload(backlog);
    await until(() => spy.mock.calls.length === 3);
    spy.mockImplementation(read);
    expect((await other.analyse(single)).status).toBe("analysed");
    expect(spy).toHaveBeenCalledTimes(4);
    release();
  });

  test("deleting a document cancels its reading", async () => {
    const user = await server.newUser();
    const file = await invoice({ merchant: "Unwanted" });
    const { release, spy } = holdReader();
    const id = await user.upload(file);
    const [, , , turn] = await until(() => spy.mock.calls.find(([{ bytes }]) => file.equals(bytes)));
    expect(turn.signal.aborted).toBe(false);
    await user.must("DELETE", `/documents/${id}`);
    expect(await until(() => turn.signal.aborted)).toBe(true);
    release();
  });
});

describe("possible duplicates", () => {
  const bill = (date, heading, number) =>
    receiptPdf([
      ["Tern Telecom"],
      [heading],
      [`Invoice number: ${number}`],
      [`Date: ${printed(date)}`],
      ["Mobile phone plan", "$65.00"],
      heading === "TAX INVOICE" ? ["Total due", "$65.00"] : ["Total paid", "$65.00"],
    ]);

  test("the same receipt twice is marked, until the first is deleted", async () => {
    const user = await server.newUser();
    const first = await user.analyse(await invoice({ merchant: "Kestrel & Co" }));
    const second = await user.analyse(await invoice({ merchant: "KESTREL AND CO PTY LTD" }));
    const third = await user.analyse(await invoice({ merchant: "Kestrel & Co" }));
    expect([first, second, third].map(({ duplicateOf }) => duplicateOf)).toEqual([null, first.id, first.id]);
    await user.must("DELETE", `/documents/${first.id}`);
    expect((await user.document(second.id)).duplicateOf).toBeNull();
    expect((await user.document(third.id)).duplicateOf).toBe(second.id);
  });

  test("an invoice and its payment are marked, and equal monthly bills are not", async () => {
    const user = await server.newUser({ subscribed: true });
    const july = await user.analyse(await bill("2025-07-03", "TAX INVOICE", "INV-4410"));
    const payment = await user.analyse(await bill("2025-07-17", "PAYMENT RECEIPT", "INV-4410"));
    const august = await user.analyse(await bill("2025-08-03", "TAX INVOICE", "INV-5120"));
    expect([payment.duplicateOf, august.duplicateOf]).toEqual([july.id, null]);
  });
});
