import { useState } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui";
import type { Page } from "@/lib/capture/draft";
import { turnedSize } from "@/lib/capture/framing";
import { usePageUri } from "@/lib/capture/usePageUri";
import { t } from "@/lib/i18n";
import { makeStyles, space } from "@/lib/theme";
import { TurnedPhoto } from "./TurnedPhoto";

/** The last lines of a page, above the viewfinder, to show where the next photo starts. */
export function PageEnd({ page, number }: { page: Page; number: number }) {
  const styles = useStyles();
  const uri = usePageUri(page);
  const [room, setRoom] = useState(0);
  const { crop } = page.framing;
  const size = turnedSize(page, page.framing);
  const scale = room / (size.width * (crop.right - crop.left));
  const [width, height] = [size.width * scale, size.height * scale];

  return (
    <View style={styles.frame}>
      <Text variant="caption" color="onHeaderMuted">
        {t("capture.camera.pageEnd", { page: number })}
      </Text>
      <View aria-hidden style={styles.window} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
        <View style={[styles.photo, { width, height, left: -crop.left * width, bottom: (crop.bottom - 1) * height }]}>
          {!!uri && <TurnedPhoto page={page} uri={uri} scale={scale} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { paddingHorizontal: space.xl, gap: space.xs, backgroundColor: colors.header },
  window: { height: 104, overflow: "hidden" },
  photo: { position: "absolute", alignItems: "center", justifyContent: "center" },
}));
