import { MAIL_KEPT_DAYS } from "@tax-receipts/core";
import { router } from "expo-router";
import { FlatList, StyleSheet, View } from "react-native";
import { Button, EmptyState, ErrorState, Group, LoadingState, PullToRefresh, Text } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { loadOlderMail, loadRecentMail, useRecentMail } from "@/lib/store/inbox";
import { space } from "@/lib/theme";
import { Address } from "./Address";
import { MailSummary } from "./MailSummary";
import { ForwardingRow } from "./Shortcuts";
import { MAIL_POLL_MS } from "./useLiveRemote";
import { useWhileShown } from "./useWhileShown";

function Footer({ next }: { next: string | null }) {
  const [loadOlder, busy] = useAction(loadOlderMail);
  return (
    <View style={styles.footer}>
      {next && (
        <Button label={t("inbox.recent.older")} variant="secondary" busy={busy} onPress={() => loadOlder(next)} />
      )}
      <Text variant="small" color="muted" center>
        {t("inbox.recent.kept", { days: MAIL_KEPT_DAYS })}
      </Text>
    </View>
  );
}

export function RecentMail() {
  const { list, error } = useRecentMail();
  useWhileShown(loadRecentMail, MAIL_POLL_MS);
  if (!list) return error ? <ErrorState text={error} onRetry={loadRecentMail} /> : <LoadingState />;
  return (
    <FlatList
      data={list.mail}
      keyExtractor={(mail) => mail.id}
      renderItem={({ item }) => <MailSummary mail={item} onPress={() => router.push(`/inbox/${item.id}`)} />}
      contentContainerStyle={styles.list}
      refreshControl={<PullToRefresh onRefresh={loadRecentMail} />}
      ListHeaderComponent={
        <Group>
          <Address />
          <ForwardingRow />
        </Group>
      }
      ListEmptyComponent={
        <EmptyState
          icon="mail-outline"
          title={t("inbox.recent.emptyTitle", { days: MAIL_KEPT_DAYS })}
          text={t("inbox.recent.emptyText")}
        />
      }
      ListFooterComponent={<Footer next={list.next} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.lg, gap: space.md },
  footer: { gap: space.md },
});
