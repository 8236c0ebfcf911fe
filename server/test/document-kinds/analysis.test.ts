import { expect, test } from "vitest";
import { receiptPdf } from "../reading/draw";
import { decide } from "../support/invoices";
import { useServer } from "../support/server";

const server = useServer();

const ITEMS = [
  ["Stethoscope", "$120.00"],
  ["Total", "$120.00"],
];
const paper = (...heading) => receiptPdf([...heading.map((line) => [line]), ...ITEMS]);
const ownInvoice = (date) => paper("Finch Nursing", "ABN 51 824 753 556", "Tax invoice", `Date: ${date}`);

test("a quote offers nothing until the user calls it a purchase", async () => {
  const user = await server.newUser({ subscribed: true });
  const quote = await user.analyse(await paper("Kestrel Clinical", "QUOTE", "Date: 03/08/2025"));
  expect(quote).toMatchObject({ status: "analysed", kind: "quote", totalCents: 12_000, deductions: [] });
  expect(await user.must("PATCH", `/documents/${quote.id}`, { kind: "purchase" })).toMatchObject({
    readKind: "quote",
    deductions: [{ baseCents: 12_000 }],
  });
});

test("a July statement lands in the year that it names", async () => {
  const user = await server.newUser({ subscribed: true });
  const statement = await paper("Coastal Union", "Annual tax statement 2024-25", "Date issued: 08/07/2025");
  expect(await user.analyse(statement)).toMatchObject({ kind: "statement", docDate: "2025-07-08", fy: 2024 });
});

test("saving an ABN sets aside the user's own unclaimed invoices, and removing it undoes that", async () => {
  const user = await server.newUser({ subscribed: true });
  const waiting = await user.analyse(await ownInvoice("03/08/2025"));
  const claimed = await user.analyse(await ownInvoice("04/09/2025"));
  await decide(user, claimed.deductions[0]);
  const saveAbn = async (abn) => user.must("PUT", "/profile", { ...(await user.must("GET", "/profile")), abn });
  const now = ({ id }) => user.must("GET", `/documents/${id}`);

  await saveAbn("51 824 753 556");
  expect(await now(waiting)).toMatchObject({ kind: "own-invoice", deductions: [] });
  expect(await now(claimed)).toMatchObject({ kind: "purchase", readKind: "own-invoice" });
  expect(await user.analyse(await ownInvoice("05/10/2025"))).toMatchObject({ kind: "own-invoice" });

  await saveAbn(null);
  expect(await now(waiting)).toMatchObject({ kind: "purchase", deductions: [{ userDecision: "pending" }] });
});
