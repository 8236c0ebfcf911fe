import words from "../../../../data/reading/currencies.json";
import type { MoneyEntry } from "../sums/entries";
import type { Sums } from "../sums/reconcile";
import { COMMON_MARKS, PLAIN_CODE, SIGN, SIGNS, WORD_CODE } from "../text/currency-marks";
import type { Line } from "../text/lines";
import { anyOf, best, containing, containingGlued } from "../text/words";
import { chooseCountry, HOME, type WeighedCountry } from "./country";
import { currencyOfCountry } from "./gazetteer";

export interface Currency {
  code: string;
  /** The signs conflict, so the total may be in other money. */
  isDoubtful: boolean;
}

const HOME_CURRENCY = "AUD";
const COMMON_CODE = anyOf(words.commonCodes.split(" "));
const BESIDE_PRICE = (mark: string) => String.raw`${mark}(?=[ .:$]{0,3}-?\d)|(?<=\d ?)${mark}|(?<=\()${mark}(?=\))`;
const asWord = (pattern: string) => new RegExp(`(?<![A-Za-z])(?:${pattern})(?![A-Za-z])`, "g");
const MARK = asWord(`${COMMON_CODE}|${BESIDE_PRICE(`(?:${PLAIN_CODE}|${SIGN})`)}|[£€]`);
const MARK_ON_TOTAL = asWord(BESIDE_PRICE(WORD_CODE));
const NAMES = Object.entries(words.names).map(([code, list]) => ({ code, pattern: containingGlued(list) }));
const WRITTEN_WITH_DOLLAR = words.writtenWithDollar.split(" ");
const CONVERSION = containing(words.conversions);
const MAX_HEADING_LENGTH = 12;
const STATEMENT = /\b(?:amounts?|prices?|charges?|currency|totals?|figures|billed)\b/i;

/** `local` is the money of the seller's country, which settles a sign that several share, such as "kr". */
function marksIn({ text, isExact }: Line, local: string): string[] {
  const codes = (text.match(MARK) ?? []).flatMap((mark) => {
    const meanings = SIGNS.get(mark) ?? [mark];
    if (meanings.includes(local)) return local;
    // OCR makes stray letters of specks and tax flags, and doubles a dollar sign into "S$".
    return isExact || COMMON_MARKS.includes(mark) ? meanings.slice(0, 1) : [];
  });
  return [...codes, ...NAMES.filter(({ pattern }) => pattern.test(text)).map(({ code }) => code)];
}

function markOnTotal({ line }: MoneyEntry, local: string): string | undefined {
  const wordCode = line.text.match(MARK_ON_TOTAL)?.find((code) => line.isExact || code === local);
  return marksIn(line, local)[0] ?? wordCode;
}

/** The currency that the other amounts, a column's heading or a note such as "All prices are in USD" give. */
function markElsewhere(
  lines: Line[],
  entries: MoneyEntry[],
  local: string,
  isCountryKnown: boolean,
): string | undefined {
  const priced = new Set(entries.map(({ line }) => line));
  const marksOn = (isChosen: (line: Line) => boolean) =>
    lines.filter((line) => isChosen(line) && !CONVERSION.test(line.text)).flatMap((line) => marksIn(line, local));
  const onAmounts = marksOn((line) => priced.has(line));
  const stated = marksOn(
    (line) => !priced.has(line) && (line.text.length <= MAX_HEADING_LENGTH || STATEMENT.test(line.text)),
  );
  // One mark among many amounts is a product's name, an exchange rate or a misread.
  const isStray = onAmounts.length === 1 && (isCountryKnown || !COMMON_MARKS.includes(onAmounts[0]!));
  const marks = [...stated, ...(isStray ? [] : onAmounts)];
  return best(marks, (code) => marks.filter((other) => other === code).length + (code === local ? 0.5 : 0));
}

/** OCR cannot read the euro sign, but a whole receipt written "12,50" gives it away. */
const hasDecimalCommas = (entries: MoneyEntry[]) =>
  entries.length > 2 &&
  entries.every(({ line }) => !/\$|\d\.\d\d(?![.\d])/.test(line.text)) &&
  entries.some(({ line }) => /\d,\d\d(?!\d)/.test(line.text));

/** The total's currency: as marked on it, else as marked elsewhere, else that of the seller's country. */
export function findCurrency(lines: Line[], { entries, total }: Sums, countries: WeighedCountry[]): Currency {
  const { country, rival, score } = chooseCountry(countries);
  const local = currencyOfCountry(country) ?? HOME_CURRENCY;
  const marked =
    total?.entries
      .filter(({ role }, index) => index === 0 || role !== "item")
      .map((entry) => markOnTotal(entry, local))
      .find(Boolean) ?? markElsewhere(lines, entries, local, score > 0);
  if (marked) return { code: marked, isDoubtful: false };

  // "VAT" suggests Britain, but not on a receipt with decimal commas.
  if ((score === 0 || country === "GB") && hasDecimalCommas(entries)) return { code: "EUR", isDoubtful: true };
  const isInDollars = entries.filter(({ line }) => line.text.includes("$")).length * 2 > entries.length;
  if (isInDollars && !WRITTEN_WITH_DOLLAR.includes(local)) {
    // A company in Dublin that bills in dollars means ours if it charges our GST, and else American ones.
    const isHomeToo = countries.some((other) => other.country === HOME && other.score > 0);
    return { code: isHomeToo ? HOME_CURRENCY : "USD", isDoubtful: true };
  }
  return { code: local, isDoubtful: !!rival && currencyOfCountry(rival) !== local };
}
