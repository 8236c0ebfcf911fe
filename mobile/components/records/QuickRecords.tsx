import { fyOf, localDate } from "@tax-receipts/core";
import { router } from "expo-router";
import { Group, Row, Section } from "@/components/ui";
import { t } from "@/lib/i18n";
import { diaryEntries } from "@/lib/records/diary";
import { useRecords } from "@/lib/store/records";
import { useUsualWeek } from "@/lib/store/usual-weeks";
import { ConfirmWeek } from "./ConfirmWeek";
import { RepeatTrip } from "./RepeatTrip";

/** Home's way into the records. Its shortcuts are about now, whichever year Home shows. */
export function QuickRecords() {
  const [lastTrip] = diaryEntries(useRecords(), "trip");
  const usualWeeks = [useUsualWeek("home"), useUsualWeek("laundry")];
  return (
    <Section label={t("records.homeLabel")}>
      <Group>
        {lastTrip && <RepeatTrip last={lastTrip} />}
        {usualWeeks.map((usual) => usual && <ConfirmWeek key={usual.kind} usual={usual} fy={fyOf(localDate())} />)}
        <Row icon="book-outline" title={t("records.open")} onPress={() => router.push("/records")} />
      </Group>
    </Section>
  );
}
