import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/lib/i18n";
import { column, makeStyles, space } from "@/lib/theme";
import { IconButton } from "./Button";
import { Inline } from "./Inline";
import { Text } from "./Text";
import { ToastHost } from "./Toasts";

/** A panel over the foot of the screen. It shows for as long as it is mounted. */
export function Sheet({ title, onClose, children }: { title: string; onClose: () => void; children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Inline style={styles.heading}>
            <Text variant="title" role="heading" aria-level={2} grow>
              {title}
            </Text>
            <IconButton icon="close" label={t("common.close")} color="muted" onPress={onClose} />
          </Inline>
          <ScrollView contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      {/* A modal covers the app's own toasts. The host mounted last is the one that shows them. */}
      <ToastHost />
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  sheet: { ...column, flexShrink: 1, backgroundColor: colors.ground, borderTopWidth: 3, borderTopColor: colors.gold },
  heading: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
}));
