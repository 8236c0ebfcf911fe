import { useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { EmptyState, ErrorState, Group, LoadingState, Row, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { loadChat, useChat } from "@/lib/store/chat";
import { useOnline } from "@/lib/store/connection";
import { space } from "@/lib/theme";
import { Bubble } from "./Bubble";

const STARTERS = ["occupation", "claimed", "home", "standard"] as const;

export function Thread({ onAsk }: { onAsk: (question: string) => void }) {
  const { messages, loadError, asking } = useChat();
  const online = useOnline();
  const scroller = useRef<ScrollView>(null);
  const isEmpty = !messages?.length && !asking;
  if (isEmpty && !messages && online)
    return loadError ? <ErrorState text={loadError} onRetry={loadChat} /> : <LoadingState />;

  return (
    <ScrollView
      ref={scroller}
      contentContainerStyle={styles.thread}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => isEmpty || scroller.current?.scrollToEnd({ animated: false })}
    >
      {isEmpty && (
        <>
          <EmptyState icon="chatbubbles-outline" title={t("chat.empty")} text={t("chat.emptyText")} />
          <Group>
            {STARTERS.map((starter) => t(`chat.starters.${starter}`)).map((question) => (
              <Row key={question} title={question} disabled={!online} onPress={() => onAsk(question)} />
            ))}
          </Group>
        </>
      )}
      {messages?.map((message) => (
        <Bubble key={message.id} {...message} />
      ))}
      {!!asking && (
        <>
          <Bubble role="user" text={asking} />
          <Text variant="small" color="muted" role="status">
            {t("chat.answering")}
          </Text>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ thread: { flexGrow: 1, padding: space.lg, gap: space.md } });
