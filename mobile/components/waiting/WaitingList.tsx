import type { ReactElement } from "react";
import { FlatList, StyleSheet } from "react-native";
import { Button, EmptyState, Section, Text, toast } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { standingOf } from "@/lib/receipts/standing";
import { useConnection } from "@/lib/store/connection";
import { retryAllFailed, sendNow, useDocuments, useWaiting } from "@/lib/store/documents";
import { space } from "@/lib/theme";
import { FailedCard, WaitingCard } from "./cards";

/** What has yet to reach the server, then what the server could not read. A backlog can run to hundreds. */
export function WaitingList() {
  const waiting = useWaiting();
  const failed = useDocuments().filter((document) => standingOf(document) === "failed");

  const rows: ReactElement[] = waiting.map((item) => <WaitingCard key={item.id} waiting={item} />);
  if (waiting.length > 0) rows.unshift(<SendNow key="send" />);
  if (failed.length > 0) rows.push(<RetryAll key="retry" count={failed.length} />);
  rows.push(...failed.map((document) => <FailedCard key={`failed ${document.id}`} document={document} />));

  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => item}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <EmptyState icon="cloud-done-outline" title={t("waiting.empty")} text={t("waiting.emptyText")} />
      }
    />
  );
}

function SendNow() {
  const [send, sending] = useAction(async () => {
    await sendNow();
    if (!useConnection.getState().online) toast.error(t("waiting.stillOffline"));
  });
  return (
    <>
      <Text color="muted" style={styles.note}>
        {t("waiting.safe")}
      </Text>
      <Button label={t("waiting.sendNow")} icon="cloud-upload-outline" busy={sending} onPress={send} />
    </>
  );
}

function RetryAll({ count }: { count: number }) {
  const [retry, retrying] = useAction(retryAllFailed);
  return (
    <Section label={t("waiting.failed")}>
      {count > 1 && (
        <Button label={t("waiting.retryAll")} variant="secondary" icon="refresh" busy={retrying} onPress={retry} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.lg, gap: space.md },
  note: { marginBottom: space.md },
});
