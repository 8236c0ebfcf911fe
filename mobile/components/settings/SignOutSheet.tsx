import { useCallback, useState } from "react";
import { Platform } from "react-native";
import { PersonalCode } from "@/components/auth/PersonalCode";
import { Banner, Button, Checkbox, Sheet, Text } from "@/components/ui";
import { describeUnsent } from "@/components/waiting/unsent";
import { useAction } from "@/lib/hooks/useAction";
import { useRemote } from "@/lib/hooks/useRemote";
import { t } from "@/lib/i18n";
import { hasUnsent } from "@/lib/store/device-users";
import { useWaiting } from "@/lib/store/documents";
import { signOut } from "@/lib/store/session";
import { countUnsent } from "@/lib/sync/unsent";

export function SignOutSheet({ user, onClose }: { user: { id: string; email: string }; onClose: () => void }) {
  const { count, what } = describeUnsent(countUnsent(useWaiting().map((waiting) => waiting.what)));
  const { data: hasFiles } = useRemote(useCallback(async () => count > 0 || hasUnsent(user.id), [user.id, count]));
  // A browser is more often shared than a phone.
  const [erase, setErase] = useState(Platform.OS === "web");
  const [everywhere, setEverywhere] = useState(false);
  const [leave, leaving] = useAction(() => signOut({ erase: erase && !hasFiles, everywhere }));

  return (
    <Sheet title={t("settings.account.signOut")} onClose={onClose}>
      {count > 0 && (
        <Banner
          tone="warning"
          icon="cloud-upload-outline"
          title={t("settings.account.unsentTitle", { count, what })}
          text={t("settings.account.unsentMessage", { count, email: user.email })}
        />
      )}
      <PersonalCode />
      {hasFiles ? (
        <Text variant="small" color="muted">
          {t("settings.account.cannotErase")}
        </Text>
      ) : (
        <Checkbox label={t("settings.account.eraseCopy")} checked={erase} onChange={setErase} />
      )}
      <Checkbox label={t("settings.account.everywhere")} checked={everywhere} onChange={setEverywhere} />
      <Button
        label={t(count > 0 ? "settings.account.signOutAnyway" : "settings.account.signOut")}
        busy={leaving}
        onPress={leave}
      />
    </Sheet>
  );
}
