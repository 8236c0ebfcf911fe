import { UnseenMail } from "@/components/inbox/UnseenMail";
import { Screen } from "@/components/ui";
import { t } from "@/lib/i18n";

export default function Unseen() {
  return (
    <Screen title={t("inbox.unseen.title")} back>
      <UnseenMail />
    </Screen>
  );
}
