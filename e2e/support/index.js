import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { sydneyDate } from "@tax-receipts/core";
import { afterAll, beforeAll, expect, onTestFinished } from "vitest";
import { receiptRows } from "../../server/test/reading/draw.ts";
import { printed } from "../../server/test/support/invoices.ts";
import { startPhone } from "./browser.js";
import { apiAs, startServer } from "./server.js";
import { onboard, signIn } from "./steps.js";

export { receiptPdf, receiptPhoto } from "../../server/test/reading/draw.ts";
export { apiAs, SIGN_IN_CODE } from "./server.js";
export * from "./steps.js";

/** An invented receipt, dated today unless `date` says otherwise, so that it falls in the free year. */
export const receipt = (purchase) => receiptRows({ date: printed(sydneyDate()), ...purchase });

/** One server for the tests of a file. `settings` may be a function, for those that are known only once tests run. */
export function withServer(settings = {}) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startServer(typeof settings === "function" ? await settings() : settings));
  });
  afterAll(() => server.close?.());
  return server;
}

/** Opens the app for one test, which fails if the page throws. A failed test leaves a picture in screenshots/. */
export async function openApp(server, options) {
  const phone = await startPhone(options);
  onTestFinished(async ({ task }) => {
    const path = join(import.meta.dirname, "../screenshots", `${task.name.replace(/\W+/g, "-")}.png`);
    if (task.result?.state === "fail") await phone.page.screenshot({ path }).catch(() => {});
    await phone.close();
    expect(phone.errors).toEqual([]);
  });
  await phone.page.goto(server.url);
  return phone;
}

export const newEmail = () => `${randomUUID()}@example.com`;

/** A new user on Home, signed in and onboarded through the screens. */
export async function newUser(server, { occupation, tfn, ...options } = {}) {
  const email = newEmail();
  const phone = await openApp(server, options);
  await signIn(phone.page, email);
  await onboard(phone.page, { occupation, tfn });
  return { ...phone, email, api: await apiAs(server, email) };
}
