import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type pg from "pg";
import type { Logger } from "../config/logger";

const OPTIONS = { casing: "snake_case" } as const;

export function ormOn(pool: pg.Pool, log: Logger): NodePgDatabase {
  pool.on("error", (error) => log.warn("database connection lost", { error }));
  // A connection that drops while in use rejects its query, and also emits an error that would end the process.
  pool.on("connect", (client) => client.on("error", () => {}));

  const db = drizzle(pool, OPTIONS);
  // Each keeps the column names and statements that it has worked out.
  const byConnection = new WeakMap<pg.PoolClient, NodePgDatabase>();
  // Drizzle never returns a connection whose BEGIN failed, so a few outages would empty the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    const own = byConnection.get(client) ?? drizzle(client, OPTIONS);
    byConnection.set(client, own);
    return own.transaction(work, config).finally(() => client.release());
  };
  return db;
}
