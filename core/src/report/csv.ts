import { plainAmount } from "../money";
import type { Report } from "../schemas/report";
import { AMOUNT } from "./claims";
import { mapCells } from "./tables";

/** Excel reads a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = "\ufeff";

/** A spreadsheet runs text that starts like a formula, even in quotes, unless an apostrophe comes first. */
const quoted = (text: string) => `"${text.replace(/^(?=\s*[=+\-@＝＋－＠])/, "'").replaceAll('"', '""')}"`;

const WRITTEN = { text: quoted, number: String, date: String, money: plainAmount, percent: (n: number) => `${n}%` };

/**
 * One row a claim and no total, so that the Amount column sums to the year's deductions. Business costs and income have
 * columns of their own. A CSV has no head, so each row says what the report's head does.
 */
export function reportCsv({ claims, business, income, waiting, facts }: Report): string {
  const { columns } = claims;
  const amountIndex = columns.findIndex(({ heading }) => heading === AMOUNT);
  const apart = [business, income];
  const head = [{ name: "Still waiting", value: waiting ?? "" }, ...facts];
  const headCells = head.map(({ value }) => quoted(value));

  const lines = [claims, ...apart].flatMap((table) =>
    table.rows.map((row) => {
      const cells = mapCells<string>(columns, row, "", WRITTEN);
      const amounts = apart.map((other) => (other === table ? cells[amountIndex] : ""));
      if (table !== claims) cells[amountIndex] = "";
      return [...cells, ...amounts, ...headCells];
    }),
  );
  const headings = [
    ...columns.map(({ heading }) => heading),
    ...apart.map(({ title }) => title),
    ...head.map(({ name }) => name),
  ];
  return BYTE_ORDER_MARK + [headings.map(quoted), ...lines].map((cells) => `${cells.join(",")}\r\n`).join("");
}
