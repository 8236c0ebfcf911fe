import type { Document } from "@tax-receipts/core";
import { IconButton, Screen } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { titleOf } from "@/lib/receipts/standing";
import { PdfView } from "./PdfView";
import { shareOriginal } from "./share-original";
import { ZoomablePage } from "./ZoomablePage";

export function PreviewScreen({ document }: { document: Document }) {
  const [share, sharing] = useAction(() => shareOriginal(document));
  return (
    <Screen
      title={titleOf(document)}
      back
      scroll={false}
      actions={
        <IconButton
          icon="share-outline"
          label={t("documents.shareOriginal")}
          color="onHeader"
          disabled={sharing}
          onPress={share}
        />
      }
    >
      {document.mimeType === "application/pdf" ? <PdfView document={document} /> : <ZoomablePage document={document} />}
    </Screen>
  );
}
