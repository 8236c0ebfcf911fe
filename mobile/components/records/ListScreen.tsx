import type { ReactElement, ReactNode } from "react";
import { FlatList, View } from "react-native";
import { Screen } from "@/components/ui";
import { makeStyles, space } from "@/lib/theme";

interface Props<Item> {
  title: string;
  items: Item[];
  row: (item: Item) => ReactElement;
  empty: ReactElement;
  footer?: ReactNode;
  /** Shown above the rows. */
  children: ReactNode;
}

/** A screen of rows that may run to hundreds, so only those in view are drawn. */
export function ListScreen<Item extends { id: string }>({ title, items, row, empty, footer, children }: Props<Item>) {
  const styles = useStyles();
  return (
    <Screen title={title} back scroll={false} footer={footer}>
      <FlatList
        data={items}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        ListEmptyComponent={empty}
        renderItem={({ item, index }) => <View style={[styles.row, index > 0 && styles.later]}>{row(item)}</View>}
      />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  list: { flexGrow: 1, padding: space.lg },
  header: { gap: space.md, marginBottom: space.md },
  row: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  later: { borderTopWidth: 0 },
}));
