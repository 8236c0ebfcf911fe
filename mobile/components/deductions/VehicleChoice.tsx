import { type Claim, recordsOfKind } from "@tax-receipts/core";
import { router } from "expo-router";
import { Button, Chips } from "@/components/ui";
import { t } from "@/lib/i18n";
import { useRecords } from "@/lib/store/records";
import { type DeductionProps, useDeductionChange } from "./actions";

/** Which vehicle a cost belongs to. Someone with one vehicle is not asked. */
export function VehicleChoice({ claim, ...props }: DeductionProps & { claim: Claim }) {
  const change = useDeductionChange(props);
  const vehicles = recordsOfKind(useRecords(), "vehicle");
  const lacksShare = claim.notes.some(({ code }) => code === "no-logbook");
  return (
    <>
      {(vehicles.length > 1 || (vehicles.length === 1 && !claim.vehicle)) && (
        <Chips
          label={t("deductions.vehicle")}
          options={vehicles.map(({ id, name }) => ({ value: id, label: name }))}
          value={claim.vehicle?.id}
          onChange={(vehicleId) => change({ vehicleId })}
        />
      )}
      {(!vehicles.length || lacksShare) && (
        <Button
          label={t(lacksShare ? "deductions.giveShare" : "deductions.addVehicle")}
          variant="link"
          onPress={() => router.push(`/records/vehicle?id=${claim.vehicle?.id ?? ""}`)}
        />
      )}
    </>
  );
}
