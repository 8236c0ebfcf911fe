import { useEffect } from "react";
import { toast } from "@/components/ui";
import { isOfferedTo, receiveShares, restoreShares, useIncoming } from "@/lib/capture/incoming";
import { listenForShares } from "@/lib/device/share-in";
import { sweepTemporary } from "@/lib/device/temporary-files";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/store/account";
import { useSession } from "@/lib/store/session";
import { IncomingSheet } from "./IncomingSheet";

/** Takes shared files from the moment the app starts, and asks about them once a user is there to answer. */
export function ShareIntake() {
  const { phase, user } = useSession();
  const onboarded = useAccount((account) => account.profile !== null);
  const { shares, refused } = useIncoming();

  useEffect(() => {
    sweepTemporary();
    return listenForShares(receiveShares);
  }, []);
  useEffect(() => void restoreShares().catch(() => toast.error(t("capture.incoming.unreadable"))), [user]);

  // The sheet waits until there is an account to add to, so meanwhile a toast says what became of the share.
  const firstStep = phase === "signedOut" ? "signInFirst" : phase === "signedIn" && !onboarded && "onboardFirst";
  useEffect(() => {
    if (!firstStep) return;
    const count = shares.length;
    const last = refused.at(-1);
    const kept = [last ? "othersKept" : "kept", firstStep] as const;
    const words = count > 0 ? kept.map((key) => t(`capture.incoming.${key}`, { count })) : [];
    if (last) {
      const name = last.name ?? t("capture.incoming.unnamed");
      toast.error([t("capture.incoming.notKept", { name, cause: last.message }), ...words].join(" "));
    } else if (count > 0) toast.success(words.join(" "));
  }, [firstStep, shares, refused]);

  const offered = shares.filter((share) => isOfferedTo(user, share));
  if (phase !== "signedIn" || !onboarded || offered.length + refused.length === 0) return null;
  return <IncomingSheet shares={offered} refused={refused} />;
}
