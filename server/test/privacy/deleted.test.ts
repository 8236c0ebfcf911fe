import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { scrubIfDue } from "../../src/services/privacy/scrub";
import { sweepFiles } from "../../src/services/privacy/sweep";
import { compose } from "../inbox/mails";
import { addressOf, arrivals, deliver } from "../inbox/smtp";
import { inDays, setClock } from "../support/clock";
import { EMBEDDED } from "../support/environment";
import { claim, invoice } from "../support/invoices";
import { useServer } from "../support/server";

const EVENTUALLY = { timeout: 30_000 };

async function keysOf(server, user) {
  const keys = [];
  for await (const { key } of server.context().storage.list()) if (key.startsWith(user.id)) keys.push(key);
  return keys.sort();
}

describe("the embedded database", () => {
  const server = useServer(EMBEDDED);

  const filesHolding = (word) =>
    readdirSync(server.dataDir, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name))
      .filter((path) => readFileSync(path).includes(word));

  test("holds no word of a deleted account or receipt after the weekly scrub", async () => {
    const { db } = server.context();
    const [gone, staying] = [await server.newUser({ email: "xanthorrhoea@example.test" }), await server.newUser()];
    await scrubIfDue(server.context());
    await claim(gone, { merchant: "Quokka Gulch Medical" });
    await gone.must("POST", "/chat", { text: "Can I claim a theremin?" });
    const deleted = await staying.analyse(await invoice({ merchant: "Bilby Hollow Medical" }));
    const kept = await claim(staying, { merchant: "Numbat Ridge Medical" });
    // As in a database that has run for a while: rows are sampled, and log files wait to be reused.
    for (const statement of ["analyze", "select pg_switch_wal()", "checkpoint"]) await db.execute(statement);
    await gone.must("DELETE", "/account");
    await staying.must("DELETE", `/documents/${deleted.id}`);

    const words = ["Quokka", "quokka", "xanthorrhoea", "theremin", "Bilby"];
    expect(words.filter((word) => filesHolding(word).length)).toEqual(words);
    setClock(inDays(8));
    await scrubIfDue(server.context());
    await server.stop();
    expect(words.flatMap(filesHolding)).toEqual([]);
    await server.restart();
    expect(await staying.documents()).toMatchObject([{ id: kept.id, merchant: "Numbat Ridge Medical" }]);
  });
});

describe("stored files", () => {
  const server = useServer();

  test("a mail goes with the last document made from it", async () => {
    const user = await server.newUser();
    const pdfs = [await invoice(), await invoice({ merchant: "Numbat Ridge Medical" })];
    const attachments = pdfs.map((content, index) => ({ filename: `${index}.pdf`, content }));
    await deliver(server, await addressOf(user), compose({ attachments }));
    const { documents } = await arrivals(user);
    const isSettled = async () =>
      !JSON.parse((await server.dumpTables())["pgboss.job"]).some(
        ({ name, state }) => name.startsWith("remove") && state !== "completed",
      );

    await user.must("DELETE", `/documents/${documents[0].id}`);
    await expect.poll(isSettled, EVENTUALLY).toBe(true);
    expect((await user.must("GET", "/inbox/mail")).mail).toHaveLength(1);
    await user.must("DELETE", `/documents/${documents[1].id}`);
    await expect.poll(isSettled, EVENTUALLY).toBe(true);
    expect([(await user.must("GET", "/inbox/mail")).mail, await keysOf(server, user)]).toEqual([[], []]);
  });

  test("the sweep takes what no document owns, and nothing that one might", async () => {
    const { storage } = server.context();
    const [user, gone] = [await server.newUser(), await server.newUser()];
    const [live, deleted] = [await claim(user), await claim(user, { merchant: "Bilby Hollow Medical" })];
    const origin = { source: "camera", mimeType: "image/jpeg", createdAt: new Date().toISOString() };
    const { document: waiting } = await user.must("POST", "/documents", { id: randomUUID(), ...origin });
    await storage.put(`${gone.id}/${randomUUID()}/message`, Buffer.from("mail"));
    await user.must("DELETE", `/documents/${deleted.id}`);
    await gone.must("DELETE", "/account");
    await expect
      .poll(async () => [...(await keysOf(server, user)), ...(await keysOf(server, gone))], EVENTUALLY)
      .toHaveLength(1);

    const hash = "a".repeat(64);
    const owned = [
      ...(await keysOf(server, user)),
      `${user.id}/${waiting.id}/${hash}`,
      `${user.id}/${randomUUID()}/${hash}`,
    ];
    const strays = [
      `${user.id}/${live.id}/${hash}`,
      `${user.id}/${live.id}/${live.sha256}.${randomUUID()}.draft`,
      `${user.id}/${deleted.id}/${hash}`,
      `${gone.id}/${randomUUID()}/${hash}`,
    ];
    for (const key of [...owned.slice(1), ...strays]) await storage.put(key, Buffer.from("bytes"));
    await sweepFiles(server.context());
    expect(await keysOf(server, gone)).toHaveLength(1);

    setClock(inDays(2));
    await sweepFiles(server.context());
    expect([await keysOf(server, user), await keysOf(server, gone)]).toEqual([owned.sort(), []]);
  });
});
