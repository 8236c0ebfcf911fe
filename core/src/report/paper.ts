// A report as it is laid out on a page, for both ways of making the PDF.
import { formatDate } from "../dates";
import { formatMoney } from "../money";
import type { Cell, Column, Report, Table } from "../schemas/report";
import { mapCells } from "./tables";

export interface PaperTable {
  title: string;
  /** `share` is of the page's width. */
  columns: { heading: string; share: number; isFigure: boolean; wraps: boolean }[];
  rows: { cells: string[]; below: { text: string; isWarning: boolean }[] }[];
  total: string[] | null;
}

const PRINTED = {
  text: String,
  number: String,
  date: formatDate,
  money: formatMoney,
  percent: (percent: number) => `${percent}%`,
};

function onPaper({ title, columns, rows, total }: Table): PaperTable {
  const across = columns.filter(({ below }) => !below);
  const fullWidth = across.reduce((sum, { width }) => sum + width, 0);
  const cellsOf = (row: Cell[]) => mapCells<string>(columns, row, "", PRINTED).filter((_, at) => !columns[at]?.below);
  const belowOf = (row: Cell[]) =>
    columns.flatMap(({ heading, below }, at) =>
      below && row[at] !== null ? { text: `${heading}: ${row[at]}`, isWarning: below === "warning" } : [],
    );
  const columnOf = ({ heading, kind, width }: Column) => ({
    heading,
    share: width / fullWidth,
    isFigure: kind !== "text" && kind !== "date",
    wraps: kind === "text",
  });
  return {
    title,
    columns: across.map(columnOf),
    rows: rows.map((row) => ({ cells: cellsOf(row), below: belowOf(row) })),
    total: total && cellsOf(total),
  };
}

/** What follows the summary, in order. */
export const detailTables = ({ claims, business, income, schedules }: Report) => [
  claims,
  ...[business, income].filter(({ rows }) => rows.length > 0),
  ...schedules,
];

export const paperTables = (report: Report) => [...report.summary, ...detailTables(report)].map(onPaper);
