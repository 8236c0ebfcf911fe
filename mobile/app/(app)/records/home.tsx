import { DayForm } from "@/components/records/DayForm";
import { WithRecord } from "@/components/records/RecordForm";

export default function HomeDay() {
  return <WithRecord kind="home">{(day) => <DayForm kind="home" day={day} />}</WithRecord>;
}
