import { DISCLAIMER } from "@tax-receipts/core";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { Inline, Icon, Screen, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { loadChat } from "@/lib/store/chat";
import { useOnline } from "@/lib/store/connection";
import { makeStyles, space } from "@/lib/theme";
import { Composer } from "./Composer";
import { Thread } from "./Thread";

export function ChatScreen() {
  const styles = useStyles();
  const online = useOnline();
  useFocusEffect(useCallback(() => void (online && loadChat()), [online]));

  return (
    <Screen title={t("common.tabs.chat")} scroll={false} footer={<Composer />}>
      <Inline style={styles.disclaimer}>
        <Icon name="information-circle-outline" size={18} color="warning" />
        <Text variant="small" color="warning" grow>
          {DISCLAIMER}
        </Text>
      </Inline>
      <Thread />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  disclaimer: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.warningSoft },
}));
