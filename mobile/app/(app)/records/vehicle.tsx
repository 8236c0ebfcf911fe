import { WithRecord } from "@/components/records/RecordForm";
import { VehicleForm } from "@/components/records/VehicleForm";

export default function Vehicle() {
  return <WithRecord kind="vehicle">{(vehicle) => <VehicleForm vehicle={vehicle} />}</WithRecord>;
}
