import { RecentMail } from "@/components/inbox/RecentMail";
import { Screen } from "@/components/ui";
import { t } from "@/lib/i18n";

export default function Inbox() {
  return (
    <Screen title={t("inbox.recent.title")} back scroll={false}>
      <RecentMail />
    </Screen>
  );
}
