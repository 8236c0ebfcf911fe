import { type Habit, recordsOfKind } from "@tax-receipts/core";
import { router } from "expo-router";
import { EmptyState, Group, IconButton, Row, Section, Text } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { deleteRecord, useRecords } from "@/lib/store/records";

export function HabitsRow() {
  const count = recordsOfKind(useRecords(), "habit").length;
  return (
    <Section label={t("triage.habits.label")}>
      <Group>
        <Row
          icon="repeat-outline"
          title={t("triage.habits.title")}
          value={String(count)}
          onPress={() => router.push("/settings/choices")}
        />
      </Group>
    </Section>
  );
}

function describe({ userDecision, category, workUsePct, forBusiness }: Habit): string {
  if (userDecision === "rejected" || category === "none") return t("triage.habits.notClaimed");
  const choice = { category: t(`common.category.${category}`), percent: workUsePct };
  return t(forBusiness ? "triage.habits.forBusiness" : "triage.habits.claimed", choice);
}

/** The choices that new suggestions start from. */
export function Habits() {
  const habits = recordsOfKind(useRecords(), "habit").sort((a, b) => a.seller.localeCompare(b.seller));
  const [forget] = useAction(deleteRecord);
  if (!habits.length)
    return <EmptyState icon="repeat-outline" title={t("triage.habits.empty")} text={t("triage.habits.text")} />;
  return (
    <>
      <Text color="muted">{t("triage.habits.text")}</Text>
      <Group>
        {habits.map((habit) => {
          const title = `${habit.seller}: ${habit.itemKind.replaceAll("-", " ")}`;
          return (
            <Row
              key={habit.id}
              title={title}
              subtitle={describe(habit)}
              right={
                <IconButton
                  icon="close"
                  label={t("triage.habits.forget", { title })}
                  onPress={() => forget(habit.id)}
                />
              }
            />
          );
        })}
      </Group>
    </>
  );
}
