// One test for each kind of document that is no purchase. Hiding a real purchase costs the user more than showing a
// quote does, so each asks for plain evidence and gives way to signs of a purchase.
import type { Document } from "@tax-receipts/core";
import words from "../../../data/document-kinds.json";
import { isTender, type PurchaseSigns, saysPaid } from "./purchase-signs";
import { anyOf, claim, heading, headOf, label, type Line, mention, signs, stamp, title } from "./wording";

export interface Paper extends Pick<Document, "totalCents" | "abn" | "foreign" | "isRefund"> {
  lines: Line[];
  purchase: PurchaseSigns;
  /** The ABN in the user's profile. */
  ownAbn: string | null;
}

const isSettled = ({ isPaid, isTendered }: PurchaseSigns) => isPaid || isTendered;
const isSale = (purchase: PurchaseSigns) => purchase.isTitled || isSettled(purchase);

/** The head, as far as the first line with an amount. */
function aboveThePrices(lines: Line[]): Line[] {
  const firstPrice = lines.findIndex(({ cents }) => cents !== null);
  return headOf(firstPrice < 0 ? lines : lines.slice(0, firstPrice + 1));
}

const isPayslipTitle = title(words.payslip.titles);
const payslipSigns = signs(words.payslip.signs);

export function isPayslip({ lines, purchase }: Paper): boolean {
  if (headOf(lines).some(isPayslipTitle)) return !purchase.isHeaded && payslipSigns(lines) >= 1;
  return !purchase.isTitled && payslipSigns(lines) >= (purchase.isOrdered || purchase.isTendered ? 5 : 4);
}

const namesBuyer = mention(words.buyers);
const BUYER_BLOCK_LINES = 4;

export function isOwnInvoice({ lines, abn, ownAbn, foreign }: Paper): boolean {
  if (!ownAbn || abn !== ownAbn || foreign) return false;
  // An overseas seller has no ABN, and prints only the buyer's.
  const at = lines.findIndex(({ text }) => /\ba\.?b\.?n\b/.test(text));
  const block = lines.slice(Math.max(0, at - BUYER_BLOCK_LINES), at + 1);
  const sellerStandsBeside = block.some(
    (line) => namesBuyer(line) && line.cells.length > 1 && /\bfrom\b/.test(line.text),
  );
  return sellerStandsBeside || !block.some(namesBuyer);
}

const isQuoteTitle = title(words.quote.titles);
const isQuoteHeading = heading(words.quote.titles);
const isProFormaTitle = title(words.quote.proFormaTitles);
const quoteSigns = signs(words.quote.signs);

export function isQuote({ lines, purchase }: Paper): boolean {
  if (purchase.isHeaded || isSettled(purchase)) return false;
  if (headOf(lines).some(isProFormaTitle)) return true;
  if (purchase.isTitled && !headOf(lines).some(isQuoteHeading)) return false;
  const weight = quoteSigns(lines) + (headOf(lines).some(isQuoteTitle) ? 2 : 0);
  return weight >= (purchase.isOrdered ? 3 : 2);
}

const isCartTitle = title(words.cart.titles);
const remindsOfCart = claim(words.cart.claims, words.cart.pairs);
const cartSigns = signs(words.cart.signs);

export function isCart({ lines, purchase }: Paper): boolean {
  if (purchase.isTitled || purchase.isPaid || purchase.isOrdered) return false;
  const head = headOf(lines);
  const weight = cartSigns(lines) + (head.some(isCartTitle) || head.some(remindsOfCart) ? 2 : 0);
  return weight >= (purchase.isTendered ? 3 : 2);
}

const isDeclinedStamp = stamp(words.declined.stamps);
const isDeclinedTender = label(words.declined.tenders);
const isVoidTitle = heading(words.declined.titles);
const saysDeclined = claim(words.declined.claims, words.declined.pairs);
const isApprovedStamp = stamp(words.purchase.paidStamps);

export function isDeclined({ lines, purchase, isRefund }: Paper): boolean {
  const stampedAt = lines.findLastIndex((line) => isDeclinedStamp(line) || isDeclinedTender(line));
  if (stampedAt >= 0) {
    // A till prints the refused card and then the one that worked. Under a heading, a card is the one refused.
    const followsPrices = lines.slice(0, stampedAt).some(({ cents }) => cents !== null);
    const paysAfter = lines.slice(stampedAt + 1).some((line) => saysPaid(line) || (followsPrices && isTender(line)));
    return !paysAfter && !lines.some(isApprovedStamp);
  }
  if (purchase.isPaid || isRefund) return false;
  // Among the items, "void" takes back only one of them.
  if (aboveThePrices(lines).some((line) => line.cells.length === 1 && isVoidTitle(line))) return true;
  return headOf(lines).some((line) => saysDeclined(line) && (line.isSubject || !purchase.isTitled));
}

const isShippingTitle = title(words.shipping.titles);
const namesTracking = mention(words.shipping.signs);
const showsMoney = ({ text }: Line) => /[$€£¥]|\b(?:aud|usd|nzd|eur|gbp|gst|price)\b/.test(text);
const saysShipped = claim(words.shipping.claims, words.shipping.pairs);

export function isShippingNotice({ lines, purchase }: Paper): boolean {
  if (isSale(purchase)) return false;
  // With no sign of money in a mail about a parcel, its figures are counts and weights.
  const isUnpricedMail = !lines.some(showsMoney) && headOf(lines).some(({ isSubject }) => isSubject);
  if (isUnpricedMail && lines.some(namesTracking)) return true;
  // Further down, "Delivered" is a step in an order's progress bar.
  return aboveThePrices(lines).some((line) => (line.cells.length === 1 && isShippingTitle(line)) || saysShipped(line));
}

const saysInCredit = claim(words.credit.claims);
const BALANCE = anyOf(words.credit.balances);
const CREDIT_AMOUNT =
  /\d ?cr\b|\d (?:in )?credit\b|(?:-\$|\$-|\bcr \$?)\d|\b(?:in credit|credit balance|total credit)\b/;
const isRefundTitle = title(words.credit.refundTitles);
const namesCharges = mention(words.credit.charges);
const isAboutAccount = mention(words.credit.bills);

const isBalance = ({ text, cents }: Line) => cents !== null && BALANCE.test(text.replace(/[\s:$-]*\d.*/, ""));

/** New charges that an earlier credit paid for are still a cost, as long as they are what was read as the total. */
export function isInCredit({ lines, totalCents }: Paper): boolean {
  if (headOf(lines).some(isRefundTitle)) return false;
  const balance = lines.findLast(isBalance);
  const endsInCredit = !!balance?.cents && CREDIT_AMOUNT.test(balance.text) && lines.some(isAboutAccount);
  if (!endsInCredit && !lines.some(saysInCredit)) return false;
  const charges = lines.filter((line) => namesCharges(line) && !CREDIT_AMOUNT.test(line.text));
  return !charges.some(({ cents }) => cents && cents === totalCents);
}

const namesBank = mention(words.bankStatement.issuers);
const isHistoryTitle = heading(words.bankStatement.titles);
const bankSigns = signs(words.bankStatement.signs);
const namesSupply = mention(words.bankStatement.supplies);
const LETTERHEAD_LINES = 5;

export function isBankStatement({ lines, purchase }: Paper): boolean {
  if (purchase.isTitled) return false;
  if (lines.slice(0, LETTERHEAD_LINES).some(namesBank)) return bankSigns(lines) >= 2;
  // A supplier's account has a total, or says what it supplied.
  const isHistory = headOf(lines).some(isHistoryTitle);
  const signsNeeded = purchase.hasTotal ? 4 : isHistory ? 2 : 3;
  return bankSigns(lines) >= signsNeeded && !lines.some(namesSupply);
}

const isOtherTitle = title(words.other.titles);
const namesTicket = mention(words.other.tickets);
const warnsOfCharge = claim(words.other.claims);
const advertSigns = signs(words.other.signs);
const fundSigns = signs(words.other.fundSigns);
const isIncomeTitle = title(words.other.incomeTitles);

/** Terms, price lists, tickets with no price, reminders, adverts, super statements and money that came in. */
export function isOther({ lines, purchase }: Paper): boolean {
  // These name invoices and payments, but of money paid to the user. A bill's remittance slip is at its foot.
  if (!purchase.isHeaded && aboveThePrices(lines).slice(0, LETTERHEAD_LINES).some(isIncomeTitle)) return true;
  if (!purchase.isTitled && fundSigns(lines) >= 2) return true;
  if (isSale(purchase)) return false;
  const { hasTotal } = purchase;
  const top = lines.slice(0, hasTotal ? 2 : LETTERHEAD_LINES);
  if (top.some(isOtherTitle)) return true;
  if (lines.every(({ cents }) => cents === null) && headOf(lines).some(namesTicket)) return true;
  if (purchase.isOrdered) return false;
  return top.some(warnsOfCharge) || (!hasTotal && advertSigns(lines) >= 2);
}

const deniesPurchase = claim(words.other.denials);

/** It says in so many words that nothing was bought. An order that is charged on dispatch says so too. */
export const isDenied = ({ lines, purchase }: Paper) =>
  !isSale(purchase) && !purchase.isOrdered && lines.some(deniesPurchase);

/** A test for a document in which nothing speaks for a purchase, so that what it talks about decides. */
export function isOnlyAbout(topics: string[]): (paper: Paper) => boolean {
  const namesTopic = mention(topics);
  return ({ lines, purchase, isRefund }) =>
    !isRefund && !Object.values(purchase).some(Boolean) && lines.some(namesTopic);
}
