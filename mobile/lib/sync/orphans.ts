import { FILE_EXTENSIONS, idSchema, MIME_TYPES } from "@tax-receipts/core";
import type { Entries } from "./entries";
import { isDeleted, newEntry, waitsTo } from "./document-entry";
import { documentIdOf } from "./layout";
import type { ListedFile } from "./ports";
import type { DocumentEntry } from "./types";

/** Queues each original that nothing is set to upload: the app was killed before its record, or the record was lost. */
export function adoptOrphans(entries: Entries, originals: ListedFile[]): DocumentEntry[] {
  return originals.flatMap(({ name, modifiedAt }): DocumentEntry[] => {
    const id = documentIdOf(name);
    const entry = entries.get(id);
    if (entry) {
      const isSeenTo = entry.document.sha256 || isDeleted(entry) || waitsTo(entry, "upload");
      return isSeenTo ? [] : [{ ...entry, changes: [...entry.changes, { kind: "upload" }] }];
    }
    const mimeType = MIME_TYPES.find((type) => name === `${id}.${FILE_EXTENSIONS[type]}`);
    if (!mimeType || !idSchema.safeParse(id).success) return [];
    const source = mimeType === "image/jpeg" ? "camera" : "share";
    return [newEntry({ id, source, mimeType, createdAt: new Date(modifiedAt).toISOString() })];
  });
}
