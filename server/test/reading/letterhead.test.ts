import sharp from "sharp";
import { expect, it } from "vitest";
import { makePdf, receiptScan } from "./draw";
import { useReader } from "./use-reader";

const { read } = useReader();
const letterhead = await receiptScan([["Lyrebird Stationers"], ["ABN 51 824 753 556"], ["Pens from $2.00"]]);

const BODY = ["TAX INVOICE", "Date: 14/08/2025", "Bill to: Sam Okafor", "Desk lamp      $55.00", "Total      $55.00"];

const invoice = (body: string[], pictureTop = 20, picture = letterhead) =>
  makePdf((pdf) => {
    pdf.addPage({ size: "A4", margin: 0 }).image(picture, 40, pictureTop, { width: 280 });
    body.forEach((line, index) => pdf.text(line, 40, 150 + 24 * index));
  });

it("takes the seller from a picture at the head of a text PDF", async () => {
  const { fields, layout } = await read(await invoice(BODY));
  expect(fields).toMatchObject({ merchant: "Lyrebird Stationers", abn: "51824753556", totalCents: 5500 });
  expect(layout.regions.merchant?.top).toBeCloseTo(36 / 842, 1);
});

it("reads light letters on a dark banner", async () => {
  const { fields } = await read(await invoice(BODY, 20, await sharp(letterhead).negate().toBuffer()));
  expect(fields).toMatchObject({ merchant: "Lyrebird Stationers", abn: "51824753556" });
});

it("leaves the picture unread when the text names the seller", async () => {
  const { fields, text } = await read(await invoice(["Quoll Lighting Pty Ltd", "ABN 53 004 085 616", ...BODY]));
  expect(fields.merchant).toMatch(/^Quoll Lighting/);
  expect(text).not.toContain("Lyrebird");
});

it("leaves a picture further down unread", async () => {
  expect((await read(await invoice(BODY, 600))).text).not.toContain("Lyrebird");
});
