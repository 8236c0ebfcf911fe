import type { ChatMessage } from "@tax-receipts/core";
import { useRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { EmptyState, ErrorState, Group, LoadingState, Row, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { ask, loadChat, useChat, useThread } from "@/lib/store/chat";
import { useOnline } from "@/lib/store/connection";
import { space } from "@/lib/theme";
import { Bubble } from "./Bubble";

const STARTERS = ["occupation", "claimed", "home", "standard"] as const;

/** On a shorter screen the introduction would push the starter questions out of sight. */
const ROOMY_HEIGHT = 700;

export function Thread() {
  const { messages } = useThread();
  const loadError = useChat((chat) => chat.loadError);
  const sent = useChat((chat) => chat.asking);
  // A history loaded meanwhile may already hold the question and its answer.
  const asking = sent && !messages?.some(({ id }) => id === sent.id) ? sent.text : null;
  const online = useOnline();
  if (messages?.length || asking) return <Messages messages={messages ?? []} asking={asking} />;
  if (!messages && online) return loadError ? <ErrorState text={loadError} onRetry={loadChat} /> : <LoadingState />;
  return <Starters disabled={!online} />;
}

function Starters({ disabled }: { disabled: boolean }) {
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
          <Row key={question} title={question} disabled={disabled} onPress={() => void ask(question)} />
        ))}
      </Group>
    </ScrollView>
  );
}

function Suggestions({ titles }: { titles: string[] }) {
  const online = useOnline();
  if (!titles.length) return null;
  return (
    <Group>
      {titles.map((title) => (
        <Row key={title} title={title} disabled={!online} onPress={() => void ask(title)} />
      ))}
    </Group>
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
        {!asking && <Suggestions titles={messages.at(-1)?.suggestions ?? []} />}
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
