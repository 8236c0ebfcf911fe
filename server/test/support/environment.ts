import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { SIGN_IN_CODE } from "./client";

/** Set by `scripts/with-services.sh`, to run the same tests on PostgreSQL and S3. */
export const { TEST_DATABASE_URL, TEST_S3_ENDPOINT } = process.env;

/** Settings that keep a test on the embedded database and the disk in any case. */
export const EMBEDDED = { DATABASE_URL: "", FILE_KEY: "", S3_ENDPOINT: "", S3_BUCKET: "", S3_ACCESS_KEY_ID: "" };

export async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

export const temporaryFolder = () => mkdtempSync(join(tmpdir(), "tax-receipts-"));

async function serviceSettings() {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const admin = new pg.Client(TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  return {
    DATABASE_URL: new URL(name, TEST_DATABASE_URL).href,
    FILE_KEY: randomUUID(),
    S3_ENDPOINT: TEST_S3_ENDPOINT,
    S3_BUCKET: "receipts",
    S3_ACCESS_KEY_ID: "test",
    S3_SECRET_ACCESS_KEY: "test",
  };
}

/** Settings for a server of its own, on free loopback ports and with no data. */
export async function freshEnvironment(overrides = {}) {
  const env = {
    PORT: String(await freePort()),
    SMTP_PORT: String(await freePort()),
    DATA_DIR: overrides.DATA_DIR ?? temporaryFolder(),
    SIGN_IN_CODE,
    ...(TEST_DATABASE_URL && (await serviceSettings())),
    ...overrides,
  };
  return {
    env,
    url: `http://127.0.0.1:${env.PORT}`,
    smtpPort: Number(env.SMTP_PORT),
    dataDir: env.DATA_DIR,
    removeData: () => rmSync(env.DATA_DIR, { recursive: true, force: true }),
  };
}
