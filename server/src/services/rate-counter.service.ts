import { eq, lt, sql } from "drizzle-orm";
import { now } from "../db/columns";
import { preparedOnce } from "../db/prepared";
import { rateCounters } from "../db/schema/system";
import type { Db } from "../db/types";

const { hits, resetsAt } = rateCounters;

const upsertHit = preparedOnce((db) => {
  const lapsed = lt(resetsAt, sql.placeholder("now"));
  return db
    .insert(rateCounters)
    .values({ key: sql.placeholder("key"), hits: 1, resetsAt: sql.placeholder("resetsAt") })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        hits: sql`case when ${lapsed} then 1 else ${hits} + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${resetsAt} end`,
      },
    })
    .returning({ hits, resetsAt })
    .prepare("upsert_hit");
});

/** Counts one hit in a fixed window. The count is in the database, so that a limit holds across processes. */
export async function countHit(db: Db, key: string, windowMs: number): Promise<{ hits: number; resetsAt: string }> {
  const first = { hits: 1, resetsAt: new Date(Date.now() + windowMs).toISOString() };
  const [counted = first] = await upsertHit(db).execute({ ...first, key, now: now() });
  return counted;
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
