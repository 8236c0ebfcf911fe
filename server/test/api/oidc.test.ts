import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { client, signIn } from "../support/client";
import { freePort } from "../support/environment";
import { claim } from "../support/invoices";
import {
  browseTo,
  newSigningKey,
  PHONE_APP,
  PUBLIC_CLIENT,
  SECRET_CLIENT,
  startProvider,
} from "../support/oidc-provider";
import { useServer } from "../support/server";
import { runCli } from "../support/server-process";

const PORT = String(await freePort());
const WEB_APP = `http://127.0.0.1:${PORT}/sign-in`;
const provider = await startProvider(`http://127.0.0.1:${PORT}`);
const { idToken } = provider;
afterAll(provider.stop);
const server = useServer({ PORT, OIDC_ISSUER: provider.issuer, ...PUBLIC_CLIENT });

const attempt = (returnTo) => client(server.url).call("POST", "/auth/attempt", { returnTo });
const finish = (answered) => client(server.url).call("POST", "/auth/session", { provider: "oidc-code", ...answered });

async function answered(returnTo = WEB_APP) {
  const { url, ticket } = (await attempt(returnTo)).body;
  return { ticket, answer: await browseTo(url, returnTo) };
}

test("a public client's code signs in once", async () => {
  const code = await answered();
  expect((await finish(code)).body.user.email).toBe("pat@example.test");
  expect((await finish(code)).status).toBe(401);
});

test("an answer is no use with another device's ticket, even under that ticket's state", async () => {
  const [mine, theirs] = [await answered(), await answered()];
  const stolen = new URLSearchParams(mine.answer);
  stolen.set("code", new URLSearchParams(theirs.answer).get("code"));
  for (const answer of [theirs.answer, String(stolen)]) {
    expect((await finish({ ticket: mine.ticket, answer })).status).toBe(401);
  }
});

test("a refusal at the provider is said to be one", async () => {
  provider.account = null;
  onTestFinished(() => void (provider.account = "pat"));
  expect((await finish(await answered())).body.error.message).toMatch(/didn't sign you in/);
});

describe("with a client secret", () => {
  beforeAll(() => server.restart(SECRET_CLIENT));
  afterAll(() => server.restart());

  test("the phone and the browser both sign in by way of the server's callback", async () => {
    const [phone, browser] = [await finish(await answered(PHONE_APP)), await finish(await answered())];
    expect([phone.status, phone.body.user.id]).toEqual([200, browser.body.user.id]);
  });

  test("an answer is passed to our own apps only", async () => {
    const elsewhere = "https://elsewhere.example/sign-in";
    const state = `x.${Buffer.from(elsewhere).toString("base64url")}`;
    const relayed = await fetch(`${server.url}/api/auth/callback?code=1&state=${state}`, { redirect: "manual" });
    expect([(await attempt(elsewhere)).status, relayed.status]).toEqual([422, 422]);
  });

  test("a wrong secret is named as the cause", async () => {
    await server.restart({ ...SECRET_CLIENT, OIDC_CLIENT_SECRET: "wrong" });
    expect((await finish(await answered())).body.error.message).toMatch(/client id or secret/);
  });
});

const present = (token) => client(server.url).call("POST", "/auth/session", { provider: "oidc", token });
const sessionOf = async (claims) => (await present(await idToken(claims))).body;

test("users are known by subject, never by email", async () => {
  const first = await sessionOf({ sub: "one", email: "shared@example.test" });
  expect((await sessionOf({ sub: "one", email: "new@example.test" })).user.id).toBe(first.user.id);
  expect((await sessionOf({ sub: "two", email: "shared@example.test" })).user.id).not.toBe(first.user.id);
});

test.each([
  { aud: "another-app" },
  { iss: "http://127.0.0.1:1" },
  { exp: 1000 },
  { exp: undefined },
  { sub: undefined },
])("a token with %j is refused", async (claims) =>
  expect((await present(await idToken({ sub: "one", ...claims }))).status).toBe(401),
);

test("a token signed by another key, or by none, is refused", async () => {
  const forged = await idToken({ sub: "one" }, newSigningKey());
  const unsigned = `${Buffer.from('{"alg":"none"}').toString("base64url")}.${forged.split(".")[1]}.`;
  for (const token of [forged, unsigned, "nonsense"]) expect((await present(token)).status).toBe(401);
});

test("local sign-in and local billing are off", async () => {
  await expect(signIn(server.url, "a@example.test")).rejects.toThrow("401");
  const user = client(server.url, (await sessionOf({ sub: "one" })).token);
  expect((await user.call("POST", "/entitlement/purchase")).body.error.code).toBe("billing_off");
});

test("a local account can be linked to its new identity", async () => {
  await server.restart({ OIDC_ISSUER: "", OIDC_CLIENT_ID: "" });
  const local = await server.newUser();
  const { id } = await claim(local);
  await server.stop();
  expect(await runCli(["link-account", local.email, "moved"], server.env).exited).toMatchObject({ code: 0 });
  await server.restart();
  const { token } = await sessionOf({ sub: "moved" });
  expect(await client(server.url, token).documents()).toMatchObject([{ id }]);
});

test("a provider that is down gives 503 at every step, and not a refusal", async () => {
  const [token, code] = [await idToken({ sub: "one" }), await answered()];
  await server.restart();
  provider.stop();
  for (const { status, body } of [await attempt(WEB_APP), await finish(code), await present(token)]) {
    expect([status, body.error.message]).toEqual([503, expect.stringMatching(/provider is unavailable/)]);
  }
});
