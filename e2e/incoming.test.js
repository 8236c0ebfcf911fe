import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { receiptScan } from "../server/test/reading/draw.ts";
import {
  apiAs,
  byRole,
  importFiles,
  newEmail,
  newUser,
  onboard,
  openApp,
  receipt,
  receiptPdf,
  receiptPhoto,
  see,
  signIn,
  tap,
  withServer,
} from "./support/index.js";

const server = withServer();

const documentsOf = async (api) => (await api("GET", "/documents")).documents;

/** Playwright takes many seconds to pass a large buffer to the page, and none to pass a path. */
async function onDisk(contents) {
  const folder = await mkdtemp(join(tmpdir(), "tax-receipts-import-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const [name, content] of Object.entries(contents)) await writeFile(join(folder, name), content);
  return Object.keys(contents).map((name) => join(folder, name));
}

/** Drops a file on the page, which is how a browser shares one. */
async function share(page, name, buffer) {
  const dataTransfer = await page.evaluateHandle(
    ([name, bytes]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([Uint8Array.from(bytes)], name));
      return transfer;
    },
    [name, [...buffer]],
  );
  await page.dispatchEvent("body", "drop", { dataTransfer });
}

test("4. Shared PDF", async () => {
  const { page, api } = await newUser(server);
  await share(page, "Invoice 12.pdf", await receiptPdf(receipt()));
  await see(page, "Add this to your receipts?");
  await see(page, "Invoice 12.pdf");
  expect(await documentsOf(api)).toEqual([]);

  await tap(page, "Add receipt");
  await see(page, /^Shared .* · Analysed$/);
  expect(await documentsOf(api)).toMatchObject([{ source: "share", mimeType: "application/pdf", totalCents: 8745 }]);
});

test("a share waits through a restart, sign-in and onboarding, and can be declined", async () => {
  const { page } = await openApp(server);
  await byRole(page, "button", "Sign in").waitFor();
  await share(page, "Early.pdf", await receiptPdf(receipt()));
  await see(page, "Your shared file is kept. Sign in to add it.");
  await share(page, "Notes.pdf", Buffer.from("Just some notes"));
  await see(page, /^Notes.pdf wasn't kept. This file is not a JPEG.* The other file is kept. Sign in to add it/);

  await page.reload();
  const email = newEmail();
  await signIn(page, email);
  await see(page, "Your shared file is kept. Finish setting up to add it.");
  await onboard(page);
  await see(page, "Early.pdf");
  await tap(page, "Don't add");
  await page.getByText("Early.pdf").waitFor({ state: "detached" });
  expect(await documentsOf(await apiAs(server, email))).toEqual([]);
});

test("shares that come during a crop are added, and leave the crop on the screen", async () => {
  const { page, api } = await newUser(server, { camera: await receiptPhoto(receipt()) });
  await tap(page, "Capture");
  await tap(page, "Take photo");
  await byRole(page, "heading", "Check and crop").waitFor();
  for (const name of ["One", "Two"]) await share(page, `${name}.pdf`, await receiptPdf(receipt({ merchant: name })));
  await tap(page, "Add 2 receipts");
  await see(page, "2 receipts saved");
  await tap(page, "Save");
  await expect.poll(async () => (await documentsOf(api)).length).toBe(3);
});

test("an import of several files names each one that it refuses", async () => {
  const { page, api } = await newUser(server);
  await tap(page, "Capture");
  await see(page, "The camera is turned off");
  const paths = await onDisk({
    "good.pdf": await receiptPdf(receipt()),
    "empty.pdf": "",
    "notes.pdf": "Just some notes",
    "huge.pdf": Buffer.alloc(21 * 1024 * 1024, "%PDF-1.7\n"),
    "screenshot.pdf": await receiptScan(receipt()),
  });
  await importFiles(page, ...paths);
  await see(page, "3 files weren't added");
  for (const words of ["empty.pdf", /is empty/, "notes.pdf", /not a JPEG/, "huge.pdf", /over the 20 MB/])
    await see(page, words);
  await tap(page, "Close");

  await byRole(page, "heading", "Documents").waitFor();
  const types = async () => (await documentsOf(api)).map(({ mimeType }) => mimeType).sort();
  await expect.poll(types).toEqual(["application/pdf", "image/png"]);
});
