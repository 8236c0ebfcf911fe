import { fyLabel, fyOf, sydneyDate } from "@tax-receipts/core";
import { expect, test } from "vitest";
import {
  button,
  choose,
  dialog,
  homeTotal,
  importPdf,
  newUser,
  receipt,
  receiptPdf,
  see,
  tap,
  withServer,
} from "./support/index.js";

const server = withServer();
const thisFy = fyOf(sydneyDate());

test("a dismissed reminder stays away", async () => {
  const { page } = await newUser(server);
  const first = button(page, /^Dismiss/).first();
  const name = await first.getAttribute("aria-label");
  await first.click();
  await expect.poll(() => button(page, name).count()).toBe(0);

  await page.reload();
  await first.waitFor();
  expect(await button(page, name).count()).toBe(0);
});

test("past years open the Paywall until the user subscribes", async () => {
  const { page, api } = await newUser(server);
  await tap(page, "Past years");
  await page.waitForURL("**/paywall");
  await api("POST", "/entitlement/purchase");
  await page.goto(server.url);
  await importPdf(page, await receiptPdf(receipt({ date: `14/03/${thisFy}`, items: [["Claw hammer", 4400]] })));
  await tap(page, "Accept");
  await tap(page, "Back");
  expect(await homeTotal(page)).toBe("$0.00");

  await tap(page, "Change year");
  await choose(dialog(page), fyLabel(thisFy - 1));
  await expect.poll(() => homeTotal(page)).toBe("$44.00");
});

test("in lodging season Home asks once which year to work on", async () => {
  const { page } = await newUser(server);
  await page.clock.setSystemTime(`${thisFy + 1}-07-15T00:00Z`);
  await page.reload();
  await see(page, "Which year are you working on?");
  await tap(page, fyLabel(thisFy));
  await expect.poll(() => button(page, fyLabel(thisFy)).count()).toBe(0);

  await page.reload();
  await see(page.getByLabel("Total claimed"), fyLabel(thisFy));
  expect(await button(page, fyLabel(thisFy)).count()).toBe(0);
});
