// Makes a report's tables, and reads their cells.
import type { Cell, Column, Table } from "../schemas/report";

export interface Field<Item> extends Column {
  read(item: Item): Cell | undefined;
  isSummed?: boolean;
}

const fieldOf =
  (kind: Column["kind"], usualWidth: number) =>
  <Item>(heading: string, read: Field<Item>["read"], options?: Partial<Field<Item>>): Field<Item> => ({
    heading,
    kind,
    width: usualWidth,
    read,
    ...options,
  });

export const field = {
  text: fieldOf("text", 25),
  date: fieldOf("date", 13),
  money: fieldOf("money", 13),
  percent: fieldOf("percent", 9),
  number: fieldOf("number", 10),
};

export const SUMMED = { isSummed: true };
export const DETAIL = { below: "detail", width: 50 } as const;
export const WARNING = { below: "warning", width: 50 } as const;

function totalOf<Item>(fields: Field<Item>[], rows: Cell[][]): Cell[] | null {
  if (!fields.some(({ isSummed }) => isSummed)) return null;
  // Rounded, since tenths of an hour or a kilometre do not add up exactly.
  const sumOf = (index: number) => Math.round(rows.reduce((sum, row) => sum + Number(row[index]), 0) * 100) / 100;
  const labelIndex = fields.findIndex(({ kind }) => kind === "text");
  return fields.map(({ isSummed }, index) => (isSummed ? sumOf(index) : index === labelIndex ? "Total" : null));
}

/** A title also names a sheet, so it has 31 characters at most. */
export function tableOf<Item>(title: string, items: readonly Item[], fields: Field<Item>[]): Table {
  const blankless = (cell: Cell | undefined) => (cell === undefined || cell === "" ? null : cell);
  const rows = items.map((item) => fields.map(({ read }) => blankless(read(item))));
  const columns = fields.map(({ heading, kind, width, below }) => ({ heading, kind, width, below }));
  return { title, columns, rows, total: totalOf(fields, rows) };
}

/** Gives a row with each cell put through `convert`, and `blank` for an empty one. */
export const mapCells = <T>(
  columns: Column[],
  row: Cell[],
  blank: T,
  convert: Record<Column["kind"], (cell: never) => T>,
) => columns.map(({ kind }, index) => (row[index] === null ? blank : convert[kind](row[index] as never)));

/** Joins those that have something to say. */
export const sentences = (parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(" ");
