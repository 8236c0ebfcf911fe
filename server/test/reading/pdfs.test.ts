import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { addDocket, makePdf, receiptPdf, receiptPhoto, receiptRows, receiptScan, SAMPLE } from "./draw";
import { useReader } from "./use-reader";

const { read, preview } = useReader();
const rows = receiptRows();
const scan = await receiptScan();

function addPicture(pdf: PDFKit.PDFDocument, picture: Buffer) {
  return pdf.addPage({ size: "A4", margin: 0 }).image(picture, 0, 0, { fit: [595, 800] });
}

/** Edits the table that says which character each glyph is, leaving the page to look the same. */
async function withCharacterMap(change: (code: number) => number) {
  const pdf = (await receiptPdf(rows, { compress: false })).toString("latin1");
  const changeCode = (hex: string) => change(parseInt(hex, 16)).toString(16).padStart(4, "0");
  const changeList = (list: string) => list.replace(/[0-9a-f]{4}/g, changeCode);
  return Buffer.from(pdf.replace(/\[<0000>[^\]]+\]/, changeList), "latin1");
}

describe("a PDF", () => {
  it.each(
    Object.entries({
      "with a text layer": () => receiptPdf(),
      "with only an owner's password": () => receiptPdf(rows, { ownerPassword: "no-copying" }),
      "with bytes before its header": async () => Buffer.concat([Buffer.from("\r\n\r\n"), await receiptPdf()]),
      "on a rotated page": () =>
        makePdf((pdf) => {
          addDocket(pdf, rows);
          Object.assign(pdf.page.dictionary.data, { Rotate: 90 });
        }),
      "drawn sideways and out of order": () =>
        makePdf((pdf) => {
          pdf.addPage({ size: [600, 600], margin: 0 }).rotate(90, { origin: [300, 300] });
          for (const column of [1, 0]) {
            rows.forEach((row, index) => pdf.text(row[column] ?? "", 40 + 400 * column, 40 + 20 * index));
          }
        }),
      "with a note up its margin": () =>
        makePdf((pdf) => {
          addDocket(pdf, rows);
          pdf.rotate(-90, { origin: [2, 150] }).text("Keep this copy for tax", 2, 150, { lineBreak: false });
        }),
      "whose text is private-use symbols": () => withCharacterMap((code) => 0xe000 + code),
      "whose text is the wrong letters": () => withCharacterMap((code) => 65 + ((code * 7) % 26)),
      "of a scan with a scanner's footer": () =>
        makePdf((pdf) => addPicture(pdf, scan).text("Scanned for you with the Pocket Scanner app", 20, 810)),
      "of a scan with another program's hidden misreading": () =>
        makePdf((pdf) => addPicture(pdf, scan).addContent("3 Tr").text("TOTAL $37.45", 20, 400)),
    }),
  )("%s", async (_name, make) => {
    const { fields, text } = await read(await make());
    expect(fields).toMatchObject(SAMPLE);
    expect(text).toMatch(/^Leather gloves +\$24\.50$/m);
  });

  // The recogniser has none of these accents and no Greek, so they can only have come from the layer.
  it.each(["Größere Geräte müssen geprüft zurückgeschickt werden", "Ευχαριστούμε για την προτίμησή σας"])(
    "keeps the layer of a page with no amount and no English: %s",
    async (line) => {
      expect((await read(await receiptPdf([[line]]))).text.replaceAll("\n", " ")).toBe(line);
    },
  );

  it("joins photos of one receipt, each turned its own way", async () => {
    const photos = [await receiptPhoto(rows.slice(0, 7)), await receiptPhoto(rows.slice(7), { tilt: 183 })];
    const reading = await read(await makePdf((pdf) => photos.forEach((photo) => addPicture(pdf, photo))));
    expect(reading).toMatchObject({ pageCount: 2, fields: SAMPLE });
  });

  it("gives filled form fields and text that cannot be seen", async () => {
    const { text } = await read(
      await makePdf((pdf) => {
        addDocket(pdf, rows);
        pdf.fillColor("white").text("White on white", 14, 2);
        pdf.font("Helvetica").initForm().formText("buyer", 14, 190, 200, 16, { value: "Typed in a form" });
      }),
    );
    expect(text).toContain("White on white");
    expect(text).toContain("Typed in a form");
  });

  it("previews the page that is asked for, in its own colours", async () => {
    const bytes = await makePdf((pdf) => {
      addDocket(pdf, rows);
      pdf
        .addPage({ size: [100, 200] })
        .rect(0, 0, 100, 200)
        .fill("red");
    });
    const page = sharp(await preview(bytes, { page: 2, width: 300 }));
    expect(await page.metadata()).toMatchObject({ format: "jpeg", width: 300, height: 600 });
    expect((await page.stats()).dominant).toEqual({ r: 248, g: 8, b: 8 });
  });

  const withPages = (count: number) => makePdf((pdf) => Array.from({ length: count }, () => addDocket(pdf, rows)));

  it("may have 100 pages", async () => {
    expect((await read(await withPages(100))).pageCount).toBe(100);
  });

  it.each([
    ["with a password", "pdf_locked", () => receiptPdf(rows, { userPassword: "secret" })],
    ["that is cut off", "file_broken", async () => (await receiptPdf()).subarray(0, 1500)],
    ["that is blank", "no_text", () => makePdf((pdf) => pdf.addPage())],
    ["with 101 pages", "too_many_pages", () => withPages(101)],
  ])("%s fails as %s", async (_name, code, make) => {
    await expect(read(await make())).rejects.toMatchObject({ code });
  });
});
