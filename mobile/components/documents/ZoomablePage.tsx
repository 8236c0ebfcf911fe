import type { Document } from "@tax-receipts/core";
import { useState } from "react";
import { type LayoutRectangle, View } from "react-native";
import { ResumableZoom } from "react-native-zoom-toolkit";
import { EmptyState, LoadingState } from "@/components/ui";
import { SharpImage } from "@/components/ui/SharpImage";
import { t } from "@/lib/i18n";
import { useDocumentImage } from "@/lib/store/files";
import { makeStyles } from "@/lib/theme";

function NoPreview() {
  return (
    <EmptyState
      icon="document-outline"
      title={t("documents.previewUnavailable")}
      text={t("documents.previewUnavailableText")}
    />
  );
}

/** A photo or one page as a picture. Pinch or double-tap to zoom. */
export function ZoomablePage({ document, page, whole }: { document: Document; page?: number; whole?: boolean }) {
  const styles = useStyles();
  const [area, setArea] = useState<LayoutRectangle>();
  const { uri, failed } = useDocumentImage(document, { page, size: "full", whole });
  if (!uri) return failed ? <NoPreview /> : <LoadingState />;
  return (
    <View style={styles.viewer} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      {area && (
        <ResumableZoom key={uri} maxScale={4}>
          <SharpImage
            uri={uri}
            accessible
            aria-label={t("documents.detailTitle")}
            resizeMode="contain"
            style={{ width: area.width, height: area.height }}
          />
        </ResumableZoom>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({ viewer: { flex: 1, overflow: "hidden", backgroundColor: colors.viewer } }));
