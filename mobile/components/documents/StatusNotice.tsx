import { type Document, fyLabel, isCorrectable } from "@tax-receipts/core";
import { router } from "expo-router";
import { Banner, Bar, Button, Inline } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { retryAnalysis, useUploadProgress, useWaiting } from "@/lib/store/documents";
import { openEditor } from "./open-editor";

/** Where the document is on its way to being read, or why it stopped. */
export function StatusNotice({ document }: { document: Document }) {
  const progress = useUploadProgress(document.id);
  const title = t(`documents.status.${document.status}`);
  if (document.locked) return <Locked document={document} />;
  switch (document.status) {
    case "queued":
      return <Queued document={document} />;
    case "uploading":
      return (
        <Banner tone="warning" icon="cloud-upload-outline" title={title} text={t("documents.uploadingText")}>
          <Bar share={progress ?? 0} color="gold" />
        </Banner>
      );
    case "uploaded":
    case "analysing":
      return <Banner icon="scan-outline" title={title} text={t("documents.readingText")} />;
    case "failed":
      return <Failed document={document} />;
    case "analysed":
      return null;
  }
}

function Queued({ document }: { document: Document }) {
  const isMissing = useWaiting().some((waiting) => waiting.id === document.id && waiting.why === "file_missing");
  return (
    <Banner
      tone={isMissing ? "danger" : "warning"}
      icon="cloud-upload-outline"
      title={t("documents.status.queued")}
      text={t(isMissing ? "waiting.why.file_missing" : "documents.queuedText")}
      onPress={() => router.push("/waiting")}
    />
  );
}

function Failed({ document }: { document: Document }) {
  const [retry, retrying] = useAction(() => retryAnalysis(document.id));
  const hasTotal = document.totalCents !== null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t(`documents.error.${document.errorCode ?? "reader_failed"}`)}
      text={t(hasTotal ? "documents.failedButRead" : "documents.failedText")}
    >
      <Inline wrap>
        <Button label={t("common.retry")} variant="secondary" grow busy={retrying} onPress={retry} />
        {!hasTotal && <Button label={t("documents.fillIn")} grow onPress={() => openEditor(document)} />}
      </Inline>
    </Banner>
  );
}

function Locked({ document }: { document: Document }) {
  return (
    <Banner
      icon="lock-closed-outline"
      title={t("documents.locked", { year: fyLabel(document.fy) })}
      text={t("documents.lockedText")}
    >
      <Button label={t("documents.unlock")} onPress={() => router.push("/paywall")} />
      {isCorrectable(document) && (
        <Button label={t("documents.correctDate")} variant="secondary" onPress={() => openEditor(document)} />
      )}
    </Banner>
  );
}
