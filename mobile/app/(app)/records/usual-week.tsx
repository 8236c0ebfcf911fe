import { useLocalSearchParams } from "expo-router";
import { UsualWeekForm } from "@/components/records/UsualWeekForm";

export default function UsualWeek() {
  return <UsualWeekForm kind={useLocalSearchParams().kind === "laundry" ? "laundry" : "home"} />;
}
