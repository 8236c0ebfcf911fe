// Reads a question about the user's own records as a filter and a measure.
import { type CalendarDate, type ClaimCategory, CLAIM_CATEGORIES, fyOf, RETURN_LABELS } from "@tax-receipts/core";
import { anyOf } from "./patterns";
import type { Question } from "./question";
import { contentWords, wordSet } from "./word-lists";
import { MONTH_PATTERN, monthNumber } from "./year";

const MEASURES = {
  distance: anyOf("how many (?:work )?(?:kms?|kilomet\\w+)|how far"),
  hours: anyOf("how many (?:\\w+ )?hours"),
  standard: anyOf("standard deduction|(?:over|under|past|above|below|near|close to) the \\$?1,?000"),
  topSeller: anyOf("(?:which|what) (?:shop|store|seller|merchant)\\b.*\\bmost|where\\b.*\\bmost"),
  topMonth: anyOf("(?:which|what) month\\b.*\\b(?:most|biggest|highest)"),
  topLabel: anyOf(
    "(?:which|what) (?:label|category)\\b.*\\b(?:most|biggest|highest|largest)|(?:biggest|largest) (?:label|category)",
  ),
  biggest: anyOf("biggest|largest|dearest|most expensive|highest|priciest|the most"),
  smallest: anyOf("smallest|cheapest|lowest|least expensive"),
  latest: anyOf("latest|newest|most recent\\w*|last (?!year|fin|tax|month|week|fy)\\w+"),
  earliest: anyOf("oldest|earliest|first (?!aid)\\w+"),
  average: anyOf("average"),
  gst: anyOf("gst"),
  count: anyOf("how many|number of"),
  claimed: anyOf("claim(?:s|ed|ing)?|deduct\\w+|accepted|d\\d+|am i (?:up to|at)|percentage|work use"),
  spent: anyOf("how much|total|spen[dt]|spending|cost|charged?|add up"),
  list: anyOf("what|whats|which|when|where|who|show|list|any|anything|do i have|did i|have i"),
};
export type Measure = keyof typeof MEASURES;

/** "When was that?" is then about the one that was picked. */
const PICKS_ONE: Measure[] = ["biggest", "smallest", "latest", "earliest"];

const LABEL_NAMES: Record<ClaimCategory, RegExp> = {
  D1: anyOf("(?:car|vehicle)(?: expenses?| costs?)?(?! (?:park|wash|insurance))"),
  D2: anyOf("travel"),
  D3: anyOf("cloth(?:es|ing)(?: and laundry)?|uniforms(?! ?shop)|workwear"),
  D4: anyOf("(?:self )?education|study|training|professional development|courses"),
  D5: anyOf("other (?:work )?(?:related )?(?:expenses?|deductions?)"),
  gifts: anyOf("gifts (?:and|or) donations|donat\\w+|charit\\w+|gifts"),
  D10: anyOf("tax affairs|managing (?:my )?tax|accountant|accounting"),
  D15: anyOf("income protection"),
};

const WAITING = anyOf(
  "(?<!have (?:i )?(?:already )?)review\\w*|unreviewed|pending|waiting|(?:not|havent|to|yet) (?:been |yet |i )?accept\\w*|unaccepted|undecided|attention|(?:need|left|still) to (?:check|look at|decide)|approv\\w+|havent i (?:looked|checked)|(?:not|havent) (?:looked|checked)|outstanding",
);

/** Words that shape the question and name no purchase. */
const QUERY_WORDS = wordSet(`
  much many spend spent spending buy bought purchase purchased pay paid cost charge charged give gave given claimed
  claiming deduction receipt document docket invoice expense item thing stuff one money dollar amount total tally add
  added up so far year financial fy month week last next again all altogether overall everything anything something
  ever already yet now currently sitting left need needed upload uploaded scan scanned log logged saved recorded put
  show list find under over into accepted accept review reviewed havent not been no number biggest largest dearest
  most expensive highest priciest smallest cheapest lowest least latest newest recent recently oldest earliest first
  average gst single shop store seller merchant label category date day price worth come since between before after
  during until end related app here moment roughly exactly thanks ok okay then same only else other out off go going
  looking look see remind know check made make value whatd whered whend pls set back like whatve damage blow blew keep kept went gone standard near close past
  above below hour km kilometre driven done percentage percent share use time sum running whole combined together got
  get being approve still`);

export interface RecordQuery {
  measure: Measure;
  /** Only what waits for a decision. */
  isWaiting: boolean;
  isAcceptedOnly: boolean;
  category?: ClaimCategory;
  /** The first and last month, as `YYYY-MM`. */
  months?: [string, string];
  /** In cents, both included. */
  range?: [number, number];
  /** A seller or an item. */
  words: string[];
  fy: number;
}

const monthIn = (fy: number, month: number) => `${month >= 7 ? fy : fy + 1}-${String(month).padStart(2, "0")}`;

function monthsIn(text: string, fy: number, today: CalendarDate): RecordQuery["months"] {
  const relative = /\b(this|last) month\b/.exec(text)?.[1];
  if (relative) {
    const date = new Date(`${today.slice(0, 7)}-01`);
    if (relative === "last") date.setUTCMonth(date.getUTCMonth() - 1);
    const month = date.toISOString().slice(0, 7);
    return [month, month];
  }
  const named = (text.match(new RegExp(`\\b${MONTH_PATTERN}`, "g")) ?? [])
    .map((name) => monthIn(fy, monthNumber(name)))
    .sort();
  const [first, last = first] = [named[0], named.at(-1)];
  if (!first || !last) return undefined;
  if (/\bsince\b/.test(text)) return [first, monthIn(fy, 6)];
  return /\b(?:until|up to|by the end of)\b/.test(text) && first === last ? [monthIn(fy, 7), last] : [first, last];
}

function rangeIn(text: string): RecordQuery["range"] {
  const [, side = "", amount] = /\b(over|above|more than|under|below|less than) \$?(\d[\d,]*)\b/.exec(text) ?? [];
  if (!amount) return undefined;
  const cents = Number(amount.replaceAll(",", "")) * 100;
  return /over|above|more/.test(side) ? [cents + 1, Infinity] : [0, cents - 1];
}

function statedIn(text: string, fy: number, today: CalendarDate) {
  const category =
    CLAIM_CATEGORIES.find((id) => anyOf(RETURN_LABELS[id].label.toLowerCase()).test(text)) ??
    CLAIM_CATEGORIES.find((id) => LABEL_NAMES[id].test(text));
  const rest = [
    category && LABEL_NAMES[category],
    WAITING,
    new RegExp(`\\b(?:${MONTH_PATTERN}|d\\d+\\b)`, "g"),
  ].reduce<string>((left, pattern) => (pattern ? left.replace(pattern, " ") : left), text);
  return {
    measure: (Object.keys(MEASURES) as Measure[]).find((name) =>
      MEASURES[name].test(text.replace(/^(?:what|how) about/, "")),
    ),
    category,
    months: monthsIn(text, fy, today),
    range: rangeIn(text),
    words: contentWords(rest).filter((word) => !QUERY_WORDS.has(word)),
  };
}

export function recordQueryOf(
  { text, earlier, fy: namedFy }: Question,
  usualFy: number,
  today: CalendarDate,
): RecordQuery {
  const { measure, ...stated } = statedIn(text, namedFy ?? usualFy, today);
  const fy = stated.months ? fyOf(`${stated.months[0]}-01`) : (namedFy ?? usualFy);
  const isWaiting = WAITING.test(text);
  const own = {
    ...stated,
    fy,
    isWaiting,
    isAcceptedOnly: !isWaiting && /\b(?:accepted|claimed|claims?|deductions?)\b/.test(text) && measure !== "claimed",
  };
  if (earlier?.intent !== "records") return { ...own, measure: measure ?? "list" };

  // A follow-up replaces the part that it restates: "and October?" keeps the seller, and "at Kmart?" the month.
  const before = recordQueryOf({ ...earlier, fy: namedFy }, usualFy, today);
  const thing = own.words.length || own.category ? own : before;
  const { category, words } = thing;
  const months = own.months ?? before.months;
  return {
    ...before,
    fy: own.months ? fy : before.fy,
    category,
    words,
    months,
    isWaiting: isWaiting || before.isWaiting,
    measure: (measure === "list" && PICKS_ONE.includes(before.measure) ? undefined : measure) ?? before.measure,
  };
}
