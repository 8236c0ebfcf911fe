import { type CalendarDate, localDate, usualDayId } from "@tax-receipts/core";
import { isOpenWeek, pastWeeks, type UsualWeek, type WeeklyKind } from "../records/weeks";
import { outbox } from "./outbox";
import { getRecords, saveRecords } from "./records";
import { createUserStore } from "./user-store";

/** A usual week claims nothing, so it stays on this device. */
const useUsualWeeks = createUserStore<Record<WeeklyKind, UsualWeek | null>>(
  { home: null, laundry: null },
  "usual-weeks",
);

export const useUsualWeek = (kind: WeeklyKind) => useUsualWeeks((weeks) => weeks[kind]);

export const setUsualWeek = (usual: UsualWeek) => useUsualWeeks.setState({ [usual.kind]: usual });

/** Looks at the records afresh, so that a week which was recorded meanwhile is left alone. */
export async function confirmWeeks(usual: UsualWeek, fy: number, mondays: CalendarDate[]) {
  const open = pastWeeks(usual, getRecords(), fy, localDate()).filter(isOpenWeek);
  const confirmed = open.filter(({ monday }) => mondays.includes(monday));
  const days = confirmed.flatMap(({ entries }) => entries);
  // Another device that confirms the week gives its days the same ids. Whatever it has made of them stands.
  await saveRecords(days.map((day) => ({ ...day, id: usualDayId(day, outbox().isRecordIdTaken), changed: [] })));
}
