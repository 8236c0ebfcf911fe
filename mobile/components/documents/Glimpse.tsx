import type { Document } from "@tax-receipts/core";
import { router } from "expo-router";
import { ActivityIndicator, Image, View } from "react-native";
import { useImageResolution } from "react-native-zoom-toolkit";
import { Icon, Text, Touchable } from "@/components/ui";
import { t } from "@/lib/i18n";
import { useDocumentImage } from "@/lib/store/files";
import { makeStyles, space, useColors } from "@/lib/theme";

/** The top of the receipt, where the merchant is. It opens the whole. */
export function Glimpse({ document }: { document: Document }) {
  const styles = useStyles();
  const colors = useColors();
  const { uri, failed } = useDocumentImage(document, { size: "full" });
  if (failed && document.locked) return null;
  return (
    <Touchable
      aria-label={t("documents.view")}
      onPress={() => router.push(`/document/${document.id}/preview`)}
      style={styles.frame}
    >
      {uri ? (
        <Top uri={uri} />
      ) : failed ? (
        <>
          <Icon name="document-text-outline" size={40} color="onHeaderMuted" />
          <Text variant="small" color="onHeaderMuted">
            {t("documents.view")}
          </Text>
        </>
      ) : (
        <ActivityIndicator color={colors.onHeaderMuted} />
      )}
      <View style={styles.expand}>
        <Icon name="expand-outline" size={18} color="onHeader" />
      </View>
    </Touchable>
  );
}

function Top({ uri }: { uri: string }) {
  const styles = useStyles();
  const { resolution } = useImageResolution({ uri });
  if (!resolution) return null;
  return (
    <Image
      source={{ uri }}
      resizeMethod="resize"
      style={[styles.top, { aspectRatio: resolution.width / resolution.height }]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    height: 150,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    overflow: "hidden",
    backgroundColor: colors.viewer,
  },
  top: { position: "absolute", top: space.md, width: "72%" },
  expand: { position: "absolute", right: space.sm, bottom: space.sm, padding: 6, backgroundColor: colors.scrim },
}));
