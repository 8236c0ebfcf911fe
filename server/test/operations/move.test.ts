// Runs only beside PostgreSQL and S3: `npm run test:services`.
import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { Outage } from "../../src/services/outage";
import { client } from "../support/client";
import { EMBEDDED, freshEnvironment, TEST_DATABASE_URL } from "../support/environment";
import { claim, invoice } from "../support/invoices";
import { startTestServer } from "../support/server";
import { runCli, spawnServer } from "../support/server-process";

test.runIf(TEST_DATABASE_URL)("an embedded server moves whole to PostgreSQL and S3", { timeout: 300_000 }, async () => {
  const small = await startTestServer(EMBEDDED);
  const user = await small.newUser({ subscribed: true });
  const claimed = await claim(user, {}, { workUsePct: 50 });
  await user.must("POST", "/chat", { text: "Can I claim scrubs?" });
  const { documents, cursor } = await user.must("GET", "/documents");
  const bytes = await user.download(claimed.id);
  vi.spyOn(small.context().storage, "get").mockRejectedValue(new Outage("File storage is unavailable"));
  const unread = await user.upload(await invoice({ items: [["Fob watch", 2400]] }));

  const FILE_KEY = readFileSync(join(small.dataDir, "file.key"), "utf8");
  const { env } = await freshEnvironment({ DATA_DIR: small.dataDir, FILE_KEY, READER_THREADS: "1" });
  const move = async (changes = {}) => (await runCli(["move"], { ...env, ...changes }).exited).output;
  expect(await move()).toMatch("stop it first");
  await small.stop();
  expect(await move({ FILE_KEY: "x".repeat(32) })).toMatch("FILE_KEY is not the file key");
  expect(await move()).toMatch(/ 2 {2}documents\n.*Moved and verified/s);
  expect(await move()).toMatch("already in use");

  rmSync(small.dataDir, { recursive: true });
  const large = await spawnServer(env);
  onTestFinished(large.close);
  const there = client(large.url, user.token);
  expect(await there.documents()).toEqual(expect.arrayContaining(documents));
  expect(await there.download(claimed.id)).toEqual(bytes);
  expect(await there.settled(unread)).toMatchObject({ status: "analysed", totalCents: 2400 });
  expect((await there.must("GET", `/documents?since=${cursor}`)).restarted).toBe(false);
  await there.must("POST", "/chat", { text: "Can I claim parking?" });
  const { messages } = await there.must("GET", "/chat");
  const asked = messages.filter(({ role }) => role === "user").map(({ text }) => text);
  expect(asked).toEqual(["Can I claim scrubs?", "Can I claim parking?"]);
});
