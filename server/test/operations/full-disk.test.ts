// Mounts a small disk, so it runs only as root and with TEST_SMALL_DISK=1, as in `.ci/run`.
import { execFileSync } from "node:child_process";
import { appendFileSync, rmSync, statfsSync } from "node:fs";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { until } from "../support/client";
import { EMBEDDED, temporaryFolder } from "../support/environment";
import { invoice } from "../support/invoices";
import { runCli, spawnServer } from "../support/server-process";

describe.runIf(process.env.TEST_SMALL_DISK)("on a small disk", { timeout: 300_000 }, () => {
  let disk, server, user, pdf;
  const freeBytes = () => statfsSync(disk).bavail * statfsSync(disk).bsize;
  const makeRoom = () => rmSync(join(disk, "filler"));

  function fillUpTo(bytesLeft) {
    try {
      appendFileSync(join(disk, "filler"), Buffer.alloc(Math.max(0, freeBytes() - bytesLeft)));
    } catch (error) {
      // The server may have taken the last of it first.
      if (error.code !== "ENOSPC") throw error;
    }
  }

  beforeAll(async () => {
    disk = temporaryFolder();
    execFileSync("mount", ["-t", "tmpfs", "-o", "size=260m", "tmpfs", disk]);
    server = await spawnServer({ ...EMBEDDED, READER_THREADS: "1", DATA_DIR: join(disk, "data") });
    [user, pdf] = [await server.newUser(), await invoice()];
  });
  afterAll(async () => {
    await server?.close();
    execFileSync("umount", [disk]);
    rmSync(disk, { recursive: true });
  });

  test("uploads stop at the floor, and go on once a user has deleted some", async () => {
    const large = Buffer.concat([pdf, Buffer.alloc(19e6, " ")]);
    const ids = [];
    const uploadWithoutEnd = async () => {
      for (;;) ids.push(await user.upload(large));
    };
    await expect(uploadWithoutEnd()).rejects.toThrow("disk_full");
    expect(freeBytes()).toBeGreaterThan(60e6);
    for (const id of ids) await user.must("DELETE", `/documents/${id}`);
    await until(() => freeBytes() > 150e6);
    expect((await user.analyse(pdf)).status).toBe("analysed");
  });

  test("a database that another program leaves no room recovers by itself, with nothing lost", async () => {
    const ids = [];
    for (let count = 0; count < 3; count++) ids.push((await user.analyse(pdf)).id);
    async function isRefusedWhenFull() {
      fillUpTo(0);
      return (await user.call("GET", "/documents")).status === 503;
    }
    // Even a read counts against a rate limit, so in time the database must write what it cannot.
    await until(isRefusedWhenFull, { seconds: 200, everyMs: 0 });
    makeRoom();
    await until(async () => (await user.call("GET", "/documents")).ok);
    for (const id of ids) expect(await user.download(id)).toEqual(pdf);
    expect((await user.analyse(pdf)).status).toBe("analysed");
  });

  test("with 15 MB free it stops when told to, and says in one sentence why it will not start", async () => {
    fillUpTo(15e6);
    expect(await server.stop()).toMatchObject({ code: 0 });
    const refusal = { code: 1, output: expect.stringMatching(/^The disk that holds .* has \d+ MB free.*\.\n$/) };
    expect(await runCli(["serve"], server.env).exited).toEqual(refusal);
  });
});
