import { router } from "expo-router";
import { toast } from "@/components/ui/Toasts";
import { describeError } from "@/lib/api/errors";
import { t } from "@/lib/i18n";
import { useIsSubscriber } from "@/lib/store/account";
import { billing } from "@/lib/store/billing";
import { useOnline } from "@/lib/store/connection";
import { useAction } from "./useAction";

/** An action that needs the subscription and a connection. A free user gets the Paywall instead. */
export function usePaidAction(action: () => Promise<unknown>) {
  const subscriber = useIsSubscriber();
  const online = useOnline();
  return useAction(async () => {
    if (!subscriber) return router.push("/paywall");
    if (!online) return toast.error(t("common.offline"));
    await action().catch(async (error: unknown) => {
      if (describeError(error).status !== 402) throw error;
      // The subscription ended since the phone last asked.
      await billing.getEntitlement();
      router.push("/paywall");
    });
  });
}
