import { formatMonth } from "@tax-receipts/core";
import { router } from "expo-router";
import { memo, useDeferredValue, useMemo } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Button, EmptyState, LoadingState, PullToRefresh, Section } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { listByMonth, type ListItem } from "@/lib/receipts/list";
import { useOnline } from "@/lib/store/connection";
import { refresh, retryAllFailed, useDocuments, useFirstSync } from "@/lib/store/documents";
import { space } from "@/lib/theme";
import { DocumentRow } from "./DocumentRow";
import { useListQuery } from "./filter-state";
import { FilterBar, SearchBox } from "./ListControls";
import { SelectionBar } from "./SelectionBar";

export function DocumentList() {
  const documents = useDocuments();
  // Deferred, so that a keystroke shows before the rows that it finds are drawn.
  const { search, filters } = useDeferredValue(useListQuery());
  const items = useMemo(() => listByMonth(documents, search, filters), [documents, search, filters]);
  return (
    <>
      {documents.length > 0 && <SearchBox />}
      {documents.length > 0 && <FilterBar />}
      <Rows items={items} hasDocuments={documents.length > 0} showsFailed={filters.standing === "failed"} />
      <SelectionBar listed={items.filter((item) => typeof item !== "string")} />
    </>
  );
}

const keyOf = (item: ListItem) => (typeof item === "string" ? item : item.id);

function renderItem({ item }: { item: ListItem }) {
  if (typeof item !== "string") return <DocumentRow document={item} />;
  return (
    <View style={styles.month}>
      <Section label={formatMonth(item)} />
    </View>
  );
}

interface RowsProps {
  items: ListItem[];
  hasDocuments: boolean;
  showsFailed: boolean;
}

const Rows = memo(function Rows({ items, hasDocuments, showsFailed }: RowsProps) {
  const [retryAll, retrying] = useAction(retryAllFailed);
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      windowSize={5}
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      ListHeaderComponent={
        showsFailed && items.length ? (
          <Button
            label={t("documents.retryAll")}
            icon="refresh"
            variant="secondary"
            busy={retrying}
            onPress={retryAll}
          />
        ) : null
      }
      ListEmptyComponent={hasDocuments ? NoMatch : NoReceipts}
    />
  );
});

function NoReceipts() {
  const online = useOnline();
  if (useFirstSync() && online) return <LoadingState />;
  return (
    <EmptyState icon="receipt-outline" title={t("documents.empty")} text={t("documents.emptyText")}>
      <Button label={t("home.capture")} icon="camera" onPress={() => router.push("/capture")} />
    </EmptyState>
  );
}

function NoMatch() {
  const clear = () => useListQuery.setState({ search: "", filters: {} });
  return (
    <EmptyState icon="search-outline" title={t("documents.noMatch")} text={t("documents.noMatchText")}>
      <Button label={t("documents.clearFilters")} variant="secondary" onPress={clear} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg },
  month: { paddingVertical: space.sm },
});
