// Runs only beside PostgreSQL and S3: `npm run test:services`.
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { createTransport } from "nodemailer";
import { describe, expect, onTestFinished, test } from "vitest";
import { client, isSettled, until } from "../support/client";
import { freePort, freshEnvironment, TEST_DATABASE_URL } from "../support/environment";
import { invoice } from "../support/invoices";
import { spawnServer } from "../support/server-process";

/** Stands between the server and a service on loopback, so that a test can cut the line. */
async function cuttableLine(address) {
  const url = new URL(address);
  const target = Number(url.port);
  const sockets = new Set();
  const relay = createServer((incoming) => {
    const outgoing = connect(target, "127.0.0.1");
    incoming.pipe(outgoing).pipe(incoming);
    for (const socket of [incoming, outgoing]) sockets.add(socket.on("error", () => {}));
  });
  url.port = String(await freePort());
  const mend = () => once(relay.listen(Number(url.port), "127.0.0.1"), "listening");
  const cut = () => [relay.close(), sockets.forEach((socket) => socket.destroy())];
  await mend();
  onTestFinished(cut);
  return { url: url.href, cut, mend };
}

async function start(env) {
  const server = await spawnServer({ READER_THREADS: "1", ...env });
  onTestFinished(server.close);
  return server;
}

async function sharedSettings() {
  const { env, removeData } = await freshEnvironment();
  removeData();
  return { DATABASE_URL: env.DATABASE_URL, FILE_KEY: env.FILE_KEY, S3_ENDPOINT: env.S3_ENDPOINT };
}

const mail = async (server, to) =>
  createTransport({ host: "127.0.0.1", port: server.smtpPort }).sendMail({
    from: "shop@example.test",
    to,
    attachments: [{ content: await invoice() }],
  });

describe.runIf(TEST_DATABASE_URL)("on PostgreSQL and S3", { timeout: 180_000 }, () => {
  test("separate processes start together on an empty database and share the work and the limits", async () => {
    const shared = await sharedSettings();
    const roles = ["api", "api", "mail", "worker"];
    const [first, second, mailer] = await Promise.all(roles.map((ROLES) => start({ ...shared, ROLES })));
    const user = await first.newUser();
    const [elsewhere, bytes] = [client(second.url, user.token), await invoice()];

    const id = await user.upload(bytes);
    expect((await elsewhere.must("GET", `/documents/${id}?wait=50`)).totalCents).toBe(12_000);
    expect((await elsewhere.call("GET", (await user.document(id)).fileUrl)).bytes).toEqual(bytes);
    await mail(mailer, (await user.must("GET", "/inbox")).address);
    await until(async () => (await user.documents()).filter(isSettled).length === 2);

    const guess = (server) =>
      client(server.url).call("POST", "/auth/session", { provider: "local", token: "no", email: "a@example.test" });
    await Promise.all(Array.from({ length: 30 }, () => guess(first)));
    expect((await guess(second)).status).toBe(429);
  });

  test.each(["DATABASE_URL", "S3_ENDPOINT"])("with %s down nothing is lost, and work resumes", async (setting) => {
    const shared = await sharedSettings();
    const line = await cuttableLine(shared[setting]);
    const server = await start({ ...shared, [setting]: line.url });
    const [user, bytes, refusedId] = [await server.newUser(), await invoice(), randomUUID()];
    const { address } = await user.must("GET", "/inbox");
    const acknowledged = await Promise.all(Array.from({ length: 12 }, () => user.upload(bytes)));

    line.cut();
    await expect(user.upload(bytes, { id: refusedId })).rejects.toThrow(/503.*unavailable/);
    await expect(mail(server, address)).rejects.toMatchObject({ response: expect.stringMatching(/^4\d\d /) });
    await line.mend();

    await user.upload(bytes, { id: refusedId });
    for (const id of [...acknowledged, refusedId]) {
      expect((await user.settled(id, { seconds: 90 })).status).toBe("analysed");
    }
  });

  test("SIGTERM finishes the request under way", async () => {
    const server = await start(await sharedSettings());
    const [user, bytes, id] = [await server.newUser(), await invoice(), randomUUID()];
    const origin = { id, source: "share", mimeType: "application/pdf", createdAt: new Date().toISOString() };
    const { uploadUrl } = await user.must("POST", "/documents", origin);

    const socket = connect(Number(server.env.PORT), "127.0.0.1");
    const headers = [`Authorization: Bearer ${user.token}`, `Content-Length: ${bytes.length}`, "Expect: 100-continue"];
    socket.write(`PUT ${uploadUrl} HTTP/1.1\r\nHost: test\r\n${headers.join("\r\n")}\r\n\r\n`);
    await once(socket, "data");
    const stopped = server.stop();
    await until(() =>
      user.call("GET", "/health").then(
        () => false,
        () => true,
      ),
    );
    socket.write(bytes);
    expect(String(await once(socket, "data"))).toMatch(/^HTTP\/1.1 200/);
    expect((await stopped).code).toBe(0);
  });
});
