import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Text } from "@/components/ui";
import type { Page } from "@/lib/capture/draft";
import { moveCorner, turnedSize, type Corner, type Crop } from "@/lib/capture/framing";
import { usePageUri } from "@/lib/capture/usePageUri";
import { t } from "@/lib/i18n";
import { makeStyles, space } from "@/lib/theme";
import { CORNERS, CornerMark } from "./CornerMark";
import { TurnedPhoto } from "./TurnedPhoto";

const HANDLE = 56;
/** Room for the handles, clear of the screen's edges, where a drag means "back". */
const MARGIN = HANDLE / 2 + space.xs;
/** How far a screen reader's swipe moves a corner, as a fraction of the picture. */
const NUDGE = 0.05;

export function Cropper({ page, onCrop }: { page: Page; onCrop: (crop: Crop) => void }) {
  const styles = useStyles();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [dragged, setDragged] = useState<Crop | null>(null);
  const uri = usePageUri(page);

  const settled = page.framing.crop;
  const crop = dragged ?? settled;
  const { width: across, height: down } = turnedSize(page, page.framing);
  const scale = Math.max(0, Math.min((room.width - 2 * MARGIN) / across, (room.height - 2 * MARGIN) / down));
  const [width, height] = [across * scale, down * scale];

  function handle(corner: Corner) {
    const moved = (by: { translationX: number; translationY: number }) =>
      moveCorner(settled, corner, by.translationX / width, by.translationY / height);
    const drag = Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onUpdate((event) => setDragged(moved(event)))
      .onEnd((event) => onCrop(moved(event)))
      .onFinalize(() => setDragged(null));
    const nudge = (inward: number) =>
      onCrop(
        moveCorner(settled, corner, corner.x === "left" ? inward : -inward, corner.y === "top" ? inward : -inward),
      );
    return (
      <GestureDetector key={corner.x + corner.y} gesture={drag}>
        <View
          accessible
          role="slider"
          aria-label={t(`capture.review.corner.${corner.y}.${corner.x}`)}
          aria-valuenow={Math.round(crop[corner.x] * 100)}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName === "increment" ? NUDGE : -NUDGE)}
          style={[styles.handle, { left: crop[corner.x] * width, top: crop[corner.y] * height }]}
        >
          <CornerMark corner={corner} inset={HANDLE / 2 - 3} />
        </View>
      </GestureDetector>
    );
  }

  const shade = {
    borderLeftWidth: crop.left * width,
    borderTopWidth: crop.top * height,
    borderRightWidth: (1 - crop.right) * width,
    borderBottomWidth: (1 - crop.bottom) * height,
  };

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {uri === null && (
        <Text color="onHeader" center>
          {t("capture.review.missing")}
        </Text>
      )}
      {!!uri && (
        // The handles lie inside this view's bounds, since Android sends no touch to a child outside them.
        <View style={[styles.stage, { width: width + HANDLE, height: height + HANDLE }]}>
          <TurnedPhoto page={page} uri={uri} scale={scale} />
          <View style={[styles.shade, { width, height }, shade]}>
            <View style={styles.outline} />
          </View>
          {CORNERS.map(handle)}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  room: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  stage: { position: "absolute", alignItems: "center", justifyContent: "center" },
  shade: { borderColor: colors.scrim },
  outline: { flex: 1, borderWidth: 1, borderColor: colors.gold },
  handle: { position: "absolute", width: HANDLE, height: HANDLE, cursor: "pointer" },
}));
