import { isSameSecret } from "../../config/keys";
import type { Context } from "../../context";
import { notSignedIn } from "../api-error";
import { type Identity, LOCAL_ISSUER } from "./identity";

type Secrets = Pick<Context, "keys" | "settings">;

/** 64 bits, as "3f9a-07c2-d41b-88e0". */
const asCode = (hex: string) => hex.slice(0, 16).replace(/.{4}(?!$)/g, "$&-");

/** Opens any local account. */
export const operatorCode = ({ keys, settings }: Secrets) => settings.SIGN_IN_CODE ?? asCode(keys.sign("sign-in code"));

/** Opens only this address's account. Changing the operator's code changes every one of them. */
export const personalCode = (secrets: Secrets, email: string) =>
  asCode(secrets.keys.sign("sign-in code", operatorCode(secrets), email));

/** A phone's keyboard capitalises and swaps dashes, and people leave separators out. */
const asTyped = (code: string) => code.toLowerCase().replace(/[\s\p{Pd}\p{Cf}]/gu, "");

export function verifyLocalCode(secrets: Secrets, { token, email }: { token: string; email: string }): Identity {
  const codes = [operatorCode(secrets), personalCode(secrets, email)];
  if (!codes.some((code) => isSameSecret(asTyped(token), asTyped(code)))) {
    throw notSignedIn("That sign-in code is not right for this email address.");
  }
  return { issuer: LOCAL_ISSUER, subject: email, email };
}
