import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import { t } from "@/lib/i18n";
import { makeStyles, space } from "@/lib/theme";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

function show(type: "success" | "error", text: string, visibilityTime: number, undo?: () => void) {
  Toast.show({ type, text1: text, visibilityTime, props: { undo } });
  AccessibilityInfo.announceForAccessibility(text);
}

export const toast = {
  success: (text: string) => show("success", text, 2500),
  undoable: (text: string, undo: () => void) => show("success", text, 12_000, undo),
  error: (text: string) => show("error", text, 7000),
};

interface Props {
  icon: IconName;
  text?: string;
  tone: "success" | "danger";
  undo?: () => void;
}

function Message({ icon, text, tone, undo }: Props) {
  const styles = useStyles();
  function undoOnce() {
    Toast.hide();
    undo?.();
  }
  return (
    <View role="alert" style={[styles.toast, styles[tone], undo && styles.undoable]}>
      <Icon name={icon} color={tone} />
      <Text variant="smallStrong" color={tone} grow>
        {text}
      </Text>
      {undo && <Button label={t("common.undo")} variant="link" onPress={undoOnce} />}
    </View>
  );
}

const config: ToastConfig = {
  success: ({ text1, isVisible, props }) =>
    isVisible && <Message icon="checkmark-circle" tone="success" text={text1} undo={props.undo} />,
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
  undoable: { pointerEvents: "auto", paddingVertical: 0 },
  danger: { backgroundColor: colors.dangerSoft, borderColor: colors.dangerStripe },
}));
