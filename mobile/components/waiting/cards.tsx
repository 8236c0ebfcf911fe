import type { Document } from "@tax-receipts/core";
import { router } from "expo-router";
import { View } from "react-native";
import { Badge, Bar, Button, Card, Inline, Text } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { titleOf } from "@/lib/receipts/standing";
import { retryAnalysis, useUploadProgress } from "@/lib/store/documents";
import type { Waiting } from "@/lib/sync/types";
import { space } from "@/lib/theme";

const clockTime = new Intl.DateTimeFormat("en-AU", { hour: "numeric", minute: "2-digit" });
const dayAndTime = new Intl.DateTimeFormat("en-AU", {
  day: "numeric",
  month: "short",
  hour: "numeric",
  minute: "2-digit",
});

const open = ({ id }: Document) => router.push(`/document/${id}`);

function explain({ why, message, nextTryAt }: Waiting) {
  const reason = t(`capture.waiting.why.${why}`);
  if (why !== "server" && why !== "refused") return reason;
  const next = nextTryAt
    ? t("capture.waiting.nextTry", { time: clockTime.format(nextTryAt) })
    : t("capture.waiting.nextOpen");
  return [reason, why === "refused" && message, next].filter(Boolean).join(" ");
}

export function WaitingCard({ waiting }: { waiting: Waiting }) {
  const { document, what, why } = waiting;
  const progress = useUploadProgress(document.id);
  const stuck = why === "refused" || why === "file_missing";
  return (
    <Card stripe={stuck ? "danger" : "warning"} onPress={what === "delete" ? undefined : () => open(document)}>
      <Heading document={document} badge={t(`capture.waiting.what.${what}`)} />
      <Text variant="small" color={stuck ? "danger" : "text"}>
        {explain(waiting)}
      </Text>
      {progress !== undefined && (
        <View role="progressbar" aria-label={t("capture.waiting.progress")} aria-valuenow={Math.round(progress * 100)}>
          <Bar share={progress} />
        </View>
      )}
    </Card>
  );
}

export function FailedCard({ document }: { document: Document }) {
  const [retry, retrying] = useAction(() => retryAnalysis(document.id));
  const name = titleOf(document);
  return (
    <Card stripe="danger">
      <Heading document={document} />
      <Text variant="small">{t(`documents.error.${document.errorCode ?? "reader_failed"}`)}</Text>
      <Inline gap={space.xl} wrap>
        <Button
          label={t("capture.waiting.retry")}
          accessibilityLabel={t("capture.waiting.retryOne", { name })}
          variant="link"
          icon="refresh"
          busy={retrying}
          onPress={retry}
        />
        <Button
          label={t("capture.waiting.open")}
          accessibilityLabel={t("capture.waiting.openOne", { name })}
          variant="link"
          icon="create-outline"
          onPress={() => open(document)}
        />
      </Inline>
    </Card>
  );
}

/** Receipts that have not been read share one title, so the time of capture tells them apart. */
function Heading({ document, badge }: { document: Document; badge?: string }) {
  return (
    <Inline style={{ alignItems: "flex-start" }}>
      <View style={{ flex: 1 }}>
        <Text variant="strong" numberOfLines={2}>
          {titleOf(document)}
        </Text>
        <Text variant="small" color="muted">
          {t("capture.waiting.added", { when: dayAndTime.format(new Date(document.createdAt)) })}
        </Text>
      </View>
      {badge && <Badge label={badge} />}
    </Inline>
  );
}
