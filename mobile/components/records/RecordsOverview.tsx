import { fyLabel, type VehicleYear } from "@tax-receipts/core";
import { router } from "expo-router";
import { Button, Group, Row, Screen, Section, Text } from "@/components/ui";
import { useYear } from "@/lib/hooks/useYear";
import { t } from "@/lib/i18n";
import { DIARY_ICONS, DIARY_KINDS, diaryEntries, totalText } from "@/lib/records/diary";
import { useRecords } from "@/lib/store/records";
import { usePricedYear } from "@/lib/store/year";
import { depreciatedIn } from "./EquipmentList";
import { openDiary, openRecord } from "./routes";

function describeVehicle({ vehicle, sharePct }: VehicleYear): string {
  const share = sharePct === null ? t("records.vehicle.noShare") : t("records.vehicle.shareOf", { percent: sharePct });
  return `${t(vehicle.isCar ? "records.vehicle.car" : "records.vehicle.other")} · ${share}`;
}

export function RecordsOverview() {
  const { fy } = useYear();
  const year = usePricedYear(fy);
  const records = useRecords();
  return (
    <Screen title={t("records.title")} back>
      <Text color="muted">{t("records.intro")}</Text>
      <Section label={fyLabel(fy)}>
        <Group>
          {DIARY_KINDS.map((kind) => (
            <Row
              key={kind}
              icon={DIARY_ICONS[kind]}
              title={t(`records.${kind}.list`)}
              value={totalText(kind, diaryEntries(records, kind, fy))}
              onPress={() => openDiary(kind)}
            />
          ))}
          <Row
            icon="construct-outline"
            title={t("records.asset.list")}
            value={t("records.asset.count", { count: depreciatedIn(year).flatMap(({ assets }) => assets).length })}
            onPress={() => router.push("/records/equipment")}
          />
        </Group>
      </Section>
      <Section label={t("records.vehicle.list")}>
        {year.vehicles.length > 0 && (
          <Group>
            {year.vehicles.map((one) => (
              <Row
                key={one.vehicle.id}
                icon="car-outline"
                title={one.vehicle.name}
                subtitle={describeVehicle(one)}
                onPress={() => openRecord("vehicle", one.vehicle.id)}
              />
            ))}
          </Group>
        )}
        <Button label={t("records.vehicle.add")} icon="add" variant="secondary" onPress={() => openRecord("vehicle")} />
      </Section>
    </Screen>
  );
}
