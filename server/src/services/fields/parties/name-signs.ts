import type weights from "../../../../data/reading/name-weights.json";
import words from "../../../../data/reading/parties.json";
import { placesIn } from "../place/gazetteer";
import { neighbours, type Spot } from "../text/lines";
import { containing, hasWord, squashed } from "../text/words";
import type { MailHeader } from "../types";
import type { Signs } from "../weighing";
import { isAddress, upToSuburb } from "./addresses";
import { withoutDomains } from "./domains";
import { SELLER_BY_DOMAIN, sellerNamed } from "./large-sellers";
import type { Layout } from "./layout";
import type { NameCandidate } from "./name-candidates";
import {
  COPYRIGHT,
  isContactDetail,
  isKindOfBusiness,
  isNameEnding,
  isTitle,
  LEGAL_FORM,
  MALAYSIAN_FORM,
  OPERATOR,
  stemOf,
  TRADE,
} from "./names";
import { CUSTOMER_HEADING, SUPPLIER_HEADING } from "./sides";

export type NameSigns = Signs<keyof typeof weights>;

const REGISTRATION = /\bA\.?B\.?N|\d{5,} ?-? ?[A-Z]\b|\b(?:gst|reg)\b/i;
const ABN_LABEL = /A\.?B\.?N/;
const PHONE = /^\W{0,2}\d{2,4}\W{1,3}\d{3,4}\W{0,3}\d{3,4}$/;
const COMPANY_NUMBER = /^\(?[A-Z]{0,3}\d{5,}[ -]{0,2}[A-Z]\)?$/;
const SLOGAN = /^\p{Lu}\S* (?:\S+ )?\p{Ll}{3,} \p{Ll}{3,}| .* .*[!?]$|, \p{Lu}\p{Ll}+!?$| \p{Ll}+$/u;
const TAGLINE = containing(words.taglines);
const TILL_WORD = containing(words.tillWords);
const BANK = containing(words.banks);
const PERSON = /^\p{Lu}[\p{L}.]*(?: \p{Lu}[\p{L}'-]*){1,2}$/u;
const TITLE_OR_INITIAL = /^(?:(?:mr|mrs|ms|miss|dr)\.?|[A-Z]\.?) \p{L}+\b/iu;
/** Type smaller than this part of the width is on a sheet of paper, not a docket. */
const LETTER_TYPE = 0.028;
/** Enough of a name to know it again, when a branch or a misread letter follows. */
const ECHO_LETTERS = 7;

const isPerson = (name: string) => PERSON.test(name) && !TRADE.test(name) && !LEGAL_FORM.test(name);

const isDomainOf = (label: string, stem: string) =>
  label === stem ||
  (label.length > 2 && stem.startsWith(label)) ||
  (stem.length > 3 && label.includes(stem.slice(0, ECHO_LETTERS)));

const isSupplierHeading = (text?: string) => text?.replace(SUPPLIER_HEADING, "") === "";

function wordingSigns(name: string): NameSigns {
  const isSlogan = TAGLINE.test(name) || (SLOGAN.test(name) && !isNameEnding(name.replace(/^\S+/, "")));
  const isAcronym = /^[A-Z][A-Z&]{1,2}$/.test(name);
  return {
    trade: TRADE.test(name) && !LEGAL_FORM.test(name) && !isSlogan && !isTitle(name),
    onlyTrade: isNameEnding(name),
    // An Australian "Pty Ltd" is often a family's trust behind the shop. A Malaysian docket goes by its company.
    legalForm: LEGAL_FORM.test(name),
    malaysianForm: MALAYSIAN_FORM.test(name),
    largeSeller: !!sellerNamed(name),
    slogan: isSlogan,
    tillWord: TILL_WORD.test(name),
    // Handwriting, stamps and logos read as short, lower-case or broken text.
    noWord: !isAcronym && (name.length < 4 || !hasWord(name)),
    acronym: isAcronym,
    place: placesIn(name).length > 0,
    person: TITLE_OR_INITIAL.test(name) && !TRADE.test(name) && !LEGAL_FORM.test(name),
    digits: /\d/.test(name),
    streetNumber: /^\d{2,}[ _-]/.test(name),
    bank: BANK.test(name),
    wordCount: Math.min(1, Math.max(0, name.split(" ").length - 4) / 3),
    lowerCase: !/\p{Lu}/u.test(name),
  };
}

/** What a name's type, and the text around it, say. `head` holds the cells at the top that could be names. */
function placeSigns(layout: Layout, head: Spot[], spot: Spot, name: string): NameSigns {
  const { text, height, confidence } = spot.cell;
  const cellsTo = (step: 1 | -1) => neighbours(layout.lines, spot, step, 4).map(({ cell }) => cell);
  const [above, below] = [cellsTo(-1), cellsTo(1).map((cell) => cell.text)];
  const size = isTitle(text) ? 1 : height / layout.bodyHeight;
  const isInHead = spot.at < layout.headEndAt;
  const linesBefore = new Set(head.filter(({ at }) => at < spot.at).map(({ at }) => at)).size;
  const isContact = (other: string) => REGISTRATION.test(other) || isContactDetail(other) || PHONE.test(other);
  const hasContact = [text, ...below].some(isContact);
  const details = below.find((other) => !isNameEnding(other) && !LEGAL_FORM.test(other)) ?? "";
  const heading = head.find(({ cell }) => cell === above[0])?.cell;
  const [left] = spot.line.cells;
  const isBesideHeading = spot.column === 1 && isSupplierHeading(left?.text) && !/^from$/i.test(left?.text ?? "");
  const nextLine = layout.lines[spot.at + 1];
  const isAbovePrice = !!nextLine && layout.pricedLines.has(nextLine) && !/\p{L}{4}/u.test(nextLine.text);
  return {
    inHead: isInHead,
    earliness: isInHead && Math.max(0, 1 - linesBefore / 3),
    size: Math.min(1, Math.max(0, size - 1.1)),
    largest: isInHead && size > 1.2 && head.every(({ cell }) => cell.height <= height),
    supplierHeading: SUPPLIER_HEADING.test(text) || isSupplierHeading(above[0]?.text) || isBesideHeading,
    customerHeading: layout.sides.get(spot.cell) === "customer" && above[0]?.text.replace(CUSTOMER_HEADING, "") === "",
    copyright: COPYRIGHT.test(text),
    operator: OPERATOR.test(text),
    // An event has a year in its name.
    title: isTitle(text) || / 20\d\d$/.test(name),
    aboveContact: hasContact,
    aboveAddress: isAddress(details) || REGISTRATION.test(details),
    headsAddress: isInHead && !heading && below.some(isAddress),
    withAbn: ABN_LABEL.test(text),
    signsWithAbn: !isInHead && ABN_LABEL.test(text),
    aboveAbn: ABN_LABEL.test(below[0] ?? ""),
    aboveCompanyNumber: COMPANY_NUMBER.test(below[0] ?? ""),
    companyAboveAddress: MALAYSIAN_FORM.test(name) && spot.at <= layout.addressAt,
    belowAddress: isInHead && above.some((cell) => isAddress(cell.text)),
    afterDate: isInHead && spot.at > layout.dateAt,
    // What the business does, in smaller type under its name.
    underHeading: !!heading && heading.height > 1.15 * height && !MALAYSIAN_FORM.test(name),
    describesHeading: !!heading && isKindOfBusiness(name),
    besideLarger: spot.line.cells.some(
      (cell) => cell.height > 1.3 * height && head.some((other) => other.cell === cell),
    ),
    sharesLine: !spot.line.isExact && spot.line.cells.length > 1,
    item: layout.itemLines.has(spot.line) || layout.pricedLines.has(spot.line) || isAbovePrice,
    addressee: isPerson(name) && height < LETTER_TYPE && size < 1.15 && !hasContact,
    faint: Math.min(1, Math.max(0, (0.95 - confidence) / 0.15)),
  };
}

/** Makes the function that gives a candidate's signs. */
export function nameSignsIn(layout: Layout, candidates: NameCandidate[], mail: MailHeader | null) {
  const standsAlone = ({ origin }: NameCandidate) => origin === "printed" || origin === "wrapped";
  const head = candidates
    .filter((candidate) => standsAlone(candidate) && !isTitle(candidate.name) && /^[\p{Lu}\d]/u.test(candidate.name))
    .flatMap(({ spot }) => (spot && spot.at < layout.headEndAt ? spot : []));
  const hasDomain = (name: string) => layout.domains.some(({ label }) => isDomainOf(squashed(label), stemOf(name)));
  const otherTexts = layout.lines.map((line) => ({
    line,
    letters: layout.itemLines.has(line) ? "" : squashed(withoutDomains(line.text)),
    isSignature: LEGAL_FORM.test(line.text) || ABN_LABEL.test(line.text),
  }));
  const isCustomers = ({ spot }: NameCandidate) => !!spot && layout.sides.get(spot.cell) === "customer";
  // A parcel may be sent to the shop for collection, so only a person's name is the customer's wherever it stands.
  const customerNames = new Set(
    candidates.filter((one) => isCustomers(one) && isPerson(one.name) && !hasDomain(one.name)).map(({ name }) => name),
  );
  const isDomainInHead = candidates.some(({ name, spot }) => spot && head.includes(spot) && hasDomain(name));

  const hasAbn = ({ spot }: NameCandidate) => !!spot && ABN_LABEL.test(spot.cell.text);
  const signers = candidates
    .filter((one) => standsAlone(one) && hasAbn(one) && !isCustomers(one))
    .map(({ name }) => stemOf(name));
  const suburbs = layout.spots.flatMap(({ cell }) => upToSuburb(cell.text) ?? []).map(squashed);
  const stems = candidates
    .filter(({ origin }) => origin !== "mentioned")
    .map(({ name, origin, spot }) => ({ origin, spot, stem: stemOf(name) }));

  /** The true name tends to come again: with "Pty Ltd" or an ABN after it, in a web address, or as the mail's sender. */
  function echoSigns({ name, origin, spot }: NameCandidate): NameSigns {
    const stem = stemOf(name);
    const start = stem.slice(0, ECHO_LETTERS);
    const isLongEnough = start.length > 3;
    const echoes = otherTexts.filter(({ line, letters }) => line !== spot?.line && letters.includes(start));
    return {
      repeated: isLongEnough && echoes.length > 0,
      inSignature: isLongEnough && echoes.some(({ isSignature }) => isSignature),
      suburb: isLongEnough && suburbs.some((suburb) => suburb.endsWith(stem)),
      inDomain: origin !== "domain" && hasDomain(name),
      domainIsAnothers: isDomainInHead && !hasDomain(name) && !MALAYSIAN_FORM.test(name),
      givenAnotherWay: stems.some((other) => other.origin !== origin && other.spot !== spot && other.stem === stem),
      inSender: isLongEnough && !!spot && squashed(mail?.sender ?? "").includes(start),
      largeSellerDomain:
        layout.domains.some((domain) => SELLER_BY_DOMAIN.get(domain.name) === sellerNamed(name)) && !!sellerNamed(name),
    };
  }

  return (candidate: NameCandidate): NameSigns => {
    const { name, origin, spot } = candidate;
    if (origin === "mentioned") return { mentioned: true };
    const signs: NameSigns = {
      [origin]: true,
      customer: isCustomers(candidate) || customerNames.has(name),
      ...wordingSigns(name),
      ...(spot && standsAlone(candidate) ? placeSigns(layout, head, spot, name) : {}),
      ...echoSigns(candidate),
    };
    // A letter opens with its addressee, who stands once and has no contact details. Its sender signs with an ABN.
    const isOnlyAddressed = signs.headsAddress && !signs.aboveContact && !signs.size && !signs.repeated;
    const mayBeCustomer = signs.legalForm || isPerson(name);
    const isSignedByOther = signers.length > 0 && !signers.includes(stemOf(name));
    return { ...signs, abnIsAnothers: isOnlyAddressed && mayBeCustomer && isSignedByOther };
  };
}
