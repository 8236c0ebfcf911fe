import type { Context } from "../context";
import { removeExpiredSessions } from "../services/accounts/session.service";
import { analyseDocument } from "../services/analysis/analysis.service";
import { rejudgePending } from "../services/analysis/rejudging";
import { renameWaiting } from "../services/analysis/renaming";
import { queueTextRestoring, restoreText } from "../services/analysis/restore-text";
import { unlessAccountDeleted, withLedger } from "../services/documents/ledger";
import { examineEarlierMail, fileMail } from "../services/inbox/filing.service";
import { queueUpgrades, upgradeDocuments } from "../services/edits/upgrade";
import { sparingMemory } from "../services/inbox/memory";
import { removeSpentMail } from "../services/inbox/spent-mail";
import { removeOldMail } from "../services/inbox/spool.service";
import { scrubIfDue } from "../services/privacy/scrub";
import { removeLapsedCounters } from "../services/rate-counter.service";

/** Three documents keep the reader's threads busy. The rest are for other users, whose pages then take turns. */
const ANALYSES = { total: 12, each: 3 };
/** Most of a job is then spent waiting for the provider. */
const ANALYSES_WITH_PROVIDER = { total: 24, each: 8 };
const ONE_AT_A_TIME = { total: 1, each: 1 };

export async function startWorkers(context: Context): Promise<void> {
  const { jobs, storage, db, ai } = context;
  jobs.work("analyse-document", ai ? ANALYSES_WITH_PROVIDER : ANALYSES, (job) => analyseDocument(context, job));
  jobs.work("unpack-mail", { total: 2, each: 1 }, ({ mailId, bytes }) =>
    sparingMemory("unpacking", bytes, () => fileMail(context, mailId)),
  );
  jobs.work("rejudge-pending", ONE_AT_A_TIME, ({ userId, afterId }) =>
    unlessAccountDeleted(withLedger(db, userId, (ledger) => rejudgePending(jobs, ledger, afterId))),
  );
  jobs.work("rename-waiting", ONE_AT_A_TIME, ({ userId, abn }) =>
    unlessAccountDeleted(withLedger(db, userId, (ledger) => renameWaiting(jobs, ledger, abn))),
  );
  jobs.work("upgrade-documents", ONE_AT_A_TIME, ({ userId }) =>
    unlessAccountDeleted(upgradeDocuments(context, userId)),
  );
  jobs.work("remove-files", ONE_AT_A_TIME, ({ folder }) => storage.removeFolder(folder));
  jobs.work("remove-spent-mail", ONE_AT_A_TIME, ({ userId, documentId }) =>
    removeSpentMail(context, userId, documentId),
  );
  jobs.work("restore-text", ONE_AT_A_TIME, () => restoreText(context));
  jobs.work("tidy-up", ONE_AT_A_TIME, async () => {
    await removeExpiredSessions(db);
    await removeLapsedCounters(db);
    await examineEarlierMail(context);
    await removeOldMail(context);
    await scrubIfDue(context);
  });
  await jobs.hourly("tidy-up");
  await queueTextRestoring(context);
  await queueUpgrades(context);
}
