import words from "../../../../data/reading/parties.json";
import { findAmounts } from "../text/amounts";
import { datesIn } from "../text/dates";
import { containing, containingGlued, madeOf, phrase, squashed, startingWith } from "../text/words";
import { isAddress } from "./addresses";
import { isHeading, SUPPLIER_HEADING } from "./sides";

// OCR rarely gets both words of "Sdn Bhd" wrong, and often runs them on to the name.
const SDN_BHD =
  /[S5$][DO0][NHM][., ]{0,3}[B8][HNM][DO0]\b\.?|\bS[DO0]N[., ]{0,3}\w{2,3}\b\.?|\bS\w{0,3}[., ]{0,3}BHD\b\.?/i;
export const MALAYSIAN_FORM = containing(words.malaysianForms);
export const LEGAL_FORM = containing(`${words.legalForms}, ${words.malaysianForms}`);
export const TRADE = containingGlued(words.trades);
// OCR may drop the sign and leave the year.
export const COPYRIGHT = /^(?:©|\(c\)|copyright|20\d\d (?=\p{L}))[ ©@\d-]*/iu;
export const OPERATOR = startingWith(words.operators);
const CONTACT_WORD = startingWith(words.contact);
/** "Phone Hub" is a shop, since no number follows. */
const NAMED_AFTER_CONTACT =
  /^(?:Phone|PHONE|Telephone|Website) (?!No\b|NO\b|Num|NUM|Ord|ORD|Enq|ENQ)\p{Lu}[\p{L} &]+$/u;
export const isContactDetail = (text: string) => CONTACT_WORD.test(text) && !NAMED_AFTER_CONTACT.test(text);

const UP_TO_LEGAL_FORM = new RegExp(`^.{2,}?${LEGAL_FORM.source}(?: ${LEGAL_FORM.source})?`, "i");
const TRADING_AS = new RegExp(`${phrase(words.tradingAs)}:? ?(.{3,})`, "i");
const INTRODUCED = new RegExp(`${phrase(words.introduces)} ([^.!,#(]{3,})`, "i");
const PAID_TO = /\b(?:paid|sent|payment of)\b[^.]{0,8}\d[\d,.]*(?: [A-Z]{3})? to ([^.!,#(]{3,})/;
// Without an ABN after it, "Sold by" may name the person at the till.
const ISSUED_BY = /^(?:issued|sold|supplied) by (.{3,60}?)[ ,(]+ABN/i;
const DECLARED = new RegExp(`^(.{3,60}?),? (?:\\(?ABN[\\d :]+\\)? )?${phrase(words.declares)}`);
// OCR often spoils the wide first letter.
const WELCOMED = /^\W*\w{0,2}[el1]{2}come ?to ([^.!,#(]{3,})/i;
const SIGNED_OFF = /^The ((?:\p{Lu}[\p{L}'&-]* ){1,4})[Tt]eam\W*$/u;
const INTRODUCTIONS = [INTRODUCED, WELCOMED, SIGNED_OFF, PAID_TO, ISSUED_BY, DECLARED];
const REFERENCE_CODE = /^[A-Z]{1,4}-?\d{4}[\dA-Z-]*$/;
const REGISTRATION = /[ ,|·•(-]*(?:\bA\.?[BC]\.?N\b|\bco\.? ?(?:reg|no)\b|\(?[A-Z]{0,3}\d{5,}).*/i;
const OUTLET_NUMBER = /(?:(?:restaurant|store) ?(?:# ?[A-Z]?\d{3,}|\d{4,})|\(\d{2,4}\))$/i;
const LEADING_ABN = /^ABN\W{0,2}[\d ]{11,14}\W{1,3}(?=\p{Lu}.* (?:Pty|PTY|Ltd|LTD|Limited))/u;
const TRAILING_PHONE = /(?<=\p{L})[ ,|•·-]+\(\d{2,3}\) ?\d{3,4}[ -]\d{4}$/u;
/** One word, or a store number, before "Ph" is a supermarket's branch. */
const BEFORE_PHONE = /^(\p{L}\S* \D+?)[ ,|•·-]+(?:ph|phone|tel)\W{1,3}\d/iu;
/** "3rd Street Diner" is named after its address. A centre or a market may be one. */
const ENDS_IN_TRADE = new RegExp(`^[^,]+ (?!cent|market|shop|store|co\\b)${phrase(words.trades)}(?: # ?\\d+)?$`, "i");
const BEFORE_ADDRESS = /^(\p{Lu}[^,|•·\d]{2,40}?)(?: ?[,|•·] | - | (?=\d+ \p{L}))(.+)/u;
const AFTER_TITLE = /^(?:tax )?(?:invoice|receipt): (\D{4,})$/i;
/** In a sentence, only a name has capitals. */
const YOUR_ORDER = /^Your ((?:\p{Lu}[\p{L}'&.-]* ){1,4})(?:order|receipt|invoice|bill|booking|purchase)\b/u;
const TITLE_AFTER_NAME = /[ |:-]+(?:tax )?(?:invoice|receipt|logo|check)$/i;
const DOMAIN_ENDING = /(?<=^\p{L}{3,})\.com(?:\.[a-z]{2})?(?:,? inc\.?)?$/iu;
const TITLE = new RegExp(`^[^|:-]*${phrase(words.titles)}\\W*$|^${phrase(words.titles)} (?:of|for) `, "i");
const SENTENCE = startingWith(words.sentenceOpeners);
const SENTENCE_WORD = containing(words.sentenceWords);
const MAX_NAME_WORDS = 9;

/** Nothing but words for a kind of business, like the "Trading Sdn Bhd" that ends a wrapped name. */
export const isNameEnding = madeOf(`${words.trades}, ${words.legalForms}, ${words.malaysianForms}, m, malaysia, and`);

/** Says only what kind of business it is, like "Thai Restaurant". */
export const isKindOfBusiness = madeOf(`${words.trades}, ${words.cuisines}, and`);

/** Names the kind of document, like "Rental Agreement", though a shop's name may lead it. */
export const isTitle = (text: string) => TITLE.test(text);

const LEGAL_ENDING = new RegExp(`(?<=..)${LEGAL_FORM.source}.*`, "i");

/** The letters that tell one business from another. */
export const stemOf = (name: string) => squashed(name.replace(/^the /i, "").replace(LEGAL_ENDING, ""));

const CORPORATE_ENDING = new RegExp(`(?:[ ,(]+(?:${phrase(words.corporateWords)}|${LEGAL_FORM.source})[.)]*)+$`, "i");

/** The brand in a company's name: "Kemp" in "Kemp Retail (Australia) Pty Ltd". */
export const withoutCorporateEnding = (name: string) => name.replace(CORPORATE_ENDING, "");

/** The business name that a cell would give, or null when it is plainly something else. */
export function nameIn(text: string): string | null {
  if (text.length < 2 || text.endsWith(":") || REFERENCE_CODE.test(text)) return null;
  const spelled = text
    .split(" - ")
    .filter((part, _, parts) => parts.length === 1 || !isHeading(part))
    .join(" - ")
    .replace(SUPPLIER_HEADING, "")
    .replace(OPERATOR, "")
    .replace(LEADING_ABN, "")
    .replace(TRAILING_PHONE, "")
    .replace(/^#?\d{5,} (?=\p{L})/u, (code) => (LEGAL_FORM.test(text) ? "" : code))
    .replace(COPYRIGHT, "")
    .replace(/(?<=\b\p{Lu}{2,})\$(?!\d)/u, "S")
    .replace(/^E1 (?=\p{Lu}\p{Ll})/u, "El ")
    .replace(/\.? all rights reserved.*/i, "")
    .replace(SDN_BHD, (form) => (/[a-z]/.test(form) ? " Sdn Bhd" : " SDN BHD"));
  const name = (UP_TO_LEGAL_FORM.exec(spelled)?.[0] ?? spelled)
    .replace(OUTLET_NUMBER, "")
    .replace(REGISTRATION, "")
    .replace(TITLE_AFTER_NAME, "")
    .replace(/^[^\p{L}\d(]+|[^\p{L}\d).!']+$/gu, "")
    .replace(DOMAIN_ENDING, "")
    .replace(/ +/g, " ");
  const letters = name.replace(/\P{L}/gu, "").length;
  if (letters < 2 || letters < name.length / 2.5 || name.split(" ").length > MAX_NAME_WORDS || isHeading(name))
    return null;
  const isSentence =
    (SENTENCE.test(name) && !/^\p{L}+-\p{L}/u.test(name)) || (SENTENCE_WORD.test(name) && name.split(" ").length > 3);
  if (isSentence && !LEGAL_FORM.test(name) && !(TRADE.test(name) && name.split(" ").length <= 4)) return null;
  const isOtherDetail =
    isContactDetail(name) ||
    /:|@\S+\.|\.(?:com|net|org|gov|edu)\b(?! sdn| pty)|eftpos|^\w*\d[a-z]+\d\w*$/i.test(name) ||
    datesIn(name).length > 0 ||
    findAmounts(name, true).length > 0;
  const isPlace = isAddress(name) && !LEGAL_FORM.test(name) && !ENDS_IN_TRADE.test(name);
  return isOtherDetail || isPlace ? null : name;
}

export const tradingNameIn = (text: string) => nameIn(TRADING_AS.exec(text)?.[1]?.replace(/\)$/, "") ?? "");

/** The name in a phrase such as "Thank you for shopping at …". */
export function introducedNameIn(text: string): string | null {
  const [, introduced = ""] = INTRODUCTIONS.map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  const name = nameIn(introduced.trim());
  return name && /^[\p{Lu}\d]/u.test(name) && !/^(?:us|our)\b/i.test(name) ? name : null;
}

/** A name that shares its cell with an address, a phone number or a title: "Kemp Books, 12 Main St", "Your Kemp Books order". */
export function embeddedNameIn(text: string): string | null {
  const [, lead, rest = ""] = BEFORE_ADDRESS.exec(text) ?? [];
  const [, beside] = [BEFORE_PHONE, AFTER_TITLE, YOUR_ORDER].map((pattern) => pattern.exec(text)).find(Boolean) ?? [];
  const isBeforeStreet = /^(?:shop |level |unit |suite )?\d/i.test(rest) && isAddress(rest);
  const name = nameIn((isBeforeStreet ? lead : beside)?.trim() ?? "");
  const isMonth = datesIn(`1 ${name} 2000`).length > 0;
  return isMonth ? null : name;
}
