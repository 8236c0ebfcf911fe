import { router } from "expo-router";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { type ReactNode, use } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/lib/i18n";
import { makeStyles, space } from "@/lib/theme";
import { IconButton } from "./Button";
import { Inline } from "./Inline";
import { OfflineBanner } from "./OfflineBanner";
import { PullToRefresh } from "./PullToRefresh";
import { Text } from "./Text";

/** After a reload or a deep link there is no screen to go back to. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

interface Props {
  title: string;
  back?: boolean;
  actions?: ReactNode;
  /** Turn off for a body that scrolls by itself or fills the screen. */
  scroll?: boolean;
  /** Stays in view below the body, above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

export function Screen({ title, back, actions, scroll = true, footer, onRefresh, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Inline gap={0} style={styles.headerRow}>
          {back && <IconButton icon="chevron-back" label={t("common.back")} color="onHeader" onPress={goBack} />}
          <Text
            variant="title"
            color="onHeader"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            grow
            style={!back && styles.title}
          >
            {title}
          </Text>
          {actions}
        </Inline>
      </View>
      <OfflineBanner />
      <View style={[styles.screen, !aboveTabs && { paddingBottom: insets.bottom }]}>
        {scroll ? (
          <ScrollView
            contentContainerStyle={styles.body}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.screen}>{children}</View>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: { backgroundColor: colors.header },
  headerRow: { minHeight: 56, paddingHorizontal: space.xs },
  title: { paddingLeft: space.md },
  body: { flexGrow: 1, padding: space.lg, gap: space.md },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
