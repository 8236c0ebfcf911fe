import { expect, test } from "vitest";
import { receiptScan } from "../server/test/reading/draw.ts";
import {
  button,
  byRole,
  choose,
  dialog,
  field,
  homeTotal,
  importFiles,
  importPdf,
  newUser,
  openTab,
  receipt,
  receiptPdf,
  see,
  tap,
  withServer,
} from "./support/index.js";

const server = withServer();

const rows = (page) => button(page, / · shared/);
const date = (page) => page.getByLabel("Date", { exact: true });

test("the list is searched and filtered, and a swipe deletes after asking", async () => {
  const { page, api } = await newUser(server);
  await openTab(page, "Documents");
  await see(page, "No receipts yet");
  await openTab(page, "Home");
  const purchases = [{ merchant: "Bob's Café", items: [["Flat white", 550]] }, {}];
  const pdfs = await Promise.all(purchases.map((purchase) => receiptPdf(receipt(purchase))));
  await importFiles(
    page,
    ...pdfs.map((buffer, index) => ({ name: `${index}.pdf`, mimeType: "application/pdf", buffer })),
  );
  await see(page, "To review");
  await see(page, "Not claimed");

  await byRole(page, "searchbox", /^Search/).fill("bobs cafe");
  await expect.poll(() => rows(page).allTextContents()).toEqual([expect.stringContaining("Bob's Café")]);
  await tap(page, "Any status");
  await choose(dialog(page), "To review");
  await see(page, "No receipts match");
  await tap(page, "Clear filters");

  const { x, y, width } = await button(page, /^Bob's/).boundingBox();
  await page.mouse.move(x + width - 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 30, { steps: 12 });
  await page.mouse.up();
  await tap(dialog(page), "Delete");
  await expect.poll(() => rows(page).count()).toBe(1);
  await expect
    .poll(async () => (await api("GET", "/documents")).documents.filter(({ deleted }) => deleted).length)
    .toBe(1);
});

test("files just saved are not hidden by an earlier search", async () => {
  const { page } = await newUser(server);
  const file = { name: "invoice.pdf", mimeType: "application/pdf", buffer: await receiptPdf(receipt()) };
  await importFiles(page, file, file);
  await byRole(page, "searchbox", /^Search/).fill("bilby");
  await openTab(page, "Home");
  await importFiles(page, file, file);
  await expect.poll(() => rows(page).count()).toBe(4);
});

test("details are edited as people type them, and only changes are sent", async () => {
  const { page, api } = await newUser(server);
  await importPdf(page, await receiptPdf(receipt()));
  await see(page, /Analysed$/);
  await tap(page, "Edit details");

  await field(page, "Total").fill("$1,000,000");
  await field(page, "GST").fill("lots");
  await field(page, "ABN").fill("123");
  const today = await date(page).inputValue();
  await date(page).fill("2199-01-01");
  await tap(page, "Save");
  for (const problem of [/below \$1,000,000/, /^Enter an amount/, /not a valid ABN/, /in the future/])
    await see(page, problem);

  await tap(page, "Back");
  await tap(dialog(page), "Cancel");
  await field(page, "Total").fill("$1,299");
  await field(page, "GST").fill("45.5");
  await field(page, "ABN").fill("");
  await date(page).fill(today);
  await tap(page, "Save");

  await see(page, "$1,299.00");
  await expect
    .poll(async () => (await api("GET", "/documents")).documents[0])
    .toMatchObject({ totalCents: 129900, gstCents: 4550, editedFields: ["totalCents", "gstCents"] });
});

test("a reading that does not add up is marked until the user confirms it", async () => {
  const { page, api } = await newUser(server);
  const unproven = receipt()
    .filter(([label]) => !/GST|EFTPOS/.test(label))
    .map((row) => (row[0] === "TOTAL" ? ["TOTAL", "$187.45"] : row));
  await importFiles(page, { name: "scan.png", mimeType: "image/png", buffer: await receiptScan(unproven) });
  await see(page, /^Check the total/);
  await see(page, /^These items add up to \$87.45/);

  await button(page, "Accept").first().click();
  await see(page, /^Accepted/);
  await tap(page, "Back");
  await see(page, "1 receipt to review");
  await openTab(page, "Documents");
  await see(page, "$187.45?");
  await tap(page, /To review/);

  await tap(page, "Looks right");
  await expect
    .poll(async () => (await api("GET", "/documents")).documents[0])
    .toMatchObject({ totalCents: 18745, doubtfulFields: [] });
});

test("a refund that fits no purchase asks which it is for", async () => {
  const { page } = await newUser(server);
  await importPdf(page, await receiptPdf(receipt({ items: [["Claw hammer", 20000]] })));
  await tap(page, "Accept");
  await tap(page, "Back");
  await importPdf(page, await receiptPdf(receipt({ merchant: "Bilby Tools", items: [["Goodwill", 5000]] })));
  await see(page, /Analysed$/);
  await tap(page, "Edit details");
  await byRole(page, "checkbox", /refund/).click();
  await tap(page, "Save");

  await see(page, /reduces no claim yet/);
  await tap(page, "Choose the purchase");
  await choose(dialog(page), /^Wombat Creek Hardware/);
  await tap(page, "Back");
  expect(await homeTotal(page)).toBe("$150.00");
});

test("a locked PDF names its cause, and is filled in and claimed by hand", async () => {
  const { page } = await newUser(server);
  await importPdf(page, await receiptPdf(receipt(), { userPassword: "secret" }));
  await see(page, "This PDF needs a password.");

  await tap(page, "Type it in");
  await field(page, "Merchant").fill("Bilby Tools");
  await field(page, "Total").fill("80");
  await tap(page, "Add an item");
  await field(page, "Item 1").fill("Spirit level");
  await field(page, "Amount of item 1").fill("30");
  await tap(page, "Save");
  await tap(page, "Add a deduction");
  await tap(page, "It isn't listed");
  await field(page, "Amount").fill("90");
  await tap(page, "Add and accept");
  await see(page, /^Only \$50.00/);
  await tap(dialog(page), "Close");
  await tap(page, "Add a deduction");
  await byRole(page, "checkbox", /^Spirit level/).click();
  await tap(page, "Add and accept");
  await see(page, /^Accepted/);
  await tap(page, "Back");
  expect(await homeTotal(page)).toBe("$30.00");

  await openTab(page, "Documents");
  await tap(page, /^Bilby Tools.*Added \d+ \w+ · shared.*To review/);
  await tap(page, "Enter the date");
  await date(page).fill(await date(page).getAttribute("max"));
  await tap(page, "Save");
  await tap(page, "Back");
  await tap(page, /^Bilby Tools \$80.00 \d+ \w+ · shared/);
  await tap(page, "Delete");
  await see(dialog(page), /five years/);
  await tap(dialog(page), "Delete");
  await see(page, "No receipts yet");
});

test("the original can be viewed and shared, and nothing went to an AI", async () => {
  const { page } = await newUser(server);
  await importPdf(page, await receiptPdf(receipt()));
  await tap(page, "What the AI saw");
  await see(page, "Nothing left our server");
  await tap(page, "Close");

  await tap(page, "View the receipt");
  await byRole(page, "img", "Receipt").first().waitFor();
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Share original")]);
  expect(download.suggestedFilename()).toMatch(/^Wombat Creek Hardware [\d-]+\.pdf$/);
});

test("a past year's receipt says where it went, and a corrected date brings it back", async () => {
  const { page } = await newUser(server);
  await importPdf(page, await receiptPdf(receipt({ date: "14/08/2021" })));
  await see(page, "Filed under FY2022 · 2021–22");

  await tap(page, "Correct the date");
  await date(page).fill(await date(page).getAttribute("max"));
  await tap(page, "Save");
  await byRole(page, "heading", "Wombat Creek Hardware").waitFor();
});
