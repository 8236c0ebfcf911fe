import { maskAtFullStrength } from "@tax-receipts/core";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { documents } from "../../src/db/schema/documents";
import { receiptPdf, receiptRows } from "../reading/draw";
import { decide } from "../support/invoices";
import { useServer } from "../support/server";

const server = useServer();

const oldMask = (text) => maskAtFullStrength([text])[0];

/** Leaves a document as the first release stored it. */
async function asReleased(user, id, changes = {}) {
  const { merchant, lineItems, deductions, rawText } = await user.document(id);
  const masked = {
    merchant: oldMask(merchant),
    lineItems: lineItems.map((item) => ({ ...item, description: oldMask(item.description) })),
    deductions: deductions.map((deduction) => ({ ...deduction, label: oldMask(deduction.label) })),
    rawText: oldMask(rawText),
  };
  await server
    .context()
    .db.update(documents)
    .set({ ...masked, holdsTfn: null, ...changes })
    .where(eq(documents.id, id));
  return user.document(id);
}

test("text comes back from the file once after the upgrade, and figures, decisions and typed fields stay", async () => {
  const user = await server.newUser({ subscribed: true, occupation: "tradie" });
  const rows = receiptRows({
    merchant: "7-Eleven 2145",
    items: [
      ["Drill bit set 197280", 4400],
      ["Claw hammer", 1000],
    ],
  });
  const read = await user.analyse(await receiptPdf([...rows, ["Client TFN 876 543 210"]]));
  await decide(user, read.deductions[0], { workUsePct: 40 });
  const whole = await user.document(read.id);
  const damaged = await asReleased(user, read.id, { gstCents: 123 });
  expect(JSON.stringify(damaged)).not.toMatch(/197280|Eleven 2145/);

  const other = await user.analyse(await receiptPdf(rows));
  const typed = await asReleased(user, other.id, { editedFields: ["merchant", "lineItems"] });

  await server.restart();
  const found = async () => (await user.documents()).map(({ holdsTfn }) => holdsTfn).sort();
  await expect.poll(found, { timeout: 30_000 }).toEqual([false, true]);
  const { merchant, lineItems, deductions, rawText, totalCents } = whole;
  expect(await user.document(read.id)).toMatchObject({
    merchant,
    lineItems,
    deductions,
    rawText,
    totalCents,
    gstCents: 123,
  });
  expect(await user.document(other.id)).toMatchObject({
    merchant: typed.merchant,
    lineItems: typed.lineItems,
    rawText: other.rawText,
  });
});
