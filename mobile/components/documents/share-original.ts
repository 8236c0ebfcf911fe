import { type Document, originalFileName } from "@tax-receipts/core";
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
  await shareFile({ name: originalFileName(document), mimeType: document.mimeType, uri: await originalUri(document) });
}
