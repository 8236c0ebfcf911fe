import type { CalendarDate } from "@tax-receipts/core";
import { AnalysisError } from "../analysis-error";
import { extractFields } from "./fields";
import type { TextBox } from "./geometry";
import type { Page } from "./pages";
import { buildRows } from "./rows";
import type { Reading, TextRow } from "./types";

function interpret(pages: TextBox[][], today: CalendarDate) {
  const placed = pages.flatMap((boxes, index) => buildRows(boxes, index + 1));
  const rows = placed.map(({ row }) => row);
  const { fields, doubtfulRows } = extractFields(rows, today);
  return { rows, fields, doubtful: doubtfulRows.flatMap((index) => placed[index] ?? []) };
}

const toText = (rows: TextRow[]) => rows.map((row) => row.cells.map((cell) => cell.text).join("  ")).join("\n");

/** Finds the fields. Rows that leave them in doubt get a closer look, which is kept if it settles more than it upsets. */
export async function interpretPages(pages: Page[], today: CalendarDate): Promise<Reading> {
  const first = interpret(
    pages.map((page) => page.boxes),
    today,
  );
  if (!/[\p{L}\p{N}]{3}/u.test(toText(first.rows))) throw new AnalysisError("no_text");

  const closer: TextBox[][] = [];
  for (const [index, page] of pages.entries()) {
    const doubtful = first.doubtful.flatMap(({ row, boxes }) => (row.page === index + 1 ? boxes : []));
    closer.push(doubtful.length > 0 && page.lookAgain ? await page.lookAgain(doubtful) : page.boxes);
  }
  const second = first.doubtful.length > 0 ? interpret(closer, today) : first;
  const { rows, fields } = second.fields.doubtfulFields.length < first.fields.doubtfulFields.length ? second : first;

  const unused = pages.flatMap((page, index) => buildRows(page.unusedLayer ?? [], index + 1).map(({ row }) => row));
  return { text: toText([...rows, ...unused]), pageCount: pages.length, fields };
}
