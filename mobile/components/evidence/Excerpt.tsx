import type { Document, Region } from "@tax-receipts/core";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from "react-native";
import { useImageResolution } from "react-native-zoom-toolkit";
import { Text } from "@/components/ui";
import { SharpImage } from "@/components/ui/SharpImage";
import { t } from "@/lib/i18n";
import { placePage } from "@/lib/receipts/excerpt";
import { useDocumentImage } from "@/lib/store/files";
import { makeStyles, space, useColors } from "@/lib/theme";

const HEIGHTS = { strip: 76, window: 168 };
const MAP_WIDTH = 56;
/** Keeps the mark's border clear of the letters. */
const MARK_MARGIN = 4;

interface Props {
  document: Document;
  region: Region;
  /** What was read there, for a screen reader. */
  label: string;
  /** A window also shows the whole page, small. */
  size: keyof typeof HEIGHTS;
}

/** The part of the receipt where something was read, enlarged and marked. */
export function Excerpt({ document, region, label, size }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const { uri, failed, isStandIn } = useDocumentImage(document, { page: region.page, size: "full" });
  const pages = document.pageCount ?? 1;
  if (failed) return <Text color="muted">{t("evidence.noPicture")}</Text>;
  return (
    <View style={styles.excerpt}>
      <View accessible role="img" aria-label={label} style={[styles.frame, { height: HEIGHTS[size] }]}>
        {uri && !isStandIn ? (
          <Views uri={uri} region={region} size={size} />
        ) : (
          <ActivityIndicator color={colors.muted} />
        )}
      </View>
      {pages > 1 && (
        <Text variant="small" color="muted">
          {t("documents.page", { page: region.page, pages })}
        </Text>
      )}
    </View>
  );
}

function Views({ uri, region, size }: { uri: string } & Pick<Props, "region" | "size">) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { resolution } = useImageResolution({ uri });
  if (!resolution) return null;
  const height = HEIGHTS[size];
  const aspectRatio = resolution.width / resolution.height;
  const mapWidth = Math.min(MAP_WIDTH, height * aspectRatio);
  return (
    <>
      <View style={styles.window} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <MarkedPage
            uri={uri}
            region={region}
            position="absolute"
            {...placePage(region, aspectRatio, { width, height })}
          />
        )}
      </View>
      {size === "window" && (
        <View style={styles.map}>
          <MarkedPage uri={uri} region={region} width={mapWidth} height={mapWidth / aspectRatio} />
        </View>
      )}
    </>
  );
}

type Placement = { width: number; height: number } & Pick<ViewStyle, "position" | "left" | "top">;

function MarkedPage({ uri, region, ...placement }: { uri: string; region: Region } & Placement) {
  const styles = useStyles();
  const { width, height } = placement;
  const mark = {
    left: region.left * width - MARK_MARGIN,
    top: region.top * height - MARK_MARGIN,
    width: region.width * width + 2 * MARK_MARGIN,
    height: region.height * height + 2 * MARK_MARGIN,
  };
  return (
    <View style={placement}>
      <SharpImage uri={uri} resizeMode="stretch" style={StyleSheet.absoluteFill} />
      <View style={[styles.mark, mark]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  excerpt: { gap: space.xs },
  frame: {
    flexDirection: "row",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  window: { flex: 1, overflow: "hidden" },
  map: { justifyContent: "center", paddingHorizontal: space.sm, backgroundColor: colors.viewer },
  mark: { position: "absolute", borderWidth: 2, borderColor: colors.gold, backgroundColor: `${colors.gold}26` },
}));
