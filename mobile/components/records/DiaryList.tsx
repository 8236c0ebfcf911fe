import { formatDate, fyLabel, fyName, recordsOfKind, sumCents, type Vehicle } from "@tax-receipts/core";
import { router } from "expo-router";
import { Button, Card, EmptyState, Group, Row, Text } from "@/components/ui";
import { useYear } from "@/lib/hooks/useYear";
import { t } from "@/lib/i18n";
import {
  DIARY_ICONS,
  diaryEntries,
  type DiaryEntry,
  type DiaryKind,
  measureOf,
  measureText,
  totalText,
} from "@/lib/records/diary";
import type { WeeklyKind } from "@/lib/records/weeks";
import { useRecords } from "@/lib/store/records";
import { useUsualWeek } from "@/lib/store/usual-weeks";
import { ConfirmWeek } from "./ConfirmWeek";
import { ListScreen } from "./ListScreen";
import { openRecord } from "./routes";

function subtitleOf(entry: DiaryEntry, vehicles: Vehicle[]): string {
  const facts = [
    entry.kind === "trip" && entry.purpose,
    entry.kind === "trip" && vehicles.find(({ id }) => id === entry.vehicleId)?.name,
    entry.kind === "laundry" && entry.mixed && t("records.laundry.mixed"),
    entry.forBusiness && t("records.business"),
    entry.note,
  ];
  return facts.filter(Boolean).join(" · ");
}

/** The year's trips, home hours or laundry. */
export function DiaryList({ kind }: { kind: DiaryKind }) {
  const { fy } = useYear();
  const records = useRecords();
  const entries = diaryEntries(records, kind, fy);
  const vehicles = recordsOfKind(records, "vehicle");
  return (
    <ListScreen
      title={t(`records.${kind}.list`)}
      items={entries}
      empty={<EmptyState icon={DIARY_ICONS[kind]} title={t(`records.${kind}.empty`, { year: fyName(fy) })} />}
      footer={<Button label={t(`records.${kind}.add`)} icon="add" onPress={() => openRecord(kind)} />}
      row={(entry) => (
        <Row
          title={formatDate(entry.date)}
          subtitle={subtitleOf(entry, vehicles)}
          value={measureText(kind, measureOf(entry))}
          onPress={() => openRecord(kind, entry.id)}
        />
      )}
    >
      <Card role="summary">
        <Text variant="smallStrong" color="muted">
          {fyLabel(fy)}
        </Text>
        <Text variant="amount">{totalText(kind, entries)}</Text>
        <Text variant="small" color="muted">
          {t(`records.${kind}.rule`)}
        </Text>
      </Card>
      {kind !== "trip" && <Weeks kind={kind} fy={fy} />}
    </ListScreen>
  );
}

function Weeks({ kind, fy }: { kind: WeeklyKind; fy: number }) {
  const usual = useUsualWeek(kind);
  return (
    <Group>
      {usual && <ConfirmWeek usual={usual} fy={fy} />}
      {usual && (
        <Row
          icon="calendar-outline"
          title={t("records.weeks.tick")}
          onPress={() => router.push(`/records/weeks?kind=${kind}`)}
        />
      )}
      <Row
        icon="repeat-outline"
        title={t(usual ? "records.weeks.usual" : "records.weeks.set")}
        subtitle={usual ? measureText(kind, sumCents(usual.amounts)) : t("records.weeks.setText")}
        onPress={() => router.push(`/records/usual-week?kind=${kind}`)}
      />
    </Group>
  );
}
