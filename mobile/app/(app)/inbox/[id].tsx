import { useLocalSearchParams } from "expo-router";
import { OpenedMail } from "@/components/inbox/OpenedMail";
import { Screen } from "@/components/ui";
import { t } from "@/lib/i18n";

export default function Mail() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t("inbox.mail.title")} back>
      <OpenedMail id={id} />
    </Screen>
  );
}
