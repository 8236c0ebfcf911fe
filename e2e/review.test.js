import { readFile } from "node:fs/promises";
import { fyLabel, sydneyDate } from "@tax-receipts/core";
import { expect, onTestFinished, test } from "vitest";
import { read, utils } from "xlsx";
import { startReader } from "../server/src/services/reading/reader.ts";
import { signIn, thisFy } from "../server/test/support/client.ts";
import { claim } from "../server/test/support/invoices.ts";
import { button, byRole, choose, dialog, homeTotal, newUser, openTab, see, tap, withServer } from "./support/index.js";

const server = withServer();

/** A nurse on Home, after `prepare` has worked on the account from a second device. */
async function nurse(prepare = () => {}) {
  const phone = await newUser(server, { occupation: /^Nurse/ });
  await prepare(await signIn(server.url, phone.email));
  await phone.page.reload();
  return phone;
}

const subscribe = (user) => user.must("POST", "/entitlement/purchase");
const paywall = (page) => byRole(page, "heading", "Subscription").waitFor();

async function download(page, format) {
  const [file] = await Promise.all([page.waitForEvent("download"), tap(page, `Export ${format}`)]);
  return readFile(await file.path());
}

test("6. Free user lock", async () => {
  const { page } = await nurse();
  await tap(page, /Past years/);
  await paywall(page);
  await tap(page, "Restore purchase");
  await see(page, "There is no current subscription to restore.");
  await tap(page, "Back");

  await openTab(page, "Review");
  for (const locked of ["Export PDF", "Run audit check"]) {
    await tap(page, locked);
    await paywall(page);
    await tap(page, "Back");
  }
});

test("7. Subscription unlock", async () => {
  const { page } = await nurse(async (user) => {
    const { id } = await claim(user);
    await user.must("PATCH", `/documents/${id}`, { docDate: `${thisFy()}-06-30` });
  });
  await tap(page, /Past years/);
  await tap(page, "Subscribe");
  await tap(page, /Change year/);
  await choose(dialog(page), fyLabel(thisFy() - 1));
  await expect.poll(() => homeTotal(page)).toBe("$120.00");

  await openTab(page, "Review");
  await tap(page, "Run audit check");
  await see(page, "0 out of 100");
  expect(String(await download(page, "CSV"))).toContain("Kestrel Clinical Supplies");
});

test("8. Audit score", async () => {
  const ids = [];
  const { page } = await nurse(async (user) => {
    await subscribe(user);
    ids.push((await claim(user)).id, (await claim(user)).id);
  });
  await openTab(page, "Review");
  await see(page, /so it is counted once/);
  await tap(page, "Run audit check");
  await see(page, "5 out of 100");
  await see(page, /is claimed 2 times/);

  const opened = [];
  for (const index of [0, 1]) {
    await button(page, /^Kestrel Clinical Supplies \d/)
      .nth(index)
      .click();
    await page.waitForURL(/\/document\//);
    opened.push(page.url().split("/").at(-1));
    await tap(page, "Back");
  }
  expect(opened.toSorted()).toEqual(ids.toSorted());

  await page.reload();
  await see(page, /^Checked on/);
  await button(page, /^Kestrel Clinical Supplies \d/)
    .first()
    .click();
  await tap(page, "Reject");
  await tap(page, "Back");
  await see(page, /^The year has changed since/);
});

test("each export matches Review to the cent and keeps a merchant's name as text", async () => {
  const merchants = ["=1+1", "<b>Phở Café</b>"];
  const { page, context } = await nurse(async (user) => {
    await subscribe(user);
    for (const merchant of merchants) {
      const { id } = await claim(user, { items: [["Stethoscope", 12_001]] }, { workUsePct: 50 });
      await user.must("PATCH", `/documents/${id}`, { merchant });
    }
  });
  await openTab(page, "Review");
  await tap(page, "Copy the D5 total");
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe("120");

  const csv = read(await download(page, "CSV"));
  expect(utils.sheet_to_json(csv.Sheets.Sheet1).map((row) => row.Amount)).toEqual([60.01, 60.01]);

  const { Claims } = read(await download(page, "Excel"), { cellNF: true }).Sheets;
  expect([Claims.C2.v, Claims.C3.v].toSorted()).toEqual(merchants.toSorted());
  expect([Claims.C2.f, Claims.C3.f, Claims.B2.t, Claims.B2.z]).toEqual([undefined, undefined, "n", "d mmm yyyy"]);
  expect(Claims.I4).toMatchObject({ t: "n", v: 120.02 });

  const reader = await startReader({ workers: 1 });
  onTestFinished(() => reader.close());
  const { text } = await reader.read({ bytes: await download(page, "PDF"), mimeType: "application/pdf" }, sydneyDate());
  for (const wanted of [...merchants, "$120.02", "not tax advice"]) expect(text).toContain(wanted);

  await context.setOffline(true);
  await see(page, /You're offline/);
  await tap(page, "Export CSV");
  await expect.poll(() => page.getByText("You're offline").filter({ visible: true }).count()).toBe(2);
});
