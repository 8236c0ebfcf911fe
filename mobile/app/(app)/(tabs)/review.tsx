import { Screen } from "@/components/ui";
import { t } from "@/lib/i18n";

export default function Review() {
  return <Screen title={t("common.tabs.review")} />;
}
