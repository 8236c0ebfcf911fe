import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { documents } from "../../db/schema/documents";
import type { Jobs } from "../../jobs/queue";
import { type Ledger, withLedger } from "./ledger";
import { requireLiveDocument, type StoredDocument } from "./stored-document";

/** A user's tenth waiting document goes behind everyone's ninth, so one backlog holds up nobody else. */
export async function queueAnalysis(jobs: Jobs, { tx, userId, save }: Ledger, document: StoredDocument) {
  const waiting = await tx.$count(documents, and(eq(documents.userId, userId), sql`${documents.status} = 'uploaded'`));
  const queued = await save({ ...document, status: "uploaded", errorCode: null, failedAttempts: 0 });
  await jobs.add(tx, "analyse-document", { userId, documentId: document.id }, { priority: -waiting });
  return queued;
}

/** Tries a failed document again, and leaves any other alone. */
export async function retryAnalysis({ db, jobs }: Context, userId: string, id: string): Promise<StoredDocument> {
  const seen = await requireLiveDocument(db, userId, id);
  if (seen.status !== "failed") return seen;
  return withLedger(db, userId, async (ledger) => {
    const document = await requireLiveDocument(ledger.tx, userId, id);
    return document.status === "failed" ? queueAnalysis(jobs, ledger, document) : document;
  });
}
