import { createPublicKey, type KeyObject } from "node:crypto";
import { eq } from "drizzle-orm";
import { calculateJwkThumbprint, EncryptJWT } from "jose";
import { SetupError } from "../../config/setup-error";
import type { Context } from "../../context";
import { now } from "../../db/columns";
import { tfnVault } from "../../db/schema/accounts";

/** Takes PEM, with real line breaks or with `\n` as a settings file would hold it. */
export function parseAgentKey(pem: string): KeyObject {
  const problem = new SetupError(
    "AGENT_PUBLIC_KEY must be a P-256 or X25519 public key in PEM, never the private key.",
  );
  // Node would derive a public key from a private one, and the server would then be holding it.
  if (!pem.includes("BEGIN PUBLIC KEY")) throw problem;
  try {
    const key = createPublicKey(pem.replaceAll("\\n", "\n"));
    if (key.asymmetricKeyType === "x25519" || key.asymmetricKeyDetails?.namedCurve === "prime256v1") return key;
  } catch {
    throw problem;
  }
  throw problem;
}

/** Seals the TFN to the agent's key. The user's id is sealed with it, so it cannot be moved to another account. */
export async function saveTfn({ db, agentKey }: Context, userId: string, tfn: string): Promise<{ last3: string }> {
  const keyId = await calculateJwkThumbprint(agentKey);
  const ciphertext = await new EncryptJWT({ tfn })
    .setSubject(userId)
    .setProtectedHeader({ alg: "ECDH-ES+A256KW", enc: "A256GCM", kid: keyId })
    .encrypt(agentKey);
  const entry = { userId, ciphertext, keyId, last3: tfn.slice(-3), updatedAt: now() };
  await db.insert(tfnVault).values(entry).onConflictDoUpdate({ target: tfnVault.userId, set: entry });
  return { last3: entry.last3 };
}

export async function deleteTfn({ db }: Context, userId: string): Promise<{ last3: null }> {
  await db.delete(tfnVault).where(eq(tfnVault.userId, userId));
  return { last3: null };
}
