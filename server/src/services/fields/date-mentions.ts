import { daysBetween, type CalendarDate } from "@tax-receipts/core";
import words from "../../../data/reading/dates.json";
import type { DateOrder } from "./place/country";
import { withRole, type MoneyEntry } from "./sums/entries";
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

export interface DateContext extends Hints {
  today: CalendarDate;
  order: DateOrder;
  entries: MoneyEntry[];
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

/** The cells that could hold a date. */
export const dateSpotsOf = (lines: Line[]) =>
  spotsOf(lines.map(withDateInOneCell)).filter(({ cell }) => /\d/.test(cell.text));

function findMentions(lines: Line[], spots: Spot[], { order, entries, mail }: DateContext): DateMention[] {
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

/** The dates that could be the purchase's, likeliest first. */
export function weighDates(lines: Line[], spots: Spot[], context: DateContext): DateMention[] {
  const considered = findMentions(lines, spots, context).filter(({ score }) => score > 0);
  return ranked(withRepeats(considered));
}
