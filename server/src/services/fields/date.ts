import { daysBetween, fyOf, type CalendarDate } from "@tax-receipts/core";
import words from "../../../data/reading/dates.json";
import type { DateOrder } from "./place/country";
import { withRole, type Entry } from "./sums/entries";
import { findAmounts } from "./text/amounts";
import { datesIn, datesWithoutYearIn, type PrintedDate } from "./text/dates";
import { isShaky, labelsOf, spotsOf, type Line, type Spot } from "./text/lines";
import { containing } from "./text/words";
import type { Hints } from "./types";
import { ranked, weigh, type Signs } from "./weighing";

type DateSign = keyof typeof words.weights;

export interface DateMention extends PrintedDate {
  spot: Spot;
  signs: Signs<DateSign>;
  score: number;
}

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

interface Context extends Hints {
  today: CalendarDate;
  order: DateOrder;
  entries: Entry[];
}

/** The first that fits names a date's label. */
const LABELS: [DateSign, RegExp][] = [
  ["never", containing(words.never)],
  ["issued", containing(words.issued)],
  ["ordered", containing(words.ordered)],
  ["visit", containing(words.visit)],
  ["other", containing(words.other)],
  ["other", /^\W*in\W*$|[a-z](?<!bill|billed|invoice|invoiced|ship|charge) (?:by|to)\W*$/i],
  ["paid", containing(words.paid)],
  ["ofSomethingElse", /^\W*[a-z]{3,} date\W*$/i],
  ["plain", containing(words.plain)],
];
const MAX_LABEL_LENGTH = 40;
const TIME = /\d:\d\d/;
const SPAN_STARTS = /^ ?(?:-|to|until|through) ?(?:\d\d?[-/. ]?(?:\d\d?[-/.]|[a-z]{3})|[a-z]{3,9} \d|20\d\d-)/i;
const SPAN_ENDS = /(?<![\w:#-])\d\d?(?:[/.]\d\d?| [a-z]{3,9})? ?(?: -|to|until|through) ?$/i;
const MAX_REPEATS = 3;
/** A date with no year counts only when the mail follows it this soon. */
const MAX_DAYS_BEFORE_MAIL = 14;

function signsOf(lines: Line[], spot: Spot, before: string, after: string): Signs<DateSign> {
  if (SPAN_STARTS.test(after) || SPAN_ENDS.test(before)) return { never: true };
  if (!before && spot.column === 0 && findAmounts(spot.line.text, true).length > 0) return { ofOneCharge: true };
  const time = TIME.test(spot.line.text);
  for (const label of labelsOf(lines, spot, before.slice(-MAX_LABEL_LENGTH))) {
    const name = LABELS.find(([, pattern]) => pattern.test(label))?.[0];
    // The words next to a date may be no label at all, but the name of a travel agent.
    if (name === "other" && !before && !/date|:$/i.test(label)) return { lastResort: true, time };
    if (name) return { [name]: true, time };
  }
  return { unlabelled: true, time, inSentence: !time && before.length + after.length > MAX_LABEL_LENGTH };
}

/** A till that pads a day with a space leaves a gap that parts "April  7, 2026" into two cells. */
function withDateInOneCell(line: Line): Line {
  const [first, ...rest] = line.cells;
  if (
    !first ||
    !rest.length ||
    !datesIn(line.text).some(({ date }) => date) ||
    line.cells.some(({ text }) => datesIn(text).length > 0)
  )
    return line;
  return {
    ...line,
    cells: [
      {
        ...first,
        text: line.text,
        right: rest.at(-1)!.right,
        weakestDigit: Math.min(...line.cells.map(({ weakestDigit = 1 }) => weakestDigit)),
      },
    ],
  };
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

function findMentions(lines: Line[], spots: Spot[], { order, entries, mail }: Context): DateMention[] {
  const paymentAts = new Set(withRole(entries, "payment").map(({ at }) => at));
  const mailedOn = mail?.date;
  const recentDatesIn = (text: string) =>
    mailedOn
      ? datesWithoutYearIn(text, mailedOn).filter(
          ({ date }) => date && daysBetween(date, mailedOn) <= MAX_DAYS_BEFORE_MAIL,
        )
      : [];

  return spots.flatMap((spot) => {
    const { text } = spot.cell;
    const withYear = datesIn(text, order.isMonthFirst);
    const printed = withYear.length > 0 ? withYear : recentDatesIn(text);
    return printed.map((date, index) => {
      const before = text.slice(index ? printed[index - 1]!.end - 1 : 0, date.start);
      const signs = signsOf(lines, spot, before, text.slice(date.end));
      // A card may be charged a day or two after the purchase.
      signs.ofCardCharge = signs.unlabelled && spot.line.isExact && paymentAts.has(spot.at - 1);
      signs.noYear = withYear.length === 0;
      signs.shakyDigit = isShaky(spot.cell);
      return { ...date, spot, signs, score: weigh(signs, words.weights) };
    });
  });
}

/** A date that is printed again is likelier to be the purchase's, and to be read rightly. */
function withRepeats(mentions: DateMention[]): DateMention[] {
  const counts = new Map<CalendarDate | null, number>();
  for (const { date } of mentions) counts.set(date, (counts.get(date) ?? 0) + 1);
  return mentions.map((mention) => {
    const signs = { ...mention.signs, repeats: Math.min(MAX_REPEATS, counts.get(mention.date) ?? 1) - 1 };
    return { ...mention, signs, score: weigh(signs, words.weights) };
  });
}

/** A camera photo is mostly of a new receipt, so one misread digit is likelier than an earlier year's purchase. */
function surprisesCamera(date: CalendarDate, { photo, today }: Context): boolean {
  return !!photo && fyOf(date) < fyOf(photo.takenOn ?? today);
}

function isOrderUnsure(winner: DateMention, mentions: DateMention[], { basis }: DateOrder, today: CalendarDate) {
  if (!winner.swapped || winner.swapped > today) return false;
  const isSpelledOut = mentions.some(({ date, swapped }) => date === winner.date && !swapped);
  return !isSpelledOut && (basis === "guess" || (basis === "assumed" && !winner.spot.line.isExact));
}

/** The date of issue or purchase. A mail's own date is used only when its body gives none. */
export function findDate(lines: Line[], given: Context): FoundDate {
  const spots = spotsOf(lines.map(withDateInOneCell)).filter(({ cell }) => /\d/.test(cell.text));
  const context = { ...given, order: orderShownBy(spots, given.order) };
  const { today, mail } = context;
  const mailedOn = mail?.date && mail.date <= today ? mail.date : null;
  // A date well after the mail is a delivery or an event. The day after may be the same moment in another time zone.
  const isPossible = (date: CalendarDate | null): date is CalendarDate =>
    !!date && date <= today && (!mailedOn || daysBetween(mailedOn, date) <= 1);

  const considered = findMentions(lines, spots, context).filter(({ score }) => score > 0);
  const mentions = ranked(withRepeats(considered));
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
  const rivals = others.filter((other) => ownScore(other) >= ownScore(winner) + Number(other.spot.line.isExact));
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
