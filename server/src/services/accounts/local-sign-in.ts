import { randomUUID } from "node:crypto";
import { isSameSecret } from "../../config/keys";
import type { Context } from "../../context";
import { notSignedIn } from "../api-error";
import { type Identity, LOCAL_ISSUER } from "./identity";

type Secrets = Pick<Context, "keys" | "settings" | "storage">;

/** 64 bits, as "3f9a-07c2-d41b-88e0". */
const asCode = (hex: string) => hex.slice(0, 16).replace(/.{4}(?!$)/g, "$&-");

/** Makes a new account, and never opens an existing one. */
export const invitationCode = ({ keys, settings }: Omit<Secrets, "storage">) =>
  settings.SIGN_IN_CODE ?? asCode(keys.sign("sign-in code"));

/** Salts are files, so that a command can read them while the server holds the embedded database. */
const saltKey = ({ keys }: Secrets, email: string) => `sign-in/${keys.sign("sign-in salt", email)}/salt`;

/** Opens only this address's account. Changing the invitation changes every one of them. */
export async function personalCode(secrets: Secrets, email: string): Promise<string> {
  const stored = await secrets.storage.get(saltKey(secrets, email));
  const salts = stored ? [Buffer.from(stored).toString()] : [];
  return asCode(secrets.keys.sign("sign-in code", invitationCode(secrets), email, ...salts));
}

/** Addresses are not verified, so whoever deleted an account must not hold the code of the next one made there. */
export const renewPersonalCode = (secrets: Secrets, email: string) =>
  secrets.storage.put(saltKey(secrets, email), Buffer.from(randomUUID()), { urgent: true });

/** A phone's keyboard capitalises and swaps dashes, and people leave separators out. */
const asTyped = (code: string) => code.toLowerCase().replace(/[\s\p{Pd}\p{Cf}]/gu, "");

export async function verifyLocalCode(secrets: Secrets, { token, email }: { token: string; email: string }) {
  const identity: Identity = { issuer: LOCAL_ISSUER, subject: email, email };
  const matches = (code: string) => isSameSecret(asTyped(token), asTyped(code));
  if (matches(await personalCode(secrets, email))) return { identity, isInvitation: false };
  if (matches(invitationCode(secrets))) return { identity, isInvitation: true };
  throw notSignedIn("That sign-in code is not right for this email address.");
}
