import type { Document, LineItem } from "@tax-receipts/core";
import { t } from "@/lib/i18n";
import { useEvidence } from "./useEvidence";
import { WhereRead } from "./WhereRead";

export function LineExcerpt({ document, line }: { document: Document; line: LineItem }) {
  const evidence = useEvidence(document);
  return (
    <WhereRead document={document} evidence={evidence} region={evidence?.lines[line.id]} name={t("evidence.line")} />
  );
}
