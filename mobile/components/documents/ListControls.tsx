import { fyLabel, fyName } from "@tax-receipts/core";
import { useState } from "react";
import { ScrollView, TextInput, View } from "react-native";
import { CATEGORY_OPTIONS } from "@/components/deductions/categories";
import { Chip, Icon, IconButton, type Option, PickerSheet, useFieldStyles } from "@/components/ui";
import { t } from "@/lib/i18n";
import { type Filters, yearsOf } from "@/lib/receipts/list";
import { STANDINGS } from "@/lib/receipts/standing";
import { getDocuments } from "@/lib/store/documents";
import { makeStyles, space, useColors } from "@/lib/theme";
import { useListQuery } from "./filter-state";

const STATUS_OPTIONS = STANDINGS.map((value) => ({ value, label: t(`documents.standing.${value}`) }));

export function SearchBox() {
  const styles = useStyles();
  const field = useFieldStyles();
  const search = useListQuery((query) => query.search);
  const setSearch = (text: string) => useListQuery.setState({ search: text });
  return (
    <View style={styles.search}>
      <TextInput
        role="searchbox"
        aria-label={t("documents.search")}
        placeholder={t("documents.search")}
        placeholderTextColor={useColors().muted}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
        enterKeyHint="search"
        style={[field.box, field.input, styles.input]}
      />
      <View style={styles.lens}>
        <Icon name="search-outline" size={20} color="muted" />
      </View>
      {!!search && (
        <View style={styles.clear}>
          <IconButton icon="close" label={t("documents.clearSearch")} color="muted" onPress={() => setSearch("")} />
        </View>
      )}
    </View>
  );
}

export function FilterBar() {
  const styles = useStyles();
  const filters = useListQuery((query) => query.filters);
  const change = (changed: Filters) => useListQuery.setState({ filters: { ...filters, ...changed } });
  const { fy, standing, category } = filters;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.filters}
      >
        <Filter
          title={t("documents.filter.year")}
          any={t("documents.filter.anyYear")}
          shown={fy ? fyName(fy) : undefined}
          options={() => yearsOf(getDocuments()).map((value) => ({ value, label: fyLabel(value) }))}
          value={fy}
          onPick={(value) => change({ fy: value })}
        />
        <Filter
          title={t("documents.filter.status")}
          any={t("documents.filter.anyStatus")}
          shown={standing && t(`documents.standing.${standing}`)}
          options={() => STATUS_OPTIONS}
          value={standing}
          onPick={(value) => change({ standing: value })}
        />
        <Filter
          title={t("documents.filter.category")}
          any={t("documents.filter.anyCategory")}
          shown={category && t(`common.category.${category}`)}
          options={() => CATEGORY_OPTIONS}
          value={category}
          onPick={(value) => change({ category: value })}
        />
      </ScrollView>
    </View>
  );
}

interface FilterProps<Value> {
  title: string;
  /** The name of the choice that turns this filter off. */
  any: string;
  shown: string | undefined;
  options: () => Option<Value>[];
  value: Value | undefined;
  onPick: (value: Value | undefined) => void;
}

function Filter<Value>({ any, shown, options, ...picker }: FilterProps<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip label={shown ?? any} selected={!!shown} icon="chevron-down" onPress={() => setOpen(true)} />
      {open && (
        <PickerSheet
          {...picker}
          options={[{ value: undefined, label: any }, ...options()]}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(() => ({
  search: { justifyContent: "center", margin: space.lg, marginBottom: space.sm },
  input: { paddingHorizontal: 42 },
  lens: { position: "absolute", left: space.md, pointerEvents: "none" },
  clear: { position: "absolute", right: 2 },
  filters: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
}));
