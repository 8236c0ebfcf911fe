import type { ExportInput } from "@tax-receipts/core";
import { Button, Card, Inline, Section, Text } from "@/components/ui";
import { exportYear } from "@/lib/export/export-year";
import { usePaidAction } from "@/lib/hooks/usePaidAction";
import { t } from "@/lib/i18n";
import { useIsSubscriber } from "@/lib/store/account";

export function Exports({ fy }: { fy: number }) {
  return (
    <Section label={t("review.export.label")}>
      <Card>
        <Text variant="small" color="muted">
          {t("review.export.text")}
        </Text>
        <Inline wrap>
          <ExportButton fy={fy} format="pdf" />
          <ExportButton fy={fy} format="csv" />
          <ExportButton fy={fy} format="xlsx" />
        </Inline>
      </Card>
    </Section>
  );
}

function ExportButton(input: ExportInput) {
  const [run, busy] = usePaidAction(() => exportYear(input));
  const name = t(`review.export.${input.format}`);
  return (
    <Button
      variant="secondary"
      grow
      label={name}
      accessibilityLabel={t("review.export.as", { name })}
      icon={useIsSubscriber() ? "share-outline" : "lock-closed-outline"}
      busy={busy}
      onPress={run}
    />
  );
}
