import { eq, sql } from "drizzle-orm";
import { now } from "../../db/columns";
import { preparedOnce } from "../../db/prepared";
import { users } from "../../db/schema/accounts";
import { documents } from "../../db/schema/documents";
import { signal } from "../../db/signals";
import type { Db } from "../../db/types";
import { ApiError, notFound, notSignedIn } from "../api-error";
import type { StoredDocument } from "./stored-document";

/** The only way to write a user's documents and records. */
export interface Ledger {
  tx: Db;
  userId: string;
  /** Inserts or replaces the document under the user's next revision. */
  save(document: StoredDocument): Promise<StoredDocument>;
  /** Records take their revisions from the same count, so that one cursor follows both. */
  nextRevision(): number;
}

const isOwner = eq(users.id, sql.placeholder("userId"));

const lockOwner = preparedOnce((db) =>
  db.select({ revision: users.revision }).from(users).where(isOwner).for("no key update").prepare("lock_owner"),
);

const announceRevision = preparedOnce((db) =>
  db
    .update(users)
    .set({ revision: sql`${sql.placeholder("revision")}` })
    .where(isOwner)
    .returning({ sent: signal(sql.placeholder("topic")) })
    .prepare("announce_revision"),
);

async function insert(tx: Db, document: StoredDocument) {
  const inserted = await tx.insert(documents).values(document).onConflictDoNothing().returning({ id: documents.id });
  // The id is someone else's.
  if (inserted.length === 0) throw notFound("document");
}

/**
 * Runs `work` in a transaction that holds the user's row. One user's writes therefore commit in the order of their
 * revisions, and a sync cursor can never pass over a change that commits late.
 */
export function withLedger<T>(db: Db, userId: string, work: (ledger: Ledger) => Promise<T>): Promise<T> {
  return db.transaction(async (tx) => {
    const [user] = await lockOwner(tx).execute({ userId });
    if (!user) throw notSignedIn("This account was deleted.");
    let { revision } = user;

    async function save(document: StoredDocument) {
      const saved = { ...document, revision: ++revision, updatedAt: now() };
      if (document.revision > 0) await tx.update(documents).set(saved).where(eq(documents.id, saved.id));
      else await insert(tx, saved);
      return saved;
    }

    const result = await work({ tx, userId, save, nextRevision: () => ++revision });
    if (revision !== user.revision) await announceRevision(tx).execute({ userId, revision, topic: `user ${userId}` });
    return result;
  });
}

/** For jobs, which have nothing left to do once the account has gone. */
export const unlessAccountDeleted = <T>(work: Promise<T>) =>
  work.catch((error: unknown) => {
    if (!(error instanceof ApiError && error.code === "not_signed_in")) throw error;
  });
