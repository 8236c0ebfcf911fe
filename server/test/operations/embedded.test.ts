import fs from "node:fs";
import { syncBuiltinESMExports } from "node:module";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { createLogger } from "../../src/config/logger";
import { connectEmbedded } from "../../src/db/embedded/connect";
import { createDurablePglite, openDurablePglite } from "../../src/db/embedded/durable-pglite";
import { isOutage } from "../../src/services/outage";
import { client } from "../support/client";
import { EMBEDDED, freePort, temporaryFolder } from "../support/environment";
import { claim, invoice } from "../support/invoices";
import { runCli, spawnServer } from "../support/server-process";

const SMALL = { ...EMBEDDED, READER_THREADS: "1" };

function scratchFolder() {
  const folder = temporaryFolder();
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  return folder;
}

// This reaches into PGlite's internals, so it is what tells us when an upgrade has broken them.
test("a commit flushes the write-ahead log to disk", async () => {
  const folder = join(scratchFolder(), "database");
  await createDurablePglite(folder);
  const pglite = await openDurablePglite(folder, () => {});
  const fsync = vi.spyOn(fs, "fsyncSync");
  syncBuiltinESMExports();
  await pglite.exec("create table notes (id int)");
  fsync.mockClear();
  await pglite.exec("insert into notes values (1)");
  const flushedSizes = fsync.mock.calls.map(([file]) => fs.fstatSync(file).size);
  expect(flushedSizes).toContain(16 * 1024 * 1024);
  await pglite.close();
});

test("a database that panics fails its query, and comes back with all that was committed", async () => {
  const folder = scratchFolder();
  const { db, close } = await connectEmbedded(folder, createLogger("error"));
  await db.execute("create table notes (id int); insert into notes values (1)");
  const log = join(folder, "database", "pg_wal");
  fs.renameSync(log, `${log}.away`);
  const overflowing = db.execute("select pg_switch_wal(); insert into notes values (2)");
  await expect(overflowing).rejects.toSatisfy(isOutage);
  fs.renameSync(`${log}.away`, log);
  expect((await db.execute("select id from notes")).rows).toEqual([{ id: 1 }]);
  await close();
}, 120_000);

describe("a server on its own folder", () => {
  let server, user, claimed;
  const cli = (args, env = {}) => runCli(args, { ...server.env, ...env }).exited;
  const refusal = (pattern) => ({ code: 1, output: expect.stringMatching(new RegExp(`^.*${pattern}.*\\.\\n$`)) });

  beforeAll(async () => {
    server = await spawnServer(SMALL);
    user = await server.newUser();
    claimed = await claim(user, {}, { workUsePct: 50 });
  });
  afterAll(() => server.close());

  test("keeps files encrypted", () => {
    const stored = fs.readFileSync(join(server.dataDir, "files", user.id, claimed.id, claimed.sha256), "latin1");
    expect(stored).toMatch(/^TRA1[0-9a-f]{16}/);
    expect(stored).not.toContain("%PDF");
  });

  test("refuses a second process on its folder or its port, in one sentence", async () => {
    expect(await cli(["serve"], { PORT: await freePort() })).toEqual(refusal("A running server is using"));
    expect(await cli(["serve"], { DATA_DIR: scratchFolder(), SMTP_PORT: "0" })).toEqual(refusal("is in use"));
  });

  test("finishes an acknowledged upload after a SIGKILL", async () => {
    const bytes = await invoice({ items: [["Fob watch", 2400]] });
    const id = await user.upload(bytes);
    await server.restart("SIGKILL");
    expect(await user.settled(id)).toMatchObject({ status: "analysed", totalCents: 2400 });
    expect(await user.download(id)).toEqual(bytes);
  });

  test("is backed up while it works, and restored into an empty folder with the same totals and bytes", async () => {
    const [documents, bytes] = [await user.documents(), await user.download(claimed.id)];
    const { cursor } = await user.must("GET", "/documents");
    const [archive, DATA_DIR] = [join(scratchFolder(), "backup.tgz"), temporaryFolder()];
    const [busy, file] = [await server.newUser(), await invoice()];
    const acknowledged = await busy.upload(file);
    const backup = runCli(["backup", archive], server.env);
    while (backup.child.exitCode === null) await busy.upload(file);
    expect(await backup.exited).toMatchObject({ code: 0 });
    expect(await server.stop()).toMatchObject({ code: 0 });

    expect(await cli(["restore", archive])).toEqual(refusal("is not empty"));
    fs.writeFileSync(`${archive}.cut`, fs.readFileSync(archive).subarray(0, 100_000));
    expect(await cli(["restore", `${archive}.cut`], { DATA_DIR })).toEqual(refusal("cannot be read as a backup"));
    expect(await cli(["restore", archive], { DATA_DIR })).toMatchObject({ code: 0 });

    const restored = await spawnServer({ ...SMALL, DATA_DIR });
    onTestFinished(restored.close);
    const there = client(restored.url, user.token);
    expect([await there.documents(), await there.download(claimed.id)]).toEqual([documents, bytes]);
    expect((await there.must("GET", `/documents?since=${cursor}`)).restarted).toBe(true);
    const busyThere = client(restored.url, busy.token);
    const stored = (await busyThere.documents()).filter(({ sha256 }) => sha256).map(({ id }) => id);
    expect(stored).toContain(acknowledged);
    for (const id of stored) expect(await busyThere.download(id)).toEqual(file);
  }, 120_000);

  test("never replaces a missing or wrong file key", async () => {
    await server.stop();
    expect(await cli(["serve"], { FILE_KEY: "x".repeat(32) })).toEqual(refusal("FILE_KEY is not the file key"));
    fs.rmSync(join(server.dataDir, "file.key"));
    expect(await cli(["serve"])).toEqual(refusal("The file key is missing"));
    expect(fs.existsSync(join(server.dataDir, "file.key"))).toBe(false);
  });
});
