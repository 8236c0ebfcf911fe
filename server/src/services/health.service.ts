import type { Health } from "@tax-receipts/core";
import type { Context } from "../context";
import { DiskFull, isDiskFull } from "./storage/disk-space";

/** HTTP starts last, so an answer at all means that mail and workers are ready. */
export async function checkHealth({ db, settings }: Context): Promise<Health> {
  const isFull = isDiskFull(settings);
  await db.execute("select 1").catch((error) => Promise.reject(isFull ? new DiskFull() : error));
  const { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId } = settings;
  return {
    status: "ok",
    disk: isFull ? "full" : "ok",
    signIn: issuer && clientId ? { provider: "oidc", issuer, clientId } : { provider: "local" },
  };
}
