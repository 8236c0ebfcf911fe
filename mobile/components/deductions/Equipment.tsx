import { formatMoney, fyName, isDepreciated } from "@tax-receipts/core";
import { useState } from "react";
import { Button, Group, Row } from "@/components/ui";
import { t } from "@/lib/i18n";
import { ASSUMED_EQUIPMENT, couldBeAsset, isUnrecognised } from "@/lib/receipts/equipment";
import { type DeductionProps, useDeductionChange } from "./actions";
import { ScheduleSheet } from "./ScheduleSheet";

/** For an asset, the way to its schedule. For a dear purchase that we could not name, the way to make it one. */
export function Equipment(props: DeductionProps) {
  const { document, deduction } = props;
  const change = useDeductionChange(props);
  const [open, setOpen] = useState(false);

  if (!isDepreciated(deduction)) {
    const couldBe = isUnrecognised(deduction) && couldBeAsset(deduction);
    return (
      couldBe && (
        <Button
          label={t("deductions.asset.isEquipment")}
          variant="link"
          onPress={() => change({ equipment: ASSUMED_EQUIPMENT })}
        />
      )
    );
  }

  const { lifeYears, lifeAssumed } = deduction.equipment;
  // A later year is worked out from the year of purchase, which a free user may not be able to open.
  const first = document.deductions.find(({ id }) => id === (deduction.carried?.fromId ?? deduction.id));
  return (
    <>
      <Group>
        <Row
          icon="trending-down-outline"
          title={t("deductions.asset.decline", { year: fyName(deduction.fy) })}
          subtitle={t(lifeAssumed ? "deductions.asset.costAssumed" : "deductions.asset.cost", {
            cost: formatMoney(deduction.costCents),
            years: lifeYears,
          })}
          onPress={first && (() => setOpen(true))}
        />
      </Group>
      {open && first && isDepreciated(first) && (
        <ScheduleSheet document={document} deduction={first} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
