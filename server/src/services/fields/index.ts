import type { CalendarDate, FieldName } from "@tax-receipts/core";
import type { TextRow } from "../reading/types";
import { findCurrency, isAmerican } from "./currency";
import { findDate } from "./date";
import { findGst } from "./gst";
import { describeItems } from "./items";
import { findAbn } from "./parties/abn";
import { findMerchant } from "./parties/merchant";
import { findReference } from "./reference";
import { isRefund, isUnpaid } from "./status";
import { readLabel } from "./sums/labels";
import { findSums } from "./sums/reconcile";
import { toLines, type Line } from "./text/lines";
import { splitMailHeader } from "./text/mail-header";
import { withoutOverlaps } from "./text/overlap";
import type { Extraction, Hints, ReceiptFields } from "./types";

const MAX_DOUBTFUL_ROWS = 12;

const isFaint = ({ cells }: Line) => cells.some(({ confidence }) => confidence < 0.9);

const addsUp = (lines: Line[]) => !!findSums(lines).total?.charges;

const sourceOf = (line?: Line) => (line ? { row: line.row } : null);

/** What a document's rows say, and where. */
export function extractFields(rows: TextRow[], today: CalendarDate, hints: Hints = {}): Extraction {
  const { header, body: lines } = splitMailHeader(withoutOverlaps(toLines(rows), addsUp));
  const mail = header ?? hints.mail ?? null;
  const { entries, total, charges } = findSums(lines);
  const currency = findCurrency(lines, entries, total?.entries ?? []);
  const isForeign = currency !== "AUD";
  const gst = isForeign ? { cents: null } : findGst(entries, total?.cents ?? null);
  const merchant = findMerchant(lines, entries, mail);
  const abn = findAbn(lines, merchant);
  // A receipt cannot be mailed before the purchase, so a later date in it is a delivery or an event.
  const mailedOn = mail?.date && mail.date <= today ? mail.date : null;
  const date = findDate(lines, mailedOn ?? today, isAmerican(lines, currency));

  const doubts: [FieldName, boolean][] = [
    ["docDate", date.isDoubtful],
    ["totalCents", !!total?.isDoubtful],
    ["gstCents", gst.cents !== null && !!gst.doubtful],
    ["lineItems", charges.length > 0 && !total?.charges],
  ];
  const fields: ReceiptFields = {
    merchant: merchant?.name ?? null,
    docDate: date.date ?? mailedOn,
    totalCents: total && !isForeign ? total.cents : null,
    gstCents: gst.cents,
    abn: abn.abn,
    foreign: total && isForeign ? { currency, totalCents: total.cents } : null,
    isRefund: isRefund(lines, entries, total),
    lineItems: describeItems(lines, entries, charges),
    doubtfulFields: doubts.filter(([, isDoubtful]) => isDoubtful).map(([name]) => name),
    reference: findReference(lines),
    isUnpaid: isUnpaid(lines, entries, total),
  };

  const namesSum = ({ text }: Line) =>
    ["total", "subtotal", "due", "payment", "change"].includes(readLabel(text, false).role);
  const suspects: Line[] = [
    ...(!total || total.isDoubtful
      ? [...(total?.entries ?? []).map(({ line }) => line), ...lines.filter(namesSum)]
      : []),
    ...(!date.date || date.isDoubtful ? date.lines : []),
    ...(gst.doubtful ? [gst.doubtful.line] : []),
    ...abn.misread,
    ...[date.lines[0], merchant?.spot?.line].flatMap((line) => (line && isFaint(line) ? line : [])),
    ...(total?.charges || isForeign ? [] : charges.map(({ entry }) => entry.line)),
  ];
  const doubtfulRows = new Set(suspects.filter(({ isExact }) => !isExact).map(({ row }) => row));
  const sources = {
    merchant: sourceOf(merchant?.spot?.line),
    docDate: sourceOf(date.date ? date.lines[0] : undefined),
    totalCents: sourceOf(total?.entries[0]?.line),
    gstCents: null,
    lineItems: charges.slice(0, fields.lineItems.length).map(({ entry }) => ({ row: entry.line.row })),
  };
  const runnersUp = { merchant: null, docDate: null, totalCents: null };
  return { fields, sources, runnersUp, doubtfulRows: [...doubtfulRows].slice(0, MAX_DOUBTFUL_ROWS) };
}
