import { router } from "expo-router";
import { DocumentList } from "@/components/documents/DocumentList";
import { select } from "@/components/documents/selection";
import { IconButton, Screen } from "@/components/ui";
import { t } from "@/lib/i18n";

export default function Documents() {
  return (
    <Screen
      title={t("common.tabs.documents")}
      scroll={false}
      actions={
        <>
          <IconButton
            icon="checkbox-outline"
            label={t("triage.select.start")}
            color="onHeader"
            onPress={() => select([])}
          />
          <IconButton
            icon="camera-outline"
            label={t("documents.captureAnother")}
            color="onHeader"
            onPress={() => router.push("/capture")}
          />
        </>
      }
    >
      <DocumentList />
    </Screen>
  );
}
