// Which country a place name, a phone number or a domain belongs to.
import { cityMapping } from "city-timezones";
import { countries, type TCountryCode } from "countries-list";
import { allCountries } from "country-region-data";
import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import places from "../../../../data/reading/places.json";
import { squashed } from "../text/words";

export interface Place {
  country: string;
  /** A `town` or small region may share its name with an Australian suburb. */
  kind: "countryName" | "wellKnownPlace" | "town";
}

const MIN_NAME_LENGTH = 4;
const TOWN_PEOPLE = 100_000;
const LARGE_CITY_PEOPLE = 1_000_000;
const WITH_WELL_KNOWN_STATES = ["AU", "US", "CA", "MY"];
const ALSO_WORDS = new Set(places.notPlaces.split(" "));
const SOLD_WORLDWIDE = new Set(places.worldwideSuffixes.split(" "));

/** Spaces are kept, or "To Go" would be a country. */
const keyOf = (name: string) => name.split(/[ -]/).map(squashed).filter(Boolean).join(" ");

/** Later entries take a name from earlier ones. */
function listPlaces(): [string, Place][] {
  const regions = allCountries.flatMap(([, country, all]) => all.map(([name]) => ({ name, country })));
  const states = regions.filter(({ country }) => WITH_WELL_KNOWN_STATES.includes(country));
  const cities = cityMapping
    .filter(({ pop, iso2 }) => pop >= TOWN_PEOPLE || iso2 === "AU" || iso2 === "NZ")
    .sort((a, b) => a.pop - b.pop)
    .map(({ city_ascii: name, iso2: country, pop }) => ({ name, country, isLarge: pop >= LARGE_CITY_PEOPLE }));
  const nations = Object.entries(countries).flatMap(([country, { name, native, alias = [] }]) =>
    [name, native, ...alias].map((name) => ({ name, country })),
  );
  const as = (kind: Place["kind"], named: { name: string; country: string }[]) =>
    named.map(({ name, country }): [string, Place] => [keyOf(name), { country, kind }]);
  const inAustralia = [...cities, ...states].filter(({ country }) => country === "AU");
  return [
    ...as("town", [...regions, ...cities]),
    ...as("wellKnownPlace", [...cities.filter(({ isLarge }) => isLarge), ...states]),
    ...as("countryName", nations),
    // Perth and Newcastle are ours, but say little against a sign of another country.
    ...as("town", inAustralia),
  ].filter(([name]) => name.length >= MIN_NAME_LENGTH && !ALSO_WORDS.has(name));
}

const PLACES = new Map(listPlaces());

/** The places that are a whole part of an address: "Bali" in "Kuta, Bali 80361", but not in "Bali Hut". */
export const placesIn = (text: string): Place[] =>
  text.split(/[,|·•]|\d+| - /).flatMap((part) => PLACES.get(keyOf(part)) ?? []);

const INTERNATIONAL = /\+ ?\d[\d ().-]{7,18}\d/g;
const NORTH_AMERICAN =
  /(?<![\d-]|(?:order|invoice|ref|receipt|acct|account|id)\D{0,9})(?:1-)?(?:\( ?\d{3} ?[)}][ -]?\d{3}[ .-]{0,3}|\d{3}[.-]\d{3}[.-])\d{4}(?![\d-])|(?<=^|(?:tel|ph|phone)\W{1,2})\d{3}[ -]\d{3} ?\d{4}$/gi;

export function phoneCountriesIn(text: string): string[] {
  const numbers = [...(text.match(INTERNATIONAL) ?? []), ...(text.match(NORTH_AMERICAN) ?? [])];
  return numbers.flatMap((printed) => {
    const number = parsePhoneNumberFromString(printed.replace("}", ")"), "US");
    return number?.isValid() && number.country ? number.country : [];
  });
}

export function countryOfSuffix(suffix: string): string | undefined {
  const code = suffix === "uk" || suffix.endsWith(".uk") ? "GB" : suffix.split(".").at(-1)?.toUpperCase();
  return code && code in countries && !SOLD_WORLDWIDE.has(suffix) ? code : undefined;
}

export const currencyOfCountry = (country: string): string | undefined =>
  countries[country as TCountryCode]?.currency[0];

/** A country's states or provinces. */
export const statesOf = (country: string) =>
  allCountries.flatMap(([, iso, states]) => (iso === country ? states.map(([name, code]) => ({ name, code })) : []));
