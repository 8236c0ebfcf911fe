import { Offer } from "@/components/paywall/Offer";
import { Purchase } from "@/components/paywall/Purchase";
import { Screen } from "@/components/ui";
import { t } from "@/lib/i18n";

export default function Paywall() {
  return (
    <Screen title={t("paywall.title")} back footer={<Purchase />}>
      <Offer />
    </Screen>
  );
}
