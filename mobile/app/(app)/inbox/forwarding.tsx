import { ForwardingGuide } from "@/components/inbox/ForwardingGuide";
import { Screen } from "@/components/ui";
import { t } from "@/lib/i18n";

export default function Forwarding() {
  return (
    <Screen title={t("inbox.guide.title")} back>
      <ForwardingGuide />
    </Screen>
  );
}
