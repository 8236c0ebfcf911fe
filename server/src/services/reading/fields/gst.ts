import { sizeOf, type Entry } from "./entries";
import { isGstOf } from "./total-checks";
import { best } from "./words";

export interface Gst {
  cents: number | null;
  /** The line to look at again, when the GST printed cannot be right for this total. */
  doubtful?: Entry;
}

/** The GST as printed. It is less than an eleventh of the total when some of the goods are free of it. */
export function findGst(entries: Entry[], totalCents: number | null): Gst {
  const mentions = entries.filter(({ role, concepts }) => role === "tax" || concepts.has("tax"));
  const labelled = mentions.filter(({ role, isGuess }) => role === "tax" && !isGuess);
  if (totalCents === null) return { cents: labelled[0] ? sizeOf(labelled[0]) : null };

  // A row of column totals holds the GST too, under its own heading.
  const sumRows = entries.filter(({ role }) => role === "total" || role === "subtotal");
  const readingsOf = ({ columns, alternatives }: Entry) => [...columns, ...alternatives].map(Math.abs);
  const eleventh = [...labelled, ...mentions.filter(({ role, isInProse }) => role !== "item" || isInProse), ...sumRows]
    .flatMap(readingsOf)
    .find((cents) => isGstOf(cents, totalCents));
  if (eleventh) return { cents: eleventh };

  const fits = (cents: number) => cents <= totalCents / 11 + 5;
  const inProse = mentions.filter(({ isInProse, concepts }) => isInProse && concepts.has("including"));
  const fitting = [...labelled, ...inProse].flatMap(
    (entry) => readingsOf(entry).find((cents) => cents && fits(cents)) ?? [],
  );
  if (fitting.length) return { cents: best(fitting, (cents) => cents) ?? null };
  const misfit = labelled.find(({ cents }) => cents);
  if (!misfit) return { cents: labelled.length ? 0 : null };
  return { cents: misfit.line.isExact && sizeOf(misfit) < totalCents ? sizeOf(misfit) : null, doubtful: misfit };
}
