import { localDate } from "@tax-receipts/core";
import { Icon, Row, toast } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { DIARY_ICONS, measureText, weekSpan } from "@/lib/records/diary";
import { amountOf, isOpenWeek, pastWeeks, type UsualWeek } from "@/lib/records/weeks";
import { useRecords } from "@/lib/store/records";
import { confirmWeeks } from "@/lib/store/usual-weeks";

/** Records the latest usual week in one tap. The row then stays in place, so that a second tap lands on nothing. */
export function ConfirmWeek({ usual, fy }: { usual: UsualWeek; fy: number }) {
  const { kind } = usual;
  const [week] = pastWeeks(usual, useRecords(), fy, localDate());
  const [confirm] = useAction(async (monday: string) => {
    await confirmWeeks(usual, fy, [monday]);
    toast.success(t("records.weeks.recorded", { count: 1 }));
  });
  if (!week)
    return <Row icon={DIARY_ICONS[kind]} title={t(`records.${kind}.list`)} subtitle={t("records.weeks.none")} />;

  const span = weekSpan(week);
  return isOpenWeek(week) ? (
    <Row
      icon={DIARY_ICONS[kind]}
      title={t(`records.${kind}.confirm`, { amount: measureText(kind, amountOf(week.entries)) })}
      subtitle={t("records.weeks.confirmText", { span })}
      right={<Icon name="square-outline" color="link" />}
      onPress={() => confirm(week.monday)}
    />
  ) : (
    <Row
      icon={DIARY_ICONS[kind]}
      title={t(`records.${kind}.list`)}
      subtitle={t("records.weeks.recordedSpan", { span })}
      right={<Icon name="checkmark-circle" color="success" />}
    />
  );
}
