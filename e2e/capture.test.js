import sharp from "sharp";
import { expect, test } from "vitest";
import {
  button,
  byRole,
  dialog,
  importPdf,
  newUser,
  openTab,
  photograph,
  receipt,
  receiptPdf,
  receiptPhoto,
  see,
  tap,
  text,
  withServer,
} from "./support/index.js";

const server = withServer();

const heading = (page, name) => byRole(page, "heading", name).waitFor();
/** Analysis is promised within a minute. */
const analysed = (page) => text(page, /· Analysed$/).waitFor({ timeout: 60_000 });
const documentsOf = async (api) => (await api("GET", "/documents")).documents;
const costing = (cents) => receiptPhoto(receipt({ items: [["Claw hammer", cents]] }));

/** The picture that "Share original" gives. */
async function original(page) {
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, /^Share original/)]);
  return sharp(await download.path());
}

test("2. Offline capture and upload", async () => {
  const { page, context, api } = await newUser(server, { camera: await receiptPhoto(receipt()) });
  // A download is the only way that a page can put a picture in the photo library.
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  await context.setOffline(true);
  await see(page, "You're offline");

  await photograph(page);
  await see(page, "Queued");
  expect(await documentsOf(api)).toEqual([]);

  await context.setOffline(false);
  await analysed(page);
  expect(await documentsOf(api)).toMatchObject([{ source: "camera", status: "analysed", totalCents: 8745 }]);
  expect(downloads).toEqual([]);
});

test("a batch waits through a restart offline, and each receipt keeps its own photo", async () => {
  const { page, context, api, pointCameraAt } = await newUser(server, { camera: await costing(1100) });
  await context.route("**/api/**", (route) => route.abort());
  await tap(page, "Capture");
  for (const next of [2200, 3300, 3300]) {
    await tap(page, "Take photo");
    await button(page, "Retake").waitFor();
    await pointCameraAt(await costing(next));
    await tap(page, "Next receipt");
  }
  await tap(page, "Done (3 saved)");
  await heading(page, "Home");

  await page.reload();
  await tap(page, /3 receipts waiting to upload/);
  await expect.poll(() => page.getByText(/when you're back online/).count()).toBe(3);

  await context.unroute("**/api/**");
  await tap(page, "Send now");
  await see(page, "Nothing is waiting");
  const totals = async () => (await documentsOf(api)).map(({ totalCents }) => totalCents).sort();
  await expect.poll(totals).toEqual([1100, 2200, 3300]);
});

test("three overlapping pages outlast a kill, leaving asks first, and they are read as one receipt", async () => {
  const items = [
    "Claw hammer",
    "Chisel set",
    "Tape measure",
    "Spirit level",
    "Hand saw",
    "Tin snips",
    "Safety glasses",
  ];
  const rows = receipt({ items: items.map((item, index) => [item, 1100 * (index + 1)]) });
  // The blank row takes the place of the heading, which is drawn larger.
  const laterPages = [rows.slice(5, 10), rows.slice(8)].map((part) => [[""], ...part]);
  const { page, api, pointCameraAt } = await newUser(server, { camera: await receiptPhoto(rows.slice(0, 7)) });
  await tap(page, "Capture");
  await tap(page, "Take photo");
  // Out of order, to be put right below.
  for (const part of laterPages.toReversed()) {
    await button(page, "Retake").waitFor();
    await pointCameraAt(await receiptPhoto(part));
    await tap(page, "Add page");
    await see(page, /^End of page/);
    await tap(page, "Take photo");
  }
  await tap(page, "Move earlier");
  await heading(page, "Page 2 of 3");

  await page.goto(server.url);
  await tap(page, /Finish your receipt/);
  await heading(page, "Page 3 of 3");
  await tap(page, "Back");
  await see(dialog(page), "Discard these 3 pages?");
  await tap(dialog(page), "Cancel");
  await tap(page, "Save");

  await analysed(page);
  const documents = await documentsOf(api);
  expect(documents).toMatchObject([{ mimeType: "application/pdf", pageCount: 3, totalCents: 30_800 }]);
  expect(documents[0].lineItems.map(({ description }) => description)).toEqual(items);
});

test("when a line falls between two pages, the document points to the join", async () => {
  const items = ["Claw hammer", "Chisel set", "Tape measure", "Spirit level", "Hand saw"];
  const rows = receipt({ items: items.map((item, index) => [item, 1130 + 417 * index]) });
  const { page, pointCameraAt } = await newUser(server, { camera: await receiptPhoto(rows.slice(0, 6)) });
  await tap(page, "Capture");
  await tap(page, "Take photo");
  await button(page, "Retake").waitFor();
  await pointCameraAt(await receiptPhoto([[""], ...rows.slice(7)]));
  await tap(page, "Add page");
  await tap(page, "Take photo");
  await tap(page, "Save");
  await analysed(page);
  await see(page, /^Page 2 starts between “Chisel set” and “Spirit level”/);
});

test("the crop starts on the receipt, and a blurred photo asks for a retake but can be saved", async () => {
  const sharpPhoto = await receiptPhoto(receipt(), { fill: 0.6 });
  const { page, pointCameraAt } = await newUser(server, { camera: sharpPhoto });
  await tap(page, "Capture");
  await tap(page, "Take photo");
  const left = Number(await byRole(page, "slider", "Top left corner").getAttribute("aria-valuenow"));
  expect(left).toBeGreaterThan(14);
  expect(left).toBeLessThan(22);
  expect(await page.getByText("Retake?").count()).toBe(0);

  await pointCameraAt(await sharp(sharpPhoto).blur(12).toBuffer());
  await tap(page, "Retake");
  await tap(page, "Take photo");
  await see(page, "Retake?");
  await tap(page, "Save");
  await see(page, "Receipt saved");
});

test("a discarded photo is gone", async () => {
  const { page } = await newUser(server, { camera: await receiptPhoto(receipt()) });
  await tap(page, "Capture");
  await tap(page, "Take photo");
  await tap(page, "Retake");
  // Going back from a retake returns to the photo that it was to replace.
  await tap(page, "Back");
  await heading(page, "Check and crop");
  await tap(page, "Back");
  await tap(dialog(page), "Discard");
  await heading(page, "Home");

  await page.reload();
  await tap(page, "Capture");
  await button(page, "Take photo").waitFor();
  await tap(page, "Back");
  await openTab(page, "Documents");
  await see(page, "No receipts yet");
});

test("corners drag by mouse and by touch, and the saved picture is what was framed", async () => {
  const white = { create: { width: 600, height: 800, channels: 3, background: "white" } };
  const whiteAtTopLeft = sharp(white).extend({ right: 600, bottom: 800, background: "black" }).jpeg();
  const { page, context } = await newUser(server, { camera: await whiteAtTopLeft.toBuffer() });
  await tap(page, "Capture");
  await tap(page, "Take photo");

  async function centreOf(corner) {
    const { x, y, width, height } = await byRole(page, "slider", `${corner} corner`).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }
  const [start, end] = [await centreOf("Top left"), await centreOf("Bottom right")];
  await page.mouse.move(end.x, end.y);
  await page.mouse.down();
  await page.mouse.move((start.x + end.x) / 2, end.y, { steps: 20 });
  await page.mouse.up();

  const screen = await context.newCDPSession(page);
  const touch = (type, ...touchPoints) => screen.send("Input.dispatchTouchEvent", { type, touchPoints });
  await touch("touchStart", { x: start.x, y: end.y });
  for (let step = 1; step <= 20; step++)
    await touch("touchMove", { x: start.x, y: end.y - ((end.y - start.y) * step) / 40 });
  await touch("touchEnd");

  await tap(page, "Rotate");
  await tap(page, "Save");
  const saved = await original(page);
  const { width, height, exif } = await saved.metadata();
  expect([width / 800, height / 600]).toEqual([expect.closeTo(1, 1), expect.closeTo(1, 1)]);
  expect((await saved.stats()).channels[0].mean).toBeGreaterThan(230);
  expect(exif).toBeUndefined();
});

test("with the camera denied, the app explains and import still works", async () => {
  const { page } = await newUser(server);
  await tap(page, "Capture");
  await see(page, "The camera is turned off");
  await importPdf(page, await receiptPdf(receipt()), "Tax Invoice #12 50%.pdf");
  await heading(page, "Wombat Creek Hardware");
  await tap(page, "Back");
  await heading(page, "Home");
});
