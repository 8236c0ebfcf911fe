import { type Document, effectiveDate } from "@tax-receipts/core";
import { isDeleted, withChanges } from "./document-entry";
import type { DocumentEntry } from "./types";

interface Row {
  order: string;
  document: Document;
}

const newestFirst = (a: Row, b: Row) => (a.order < b.order ? 1 : -1);

function merge(kept: Row[], added: Row[]): Row[] {
  const rows: Row[] = [];
  let next = 0;
  for (const row of kept) {
    for (let other; (other = added[next]) && newestFirst(other, row) < 0; next++) rows.push(other);
    rows.push(row);
  }
  return rows.concat(added.slice(next));
}

/** The documents that screens list. A change works out and sorts only the documents that it touches. */
export function createListing(isUploading: (id: string) => boolean) {
  const byId = new Map<string, Document>();
  let rows: Row[] = [];

  function rowOf(entry: DocumentEntry): Row {
    const shown = withChanges(entry);
    const document = isUploading(shown.id) && !shown.sha256 ? { ...shown, status: "uploading" as const } : shown;
    return { document, order: effectiveDate(document) + document.createdAt + document.id };
  }

  return (changed: DocumentEntry[]) => {
    for (const { document } of changed) byId.delete(document.id);
    const kept = rows.filter(({ document }) => byId.has(document.id));
    const added = changed.filter((entry) => !isDeleted(entry)).map(rowOf);
    for (const { document } of added) byId.set(document.id, document);
    rows = merge(kept, added.sort(newestFirst));
    return { byId, documents: rows.map(({ document }) => document) };
  };
}
