import { type Asset, type Claim, formatMoney, fyName } from "@tax-receipts/core";
import { useState } from "react";
import { Group, Row, Sheet, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import type { DeductionProps } from "./actions";
import { EquipmentSheet } from "./EquipmentSheet";
import { Schedule } from "./Schedule";

/** What a claim depreciates, with the way to each schedule. */
export function Assets({ claim, ...props }: DeductionProps & { claim: Claim }) {
  const { equipment, fy } = props.deduction;
  const [openIndex, setOpenIndex] = useState(-1);
  if (!claim.assets.length) return null;

  const opened = claim.assets[openIndex];
  const close = () => setOpenIndex(-1);
  const describe = ({ costCents, lifeYears }: Asset) =>
    t(equipment?.lifeAssumed ? "deductions.asset.costAssumed" : "deductions.asset.cost", {
      cost: formatMoney(costCents),
      years: lifeYears,
    });
  return (
    <>
      <Group>
        {claim.assets.map((asset, index) => (
          <Row
            key={index}
            icon="trending-down-outline"
            title={equipment ? t("deductions.asset.decline", { year: fyName(fy) }) : asset.name}
            subtitle={describe(asset)}
            onPress={() => setOpenIndex(index)}
          />
        ))}
      </Group>
      {opened && equipment && <EquipmentSheet {...props} asset={opened} onClose={close} />}
      {opened && !equipment && (
        <Sheet title={opened.name} onClose={close}>
          <Schedule {...props} asset={opened} />
          <Text variant="small" color="muted">
            {t("deductions.asset.amongOthers")}
          </Text>
        </Sheet>
      )}
    </>
  );
}
