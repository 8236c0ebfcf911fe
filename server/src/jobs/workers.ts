import type { Context } from "../context";
import { removeExpiredSessions } from "../services/accounts/session.service";
import { analyseDocument } from "../services/analysis/analysis.service";
import { rejudgePending } from "../services/analysis/rejudging";
import { unlessAccountDeleted, withLedger } from "../services/documents/ledger";
import { fileMail } from "../services/inbox/filing.service";
import { sparingMemory } from "../services/inbox/memory";
import { removeOldMail } from "../services/inbox/spool.service";
import { removeLapsedCounters } from "../services/rate-counter.service";

export async function startWorkers(context: Context): Promise<void> {
  const { jobs, reader, storage, db, ai } = context;
  // With a provider most of a job is spent waiting for it, so more jobs keep the reader busy.
  await jobs.work("analyse-document", reader.concurrency * (ai ? 4 : 1), (job) => analyseDocument(context, job));
  await jobs.work("unpack-mail", 2, ({ mailId, bytes }) => sparingMemory(bytes, () => fileMail(context, mailId)));
  await jobs.work("rejudge-pending", 1, ({ userId, afterId }) =>
    unlessAccountDeleted(withLedger(db, userId, (ledger) => rejudgePending(jobs, ledger, afterId))),
  );
  await jobs.work("remove-files", 1, ({ folder }) => storage.removeFolder(folder));
  await jobs.work("tidy-up", 1, async () => {
    await removeExpiredSessions(db);
    await removeLapsedCounters(db);
    await removeOldMail(context);
  });
  await jobs.hourly("tidy-up");
}
