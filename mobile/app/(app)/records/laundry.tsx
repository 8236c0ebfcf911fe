import { DayForm } from "@/components/records/DayForm";
import { WithRecord } from "@/components/records/RecordForm";

export default function LaundryDay() {
  return <WithRecord kind="laundry">{(day) => <DayForm kind="laundry" day={day} />}</WithRecord>;
}
