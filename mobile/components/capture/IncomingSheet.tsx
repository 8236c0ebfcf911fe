import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { usePathname } from "expo-router";
import { useEffect } from "react";
import { Keyboard } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Banner, Button, Group, Row, Text } from "@/components/ui";
import { confirmShares, declineShares, type Refused, type Share } from "@/lib/capture/incoming";
import { showSaved } from "@/lib/capture/show-saved";
import { useImportFiles } from "@/lib/capture/useImportFiles";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { useSession } from "@/lib/store/session";
import { makeStyles, space } from "@/lib/theme";

/** Leaving these screens would ask whether to discard what is on them. */
const HOLDS_UNSAVED_WORK = /^\/capture$|\/edit$/;

const formatSize = (bytes: number) =>
  bytes < 1024 ** 2 ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / 1024 ** 2).toFixed(1)} MB`;

const nameOf = (name: string | null) => name ?? t("capture.incoming.unnamed");

/** Only the buttons close the sheet, so that a stray tap neither adds a file nor drops one. */
const Backdrop = (props: BottomSheetBackdropProps) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} pressBehavior="none" accessible={false} />
);

/** Asks whether to add shared files, and names each file that could not be taken. */
export function IncomingSheet({ shares, refused }: { shares: Share[]; refused: Refused[] }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const email = useSession((session) => session.user?.email);
  const { importFiles } = useImportFiles();
  const move = HOLDS_UNSAVED_WORK.test(usePathname()) ? "stay" : "push";
  const [add, adding] = useAction(async () => showSaved(await confirmShares(), move));
  const [close] = useAction(declineShares);
  const count = shares.length;
  // A share can arrive over a form whose keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <BottomSheet
      accessible={false}
      topInset={insets.top + space.xl}
      backdropComponent={Backdrop}
      handleComponent={null}
      backgroundStyle={styles.sheet}
    >
      <BottomSheetScrollView
        accessibilityViewIsModal
        contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + space.lg }]}
      >
        {count > 0 && (
          <>
            <Text variant="title" role="heading" aria-level={2}>
              {t("capture.incoming.title", { count })}
            </Text>
            <Group>
              {shares.map(({ id, name, size }) => (
                <Row key={id} icon="document-outline" title={nameOf(name)} subtitle={formatSize(size)} />
              ))}
            </Group>
            <Text variant="small" color="muted">
              {t("capture.incoming.account", { email })}
            </Text>
          </>
        )}
        {refused.length > 0 && (
          <Text variant={count > 0 ? "strong" : "title"} role="heading" aria-level={2}>
            {t("capture.incoming.refusedTitle", { count: refused.length })}
          </Text>
        )}
        {refused.map(({ name, message }, index) => (
          <Banner key={index} tone="danger" icon="alert-circle-outline" title={nameOf(name)} text={message} />
        ))}
        {count > 0 && <Button label={t("capture.incoming.add", { count })} busy={adding} onPress={add} />}
        {count === 0 && refused.some(({ code }) => code === "file_unreadable") && (
          <Button label={t("capture.import")} onPress={() => close().then(importFiles)} />
        )}
        <Button
          label={count > 0 ? t("capture.incoming.decline") : t("common.close")}
          variant="secondary"
          disabled={adding}
          onPress={close}
        />
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: { borderRadius: 0, borderTopWidth: 3, borderTopColor: colors.gold, backgroundColor: colors.ground },
  body: { padding: space.lg, paddingTop: space.xl, gap: space.md },
}));
