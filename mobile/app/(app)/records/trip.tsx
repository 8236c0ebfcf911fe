import { useLocalSearchParams } from "expo-router";
import { WithRecord } from "@/components/records/RecordForm";
import { TripForm } from "@/components/records/TripForm";

export default function Trip() {
  const { repeat } = useLocalSearchParams();
  return <WithRecord kind="trip">{(trip) => <TripForm trip={trip} repeatsLast={Boolean(repeat)} />}</WithRecord>;
}
