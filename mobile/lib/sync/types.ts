import type {
  Deduction,
  DeductionEdit,
  DeductionInput,
  Document,
  DocumentEdit,
  RecordSave,
  Seen,
  TaxRecord,
} from "@tax-receipts/core";

/**
 * Something about a document that the server has yet to confirm. Each kind is safe to send twice. `seen` lets it be
 * merged with another device's work. Changes that release 0.1 queued have none.
 */
export type Change =
  | { kind: "upload" }
  /** Puts a document back on a restored server ahead of its file, which this phone may no longer hold. */
  | { kind: "create" }
  | { kind: "edit"; edit: DocumentEdit; seen?: Seen }
  /** `result` is the deduction as the user left it, in case analysis replaces it meanwhile. */
  | { kind: "editDeduction"; edit: DeductionEdit; result: Deduction; seen?: Seen }
  | { kind: "addDeduction"; deduction: DeductionInput; seen?: Seen }
  | { kind: "analyse" }
  | { kind: "delete" };

/** One reading of the server from the start, with all the changes that follow it. Any restart begins a new one. */
export interface Run {
  number: number;
  /** Names the server's database. Revisions compare only within one. */
  epoch: string;
}

/** All that the phone knows of one document. It is stored under one key, so it changes whole or not at all. */
export interface DocumentEntry {
  /** The server's copy, as far as the phone knows it. */
  document: Document;
  /** The run in which the server last vouched for that copy. Null until it has confirmed anything. */
  run: Run | null;
  /** Sent in this order. */
  changes: Change[];
}

export type RecordChange = { kind: "save"; input: RecordSave } | { kind: "delete" };

/** The same for one record. Its latest change takes in any that waited. */
export interface RecordEntry {
  record: TaxRecord;
  run: Run | null;
  change: RecordChange | null;
}

export type AnyEntry = DocumentEntry | RecordEntry;

/** What a waiting change is about, as the user sees it. */
export type Subject = { document: Document; record?: undefined } | { record: TaxRecord; document?: undefined };

export type Waiting = Subject & {
  id: string;
  what: "upload" | "changes" | "delete";
  why: "next" | "sending" | "offline" | "server" | "refused" | "file_missing";
  /** The server's own sentence. */
  message: string | null;
  /** After a failure, null means the next time that the app comes to the foreground. */
  nextTryAt: number | null;
  /** It keeps failing, and giving it up would lose no file. */
  canDiscard: boolean;
};

/** What screens see. */
export interface OutboxView {
  documents: Document[];
  byId: ReadonlyMap<string, Document>;
  records: TaxRecord[];
  waiting: Waiting[];
  /** From 0 to 1, for each file on its way up. */
  progress: Record<string, number>;
  firstSync: boolean;
  /** How many of the server's documents and records this version of the app cannot understand. */
  skipped: number;
}
