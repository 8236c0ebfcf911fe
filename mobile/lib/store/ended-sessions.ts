// A session that was left offline is ended on the server later. Only its token's hash is kept, which opens nothing.
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { postSignOut } from "../api/auth";
import { storage } from "../device/storage";
import { encode } from "../sync/layout";

const ENDED = "ended-session/";

export const noteEndedSession = (token: string) =>
  storage.set(ENDED + bytesToHex(sha256(utf8ToBytes(token))), encode(true));

export async function reportEndedSessions() {
  for (const [key] of await storage.entries(ENDED)) {
    await postSignOut(key.slice(ENDED.length));
    await storage.remove([key]);
  }
}
