import type { CalendarDate, MimeType, PageRange } from "@tax-receipts/core";
import type { Layout } from "../fields/locate";
import type { Hints, ReceiptFields } from "../fields/types";
import type { MailTasks } from "../inbox/thread";
import type { Box } from "./geometry";

/** A run of text that stands apart from its neighbours. Positions are fractions of the width of the page's text. */
export interface TextCell {
  text: string;
  left: number;
  right: number;
  /** In the same unit as `left` and `right`, so a heading stands out from the body. */
  height: number;
  /** From 0 to 1. Text from a PDF's own text layer has 1. */
  confidence: number;
  /** The confidence of the least sure digit in scanned text. */
  weakestDigit?: number;
}

/** Cells that share a line on the straightened page, left to right. */
export interface TextRow {
  /** From 1. */
  page: number;
  /** Distance from the top of the page's text, in the cells' unit. */
  top: number;
  cells: TextCell[];
}

export interface ReceiptFile {
  bytes: Uint8Array;
  mimeType: MimeType;
  /** Only these pages are read and shown, and they count from 1. */
  pageRange?: PageRange | null;
}

/** Of the first invoice in a file. */
export interface Reading {
  /** The rows, one a line, not yet masked. */
  text: string;
  pageCount: number;
  fields: ReceiptFields;
  layout: Layout;
  /** The pages of each further invoice, which are left for readings of their own. */
  laterParts: PageRange[];
  /** The rows of those pages, not yet masked. */
  laterText: string;
}

export interface PreviewView {
  page: number;
  width: number;
  /** From the layout of a reading. Without it the whole page is shown. */
  frame?: Box;
}

/** Whose work a call is, since users take turns at the reader's threads. */
export interface Turn {
  userId: string;
  /** Stops the work, and rejects the call with the signal's reason. */
  signal?: AbortSignal;
}

/** A file that cannot be read rejects with an `AnalysisError`. A call with no turn is the server's own. */
export interface Reader {
  read(file: ReceiptFile, today: CalendarDate, hints?: Hints, turn?: Turn): Promise<Reading>;
  /** A JPEG of one page, upright, at most `width` pixels wide. */
  preview(file: ReceiptFile, view: PreviewView, turn?: Turn): Promise<Uint8Array>;
  /** Runs one of the steps that unpack, draw and read a mail. */
  mail<Name extends keyof MailTasks>(
    name: Name,
    args: Parameters<MailTasks[Name]>,
    turn?: Turn,
  ): Promise<Awaited<ReturnType<MailTasks[Name]>>>;
  /** Says that a user is about, so that a resting reader is ready by the time a file comes. */
  wake(): void;
  close(): Promise<void>;
}
