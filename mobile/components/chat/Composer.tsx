import { MAX_QUESTION_LENGTH } from "@tax-receipts/core";
import { TextInput } from "react-native";
import { IconButton, Inline, Text } from "@/components/ui";
import { useFieldStyles } from "@/components/ui/Field";
import { t } from "@/lib/i18n";
import { ask, setDraft, useChat } from "@/lib/store/chat";
import { useOnline } from "@/lib/store/connection";
import { useColors } from "@/lib/theme";

export function Composer() {
  const styles = useFieldStyles();
  const colors = useColors();
  const online = useOnline();
  const { draft, asking, failed } = useChat();
  const send = () => void ask(draft);
  return (
    <>
      {(failed !== null || !online) && (
        <Text variant="small" role="alert" color={online ? "danger" : "muted"}>
          {t(online ? "chat.failed" : "chat.offline")}
        </Text>
      )}
      <Inline>
        <TextInput
          aria-label={t("chat.question")}
          aria-disabled={!online}
          editable={online}
          placeholder={t("chat.placeholder")}
          placeholderTextColor={colors.muted}
          maxLength={MAX_QUESTION_LENGTH}
          enterKeyHint="send"
          submitBehavior="submit"
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={send}
          style={[styles.box, styles.input, { flex: 1, minWidth: 0, opacity: online ? 1 : 0.5 }]}
        />
        <IconButton
          icon="send"
          label={t("chat.send")}
          disabled={!online || asking !== null || !draft.trim()}
          onPress={send}
        />
      </Inline>
    </>
  );
}
