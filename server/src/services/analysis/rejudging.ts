// A new occupation changes what is suggested, but only where the user has not yet had a say.
import { isDeepStrictEqual } from "node:util";
import { and, eq, gt, inArray } from "drizzle-orm";
import { documents } from "../../db/schema/documents";
import type { Jobs } from "../../jobs/queue";
import { loadAccount, taxpayerOf } from "../accounts/account.service";
import type { Ledger } from "../documents/ledger";
import { hasDeduction, selectDocuments } from "../documents/stored-document";
import { suggestAgain } from "./suggestions";

/** Few enough that the embedded database, with its one connection, keeps nobody else waiting. */
const BATCH_SIZE = 20;

/** Does one batch, and leaves the rest to a job. */
export async function rejudgePending(jobs: Jobs, { tx, userId, save }: Ledger, afterId?: string): Promise<void> {
  const taxpayer = taxpayerOf(await loadAccount(tx, userId));
  const untouched = hasDeduction({ userDecision: "pending", editedByUser: false, carried: null });
  // By id alone, since looking inside every remaining document for each batch would take quadratic time.
  const batch = await tx
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.userId, userId), afterId ? gt(documents.id, afterId) : undefined))
    .orderBy(documents.id)
    .limit(BATCH_SIZE);
  const ids = batch.map(({ id }) => id);
  for (const document of await selectDocuments(tx, userId, and(inArray(documents.id, ids), untouched))) {
    const judged = await suggestAgain(tx, document, taxpayer);
    if (!isDeepStrictEqual(judged.deductions, document.deductions)) await save(judged);
  }
  const last = batch[BATCH_SIZE - 1];
  if (last) await jobs.add(tx, "rejudge-pending", { userId, afterId: last.id });
}
