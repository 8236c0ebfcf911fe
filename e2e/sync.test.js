import { expect, test } from "vitest";
import { until } from "../server/test/support/client.ts";
import { button, field, importPdf, newUser, receipt, receiptPdf, see, tap, withServer } from "./support/index.js";

const server = withServer();

/** A user on the screen of a receipt that has been read. */
async function withReceipt() {
  const user = await newUser(server);
  await importPdf(user.page, await receiptPdf(receipt()));
  const read = async () => (await user.api("GET", "/documents")).documents.find(({ status }) => status === "analysed");
  const { id } = await until(read);
  await see(user.page, /Analysed$/);
  await tap(user.page, "Edit details");
  return { ...user, id };
}

async function save(page) {
  await tap(page, "Save");
  await page.waitForURL((url) => !url.pathname.endsWith("/edit"));
}

test("two devices' totals are both shown, and the user chooses", async () => {
  const { page, context, api, id } = await withReceipt();
  await context.setOffline(true);
  await field(page, "Total").fill("150");
  await save(page);
  await api("PATCH", `/documents/${id}`, { totalCents: 9000 });
  await context.setOffline(false);

  await page.goto(server.url);
  await tap(page, /1 receipt was changed on two devices/);
  await see(page, "Two devices changed the total");
  await button(page, "Keep: $90.00").waitFor();
  await tap(page, "Use: $150.00");
  const settled = await until(() =>
    api("GET", `/documents/${id}`).then((found) => found.totalCents === 15_000 && found),
  );
  expect(settled).toMatchObject({ conflicts: [], doubtfulFields: expect.not.arrayContaining(["totalCents"]) });
});

test("a change that the server refuses can be discarded", async () => {
  const { page, id } = await withReceipt();
  const json = { error: { code: "invalid", message: "Not that name." } };
  await page.route(`**/api/documents/${id}`, (route) =>
    route.request().method() === "PATCH" ? route.fulfill({ status: 422, json }) : route.continue(),
  );
  await field(page, "Merchant").fill("Refused Pty Ltd");
  await Promise.all([page.waitForResponse((reply) => reply.status() === 422), save(page)]);

  await page.goto(`${server.url}/waiting`);
  await see(page, /Not that name\./);
  await tap(page, "Discard the change to Refused Pty Ltd");
  await tap(page, "Discard");
  await see(page, "Nothing is waiting");
});
