import { ScrollView } from "react-native";
import { Button, EmptyState } from "@/components/ui";
import { openSystemSettings } from "@/lib/device/system-settings";
import { t } from "@/lib/i18n";
import { useColors } from "@/lib/theme";

interface Props {
  status: "denied" | "unavailable";
  importing: boolean;
  onImport: () => void;
}

export function NoCamera({ status, importing, onImport }: Props) {
  const openSettings = status === "denied" ? openSystemSettings : null;
  const advice = status === "denied" && !openSettings ? "deniedInBrowser" : status;
  return (
    <ScrollView style={{ backgroundColor: useColors().ground }} contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        icon="camera-outline"
        title={t(`capture.noCamera.title.${status}`)}
        text={t(`capture.noCamera.${advice}`)}
      >
        {openSettings && <Button label={t("capture.noCamera.openSettings")} onPress={openSettings} />}
        <Button label={t("capture.import")} variant="secondary" busy={importing} onPress={onImport} />
      </EmptyState>
    </ScrollView>
  );
}
