import type { CalendarDate, Document, FieldName, LineItem } from "@tax-receipts/core";
import type { Verdict } from "./weighing";

export interface MailHeader {
  /** The sender's name and address, as far as they are given. */
  sender: string;
  subject: string;
  date: CalendarDate | null;
}

/** What is known of a document besides its text. */
export interface Hints {
  /** Of the shop's own mail that it came in, not of a user's forward. */
  mail?: MailHeader;
  /** Present for a camera photo. */
  photo?: { takenOn: CalendarDate | null };
}

/** What a receipt says, not yet masked. */
export interface ReceiptFields extends Pick<
  Document,
  "merchant" | "docDate" | "totalCents" | "gstCents" | "abn" | "foreign" | "isRefund"
> {
  lineItems: Omit<LineItem, "id">[];
  doubtfulFields: FieldName[];
  /** The invoice or order number, which ties an invoice to its later payment receipt. */
  reference: string | null;
  /** It asks for payment rather than recording one. */
  isUnpaid: boolean;
}

/** Where a value was read: `rows[row].cells[cell]`, or the whole row. */
export interface Source {
  row: number;
  cell?: number;
}

export interface RunnerUp<Value> {
  value: Value;
  source: Source | null;
}

export interface Extraction {
  fields: ReceiptFields;
  /** Null for a value that is missing, or that came from a hint. */
  sources: Record<"merchant" | "docDate" | "totalCents" | "gstCents", Source | null> & { lineItems: Source[] };
  /** The next most likely values. The total is in the document's own currency. */
  runnersUp: {
    merchant: RunnerUp<string> | null;
    docDate: RunnerUp<CalendarDate> | null;
    totalCents: RunnerUp<number> | null;
  };
  /** What was considered for each value, likeliest first. */
  reasons: Record<"merchant" | "country" | "docDate" | "totalCents", Verdict[]>;
  /** Indexes of scanned rows that are worth a second, closer look. */
  doubtfulRows: number[];
}
