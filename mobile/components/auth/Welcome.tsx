import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Disclaimer, Icon, Inline, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { makeStyles, space } from "@/lib/theme";

const PROMISES = [
  { name: "capture", icon: "camera-outline" },
  { name: "claim", icon: "bulb-outline" },
  { name: "lodge", icon: "shield-checkmark-outline" },
] as const;

/** The frame of the sign-in screen: what the app is above, and the disclaimer below. */
export function Welcome({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // On a small phone the button matters more.
  const hasRoom = useWindowDimensions().height >= 700;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled" bounces={false}>
        <View style={styles.hero}>
          <Inline gap={space.lg}>
            <View style={styles.emblem}>
              <Icon name="receipt" size={36} color="onGold" />
            </View>
            <Text variant="amount" color="onHeader" role="heading" grow>
              {t("common.appName")}
            </Text>
          </Inline>
          {hasRoom &&
            PROMISES.map(({ name, icon }) => (
              <Inline key={name} gap={space.md}>
                <Icon name={icon} size={20} color="gold" />
                <Text color="onHeaderMuted" grow>
                  {t(`auth.promise.${name}`)}
                </Text>
              </Inline>
            ))}
        </View>
        <View style={[styles.form, { paddingBottom: insets.bottom + space.lg }]}>
          {children}
          <Disclaimer />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  page: { flexGrow: 1 },
  hero: { flexGrow: 1, justifyContent: "center", gap: space.lg, padding: space.xl },
  emblem: { padding: 14, backgroundColor: colors.gold },
  form: {
    gap: space.lg,
    padding: space.xl,
    borderTopWidth: 3,
    borderTopColor: colors.gold,
    backgroundColor: colors.ground,
  },
}));
