import { InboxSettings } from "@/components/inbox/InboxSettings";
import { AccountRows } from "@/components/settings/AccountRows";
import { AiExplanation } from "@/components/settings/AiExplanation";
import { HabitsRow } from "@/components/settings/Habits";
import { ProfileRows } from "@/components/settings/ProfileRows";
import { SubscriptionRow } from "@/components/settings/SubscriptionRow";
import { TfnRows } from "@/components/settings/TfnRows";
import { Disclaimer, Screen } from "@/components/ui";
import { t } from "@/lib/i18n";

export default function SettingsScreen() {
  return (
    <Screen title={t("settings.title")} back>
      <ProfileRows />
      <TfnRows />
      <InboxSettings />
      <HabitsRow />
      <SubscriptionRow />
      <AiExplanation />
      <AccountRows />
      <Disclaimer />
    </Screen>
  );
}
