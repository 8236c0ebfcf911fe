import type { Document, Evidence, Region } from "@tax-receipts/core";
import { LoadingState, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { useOnline } from "@/lib/store/connection";
import { Excerpt } from "./Excerpt";

interface Props {
  document: Document;
  evidence: Evidence | null | undefined;
  region: Region | null | undefined;
  /** What was read, like "total". */
  name: string;
}

/** The place on the page, or why it cannot be shown. */
export function WhereRead({ document, evidence, region, name }: Props) {
  const online = useOnline();
  if (region)
    return <Excerpt document={document} region={region} label={t("evidence.where", { name })} size="window" />;
  if (evidence === undefined) return <LoadingState />;
  return <Text color="muted">{t(online ? "evidence.nowhere" : "evidence.offline")}</Text>;
}
