import { CaptureFlow } from "@/components/capture/CaptureFlow";
import { ErrorState, LoadingState, Screen } from "@/components/ui";
import { useLoadedDraft } from "@/lib/capture/useLoadedDraft";
import { t } from "@/lib/i18n";

export default function CaptureScreen() {
  const { draft, failed, retry } = useLoadedDraft();
  if (draft) return <CaptureFlow draft={draft} />;
  return (
    <Screen title={t("capture.title")} back>
      {failed ? <ErrorState text={t("common.unreadable")} onRetry={retry} /> : <LoadingState />}
    </Screen>
  );
}
