import { constants, copyFile, mkdir, readdir, stat } from "node:fs/promises";
import { join } from "node:path";

interface Options {
  /** The name of an entry to leave out. */
  except?: string;
  /** Leaves out files that have not changed since this time. */
  sinceMs?: number;
}

function ignoreIfGone(error: NodeJS.ErrnoException): undefined {
  if (error.code !== "ENOENT") throw error;
}

/** Copies a folder that a server is writing to, in the order of its names. What is deleted meanwhile is left out. */
export async function copyLiveFolder(from: string, to: string, { except, sinceMs = 0 }: Options = {}): Promise<void> {
  const names = await readdir(from).catch(ignoreIfGone);
  if (!names) return;
  await mkdir(to, { recursive: true, mode: 0o700 });
  for (const name of names.filter((name) => name !== except).sort()) {
    const [source, target] = [join(from, name), join(to, name)];
    const found = await stat(source).catch(ignoreIfGone);
    if (found?.isDirectory()) await copyLiveFolder(source, target, { sinceMs });
    else if (found && found.ctimeMs >= sinceMs) {
      await copyFile(source, target, constants.COPYFILE_FICLONE).catch(ignoreIfGone);
    }
  }
}
