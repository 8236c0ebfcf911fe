import { expect, test } from "vitest";
import { addDocket, makePdf } from "../server/test/reading/draw.ts";
import {
  button,
  byRole,
  dialog,
  importFiles,
  importPdf,
  newUser,
  openTab,
  receipt,
  receiptPhoto,
  see,
  tap,
  withServer,
} from "./support/index.js";

const server = withServer();

const importPhoto = async (page, rows) =>
  importFiles(page, {
    name: "photo.jpg",
    mimeType: "image/jpeg",
    buffer: await receiptPhoto(rows, { tilt: 14, fill: 0.7 }),
  });

/** Waits until the excerpt has its picture. */
const seeExcerpt = (scope, name) =>
  byRole(scope, "img", `Where the ${name} was read`).locator("img").first().waitFor({ state: "attached" });

test("a tap on the total, the date or a line shows where it was read", async () => {
  const { page, context } = await newUser(server);
  await importPhoto(page, receipt());
  await see(page, /Analysed$/);
  for (const [opener, name] of [
    [/^Total/, "total"],
    [/^Date/, "date"],
    [/^Leather gloves.*\$24\.50/, "item"],
  ]) {
    await button(page, opener).last().click();
    await seeExcerpt(dialog(page), name);
    await tap(dialog(page), "Close");
  }

  await context.setOffline(true);
  await tap(page, /^Total/);
  await see(dialog(page), /once you're back online/);
});

test("a marked total is shown enlarged, and one tap takes the runner-up", async () => {
  const { page, api } = await newUser(server);
  const atOdds = receipt()
    .filter(([label]) => !/GST|EFTPOS/.test(label))
    .flatMap((row) =>
      row[0] === "TOTAL"
        ? [
            ["SUBTOTAL", "$87.45"],
            ["TOTAL", "$187.45"],
          ]
        : [row],
    );
  await importPhoto(page, atOdds);
  await seeExcerpt(page, "total");

  const offer = button(page, /^Use \$.* instead/);
  const [dollars] = (await offer.textContent()).match(/[\d.]+/);
  await offer.click();
  await see(page, `$${dollars}`);
  await expect
    .poll(async () => (await api("GET", "/documents")).documents[0])
    .toMatchObject({ totalCents: Math.round(dollars * 100), editedFields: ["totalCents"] });
});

test("a marked total in other money is not stated as a fact", async () => {
  const { page } = await newUser(server);
  const head = [["Oak Tools"], ["12 Main St"], ["Austin, TX 78701"], ["08/13/2026"]];
  const sums = [
    ["Safety boots", "$70.00"],
    ["Total", "$187.00"],
    ["Total", "$110.00"],
  ];
  await importPdf(page, await makePdf((pdf) => addDocket(pdf, [...head, ...sums])));
  await see(page, "This receipt is for USD 187.00?");
});

test("a PDF of two invoices is listed as two receipts", async () => {
  const { page } = await newUser(server);
  const invoice = (number, cents) => receipt({ items: [["Safety boots", cents]] }).with(2, [`TAX INVOICE ${number}`]);
  const invoices = [invoice(3101, 11_000), invoice(3102, 22_000)];
  await importPdf(page, await makePdf((pdf) => invoices.forEach((rows) => addDocket(pdf, rows))));
  await see(page, "Page 1 of a file with several invoices");
  await tap(page, "Back");
  await openTab(page, "Documents");
  await tap(page, /\$220\.00/);
  await see(page, "Page 2 of a file with several invoices");
});
