import type { Document } from "@tax-receipts/core";
import { Image, View } from "react-native";
import { Icon } from "@/components/ui";
import { useDocumentImage } from "@/lib/store/files";
import { makeStyles } from "@/lib/theme";

const SOURCE_ICONS = { camera: "image-outline", email: "mail-outline", share: "document-outline" } as const;

export function Thumbnail({ document }: { document: Document }) {
  const styles = useStyles();
  const { uri } = useDocumentImage(document, { size: "thumbnail" });
  if (uri) return <Image source={{ uri }} resizeMethod="resize" aria-hidden style={styles.thumbnail} />;
  return (
    <View style={styles.thumbnail}>
      <Icon name={document.locked ? "lock-closed-outline" : SOURCE_ICONS[document.source]} color="muted" />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  thumbnail: {
    width: 42,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
}));
