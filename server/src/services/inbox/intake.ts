import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from "node:crypto";
import { type FileHandle, open, unlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { SMTPServerDataStream } from "smtp-server";
import { sparingMemory } from "./memory";

const CIPHER = "aes-256-ctr";

/** A reply for the sending server. After a 4xx it tries again; after a 5xx it tells the sender. */
export class SmtpRefusal extends Error {
  constructor(
    readonly responseCode: number,
    message: string,
  ) {
    super(message);
  }
}

/** A file with no name, so that not even a killed process leaves it behind. */
async function openScratchFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `mail-${randomUUID()}`);
  const file = await open(path, "wx+", 0o600);
  await unlink(path);
  return file;
}

/** Parks an arriving message on disk, under a key that is never kept, so that slow senders hold no memory. */
async function park(stream: SMTPServerDataStream, file: FileHandle): Promise<() => Promise<Buffer>> {
  const [key, counter] = [randomBytes(32), randomBytes(16)];
  const cipher = createCipheriv(CIPHER, key, counter);
  let size = 0;
  for await (const chunk of stream.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    if (stream.sizeExceeded) continue;
    await file.appendFile(cipher.update(chunk));
    size += chunk.length;
  }
  return async () => {
    const raw = Buffer.allocUnsafe(size);
    const decipher = createDecipheriv(CIPHER, key, counter);
    let at = 0;
    for await (const chunk of file.createReadStream({ start: 0, autoClose: false })) {
      at += decipher.update(chunk).copy(raw, at);
    }
    return raw;
  };
}

export async function takeMessage(stream: SMTPServerDataStream, store: (raw: Buffer) => Promise<void>): Promise<void> {
  let file: FileHandle | undefined;
  try {
    file = await openScratchFile();
    const readBack = await park(stream, file);
    if (stream.sizeExceeded) throw new SmtpRefusal(552, "Message too large: send at most 20 MB of attachments");
    await sparingMemory("storing", stream.byteLength, async () => store(await readBack()));
  } finally {
    // SMTP has no way to refuse in mid-message, so the rest is read and thrown away.
    stream.resume();
    await file?.close();
  }
}
