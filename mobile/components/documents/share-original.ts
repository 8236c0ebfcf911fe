import { type Document, effectiveDate, FILE_EXTENSIONS } from "@tax-receipts/core";
import { shareFile } from "@/lib/device/share-out";
import { originalUri } from "@/lib/store/files";

export async function shareOriginal(document: Document) {
  const { merchant, mimeType } = document;
  const who =
    merchant
      ?.replace(/[^\p{L}\p{N}]+/gu, " ")
      .slice(0, 60)
      .trim() || "Receipt";
  const name = `${who} ${effectiveDate(document)}.${FILE_EXTENSIONS[mimeType]}`;
  await shareFile({ name, mimeType, uri: await originalUri(document) });
}
