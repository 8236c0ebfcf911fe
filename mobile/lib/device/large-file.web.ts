import { Refusal } from "../sync/refusal";
import type { LargeFile } from "./large-file";
import { shareFile } from "./share-out";
import { emptyOutgoingFolder } from "./temporary-files.web";

/** A page served without HTTPS has no file system, so there the browser holds the pieces. */
function heldAsBlobs(name: string, mimeType: string): LargeFile {
  const parts: Blob[] = [];
  return {
    append: async (chunks) => void parts.push(new Blob(chunks as BlobPart[])),
    share: () => shareFile({ name, mimeType, uri: URL.createObjectURL(new Blob(parts, { type: mimeType })) }),
    discard: async () => void parts.splice(0),
  };
}

const noRoom = (error: unknown) => Promise.reject(new Refusal("disk_full", error));

export async function openLargeFile(name: string, mimeType: string): Promise<LargeFile> {
  if (!isSecureContext) return heldAsBlobs(name, mimeType);
  const folder = await emptyOutgoingFolder();
  const handle = await folder.getFileHandle(name, { create: true });
  const stream = await handle.createWritable();
  return {
    async append(chunks) {
      for (const chunk of chunks) await stream.write(chunk as BufferSource).catch(noRoom);
    },
    // The file stays until the next one or the next start, since a page is not told when a download ends.
    async share() {
      await stream.close().catch(noRoom);
      await shareFile({ name, mimeType, uri: URL.createObjectURL(await handle.getFile()) });
    },
    discard: () => stream.abort(),
  };
}
