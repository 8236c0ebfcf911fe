import { detectMimeType, type Document } from "@tax-receipts/core";
import type { DocumentsApi } from "../api/documents";
import { ApiError } from "../api/errors";
import type { Entries } from "./entries";
import { isDeleted, waitsTo } from "./document-entry";
import { documentIdOf, originalName, originalsFolder, type Preview, previewName, previewsFolder } from "./layout";
import type { Files } from "./ports";
import { Refusal } from "./refusal";
import { coalesce } from "./turns";

export const CACHE_BYTES = 250 * 1024 * 1024;

/** Listing the folders takes a while, so it is done only after this much has been added. */
const SLACK_BYTES = CACHE_BYTES / 25;

export type FileOwner = Pick<Document, "id" | "mimeType" | "sha256">;

/** Originals and previews on the device, fetched when first needed. Where no preview is named, the original is meant. */
export function createFileCache(userId: string, entries: Entries, files: Files, api: DocumentsApi) {
  const downloads = new Map<string, Promise<void>>();
  let addedBytes = 0;

  const nameOf = (document: FileOwner, preview?: Preview) =>
    preview ? previewName(userId, document.id, preview) : originalName(userId, document);

  const listIn = async (folder: string) =>
    (await files.list(folder)).map((file) => ({ ...file, path: `${folder}/${file.name}` }));

  /** Removes the files of deleted documents, then the oldest that the server can give back, down to the limit. */
  const sweep = coalesce(async () => {
    addedBytes = 0;
    const listed = [...(await listIn(originalsFolder(userId))), ...(await listIn(previewsFolder(userId)))];
    let room = CACHE_BYTES;
    for (const { name, path, size } of listed.sort((a, b) => b.modifiedAt - a.modifiedAt)) {
      const entry = entries.get(documentIdOf(name));
      if (!entry) continue;
      const isSpare = entry.document.sha256 !== null && !waitsTo(entry, "upload");
      if (isDeleted(entry) || (isSpare && (room -= size) < 0)) await files.remove(path);
    }
  });

  // A sweep that fails leaves files for the next one.
  const trim = () => sweep().catch(() => {});

  function noteAdded(bytes: number) {
    if ((addedBytes += bytes) > SLACK_BYTES) void trim();
  }

  async function readFromServer(documentId: string, preview?: Preview) {
    const { fileUrl, previewUrl } = await api.detail(documentId);
    const url = preview ? previewUrl : fileUrl;
    if (!url) throw new Refusal("file_missing");
    const bytes = await api.download(url, preview);
    if (!detectMimeType(bytes)) throw new ApiError("garbled");
    return bytes;
  }

  async function download(document: FileOwner, preview: Preview | undefined, name: string) {
    const bytes = await readFromServer(document.id, preview);
    await files.save(name, bytes);
    noteAdded(bytes.length);
  }

  return {
    trim,
    noteAdded,
    readFromServer,
    heldOriginals: async () =>
      new Set((await files.list(originalsFolder(userId))).map(({ name }) => documentIdOf(name))),
    find: (document: FileOwner, preview?: Preview) => files.uri(nameOf(document, preview)),

    async fetch(document: FileOwner, preview?: Preview): Promise<string> {
      const name = nameOf(document, preview);
      if (document.sha256 && !(await files.uri(name)) && !downloads.has(name)) {
        const done = download(document, preview, name).finally(() => downloads.delete(name));
        downloads.set(name, done);
      }
      await downloads.get(name);
      return (await files.uri(name)) ?? Promise.reject(new Refusal("file_missing"));
    },
  };
}
