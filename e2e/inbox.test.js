import sharp from "sharp";
import { expect, test } from "vitest";
import { compose, gmailConfirmation, invoice, printed, RECEIPT_HTML, withFiles } from "../server/test/inbox/mails.ts";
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

test("Home points to a mail with parts left out, which says why and saves one as a receipt", async () => {
  const { page } = await newUser(server);
  const attachments = [
    { filename: "Terms.pdf", content: await receiptPdf([["Terms and conditions"], ["Restocking fee", "$15.00"]]) },
    {
      filename: "Photo.webp",
      content: await sharp(await printed(900, 1200))
        .webp()
        .toBuffer(),
    },
  ];
  await deliver(server, await shownAddress(page), compose({ html: RECEIPT_HTML, attachments }));
  await tap(page, /^1 mail needs you/);
  await see(page, "2 left out");
  await see(page, "1 receipt");
  await tap(page, /Your order/);
  await see(page, /^WebP files can't be read/);
  await see(page, "$120.00");

  await tap(page, "Save this file as a receipt");
  await see(page, /^Terms\.pdf · Not a purchase|^Not a purchase$/);
  await page.goBack();
  await see(page, "Nothing to check");
});

test("a mail opened offline shows once the connection is back", async () => {
  const { page } = await newUser(server);
  await deliver(server, await shownAddress(page), withFiles(await invoice("45.00", { userPassword: "secret" })));
  await tap(page, /^Recent mail/);
  await see(page, "Locked PDF");
  await page.context().setOffline(true);
  await tap(page, /Your order/);
  await button(page, "Try again").waitFor();
  await page.context().setOffline(false);
  await see(page, "Documents made");
});

test("an address that another device replaces is replaced here too", async () => {
  const { page, api } = await newUser(server);
  await shownAddress(page);
  await see(page, (await api("POST", "/inbox/regenerate")).address);
});

test("a quote says what it is, stays out of review, and becomes a purchase with one tap", async () => {
  const { page } = await newUser(server);
  const text = "QUOTE\nClaw hammer   $120.00\nTotal   $120.00\nValid for 30 days";
  await deliver(server, await shownAddress(page), compose({ subject: "Your quote", text }));
  await openTab(page, "Documents");
  await see(page, "Quote");
  await tap(page, /Quokka Stationery/);
  await see(page, "This is a quote");
  await tap(page, "It's a purchase");
  await button(page, /^Accept/).waitFor();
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
