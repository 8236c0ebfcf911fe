import words from "../../../../data/reading/items.json";
import type { Line } from "../text/lines";
import { madeOf, phrase } from "../text/words";
import type { MoneyEntry } from "./entries";

const MEASURE = new RegExp(phrase(words.weights), "i");
const isOnlyMeasure = madeOf(`${words.weights}, total, gross, net, parcel, package, shipping, item, in`);
const namesMeasure = (text: string) => MEASURE.test(text) && !/[\d@/]/.test(text) && isOnlyMeasure(text);

/** Without the figures that are weights or sizes: by their own label, or by the heading of their column. */
export function withoutMeasures(lines: Line[], entries: MoneyEntry[]): MoneyEntry[] {
  const priced = new Set(entries.map(({ line }) => line));
  // Only the last column matters, since that is where an entry's amount comes from.
  const headings = lines.flatMap((line, at) => {
    const cell = line.cells.at(-1);
    return cell && line.cells.length > 1 && !priced.has(line) && namesMeasure(cell.text)
      ? { cell, at, page: line.page }
      : [];
  });
  const heading = headings[0];
  return entries.filter(({ cell, line, at, labelCells }) => {
    if (/[$£€]/.test(cell.text)) return true;
    const isInColumn =
      heading?.page === line.page &&
      at > heading.at &&
      cell.left < heading.cell.right &&
      cell.right > heading.cell.left;
    return !isInColumn && !namesMeasure(labelCells.at(-1) ?? "");
  });
}
