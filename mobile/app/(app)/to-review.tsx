import { WaitingGroups } from "@/components/triage/WaitingGroups";
import { Disclaimer, Screen } from "@/components/ui";
import { t } from "@/lib/i18n";

export default function ToReviewScreen() {
  return (
    <Screen title={t("triage.title")} back>
      <WaitingGroups />
      <Disclaimer />
    </Screen>
  );
}
