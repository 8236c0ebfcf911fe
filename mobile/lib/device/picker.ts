import { MIME_TYPES } from "@tax-receipts/core";
import { getDocumentAsync } from "expo-document-picker";
import type { IncomingFile } from "./temporary-files";

/** Opens the system's file picker, which needs no permission. It works as it is in a browser. */
export async function pickFiles(): Promise<IncomingFile[]> {
  // Android calls an iPhone's photo image/heif.
  const { assets } = await getDocumentAsync({ type: [...MIME_TYPES, "image/heif"], multiple: true });
  return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, size: size ?? null }));
}
