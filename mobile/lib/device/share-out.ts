import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { newId } from "./ids";
import { SHARED_OUT_FOLDER } from "./temporary-files";

/** `name` is what the receiver sees. */
export type OutgoingFile = { name: string; mimeType: string } & ({ uri: string } | { content: string | Uint8Array });

/** Opens the share sheet. The copy stays until the next start, since an Android app may read it after the sheet closes. */
export async function shareFile(file: OutgoingFile) {
  const folder = new Directory(Paths.cache, SHARED_OUT_FOLDER, newId());
  folder.create({ intermediates: true });
  // The end of the name is kept for its extension.
  const copy = new File(folder, file.name.replace(/[\p{Cc}/\\:*?"<>|%#[\]^]/gu, "_").slice(-80));
  if ("uri" in file) await new File(file.uri).copy(copy);
  else copy.write(file.content);
  await shareAsync(copy.uri, { mimeType: file.mimeType });
}
