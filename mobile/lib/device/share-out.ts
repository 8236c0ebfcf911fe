import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { newId } from "./ids";
import { SHARED_OUT_FOLDER } from "./temporary-files";

/** `name` is what the receiver sees. */
export type OutgoingFile = { name: string; mimeType: string } & ({ uri: string } | { content: string | Uint8Array });

/** A place for a file to share. It stays until the next start, since an Android app may read it after the sheet closes. */
export function outgoingFile(name: string): File {
  const folder = new Directory(Paths.cache, SHARED_OUT_FOLDER, newId());
  folder.create({ intermediates: true });
  // The end of the name is kept for its extension.
  return new File(folder, name.replace(/[\p{Cc}/\\:*?"<>|%#[\]^]/gu, "_").slice(-80));
}

/** Opens the share sheet. */
export async function shareFile(file: OutgoingFile) {
  const copy = outgoingFile(file.name);
  if ("uri" in file) await new File(file.uri).copy(copy);
  else copy.write(file.content);
  await shareAsync(copy.uri, { mimeType: file.mimeType });
}
