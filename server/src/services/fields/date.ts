import { daysBetween, fyOf, type CalendarDate } from "@tax-receipts/core";
import words from "../../../data/reading/dates.json";
import { dateSpotsOf, weighDates, type DateContext, type DateMention } from "./date-mentions";
import type { DateOrder } from "./place/country";
import { datesIn } from "./text/dates";
import { isShaky, type Line, type Spot } from "./text/lines";

export interface FoundDate {
  date: CalendarDate | null;
  spot?: Spot;
  isDoubtful: boolean;
  runnerUp: { value: CalendarDate; spot: Spot } | null;
  /** What was considered, likeliest first. */
  mentions: DateMention[];
  /** Lines that may give another date on a closer look. */
  suspects: Line[];
}

/** Another date in figures on the same document shows the order better than the country does. */
function orderShownBy(spots: Spot[], order: DateOrder): DateOrder {
  const firm = spots.filter(({ cell }) => !isShaky(cell));
  const shown = new Set(firm.flatMap(({ cell }) => datesIn(cell.text).flatMap((date) => date.order ?? [])));
  if (shown.size !== 1) return order;
  const isMonthFirst = shown.has("monthFirst");
  // A card slip may be set up differently from the till.
  const isContradicted = order.basis === "known" && isMonthFirst !== order.isMonthFirst;
  return { isMonthFirst, basis: isContradicted ? "guess" : "known" };
}

/** A camera photo is mostly of a new receipt, so one misread digit is likelier than an earlier year's purchase. */
function surprisesCamera(date: CalendarDate, { photo, today }: DateContext): boolean {
  return !!photo && fyOf(date) < fyOf(photo.takenOn ?? today);
}

function isOrderUnsure(winner: DateMention, mentions: DateMention[], { basis }: DateOrder, today: CalendarDate) {
  if (!winner.swapped || winner.swapped > today) return false;
  const isSpelledOut = mentions.some(({ date, swapped }) => date === winner.date && !swapped);
  return !isSpelledOut && (basis === "guess" || (basis === "assumed" && !winner.spot.line.isExact));
}

/** The date of issue or purchase. A mail's own date is used only when its body gives none. */
export function findDate(lines: Line[], given: DateContext): FoundDate {
  const spots = dateSpotsOf(lines);
  const context = { ...given, order: orderShownBy(spots, given.order) };
  const { today, mail } = context;
  const mailedOn = mail?.date && mail.date <= today ? mail.date : null;
  // A date well after the mail is a delivery or an event. The day after may be the same moment in another time zone.
  const isPossible = (date: CalendarDate | null): date is CalendarDate =>
    !!date && date <= today && (!mailedOn || daysBetween(mailedOn, date) <= 1);

  const mentions = weighDates(lines, spots, context);
  const winner = mentions.find(({ date }) => isPossible(date));
  if (!winner?.date) {
    const suspects = mentions.map(({ spot }) => spot.line);
    const turned = mailedOn
      ? undefined
      : mentions.find(({ swapped, signs }) => isPossible(swapped) && !signs.lastResort);
    const date = turned?.swapped ?? mailedOn;
    return { date, spot: turned?.spot, isDoubtful: !!turned, runnerUp: null, mentions, suspects };
  }

  const others = mentions.filter(({ date }) => date !== winner.date);
  // A better-labelled date that cannot be right, or an equally good one that differs, may be the true one misread.
  const ownScore = ({ score, signs }: DateMention) => score - Number(signs.repeats) * words.weights.repeats;
  // Exact text is not misread, but with no label on either date nothing says which is the purchase's.
  const marginFor = ({ spot }: DateMention) => Number(spot.line.isExact && !winner.signs.unlabelled);
  const rivals = others.filter((other) => ownScore(other) >= ownScore(winner) + marginFor(other));
  const isShakyAlone = !!winner.signs.shakyDigit && !winner.signs.repeats;
  const isTurnable = isOrderUnsure(winner, mentions, context.order, today);
  const mayBeMisread = rivals.length > 0 || isShakyAlone || surprisesCamera(winner.date, context);

  const next = others.find(({ date }) => isPossible(date));
  const turned = isPossible(winner.swapped) && (isTurnable || !next) ? { ...winner, date: winner.swapped } : undefined;
  const second = turned ?? next;
  return {
    date: winner.date,
    spot: winner.spot,
    isDoubtful: mayBeMisread || isTurnable || !!winner.signs.lastResort,
    runnerUp: second?.date ? { value: second.date, spot: second.spot } : null,
    mentions,
    suspects: rivals.length > 0 || isShakyAlone ? [winner, ...rivals].map(({ spot }) => spot.line) : [],
  };
}
