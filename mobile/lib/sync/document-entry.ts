// How one document's entry changes. No I/O.
import { blankDocument, type Document, mergeAddition, mergeDecision, mergeEdit } from "@tax-receipts/core";
import type { Stamp } from "../api/documents";
import type { Change, DocumentEntry, Run } from "./types";

function apply(document: Document, change: Change): Document {
  switch (change.kind) {
    case "edit":
      return mergeEdit(document, change.edit, change.seen);
    case "editDeduction": {
      const { result, edit, seen } = change;
      const replaced = !document.locked && !document.deductions.some(({ id }) => id === result.id);
      return replaced ? mergeAddition(document, result, seen) : mergeDecision(document, result.id, edit, seen);
    }
    case "addDeduction":
      return document.locked ? document : mergeAddition(document, change.deduction, change.seen);
    case "analyse":
      return document.status === "failed" ? { ...document, status: "uploaded", errorCode: null } : document;
    default:
      return document;
  }
}

const shown = new WeakMap<DocumentEntry, Document>();

/** The document as the user should see it. Each change prices it afresh, so that is done once for an entry. */
export function withChanges(entry: DocumentEntry): Document {
  if (!entry.changes.length) return entry.document;
  const document = shown.get(entry) ?? entry.changes.reduce(apply, entry.document);
  shown.set(entry, document);
  return document;
}

export const waitsTo = (entry: DocumentEntry, kind: Change["kind"]) =>
  entry.changes.some((change) => change.kind === kind);

/** Whether it changes what a report would say. */
export const isEdit = ({ kind }: Change) => kind !== "upload" && kind !== "analyse";

export const isDeleted = (entry: DocumentEntry) => entry.document.deleted || waitsTo(entry, "delete");

export const newEntry = (origin: Parameters<typeof blankDocument>[0]): DocumentEntry => ({
  document: blankDocument(origin),
  run: null,
  changes: [{ kind: "upload" }],
});

/** Kept for good, so that neither a late reply nor a restored backup brings the document back. */
export const tombstone = ({ id, source, mimeType, createdAt }: Document): DocumentEntry => ({
  document: { ...blankDocument({ id, source, mimeType, createdAt }), deleted: true },
  run: null,
  changes: [],
});

/** Takes in the server's copy of a document, from the database that the entry already follows. */
export function receive(entry: DocumentEntry | undefined, document: Document, run: Run): DocumentEntry {
  if (document.deleted) return tombstone(document);
  if (!entry) return { document, run, changes: [] };
  if (isDeleted(entry)) return entry.changes.length ? entry : { ...entry, changes: [{ kind: "delete" }] };
  const held = entry.document;
  const isLate = document.revision < held.revision || (held.sha256 && !document.sha256);
  return isLate ? entry : { ...entry, document, run };
}

/**
 * Moves a change that the server has taken into the phone's copy. The reply only dates it: the contents come with the
 * next sync, which alone can tell whether the database was restored meanwhile.
 */
export function confirm(
  entry: DocumentEntry,
  change: Change,
  { deleted, revision, updatedAt, sha256 }: Stamp,
  run: Run,
): DocumentEntry {
  const held = entry.document;
  if (deleted) return tombstone(held);
  const changes = entry.changes.filter((other) => other !== change);
  const isKnown = entry.run !== null && held.revision >= revision && held.updatedAt >= updatedAt;
  const document = isKnown ? held : { ...apply(held, change), revision, updatedAt };
  const fileArrived = change.kind === "upload" && document.status === "queued";
  return {
    changes,
    run: entry.run ?? run,
    document: fileArrived ? { ...document, sha256, status: "uploaded" } : document,
  };
}
