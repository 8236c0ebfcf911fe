// The analysis job: read the file, apply the rules, and let the AI provider review the result if there is one.
import { type ErrorCode, isClaimable, sydneyDate } from "@tax-receipts/core";
import type { Context } from "../../context";
import type { JobData } from "../../jobs/queue";
import { loadAccount, taxpayerOf } from "../accounts/account.service";
import { type AiClient, ProviderBusy, ProviderUnreached } from "../ai/client";
import { prepareReview, reviewPurchase } from "../ai/review";
import { AnalysisError } from "../analysis-error";
import { suggestDeductions } from "../deductions/suggest";
import { withDuplicateLink } from "../documents/duplicates";
import { loadFile } from "../documents/file.service";
import { type Ledger, unlessAccountDeleted, withLedger } from "../documents/ledger";
import { withRememberedName } from "../documents/seller-names";
import { findDocument, type StoredDocument } from "../documents/stored-document";
import { loadTranscript } from "../inbox/transcripts";
import { isOutage } from "../outage";
import { applyKind } from "./apply-kind";
import { applyFields, applyReading } from "./apply-reading";
import { isCancellation, untilDeleted } from "./cancelling";
import { hintsFor } from "./hints";
import { learnName } from "./renaming";
import { queueSiblings, removeSpareCopies, siblingsOf, storeCopies } from "./splitting";
import { purchaseOf, suggestAgain, withSuggestions } from "./suggestions";

type Job = JobData["analyse-document"];

const MAX_ATTEMPTS = 3;
const RETRY_STEP_SECONDS = 1;
const LONGEST_BUSY_MS = 24 * 3600_000;
const PASSING_FAULTS: ErrorCode[] = ["reader_failed", "ai_timeout", "ai_unavailable"];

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
    const isDue = document?.status === "uploaded" || document?.status === "analysing";
    return isDue ? step(document, ledger) : undefined;
  });
  return unlessAccountDeleted(ran);
}

const currentTaxpayer = async ({ tx, userId }: Ledger) => taxpayerOf(await loadAccount(tx, userId));

async function readAndJudge(context: Context, job: Job, started: StoredDocument): Promise<void> {
  const { file, reading } = await untilDeleted(context.db, started, async (turn) => {
    const file = await loadFile(context, started);
    const transcript = await loadTranscript(context, started);
    if (transcript) return { file, reading: await context.reader.mail("read", [transcript, sydneyDate()], turn) };
    return { file, reading: await context.reader.read(file, sydneyDate(), hintsFor(started), turn) };
  });
  const siblings = siblingsOf(started, reading.laterParts);
  await storeCopies(context, siblings, file.bytes);
  await ifStillDue(context, job, async (document, ledger) => {
    const named = await withRememberedName(ledger.tx, applyReading(document, reading, context.keys));
    const read = await withDuplicateLink(ledger.tx, named);
    const account = await loadAccount(ledger.tx, ledger.userId);
    const judged = await suggestAgain(ledger.tx, applyKind(read, account), taxpayerOf(account));
    // A payslip or a bank statement has nothing for the provider to review, so it never leaves the server.
    await ledger.save({ ...judged, status: context.ai && isClaimable(judged) ? "analysing" : "analysed" });
    await queueSiblings(context, ledger, judged, siblings);
    // The user may have named the seller before its ABN was read.
    await learnName(context.jobs, ledger, document, judged);
  });
  await removeSpareCopies(context, siblings);
}

async function review(context: Context, ai: AiClient, job: Job): Promise<void> {
  const asked = await ifStillDue(context, job, async (document, ledger) => {
    // The user may have called it a payslip while it waited for a busy provider.
    if (!isClaimable(document)) return void (await ledger.save({ ...document, status: "analysed" }));
    const account = await loadAccount(ledger.tx, ledger.userId);
    const purchase = await purchaseOf(ledger.tx, document, taxpayerOf(account));
    const suggestions = suggestDeductions(purchase);
    const payload = prepareReview(purchase, suggestions, account.user.email);
    // Stored before the call, so that the user sees what left even when the call fails.
    const { revision } = await ledger.save({ ...document, aiPayload: payload.text });
    return { purchase, suggestions, payload, revision, sentBefore: document.aiPayload };
  });
  if (!asked) return;

  const answered = reviewPurchase(ai, asked.payload, asked.purchase, asked.suggestions);
  const { fields, suggestions } = await answered.catch(async (error: unknown) => {
    if (error instanceof ProviderUnreached) {
      await ifStillDue(context, job, (document, { save }) => save({ ...document, aiPayload: asked.sentBefore }));
    }
    throw error;
  });
  await ifStillDue(context, job, async (document, ledger) => {
    // A total that the provider picked is still one that the receipt did not bear out.
    const settled = await withDuplicateLink(ledger.tx, applyFields(document, fields, ["totalCents"]));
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
  const started = await ifStillDue(context, job, (document, { save }) => save({ ...document, status: "analysing" }));
  if (!started) return;
  try {
    // Waiting for a busy provider does not read the file again.
    if (!job.busySince || !context.ai) await readAndJudge(context, job, started);
    if (context.ai) await review(context, context.ai, job);
  } catch (error) {
    if (isCancellation(error)) return;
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
