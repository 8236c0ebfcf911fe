// Under Metro, the ES build finds a tslib with no default export, and throws as it loads.
import { PDFDocument } from "pdf-lib/cjs";

/** The width of A4, in points. */
const PAGE_WIDTH = 595;

/** One PDF with a page for each JPEG. The pictures go in as they are, with no second compression. */
export async function joinPages(jpegs: Uint8Array[]) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const jpeg of jpegs) {
    // pdf-lib reads from the start of the buffer, whatever the array's offset, so it gets a copy.
    const image = await pdf.embedJpg(new Uint8Array(jpeg));
    const size = image.scale(PAGE_WIDTH / image.width);
    pdf.addPage([size.width, size.height]).drawImage(image, size);
  }
  return pdf.save();
}
