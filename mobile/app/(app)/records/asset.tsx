import { useLocalSearchParams } from "expo-router";
import { AssetForm } from "@/components/records/AssetForm";
import { WithRecord } from "@/components/records/RecordForm";

export default function Asset() {
  const { vehicle } = useLocalSearchParams<{ vehicle?: string }>();
  return <WithRecord kind="asset">{(asset) => <AssetForm asset={asset} ofVehicleId={vehicle} />}</WithRecord>;
}
