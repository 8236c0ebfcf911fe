import type { Health } from "@tax-receipts/core";
import type { Context } from "../context";

/** HTTP starts last, so an answer at all means that mail and workers are ready. */
export async function checkHealth({ db, settings }: Context): Promise<Health> {
  await db.execute("select 1");
  const { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId } = settings;
  return { status: "ok", signIn: issuer && clientId ? { provider: "oidc", issuer, clientId } : { provider: "local" } };
}
