import { Banner, Button, goBack, Text, toast } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { useAccount, useIsSubscriber } from "@/lib/store/account";
import { billing } from "@/lib/store/billing";

export function Purchase() {
  const onSale = useAccount(({ entitlement }) => entitlement?.billing !== "off");
  const [run, busy] = useAction(async (step: "purchase" | "restore") => {
    const { tier } = await billing[step]();
    if (tier === "free") return toast.error(t("paywall.nothingToRestore"));
    toast.success(t("paywall.active"));
    goBack();
  });

  if (useIsSubscriber()) return <Banner tone="success" icon="checkmark-circle-outline" title={t("paywall.active")} />;
  return (
    <>
      <Text variant="small" color="muted" center>
        {t(onSale ? "paywall.noCharge" : "paywall.notOnSale")}
      </Text>
      <Button label={t("paywall.buy")} disabled={!onSale || busy} onPress={() => run("purchase")} />
      <Button label={t("paywall.restore")} variant="secondary" disabled={busy} onPress={() => run("restore")} />
    </>
  );
}
