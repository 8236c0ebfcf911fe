import { daysBetween, fyStart, sydneyDate } from "@tax-receipts/core";
import { expect, test } from "vitest";
import { signIn, thisFy } from "../server/test/support/client.ts";
import { invoice } from "../server/test/support/invoices.ts";
import { button, byRole, dialog, field, homeTotal, newUser, openTab, see, tap, withServer } from "./support/index.js";

const server = withServer();

const group = (page, name) => byRole(page, "group", name);
const repeat = (count, purchaseFor) => Array.from({ length: count }, (_, n) => purchaseFor(n));

/** A day of this year so far. Each purchase has a total of its own, so that none looks like a copy. */
function dayOf(n) {
  const days = n % (daysBetween(fyStart(thisFy()), sydneyDate()) + 1);
  return new Date(Date.parse(fyStart(thisFy())) + days * 86_400_000).toISOString().slice(0, 10);
}
const docket = (merchant, item, cents) => (n) => ({ merchant, date: dayOf(n), items: [[item, cents + n * 100]] });
const bill = docket("Kookaburra Mobile", "Mobile phone plan", 6000);

/** A tradesperson on Home with these receipts read, and a count of every tap that follows. */
async function userWith(purchases) {
  const phone = await newUser(server);
  const user = await signIn(server.url, phone.email);
  const ids = [];
  for (const purchase of purchases) ids.push(await user.upload(await invoice(purchase)));
  for (const id of ids) await user.settled(id);
  await phone.page.reload();
  await phone.page.evaluate(() => {
    globalThis.taps = 0;
    addEventListener("pointerdown", () => globalThis.taps++, true);
  });
  return { ...phone, user, taps: () => phone.page.evaluate(() => globalThis.taps) };
}

async function type(input, text) {
  await input.click();
  await input.fill(text);
}

test("50 mixed dockets are reviewed offline in 20 taps, and a copy is never swept up", async () => {
  const gloves = docket("Wombat Creek Hardware", "Safety glasses", 1000);
  const { page, context, user, taps } = await userWith([
    ...repeat(25, docket("Boomerang Road Fuels", "Diesel", 8000)),
    ...repeat(9, gloves),
    ...repeat(4, docket("Civic Square Parking", "Parking 3 hours", 1000)),
    ...repeat(3, bill),
    ...repeat(7, docket("Banksia Grocer", "Chocolate", 500)),
    ...[gloves(40), gloves(40)],
  ]);
  await see(page, /^About \$.* is waiting/);
  await context.setOffline(true);

  await tap(page, /receipts to review/);
  await tap(group(page, "Sure claims"), "Accept 9 for $126.00");
  for (const [name, share, accept] of [
    ["Vehicle costs", "80", "Accept 25 for $1,840.00"],
    ["How much is for work?", "30", "Accept 3 for $54.90"],
    ["Were these work trips?", "100", "Accept 4 for $46.00"],
  ]) {
    await type(field(group(page, name), "Work use (%)"), share);
    await tap(group(page, name), accept);
  }
  await tap(page, "Clear 7 as private");
  expect(await button(group(page, "Check these one by one"), /^Wombat/).count()).toBe(2);
  await tap(page, "Start with the first");
  await tap(page, "Accept");
  await tap(page, "Next to review");
  await tap(page, "Reject");
  await tap(page, "Back");
  await tap(page, "Done");
  expect(await homeTotal(page)).toBe("$2,116.90");
  expect(await taps()).toBeLessThanOrEqual(20);

  await context.setOffline(false);
  const lodged = async () => (await user.must("GET", `/years/${thisFy()}`)).labels;
  await expect.poll(lodged, { timeout: 45_000 }).toEqual({ D1: 184_000, D2: 4600, D5: 23_090 });
}, 240_000);

test("12 like bills take 6 taps, one Undo takes them back, and the choice can be forgotten", async () => {
  const { page, taps } = await userWith(repeat(12, bill));
  await tap(page, /12 receipts to review/);
  await type(field(page, "Work use (%)"), "30");
  await tap(page, "Accept 12 for $235.80");
  await see(page, "Nothing waits");
  expect(await taps()).toBeLessThanOrEqual(6);

  await tap(byRole(page, "alert"), "Undo");
  await button(page, /^Mobile phone plan/)
    .first()
    .click();
  await tap(page, "Accept");
  await tap(page, "Use 50% for the other 11 like it");
  await see(page, "Accepted 11");
  await page.goto(server.url);
  await expect.poll(() => homeTotal(page)).toBe("$393.00");

  await tap(page, "Settings");
  await tap(page, /^Remembered choices/);
  await see(page, "D5 Other work expenses at 50%");
  await tap(page, /^Forget Kookaburra Mobile/);
  await see(page, "No choices yet");
}, 180_000);

test("search finds items and amounts, and what it finds can be accepted or deleted together", async () => {
  const { page } = await userWith([
    ...repeat(2, docket("Wombat Creek Hardware", "Safety glasses", 1000)),
    docket("Banksia Grocer", "Chocolate", 123_450)(0),
  ]);
  await openTab(page, "Documents");
  async function selectFound(words, count) {
    await byRole(page, "searchbox", /^Search/).fill(words);
    await tap(page, "Select");
    await expect.poll(() => byRole(page, "checkbox").count()).toBe(count);
    await tap(page, "Select all");
  }

  await selectFound("glasses", 2);
  await tap(byRole(page, "toolbar"), "Accept");
  await see(dialog(page), "Accept 2 for $21.00");
  await tap(dialog(page), "Accept");
  await selectFound("$1,234.50", 1);
  await tap(byRole(page, "toolbar"), "Delete");
  await tap(dialog(page), "Delete");
  await see(page, /^No /);
  await openTab(page, "Home");
  expect(await homeTotal(page)).toBe("$21.00");
});
