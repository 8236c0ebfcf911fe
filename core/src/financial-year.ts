// A financial year (`fy`) is named by the year it starts: 2026 is 1 July 2026 to 30 June 2027.
import { type CalendarDate, sydneyDate } from "./dates";

export const fyOf = (date: CalendarDate) => Number(date.slice(0, 4)) - (date.slice(5) < "07-01" ? 1 : 0);

export const fyStart = (fy: number): CalendarDate => `${fy}-07-01`;

export const fyEnd = (fy: number): CalendarDate => `${fy + 1}-06-30`;

/** "2026–27" */
export const fySpan = (fy: number) => `${fy}–${String(fy + 1).slice(2)}`;

/** "FY2027", since people name the year by its end. */
export const fyName = (fy: number) => `FY${fy + 1}`;

export const fyLabel = (fy: number) => `${fyName(fy)} · ${fySpan(fy)}`;

/** The years that a user may work in today, newest first. Until 30 November people still lodge the year just ended. */
export function selectableYears(today = sydneyDate()): number[] {
  const fy = fyOf(today);
  return today < `${fy}-12-01` ? [fy, fy - 1] : [fy];
}

/** The chosen year, moved on by itself once its lodging season is over. */
export const workingYear = (chosenFy: number, today = sydneyDate()) =>
  selectableYears(today).includes(chosenFy) ? chosenFy : fyOf(today);

/** The day that a document counts on: its printed date, or else the day it was captured. */
export const effectiveDate = (document: { docDate: CalendarDate | null; createdAt: string }) =>
  document.docDate ?? sydneyDate(new Date(document.createdAt));

/** A statement counts in the year that it names. */
export const documentFy = (document: Parameters<typeof effectiveDate>[0] & { statementFy: number | null }) =>
  document.statementFy ?? fyOf(effectiveDate(document));

/** Without the subscription, the years before the free one are locked. */
export const isLockedYear = (viewer: { isSubscriber: boolean; freeFy: number }, fy: number) =>
  !viewer.isSubscriber && fy < viewer.freeFy;
