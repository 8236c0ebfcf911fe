import {
  declineSchedule,
  type Deduction,
  type Document,
  effectiveDate,
  type Equipment,
  equipmentSchema,
  formatMoney,
  fyLabel,
  percentOf,
} from "@tax-receipts/core";
import { useState } from "react";
import { Button, Field, Group, Row, Sheet, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { isUnrecognised } from "@/lib/receipts/equipment";
import { typedNumber } from "@/lib/receipts/typed";
import { useDeductionChange } from "./actions";

const YEARS_SHOWN = 5;

const typedLife = typedNumber.pipe(equipmentSchema.shape.lifeYears);

interface Props {
  document: Document;
  /** The deduction for the year of purchase. */
  deduction: Deduction & { equipment: Equipment };
  onClose: () => void;
}

/** An asset's claim year by year. The schedule follows the life as it is typed. */
export function ScheduleSheet({ document, deduction, onClose }: Props) {
  const { equipment, costCents, workUsePct, fy } = deduction;
  const change = useDeductionChange({ document, deduction });
  const [typed, setTyped] = useState(String(equipment.lifeYears));
  const life = typedLife.safeParse(typed);
  const lifeYears = life.data ?? equipment.lifeYears;
  const schedule = declineSchedule({ costCents, lifeYears, purchased: effectiveDate(document) }, fy + YEARS_SHOWN);

  function save(saved: Equipment | null) {
    onClose();
    void change({ equipment: saved });
  }

  return (
    <Sheet title={t("deductions.asset.title")} onClose={onClose}>
      <Text variant="small" color="muted">
        {t("deductions.asset.method")}
      </Text>
      <Field
        label={t("deductions.asset.life")}
        hint={equipment.lifeAssumed ? t("deductions.asset.lifeAssumed") : undefined}
        error={life.error?.issues[0]?.message}
        inputMode="decimal"
        value={typed}
        onChangeText={setTyped}
      />
      <Group>
        {schedule.slice(0, YEARS_SHOWN).map((year) => (
          <Row
            key={year.fy}
            title={fyLabel(year.fy)}
            subtitle={t("deductions.asset.yearDetail", {
              days: year.daysHeld,
              percent: workUsePct,
              decline: formatMoney(year.declineCents),
            })}
            value={formatMoney(percentOf(year.declineCents, workUsePct))}
          />
        ))}
      </Group>
      {schedule.length > YEARS_SHOWN && (
        <Text variant="small" color="muted">
          {t("deductions.asset.later")}
        </Text>
      )}
      <Button
        label={t("common.save")}
        disabled={!life.success}
        onPress={() => save({ ...equipment, lifeYears, lifeAssumed: false })}
      />
      {isUnrecognised(deduction) && (
        <Button label={t("deductions.asset.notEquipment")} variant="link" onPress={() => save(null)} />
      )}
    </Sheet>
  );
}
