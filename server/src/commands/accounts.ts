import { emailSchema } from "@tax-receipts/core";
import { loadKeys } from "../config/keys";
import { createLogger } from "../config/logger";
import { readSettings } from "../config/settings";
import { SetupError } from "../config/setup-error";
import { connect } from "../db/connect";
import { linkAccount } from "../services/accounts/identity";
import { invitationCode, personalCode } from "../services/accounts/local-sign-in";
import { openStorage } from "../services/storage/storage.service";

function parseEmail(typed: string): string {
  const { data } = emailSchema.safeParse(typed);
  if (!data) throw new SetupError(`${typed} is not an email address.`);
  return data;
}

/** Needs no database, so it works while the server runs. */
export async function printSignInCode(email?: string): Promise<void> {
  const settings = readSettings();
  if (settings.OIDC_ISSUER) throw new SetupError("OIDC_ISSUER is set, so sign-in codes are off.");
  const keys = loadKeys(settings);
  const secrets = { settings, keys, storage: await openStorage(settings, keys) };
  console.log(email ? await personalCode(secrets, parseEmail(email)) : invitationCode(secrets));
}

export async function link(email: string, subject: string): Promise<void> {
  const settings = readSettings();
  const issuer = settings.OIDC_ISSUER;
  if (!issuer) throw new SetupError("Set OIDC_ISSUER to the provider that the account moves to.");
  const { db, close } = await connect(settings, createLogger(settings.LOG_LEVEL));
  await linkAccount(db, parseEmail(email), { issuer, subject }).finally(close);
  console.log(`${email} now signs in as ${subject} at ${issuer}.`);
}
