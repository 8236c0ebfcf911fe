import { usePathname } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { Button, EmptyState, Screen } from "@/components/ui";
import { becomeWriter, takeOverWriting } from "@/lib/browser/one-writer";
import { keepStorage, openOffline, updateAtHome } from "@/lib/browser/upkeep";
// The provider's sign-in window is a second tab, and must answer the first without waiting for it.
import "@/lib/device/oidc";
import { t } from "@/lib/i18n";
import { useSession } from "@/lib/store/session";

/** A page that is being reloaded lets go within this time. */
const PATIENCE_MS = 1500;

/** Runs the app in one tab at a time, since each would write over the other's records. */
export function Shell({ children }: { children: ReactNode }) {
  const [turn, setTurn] = useState<"asking" | "elsewhere" | "here">("asking");
  useEffect(() => {
    const waiting = setTimeout(() => setTurn("elsewhere"), PATIENCE_MS);
    void becomeWriter().then(() => {
      clearTimeout(waiting);
      setTurn("here");
    });
    openOffline();
  }, []);

  if (turn === "asking") return null;
  if (turn === "elsewhere") return <OpenElsewhere />;
  return (
    <>
      {children}
      <Upkeep />
    </>
  );
}

function OpenElsewhere() {
  return (
    <Screen title={t("common.appName")}>
      <EmptyState icon="browsers-outline" title={t("capture.otherTab.title")} text={t("capture.otherTab.text")}>
        <Button label={t("capture.otherTab.useHere")} onPress={takeOverWriting} />
      </EmptyState>
    </Screen>
  );
}

function Upkeep() {
  const isHome = usePathname() === "/";
  const signedIn = useSession((session) => session.phase === "signedIn");
  useEffect(() => (isHome ? updateAtHome() : undefined), [isHome]);
  useEffect(() => void (signedIn && keepStorage()), [signedIn]);
  return null;
}
