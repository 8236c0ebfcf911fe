import type { Document } from "@tax-receipts/core";
import { useState } from "react";
import { IconButton, Inline, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { ZoomablePage } from "./ZoomablePage";

/** A PDF as the server's picture of each page. */
export function PdfPages({ document }: { document: Document }) {
  const [page, setPage] = useState(1);
  const pages = document.pageCount ?? 1;
  return (
    <>
      <ZoomablePage document={document} page={page} />
      {pages > 1 && (
        <Inline>
          <IconButton
            icon="chevron-back"
            label={t("documents.previousPage")}
            disabled={page === 1}
            onPress={() => setPage(page - 1)}
          />
          <Text center grow>
            {t("documents.page", { page, pages })}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t("documents.nextPage")}
            disabled={page === pages}
            onPress={() => setPage(page + 1)}
          />
        </Inline>
      )}
    </>
  );
}
