import { useState } from "react";
import { PersonalCode } from "@/components/auth/PersonalCode";
import { confirm, Group, Row, Section } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { deleteAccount, useSession } from "@/lib/store/session";
import { SignOutSheet } from "./SignOutSheet";

export function AccountRows() {
  const user = useSession((session) => session.user);
  const [leaving, setLeaving] = useState(false);

  const [erase, erasing] = useAction(async () => {
    const confirmed = await confirm({
      title: t("settings.account.deleteTitle"),
      message: t("settings.account.deleteMessage"),
      confirmLabel: t("settings.account.deleteConfirm"),
      destructive: true,
    });
    if (confirmed) await deleteAccount();
  });

  return (
    <Section label={t("settings.account.title")}>
      <PersonalCode />
      <Group>
        <Row
          icon="log-out-outline"
          title={t("settings.account.signOut")}
          subtitle={user?.email}
          onPress={() => setLeaving(true)}
        />
        <Row icon="trash-outline" title={t("settings.account.delete")} danger disabled={erasing} onPress={erase} />
      </Group>
      {leaving && user && <SignOutSheet user={user} onClose={() => setLeaving(false)} />}
    </Section>
  );
}
