import type { Document } from "@tax-receipts/core";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";
import { EmptyState, LoadingState, Screen } from "@/components/ui";
import { t } from "@/lib/i18n";
import { useDocument, useFirstSync } from "@/lib/store/documents";

/** Shows a screen for the document that the route names, or says that there is none. */
export function WithDocument({ screen: DocumentScreen }: { screen: ComponentType<{ document: Document }> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const document = useDocument(id);
  const syncing = useFirstSync();
  if (document) return <DocumentScreen key={id} document={document} />;
  return (
    <Screen title={t("documents.detailTitle")} back>
      {syncing ? (
        <LoadingState />
      ) : (
        <EmptyState icon="receipt-outline" title={t("documents.gone")} text={t("documents.goneText")} />
      )}
    </Screen>
  );
}
