import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import { z } from "zod";
import { notSignedIn } from "../api-error";
import { Outage } from "../outage";
import type { Identity } from "./identity";

export type IdTokenVerifier = (idToken: string) => Promise<Identity>;

const discoverySchema = z.object({ jwks_uri: z.url() });

async function discoverKeys(issuer: string): Promise<JWTVerifyGetKey> {
  const address = `${issuer.replace(/\/$/, "")}/.well-known/openid-configuration`;
  const reply = await fetch(address, { signal: AbortSignal.timeout(5000) });
  return createRemoteJWKSet(new URL(discoverySchema.parse(await reply.json()).jwks_uri));
}

/** jose reports a key set that is slow, refused or malformed with these, and a dead connection as a TypeError. */
const isProviderFault = (error: unknown) =>
  !(error instanceof errors.JOSEError) ||
  ["ERR_JWKS_TIMEOUT", "ERR_JWKS_INVALID", "ERR_JOSE_GENERIC"].includes(error.code);

/** The provider is first contacted at the first sign-in, so the server starts even while it is down. */
export function createIdTokenVerifier(issuer: string, audience: string): IdTokenVerifier {
  let keys: JWTVerifyGetKey | undefined;
  return async (idToken) => {
    try {
      keys ??= await discoverKeys(issuer);
      const checks = { issuer, audience, requiredClaims: ["exp", "sub"], clockTolerance: 30 };
      const { payload } = await jwtVerify(idToken, keys, checks);
      return { issuer, subject: String(payload.sub), email: typeof payload.email === "string" ? payload.email : "" };
    } catch (cause) {
      if (isProviderFault(cause)) throw new Outage("The sign-in provider is unavailable", { cause });
      throw notSignedIn("The sign-in provider's token was not accepted. Try again.");
    }
  };
}
