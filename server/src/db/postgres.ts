import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import { describeError, type Logger } from "../config/logger";
import { SetupError } from "../config/setup-error";
import { ormOn } from "./orm";
import { type Connection, MIGRATIONS } from "./types";

const MIGRATION_LOCK = 4870;

/** Processes that start together take turns. The lock ends with the connection. */
async function migrateInTurn(options: pg.ClientConfig) {
  const client = new pg.Client(options);
  await client.connect().catch((error) => {
    const { message, code } = describeError(error);
    throw new SetupError(`Cannot connect to PostgreSQL (${code ?? message}): check DATABASE_URL.`);
  });
  try {
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    await client.end();
  }
}

export async function connectPostgres(connectionString: string, log: Logger): Promise<Connection> {
  const options = { connectionString, connectionTimeoutMillis: 5000 };
  await migrateInTurn(options);

  const pool = new pg.Pool({ ...options, query_timeout: 20_000 });
  return { db: ormOn(pool, log), queueOptions: { ...options, max: 5 }, close: () => pool.end() };
}
