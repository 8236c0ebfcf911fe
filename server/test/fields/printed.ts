import { readdirSync, readFileSync } from "node:fs";

export const TODAY = "2027-01-06";

/**
 * Pages of text laid out in fixed-width type, as runs with their column and line. Two spaces part one run from the
 * next, a "#" just before a run sets it large, and a line of "~" starts a new page.
 */
export const typeset = (text) =>
  text.split(/^~+\n/m).map((page) =>
    page.split("\n").map((line) =>
      [...line.matchAll(/\S+(?: \S+)*/g)].map(({ 0: run, index }) => {
        const isLarge = /^#\D/.test(run);
        return { text: run.slice(Number(isLarge)), column: index, end: index + run.length, isLarge };
      }),
    ),
  );

/** The rows that a reader would give for this text: exact at confidence 1, as if scanned below that. */
export function rowsOf(text, confidence = 1) {
  return typeset(text).flatMap((lines, page) => {
    const width = lines.flat().reduce((widest, run) => Math.max(widest, run.end), 1);
    const cellOf = ({ text, column, end, isLarge }) => ({
      text,
      left: column / width,
      right: end / width,
      height: (isLarge ? 3 : 1.7) / width,
      confidence,
    });
    return lines.flatMap((runs, line) =>
      runs.length ? [{ page: page + 1, top: (2.2 * line) / width, cells: runs.map(cellOf) }] : [],
    );
  });
}

const cents = (dollars) => (dollars ? Math.round(Number(dollars) * 100) : null);

/** The invented receipts. Each has a "===" title, then a line of its true fields, then its text. */
export function inventedReceipts() {
  const folder = new URL("receipts/", import.meta.url);
  return readdirSync(folder).flatMap((file) =>
    readFileSync(new URL(file, folder), "utf8")
      .split(/^=== /m)
      .slice(1)
      .map((receipt) => {
        const [title, truth, ...lines] = receipt.split("\n");
        const { merchant, date, total, gst, abn, currency, items, refund } = Object.fromEntries(
          truth.split("; ").map((field) => field.split(": ")),
        );
        const wanted = {
          merchant: merchant ?? null,
          date,
          total: cents(total),
          gst: cents(gst),
          abn: abn ?? null,
          currency: currency ?? "AUD",
          items: items?.split(" ").map(cents) ?? [],
          isRefund: refund === "yes",
        };
        return { title, text: lines.join("\n"), wanted };
      }),
  );
}

/** Extracted fields in the shape of `wanted`. */
export const outcome = (fields) => ({
  merchant: fields.merchant,
  date: fields.docDate,
  total: fields.foreign?.totalCents ?? fields.totalCents,
  gst: fields.gstCents || null,
  abn: fields.abn,
  currency: fields.foreign?.currency ?? "AUD",
  items: fields.lineItems.map((item) => item.amountCents),
  isRefund: fields.isRefund,
});
