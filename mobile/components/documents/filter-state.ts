import { router } from "expo-router";
import type { Filters } from "@/lib/receipts/list";
import { createUserStore } from "@/lib/store/user-store";

export const useListQuery = createUserStore<{ search: string; filters: Filters }>({ search: "", filters: {} });

/** Opens the Documents tab on just these documents. */
export function showDocuments(filters: Filters, search = "") {
  useListQuery.setState({ filters, search });
  if (router.canDismiss()) router.dismissAll();
  router.navigate("/documents");
}
