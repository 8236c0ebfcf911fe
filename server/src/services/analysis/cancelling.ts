import type { Db } from "../../db/types";
import { findDocument, type StoredDocument } from "../documents/stored-document";
import type { Turn } from "../reading/types";

const CHECK_INTERVAL_MS = 1000;

class Cancellation extends Error {}

/** Gives `read` a turn that is cancelled once the document or its account is deleted, by whichever process. */
export async function untilDeleted<T>(db: Db, { userId, id }: StoredDocument, read: (turn: Turn) => Promise<T>) {
  const cancelling = new AbortController();
  async function cancelIfDeleted() {
    const document = await findDocument(db, userId, id);
    if (!document || document.deleted) cancelling.abort(new Cancellation());
  }
  // While the database is down, reading goes on.
  const checks = setInterval(() => cancelIfDeleted().catch(() => {}), CHECK_INTERVAL_MS);
  try {
    return await read({ userId, signal: cancelling.signal });
  } finally {
    clearInterval(checks);
  }
}

export const isCancellation = (error: unknown) => error instanceof Cancellation;
