import { generateKeyPairSync, randomUUID } from "node:crypto";
import { generateKeyFileIfNone, keyFilePath, loadKeys } from "../config/keys";
import type { Settings } from "../config/settings";
import { SetupError } from "../config/setup-error";
import { installation } from "../db/schema/system";
import type { Db } from "../db/types";
import { parseAgentKey } from "./accounts/vault.service";

async function findOrInstall(db: Db, settings: Settings): Promise<typeof installation.$inferSelect> {
  const [found] = await db.select().from(installation);
  if (found) return found;

  await generateKeyFileIfNone(settings);
  const { publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const placeholderAgentKey = publicKey.export({ type: "spki", format: "pem" }).toString();
  await db
    .insert(installation)
    .values({ fileKeyId: loadKeys(settings).id, placeholderAgentKey })
    .onConflictDoNothing();
  return findOrInstall(db, settings);
}

/** Makes keys on the first start. After that it only checks them: a new file key would orphan every stored file. */
export async function openInstallation(db: Db, settings: Settings) {
  const { epoch, fileKeyId, placeholderAgentKey } = await findOrInstall(db, settings);
  const keys = loadKeys(settings);
  if (keys.id !== fileKeyId) {
    const source = settings.FILE_KEY ? "FILE_KEY" : keyFilePath(settings);
    throw new SetupError(`${source} is not the file key that this database's files were encrypted with.`);
  }
  return { epoch, keys, agentKey: parseAgentKey(settings.AGENT_PUBLIC_KEY ?? placeholderAgentKey) };
}

export async function renewEpoch(db: Db): Promise<void> {
  await db.update(installation).set({ epoch: randomUUID() });
}
