import { fyOf, sydneyDate, workingYear } from "@tax-receipts/core";
import { useAccount, useIsSubscriber } from "@/lib/store/account";
import { createUserStore } from "@/lib/store/user-store";

const useChoice = createUserStore<{ fy: number | null }>({ fy: null });

/** Null goes back to the profile's year. */
export const viewYear = (fy: number | null) => useChoice.setState({ fy });

/** The financial year that Home and Review show, and which years this user may open. */
export function useYear() {
  const subscriber = useIsSubscriber();
  const currentFy = useAccount((account) => account.profile?.currentFy);
  const chosen = useChoice((choice) => choice.fy);

  const freeFy = workingYear(currentFy ?? fyOf(sydneyDate()));
  const isOpen = (fy: number) => subscriber || fy >= freeFy;
  return { fy: chosen !== null && isOpen(chosen) ? chosen : freeFy, isOpen };
}
