import words from "../../../../data/reading/parties.json";
import { placesIn } from "../place/gazetteer";
import { containing, containingGlued } from "../text/words";

const STREET = containing(words.streets);
const PLACE = containingGlued(words.places);
const BRANCH_WORD = /\b(?:street|road|square|plaza|mall|centre|center)\b/i;
const TRADE = containing(words.trades);
const POSTCODE_OR_LOT = /\b\d{5}\b|^(?:no|lot)\W{0,2}\d/i;
const TOWN_AND_STATE = /^[\p{L} .]+, ?[A-Z]{2}\.?$|^[\p{L} ]+[ ,](?:NSW|VIC|QLD|TAS)$/u;

/** A street, a town or a postcode. */
export const isAddress = (text: string) =>
  PLACE.test(text) ||
  (/\d/.test(text) && STREET.test(text)) ||
  POSTCODE_OR_LOT.test(text) ||
  (TOWN_AND_STATE.test(text) && !/, ?(?:CO|PC|MD|LP)\.?$/.test(text));

/** Words such as "Union Square" or "Toronto Centre", which say where a shop is. */
export const namesBranch = (text: string) =>
  BRANCH_WORD.test(text) ||
  (placesIn(text.split(" ")[0]!).some(({ kind }) => kind !== "countryName") && !TRADE.test(text));
