import { formatDay, fyLabel, type TaxRecord } from "@tax-receipts/core";
import { t } from "@/lib/i18n";
import { titleOf } from "@/lib/receipts/standing";
import type { Subject } from "@/lib/sync/types";

function recordTitle(record: TaxRecord): string {
  switch (record.kind) {
    case "vehicle":
    case "asset":
      return t(`waiting.record.${record.kind}`, { name: record.name });
    case "trip":
    case "home":
    case "laundry":
      return t(`waiting.record.${record.kind}`, { day: formatDay(record.date) });
    case "year":
      return t("waiting.record.year", { year: fyLabel(record.fy) });
    case "habit":
    case "hidden":
      return t(`waiting.record.${record.kind}`);
  }
}

export const subjectTitle = ({ document, record }: Subject) => (document ? titleOf(document) : recordTitle(record));
