import type { Document } from "@tax-receipts/core";
import { useState } from "react";
import { IconButton, Screen } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { titleOf } from "@/lib/receipts/standing";
import { PdfPages } from "./PdfPages";
import { PdfView } from "./PdfView";
import { shareOriginal } from "./share-original";
import { ZoomablePage } from "./ZoomablePage";

export function PreviewScreen({ document }: { document: Document }) {
  const [share, sharing] = useAction(() => shareOriginal(document));
  const [whole, setWhole] = useState(false);
  return (
    <Screen
      title={titleOf(document)}
      back
      scroll={false}
      actions={
        <>
          {document.mimeType !== "application/pdf" && document.pageCount !== null && (
            <IconButton
              icon={whole ? "crop-outline" : "scan-outline"}
              label={t(whole ? "evidence.showUpright" : "evidence.showWhole")}
              color="onHeader"
              onPress={() => setWhole(!whole)}
            />
          )}
          <IconButton
            icon="share-outline"
            label={t("documents.shareOriginal")}
            color="onHeader"
            disabled={sharing}
            onPress={share}
          />
        </>
      }
    >
      <Pages document={document} whole={whole} />
    </Screen>
  );
}

function Pages({ document, whole }: { document: Document; whole: boolean }) {
  if (document.mimeType !== "application/pdf") return <ZoomablePage document={document} whole={whole} />;
  // The phone's own viewer would show the other invoices in the file too.
  if (document.pageRange) return <PdfPages document={document} />;
  return <PdfView document={document} />;
}
