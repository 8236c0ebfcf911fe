import type { ChatMessage } from "@tax-receipts/core";
import { useRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { EmptyState, ErrorState, Group, LoadingState, Row, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { loadChat, useChat } from "@/lib/store/chat";
import { useOnline } from "@/lib/store/connection";
import { space } from "@/lib/theme";
import { Bubble } from "./Bubble";

const STARTERS = ["occupation", "claimed", "home", "standard"] as const;

/** On a shorter screen the introduction would push the starter questions out of sight. */
const ROOMY_HEIGHT = 700;

export function Thread({ onAsk }: { onAsk: (question: string) => void }) {
  const { messages, loadError, asking } = useChat();
  const online = useOnline();
  if (messages?.length || asking) return <Messages messages={messages ?? []} asking={asking} />;
  if (!messages && online) return loadError ? <ErrorState text={loadError} onRetry={loadChat} /> : <LoadingState />;
  return <Starters disabled={!online} onAsk={onAsk} />;
}

function Starters({ disabled, onAsk }: { disabled: boolean; onAsk: (question: string) => void }) {
  const { height } = useWindowDimensions();
  return (
    <ScrollView contentContainerStyle={styles.thread} keyboardShouldPersistTaps="handled">
      {height < ROOMY_HEIGHT ? (
        <Text variant="title">{t("chat.empty")}</Text>
      ) : (
        <EmptyState icon="chatbubbles-outline" title={t("chat.empty")} text={t("chat.emptyText")} />
      )}
      <Group>
        {STARTERS.map((starter) => t(`chat.starters.${starter}`)).map((question) => (
          <Row key={question} title={question} disabled={disabled} onPress={() => onAsk(question)} />
        ))}
      </Group>
    </ScrollView>
  );
}

/** Scrolls to the latest question and no further, so that a long answer is read from its start. */
function Messages({ messages, asking }: { messages: ChatMessage[]; asking: string | null }) {
  const scroller = useRef<ScrollView>(null);
  const latestTop = useRef(0);
  const showLatest = () => scroller.current?.scrollTo({ y: latestTop.current - space.sm, animated: false });
  const latest = asking ? messages.length : messages.map(({ role }) => role).lastIndexOf("user");
  const bubbles = messages.map((message) => <Bubble key={message.id} {...message} />);
  return (
    <ScrollView
      ref={scroller}
      contentContainerStyle={styles.thread}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={showLatest}
    >
      {bubbles.slice(0, latest)}
      <View
        key={latest}
        style={styles.exchange}
        onLayout={({ nativeEvent }) => {
          latestTop.current = nativeEvent.layout.y;
          showLatest();
        }}
      >
        {bubbles.slice(latest)}
        {!!asking && (
          <>
            <Bubble role="user" text={asking} />
            <Text variant="small" color="muted" role="status">
              {t("chat.answering")}
            </Text>
          </>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  thread: { flexGrow: 1, padding: space.lg, gap: space.md },
  exchange: { gap: space.md },
});
