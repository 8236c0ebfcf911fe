import { Banner, Button, LoadingState } from "@/components/ui";
import { describeUnsent } from "@/components/waiting/unsent";
import { getHealth, postProviderAttempt } from "@/lib/api/auth";
import { askProvider, returnAddress } from "@/lib/device/oidc";
import { useAction } from "@/lib/hooks/useAction";
import { useRemote } from "@/lib/hooks/useRemote";
import { t } from "@/lib/i18n";
import { signIn, useSession } from "@/lib/store/session";
import { CodeSignIn } from "./CodeSignIn";

/** Null when the server signs people in itself. It is asked ahead, as browsers open a popup only straight after a tap. */
async function loadProvider() {
  const { signIn: method } = await getHealth();
  if (method.provider === "local") return null;
  return { host: new URL(method.issuer).hostname, ...(await postProviderAttempt(returnAddress())) };
}

export function SignInOptions() {
  const email = useSession((session) => session.expired?.email);
  const { data: provider, error, retry } = useRemote(loadProvider);
  const [signInWithProvider, busy] = useAction(async () => {
    if (!provider) return;
    const answer = await askProvider(provider.url);
    if (answer !== null) await signIn({ provider: "oidc-code", ticket: provider.ticket, answer });
  });

  if (error) {
    return (
      <Banner tone="danger" icon="cloud-offline-outline" title={t("auth.unreachable")} text={error}>
        <Button label={t("common.retry")} variant="secondary" onPress={retry} />
      </Banner>
    );
  }
  if (provider === undefined) return <LoadingState />;
  if (provider === null) return <CodeSignIn key={email} email={email} />;
  return <Button label={t("auth.provider", { host: provider.host })} busy={busy} onPress={signInWithProvider} />;
}

export function ExpiredNotice() {
  const expired = useSession((session) => session.expired);
  if (!expired) return null;
  const { email } = expired;
  const unsent = describeUnsent(expired.unsent);
  const text = unsent.count ? t("auth.waiting", { email, ...unsent }) : t("auth.expiredText", { email });
  return <Banner tone="warning" icon="time-outline" title={t("auth.expired")} text={text} />;
}
