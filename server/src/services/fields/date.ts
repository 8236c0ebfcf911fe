import type { CalendarDate } from "@tax-receipts/core";
import words from "../../../data/reading/dates.json";
import { findAmounts } from "./text/amounts";
import { datesIn } from "./text/dates";
import { labelsOf, spotsOf, type Line, type Spot } from "./text/lines";
import { best, containing } from "./text/words";

export interface FoundDate {
  date: CalendarDate | null;
  isDoubtful: boolean;
  /** Lines that print the date, or something like one. */
  lines: Line[];
}

const OTHER_SCORE = -0.5;
const LAST_RESORT_SCORE = 0.5;
/** Checked in this order. A time of day adds one, and a date that scores nothing is not the purchase date. */
const LABEL_SCORES: [RegExp, number][] = [
  [containing(words.never), -1],
  [containing(words.issued), 9],
  [containing(words.ordered), 7],
  [containing(words.visit), 2.5],
  [containing(words.other), OTHER_SCORE],
  [/^\W*in\W*$|[a-z](?<!bill|billed|invoice|invoiced|ship|charge) (?:by|to)\W*$/i, OTHER_SCORE],
  [containing(words.paid), 6],
  // The date of something else, such as "Quote date".
  [/^\W*[a-z]{3,} date\W*$/i, 2.8],
  [containing(words.plain), 5],
];
const UNLABELLED_SCORE = 3;
const CHARGE_SCORE = 1.5;
const MAX_LABEL_LENGTH = 40;
const TIME = /\d:\d\d/;
const SPAN_STARTS = /^ ?(?:-|to|until|through) ?(?:\d\d?[-/. ]?(?:\d\d?[-/.]|[a-z]{3})|[a-z]{3,9} \d|20\d\d-)/i;
const SPAN_ENDS = /(?<![\w:#-])\d\d?(?:[/.]\d\d?| [a-z]{3,9})? ?(?: -|to|until|through) ?$/i;

function scoreOf(lines: Line[], spot: Spot, before: string, after: string): number {
  if (SPAN_STARTS.test(after) || SPAN_ENDS.test(before)) return 0;
  const hasTime = Number(TIME.test(spot.line.text));
  const datesOneCharge = !before && spot.column === 0 && findAmounts(spot.line.text, true).length > 0;
  if (datesOneCharge) return CHARGE_SCORE;
  for (const label of labelsOf(lines, spot, before.slice(-MAX_LABEL_LENGTH))) {
    const score = LABEL_SCORES.find(([pattern]) => pattern.test(label))?.[1];
    // The words next to a date may be no label at all, but the name of a travel agent.
    const mayBeUnlabelled = score === OTHER_SCORE && !before && !/date|:$/i.test(label);
    if (score !== undefined) return (mayBeUnlabelled ? LAST_RESORT_SCORE : score) + hasTime;
  }
  const isInSentence = before.length + after.length > MAX_LABEL_LENGTH;
  return UNLABELLED_SCORE + hasTime - (isInSentence && !hasTime ? 2 : 0);
}

/** The date of issue or purchase, never one after `latest`. */
export function findDate(lines: Line[], latest: CalendarDate, isAmerican: boolean): FoundDate {
  const mentions = spotsOf(lines)
    .flatMap((spot) => {
      const { text } = spot.cell;
      return datesIn(text, isAmerican).map(({ date, start, end }, index, all) => {
        const before = text.slice(index ? (all[index - 1]?.end ?? 0) - 1 : 0, start);
        return { date, line: spot.line, score: scoreOf(lines, spot, before, text.slice(end)) };
      });
    })
    .filter(({ score }) => score > 0);
  const possible = mentions.filter(({ date }) => date && date <= latest);
  const counts = new Map<CalendarDate | null, number>();
  for (const { date } of possible) counts.set(date, (counts.get(date) ?? 0) + 1);
  const winner = best(possible, ({ date, score }) => score + Math.min(3, counts.get(date) ?? 0) * 0.6);
  if (!winner) return { date: null, isDoubtful: false, lines: mentions.map(({ line }) => line) };
  // A better-labelled date that cannot be right, or an equally good one that differs, may be the true one misread.
  const rivals = mentions.filter(
    ({ date, score, line }) => date !== winner.date && score >= winner.score + Number(line.isExact),
  );
  const isDoubtful = rivals.length > 0 || winner.score <= LAST_RESORT_SCORE;
  return { date: winner.date, isDoubtful, lines: [winner, ...rivals].map(({ line }) => line) };
}
