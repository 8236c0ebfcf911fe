// A file with several invoices becomes a document for each. The first keeps the id, and the ids of the others follow
// from it and their pages, so every step can be repeated.
import { blankDocument, type PageRange } from "@tax-receipts/core";
import { v5 as derivedId } from "uuid";
import type { Context } from "../../context";
import { requireAllowance, spendAllowance } from "../allowance.service";
import { documentFolder, fileKey } from "../documents/file-keys";
import type { Ledger } from "../documents/ledger";
import { findDocument, NOTHING_READ, type StoredDocument } from "../documents/stored-document";
import { queueAnalysis } from "../documents/queueing";

/** The documents that these parts of its file will be, not yet saved. */
export function siblingsOf(document: StoredDocument, parts: PageRange[]): StoredDocument[] {
  const { userId, sha256 } = document;
  return parts.map((pageRange) => {
    const id = derivedId(`from page ${pageRange.first}`, document.id);
    return { ...blankDocument({ ...document, id, pageRange }), ...NOTHING_READ, userId, sha256 };
  });
}

/** Comes before `queueSiblings`, so that no document is ever without its file. */
export async function storeCopies(context: Context, siblings: StoredDocument[], bytes: Uint8Array): Promise<void> {
  const userId = siblings[0]?.userId;
  if (!userId) return;
  // One large file can become a hundred.
  await requireAllowance(context, "split", userId);
  for (const sibling of siblings) await context.storage.put(fileKey(sibling), bytes);
  await spendAllowance(context, "split", userId, siblings.length * bytes.length);
}

/** Each is then read from its own pages by a job of its own. One that is there already, or was deleted, is left alone. */
export async function queueSiblings(
  { jobs }: Context,
  ledger: Ledger,
  first: StoredDocument,
  siblings: StoredDocument[],
): Promise<void> {
  const { sha256, holdsTfn } = first;
  for (const sibling of siblings) {
    const existing = await findDocument(ledger.tx, ledger.userId, sibling.id);
    if (existing?.sha256 || existing?.deleted) continue;
    // After a restore from a backup, a phone may have sent the document back ahead of its file.
    await queueAnalysis(jobs, ledger, { ...(existing ?? sibling), sha256, holdsTfn });
  }
}

/** Removes the copies that have no document, because the user deleted one meanwhile. */
export async function removeSpareCopies({ db, storage }: Context, siblings: StoredDocument[]): Promise<void> {
  for (const sibling of siblings) {
    const saved = await findDocument(db, sibling.userId, sibling.id);
    if (!saved || saved.deleted) await storage.removeFolder(documentFolder(sibling));
  }
}
