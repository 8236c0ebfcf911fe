// Loads what `priceYear` needs.
import type { Books } from "@tax-receipts/core";
import { and, eq, type SQL } from "drizzle-orm";
import { documents } from "../../db/schema/documents";
import type { Db } from "../../db/types";
import { fromRow, SYNCED_COLUMNS } from "../documents/stored-document";
import { liveRecords } from "../records/stored-record";

export async function loadBooks(db: Db, userId: string, filter?: SQL): Promise<Books> {
  const rows = await db
    .select(SYNCED_COLUMNS)
    .from(documents)
    .where(and(eq(documents.userId, userId), eq(documents.deleted, false), filter));
  return { documents: rows.map(fromRow), records: await liveRecords(db, userId) };
}
