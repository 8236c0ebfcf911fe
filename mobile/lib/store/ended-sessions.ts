// A session that was left offline is ended on the server later. Only its token's hash is kept, which opens nothing.
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { postSignOut } from "../api/auth";
import { records } from "../device/records";
import { encode } from "../sync/layout";

const ENDED = "ended-session/";

export const noteEndedSession = (token: string) =>
  records.set(ENDED + bytesToHex(sha256(utf8ToBytes(token))), encode(true));

export async function reportEndedSessions() {
  for (const [key] of await records.entries(ENDED)) {
    await postSignOut(key.slice(ENDED.length));
    await records.remove([key]);
  }
}
