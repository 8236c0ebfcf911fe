import { readFile } from "node:fs/promises";
import { detectMimeType } from "@tax-receipts/core";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { receiptPhoto, receiptRows, receiptScan, SAMPLE } from "./draw";
import { useReader } from "./use-reader";

const { read, preview } = useReader();
const scan = await receiptScan();
const photo = await receiptPhoto();

/** Black print on nothing at all. */
const inkOnly = async () => {
  const { width, height } = await sharp(scan).metadata();
  return sharp({ create: { width, height, channels: 3, background: "black" } })
    .joinChannel(await sharp(scan).negate().toColourspace("b-w").toBuffer())
    .png()
    .toBuffer();
};

describe("a picture of a receipt", () => {
  it.each(
    Object.entries({
      "a clean scan": () => scan,
      "a photo in shadow": () => photo,
      "a HEIC photo": () => readFile(new URL("./receipt.heic", import.meta.url)),
      "tilted by 20 degrees": () => receiptPhoto(undefined, { tilt: -20 }),
      "tilted by 45 degrees": () => receiptPhoto(undefined, { tilt: 45 }),
      "turned right": () => sharp(photo).rotate(90).toBuffer(),
      "turned left": () => sharp(photo).rotate(270).toBuffer(),
      "upside down": () => sharp(photo).rotate(180).toBuffer(),
      "turned, with EXIF": () => sharp(photo).rotate(270).withMetadata({ orientation: 6 }).toBuffer(),
      "mirrored, with EXIF": () => sharp(photo).flop().withMetadata({ orientation: 2 }).toBuffer(),
      faded: () => sharp(scan).linear(0.15, 190).blur(1).jpeg().toBuffer(),
      blurred: () => sharp(photo).blur(3).toBuffer(),
      "light on dark": () => sharp(scan).negate().toBuffer(),
      transparent: inkOnly,
      CMYK: () => sharp(scan).toColourspace("cmyk").jpeg().toBuffer(),
      "16-bit": () => sharp(scan).toColourspace("rgb16").png().toBuffer(),
      "small in a 48 MP frame": async () =>
        sharp(await sharp(photo).resize(750).toBuffer())
          .extend({ left: 4250, right: 3000, top: 2000, bottom: 3000, background: "#6b5440" })
          .jpeg({ optimiseCoding: false })
          .toBuffer(),
    }),
  )("%s", async (_name, make) => {
    const { fields, text, pageCount } = await read(await make());
    expect(fields).toMatchObject(SAMPLE);
    expect(text).toMatch(/^Leather gloves +\$24\.50$/m);
    expect(pageCount).toBe(1);
  });

  it("reads every line of a very long docket", async () => {
    const items = Array.from({ length: 200 }, (_, index) => ["Timber screws", 1000 + 7 * index] as [string, number]);
    const { fields } = await read(await receiptScan(receiptRows({ items }), 640));
    expect(fields.lineItems.map((item) => item.amountCents)).toEqual(items.map(([, cents]) => cents));
  });

  it("previews upright, without enlarging", async () => {
    const turned = await sharp(photo).rotate(270).withMetadata({ orientation: 6 }).toBuffer();
    const small = await preview(turned, { page: 1, width: 300 });
    expect(detectMimeType(small)).toBe("image/jpeg");
    expect(await sharp(small).metadata()).toMatchObject({ width: 300, height: 400 });
    expect(await sharp(await preview(scan, { page: 1, width: 1600 })).metadata()).toMatchObject({ width: 800 });
  });
});

describe("a picture that cannot be read", () => {
  const blank = (width: number, height: number) => sharp({ create: { width, height, channels: 3, background: "tan" } });

  it.each([
    ["a cut-off JPEG", "file_broken", () => photo.subarray(0, photo.length / 2)],
    ["a cut-off PNG", "file_broken", () => scan.subarray(0, scan.length / 2)],
    [
      "a cut-off HEIC",
      "file_broken",
      async () => (await readFile(new URL("./receipt.heic", import.meta.url))).subarray(0, 2000),
    ],
    ["a blank wall", "no_text", () => blank(1200, 900).jpeg().toBuffer()],
    ["one pixel", "no_text", () => blank(1, 1).png().toBuffer()],
    ["a thin strip", "no_text", () => blank(2, 30_000).png().toBuffer()],
    ["144 MP", "too_many_pixels", () => blank(12_000, 12_000).jpeg({ optimiseCoding: false }).toBuffer()],
  ])("%s fails as %s", async (_name, code, make) => {
    await expect(read(await make())).rejects.toMatchObject({ code });
  });
});
