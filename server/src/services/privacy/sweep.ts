// Removes files that a kill, or two uploads at once, left behind.
import { idSchema } from "@tax-receipts/core";
import type { Context } from "../../context";
import { isAccountDeleted } from "../accounts/account.service";
import { findDocument } from "../documents/stored-document";

/** No write takes this long. */
const SETTLED_MS = 24 * 3600_000;

const isId = (text: string) => idSchema.safeParse(text).success;

/**
 * Only the database's own word condemns a file. One that it knows nothing of stays, since the database may be an older
 * backup, and so does one whose document still waits for a file.
 */
async function isUnowned({ db }: Context, key: string): Promise<boolean> {
  const [userId = "", id = "", name = ""] = key.split("/");
  if (!isId(userId) || !isId(id)) return false;
  if (name.endsWith(".draft")) return true;
  const document = await findDocument(db, userId, id);
  if (!document) return isAccountDeleted(db, userId);
  const lostTheRace = document.sha256 !== null && /^[\da-f]{64}$/.test(name) && name !== document.sha256;
  return document.deleted || lostTheRace;
}

export async function sweepFiles(context: Context): Promise<void> {
  for await (const { key, modifiedAt } of context.storage.list()) {
    if (modifiedAt < Date.now() - SETTLED_MS && (await isUnowned(context, key))) await context.storage.remove(key);
  }
}
