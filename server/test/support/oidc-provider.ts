// The certified oidc-provider package, with a sign-in page that lets `provider.account` straight in.
import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { SignJWT } from "jose";
import Provider from "oidc-provider";
import { freePort } from "./environment";

export const PHONE_APP = "taxreceipts://sign-in";
export const PUBLIC_CLIENT = { OIDC_CLIENT_ID: "public", OIDC_CLIENT_SECRET: "" };
export const SECRET_CLIENT = { OIDC_CLIENT_ID: "confidential", OIDC_CLIENT_SECRET: "a secret of the server's" };

export const newSigningKey = () => generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey;

/** `serverUrl` is where our server will listen. */
export async function startProvider(serverUrl) {
  const issuer = `http://127.0.0.1:${await freePort()}`;
  const key = newSigningKey();
  const oidc = new Provider(issuer, {
    jwks: { keys: [{ ...key.export({ format: "jwk" }), kid: "one" }] },
    cookies: { keys: ["test"] },
    claims: { email: ["email"] },
    features: { devInteractions: { enabled: false } },
    ttl: { Interaction: 600, Session: 600, Grant: 600, AccessToken: 600, IdToken: 600 },
    findAccount: (_, sub) => ({ accountId: sub, claims: () => ({ sub, email: `${sub}@example.test` }) }),
    clients: [
      { client_id: "public", token_endpoint_auth_method: "none", redirect_uris: [`${serverUrl}/sign-in`] },
      {
        client_id: SECRET_CLIENT.OIDC_CLIENT_ID,
        client_secret: SECRET_CLIENT.OIDC_CLIENT_SECRET,
        token_endpoint_auth_method: "client_secret_post",
        redirect_uris: [`${serverUrl}/api/auth/callback`],
      },
    ],
  });

  async function interact(request, response) {
    const accountId = provider.account;
    if (!accountId) return oidc.interactionFinished(request, response, { error: "access_denied" });
    const { params } = await oidc.interactionDetails(request, response);
    const grant = new oidc.Grant({ accountId, clientId: params.client_id });
    grant.addOIDCScope(params.scope);
    await oidc.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  }

  const serve = oidc.callback();
  const server = createServer((request, response) =>
    (request.url.startsWith("/interaction/") ? interact : serve)(request, response),
  );
  await once(server.listen(new URL(issuer).port, "127.0.0.1"), "listening");

  const provider = {
    issuer,
    /** Null refuses the sign-in. */
    account: "pat",
    idToken: (claims, signingKey = key) =>
      new SignJWT({ iss: issuer, aud: "public", exp: Math.floor(Date.now() / 1000) + 600, ...claims })
        .setProtectedHeader({ alg: "RS256", kid: "one" })
        .sign(signingKey),
    stop: () => server.close().closeAllConnections(),
  };
  return provider;
}

/** Does what a browser would with a sign-in address, and gives the query that reaches the app. */
export async function browseTo(start, returnTo) {
  const cookies = [];
  let [url, form] = [start, undefined];
  while (!url.startsWith(`${returnTo}?`)) {
    const headers = { cookie: cookies.join("; ") };
    const reply = await fetch(url, { method: form ? "POST" : "GET", body: form, headers, redirect: "manual" });
    cookies.unshift(...reply.headers.getSetCookie().map((cookie) => cookie.split(";")[0]));
    const page = await reply.text();
    const action = /<form method="post" action="([^"]+)"/.exec(page)?.[1];
    const next = reply.headers.get("location") ?? action;
    if (!next) throw new Error(`${url} answered ${reply.status}: ${page}`);
    const fields = [...page.matchAll(/name="(\w+)" value="([^"]*)"/g)].map(([, name, value]) => [name, value]);
    [url, form] = [new URL(next, url).href, action && new URLSearchParams(fields)];
  }
  return url.slice(returnTo.length + 1);
}
