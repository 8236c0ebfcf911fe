// The real server inside the test's own process, so that a test can look into it and set its clock.
import { Writable } from "node:stream";
import { afterAll, beforeAll } from "vitest";
import winston from "winston";
import { createLogger } from "../../src/config/logger";
import { readSettings } from "../../src/config/settings";
import { startServer } from "../../src/server";
import { newUser } from "./client";
import { freshEnvironment } from "./environment";

export async function startTestServer(overrides = {}) {
  const { env, removeData, ...addresses } = await freshEnvironment({ READER_THREADS: "1", ...overrides });
  const logLines = [];
  const stream = new Writable({ write: (line, _encoding, done) => done(void logLines.push(String(line))) });
  const log = createLogger("http").clear().add(new winston.transports.Stream({ stream }));
  let running = await startServer(readSettings(env), log);

  return {
    ...addresses,
    env,
    logLines,
    context: () => running.context,
    newUser: (options = {}) => newUser(addresses.url, options),
    /** `changes` apply to this start only. */
    async restart(changes = {}) {
      await running.stop();
      running = await startServer(readSettings({ ...env, ...changes }), log);
    },
    /** Every row of every table, the job queue's too, as text. */
    async dumpTables() {
      const query = async (text) => (await running.context.db.execute(text)).rows;
      const tables = await query(
        "select schemaname || '.' || tablename as name from pg_tables where schemaname in ('public', 'pgboss')",
      );
      const dumps = {};
      for (const { name } of tables) dumps[name] = JSON.stringify(await query(`select * from ${name}`));
      return dumps;
    },
    stop: () => running.stop(),
    close: () => running.stop().then(removeData),
  };
}

/** One server for a test file. `overrides` may be a function, for settings that an earlier hook makes. */
export function useServer(overrides = {}) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(typeof overrides === "function" ? await overrides() : overrides));
  });
  afterAll(() => server.close?.());
  return server;
}
