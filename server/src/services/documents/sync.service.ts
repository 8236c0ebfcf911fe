import { fyOf, priceDocument, sydneyDate, type SyncPage } from "@tax-receipts/core";
import { and, eq, getTableColumns, gt, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { preparedOnce } from "../../db/prepared";
import { users } from "../../db/schema/accounts";
import { documents } from "../../db/schema/documents";
import type { Db } from "../../db/types";
import type { Account } from "../accounts/account.service";
import { withLedger } from "./ledger";
import { fromRow, hasDeduction, selectDocuments } from "./stored-document";
import { showDocument } from "./visibility";

const PAGE_SIZE = 200;

const { rawText: _text, aiPayload: _payload, ...SYNCED_COLUMNS } = getTableColumns(documents);

const changedRows = preparedOnce((db) =>
  db
    .select(SYNCED_COLUMNS)
    .from(documents)
    .where(and(eq(documents.userId, sql.placeholder("userId")), gt(documents.revision, sql.placeholder("since"))))
    .orderBy(documents.revision)
    .limit(PAGE_SIZE + 1)
    .prepare("changed_rows"),
);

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

  const rows = await changedRows(db).execute({ userId: account.user.id, since });
  const page = rows.slice(0, PAGE_SIZE);
  return {
    documents: page.map((row) => showDocument(account, fromRow(row))),
    cursor: `${view}_${page.at(-1)?.revision ?? since}`,
    hasMore: rows.length > PAGE_SIZE,
    restarted: Boolean(cursor) && !holds,
    epoch,
  };
}
