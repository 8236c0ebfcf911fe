import { useCallback } from "react";
import { Banner, Card, ErrorState, LoadingState, Sheet, Text } from "@/components/ui";
import { getDocumentDetail } from "@/lib/store/documents";
import { useRemote } from "@/lib/hooks/useRemote";
import { t } from "@/lib/i18n";

export function AiPayloadSheet({ documentId, onClose }: { documentId: string; onClose: () => void }) {
  const { data, error, retry } = useRemote(useCallback(() => getDocumentDetail(documentId), [documentId]));
  return (
    <Sheet title={t("documents.ai.title")} onClose={onClose}>
      {data ? (
        <Payload text={data.aiPayload} />
      ) : error ? (
        <ErrorState text={error} onRetry={retry} />
      ) : (
        <LoadingState />
      )}
    </Sheet>
  );
}

function Payload({ text }: { text: string | null }) {
  if (text === null) {
    return (
      <Banner
        tone="success"
        icon="shield-checkmark-outline"
        title={t("documents.ai.nothing")}
        text={t("documents.ai.nothingText")}
      />
    );
  }
  return (
    <>
      <Text color="muted">{t("documents.ai.sent")}</Text>
      <Card>
        <Text variant="small" selectable>
          {text}
        </Text>
      </Card>
    </>
  );
}
