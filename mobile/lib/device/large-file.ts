import { FileMode } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Refusal } from "../sync/refusal";
import { outgoingFile } from "./share-out";

/** A file that is too large for memory. It ends with one call to `share` or `discard`. */
export interface LargeFile {
  append(chunks: Uint8Array[]): Promise<void>;
  share(): Promise<void>;
  discard(): Promise<void>;
}

export async function openLargeFile(name: string, mimeType: string): Promise<LargeFile> {
  const file = outgoingFile(name);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    async append(chunks) {
      try {
        for (const chunk of chunks) handle.writeBytes(chunk);
      } catch (error) {
        throw new Refusal("disk_full", error);
      }
    },
    async share() {
      handle.close();
      await shareAsync(file.uri, { mimeType });
    },
    async discard() {
      handle.close();
      file.delete();
    },
  };
}
