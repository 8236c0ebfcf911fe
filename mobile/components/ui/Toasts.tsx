import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { makeStyles, space } from "@/lib/theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

function show(type: "success" | "error", text: string, visibilityTime: number) {
  Toast.show({ type, text1: text, visibilityTime });
  AccessibilityInfo.announceForAccessibility(text);
}

export const toast = {
  success: (text: string) => show("success", text, 2500),
  error: (text: string) => show("error", text, 7000),
};

function Message({ icon, text, tone }: { icon: IconName; text?: string; tone: "success" | "danger" }) {
  const styles = useStyles();
  return (
    <View role="alert" style={[styles.toast, styles[tone]]}>
      <Icon name={icon} color={tone} />
      <Text variant="smallStrong" color={tone} grow>
        {text}
      </Text>
    </View>
  );
}

const config: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <Message icon="checkmark-circle" tone="success" text={text1} />,
  error: ({ text1, isVisible }) => isVisible && <Message icon="alert-circle" tone="danger" text={text1} />,
};

/** Toasts sit just under the header, clear of its buttons and of the keyboard. */
export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 64} />;
}

const useStyles = makeStyles((colors) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    width: "92%",
    padding: space.md,
    borderWidth: 1,
    borderLeftWidth: 4,
  },
  success: { pointerEvents: "none", backgroundColor: colors.successSoft, borderColor: colors.successStripe },
  danger: { backgroundColor: colors.dangerSoft, borderColor: colors.dangerStripe },
}));
