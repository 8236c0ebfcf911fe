import places from "../../../../data/reading/places.json";
import type { TextCell } from "../../reading/types";
import type { Layout } from "../parties/layout";
import type { Merchant } from "../parties/merchant";
import { ADDRESS_BLOCK_LINES } from "../parties/sides";
import type { Sums } from "../sums/reconcile";
import { datesIn } from "../text/dates";
import { neighbour, neighbours, type Line, type Spot } from "../text/lines";
import { ranked, weigh, type Signs } from "../weighing";
import { signsInTax, signsInText, type CountrySign, type CountrySignName } from "./country-signs";
import { countryOfSuffix } from "./gazetteer";

export interface WeighedCountry {
  /** Its ISO code. */
  country: string;
  signs: Signs<CountrySignName>;
  score: number;
}

export interface DateOrder {
  isMonthFirst: boolean;
  /** A `guess` has signs against it, and an `assumed` order has no sign either way. */
  basis: "known" | "assumed" | "guess";
}

export const HOME = "AU";
/** With less than this for any other country, the seller is taken to be Australian. */
const FOREIGN_SCORE = 2;
const FIRM_SCORE = 3;
const ADDRESS_SIGNS: CountrySignName[] = ["taxNumber", "postcode", "state", "countryName", "wellKnownPlace"];
const DATE_OR_TIME = /\d+[/:][\d/:]+/g;
const PLACE_NAMES: CountrySignName[] = ["countryName", "wellKnownPlace", "town"];

/** The cells that stand under the seller's name, as far as the first date. */
function blockUnder(lines: Line[], nameSpot: Spot): Set<TextCell> {
  const cells = [nameSpot, ...neighbours(lines, nameSpot, 1, ADDRESS_BLOCK_LINES)].map(({ cell }) => cell);
  const end = cells.findIndex(({ text }) => datesIn(text).length > 0);
  return new Set(end < 0 ? cells : cells.slice(0, end));
}

function signsInCell({ lines, sides, itemLines, pricedLines }: Layout, spot: Spot): CountrySign[] {
  const { cell, line } = spot;
  if (itemLines.has(line)) return [];
  const signs = signsInText(cell.text);
  if (sides.get(cell) === "customer") return signs.filter(({ name }) => name === "monthFirst");
  // Goods, shops and waiters are named after places, so a name on its own counts only at the end of an address.
  const isInAddress =
    /[,\d]/.test(cell.text) || /\d/.test(neighbour(lines, spot, -1)?.cell.text.replace(DATE_OR_TIME, "") ?? "");
  return isInAddress && !pricedLines.has(line) ? signs : signs.filter(({ name }) => !PLACE_NAMES.includes(name));
}

function signsInLayout(layout: Layout, merchant: Merchant | null): CountrySign[] {
  const block = merchant?.spot ? blockUnder(layout.lines, merchant.spot) : new Set();
  const found = layout.spots.flatMap((spot) =>
    signsInCell(layout, spot).map((sign) => ({ ...sign, isOwn: block.has(spot.cell) })),
  );
  const own = found.filter(({ name, isOwn }) => isOwn && ADDRESS_SIGNS.includes(name));
  // Once the seller has an address, any other is the customer's, a hotel's or a head office's.
  const isSettled = own.length > 0 && !merchant?.isDoubtful;
  const isOtherAddress = ({ country, name }: CountrySign) =>
    isSettled && ADDRESS_SIGNS.includes(name) && own.every((sign) => sign.country !== country);
  return [
    ...found.map((sign) => (isOtherAddress(sign) ? { ...sign, name: "town" as const } : sign)),
    ...own.map(({ country }) => ({ country, name: "underSellersName" as const })),
  ];
}

/** The countries that the seller could be in, likeliest first. A kind of sign counts once, however often it is printed. */
export function weighCountries(
  layout: Layout,
  sums: Sums,
  seller: { abn: string | null; merchant: Merchant | null },
): WeighedCountry[] {
  const found: CountrySign[] = [
    ...(seller.abn ? [{ country: HOME, name: "taxNumber" as const }] : []),
    ...signsInLayout(layout, seller.merchant),
    ...signsInTax(sums),
    ...layout.domains.flatMap(({ suffix }) => {
      const country = countryOfSuffix(suffix);
      return country ? { country, name: "domain" as const } : [];
    }),
  ];
  const byCountry = new Map<string, Signs<CountrySignName>>([[HOME, {}]]);
  for (const { country, name } of found) {
    const signs = byCountry.get(country) ?? {};
    byCountry.set(country, { ...signs, [name === "word" && signs.word ? "secondWord" : name]: true });
  }
  return ranked([...byCountry].map(([country, signs]) => ({ country, signs, score: weigh(signs, places.weights) })));
}

/** The seller's country, and another that has nearly as much for it. */
export function chooseCountry(countries: WeighedCountry[]): { country: string; rival?: string; score: number } {
  const [first, second] = countries;
  if (!first) return { country: HOME, score: 0 };
  if (first.country !== HOME && first.score < FOREIGN_SCORE) {
    const homeScore = countries.find(({ country }) => country === HOME)?.score ?? 0;
    return { country: HOME, rival: homeScore || first.score <= 1 ? undefined : first.country, score: 0 };
  }
  const isClose = second && second.score >= FOREIGN_SCORE && second.score > 0.6 * first.score;
  return { country: first.country, rival: isClose ? second.country : undefined, score: first.score };
}

const MONTH_FIRST = places.monthFirst.split(" ");
const EITHER_ORDER = places.eitherOrder.split(" ");

/** Whether 03/04 is the fourth of March. Sellers elsewhere charge in US dollars too, so the country decides. */
export function dateOrderOf(countries: WeighedCountry[], currency: string): DateOrder {
  const { country, rival, score } = chooseCountry(countries);
  const isMonthFirst = MONTH_FIRST.includes(country) || (score === 0 && currency === "USD");
  const isContested = !!rival && MONTH_FIRST.includes(rival) !== isMonthFirst;
  // An American company that charges Australian dollars may write its dates either way.
  const isUnsettled = isMonthFirst && (score < FIRM_SCORE || currency === "AUD");
  if (isContested || isUnsettled || EITHER_ORDER.includes(country)) return { isMonthFirst, basis: "guess" };
  return { isMonthFirst, basis: score > 0 ? "known" : "assumed" };
}
