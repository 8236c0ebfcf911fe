import { expect, test } from "vitest";
import { compose, gmailConfirmation, RECEIPT_HTML, withFiles } from "../server/test/inbox/mails.ts";
import { deliver } from "../server/test/inbox/smtp.ts";
import {
  button,
  byRole,
  choose,
  dialog,
  newUser,
  openTab,
  receipt,
  receiptPdf,
  see,
  tap,
  text,
  withServer,
} from "./support/index.js";

const server = withServer();

const ADDRESS = /^[a-z0-9]{12}@inbox\.localhost$/;
const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());
const shownAddress = (page) => text(page, ADDRESS).textContent();

test("5. Email inbox", async () => {
  const { page, api } = await newUser(server);
  await see(page, /^Outside mail can't reach this address yet/);
  await tap(page, "Copy inbox address");
  await see(page, "Copied");
  expect(await deliver(server, await clipboard(page), withFiles(await receiptPdf(receipt())))).toBe(250);
  await expect.poll(async () => (await api("GET", "/documents")).documents).toMatchObject([{ source: "email" }]);

  await page.reload();
  await openTab(page, "Documents");
  await see(page, /· email$/);
  await tap(page, /Wombat Creek Hardware/);
  await see(page, /Quokka Stationery <orders@quokka\.example>/);
});

test("recent mail says what was left out, and saves a mail's text as a receipt", async () => {
  const { page } = await newUser(server);
  const address = await shownAddress(page);
  await tap(page, /^Recent mail/);
  await see(page, "No mail in the last 30 days");

  const attachments = [
    { filename: "Terms.pdf", content: await receiptPdf([["Terms and conditions"]]) },
    { filename: "Returns.docx", content: "PK" },
  ];
  await deliver(server, address, compose({ html: RECEIPT_HTML, attachments }));
  await see(page, "1 left out");
  await tap(page, /Your order/);
  await see(page, "Returns.docx");
  await see(page, "Not a JPEG, PNG, HEIC or PDF.");

  await tap(page, "Save this mail's text as a receipt");
  await see(page, "2 receipts");
  await tap(page, /The mail's text/);
  await see(page, "$120.00");
});

test("Gmail's confirmation opens with its code and link", async () => {
  const { page } = await newUser(server);
  await tap(page, /^Recent mail/);
  await tap(page, /^Forward automatically/);
  await choose(page, "Outlook");
  await see(page, /^In Outlook on the web/);
  await deliver(server, await shownAddress(page), gmailConfirmation());

  await tap(page, /^Recent mail/);
  await tap(page, /Gmail Forwarding Confirmation/);
  await tap(page, "Copy confirmation code");
  await expect.poll(() => clipboard(page)).toBe("876543210");
  await button(page, "Confirm with Google").waitFor();
});

test("a new address comes after a warning, stops the old one and shows offline", async () => {
  const { page } = await newUser(server);
  const old = await shownAddress(page);
  await tap(page, "Settings");
  await tap(page, /^Get a new address/);
  await see(dialog(page), /Forwarding rules that use it will stop/);
  await tap(dialog(page), "Get new address");
  await see(page, "You have a new address");
  const renewed = await shownAddress(page);
  expect([await deliver(server, old, compose()), await deliver(server, renewed, compose())]).toEqual([550, 250]);

  await page.route("**/api/**", (route) => route.abort());
  await page.goto(server.url);
  await byRole(page, "heading", "Home").waitFor();
  expect(await shownAddress(page)).toBe(renewed);
});
