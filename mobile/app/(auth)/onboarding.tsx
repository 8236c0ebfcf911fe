import { OnboardingForm } from "@/components/auth/OnboardingForm";
import { ErrorState, IconButton, LoadingState, Screen } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { useRemote } from "@/lib/hooks/useRemote";
import { t } from "@/lib/i18n";
import { refreshAccount, useAccount } from "@/lib/store/account";
import { signOut } from "@/lib/store/session";

const refreshed = () => refreshAccount().then(() => true);

export default function Onboarding() {
  const hasOccupations = useAccount((account) => account.reference !== null);
  const { data: tried, retry } = useRemote(refreshed);
  const [leave] = useAction(() => signOut({ erase: true }));
  const waiting = tried ? <ErrorState text={t("auth.onboarding.noOccupations")} onRetry={retry} /> : <LoadingState />;
  return (
    <Screen
      title={t("auth.onboarding.title")}
      actions={
        <IconButton icon="log-out-outline" label={t("auth.onboarding.signOut")} color="onHeader" onPress={leave} />
      }
    >
      {hasOccupations ? <OnboardingForm /> : waiting}
    </Screen>
  );
}
