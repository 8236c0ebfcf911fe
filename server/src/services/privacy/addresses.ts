// Postal and email addresses. A provider needs nobody's, so the seller's go too.
import { MASK } from "@tax-receipts/core";

export const ADDRESS_REMOVED = "[address removed]";
export const EMAIL_REMOVED = "[email removed]";

const MASKED = MASK.replace(/[[\]]/g, "\\$&");
const DOMAIN = `(?:(?:[\\p{L}\\d-]|${MASKED}){1,63}\\.){1,8}\\p{L}{2,24}`;
// The mask may have taken digits from it, and OCR may leave a space on either side of the @.
const EMAIL = new RegExp(`(?<![\\p{L}\\d._%+'-])(?:[\\p{L}\\d._%+'-]|${MASKED}){1,64} ?@ ?${DOMAIN}`, "gu");

export const withoutEmails = (text: string) => (text.includes("@") ? text.replace(EMAIL, EMAIL_REMOVED) : text);

const STREETS =
  "street|st|road|rd|avenue|ave|av|parade|pde|highway|hwy|crescent|cres|boulevard|blvd|terrace|tce|esplanade|cct";
/** These also end the names of things, as in "1 Portable Hard Drive". */
const DOUBTFUL_STREETS =
  "drive|dr|lane|ln|place|pl|court|ct|circuit|way|grove|gr|rise|close|cl|quay|square|sq|mews|loop|walk";

const DWELLING = "(?:(?:unit|u|apt|apartment|flat|level|lvl|suite|shop|lot)\\.? ?\\d{1,4}[a-z]?[ ,/]{1,3})?";
const HOUSE = `(?:(?<![\\w.$:/-])${DWELLING}\\d{1,5}[a-z]?(?: ?[/-] ?\\d{1,5}[a-z]?){0,2}|${MASKED})`;
/** The suburb, state and postcode, where they share the street's cell. */
const REST = "[\\p{L} ,.'’-]{0,60}(?:\\d{4}(?![.,/]?\\d))?";

const street = (types: string) =>
  new RegExp(`(?:${HOUSE},? (?:[\\p{L}'’-]{1,24} ){1,3}(?:${types})\\b|\\bg?p\\.? ?o\\.? box \\d{1,5})${REST}`, "giu");
const SURE_STREET = street(STREETS);
const ANY_STREET = street(`${STREETS}|${DOUBTFUL_STREETS}`);

const STATE = `(?:NSW|VIC|QLD|WA|SA|TAS|NT|ACT|Nsw|Vic|Qld|Tas|New South Wales|Victoria|Queensland|Tasmania|(?:Western|South) Australia|Northern Territory|Australian Capital Territory)`;
const SUBURB = "(?:(?<!\\p{L})\\p{Lu}[\\p{L}'’-]{1,24},? ){0,3}";
const LOCALITY = new RegExp(
  `${SUBURB}\\b(?:${STATE}\\.?,? (?:\\d{4}(?!\\.?\\d)|${MASKED})|\\d{4},? ${STATE}\\b)`,
  "gu",
);

/** `isPriced` says that the cell stands beside an amount, and so is more likely a thing that was bought. */
export const withoutAddress = (cell: string, isPriced: boolean) =>
  cell.replace(isPriced ? SURE_STREET : ANY_STREET, ADDRESS_REMOVED).replace(LOCALITY, ADDRESS_REMOVED);
