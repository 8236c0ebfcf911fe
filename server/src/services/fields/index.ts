import { MAX_CENTS, type CalendarDate, type FieldName } from "@tax-receipts/core";
import type { TextRow } from "../reading/types";
import { findDate } from "./date";
import { findGst } from "./gst";
import { describeItems } from "./items";
import { findSeller } from "./parties/seller";
import { reasonsOf, runnersUpOf, sourcesOf, suspectRowsOf, type Findings } from "./provenance";
import { findReference } from "./reference";
import { isRefund, isUnpaid } from "./status";
import { findSums } from "./sums/reconcile";
import { withCentsWritten } from "./text/amounts";
import { toLines, type Line } from "./text/lines";
import { splitMailHeader } from "./text/mail-header";
import { withoutOverlaps } from "./text/overlap";
import type { Extraction, Hints, ReceiptFields } from "./types";

const addsUp = (lines: Line[]) => !!findSums(lines).total?.charges;

function findAll(rows: TextRow[], today: CalendarDate, hints: Hints): Findings {
  const joined = withoutOverlaps(withCentsWritten(toLines(rows)), addsUp);
  const { header, body: lines } = splitMailHeader(joined);
  const mail = header ?? hints.mail;
  const sums = findSums(lines);
  const seller = findSeller(lines, sums, mail ?? null);
  const date = findDate(lines, { ...hints, mail, today, order: seller.dateOrder, entries: sums.entries });
  const gst = seller.currency.code === "AUD" ? findGst(sums.entries, sums.total?.cents ?? null) : null;
  return { lines, mail, sums, seller, date, gst, items: describeItems(lines, sums) };
}

function fieldsOf({ lines, mail, sums, seller, date, gst, items }: Findings): ReceiptFields {
  const { entries, total, charges } = sums;
  const { merchant, currency } = seller;
  const isForeign = currency.code !== "AUD";
  const doubts: [FieldName, boolean][] = [
    ["merchant", !!merchant?.isDoubtful],
    ["docDate", date.isDoubtful],
    ["totalCents", !!total && (total.isDoubtful || currency.isDoubtful)],
    ["gstCents", !!gst?.isDoubtful && gst.cents !== null],
    ["lineItems", charges.length > 0 && !total?.charges],
  ];
  // Only foreign money runs to millions.
  const storable = (cents?: number | null) => (cents != null && cents <= MAX_CENTS ? cents : null);
  return {
    merchant: merchant?.name ?? null,
    docDate: date.date,
    totalCents: isForeign ? null : storable(total?.cents),
    gstCents: storable(gst?.cents),
    abn: seller.abn,
    foreign: total && isForeign ? { currency: currency.code, totalCents: total.cents } : null,
    isRefund: isRefund(lines, sums, mail?.subject),
    lineItems: items.map(({ item }) => item),
    doubtfulFields: doubts.filter(([, isDoubtful]) => isDoubtful).map(([name]) => name),
    reference: findReference(lines),
    isUnpaid: isUnpaid(lines, entries, total),
  };
}

/** What a document's rows say, where, and why. */
export function extractFields(rows: TextRow[], today: CalendarDate, hints: Hints = {}): Extraction {
  const findings = findAll(rows, today, hints);
  return {
    fields: fieldsOf(findings),
    sources: sourcesOf(findings, rows),
    runnersUp: runnersUpOf(findings, rows),
    reasons: reasonsOf(findings),
    doubtfulRows: suspectRowsOf(findings),
  };
}
