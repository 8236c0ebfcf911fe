import type { Line } from "../text/lines";
import { best } from "../text/words";
import { findEntries, sizeOf, type MoneyEntry } from "./entries";
import { itemSums, type Charge } from "./item-sums";
import { withoutMeasures } from "./measures";
import { withSettledRoles } from "./roles";
import { findTotal, type Total } from "./total";

export interface Sums {
  entries: MoneyEntry[];
  total: Total | null;
  /** Those that add up to the total or, failing that, those printed above it. */
  charges: Charge[];
}

function reconcile(lines: Line[], entries: MoneyEntry[]): Sums {
  const items = itemSums(lines, entries);
  const total = findTotal(entries, items);
  return { entries, total, charges: total?.charges ?? items.listed };
}

/** The entry with a leading 5 taken for a dollar sign, or whole dollars for a lost decimal point. */
function mended(entry: MoneyEntry): MoneyEntry {
  const [cents] = entry.alternatives;
  if (!cents || !(String(sizeOf(entry)).startsWith("5") || cents * 100 === entry.cents)) return entry;
  return { ...entry, cents, columns: entry.columns.with(-1, cents), alternatives: [entry.cents] };
}

/**
 * The receipt's amounts, read so that they add up best. In some type every "$" reads as a 5, and the sums then agree
 * with one another, wrongly. Only the items or the GST can expose that.
 */
export function findSums(lines: Line[]): Sums {
  const entries = withSettledRoles(lines, withoutMeasures(lines, findEntries(lines)));
  const asRead = reconcile(lines, entries);
  if (lines.every(({ isExact }) => isExact)) return asRead;
  const others = [entries.map((entry) => (entry.role === "item" ? entry : mended(entry))), entries.map(mended)]
    .filter((reading) => reading.some((entry, index) => entry !== entries[index]))
    .map((reading) => reconcile(lines, reading));
  const witnesses = ({ total }: Sums) => total?.witnesses ?? 0;
  const winner = best([asRead, ...others], witnesses) ?? asRead;
  // OCR loses some decimal points, never all of them.
  const isInWholeDollars = (winner.total?.charges?.length ?? 0) > 1 && entries.every(({ cents }) => cents % 100 === 0);
  const isOtherReading = ({ total }: Sums) =>
    total?.cents !== winner.total?.cents && total?.entries.some(({ cell }) => cell === winner.total?.entries[0]?.cell);
  const isTied =
    !isInWholeDollars &&
    [asRead, ...others].some((other) => isOtherReading(other) && witnesses(other) === witnesses(winner));
  const isUnproven = winner.total?.cents !== asRead.total?.cents && !winner.total?.charges;
  return winner.total && (isTied || isUnproven) ? { ...winner, total: { ...winner.total, isDoubtful: true } } : winner;
}
