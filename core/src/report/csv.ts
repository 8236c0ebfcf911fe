import { plainAmount } from "../money";
import { mapCells, type Report } from "./tables";

/** Excel reads a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = "\ufeff";

/** A spreadsheet runs text that starts like a formula, even in quotes, unless an apostrophe comes first. */
const quoted = (text: string) => `"${text.replace(/^(?=\s*[=+\-@＝＋－＠])/, "'").replaceAll('"', '""')}"`;

/** One row a claim and no total, so that the Amount column can be summed. */
export function reportCsv({ claims }: Report): string {
  const convert = { text: quoted, count: String, date: String, money: plainAmount, percent: (n: number) => `${n}%` };
  const lines = [
    claims.columns.map(({ heading }) => quoted(heading)),
    ...claims.rows.map((row) => mapCells<string>(claims, row, "", convert)),
  ];
  return BYTE_ORDER_MARK + lines.map((cells) => `${cells.join(",")}\r\n`).join("");
}
