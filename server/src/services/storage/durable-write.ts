import { randomUUID } from "node:crypto";
import { mkdir, open, readdir, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

/** Windows cannot flush a folder, and needs no such step. */
export async function flush(path: string): Promise<void> {
  if (process.platform === "win32") return;
  const handle = await open(path, "r");
  await handle.sync().finally(() => handle.close());
}

export async function flushFolder(folder: string): Promise<void> {
  for (const path of ["", ...(await readdir(folder, { recursive: true }))]) await flush(join(folder, path));
}

/** Once this resolves the file survives a power cut. Until then, nothing partial stands under its name. */
export async function writeDurably(path: string, content: Uint8Array | string): Promise<void> {
  const firstCreated = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  const draft = `${path}.${randomUUID()}.draft`;
  try {
    await writeFile(draft, content, { mode: 0o600, flush: true });
    await rename(draft, path);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
  const changedFolders = [dirname(path)];
  for (let folder = dirname(path); firstCreated?.length && folder.length >= firstCreated.length;) {
    changedFolders.push((folder = dirname(folder)));
  }
  await Promise.all(changedFolders.map(flush));
}
