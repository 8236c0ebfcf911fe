import { sumCents } from "@tax-receipts/core";
import { sizeOf, type MoneyEntry } from "./sums/entries";
import { isGstOf } from "./sums/total-checks";

export interface Gst {
  cents: number | null;
  entry?: MoneyEntry;
  /** The GST printed cannot be right for this total. */
  isDoubtful?: boolean;
}

const SUM_ROLES: MoneyEntry["role"][] = ["total", "subtotal", "newCharges", "due"];

/** The GST as printed. It is less than an eleventh of the total when some of the goods are free of it. */
export function findGst(entries: MoneyEntry[], totalCents: number | null): Gst {
  const mentions = entries.filter(({ role, concepts }) => role === "tax" || concepts.has("tax"));
  const labelled = mentions.filter(({ role, isGuess }) => role === "tax" && !isGuess);
  if (totalCents === null) return { cents: labelled[0] ? sizeOf(labelled[0]) : null, entry: labelled[0] };

  // A row of column totals holds the GST too, under its own heading.
  const splitsTotal = ({ columns }: MoneyEntry) =>
    columns.length > 1 && columns.some((net) => isGstOf(totalCents - net, totalCents));
  const sumRows = entries.filter((entry) => SUM_ROLES.includes(entry.role) || splitsTotal(entry));
  const readingsOf = ({ columns, alternatives }: MoneyEntry) => [...columns, ...alternatives].map(Math.abs);
  const eleventh = [...labelled, ...mentions.filter(({ role, isInProse }) => role !== "item" || isInProse), ...sumRows]
    .flatMap(readingsOf)
    .find((cents) => isGstOf(cents, totalCents));
  const found = (cents: number) => ({
    cents,
    entry: [...labelled, ...mentions, ...sumRows].find((entry) => readingsOf(entry).includes(cents)),
  });
  if (eleventh) return found(eleventh);

  // A credit that is free of GST, such as solar feed-in, lowers the total and leaves the GST as it was.
  const credits = entries.filter(({ role, cents }) => role === "item" && cents < 0).map(sizeOf);
  const limit = (totalCents + sumCents(credits)) / 11 + 5;
  const fits = (cents: number) => cents <= limit;
  const inProse = mentions.filter(({ isInProse, concepts }) => isInProse && concepts.has("including"));
  const besideNet = sumRows.flatMap(({ columns }) =>
    columns.filter((cents) => columns.length === 3 && columns.includes(totalCents - cents)),
  );
  const afterNet = sumRows.flatMap(({ columns: [net = 0, tax = 0] }) => (isGstOf(tax, net + tax) ? tax : []));
  const fitting = [...[...labelled, ...inProse].map(readingsOf), besideNet, afterNet].flatMap(
    (readings) => readings.find((cents) => cents > 0 && fits(cents)) ?? [],
  );
  if (fitting.length) return found(fitting.reduce((largest, cents) => Math.max(largest, cents)));
  const misfit = labelled.find(({ cents }) => cents);
  if (!misfit) return { cents: labelled.length ? 0 : null };
  return {
    cents: misfit.line.isExact && sizeOf(misfit) < totalCents ? sizeOf(misfit) : null,
    entry: misfit,
    isDoubtful: true,
  };
}
