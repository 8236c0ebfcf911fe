import type { Year } from "@tax-receipts/core";
import { router } from "expo-router";
import { showDocuments } from "@/components/documents/filter-state";
import { UnseenMailBanner } from "@/components/inbox/UnseenMail";
import { Banner } from "@/components/ui";
import { ConflictNotice } from "@/components/waiting/Conflicts";
import { UpdateNotice } from "@/components/waiting/UpdateNotice";
import { t } from "@/lib/i18n";
import { standingOf } from "@/lib/receipts/standing";
import { useOnline } from "@/lib/store/connection";
import { useDocuments, useFirstSync, useWaiting } from "@/lib/store/documents";
import { ToReview } from "./ToReview";

/** What the user should know or do next. */
export function Attention({ year }: { year: Year }) {
  const documents = useDocuments();
  const syncing = useFirstSync();
  const failed = documents.filter((document) => standingOf(document) === "failed").length;
  return (
    <>
      <UpdateNotice />
      <ConflictNotice />
      <Waiting />
      <UnseenMailBanner />
      {!documents.length && !syncing && (
        <Banner icon="receipt-outline" title={t("home.start")} text={t("home.startText")} />
      )}
      <ToReview year={year} />
      {failed > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t("home.failed", { count: failed })}
          text={t("home.failedText")}
          onPress={() => showDocuments({ standing: "failed" })}
        />
      )}
    </>
  );
}

function Waiting() {
  const waiting = useWaiting();
  const online = useOnline();
  const uploads = waiting.filter(({ what }) => what === "upload").length;
  // An edit that is simply on its way would only flash by.
  const held = waiting.filter(({ why }) => why !== "next" && why !== "sending").length;
  if (!uploads && !held) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={uploads ? t("home.uploads", { count: uploads }) : t("home.changes", { count: held })}
      text={t(online ? "home.waitingOnline" : "home.waitingOffline")}
      onPress={() => router.push("/waiting")}
    />
  );
}
