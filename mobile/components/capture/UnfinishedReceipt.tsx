import { router } from "expo-router";
import { Banner } from "@/components/ui";
import { useLoadedDraft } from "@/lib/capture/useLoadedDraft";
import { t } from "@/lib/i18n";

/** Leads back to photos that were taken, but not saved, before the app last closed. */
export function UnfinishedReceipt() {
  const count = useLoadedDraft().draft?.pages.length;
  if (!count) return null;
  return (
    <Banner
      tone="warning"
      icon="camera-outline"
      title={t("capture.unfinished.title")}
      text={t("capture.unfinished.text", { count })}
      onPress={() => router.push("/capture")}
    />
  );
}
