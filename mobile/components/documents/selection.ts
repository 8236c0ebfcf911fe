import { createUserStore } from "@/lib/store/user-store";

/** The ticked documents. Null while the list is not selecting. */
export const useSelection = createUserStore<{ ids: ReadonlySet<string> | null }>({ ids: null });

export const select = (ids: string[] | null) => useSelection.setState({ ids: ids && new Set(ids) });

export function toggleSelected(id: string) {
  const ids = new Set(useSelection.getState().ids);
  if (!ids.delete(id)) ids.add(id);
  useSelection.setState({ ids });
}
