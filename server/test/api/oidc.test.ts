import { OAuth2Issuer, OAuth2Server } from "oauth2-mock-server";
import { afterAll, beforeAll, expect, test } from "vitest";
import { client, signIn } from "../support/client";
import { claim } from "../support/invoices";
import { useServer } from "../support/server";
import { runCli } from "../support/server-process";

const provider = new OAuth2Server();
const oidc = () => ({ OIDC_ISSUER: provider.issuer.url, OIDC_CLIENT_ID: "receipts" });

beforeAll(async () => {
  await provider.issuer.keys.generate("RS256");
  await provider.start(0, "127.0.0.1");
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
});
afterAll(() => provider.listening && provider.stop());
const server = useServer(oidc);

const idToken = (claims, issuer = provider.issuer) =>
  issuer.buildToken({
    scopesOrTransform: (_header, payload) => Object.assign(payload, { aud: "receipts", ...claims }),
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
  const forger = Object.assign(new OAuth2Issuer(), { url: provider.issuer.url });
  await forger.keys.generate("RS256", { kid: provider.issuer.keys.get().kid });
  const forged = await idToken({ sub: "one" }, forger);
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

test("a provider that is down gives 503, not a refusal", async () => {
  const token = await idToken({ sub: "one" });
  await server.restart();
  await provider.stop();
  expect((await present(token)).status).toBe(503);
});
