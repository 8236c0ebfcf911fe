import type { Document } from "@tax-receipts/core";
import { useEvidence } from "@/components/evidence/useEvidence";
import { Text } from "@/components/ui";
import { t } from "@/lib/i18n";

/** Names the lines on each side of a join, which is where a long receipt that does not add up usually went wrong. */
export function PageJoins({ document }: { document: Document }) {
  const regions = useEvidence(document)?.lines ?? {};
  const lines = document.lineItems.flatMap(({ id, description }) => {
    const page = regions[id]?.page;
    return page ? [{ description, page }] : [];
  });
  return lines.slice(1).map(({ description: after, page }, at) => {
    const before = lines[at]!;
    if (page <= before.page) return null;
    return (
      <Text key={at} variant="small" color="muted">
        {t("capture.join", { page, before: before.description, after })}
      </Text>
    );
  });
}
