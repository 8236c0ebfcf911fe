// Trips, home hours and laundry, as their lists show them.
import {
  type AnyRecord,
  formatDay,
  fyOf,
  localDate,
  type RecordOf,
  recordsOfKind,
  type TaxRecord,
  type Vehicle,
} from "@tax-receipts/core";
import { t } from "@/lib/i18n";
import type { Week } from "./weeks";

export const DIARY_KINDS = ["trip", "home", "laundry"] as const;
export type DiaryKind = (typeof DIARY_KINDS)[number];
export type DiaryEntry = RecordOf<"trip"> | RecordOf<"home"> | RecordOf<"laundry">;

export const DIARY_ICONS = { trip: "navigate-outline", home: "home-outline", laundry: "shirt-outline" } as const;

/** One that the server has yet to see is later than any that it has. */
const savedAt = ({ revision, updatedAt }: DiaryEntry & Partial<Pick<TaxRecord, "revision" | "updatedAt">>) =>
  revision ? updatedAt : "unsent";
const sortKey = (entry: DiaryEntry) => `${entry.date} ${savedAt(entry)}`;

/** Newest first. Without a year, all of them. */
export function diaryEntries<Kind extends DiaryKind>(records: readonly AnyRecord[], kind: Kind, fy?: number) {
  const entries = (recordsOfKind(records, kind) as DiaryEntry[]).filter(({ date }) => !fy || fyOf(date) === fy);
  return entries.sort((a, b) => (sortKey(a) < sortKey(b) ? 1 : -1)) as RecordOf<Kind>[];
}

/** Whether a trip today falls in the vehicle's logbook, which one without odometer readings would spoil. */
export function isLoggedToday(vehicle?: Vehicle): boolean {
  const logbook = vehicle?.logbook;
  return Boolean(logbook && (!logbook.to || logbook.to >= localDate()));
}

export function measureOf(entry: DiaryEntry): number {
  if (entry.kind === "trip") return entry.km;
  return entry.kind === "home" ? entry.hours : entry.loads;
}

/** "1,250.5 km", "7.5 hours" or "3 loads". */
export function measureText(kind: DiaryKind, amount: number): string {
  if (kind === "trip") return t("records.km", { km: amount });
  return t(kind === "home" ? "records.hours" : "records.loads", { count: amount });
}

export const totalText = (kind: DiaryKind, entries: DiaryEntry[]) =>
  measureText(
    kind,
    entries.reduce((sum, entry) => sum + measureOf(entry), 0),
  );

export const weekSpan = ({ monday, days }: Week) =>
  t("records.weeks.span", { from: formatDay(monday), to: formatDay(days.at(-1) ?? monday) });
