import { eq, lt, sql } from "drizzle-orm";
import { now } from "../db/columns";
import { preparedOnce } from "../db/prepared";
import { rateCounters } from "../db/schema/system";
import type { Db } from "../db/types";

const { hits, resetsAt } = rateCounters;

interface Count {
  hits: number;
  resetsAt: string;
}

const upsertHit = preparedOnce((db) => {
  const lapsed = lt(resetsAt, sql.placeholder("now"));
  return db
    .insert(rateCounters)
    .values({ key: sql.placeholder("key"), hits: sql.placeholder("hits"), resetsAt: sql.placeholder("resetsAt") })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        hits: sql`case when ${lapsed} then 0 else ${hits} end + excluded.hits`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${resetsAt} end`,
      },
    })
    .returning({ hits, resetsAt })
    .prepare("upsert_hit");
});

/** Counts a hit in a fixed window. The count is in the database, so that a limit holds across processes. */
export async function countHit(db: Db, key: string, windowMs: number, weight = 1): Promise<Count> {
  const first = { hits: weight, resetsAt: new Date(Date.now() + windowMs).toISOString() };
  const [counted = first] = await upsertHit(db).execute({ ...first, key, now: now() });
  return counted;
}

/** The count may be of a window that has passed. */
export async function findHits(db: Db, key: string): Promise<Count | undefined> {
  const [found] = await db.select({ hits, resetsAt }).from(rateCounters).where(eq(rateCounters.key, key));
  return found;
}

export async function uncountHit(db: Db, key: string): Promise<void> {
  await db
    .update(rateCounters)
    .set({ hits: sql`${hits} - 1` })
    .where(eq(rateCounters.key, key));
}

export async function forgetHits(db: Db, key: string): Promise<void> {
  await db.delete(rateCounters).where(eq(rateCounters.key, key));
}

export async function removeLapsedCounters(db: Db): Promise<void> {
  await db.delete(rateCounters).where(lt(resetsAt, now()));
}
