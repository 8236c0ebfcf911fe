import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { detectMimeType, SIGNATURE_BYTES } from "@tax-receipts/core";
import { delMany, get, set } from "idb-keyval";
import type { Files } from "../sync/ports";
import { Refusal } from "../sync/refusal";
import { openTable } from "./indexed-db";

const { store, entriesUnder } = openTable<File>("files");

/** A URL lasts until its file changes, so that a picture is not loaded again at each render. */
const urls = new Map<string, string>();

function forgetUrl(name: string) {
  URL.revokeObjectURL(urls.get(name) ?? "");
  urls.delete(name);
}

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

const blobAt = async (uri: string) => (await fetch(uri)).blob();

const storedBlob = async (name: string) =>
  (await get<File>(name, store)) ?? Promise.reject(new Refusal("file_missing"));

export const readFile = (name: string) => storedBlob(name).then(bytesOf);

export const files: Files = {
  async save(name, source) {
    const bytes =
      typeof source === "string"
        ? await blobAt(source)
            .then(bytesOf)
            .catch((error) => Promise.reject(new Refusal("file_unreadable", error)))
        : (source as Uint8Array<ArrayBuffer>);
    const file = new File([bytes], name, { type: detectMimeType(bytes) ?? "application/octet-stream" });
    await set(name, file, store).catch((error) => Promise.reject(new Refusal("disk_full", error)));
    forgetUrl(name);
  },

  head: (nameOrUri) =>
    (nameOrUri.includes(":") ? blobAt(nameOrUri) : storedBlob(nameOrUri))
      .then(async (blob) => ({ head: await bytesOf(blob.slice(0, SIGNATURE_BYTES)), size: blob.size }))
      .catch(() => null),

  // The browser's own digest is missing on a page served without HTTPS.
  sha256: async (name) => bytesToHex(sha256(await readFile(name))),

  async uri(name) {
    const file = !urls.has(name) && (await get<File>(name, store));
    if (file && !urls.has(name)) urls.set(name, URL.createObjectURL(file));
    return urls.get(name) ?? null;
  },

  list: async (folder) =>
    (await entriesUnder(`${folder}/`))
      .map(([path, { size, lastModified }]) => ({
        name: path.slice(folder.length + 1),
        size,
        modifiedAt: lastModified,
      }))
      .filter(({ name }) => !name.includes("/")),

  async remove(name) {
    const names = [name, ...(await entriesUnder(`${name}/`)).map(([path]) => path)];
    await delMany(names, store);
    names.forEach(forgetUrl);
  },
};
