import { Redirect, useLocalSearchParams } from "expo-router";
import { DiaryList } from "@/components/records/DiaryList";
import { DIARY_KINDS } from "@/lib/records/diary";

export default function Diary() {
  const params = useLocalSearchParams();
  const kind = DIARY_KINDS.find((one) => one === params.kind);
  return kind ? <DiaryList kind={kind} /> : <Redirect href="/records" />;
}
