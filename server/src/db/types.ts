import { fileURLToPath } from "node:url";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";
import type { ConstructorOptions } from "pg-boss";

/**
 * The database, or a transaction on it.
 * The embedded database has one connection, so using the outer handle inside a transaction waits for ever.
 */
export type Db = PgDatabase<PgQueryResultHKT & { type: { rows: unknown[] } }>;

export interface Connection {
  db: Db;
  /** How pg-boss reaches the same database. */
  queueOptions: ConstructorOptions;
  close(): Promise<void>;
}

export const MIGRATIONS = { migrationsFolder: fileURLToPath(new URL("../../migrations", import.meta.url)) };
