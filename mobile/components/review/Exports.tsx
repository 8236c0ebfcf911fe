import type { ExportJob } from "@tax-receipts/core";
import { useState } from "react";
import { Bar, Button, Card, confirm, Inline, Section, Text } from "@/components/ui";
import { prepareExport, shareReport } from "@/lib/export/export-year";
import { requireOriginals, sharePack } from "@/lib/export/pack";
import { usePaidAction } from "@/lib/hooks/usePaidAction";
import { t } from "@/lib/i18n";
import { useIsSubscriber } from "@/lib/store/account";

const NAMED_IN_WARNING = 3;

export function Exports({ fy }: { fy: number }) {
  return (
    <Section label={t("exports.label")}>
      <Card>
        <Text variant="small" color="muted">
          {t("exports.text")}
        </Text>
        <Inline wrap>
          <ReportButton fy={fy} format="pdf" />
          <ReportButton fy={fy} format="csv" />
          <ReportButton fy={fy} format="xlsx" />
        </Inline>
      </Card>
      <EvidencePack fy={fy} />
    </Section>
  );
}

const acceptsWaiting = async ({ report: { waiting } }: ExportJob) =>
  !waiting ||
  confirm({ title: t("exports.waiting.title"), message: waiting, confirmLabel: t("exports.waiting.anyway") });

async function acceptsTfns({ originals }: ExportJob) {
  const names = originals.filter(({ holdsTfn }) => holdsTfn).map(({ fileName }) => `“${fileName}”`);
  if (!names.length) return true;
  return confirm({
    title: t("exports.pack.tfnTitle"),
    message: t("exports.pack.tfnMessage", { count: names.length, names: names.slice(0, NAMED_IN_WARNING).join(", ") }),
    confirmLabel: t("exports.pack.tfnAnyway"),
  });
}

function ReportButton({ fy, format }: { fy: number; format: "pdf" | "csv" | "xlsx" }) {
  const [run, busy] = usePaidAction(async () => {
    const job = await prepareExport(fy, format);
    if (await acceptsWaiting(job)) await shareReport(job, format);
  });
  const name = t(`exports.${format}`);
  return (
    <Button
      variant="secondary"
      grow
      label={name}
      accessibilityLabel={t("exports.as", { name })}
      icon={useIsSubscriber() ? "share-outline" : "lock-closed-outline"}
      busy={busy}
      onPress={run}
    />
  );
}

function EvidencePack({ fy }: { fy: number }) {
  const [progress, setProgress] = useState<{ done: number; count: number; stop(): void } | null>(null);
  const [run, busy] = usePaidAction(async () => {
    const job = await prepareExport(fy, "zip");
    requireOriginals(job);
    if (!(await acceptsWaiting(job)) || !(await acceptsTfns(job))) return;
    const stopper = new AbortController();
    const onProgress = (done: number, count: number) => setProgress({ done, count, stop: () => stopper.abort() });
    await sharePack(job, { onProgress, signal: stopper.signal }).finally(() => setProgress(null));
  });
  return (
    <Card>
      <Text variant="small" color="muted">
        {t("exports.pack.text")}
      </Text>
      <Button
        variant="secondary"
        label={t("exports.pack.name")}
        accessibilityLabel={t("exports.pack.as")}
        icon={useIsSubscriber() ? "archive-outline" : "lock-closed-outline"}
        busy={busy}
        onPress={run}
      />
      {progress && (
        <>
          <Bar share={progress.done / (progress.count || 1)} />
          <Text variant="small">{t("exports.pack.progress", { done: progress.done, count: progress.count })}</Text>
          <Button variant="link" label={t("exports.pack.stop")} onPress={progress.stop} />
        </>
      )}
    </Card>
  );
}
