import { and, eq, sql } from "drizzle-orm";
import { documents } from "../../db/schema/documents";
import { sellerNames } from "../../db/schema/sellers";
import type { Jobs } from "../../jobs/queue";
import { loadAccount, taxpayerOf } from "../accounts/account.service";
import { withLinks } from "../documents/links";
import type { Ledger } from "../documents/ledger";
import { rememberName, withRememberedName } from "../documents/seller-names";
import { fromRow, hasDeduction, type StoredDocument } from "../documents/stored-document";
import { suggestAgain } from "./suggestions";

const BATCH_SIZE = 20;

const isWaiting = and(
  sql`not ${hasDeduction({ userDecision: "accepted" })}`,
  sql`not ${hasDeduction({ userDecision: "rejected" })}`,
  sql`not ${documents.editedFields} @> '["merchant"]'::jsonb`,
);

/** Gives a seller's remembered name to one batch of the receipts not yet decided on, and leaves the rest to a job. */
export async function renameWaiting(jobs: Jobs, { tx, userId, save }: Ledger, abn: string): Promise<void> {
  const batch = await tx
    .select({ document: documents })
    .from(documents)
    .innerJoin(sellerNames, and(eq(sellerNames.userId, documents.userId), eq(sellerNames.abn, documents.abn)))
    .where(
      and(
        eq(documents.userId, userId),
        eq(documents.abn, abn),
        isWaiting,
        sql`${documents.merchant} is distinct from ${sellerNames.name}`,
      ),
    )
    .limit(BATCH_SIZE);
  const taxpayer = taxpayerOf(await loadAccount(tx, userId));
  for (const { document } of batch) {
    const renamed = await withLinks(tx, await withRememberedName(tx, fromRow(document)));
    await save(await suggestAgain(tx, renamed, taxpayer));
  }
  if (batch.length === BATCH_SIZE) await jobs.add(tx, "rename-waiting", { userId, abn });
}

/** Follows the saving of a change that may have given an ABN a name of the user's. */
export async function learnName(jobs: Jobs, ledger: Ledger, before: StoredDocument, after: StoredDocument) {
  const abn = await rememberName(ledger.tx, before, after);
  if (abn) await renameWaiting(jobs, ledger, abn);
}
