import { Banner } from "@/components/ui";
import { t } from "@/lib/i18n";
import { useNeedsUpdate } from "@/lib/store/documents";

/** Goes wherever a year's totals are shown. */
export function UpdateNotice() {
  if (!useNeedsUpdate()) return null;
  return (
    <Banner tone="warning" icon="download-outline" title={t("waiting.update.title")} text={t("waiting.update.text")} />
  );
}
