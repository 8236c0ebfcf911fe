import { View } from "react-native";
import { Banner } from "@/components/ui";
import type { Page } from "@/lib/capture/draft";
import { t } from "@/lib/i18n";

interface Props {
  page: Page;
  isLast: boolean;
  onRetake: () => void;
  onAddPage: () => void;
}

/** Says what is wrong with a photo while the paper is still at hand. Save works all the same. */
export function PhotoAdvice({ page: { flaw, framing }, isLast, onRetake, onAddPage }: Props) {
  if (!flaw) return null;
  if (flaw === "runsOn") {
    if (!isLast || framing.turns !== 0) return null;
    return <Banner icon="duplicate-outline" text={t("capture.flaw.runsOn")} onPress={onAddPage} />;
  }
  return (
    <View role="alert">
      <Banner
        tone="warning"
        icon="camera-reverse-outline"
        title={t("capture.flaw.title")}
        text={t(`capture.flaw.${flaw}`)}
        onPress={onRetake}
      />
    </View>
  );
}
