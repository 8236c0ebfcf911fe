import { useEffect } from "react";
import { toast } from "@/components/ui";
import { receiveShares, restoreShares, useIncoming } from "@/lib/capture/incoming";
import { listenForShares } from "@/lib/device/share-in";
import { sweepTemporary } from "@/lib/device/temporary-files";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/store/account";
import { useSession } from "@/lib/store/session";
import { IncomingSheet } from "./IncomingSheet";

/** Takes shared files from the moment the app starts, and asks about them once a user is there to answer. */
export function ShareIntake() {
  const phase = useSession((session) => session.phase);
  const onboarded = useAccount((account) => account.profile !== null);
  const { shares, refused } = useIncoming();

  useEffect(() => {
    sweepTemporary();
    restoreShares().catch(() => toast.error(t("capture.incoming.unreadable")));
    return listenForShares(receiveShares);
  }, []);

  // The sheet waits until there is an account to add to, so meanwhile a toast says what became of the share.
  const firstStep = phase === "signedOut" ? "signInFirst" : phase === "signedIn" && !onboarded && "onboardFirst";
  useEffect(() => {
    if (!firstStep) return;
    const kept = shares.length > 0 ? t(`capture.incoming.${firstStep}`, { count: shares.length }) : "";
    const last = refused.at(-1);
    if (last) toast.error(`${last.name ?? t("capture.incoming.unnamed")}: ${last.message} ${kept}`.trim());
    else if (kept) toast.success(kept);
  }, [firstStep, shares, refused]);

  if (phase !== "signedIn" || !onboarded || shares.length + refused.length === 0) return null;
  return <IncomingSheet shares={shares} refused={refused} />;
}
