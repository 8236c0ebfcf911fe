// Loads what `priceYear` needs.
import { type Books, priceYear, type Year } from "@tax-receipts/core";
import { and, eq, gt, type SQL } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { documents } from "../../db/schema/documents";
import { users } from "../../db/schema/accounts";
import type { Db } from "../../db/types";
import type { Account } from "../accounts/account.service";
import { fromRow, SYNCED_COLUMNS } from "../documents/stored-document";
import { liveRecords } from "../records/stored-record";

export async function loadBooks(db: Db, userId: string, filter?: SQL): Promise<Books> {
  const rows = await db
    .select(SYNCED_COLUMNS)
    .from(documents)
    .where(and(eq(documents.userId, userId), eq(documents.deleted, false), filter));
  return { documents: rows.map(fromRow), records: await liveRecords(db, userId) };
}

/** One user's books as they stood at `revision`, and the years priced from them. Callers must not change either. */
interface Shelved {
  revision: number;
  isSubscriber: boolean;
  books: Books;
  years: Map<number, Year>;
}

const MAX_SHELVED_ROWS = 20_000;
/** A deleted account's books leave memory within this time. */
const SHELF_LIFE_MS = 10 * 60_000;

const shelf = new LRUCache<string, Shelved>({
  max: 200,
  maxSize: MAX_SHELVED_ROWS,
  sizeCalculation: ({ books }) => 1 + books.documents.length + books.records.length,
  ttl: SHELF_LIFE_MS,
  ttlAutopurge: true,
});

/** Reads only the documents that changed, so that the rest keep what was worked out about them. */
async function caughtUp(db: Db, { user, isSubscriber }: Account, kept: Shelved | undefined): Promise<Books> {
  const rows = await db
    .select(SYNCED_COLUMNS)
    .from(documents)
    .where(and(eq(documents.userId, user.id), gt(documents.revision, kept?.revision ?? 0)));
  const changedIds = new Set(rows.map(({ id }) => id));
  const unchanged = kept?.books.documents.filter(({ id }) => !changedIds.has(id)) ?? [];
  const changed = rows.filter(({ deleted, staysLocked }) => !deleted && (isSubscriber || !staysLocked));
  return { documents: [...unchanged, ...changed.map(fromRow)], records: await liveRecords(db, user.id) };
}

async function shelvedFor(db: Db, account: Account): Promise<Shelved> {
  const { user, isSubscriber } = account;
  // The account's own revision dates from before whatever this request has saved.
  const [latest] = await db.select({ revision: users.revision }).from(users).where(eq(users.id, user.id));
  const revision = latest?.revision ?? 0;
  const last = shelf.get(user.id);
  const kept = last?.isSubscriber === isSubscriber && last.revision <= revision ? last : undefined;
  if (kept?.revision === revision) return kept;

  const shelved = { revision, isSubscriber, books: await caughtUp(db, account, kept), years: new Map<number, Year>() };
  shelf.set(user.id, shelved);
  return shelved;
}

/** All that this account may see. */
export const booksOf = async (db: Db, account: Account) => (await shelvedFor(db, account)).books;

/** The caller checks that the year is not locked. */
export async function pricedBooks(db: Db, account: Account, fy: number): Promise<{ books: Books; year: Year }> {
  const { books, years } = await shelvedFor(db, account);
  const year = years.get(fy) ?? priceYear(books, fy);
  years.set(fy, year);
  return { books, year };
}
