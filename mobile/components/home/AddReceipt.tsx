import { router } from "expo-router";
import { Button, Inline } from "@/components/ui";
import { useImportFiles } from "@/lib/capture/useImportFiles";
import { t } from "@/lib/i18n";

export function AddReceipt() {
  const { importFiles, importing } = useImportFiles();
  return (
    <Inline wrap gap={10}>
      <Button label={t("home.capture")} icon="camera" grow onPress={() => router.push("/capture")} />
      <Button label={t("home.import")} variant="secondary" grow busy={importing} onPress={importFiles} />
    </Inline>
  );
}
