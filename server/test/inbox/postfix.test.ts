import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { until } from "../support/client";
import { useServer } from "../support/server";
import { compose, invoice, RECEIPT_HTML, withFiles } from "./mails";
import { startPostfix } from "./postfix";
import { addressOf, arrivals, deliver } from "./smtp";

const DOMAIN = "inbox.example";

/** The sender's own server, to which bounces come. */
async function startSendersServer() {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData: (stream, { envelope }, reply) =>
      text(stream).then((raw) => reply(void received.push({ to: envelope.rcptTo[0].address, raw }))),
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  return { received, port: smtp.server.address().port, close: () => new Promise((done) => smtp.close(done)) };
}

// scripts/with-services.sh sets this.
describe.runIf(process.env.TEST_POSTFIX)("through Postfix", () => {
  const server = useServer({ INBOX_DOMAIN: DOMAIN });
  const users = {};
  let postfix, senders;

  beforeAll(async () => {
    const forwards = {};
    for (const name of ["sam", "kim", "lee"]) {
      users[name] = await server.newUser({ subscribed: true });
      forwards[`${name}@home.example`] = await addressOf(users[name]);
    }
    senders = await startSendersServer();
    postfix = await startPostfix({
      inbox: { domain: DOMAIN, port: server.smtpPort },
      otherPort: senders.port,
      forwards,
    });
  });
  afterAll(async () => {
    await postfix?.close();
    await senders?.close();
  });

  async function documentsOf(user) {
    await until(async () => (await user.must("GET", "/inbox/mail")).mail.length > 0);
    return (await arrivals(user)).documents;
  }

  test("a forwarded mail arrives with its attachment unchanged", async () => {
    const pdf = await invoice();
    expect(await deliver(postfix, "sam@home.example", withFiles(pdf))).toBe(250);
    const documents = await documentsOf(users.sam);
    expect(documents).toMatchObject([{ source: "email", totalCents: 12000 }]);
    expect(await users.sam.download(documents[0].id)).toEqual(pdf);
  });

  test("after our 451 it tries again, and one document is made", async () => {
    const { storage } = server.context();
    const { put } = storage;
    let faults = 1;
    const spy = vi.spyOn(storage, "put").mockImplementation(async (key, bytes) => {
      if (key.endsWith("/message") && faults-- > 0) throw new Error("disk full");
      return put(key, bytes);
    });
    onTestFinished(() => spy.mockRestore());

    await deliver(postfix, "kim@home.example", compose({ html: RECEIPT_HTML }));
    expect(await documentsOf(users.kim)).toMatchObject([{ totalCents: 12000 }]);
    expect(postfix.log()).toMatch(/orig_to=<kim@home.example>.*status=deferred.*451 /);
  });

  test("after our 550 for a replaced address it tells the sender", async () => {
    await users.lee.must("POST", "/inbox/regenerate");
    await deliver(postfix, "lee@home.example", compose());
    const bounce = await until(() => senders.received[0]);
    expect(bounce.to).toBe("sender@home.example");
    expect(bounce.raw).toMatch(/Diagnostic-Code: smtp; 550 .*No such address here/);
    expect((await arrivals(users.lee)).mail).toEqual([]);
  });
});
