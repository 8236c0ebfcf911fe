import { confirm, Group, Row, Section, toast } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { regenerateAddress } from "@/lib/store/inbox";
import { Address } from "./Address";
import { ForwardingRow, RecentMailRow } from "./Shortcuts";

async function askAndRegenerate() {
  const agreed = await confirm({
    title: t("inbox.regenerate.title"),
    message: t("inbox.regenerate.message"),
    confirmLabel: t("inbox.regenerate.confirm"),
    destructive: true,
  });
  if (!agreed) return;
  await regenerateAddress();
  toast.success(t("inbox.regenerate.done"));
}

export function InboxSettings() {
  const [regenerate, busy] = useAction(askAndRegenerate);
  return (
    <Section label={t("inbox.settingsLabel")}>
      <Group>
        <Address />
        <RecentMailRow />
        <ForwardingRow />
        <Row
          icon="refresh-outline"
          title={t("inbox.regenerate.action")}
          subtitle={t("inbox.regenerate.hint")}
          onPress={regenerate}
          disabled={busy}
        />
      </Group>
    </Section>
  );
}
