import type { CalendarDate } from "@tax-receipts/core";
import { AnalysisError } from "../analysis-error";
import { extractFields } from ".";
import type { TextBox } from "../reading/geometry";
import type { Page } from "../reading/pages";
import { buildRows, type PlacedRow } from "../reading/rows";
import type { Reading } from "../reading/types";
import type { Hints, ReceiptFields } from "./types";

/** A longer document with no total is probably not a receipt, and would take long to read twice. */
const MAX_PAGES_TO_START_OVER = 3;

const rowsOf = (pages: TextBox[][]) => pages.flatMap((boxes, index) => buildRows(boxes, index + 1));

const toText = (rows: PlacedRow[]) => rows.map(({ row }) => row.cells.map((cell) => cell.text).join("  ")).join("\n");

const lacksTotal = (fields: ReceiptFields) => fields.totalCents === null && !fields.foreign;

function interpret(pages: TextBox[][], today: CalendarDate, hints?: Hints) {
  const rows = rowsOf(pages);
  const { fields, doubtfulRows } = extractFields(
    rows.map(({ row }) => row),
    today,
    hints,
  );
  const missing = [fields.merchant, fields.docDate, fields.gstCents, fields.abn].filter((field) => field === null);
  const troubles = fields.doubtfulFields.length + missing.length + (lacksTotal(fields) ? 2 : 0);
  return { rows, fields, troubles, doubtful: doubtfulRows.flatMap((index) => rows[index] ?? []) };
}

/** Finds the fields. Rows that leave them in doubt get a closer look, which is kept unless it does worse. */
export async function interpretPages(pages: Page[], today: CalendarDate, hints?: Hints): Promise<Reading> {
  const first = interpret(
    pages.map((page) => page.boxes),
    today,
    hints,
  );
  if (!/[\p{L}\p{N}]{3}/u.test(toText(first.rows))) throw new AnalysisError("no_text");

  const startsOver = lacksTotal(first.fields) && pages.length <= MAX_PAGES_TO_START_OVER;
  const closer: TextBox[][] = [];
  for (const [index, page] of pages.entries()) {
    const doubtful = first.doubtful.flatMap((placed) => (placed.row.page === index + 1 ? placed.boxes : []));
    if (page.startOver && startsOver) closer.push(await page.startOver());
    else closer.push(page.lookAgain && doubtful.length > 0 ? await page.lookAgain(doubtful) : page.boxes);
  }
  const second = closer.every((boxes, index) => boxes === pages[index]!.boxes)
    ? first
    : interpret(closer, today, hints);
  const { rows, fields } = second.troubles <= first.troubles ? second : first;

  const unused = rowsOf(pages.map((page) => page.unusedLayer ?? []));
  return { text: toText([...rows, ...unused]), pageCount: pages.length, fields };
}
