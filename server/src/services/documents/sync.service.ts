import { fyOf, priceDocument, sydneyDate, type SyncPage } from "@tax-receipts/core";
import { and, eq, gt, lte, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { preparedOnce } from "../../db/prepared";
import { users } from "../../db/schema/accounts";
import { documents } from "../../db/schema/documents";
import type { Db } from "../../db/types";
import type { Account } from "../accounts/account.service";
import { recordsChanged, showRecord } from "../records/stored-record";
import { withLedger } from "./ledger";
import { fromRow, hasDeduction, selectDocuments, SYNCED_COLUMNS } from "./stored-document";
import { showChanges } from "./stub-links";

const PAGE_SIZE = 200;

const changedRows = preparedOnce((db) =>
  db
    .select(SYNCED_COLUMNS)
    .from(documents)
    .where(
      and(
        eq(documents.userId, sql.placeholder("userId")),
        gt(documents.revision, sql.placeholder("since")),
        lte(documents.revision, sql.placeholder("until")),
      ),
    )
    .orderBy(documents.revision)
    .limit(PAGE_SIZE + 1)
    .prepare("changed_rows"),
);

async function latestRevision(db: Db, userId: string): Promise<number> {
  const [user] = await db.select({ revision: users.revision }).from(users).where(eq(users.id, userId));
  return user?.revision ?? 0;
}

/** On the first sync of a new financial year, each asset gets that year's deduction. */
async function carryAssetsForward(db: Db, account: Account) {
  const fy = fyOf(sydneyDate());
  if (account.carriedThroughFy >= fy) return;
  await withLedger(db, account.user.id, async ({ tx, userId, save }) => {
    for (const document of await selectDocuments(tx, userId, hasDeduction({ equipment: {} }))) {
      const { deductions } = priceDocument(document);
      if (deductions.length !== document.deductions.length) await save({ ...document, deductions });
    }
    await tx.update(users).set({ carriedThroughFy: fy }).where(eq(users.id, userId));
  });
}

/**
 * A cursor is a revision, with everything else that decides what a phone was shown: the database's epoch, the tier
 * and the free year. When one of those differs, the sync starts over.
 */
export async function changesSince({ db, epoch }: Context, account: Account, cursor?: string): Promise<SyncPage> {
  await carryAssetsForward(db, account);
  const view = `${epoch}.${account.isSubscriber ? "essential" : "free"}.${account.freeFy}`;
  const [givenView, givenRevision = ""] = cursor?.split("_") ?? [];
  // A revision ahead of ours means that the database went back in time.
  const holds = givenView === view && /^\d+$/.test(givenRevision) && Number(givenRevision) <= account.revision;
  const since = holds ? Number(givenRevision) : 0;

  // Both queries stop at one revision, so that a change between them cannot be passed over.
  const range = { userId: account.user.id, since, until: await latestRevision(db, account.user.id) };
  const rows = await changedRows(db).execute(range);
  const records = await recordsChanged(db, range, PAGE_SIZE + 1);
  // What changed meanwhile has moved past that revision, and a listing is not whole without it.
  const changedMeanwhile = (await latestRevision(db, account.user.id)) > range.until;
  const revisions = [...rows, ...records].map(({ revision }) => revision).sort((a, b) => a - b);
  const last = revisions.slice(0, PAGE_SIZE).at(-1) ?? since;
  const isOnPage = ({ revision }: { revision: number }) => revision <= last;
  return {
    documents: await showChanges(db, account, rows.filter(isOnPage).map(fromRow), since > 0),
    records: records.filter(isOnPage).map((record) => showRecord(account, record)),
    cursor: `${view}_${last}`,
    hasMore: revisions.length > PAGE_SIZE || changedMeanwhile,
    restarted: Boolean(cursor) && !holds,
    epoch,
  };
}
