import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { sydneyDate } from "@tax-receipts/core";
import { unzipSync } from "fflate";
import { expect, test } from "vitest";
import { read, utils } from "xlsx";
import { signIn } from "../server/test/support/client.ts";
import { claim, decide, invoice } from "../server/test/support/invoices.ts";
import { button, dialog, newUser, openTab, receipt, receiptPdf, see, tap, withServer } from "./support/index.js";

const server = withServer();

const PACK = "Export the evidence pack";

/** A subscriber on Review, after `prepare` has worked on the account from a second device. */
async function subscriber(prepare) {
  const { page, email } = await newUser(server, { occupation: /^Nurse/ });
  const user = await signIn(server.url, email);
  await user.must("POST", "/entitlement/purchase");
  await prepare(user);
  await page.reload();
  await openTab(page, "Review");
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  return { page, downloads };
}

async function downloaded(downloads) {
  await expect.poll(() => downloads.length).toBe(1);
  return readFileSync(await downloads[0].path());
}

test("the pack holds the report, the workbook and each original under its row's number", async () => {
  const sent = new Map();
  const { page, downloads } = await subscriber(async (user) => {
    for (const [index, merchant] of ["Phở Café", "../=Kestrel"].entries()) {
      const bytes = await invoice({ items: [["Stethoscope", 12_000 + index]] });
      const { id, deductions } = await user.analyse(bytes);
      await decide(user, deductions[0]);
      await user.must("PATCH", `/documents/${id}`, { merchant });
      sent.set(merchant, bytes);
    }
    await user.must("PUT", `/records/${randomUUID()}`, { kind: "laundry", date: sydneyDate(), loads: 2, mixed: false });
  });
  await tap(page, PACK);
  const pack = unzipSync(await downloaded(downloads));

  const [workbook, report, ...originals] = Object.keys(pack).reverse();
  expect([report, workbook]).toEqual([expect.stringMatching(/\.pdf$/), expect.stringMatching(/\.xlsx$/)]);
  const { Claims, Laundry } = read(pack[workbook]).Sheets;
  expect(utils.sheet_to_json(Laundry)[0].Loads).toBe(2);
  const rows = utils.sheet_to_json(Claims).filter((row) => row["Receipt no."]);
  expect([rows.length, originals.length]).toEqual([2, 2]);
  for (const row of rows) {
    const name = originals.find((one) => one.startsWith(`Originals/00${row["Receipt no."]} `));
    expect(name).toMatch(/^Originals\/00\d (Phở Café|Kestrel) [\d-]+\.pdf$/);
    expect(sent.get(row.Merchant).equals(pack[name])).toBe(true);
  }
});

test("an export first says what waits, and a pack which originals show a TFN", async () => {
  const { page, downloads } = await subscriber(async (user) => {
    const rows = [...receipt({ items: [["Stethoscope", 9000]] }), ["Client TFN 876 543 210"]];
    await decide(user, (await user.analyse(await receiptPdf(rows))).deductions[0]);
    await user.analyse(await invoice());
  });
  await tap(page, PACK);
  await see(dialog(page), "These totals may still change: 1 receipt to review.");
  await tap(page, "Export anyway");
  await see(dialog(page), /can read a tax file number in “001 Wombat/);
  await tap(page, "Cancel");

  await tap(page, "Export CSV");
  await tap(page, "Export anyway");
  expect(String(await downloaded(downloads))).toContain("1 receipt to review");
});

test("an original that the server has lost gives its name and no pack", async () => {
  const { page, downloads } = await subscriber(async (user) => {
    await claim(user, { items: [["Stethoscope", 9000]], merchant: "Wombat Medical" });
    const { id } = await claim(user);
    const folders = readdirSync(server.dataDir, { recursive: true }).filter((path) => path.endsWith(id));
    await rm(join(server.dataDir, folders[0]), { recursive: true });
  });
  await tap(page, PACK);
  await see(page, /^No pack was made, because the server could not give the original “00\d Kestrel/);
  await expect.poll(() => button(page, PACK).isEnabled()).toBe(true);
  expect(downloads).toEqual([]);
});

test("Stop gives no pack", async () => {
  const { page, downloads } = await subscriber(claim);
  const fetching = new Promise((resolve) => page.route(/\/file\?/, resolve));
  await tap(page, PACK);
  const held = await fetching;
  await tap(page, "Stop");
  await held.continue();
  await expect.poll(() => button(page, PACK).isEnabled()).toBe(true);
  expect(downloads).toEqual([]);
});
