import { createHmac, hkdfSync, randomBytes, timingSafeEqual } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { writeDurably } from "../services/storage/durable-write";
import type { Settings } from "./settings";
import { SetupError } from "./setup-error";

/** All derived from the one secret, `FILE_KEY`, so that an operator has one thing to keep safe. */
export interface Keys {
  /** Names the secret without revealing it. */
  id: string;
  files: Buffer;
  /** A keyed hash of `parts`, which nobody without the secret can make or reverse. */
  sign(
    purpose: "file link" | "invoice number" | "sign-in code" | "sign-in salt" | "provider sign-in",
    ...parts: string[]
  ): string;
}

export function deriveKeys(secret: string): Keys {
  const derive = (purpose: string, length: number) => Buffer.from(hkdfSync("sha256", secret, "", purpose, length));
  const signing = derive("signing", 32);
  return {
    id: derive("key id", 8).toString("hex"),
    files: derive("files", 32),
    sign: (...parts) => createHmac("sha256", signing).update(JSON.stringify(parts)).digest("hex"),
  };
}

/** Compares in constant time. */
export function isSameSecret(given: string, wanted: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(wanted)];
  return a.length === b.length && timingSafeEqual(a, b);
}

export const keyFilePath = (settings: Settings) => join(settings.DATA_DIR, "file.key");

export function loadKeys(settings: Settings): Keys {
  const path = keyFilePath(settings);
  if (settings.FILE_KEY) return deriveKeys(settings.FILE_KEY);
  if (existsSync(path)) return deriveKeys(readFileSync(path, "utf8").trim());
  throw new SetupError(`The file key is missing: put ${path} back, or set FILE_KEY to the key it held.`);
}

/** Only for an installation that has stored nothing yet. */
export async function generateKeyFileIfNone(settings: Settings): Promise<void> {
  const path = keyFilePath(settings);
  if (!settings.FILE_KEY && !existsSync(path)) await writeDurably(path, `${randomBytes(32).toString("base64")}\n`);
}
