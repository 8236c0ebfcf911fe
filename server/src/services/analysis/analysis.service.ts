// The analysis job: read the file, apply the rules, and let the AI provider review the result if there is one.
import { type ErrorCode, isClaimable, sydneyDate } from "@tax-receipts/core";
import type { Context } from "../../context";
import type { JobData } from "../../jobs/queue";
import { type Account, loadAccount, taxpayerOf } from "../accounts/account.service";
import { ProviderBusy, ProviderUnreached } from "../ai/client";
import { prepareReview, reviewPurchase } from "../ai/review";
import { AllowanceUsed } from "../allowance.service";
import { AnalysisError } from "../analysis-error";
import { suggestDeductions } from "../deductions/suggest";
import { withLinks } from "../documents/links";
import { loadFile } from "../documents/file.service";
import { type Ledger, unlessAccountDeleted, withLedger } from "../documents/ledger";
import { withRememberedName } from "../documents/seller-names";
import { findDocument, type StoredDocument } from "../documents/stored-document";
import { loadTranscript } from "../inbox/transcripts";
import { isOutage } from "../outage";
import { applyKind } from "./apply-kind";
import { applyFields, applyReading } from "./apply-reading";
import { isCancellation, whileWanted } from "./cancelling";
import { hintsFor } from "./hints";
import { learnName } from "./renaming";
import { queueSiblings, removeSpareCopies, siblingsOf, storeCopies } from "./splitting";
import { purchaseOf, suggestAgain, withSuggestions } from "./suggestions";

type Job = JobData["analyse-document"];

const MAX_ATTEMPTS = 3;
const RETRY_STEP_SECONDS = 1;
const LONGEST_BUSY_MS = 24 * 3600_000;
const PASSING_FAULTS: ErrorCode[] = ["reader_failed", "ai_timeout", "ai_unavailable"];

const isDue = (document?: StoredDocument): document is StoredDocument =>
  document?.status === "uploaded" || document?.status === "analysing";

/**
 * Runs `step` on the document as it is now, since the user may have changed it meanwhile.
 * Does nothing once the document or its account is deleted, or another run of this job has finished it.
 */
function ifStillDue<T>(
  { db }: Context,
  { userId, documentId }: Job,
  step: (document: StoredDocument, ledger: Ledger) => Promise<T>,
) {
  const ran = withLedger(db, userId, async (ledger) => {
    const document = await findDocument(ledger.tx, userId, documentId);
    return isDue(document) ? step(document, ledger) : undefined;
  });
  return unlessAccountDeleted(ran);
}

const currentTaxpayer = async ({ tx, userId }: Ledger) => taxpayerOf(await loadAccount(tx, userId));

/** Most files are read before anyone could look, so only a slow one is marked as being analysed. */
function readFile(context: Context, job: Job, started: StoredDocument) {
  const isWanted = async () =>
    Boolean(
      await ifStillDue(context, job, async (document, { save }) =>
        document.status === "uploaded" ? save({ ...document, status: "analysing" }) : document,
      ),
    );
  return whileWanted(job.userId, isWanted, async (turn) => {
    const [file, transcript] = await Promise.all([loadFile(context, started), loadTranscript(context, started)]);
    if (transcript) return { file, reading: await context.reader.mail("read", [transcript, sydneyDate()], turn) };
    return { file, reading: await context.reader.read(file, sydneyDate(), hintsFor(started), turn) };
  });
}

/** Saves the document with what the rules suggest. Where the provider is to review that, gives what to ask it. */
async function judge({ ai }: Context, { tx, save }: Ledger, document: StoredDocument, account: Account) {
  // A payslip or a bank statement has nothing for the provider to review, so it never leaves the server.
  if (!ai || !isClaimable(document)) {
    await save({ ...(await suggestAgain(tx, document, taxpayerOf(account))), status: "analysed" });
    return undefined;
  }
  const purchase = await purchaseOf(tx, document, taxpayerOf(account));
  const suggestions = suggestDeductions(purchase);
  const payload = prepareReview(purchase, suggestions, account.user.email);
  // Stored before the call, so that the user sees what left even when the call fails.
  const { revision } = await save({
    ...withSuggestions(document, suggestions, purchase.document.things),
    status: "analysing",
    aiPayload: payload.text,
  });
  return { ai, purchase, suggestions, payload, revision, sentBefore: document.aiPayload };
}

type Question = NonNullable<Awaited<ReturnType<typeof judge>>>;

async function readAndJudge(context: Context, job: Job, started: StoredDocument): Promise<Question | void> {
  const { file, reading } = await readFile(context, job, started);
  const siblings = siblingsOf(started, reading.laterParts);
  await storeCopies(context, siblings, file.bytes);
  const question = await ifStillDue(context, job, async (document, ledger) => {
    const named = await withRememberedName(ledger.tx, applyReading(document, reading, context.keys));
    const account = await loadAccount(ledger.tx, ledger.userId);
    const read = await withLinks(ledger.tx, applyKind(named, account));
    const question = await judge(context, ledger, read, account);
    await queueSiblings(context, ledger, read, siblings);
    // The user may have named the seller before its ABN was read.
    await learnName(context.jobs, ledger, document, read);
    return question;
  });
  await removeSpareCopies(context, siblings);
  return question;
}

const judgeAgain = (context: Context, job: Job) =>
  ifStillDue(context, job, async (document, ledger) =>
    judge(context, ledger, document, await loadAccount(ledger.tx, ledger.userId)),
  );

async function review(context: Context, job: Job, asked: Question): Promise<void> {
  const answered = reviewPurchase(asked.ai, asked.payload, asked.purchase, asked.suggestions);
  const { fields, suggestions } = await answered.catch(async (error: unknown) => {
    if (error instanceof ProviderUnreached) {
      await ifStillDue(context, job, (document, { save }) => save({ ...document, aiPayload: asked.sentBefore }));
    }
    throw error;
  });
  await ifStillDue(context, job, async (document, ledger) => {
    // A total that the provider picked is still one that the receipt did not bear out.
    const settled = await withLinks(ledger.tx, applyFields(document, fields, ["totalCents"]));
    // The reviewed suggestions fit only the document that the provider was shown.
    const reviewed =
      document.revision === asked.revision
        ? withSuggestions(settled, suggestions)
        : await suggestAgain(ledger.tx, settled, await currentTaxpayer(ledger));
    await ledger.save({ ...reviewed, status: "analysed" });
  });
}

/** Whatever was read before the failure stays, with its suggestions. */
function recordFailure(context: Context, job: Job, errorCode: ErrorCode) {
  return ifStillDue(context, job, async (document, { tx, save }) => {
    const failedAttempts = document.failedAttempts + 1;
    if (failedAttempts < MAX_ATTEMPTS && PASSING_FAULTS.includes(errorCode)) {
      await save({ ...document, failedAttempts });
      await context.jobs.add(tx, "analyse-document", job, { startAfter: failedAttempts * RETRY_STEP_SECONDS });
    } else {
      await save({ ...document, failedAttempts, status: "failed", errorCode });
    }
  });
}

export async function analyseDocument(context: Context, job: Job): Promise<void> {
  const started = await findDocument(context.db, job.userId, job.documentId);
  if (!isDue(started)) return;
  try {
    // Waiting for a busy provider does not read the file again.
    const question = await (job.busySince ? judgeAgain(context, job) : readAndJudge(context, job, started));
    if (question) await review(context, job, question);
  } catch (error) {
    if (isCancellation(error)) return;
    if (error instanceof AllowanceUsed) {
      return context.jobs.add(context.db, "analyse-document", job, { startAfter: error.retryAfterSeconds });
    }
    const { busySince = Date.now() } = job;
    if (error instanceof ProviderBusy && Date.now() - busySince < LONGEST_BUSY_MS) {
      return context.jobs.add(context.db, "analyse-document", { ...job, busySince }, { startAfter: error.waitSeconds });
    }
    // An outage is no fault of the document's: the queue runs the job again and no attempt is used.
    if (isOutage(error) && !(error instanceof AnalysisError)) throw error;
    const errorCode = error instanceof AnalysisError ? error.code : "reader_failed";
    context.log.warn("analysis failed", { documentId: job.documentId, errorCode, error });
    await recordFailure(context, job, errorCode);
  }
}
