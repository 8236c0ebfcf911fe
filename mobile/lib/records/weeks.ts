// A usual week is only a pattern. It becomes records when the user confirms a week whose days have passed.
import { type AnyRecord, type CalendarDate, fyEnd, fyStart, type RecordFields } from "@tax-receipts/core";

export type WeeklyKind = "home" | "laundry";

export interface UsualWeek {
  kind: WeeklyKind;
  /** Hours or loads, from Monday to Sunday. */
  amounts: number[];
  mixed: boolean;
  forBusiness: boolean;
}

export interface Week {
  monday: CalendarDate;
  /** Monday to Sunday. */
  days: CalendarDate[];
  /** Its usual days within the financial year. */
  entries: Extract<RecordFields, { kind: WeeklyKind }>[];
  /** Its days within the financial year that have a record. Any one of them closes the week. */
  recordedDays: CalendarDate[];
}

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

const addDays = (date: CalendarDate, days: number) =>
  new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);

const mondayOf = (date: CalendarDate) => addDays(date, -((new Date(date).getUTCDay() + 6) % 7));

export function dayEntry(
  { kind, mixed, forBusiness }: Omit<UsualWeek, "amounts">,
  date: CalendarDate,
  amount: number,
): Week["entries"][0] {
  return kind === "home"
    ? { kind, date, hours: amount, forBusiness }
    : { kind, date, loads: amount, mixed, forBusiness };
}

/** The year's weeks whose usual days have all come, newest first. */
export function pastWeeks(usual: UsualWeek, records: readonly AnyRecord[], fy: number, today: CalendarDate): Week[] {
  const isInYear = (date: CalendarDate) => date >= fyStart(fy) && date <= fyEnd(fy);
  const recorded = new Set(records.flatMap((record) => (record.kind === usual.kind ? record.date : [])));
  const weeks: Week[] = [];
  for (let monday = mondayOf(fyStart(fy)); monday <= fyEnd(fy); monday = addDays(monday, 7)) {
    const days = WEEKDAYS.map((weekday) => addDays(monday, weekday));
    const entries = days.flatMap((date, weekday) => {
      const amount = usual.amounts[weekday];
      return amount && isInYear(date) ? dayEntry(usual, date, amount) : [];
    });
    if (!entries.length || entries.some(({ date }) => date > today)) continue;
    weeks.unshift({ monday, days, entries, recordedDays: days.filter((date) => isInYear(date) && recorded.has(date)) });
  }
  return weeks;
}

export const isOpenWeek = ({ recordedDays }: Week) => recordedDays.length === 0;

export const amountOf = (entries: Week["entries"]) =>
  entries.reduce((sum, entry) => sum + (entry.kind === "home" ? entry.hours : entry.loads), 0);
