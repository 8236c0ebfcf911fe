import { PersonalCode } from "@/components/auth/PersonalCode";
import { confirm, Group, Row, Section, toast } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { useWaiting } from "@/lib/store/documents";
import { deleteAccount, signOut, useSession } from "@/lib/store/session";

export function AccountRows() {
  const email = useSession((session) => session.user?.email);
  const unsent = useWaiting().length;

  const [leave, leaving] = useAction(async () => {
    const question = {
      title: t("settings.account.unsentTitle", { count: unsent }),
      message: t("settings.account.unsentMessage", { count: unsent, email }),
      confirmLabel: t("settings.account.signOutAnyway"),
    };
    if (unsent === 0 || (await confirm(question))) await signOut();
  });

  const [erase, erasing] = useAction(async () => {
    const confirmed = await confirm({
      title: t("settings.account.deleteTitle"),
      message: t("settings.account.deleteMessage"),
      confirmLabel: t("settings.account.deleteConfirm"),
      destructive: true,
    });
    if (!confirmed) return;
    await deleteAccount();
    toast.success(t("settings.account.deleted"));
  });

  return (
    <Section label={t("settings.account.title")}>
      <PersonalCode />
      <Group>
        <Row
          icon="log-out-outline"
          title={t("settings.account.signOut")}
          subtitle={email}
          disabled={leaving}
          onPress={leave}
        />
        <Row icon="trash-outline" title={t("settings.account.delete")} danger disabled={erasing} onPress={erase} />
      </Group>
    </Section>
  );
}
