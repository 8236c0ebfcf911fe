import type { BottomTabBarProps } from "expo-router/js-tabs";
import { View } from "react-native";
import { t } from "@/lib/i18n";
import { makeStyles } from "@/lib/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TABS = [
  { route: "index", name: "home", icon: "home" },
  { route: "documents", name: "documents", icon: "documents" },
  { route: "chat", name: "chat", icon: "chatbubbles" },
  { route: "review", name: "review", icon: "shield-checkmark" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, name, icon }) => {
        const active = state.routes[state.index]?.name === route;
        const color = active ? "selected" : "muted";
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={active}
            onPress={() => navigation.navigate(route)}
            style={[styles.tab, active && styles.active]}
          >
            <Icon name={active ? icon : `${icon}-outline`} size={23} color={color} />
            <Text variant={active ? "caption" : "small"} color={color} maxFontSizeMultiplier={1.15} style={styles.name}>
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: "row", backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    marginTop: -1,
    paddingVertical: 7,
    borderTopWidth: 3,
    borderTopColor: "transparent",
  },
  active: { borderTopColor: colors.gold },
  name: { fontSize: 12, lineHeight: 16 },
}));
