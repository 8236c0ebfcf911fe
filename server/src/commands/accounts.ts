import { emailSchema } from "@tax-receipts/core";
import { loadKeys } from "../config/keys";
import { createLogger } from "../config/logger";
import { readSettings } from "../config/settings";
import { SetupError } from "../config/setup-error";
import { connect } from "../db/connect";
import { linkAccount } from "../services/accounts/identity";
import { operatorCode, personalCode } from "../services/accounts/local-sign-in";

function parseEmail(typed: string): string {
  const { data } = emailSchema.safeParse(typed);
  if (!data) throw new SetupError(`${typed} is not an email address.`);
  return data;
}

/** Needs only the key, so it works while the server runs. */
export function printSignInCode(email?: string): void {
  const settings = readSettings();
  if (settings.OIDC_ISSUER) throw new SetupError("OIDC_ISSUER is set, so sign-in codes are off.");
  const secrets = { settings, keys: loadKeys(settings) };
  console.log(email ? personalCode(secrets, parseEmail(email)) : operatorCode(secrets));
}

export async function link(email: string, subject: string): Promise<void> {
  const settings = readSettings();
  const issuer = settings.OIDC_ISSUER;
  if (!issuer) throw new SetupError("Set OIDC_ISSUER to the provider that the account moves to.");
  const { db, close } = await connect(settings, createLogger(settings.LOG_LEVEL));
  await linkAccount(db, parseEmail(email), { issuer, subject }).finally(close);
  console.log(`${email} now signs in as ${subject} at ${issuer}.`);
}
