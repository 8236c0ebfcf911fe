import { formatDate, localDate, type Entitlement } from "@tax-receipts/core";
import { router } from "expo-router";
import { Group, Row, Section } from "@/components/ui";
import { t } from "@/lib/i18n";
import { useAccount, useIsSubscriber } from "@/lib/store/account";

function describe(subscriber: boolean, expiresAt: Entitlement["expiresAt"] | undefined) {
  if (!expiresAt) return t(subscriber ? "settings.plan.active" : "settings.plan.freeText");
  const date = formatDate(localDate(new Date(expiresAt)));
  return t(subscriber ? "settings.plan.activeUntil" : "settings.plan.ended", { date });
}

export function SubscriptionRow() {
  const subscriber = useIsSubscriber();
  const expiresAt = useAccount((account) => account.entitlement?.expiresAt);
  return (
    <Section label={t("settings.plan.title")}>
      <Group>
        <Row
          icon={subscriber ? "star" : "star-outline"}
          title={t(subscriber ? "settings.plan.essential" : "settings.plan.free")}
          subtitle={describe(subscriber, expiresAt)}
          onPress={() => router.push("/paywall")}
        />
      </Group>
    </Section>
  );
}
