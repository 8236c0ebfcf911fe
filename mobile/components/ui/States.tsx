import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { t } from "@/lib/i18n";
import { makeStyles, space, useColors } from "@/lib/theme";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.emblem}>
        <Icon name={icon} size={32} color="muted" />
      </View>
      <Text variant="title" center>
        {title}
      </Text>
      {!!text && (
        <Text color="muted" center>
          {text}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function LoadingState() {
  return (
    <View style={useStyles().state}>
      <ActivityIndicator size="large" color={useColors().muted} aria-label={t("common.loading")} />
    </View>
  );
}

export function ErrorState({ text, onRetry }: { text: string; onRetry: () => void }) {
  return (
    <EmptyState icon="alert-circle-outline" title={t("common.errorTitle")} text={text}>
      <Button label={t("common.retry")} variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

const useStyles = makeStyles((colors) => ({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm, padding: space.xl },
  emblem: { padding: space.lg, marginBottom: space.sm, backgroundColor: colors.neutralSoft },
  actions: { minWidth: 200, marginTop: space.sm, gap: space.sm },
}));
