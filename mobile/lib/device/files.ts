import { bytesToHex } from "@noble/hashes/utils.js";
import { MAX_FILE_BYTES, SIGNATURE_BYTES } from "@tax-receipts/core";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { Files } from "../sync/ports";
import { Refusal } from "../sync/refusal";
import { newId } from "./ids";

export const fileAt = (name: string) => new File(Paths.document, name);

export const files: Files = {
  async save(name, source) {
    const staged = new File(Paths.cache, `staging-${newId()}`);
    try {
      if (typeof source === "string") await new File(source).copy(staged);
      else staged.write(source);
      const target = fileAt(name);
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await staged.move(target, { overwrite: true });
    } catch (error) {
      // Neither platform reports a full disk with a code of its own.
      const isFull = typeof source !== "string" || Paths.availableDiskSpace < MAX_FILE_BYTES;
      if (staged.exists) staged.delete();
      throw new Refusal(isFull ? "disk_full" : "file_unreadable", error);
    }
  },

  async head(nameOrUri) {
    try {
      const file = nameOrUri.includes(":") ? new File(nameOrUri) : fileAt(nameOrUri);
      const handle = file.open(FileMode.ReadOnly);
      const head = handle.readBytes(Math.min(SIGNATURE_BYTES, file.size));
      handle.close();
      return { head, size: file.size };
    } catch {
      return null;
    }
  },

  sha256: async (name) =>
    bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, await fileAt(name).bytes()))),

  async uri(name) {
    const file = fileAt(name);
    return file.exists ? file.uri : null;
  },

  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    const found = directory.exists ? directory.list().filter((item) => item instanceof File) : [];
    return found.map(({ name, size, lastModified }) => ({ name, size, modifiedAt: lastModified ?? Date.now() }));
  },

  async remove(name) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, name));
    if (exists) (isDirectory ? new Directory(Paths.document, name) : fileAt(name)).delete();
  },
};
