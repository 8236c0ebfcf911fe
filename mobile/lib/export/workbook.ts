import { daysBetween, DISCLAIMER, mapCells, type Report, type Table } from "@tax-receipts/core";
import { type CellObject, utils, write } from "xlsx";

/** Excel counts days from here. */
const EXCEL_EPOCH = "1899-12-30";

const number = (v: number, z: string): CellObject => ({ t: "n", v, z });

/** Every cell is typed, so text can never become a formula. */
const CELLS = {
  text: (v: string): CellObject => ({ t: "s", v }),
  count: (count: number) => number(count, "0"),
  date: (date: string) => number(daysBetween(EXCEL_EPOCH, date), "d mmm yyyy"),
  money: (cents: number) => number(cents / 100, '"$"#,##0.00'),
  percent: (percent: number) => number(percent / 100, "0%"),
};

function sheetOf(table: Table, above: string[][] = []) {
  const body = [...table.rows, table.total].map((row) => mapCells<CellObject | null>(table, row, null, CELLS));
  const sheet = utils.aoa_to_sheet([...above, table.columns.map(({ heading }) => heading), ...body]);
  sheet["!cols"] = table.columns.map(({ width }) => ({ wch: width }));
  return sheet;
}

export function reportWorkbook({ title, summary, claims }: Report): Uint8Array {
  const book = utils.book_new();
  utils.book_append_sheet(book, sheetOf(summary, [[title], [DISCLAIMER], []]), summary.title);
  utils.book_append_sheet(book, sheetOf(claims), claims.title);
  return new Uint8Array(write(book, { type: "array", bookType: "xlsx", bookSST: true }));
}
