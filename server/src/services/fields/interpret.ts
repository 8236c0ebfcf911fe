import type { CalendarDate, PageRange } from "@tax-receipts/core";
import { extractFields } from ".";
import { AnalysisError } from "../analysis-error";
import type { TextBox } from "../reading/geometry";
import type { OpenedFile, Page } from "../reading/pages";
import { buildRows, toText } from "../reading/rows";
import type { Reading } from "../reading/types";
import { locate } from "./locate";
import { findParts } from "./parts";
import type { Hints, ReceiptFields } from "./types";

/** A longer document with no total is probably not a receipt, and would take long to read twice. */
const MAX_PAGES_TO_START_OVER = 3;

type Attempt = ReturnType<typeof interpret>;

const rowsOf = (boxesByPage: TextBox[][]) => boxesByPage.flatMap((boxes, index) => buildRows(boxes, index + 1));

const unusedRows = (pages: Page[]) => rowsOf(pages.map((page) => page.unusedLayer ?? [])).map(({ row }) => row);

const totalOf = (fields: ReceiptFields) => fields.foreign?.totalCents ?? fields.totalCents;

/** An Australian seller's name with no ABN may be the customer's, under a letterhead that holds both. */
const namesSeller = ({ merchant, abn, foreign, doubtfulFields }: ReceiptFields) =>
  merchant !== null && !doubtfulFields.includes("merchant") && (abn !== null || foreign !== null);

function interpret(boxesByPage: TextBox[][], today: CalendarDate, hints: Hints, placed = rowsOf(boxesByPage)) {
  const rows = placed.map(({ row }) => row);
  const extraction = extractFields(rows, today, hints);
  const { fields } = extraction;
  const missing = [fields.merchant, fields.docDate, fields.gstCents, fields.abn].filter((field) => field === null);
  const troubles = fields.doubtfulFields.length + missing.length + (totalOf(fields) === null ? 2 : 0);
  return { ...extraction, boxesByPage, placed, rows, troubles };
}

/** Each page's text, with the rows that left a field in doubt read again. Null when there is nothing to try. */
async function lookCloser(pages: Page[], { fields, doubtfulRows, placed }: Attempt): Promise<TextBox[][] | null> {
  const startsOver = totalOf(fields) === null && pages.length <= MAX_PAGES_TO_START_OVER;
  const doubtful = doubtfulRows.flatMap((index) => placed[index] ?? []);
  const closer: TextBox[][] = [];
  for (const [index, page] of pages.entries()) {
    const indexes = doubtful.flatMap(({ row, boxes }) => (row.page === index + 1 ? boxes : []));
    if (page.startOver && startsOver) closer.push(await page.startOver());
    else closer.push(page.lookAgain && indexes.length > 0 ? await page.lookAgain(indexes) : page.boxes);
  }
  return closer.some((boxes, index) => boxes !== pages[index]!.boxes) ? closer : null;
}

/** Reads the pages, and then looks harder at what is left in doubt. A further look is kept unless it does worse. */
async function bestAttempt(pages: Page[], first: Attempt, today: CalendarDate, hints: Hints): Promise<Attempt> {
  const closer = await lookCloser(pages, first);
  const second = closer ? interpret(closer, today, hints) : first;
  const best = second.troubles <= first.troubles ? second : first;

  const letterhead = namesSeller(best.fields) ? undefined : await pages[0]!.readLetterhead?.();
  if (!letterhead?.length) return best;
  const headed = interpret(best.boxesByPage.with(0, [...letterhead, ...best.boxesByPage[0]!]), today, hints);
  // A price in a banner must not take the place of the text's own total.
  return headed.troubles <= best.troubles && totalOf(headed.fields) === totalOf(best.fields) ? headed : best;
}

/** Finds the fields of a file's first invoice, and the pages of any others. */
export async function interpretFile(file: OpenedFile, today: CalendarDate, hints: Hints = {}): Promise<Reading> {
  const placedByPage = file.pages.map((page, index) => buildRows(page.boxes, index + 1));
  const rowsByPage = placedByPage.map((placed) => placed.map(({ row }) => row));
  if (!/[\p{L}\p{N}]{3}/u.test(toText(rowsByPage.flat()))) throw new AnalysisError("no_text");

  const parts: PageRange[] = file.isWhole && rowsByPage.length > 1 ? findParts(rowsByPage, today) : [];
  const pages = file.pages.slice(0, parts[0]?.last);
  const boxesByPage = pages.map((page) => page.boxes);
  const first = interpret(boxesByPage, today, hints, placedByPage.slice(0, pages.length).flat());
  const best = await bestAttempt(pages, first, today, hints);

  return {
    text: toText([...best.rows, ...unusedRows(pages)]),
    pageCount: pages.length,
    fields: best.fields,
    layout: locate(pages, best.boxesByPage, best.placed, best),
    laterParts: parts.slice(1),
    laterText: toText([...rowsByPage.slice(pages.length).flat(), ...unusedRows(file.pages.slice(pages.length))]),
  };
}
