import { Screen } from "@/components/ui";
import { WaitingList } from "@/components/waiting/WaitingList";
import { t } from "@/lib/i18n";

export default function WaitingScreen() {
  return (
    <Screen title={t("waiting.title")} back scroll={false}>
      <WaitingList />
    </Screen>
  );
}
