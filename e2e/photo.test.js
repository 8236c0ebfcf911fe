// What the phone makes of a photo, with no browser.
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { copySize, inspectPhoto } from "../mobile/lib/capture/photo/index.ts";
import { receiptPhoto, receiptScan } from "../server/test/reading/draw.ts";

const WHOLE = { left: 0, top: 0, right: 1, bottom: 1 };
const PAPER = { left: 0.2, top: 0.25, right: 0.8, bottom: 0.65 };

async function inspect(picture) {
  const photo = sharp(await picture.jpeg().toBuffer());
  const small = photo.resize(copySize(await photo.metadata())).ensureAlpha();
  const { data, info } = await small.raw().toBuffer({ resolveWithObject: true });
  return inspectPhoto({ data, ...info });
}

/** A receipt that lies at `PAPER`, under whatever the SVG draws. */
async function onTable(background, svg = "") {
  const paper = await sharp(await receiptScan())
    .resize(900, 800, { fit: "fill" })
    .linear(0.9, 0)
    .toBuffer();
  const over = Buffer.from(`<svg width="1500" height="2000">${svg}</svg>`);
  const table = sharp({ create: { width: 1500, height: 2000, channels: 3, background } });
  return table.composite([{ input: paper, left: 300, top: 500 }, { input: over }]);
}

describe("the crop", () => {
  test.each([
    ["a dark table", "#222"],
    ["a pale wooden table", "#d8b884"],
    [
      "a table, with a hard shadow over the prices",
      "#6b5440",
      '<rect x="900" width="600" height="2000" opacity="0.6"/>',
    ],
    [
      "a table, with a fold above the last line",
      "#333",
      '<rect x="300" y="1135" width="900" height="14" fill="white"/>',
    ],
  ])("starts just outside a receipt on %s", async (_, table, over) => {
    const { crop, flaw } = await inspect(await onTable(table, over));
    const gaps = [PAPER.left - crop.left, PAPER.top - crop.top, crop.right - PAPER.right, crop.bottom - PAPER.bottom];
    expect(Math.min(...gaps)).toBeGreaterThan(-0.01);
    expect(Math.max(...gaps)).toBeLessThan(0.04);
    expect(flaw).toBeNull();
  });

  test("stays whole on a table of the paper's own colour, and when there is no print", async () => {
    expect((await inspect(await onTable("#e5e5e5"))).crop).toEqual(WHOLE);
    const blank = await onTable("#222", '<rect x="300" y="500" width="900" height="800" fill="white"/>');
    expect((await inspect(blank)).crop).toEqual(WHOLE);
  });
});

test.each([
  [null, "tilted and half in shadow", (photo) => photo],
  [null, "dim", (photo) => photo.linear(0.35, 0)],
  ["dark", "nearly black", (photo) => photo.linear(0.05, 0)],
  ["blurred", "out of focus", (photo) => photo.blur(14)],
  ["cutOff", "cut down the side", (photo) => photo.extract({ left: 0, top: 0, width: 600, height: 2000 })],
  ["runsOn", "missing its total", (photo) => photo.extract({ left: 0, top: 0, width: 1500, height: 1000 })],
])("the flaw is %s in a photo that is %s", async (flaw, _, spoil) => {
  expect((await inspect(spoil(sharp(await receiptPhoto())))).flaw).toBe(flaw);
});
