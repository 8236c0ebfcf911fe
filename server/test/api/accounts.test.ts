import { text } from "node:stream/consumers";
import { createHash, generateKeyPairSync, randomUUID } from "node:crypto";
import { jwtDecrypt } from "jose";
import { describe, expect, test } from "vitest";
import { deriveKeys } from "../../src/config/keys";
import { tfnVault } from "../../src/db/schema/accounts";
import { personalCode } from "../../src/services/accounts/local-sign-in";
import { client, codeFor, SIGN_IN_CODE, signIn } from "../support/client";
import { inDays, setClock } from "../support/clock";
import { useServer } from "../support/server";
import { runCli } from "../support/server-process";

const agent = generateKeyPairSync("x25519");
const server = useServer({ AGENT_PUBLIC_KEY: agent.publicKey.export({ type: "spki", format: "pem" }) });

/** Standard output alone, since libraries may print warnings beside it. */
const printedCode = async (email) => (await text(runCli(["sign-in-code", email], server.env).child.stdout)).trim();

describe("local sign-in", () => {
  test("an address is one account however it is typed, with no profile at first", async () => {
    const first = await signIn(server.url, "casey@example.test");
    expect((await signIn(server.url, " Casey@Example.TEST ", codeFor(first.email))).id).toBe(first.id);
    expect((await first.call("GET", "/profile")).status).toBe(404);
  });

  test("a personal code opens its own account only", async () => {
    const code = await printedCode("Robin@example.test");
    await signIn(server.url, "robin@example.test", code.toUpperCase().replaceAll("-", " "));
    await expect(signIn(server.url, "casey@example.test", code)).rejects.toThrow("401");
  });

  test("the printed code makes an account, and cannot open one", async () => {
    const attempts = await Promise.allSettled(
      [1, 2, 3].map(() => signIn(server.url, "lee@example.test", SIGN_IN_CODE)),
    );
    expect(attempts.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
    await expect(signIn(server.url, "LEE@example.test", SIGN_IN_CODE)).rejects.toThrow(/401.*personal code/);
  });

  test("the code of a deleted account does not open the next one at that address", async () => {
    const email = "sam@example.test";
    await (await signIn(server.url, email)).must("DELETE", "/account");
    const oldCode = codeFor(email);
    const next = await signIn(server.url, email, SIGN_IN_CODE);
    await expect(signIn(server.url, email, oldCode)).rejects.toThrow("401");
    const recovered = await printedCode(email);
    expect(await next.must("GET", "/auth/code")).toEqual({ code: recovered });
  });

  test("a personal code that the first release printed is still the same", async () => {
    const secrets = { ...server.context(), keys: deriveKeys("k".repeat(32)) };
    expect(await personalCode(secrets, "robin@example.test")).toBe("31b4-63ab-1cc1-4942");
  });

  test("signing out everywhere ends one account's sessions", async () => {
    const [phone, stranger] = [await server.newUser(), await server.newUser()];
    const laptop = await signIn(server.url, phone.email);
    await phone.must("DELETE", "/auth/sessions");
    const replies = await Promise.all([phone, laptop, stranger].map((user) => user.call("GET", "/profile")));
    expect(replies.map(({ status }) => status)).toEqual([401, 401, 200]);
  });

  test("a session can be ended by its token's hash, which opens nothing", async () => {
    const user = await server.newUser();
    const tokenHash = createHash("sha256").update(user.token).digest("hex");
    expect((await client(server.url, tokenHash).call("GET", "/profile")).status).toBe(401);
    await client(server.url).must("POST", "/auth/sign-out", { tokenHash });
    expect((await user.call("GET", "/profile")).status).toBe(401);
  });

  test("a device with no session can learn that its account was deleted, and nothing else", async () => {
    const [gone, live] = [await server.newUser(), await server.newUser()];
    await gone.must("DELETE", "/account");
    const states = [gone.id, live.id, randomUUID()].map((id) => client(server.url).must("GET", `/accounts/${id}`));
    expect(await Promise.all(states)).toEqual([{ deleted: true }, { deleted: false }, { deleted: false }]);
  });

  test("a token is never stored or logged, and ends on sign-out or after 90 days", async () => {
    const [phone, laptop] = [await signIn(server.url, "a@example.test"), await signIn(server.url, "a@example.test")];
    await phone.must("DELETE", "/auth/session");
    expect((await phone.call("GET", "/documents")).status).toBe(401);
    expect((await laptop.call("GET", "/documents")).status).toBe(200);
    expect(JSON.stringify([await server.dumpTables(), server.logLines])).not.toContain(laptop.token);
    setClock(inDays(91));
    expect((await laptop.call("GET", "/documents")).status).toBe(401);
  });
});

describe("the TFN vault", () => {
  const entries = () => server.context().db.select().from(tfnVault);

  test("only the agent's private key opens it, and it names its owner", async () => {
    const user = await server.newUser();
    expect(await user.must("PUT", "/tfn", { tfn: "123-456 782" })).toEqual({ last3: "782" });
    const [{ ciphertext, keyId }] = await entries();

    const { payload, protectedHeader } = await jwtDecrypt(ciphertext, agent.privateKey);
    expect([payload, protectedHeader.kid]).toEqual([{ tfn: "123456782", sub: user.id }, keyId]);
    const { agentKey, keys } = server.context();
    for (const held of [agentKey, keys.files]) await expect(jwtDecrypt(ciphertext, held)).rejects.toThrow();
    expect(JSON.stringify([await server.dumpTables(), server.logLines])).not.toMatch(/123.?456.?782|PRIVATE KEY/);

    await user.must("PUT", "/tfn", { tfn: "876543210" });
    expect((await user.must("GET", "/profile")).tfnLast3).toBe("210");
    await user.must("DELETE", "/tfn");
    expect(await entries()).toEqual([]);
  });

  test("a TFN that fails the checksum is not saved", async () => {
    const { status, body } = await (await server.newUser()).call("PUT", "/tfn", { tfn: "123456789" });
    expect([status, body.error.message, await entries()]).toEqual([422, expect.stringMatching(/checksum/), []]);
  });
});

describe("every request", () => {
  test("has an id that the log repeats, and security headers", async () => {
    const { headers } = await client(server.url).call("GET", "/health");
    expect(headers.get("content-security-policy")).toContain("script-src 'self'");
    await expect
      .poll(() => server.logLines.map((line) => JSON.parse(line)))
      .toContainEqual(
        expect.objectContaining({ requestId: headers.get("x-request-id"), route: "/health", status: 200 }),
      );
  });

  test("that is malformed gets a JSON error that does not quote it", async () => {
    const headers = { "content-type": "application/json" };
    const reply = await fetch(`${server.url}/api/auth/session`, { method: "POST", headers, body: "{876543210" });
    expect([reply.status, await reply.json()]).toEqual([
      400,
      { error: { code: "bad_request", message: "The request could not be read." } },
    ]);
  });

  test("is described in OpenAPI", async () => {
    const { paths } = await client(server.url).must("GET", "/openapi.json");
    const { schema } = paths["/documents/{id}"].patch.requestBody.content["application/json"];
    expect(Object.keys(schema.properties)).toContain("totalCents");
    expect(paths["/health"].get.security).toEqual([]);
  });
});

// Last, because it shuts this address out.
test("guessing sign-in codes is cut off, also across a restart", async () => {
  const guess = () =>
    client(server.url).call("POST", "/auth/session", { provider: "local", token: "no", email: "a@example.test" });
  setClock(inDays(1));
  for (let tries = 0; tries < 30; tries++) expect((await guess()).status).toBe(401);
  await server.restart();
  const { status, headers } = await guess();
  expect([status, Number(headers.get("retry-after")) > 0]).toEqual([429, true]);
});
