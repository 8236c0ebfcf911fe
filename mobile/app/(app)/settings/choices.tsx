import { Habits } from "@/components/settings/Habits";
import { Screen } from "@/components/ui";
import { t } from "@/lib/i18n";

export default function ChoicesScreen() {
  return (
    <Screen title={t("triage.habits.title")} back>
      <Habits />
    </Screen>
  );
}
