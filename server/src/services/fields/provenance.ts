// Where each value came from, what else it could have been, and why it won.
import type { TextRow } from "../reading/types";
import type { FoundDate } from "./date";
import type { Gst } from "./gst";
import type { DescribedItem } from "./items";
import { rivalOf } from "./parties/merchant";
import type { Seller } from "./parties/seller";
import { readLabel } from "./sums/labels";
import type { Sums } from "./sums/reconcile";
import type { Line, Spot } from "./text/lines";
import type { Extraction, MailHeader, Source } from "./types";

export interface Findings {
  lines: Line[];
  mail: MailHeader | undefined;
  sums: Sums;
  seller: Seller;
  date: FoundDate;
  gst: Gst | null;
  items: DescribedItem[];
}

const MAX_SUSPECT_ROWS = 12;
const MAX_REASONS = 40;
const FAINT = 0.9;
/** A name that scores less is no more than some text on the page. */
const LEAST_RUNNER_UP_SCORE = -2;

/** A line's cells are tidied copies of its row's, and keep their places. */
function sourceOf(spot: Pick<Spot, "line" | "cell"> | undefined, rows: TextRow[]): Source | null {
  if (!spot) return null;
  const { row } = spot.line;
  const cell = rows[row]?.cells.findIndex(({ left }) => left === spot.cell.left) ?? -1;
  return cell < 0 ? { row } : { row, cell };
}

export function sourcesOf({ sums, seller, date, gst, items }: Findings, rows: TextRow[]): Extraction["sources"] {
  return {
    merchant: sourceOf(seller.merchant?.spot, rows),
    docDate: sourceOf(date.spot, rows),
    totalCents: sourceOf(sums.total?.entries[0], rows),
    gstCents: sourceOf(gst?.entry, rows),
    lineItems: items.map(({ line }) => ({ row: line.row })),
  };
}

export function runnersUpOf({ sums, seller, date }: Findings, rows: TextRow[]): Extraction["runnersUp"] {
  const name = seller.merchant ? rivalOf(seller.merchant.name, seller.names) : seller.names[0];
  const isOffered = name && name.score > LEAST_RUNNER_UP_SCORE;
  const total = sums.total?.runnerUp;
  return {
    merchant: isOffered ? { value: name.name, source: sourceOf(name.spot, rows) } : null,
    docDate: date.runnerUp && { value: date.runnerUp.value, source: sourceOf(date.runnerUp.spot, rows) },
    totalCents: total ? { value: total.cents, source: sourceOf(total.entries[0], rows) } : null,
  };
}

export function reasonsOf({ sums, seller, date }: Findings): Extraction["reasons"] {
  return {
    merchant: seller.names.slice(0, MAX_REASONS).map(({ name, signs, score }) => ({ value: name, signs, score })),
    country: seller.countries.map(({ country, signs, score }) => ({ value: country, signs, score })),
    docDate: date.mentions.slice(0, MAX_REASONS).map(({ date, signs, score }) => ({ value: date, signs, score })),
    totalCents: sums.total?.verdicts ?? [],
  };
}

const namesSum = ({ text }: Line) =>
  ["total", "subtotal", "due", "payment", "change"].includes(readLabel(text, false).role);

/** The scanned rows behind what is missing or in doubt. */
export function suspectRowsOf({ lines, sums: { total, charges }, seller, date, gst }: Findings): number[] {
  const totalLines = (total?.entries ?? []).map(({ line }) => line);
  const faintSpots = [date.spot, seller.merchant?.spot].filter((spot) => spot && spot.cell.confidence < FAINT);
  const areItemsOff = !total?.charges && seller.currency.code === "AUD";
  const suspects = [
    ...(!total || total.isDoubtful ? [...totalLines, ...lines.filter(namesSum)] : []),
    ...date.suspects,
    ...(gst?.isDoubtful && gst.entry ? [gst.entry.line] : []),
    ...seller.misreadAbns,
    ...faintSpots.map((spot) => spot!.line),
    ...(areItemsOff ? charges.map(({ entry }) => entry.line) : []),
  ];
  const rows = new Set(suspects.filter(({ isExact }) => !isExact).map(({ row }) => row));
  return [...rows].slice(0, MAX_SUSPECT_ROWS);
}
