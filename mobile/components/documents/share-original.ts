import { type Document, effectiveDate, FILE_EXTENSIONS } from "@tax-receipts/core";
import { confirm } from "@/components/ui";
import { shareFile } from "@/lib/device/share-out";
import { t } from "@/lib/i18n";
import { originalUri } from "@/lib/store/files";

export async function shareOriginal(document: Document) {
  const warning = {
    title: t("documents.tfn.shareTitle"),
    message: t("documents.tfn.shareMessage"),
    confirmLabel: t("documents.tfn.shareAnyway"),
  };
  if (document.holdsTfn && !(await confirm(warning))) return;
  const { merchant, mimeType } = document;
  const who =
    merchant
      ?.replace(/[^\p{L}\p{N}]+/gu, " ")
      .slice(0, 60)
      .trim() || "Receipt";
  const name = `${who} ${effectiveDate(document)}.${FILE_EXTENSIONS[mimeType]}`;
  await shareFile({ name, mimeType, uri: await originalUri(document) });
}
