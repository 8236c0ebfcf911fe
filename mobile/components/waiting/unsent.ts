import { t } from "@/lib/i18n";
import type { Unsent } from "@/lib/sync/unsent";

/** For a sentence that takes `count` and `what`, which reads like "1 receipt and 2 changes". */
export function describeUnsent({ receipts, changes }: Unsent) {
  const parts = [
    receipts > 0 && t("waiting.receipts", { count: receipts }),
    changes > 0 && t("waiting.changes", { count: changes }),
  ];
  return { count: receipts + changes, what: parts.filter(Boolean).join(t("waiting.and")) };
}
