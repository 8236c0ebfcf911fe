import { RefreshControl } from "react-native";
import { useAction } from "@/lib/hooks/useAction";
import { useColors } from "@/lib/theme";

/** A scroll view passes its own content and style to its refresh control, so those go through. */
export function PullToRefresh({ onRefresh, ...fromScrollView }: { onRefresh: () => Promise<unknown> }) {
  const [refresh, refreshing] = useAction(onRefresh);
  return (
    <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={useColors().muted} {...fromScrollView} />
  );
}
