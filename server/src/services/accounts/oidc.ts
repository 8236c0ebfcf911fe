// Sign-in through an OpenID provider. The server exchanges the code, since only it can keep a client secret.
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import * as openid from "openid-client";
import { notSignedIn } from "../api-error";
import { Outage } from "../outage";
import type { Identity } from "./identity";

export interface OidcSettings {
  issuer: string;
  clientId: string;
  clientSecret?: string;
}

/** What ties the provider's answer to the device that asked for it. */
export interface Exchange {
  redirectUri: string;
  state: string;
  nonce: string;
  codeVerifier: string;
}

export type OidcProvider = ReturnType<typeof createOidcProvider>;

const TIMEOUT_SECONDS = 5;

const providerDown = (cause: unknown) => new Outage("The sign-in provider is unavailable", { cause });

/** Both libraries report a dead connection as a TypeError, and a slow or senseless answer with these. */
const FAULT_CODES = [
  ...["ERR_JWKS_TIMEOUT", "ERR_JWKS_INVALID", "ERR_JOSE_GENERIC"],
  ...["OAUTH_TIMEOUT", "OAUTH_RESPONSE_IS_NOT_CONFORM", "OAUTH_RESPONSE_IS_NOT_JSON"],
];

function refusalOrOutage(error: unknown): Error {
  if (error instanceof openid.AuthorizationResponseError)
    return notSignedIn("The provider didn't sign you in. Try again.");
  const isMisconfigured =
    error instanceof openid.WWWAuthenticateChallengeError ||
    (error instanceof openid.ResponseBodyError && error.error === "invalid_client");
  if (isMisconfigured)
    return notSignedIn("The provider refused this server's client id or secret. Tell whoever runs it.");
  const isVerdict =
    error instanceof errors.JOSEError ||
    error instanceof openid.ClientError ||
    error instanceof openid.ResponseBodyError;
  if (!isVerdict || FAULT_CODES.includes(String(error.code))) return providerDown(error);
  return notSignedIn("The sign-in provider's answer was not accepted. Try again.");
}

const orRefuse = <T>(work: Promise<T>) => work.catch((error: unknown) => Promise.reject(refusalOrOutage(error)));

/** The provider is looked up for each sign-in, so the server starts while it is down and can say when it is. */
export function createOidcProvider({ issuer, clientId, clientSecret }: OidcSettings) {
  const execute = [
    openid.enableNonRepudiationChecks,
    ...(issuer.startsWith("http:") ? [openid.allowInsecureRequests] : []),
  ];
  const discover = () =>
    openid
      .discovery(new URL(issuer), clientId, clientSecret, undefined, { execute, timeout: TIMEOUT_SECONDS })
      .catch((cause: unknown) => Promise.reject(providerDown(cause)));

  const identityOf = ({ sub, email }: { sub?: string; email?: unknown }): Identity => ({
    issuer,
    subject: String(sub),
    email: typeof email === "string" ? email : "",
  });
  let keys: JWTVerifyGetKey | undefined;

  return {
    async signInUrl({ redirectUri, state, nonce, codeVerifier }: Exchange): Promise<string> {
      const config = await discover();
      // Apple gives an email address only in a posted form, which only the server's own callback can take.
      const isPosted = clientSecret && config.serverMetadata().response_modes_supported?.includes("form_post");
      const parameters = {
        redirect_uri: redirectUri,
        scope: "openid email",
        state,
        nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: "S256",
        ...(isPosted && { response_mode: "form_post" }),
      };
      return openid.buildAuthorizationUrl(config, parameters).href;
    },

    /** `answer` is the query that the provider sent back. */
    async exchangeCode({ redirectUri, state, nonce, codeVerifier }: Exchange, answer: string): Promise<Identity> {
      const config = await discover();
      const checks = { expectedState: state, expectedNonce: nonce, pkceCodeVerifier: codeVerifier };
      const tokens = await orRefuse(openid.authorizationCodeGrant(config, new URL(`${redirectUri}?${answer}`), checks));
      const claims = tokens.claims();
      if (!claims) throw providerDown(new Error("The provider gave no ID token"));
      // The standard lets a provider leave the address out of the ID token.
      const mustAsk = !claims.email && config.serverMetadata().userinfo_endpoint;
      return identityOf(
        mustAsk ? await orRefuse(openid.fetchUserInfo(config, tokens.access_token, claims.sub)) : claims,
      );
    },

    /** For a client that ran the provider's sign-in itself. */
    async verifyIdToken(idToken: string): Promise<Identity> {
      keys ??= createRemoteJWKSet(new URL(String((await discover()).serverMetadata().jwks_uri)));
      const checks = { issuer, audience: clientId, requiredClaims: ["exp", "sub"], clockTolerance: 30 };
      return identityOf((await orRefuse(jwtVerify(idToken, keys, checks))).payload);
    },
  };
}
