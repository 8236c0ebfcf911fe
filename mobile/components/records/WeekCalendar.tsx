import { type CalendarDate, formatMonth, localDate, sumCents } from "@tax-receipts/core";
import { useState } from "react";
import { View } from "react-native";
import { Button, Group, Icon, Inline, Screen, Section, Text, toast, Touchable } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { useDiscardGuard } from "@/lib/hooks/useDiscardGuard";
import { useYear } from "@/lib/hooks/useYear";
import { t } from "@/lib/i18n";
import { measureText, weekSpan } from "@/lib/records/diary";
import { isOpenWeek, pastWeeks, type UsualWeek, type Week, WEEKDAYS } from "@/lib/records/weeks";
import { useRecords } from "@/lib/store/records";
import { confirmWeeks } from "@/lib/store/usual-weeks";
import { makeStyles, space, TOUCH } from "@/lib/theme";

const TICK_SIZE = 26;

const monthOf = ({ entries, monday }: Week) => formatMonth(entries[0]?.date ?? monday);

/** The year's past weeks, to tick off one by one. There is no "tick all", since that would be an estimate. */
export function WeekCalendar({ usual }: { usual: UsualWeek }) {
  const styles = useStyles();
  const { fy } = useYear();
  const weeks = pastWeeks(usual, useRecords(), fy, localDate());
  const [ticks, setTicks] = useState<CalendarDate[]>([]);
  const ticked = weeks.filter((week) => isOpenWeek(week) && ticks.includes(week.monday)).map(({ monday }) => monday);
  const toggle = ({ monday }: Week) =>
    setTicks((before) => (before.includes(monday) ? before.filter((one) => one !== monday) : [...before, monday]));

  useDiscardGuard(ticked.length > 0);
  const [record, recording] = useAction(async () => {
    await confirmWeeks(usual, fy, ticked);
    setTicks([]);
    toast.success(t("records.weeks.recorded", { count: ticked.length }));
  });

  const label = t("records.weeks.record", { count: ticked.length });
  return (
    <Screen
      title={t("records.weeks.tick")}
      back
      footer={<Button label={label} disabled={!ticked.length} busy={recording} onPress={record} />}
    >
      <Text color="muted">
        {weeks.length
          ? t("records.weeks.tickText", { usual: measureText(usual.kind, sumCents(usual.amounts)) })
          : t("records.weeks.none")}
      </Text>
      {[...new Set(weeks.map(monthOf))].map((month) => (
        <Section key={month} label={month}>
          <Group>
            <Inline aria-hidden gap={2} style={styles.weekdays}>
              {WEEKDAYS.map((weekday) => (
                <Text key={weekday} variant="caption" color="muted" center grow>
                  {t(`records.weeks.day.${weekday}`).slice(0, 2)}
                </Text>
              ))}
            </Inline>
            {weeks
              .filter((week) => monthOf(week) === month)
              .reverse()
              .map((week) => (
                <WeekRow key={week.monday} week={week} isTicked={ticked.includes(week.monday)} onPress={toggle} />
              ))}
          </Group>
        </Section>
      ))}
    </Screen>
  );
}

function WeekRow({ week, isTicked, onPress }: { week: Week; isTicked: boolean; onPress: (week: Week) => void }) {
  const styles = useStyles();
  const isOpen = isOpenWeek(week);
  const markedDays = isOpen ? week.entries.map(({ date }) => date) : week.recordedDays;
  const mark = isOpen ? styles.usual : styles.recorded;
  const tick = isTicked ? "checkbox-sharp" : "square-outline";
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked || !isOpen}
      aria-label={isOpen ? weekSpan(week) : t("records.weeks.recordedSpan", { span: weekSpan(week) })}
      aria-disabled={!isOpen}
      onPress={() => isOpen && onPress(week)}
      style={styles.week}
    >
      <Icon name={isOpen ? tick : "checkmark-circle"} size={TICK_SIZE} color={isOpen ? "selected" : "success"} />
      {week.days.map((date) => (
        <View key={date} style={[styles.day, markedDays.includes(date) && mark]}>
          <Text variant={markedDays.includes(date) ? "smallStrong" : "small"} center figures>
            {Number(date.slice(8))}
          </Text>
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  weekdays: { paddingLeft: space.sm + TICK_SIZE + 2, paddingRight: space.sm, paddingVertical: space.xs },
  week: { flexDirection: "row", alignItems: "center", gap: 2, minHeight: TOUCH, paddingHorizontal: space.sm },
  day: { flex: 1, paddingVertical: 6 },
  usual: { backgroundColor: colors.neutralSoft },
  recorded: { backgroundColor: colors.successSoft },
}));
