import { isDeleted, waitsTo } from "./document-entry";
import type { AnyEntry, Waiting } from "./types";

/** `receipts` have a file that the server lacks. Edits, records and deletions are `changes`. */
export interface Unsent {
  receipts: number;
  changes: number;
}

/** Null when nothing waits. */
export function whatWaits(entry: AnyEntry): Waiting["what"] | null {
  if (!("document" in entry)) return entry.change && (entry.change.kind === "delete" ? "delete" : "changes");
  if (!entry.changes.length) return null;
  return isDeleted(entry) ? "delete" : waitsTo(entry, "upload") ? "upload" : "changes";
}

export function countUnsent(waiting: Waiting["what"][]): Unsent {
  const receipts = waiting.filter((what) => what === "upload").length;
  return { receipts, changes: waiting.length - receipts };
}
