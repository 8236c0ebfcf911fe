import { router } from "expo-router";
import { Badge, Card, confirm, Group, Inline, Row, Section, Text, toast } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { deleteTfn, useAccount } from "@/lib/store/account";

const edit = () => router.push("/settings/tfn");

export function TfnRows() {
  const last3 = useAccount((account) => account.profile?.tfnLast3);
  const [remove, removing] = useAction(async () => {
    const confirmed = await confirm({
      title: t("settings.tfn.deleteTitle"),
      message: t("settings.tfn.deleteMessage"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (!confirmed) return;
    await deleteTfn();
    toast.success(t("settings.tfn.deleted"));
  });

  return (
    <Section label={t("settings.tfn.title")}>
      {last3 ? (
        <Group>
          <Row icon="lock-closed-outline" title={t("settings.tfn.label")} value={`••• ••• ${last3}`} />
          <Row icon="swap-horizontal-outline" title={t("settings.tfn.replace")} onPress={edit} />
          <Row icon="trash-outline" title={t("settings.tfn.delete")} danger disabled={removing} onPress={remove} />
        </Group>
      ) : (
        <Group>
          <Row
            icon="lock-closed-outline"
            title={t("settings.tfn.add")}
            subtitle={t("settings.tfn.optional")}
            onPress={edit}
          />
        </Group>
      )}
      <Text variant="small" color="muted">
        {t("settings.tfn.note")}
      </Text>
      <AgentCard />
    </Section>
  );
}

function AgentCard() {
  return (
    <Card accessible role="button" aria-disabled>
      <Inline wrap style={{ justifyContent: "space-between" }}>
        <Text variant="strong" color="muted">
          {t("settings.agent.title")}
        </Text>
        <Badge label={t("settings.agent.soon")} />
      </Inline>
      <Text variant="small" color="muted">
        {t("settings.agent.text")}
      </Text>
    </Card>
  );
}
