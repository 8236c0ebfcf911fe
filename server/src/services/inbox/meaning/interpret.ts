// Reads a letter from its transcript. Its PDF is evidence only.
import type { CalendarDate } from "@tax-receipts/core";
import { extractFields } from "../../fields";
import { locate } from "../../fields/locate";
import type { Extraction } from "../../fields/types";
import type { TextBox } from "../../reading/geometry";
import { type PlacedRow, toText } from "../../reading/rows";
import type { Reading } from "../../reading/types";
import { SHEET } from "../body/typeset";
import type { Transcript } from "./letter";

function placeRows({ rows, pageCount }: Transcript) {
  const boxesByPage = Array.from({ length: pageCount }, (): TextBox[] => []);
  const share = (points: number) => points / SHEET.textWidth;
  const placed = rows.map(({ page, cells }): PlacedRow => {
    const boxes = cells.map(({ text, left, top, width, height }) => {
      const box = { x: left + width / 2, y: top + height / 2, width, height, angle: 0, text, confidence: 1 };
      return boxesByPage[page - 1]!.push(box) - 1;
    });
    const read = cells.map(({ text, left, width, height }) => ({
      text,
      left: share(left - SHEET.margin),
      right: share(left + width - SHEET.margin),
      height: share(height),
      confidence: 1,
    }));
    const top = share(cells[0]!.top - SHEET.margin);
    return { row: { page, top, cells: read }, boxes, boxesByCell: boxes.map((box) => [box]) };
  });
  return { placed, boxesByPage };
}

/** The letterhead and the ABN are the payment service's. */
const withPayee = ({ fields, sources, runnersUp, ...rest }: Extraction, merchant: string): Extraction => ({
  ...rest,
  fields: {
    ...fields,
    merchant,
    abn: null,
    doubtfulFields: fields.doubtfulFields.filter((name) => name !== "merchant"),
  },
  sources: { ...sources, merchant: null },
  runnersUp: { ...runnersUp, merchant: null },
});

export function interpretTranscript(transcript: Transcript, today: CalendarDate): Reading {
  const { header, payee, isPartial, pageCount } = transcript;
  const { placed, boxesByPage } = placeRows(transcript);
  const rows = placed.map(({ row }) => row);
  const read = extractFields(rows, today, { mail: header });
  const extraction = payee && payee !== read.fields.merchant ? withPayee(read, payee) : read;

  const { fields } = extraction;
  const isUnsure = isPartial && (fields.totalCents !== null || fields.foreign !== null);
  const pages = boxesByPage.map((boxes) => ({ boxes, size: SHEET }));
  return {
    // The subject often is all that says what kind of mail this is.
    text: `Subject: ${header.subject}\n${toText(rows)}`,
    pageCount,
    fields: isUnsure ? { ...fields, doubtfulFields: [...fields.doubtfulFields, "totalCents"] } : fields,
    layout: locate(pages, boxesByPage, placed, extraction),
    laterParts: [],
    laterText: "",
  };
}
