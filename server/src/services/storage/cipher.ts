// A stored file is: the format's mark, the key's id (16 hex digits), a 12-byte nonce, then AES-256-GCM with its tag.
import { randomBytes, subtle } from "node:crypto";
import type { Keys } from "../../config/keys";

const FORMAT_MARK = "TRA1";
const NONCE_BYTES = 12;

/** A file's storage key is authenticated with it, so that one user's file cannot be passed off as another's. */
export async function createCipher(keys: Keys) {
  const secret = await subtle.importKey("raw", keys.files, "AES-GCM", false, ["encrypt", "decrypt"]);
  const header = Buffer.from(FORMAT_MARK + keys.id);
  const bodyStart = header.length + NONCE_BYTES;
  const algorithm = (key: string, iv: Uint8Array) => ({ name: "AES-GCM", iv, additionalData: Buffer.from(key) });

  return {
    async encrypt(key: string, bytes: Uint8Array): Promise<Uint8Array> {
      const nonce = randomBytes(NONCE_BYTES);
      return Buffer.concat([header, nonce, new Uint8Array(await subtle.encrypt(algorithm(key, nonce), secret, bytes))]);
    },
    async decrypt(key: string, stored: Uint8Array): Promise<Uint8Array> {
      if (!header.equals(stored.subarray(0, header.length))) throw new Error("This file was stored under another key");
      const nonce = stored.subarray(header.length, bodyStart);
      return new Uint8Array(await subtle.decrypt(algorithm(key, nonce), secret, stored.subarray(bodyStart)));
    },
  };
}
