import { expect, test } from "vitest";
import { byRole, field, newUser, openTab, see, tap, withServer } from "./support/index.js";

const server = withServer();

async function openChat() {
  const phone = await newUser(server, { occupation: /^Nurse/ });
  await openTab(phone.page, "Chat");
  return { ...phone, input: field(phone.page, "Your question") };
}

test("11. Chat offline", async () => {
  const { page, context, input } = await openChat();
  await context.setOffline(true);
  await see(page, /^Chat needs a connection/);
  expect(await input.isDisabled()).toBe(true);

  await context.setOffline(false);
  await expect.poll(() => input.isEditable()).toBe(true);
});

test("answers name their sources, a TFN is taken out, and the thread outlasts a reload", async () => {
  const { page, input } = await openChat();
  await tap(page, "What can I claim in my job?");
  await byRole(page, "link", /^Source: /)
    .first()
    .waitFor();

  await input.fill("My TFN is 876 543 210. Can I claim scrubs?");
  await tap(page, "Send");
  await see(page, "We removed a number that could be a TFN");
  // The long answer has not scrolled its question under the disclaimer.
  const topOf = async (words) => (await page.getByText(words).last().boundingBox()).y;
  await expect
    .poll(async () => (await topOf(/Can I claim scrubs\?/)) - (await topOf(/^General information/)))
    .toBeGreaterThan(0);
  await page.reload();
  await see(page, /Can I claim scrubs\?/);
  expect(await page.content()).not.toContain("876 543");
});

test("a failure keeps the question for another try", async () => {
  const { page, input } = await openChat();
  await see(page, "Ask about your deductions");
  const failure = { status: 502, json: { error: { code: "ai_timeout", message: "No answer." } } };
  await page.route("**/api/chat", (route) => route.fulfill(failure), { times: 1 });
  await input.fill("Can I claim union fees?");
  await input.press("Enter");
  await see(page, "Couldn't answer, try again");
  expect(await input.inputValue()).toBe("Can I claim union fees?");

  await tap(page, "Send");
  await see(page, "Sources");
});

test("a reply that is lost on its way back is shown once, with no error", async () => {
  const { page, input } = await openChat();
  await see(page, "Ask about your deductions");
  await page.route("**/api/chat", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await input.fill("Can I claim union fees?");
  await input.press("Enter");
  await see(page, /^Yes, you can claim union fees/);
  await expect.poll(() => input.inputValue()).toBe("");
  expect(await page.getByText("Couldn't answer, try again").count()).toBe(0);
});

test("leaving and returning during a reply shows the question once", async () => {
  const { page, input } = await openChat();
  await see(page, "Ask about your deductions");
  const held = new Promise((resolve) => {
    page.route("**/api/chat", async (route) => resolve({ route, response: await route.fetch() }), { times: 1 });
  });
  await input.fill("Can I claim union fees?");
  await input.press("Enter");
  const { route, response } = await held;
  await openTab(page, "Home");
  await openTab(page, "Chat");
  await see(page, /^Yes, you can claim union fees/);
  await route.fulfill({ response });
  await input.fill("next");
  await expect.poll(() => byRole(page, "button", "Send").isEnabled()).toBe(true);
  expect(await page.getByText("Can I claim union fees?").count()).toBe(1);
});

test("an unsure answer offers subjects to tap, and the thread is read without the server", async () => {
  const { page, input } = await openChat();
  await input.fill("Can I claim a flibbet?");
  await input.press("Enter");
  await tap(page, "What makes a cost deductible");
  await see(page, /three things hold/);
  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await see(page, /three things hold/);
});
