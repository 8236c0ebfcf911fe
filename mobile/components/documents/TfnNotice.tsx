import type { Document } from "@tax-receipts/core";
import { Banner } from "@/components/ui";
import { t } from "@/lib/i18n";

export function TfnNotice({ document }: { document: Document }) {
  if (!document.holdsTfn) return null;
  return <Banner icon="shield-outline" title={t("documents.tfn.found")} text={t("documents.tfn.foundText")} />;
}
