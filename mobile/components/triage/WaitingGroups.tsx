import { waitingGroups } from "@tax-receipts/core";
import { router } from "expo-router";
import { DocumentLinks } from "@/components/documents/DocumentLinks";
import { Button, Card, EmptyState, goBack, Text } from "@/components/ui";
import { useYear } from "@/lib/hooks/useYear";
import { t } from "@/lib/i18n";
import { useBooks, yearOf } from "@/lib/store/year";
import { GroupCard } from "./GroupCard";

/** The year's suggestions, in groups that one answer settles. */
export function WaitingGroups() {
  const books = useBooks();
  const year = yearOf(books, useYear().fy);
  const groups = waitingGroups(books, year).filter(({ kind }) => kind !== "careful");
  const grouped = new Set(groups.flatMap(({ members }) => members.map(({ document }) => document.id)));
  const oneByOne = year.toReview.documentIds.filter((id) => !grouped.has(id));

  if (!groups.length && !oneByOne.length) {
    return (
      <EmptyState icon="checkmark-done-outline" title={t("triage.done")} text={t("triage.doneText")}>
        <Button label={t("triage.finish")} onPress={goBack} />
      </EmptyState>
    );
  }
  return (
    <>
      {groups.map((group) => (
        <GroupCard key={group.key} group={group} />
      ))}
      {oneByOne.length > 0 && (
        <Card role="group" aria-label={t("triage.careful.title")} stripe="danger">
          <Text variant="strong">{t("triage.careful.title")}</Text>
          <Text variant="small" color="muted">
            {t("triage.careful.text")}
          </Text>
          <DocumentLinks ids={oneByOne} />
          <Button
            label={t("triage.careful.start")}
            variant="secondary"
            onPress={() => router.push(`/document/${oneByOne[0]}`)}
          />
        </Card>
      )}
    </>
  );
}
