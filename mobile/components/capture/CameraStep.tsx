import { useIsFocused } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { View } from "react-native";
import { goBack, IconButton, Inline, Screen, Text, Touchable } from "@/components/ui";
import type { Page } from "@/lib/capture/draft";
import { useImportFiles } from "@/lib/capture/useImportFiles";
import { CameraPreview, type CameraHandle, type CameraStatus, type Photo } from "@/lib/device/camera";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { makeStyles, space } from "@/lib/theme";
import { CORNERS, CornerMark } from "./CornerMark";
import { NoCamera } from "./NoCamera";
import { PageEnd } from "./PageEnd";
import { Tool } from "./Tool";

interface Props {
  /** The page being taken, from 1. Null for the first photo of a receipt. */
  page: number | null;
  pageBefore?: Page;
  savedCount: number;
  torch: boolean;
  onTorch: (on: boolean) => void;
  onPhoto: (photo: Photo) => Promise<void>;
}

export function CameraStep({ page, pageBefore, savedCount, torch, onTorch, onPhoto }: Props) {
  const styles = useStyles();
  const camera = useRef<CameraHandle>(null);
  const focused = useIsFocused();
  const [status, setStatus] = useState<CameraStatus>("starting");
  const [hasTorch, setHasTorch] = useState(true);
  const hideTorch = useCallback(() => setHasTorch(false), []);
  const { importFiles, importing } = useImportFiles({ replace: page === null });
  const [shoot, shooting] = useAction(async () => camera.current && onPhoto(await camera.current.takePhoto()));
  const blocked = status === "denied" || status === "unavailable";

  const torchButton = (
    <IconButton
      icon={torch ? "flashlight" : "flashlight-outline"}
      label={t(torch ? "capture.camera.torchOff" : "capture.camera.torchOn")}
      color={torch ? "gold" : "onHeader"}
      onPress={() => onTorch(!torch)}
    />
  );

  return (
    <Screen
      title={page ? t("capture.camera.pageTitle", { page }) : t("capture.title")}
      back
      scroll={false}
      actions={status === "ready" && hasTorch && torchButton}
    >
      {page && pageBefore && !blocked && <PageEnd page={pageBefore} number={page - 1} />}
      <View style={styles.finder}>
        {/* It stays mounted under the explanation, to start as soon as it is allowed to. */}
        {focused && <CameraPreview ref={camera} torch={torch} onStatus={setStatus} onNoTorch={hideTorch} />}
        {blocked ? (
          <NoCamera status={status} importing={importing} onImport={importFiles} />
        ) : (
          <View style={styles.guide}>
            {CORNERS.map((corner) => (
              <CornerMark key={corner.x + corner.y} corner={corner} inset={-3} />
            ))}
          </View>
        )}
      </View>
      {!blocked && (
        <View style={styles.controls}>
          <Text variant="small" color="onHeaderMuted" center>
            {t(page && page > 1 ? "capture.camera.pageHint" : "capture.camera.hint")}
          </Text>
          <Inline>
            <View style={styles.side}>
              {/* In a batch, a double tap on "Next receipt" would land here. */}
              {!page && savedCount === 0 && (
                <Tool icon="document-outline" label={t("capture.import")} disabled={importing} onPress={importFiles} />
              )}
            </View>
            <Touchable
              aria-label={t("capture.camera.shutter")}
              disabled={status !== "ready" || shooting}
              onPress={() => shoot()}
              style={styles.shutter}
            >
              <View style={styles.shutterFace} />
            </Touchable>
            <View style={styles.side}>
              {!page && savedCount > 0 && (
                <Tool icon="checkmark-done" label={t("capture.camera.done", { count: savedCount })} onPress={goBack} />
              )}
            </View>
          </Inline>
        </View>
      )}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  finder: { flex: 1, overflow: "hidden", backgroundColor: colors.viewer },
  guide: { flex: 1, borderWidth: space.xl, borderColor: colors.scrim, pointerEvents: "none" },
  controls: { padding: space.md, gap: space.md, backgroundColor: colors.header },
  side: { flex: 1, flexDirection: "row" },
  shutter: { width: 72, height: 72, padding: 4, borderRadius: 36, borderWidth: 3, borderColor: colors.onHeader },
  shutterFace: { flex: 1, borderRadius: 36, backgroundColor: colors.gold },
}));
