import { DISCLAIMER } from "@tax-receipts/core";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { Inline, Icon, Screen, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { ask, loadChat, useChat } from "@/lib/store/chat";
import { useOnline } from "@/lib/store/connection";
import { makeStyles, space } from "@/lib/theme";
import { Composer } from "./Composer";
import { Thread } from "./Thread";

export function ChatScreen() {
  const styles = useStyles();
  const online = useOnline();
  const [draft, setDraft] = useState("");
  const [failed, setFailed] = useState(false);
  useFocusEffect(useCallback(() => void (online && loadChat()), [online]));

  async function send(question: string) {
    if (!question.trim() || useChat.getState().asking) return;
    setDraft("");
    setFailed(false);
    await ask(question.trim()).catch(() => {
      setDraft((typedSince) => `${question} ${typedSince}`.trim());
      setFailed(true);
    });
  }

  return (
    <Screen
      title={t("common.tabs.chat")}
      scroll={false}
      footer={<Composer draft={draft} failed={failed} onChange={setDraft} onSend={() => send(draft)} />}
    >
      <Inline style={styles.disclaimer}>
        <Icon name="information-circle-outline" size={18} color="warning" />
        <Text variant="small" color="warning" grow>
          {DISCLAIMER}
        </Text>
      </Inline>
      <Thread onAsk={send} />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  disclaimer: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.warningSoft },
}));
