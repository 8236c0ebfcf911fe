import { StyleSheet, View } from "react-native";
import { CopyButton, Inline, Row, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { loadInbox, useInbox } from "@/lib/store/inbox";
import { space } from "@/lib/theme";
import { useWhileShown } from "./useWhileShown";

/** Another device may replace the address, and mail may arrive that needs the user. */
const POLL_MS = 10_000;

/** The user's address with its copy button, as a row of a `Group`. */
export function Address() {
  const { inbox } = useInbox();
  useWhileShown(loadInbox, POLL_MS);
  if (!inbox) return <Row icon="mail-outline" title={t("inbox.noAddress")} />;
  return (
    <View style={styles.row}>
      <Inline>
        <Text variant="strong" selectable grow>
          {inbox.address}
        </Text>
        <CopyButton label={t("inbox.copy")} text={inbox.address} />
      </Inline>
      {!inbox.reachable && (
        <Text variant="small" color="muted" style={styles.note}>
          {t("inbox.unreachable")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: 14, padding: space.xs },
  note: { paddingRight: space.md, paddingBottom: space.sm },
});
