import { sydneyDate } from "@tax-receipts/core";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { addDocket, makePdf, receiptPdf, receiptPhoto, receiptRows } from "../reading/draw";
import { printed } from "../support/invoices";
import { useServer } from "../support/server";

const server = useServer();
const rows = receiptRows({ date: printed(sydneyDate()) });

const rotatedPdf = () =>
  makePdf((pdf) => {
    addDocket(pdf, rows);
    Object.assign(pdf.page.dictionary.data, { Rotate: 90 });
  });

/** Stored sideways with a note of how to turn it, as phones do. */
const withOrientation = async (orientation, turn) =>
  (await turn(sharp(await receiptPhoto(rows))).withMetadata({ orientation })).jpeg().toBuffer();

/** Paints over the regions of a preview, and reads what is left. */
async function textOutside(preview, regions) {
  const { width, height } = await sharp(preview).metadata();
  const patches = regions.map(
    (region) =>
      `<rect x="${region.left * width}" y="${region.top * height}" width="${region.width * width}" height="${region.height * height}" fill="#ccc"/>`,
  );
  const paint = Buffer.from(`<svg width="${width}" height="${height}">${patches.join("")}</svg>`);
  const bytes = await sharp(preview)
    .composite([{ input: paint }])
    .png()
    .toBuffer();
  return (await server.context().reader.read({ bytes, mimeType: "image/png" }, sydneyDate())).text;
}

describe("a value is found in the preview where it was read", () => {
  test.each(
    Object.entries({
      "in a text PDF": () => receiptPdf(rows),
      "on a rotated page": rotatedPdf,
      "in a tilted photo": () => receiptPhoto(rows, { tilt: 17, fill: 0.7 }),
      "in an upside-down photo": () => receiptPhoto(rows, { tilt: 184 }),
      "in a photo stored sideways": () => withOrientation(6, (photo) => photo.rotate(-90)),
      "in a photo stored mirrored": () => withOrientation(2, (photo) => photo.flop()),
    }),
  )("%s", async (_name, make) => {
    const user = await server.newUser();
    const bytes = await make();
    const { id, evidence, lineItems, previewUrl } = await user.analyse(bytes);
    const { bytes: preview } = await user.call("GET", previewUrl);

    const rest = await textOutside(preview, [evidence.regions.totalCents, evidence.lines[lineItems[1].id]]);
    // The total is printed twice, the second time as the payment.
    expect(rest.match(/\d+\.\d\d/g)).toEqual(["18.95", "44.00", "7.95", "87.45"]);
    expect(evidence.regions.docDate.top).toBeLessThan(evidence.regions.totalCents.top);
    expect((await user.download(id)).equals(bytes)).toBe(true);
  });
});

test("a preview is trimmed to the paper, and the whole picture can still be had", async () => {
  const user = await server.newUser();
  const { previewUrl } = await user.analyse(await receiptPhoto(rows, { tilt: 12, fill: 0.6 }));
  const brightness = async (url) => (await sharp((await user.call("GET", url)).bytes).stats()).channels[2].mean;
  expect(await brightness(previewUrl)).toBeGreaterThan(170);
  expect(await brightness(`${previewUrl}&upright=false`)).toBeLessThan(120);
});

test("none of it is synced", async () => {
  const user = await server.newUser();
  await user.analyse(await receiptPdf(rows));
  expect(JSON.stringify(await user.documents())).not.toMatch(/evidence|regions|frames/);
});
