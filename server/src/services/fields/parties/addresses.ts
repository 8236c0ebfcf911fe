import words from "../../../../data/reading/parties.json";
import { placesIn } from "../place/gazetteer";
import { containing, containingGlued } from "../text/words";

const STREET = containing(words.streets);
const PLACE = containingGlued(words.places);
const BRANCH_WORD = /\b(?:street|road|square|plaza|mall|centre|center)\b/i;
const TRADE = containing(words.trades);
const POSTCODE_OR_LOT = /\b\d{5}\b|^(?:no|lot)\W{0,2}\d/i;
const LETTERED_POSTCODE = /\b(?:[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}|[A-Z]\d[A-Z] ?\d[A-Z]\d)$/;
/** Much of Europe puts the number last, and runs the word for a street into its name. */
const EUROPEAN_STREET =
  /(?:str\.?|stra(?:ss|ß)e|weg|gasse|platz|straat|gatan|vej) ?\d|^(?:\d+,? )?(?:rue|via|viale|piazza|calle|carrer|avenida|rua) .*\d|^\d+,? rue /i;
const TOWN_AND_STATE = /^[\p{L} .]+, ?[A-Z]{2}\.?$|^[\p{L} ]+[ ,](?:NSW|VIC|QLD|TAS)$/u;

/** A street, a town or a postcode. */
export const isAddress = (text: string) =>
  PLACE.test(text) ||
  (/\d/.test(text) && STREET.test(text)) ||
  POSTCODE_OR_LOT.test(text) ||
  LETTERED_POSTCODE.test(text) ||
  EUROPEAN_STREET.test(text) ||
  (TOWN_AND_STATE.test(text) && !/, ?(?:CO|PC|MD|LP)\.?$/.test(text));

/** The words that lead up to an Australian state and postcode, of which the last are the suburb. */
export const upToSuburb = (text: string) => /^(.+?)[ ,]+(?:NSW|VIC|QLD|SA|WA|TAS|NT|ACT)[ ,]+\d{4}\b/i.exec(text)?.[1];

/** Words such as "Union Square" or "Toronto Centre", which say where a shop is. */
export const namesBranch = (text: string) =>
  BRANCH_WORD.test(text) ||
  (placesIn(text.split(" ")[0]!).some(({ kind }) => kind !== "countryName") && !TRADE.test(text));
