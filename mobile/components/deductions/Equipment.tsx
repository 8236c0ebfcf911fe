import { ASSUMED_LIFE_YEARS, formatMoney, fyName, INSTANT_CLAIM_LIMIT_CENTS, isDepreciated } from "@tax-receipts/core";
import { useState } from "react";
import { Button, Group, Row } from "@/components/ui";
import { t } from "@/lib/i18n";
import { isUnrecognised } from "@/lib/receipts/standing";
import { type DeductionProps, useDeductionChange } from "./actions";
import { ScheduleSheet } from "./ScheduleSheet";

/** For an asset, the way to its schedule. For a dear purchase that we could not name, the way to make it one. */
export function Equipment(props: DeductionProps) {
  const { document, deduction } = props;
  const change = useDeductionChange(props);
  const [open, setOpen] = useState(false);

  if (!isDepreciated(deduction)) {
    const couldBe =
      isUnrecognised(deduction) &&
      !deduction.equipment &&
      deduction.costCents > INSTANT_CLAIM_LIMIT_CENTS &&
      ["D4", "D5"].includes(deduction.category);
    const equipment = { lifeYears: ASSUMED_LIFE_YEARS, lifeAssumed: true, quantity: 1 };
    return (
      couldBe && (
        <Button label={t("deductions.asset.isEquipment")} variant="link" onPress={() => change({ equipment })} />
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
