import { daysBetween, detailTables, DISCLAIMER, mapCells, type Report, type Table } from "@tax-receipts/core";
import { type CellObject, utils, write } from "xlsx";

/** Excel counts days from here. */
const EXCEL_EPOCH = "1899-12-30";

/** A cell holds 32,767 characters, which the items of a very long receipt can pass. */
const MAX_CELL_LENGTH = 32_000;

const fitted = (text: string) =>
  text.length > MAX_CELL_LENGTH ? `${text.slice(0, MAX_CELL_LENGTH)}… (the PDF has the rest)` : text;

const number = (v: number, z?: string): CellObject => ({ t: "n", v, z });

/** Every cell is typed, so text can never become a formula. */
const CELLS = {
  text: (text: string): CellObject => ({ t: "s", v: fitted(text) }),
  number: (value: number) => number(value),
  date: (date: string) => number(daysBetween(EXCEL_EPOCH, date), "d mmm yyyy"),
  money: (cents: number) => number(cents / 100, '"$"#,##0.00'),
  percent: (percent: number) => number(percent / 100, "0%"),
};

function linesOf({ columns, rows, total }: Table) {
  const body = (total ? [...rows, total] : rows).map((row) => mapCells<CellObject | null>(columns, row, null, CELLS));
  return [columns.map(({ heading }) => CELLS.text(heading)), ...body];
}

function sheetOf(lines: (CellObject | null)[][], widths: number[]) {
  const sheet = utils.aoa_to_sheet(lines);
  sheet["!cols"] = widths.map((wch) => ({ wch }));
  return sheet;
}

/** Leaves room for a date or a heading in a spreadsheet's wider font. */
const widthsOf = ({ columns }: Table) => columns.map(({ heading, width }) => Math.max(width, heading.length + 1));

function summarySheet({ title, waiting, facts, summary }: Report) {
  const head = [
    [title],
    ...(waiting ? [[waiting]] : []),
    ...facts.map(({ name, value }) => [name, value]),
    [DISCLAIMER],
  ];
  const lines = [...head.map((texts) => texts.map(CELLS.text)), ...summary.flatMap((one) => [[], ...linesOf(one)])];
  return sheetOf(lines, [20, 70, 13, 13, 50]);
}

export function reportWorkbook(report: Report): Uint8Array {
  const book = utils.book_new();
  utils.book_append_sheet(book, summarySheet(report), "Summary");
  for (const table of detailTables(report)) {
    utils.book_append_sheet(book, sheetOf(linesOf(table), widthsOf(table)), table.title);
  }
  return new Uint8Array(write(book, { type: "array", bookType: "xlsx", bookSST: true }));
}
