// One sign-in at the provider. All its secrets follow from a ticket that only the device holds, so nothing is stored.
import { randomBytes } from "node:crypto";
import type { Context } from "../../context";
import { invalidValue, notFound } from "../api-error";
import type { Exchange } from "./oidc";

export const CALLBACK_PATH = "/auth/callback";
const PHONE_APP = "taxreceipts://sign-in";

/** A ticket and its state both end with the address in the app that the answer is for. */
const returnAddressIn = (ticketOrState: string) =>
  Buffer.from(ticketOrState.split(".")[1] ?? "", "base64url").toString();

function requireOurApp({ settings }: Context, origin: string, returnTo: string): void {
  const webApps = [origin, ...settings.CORS_ORIGINS].map((address) => new URL("/sign-in", address).href);
  if (![PHONE_APP, ...webApps].includes(returnTo)) {
    throw invalidValue(
      "A sign-in cannot return to that address. The server's TRUST_PROXY or CORS_ORIGINS may be wrong.",
    );
  }
}

/** `origin` is this server's, as the caller sees it. */
export function exchangeFor(context: Context, origin: string, ticket: string): Exchange {
  const returnTo = returnAddressIn(ticket);
  const derive = (name: string) => context.keys.sign("provider sign-in", name, ticket);
  return {
    // A client with a secret is a web client, which providers send to no app's own scheme.
    redirectUri: context.settings.OIDC_CLIENT_SECRET ? `${origin}/api${CALLBACK_PATH}` : returnTo,
    state: `${derive("state")}.${ticket.split(".")[1]}`,
    nonce: derive("nonce"),
    codeVerifier: derive("code verifier"),
  };
}

export async function startAttempt(context: Context, origin: string, returnTo: string) {
  if (!context.oidc) throw notFound("sign-in provider");
  // Without a secret the answer goes straight to the app, and the provider checks that address itself.
  if (context.settings.OIDC_CLIENT_SECRET) requireOurApp(context, origin, returnTo);
  const ticket = [randomBytes(32), Buffer.from(returnTo)].map((part) => part.toString("base64url")).join(".");
  return { ticket, url: await context.oidc.signInUrl(exchangeFor(context, origin, ticket)) };
}

/** Where the callback passes the provider's answer on to. The answer is no use without the ticket. */
export function relayAddress(context: Context, origin: string, answer: Record<string, unknown>): string {
  const passedOn = new URLSearchParams();
  for (const name of ["code", "state", "iss", "error"]) {
    if (typeof answer[name] === "string") passedOn.set(name, answer[name]);
  }
  const returnTo = returnAddressIn(passedOn.get("state") ?? "");
  requireOurApp(context, origin, returnTo);
  return `${returnTo}?${passedOn}`;
}
