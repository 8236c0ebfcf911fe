// The one description of an export. Each format only draws these tables.
import { formatAbn } from "../checksums";
import { RETURN_LABELS, totalsByCategory } from "../year/labels";
import { formatDate } from "../dates";
import { fyLabel } from "../financial-year";
import { formatMoney, sumCents } from "../money";
import type { ClaimRow } from "../schemas/review";

/** Money is in cents, and a date is `YYYY-MM-DD`. */
export type CellKind = "text" | "date" | "money" | "percent" | "count";
export type Cell = string | number | null;

export interface Column {
  heading: string;
  kind: CellKind;
  /** In characters, roughly. */
  width: number;
}

export interface Table {
  title: string;
  columns: Column[];
  rows: Cell[][];
  total: Cell[];
}

export interface Report {
  title: string;
  summary: Table;
  claims: Table;
}

const column = (heading: string, kind: CellKind, width: number): Column => ({ heading, kind, width });

const describe = ({ description, depreciated }: ClaimRow) =>
  depreciated ? `${description} (decline in value)`.trim() : description;

export function buildReport(fy: number, rows: ClaimRow[]): Report {
  const totalCents = sumCents(rows.map((row) => row.deductibleCents));
  return {
    title: `Deductions ${fyLabel(fy)}`,
    summary: {
      title: "Summary",
      columns: [
        column("Label", "text", 7),
        column("Heading in myTax", "text", 54),
        column("Claims", "count", 8),
        column("Amount", "money", 14),
      ],
      rows: totalsByCategory(rows).map(({ category, count, cents }) => {
        const { label, heading } = RETURN_LABELS[category];
        return [label, heading, count, cents];
      }),
      total: ["Total", null, rows.length, totalCents],
    },
    claims: {
      title: "Claims",
      columns: [
        column("Label", "text", 7),
        column("Date", "date", 13),
        column("Merchant", "text", 25),
        column("ABN", "text", 16),
        column("Bought", "text", 28),
        column("Receipt total", "money", 13),
        column("Base amount", "money", 13),
        column("Work use", "percent", 9),
        column("Amount", "money", 14),
      ],
      rows: rows.map((row) => [
        RETURN_LABELS[row.category].label,
        row.date,
        row.merchant,
        // Spaced, so that no spreadsheet takes it for a number.
        row.abn && formatAbn(row.abn),
        describe(row),
        row.totalCents,
        row.baseCents,
        row.workUsePct,
        row.deductibleCents,
      ]),
      total: ["Total", ...Array<null>(7).fill(null), totalCents],
    },
  };
}

export const isFigure = ({ kind }: Column) => kind !== "text" && kind !== "date";

/** Gives a row with each cell put through `convert`, and `blank` for an empty one. */
export const mapCells = <T>(table: Table, row: Cell[], blank: T, convert: Record<CellKind, (cell: never) => T>) =>
  table.columns.map(({ kind }, index) => (row[index] === null ? blank : convert[kind](row[index] as never)));

/** A row as it reads on paper. */
export const printedRow = (table: Table, row: Cell[]) =>
  mapCells<string>(table, row, "", {
    text: String,
    count: String,
    date: formatDate,
    money: formatMoney,
    percent: (percent) => `${percent}%`,
  });
