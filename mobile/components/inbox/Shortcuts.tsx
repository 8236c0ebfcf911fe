import { router } from "expo-router";
import { Row } from "@/components/ui";
import { t } from "@/lib/i18n";

export const RecentMailRow = () => (
  <Row
    icon="mail-open-outline"
    title={t("inbox.recent.title")}
    subtitle={t("inbox.recent.hint")}
    onPress={() => router.navigate("/inbox")}
  />
);

export const ForwardingRow = () => (
  <Row
    icon="arrow-redo-outline"
    title={t("inbox.guide.title")}
    subtitle={t("inbox.guide.hint")}
    onPress={() => router.navigate("/inbox/forwarding")}
  />
);
