import type { ChatMessage } from "@tax-receipts/core";
import { router } from "expo-router";
import { View } from "react-native";
import { Icon, Inline, Row, SourceLink, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { makeStyles, space } from "@/lib/theme";

type Props = Pick<ChatMessage, "role" | "text"> & Partial<ChatMessage>;

export function Bubble({ role, text, sources = [], receipts = [], numberRemoved }: Props) {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.bubble, styles[role]]}>
        <Text selectable color={role === "user" ? "onGold" : "text"} style={styles.words}>
          {text}
        </Text>
        {receipts.map(({ documentId, title, detail }) => (
          <View key={documentId} style={styles.receipt}>
            <Row
              icon="receipt-outline"
              title={title}
              subtitle={detail}
              onPress={() => router.push(`/document/${documentId}`)}
            />
          </View>
        ))}
        {sources.length > 0 && (
          <View style={styles.sources}>
            <Text variant="label" color="muted">
              {t("chat.sources")}
            </Text>
            {sources.map((source) => (
              <SourceLink key={source.url + source.title} source={source} />
            ))}
          </View>
        )}
      </View>
      {numberRemoved && (
        <Inline gap={space.xs} style={styles.note}>
          <Icon name="shield-checkmark-outline" size={16} color="muted" />
          <Text variant="small" color="muted" style={{ flexShrink: 1 }}>
            {t("chat.numberRemoved")}
          </Text>
        </Inline>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  bubble: { maxWidth: "88%" },
  user: { alignSelf: "flex-end", backgroundColor: colors.gold },
  assistant: { alignSelf: "flex-start", backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  words: { padding: space.md },
  sources: { padding: space.md, paddingBottom: space.xs, borderTopWidth: 1, borderTopColor: colors.border },
  receipt: { borderTopWidth: 1, borderTopColor: colors.border },
  note: { justifyContent: "flex-end", marginTop: -space.sm },
}));
