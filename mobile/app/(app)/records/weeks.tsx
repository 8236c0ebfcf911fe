import { Redirect, useLocalSearchParams } from "expo-router";
import { WeekCalendar } from "@/components/records/WeekCalendar";
import { useUsualWeek } from "@/lib/store/usual-weeks";

export default function Weeks() {
  const usual = useUsualWeek(useLocalSearchParams().kind === "laundry" ? "laundry" : "home");
  return usual ? <WeekCalendar usual={usual} /> : <Redirect href="/records" />;
}
