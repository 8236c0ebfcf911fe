import { fyOf, isLockedYear, type RecordFields, type TaxRecord } from "@tax-receipts/core";
import { and, eq, gt, inArray, isNotNull, lte, type SQL, sql } from "drizzle-orm";
import { now } from "../../db/columns";
import { records } from "../../db/schema/records";
import type { Db } from "../../db/types";
import type { Account } from "../accounts/account.service";

function fromRow({ id, revision, fields, updatedAt }: typeof records.$inferSelect): TaxRecord {
  return { ...(fields ?? { kind: "hidden" }), id, revision, updatedAt, deleted: fields === null };
}

export const ofKind = (...kinds: RecordFields["kind"][]) => inArray(sql`${records.fields}->>'kind'`, kinds);

export const withIds = (ids: string[]) => inArray(records.id, ids);

/** Matches records that hold these values. */
export const withFields = (values: object) => sql`${records.fields} @> ${JSON.stringify(values)}::jsonb`;

export async function liveRecords(db: Db, userId: string, filter?: SQL): Promise<TaxRecord[]> {
  const rows = await db
    .select()
    .from(records)
    .where(and(eq(records.userId, userId), isNotNull(records.fields), filter));
  return rows.map(fromRow);
}

/** Deleted records are found too. */
export async function findRecord(db: Db, userId: string, id: string): Promise<TaxRecord | undefined> {
  const rows = await db
    .select()
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.id, id)));
  return rows.map(fromRow)[0];
}

export async function recordsChanged(db: Db, range: { userId: string; since: number; until: number }, limit: number) {
  const { userId, since, until } = range;
  const rows = await db
    .select()
    .from(records)
    .where(and(eq(records.userId, userId), gt(records.revision, since), lte(records.revision, until)))
    .orderBy(records.revision)
    .limit(limit);
  return rows.map(fromRow);
}

/** Takes the ledger that numbers the change. Null fields leave a tombstone. */
export async function writeRecord(
  { tx, userId, nextRevision }: { tx: Db; userId: string; nextRevision(): number },
  id: string,
  fields: RecordFields | null,
): Promise<TaxRecord> {
  const row = { userId, id, fields, revision: nextRevision(), updatedAt: now() };
  await tx
    .insert(records)
    .values(row)
    .onConflictDoUpdate({ target: [records.userId, records.id], set: row });
  return fromRow(row);
}

/** The last year that a record bears on. A logbook's trips set their vehicle's share for years to come. */
function lastYearOf(record: TaxRecord): number {
  if (record.kind === "asset" && record.sold) return fyOf(record.sold.date);
  if (record.kind === "trip" && record.odometerStart != null) return Infinity;
  return "date" in record ? fyOf(record.date) : Infinity;
}

export function showRecord(account: Account, record: TaxRecord): TaxRecord {
  const { id, revision, updatedAt, deleted } = record;
  return isLockedYear(account, lastYearOf(record)) ? { kind: "hidden", id, revision, updatedAt, deleted } : record;
}
