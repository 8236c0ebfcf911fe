// A new occupation changes what is suggested, but only where the user has not yet had a say.
import { isDeepStrictEqual } from "node:util";
import { and, eq, gt } from "drizzle-orm";
import { documents } from "../../db/schema/documents";
import type { Jobs } from "../../jobs/queue";
import { loadAccount, taxpayerOf } from "../accounts/account.service";
import type { Ledger } from "../documents/ledger";
import { fromRow, hasDeduction } from "../documents/stored-document";
import { suggestAgain } from "./suggestions";

/** Few enough that the embedded database, with its one connection, keeps nobody else waiting. */
const BATCH_SIZE = 20;

/** Does one batch, and leaves the rest to a job. */
export async function rejudgePending(jobs: Jobs, { tx, userId, save }: Ledger, afterId?: string): Promise<void> {
  const taxpayer = taxpayerOf(await loadAccount(tx, userId));
  const untouched = hasDeduction({ userDecision: "pending", editedByUser: false, carried: null });
  const batch = await tx
    .select()
    .from(documents)
    .where(and(eq(documents.userId, userId), untouched, afterId ? gt(documents.id, afterId) : undefined))
    .orderBy(documents.id)
    .limit(BATCH_SIZE);
  for (const document of batch.map(fromRow)) {
    const judged = await suggestAgain(tx, document, taxpayer);
    if (!isDeepStrictEqual(judged.deductions, document.deductions)) await save(judged);
  }
  const last = batch[BATCH_SIZE - 1];
  if (last) await jobs.add(tx, "rejudge-pending", { userId, afterId: last.id });
}
