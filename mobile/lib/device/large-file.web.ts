// A blob that is read back from IndexedDB is on disk, and a blob made of such blobs only points at them.
import { get, set } from "idb-keyval";
import { Refusal } from "../sync/refusal";
import type { LargeFile } from "./large-file";
import { shareFile } from "./share-out";
import { clearParts, partsTable } from "./temporary-files.web";

export async function openLargeFile(name: string, mimeType: string): Promise<LargeFile> {
  await clearParts();
  const parts: Blob[] = [];
  return {
    async append(chunks) {
      const key = String(parts.length);
      await set(key, new Blob(chunks as BlobPart[]), partsTable.store).catch((error) =>
        Promise.reject(new Refusal("disk_full", error)),
      );
      parts.push((await get<Blob>(key, partsTable.store)) ?? (await Promise.reject(new Refusal("file_missing"))));
    },
    // The parts stay until the next pack or start, since a page is not told when a download ends.
    share: () => shareFile({ name, mimeType, uri: URL.createObjectURL(new Blob(parts, { type: mimeType })) }),
    discard: clearParts,
  };
}
