// Finds the purchase that each refund is for.
import { lineCosts } from "../claims/costs";
import { isItem } from "../claims/net-lines";
import type { Refund } from "../claims/parts";
import { isClaimable, isPurchase } from "../claims/permissions";
import { effectiveDate } from "../financial-year";
import { apportion, sumCents } from "../money";
import type { Document, LineItem } from "../schemas/document";
import { handedBack, isHandedBack } from "./exchanges";
import { likeness, namesIn } from "./names";
import { byDate } from "./order";
import { sameSellerAmong } from "./sellers";

const SAME_PRODUCT = 0.74;
const ROUNDING_CENTS = 5;

export interface RefundMatch {
  /** Of an exchange, only the lines that were handed back. */
  refund: Document;
  /** Null when the user must say. */
  purchase: Document | null;
  /** The same seller's earlier purchases, newest first. */
  candidates: Document[];
}

/** A refund's lines may be printed as negative or positive. */
function returnedLines({ lineItems, totalCents }: Document): { names: string[][]; cents: number }[] {
  const sign = sumCents(lineItems.map((line) => line.amountCents)) < 0 ? -1 : 1;
  const lines = lineItems.map((line) => ({ ...line, amountCents: line.amountCents * sign })).filter(isItem);
  const amounts = apportion(
    totalCents ?? 0,
    lines.map((line) => line.amountCents),
  );
  return lines.map(({ description }, index) => ({ names: namesIn(description), cents: amounts[index] ?? 0 }));
}

/** How well a refund fits a purchase. */
const Strength = { none: 0, sameFee: 1, equalsLine: 2, equalsTotal: 3, namesLines: 4, namesAndEquals: 5 };

interface Fit {
  purchase: Document;
  parts: Pick<Refund, "lineItemId" | "cents">[];
  strength: number;
}

const GIVES_BACK = /refund|cancel|withdr[ae]w|overpa|overcharge|credit|adjust/i;

/** Part of a fee comes back in words of its own: "Course withdrawal". Goods are named as they were sold. */
function isOfSameFee(refund: Document, purchase: Document): boolean {
  const [thing, ...others] = [refund, purchase].flatMap(({ things }) => things ?? []);
  if (!thing || others.length !== 1 || thing.kind === "unknown") return false;
  const isSame = others.every(({ kind, life }) => kind === thing.kind && life === null);
  return isSame && refund.lineItems.every(({ description }) => GIVES_BACK.test(description));
}

function fitOf(
  refund: Document,
  returned: ReturnType<typeof returnedLines>,
  purchase: Document,
  earlier: Refund[],
): Fit {
  const cents = refund.totalCents ?? 0;
  const refundedOf = (refunds: Fit["parts"]) => sumCents(refunds.map((part) => part.cents));
  const leftCents = (purchase.totalCents ?? 0) - refundedOf(earlier);
  const parts: Fit["parts"] = [];
  const leftOn = ({ id }: LineItem) =>
    lineCosts(purchase)([id]) - refundedOf([...earlier, ...parts].filter(({ lineItemId }) => lineItemId === id));
  const whole = [{ lineItemId: null, cents }];

  const items = purchase.lineItems.filter(isItem);
  let isAtTheirPrice = true;
  for (const { names, cents } of returned) {
    const scored = items.map((line) => ({ line, score: likeness(names, line.description) }));
    const alike = scored.filter(({ line, score }) => score >= SAME_PRODUCT && leftOn(line) > 0);
    const [best] = alike.sort((a, b) => b.score - a.score);
    if (!best) continue;
    const prices = [leftOn(best.line), best.line.amountCents / best.line.quantity];
    isAtTheirPrice &&= prices.some((price) => Math.abs(price - cents) <= ROUNDING_CENTS);
    parts.push({ lineItemId: best.line.id, cents });
  }
  const isWhole = cents >= leftCents - ROUNDING_CENTS;
  if (cents > leftCents + ROUNDING_CENTS) return { purchase, parts: whole, strength: Strength.none };
  if (parts.length > 0 && parts.length === returned.length) {
    const strength = isAtTheirPrice ? Strength.namesAndEquals : Strength.namesLines;
    return { purchase, parts: isWhole ? whole : parts, strength };
  }
  if (isWhole) return { purchase, parts: whole, strength: Strength.equalsTotal };

  const [line, another] = items.filter((item) => item.amountCents === cents && leftOn(item) > 0);
  if (line && !another) return { purchase, parts: [{ lineItemId: line.id, cents }], strength: Strength.equalsLine };
  if (isOfSameFee(refund, purchase)) return { purchase, parts: whole, strength: Strength.sameFee };
  const rest = { lineItemId: null, cents: cents - refundedOf(parts) };
  return { purchase, parts: [...parts, rest], strength: Strength.none };
}

/** Where the same thing was bought more than once at one price, it is taken to be the latest that came back. */
function clearFit(fits: Fit[], refund: Document): Fit | undefined {
  // An exchange must name what came back, or its line may be any other credit.
  const weakest = refund.isRefund ? Strength.sameFee : Strength.namesLines;
  const strongest = Math.max(weakest, ...fits.map((fit) => fit.strength));
  const best = fits.filter((fit) => fit.strength === strongest);
  const sameYear = best.filter(({ purchase }) => purchase.fy === refund.fy);
  const [latest, ...others] = sameYear.length ? sameYear : best;
  const priceOf = ({ purchase, parts }: Fit) =>
    parts.map(
      ({ lineItemId }) => purchase.lineItems.find(({ id }) => id === lineItemId)?.amountCents ?? purchase.totalCents,
    );
  const isSameBuy = (other: Fit) =>
    strongest >= Strength.namesLines && latest && priceOf(other).join() === priceOf(latest).join();
  return others.every(isSameBuy) ? latest : undefined;
}

/** Refunds, and the part of each exchange that is one. */
function returnsAmong(documents: readonly Document[]): Document[] {
  const linkable = documents.filter((one) => isClaimable(one) && one.refundOf !== "none");
  const exchanges = linkable.filter((one) => !one.isRefund && !one.foreign && one.lineItems.some(isHandedBack));
  return [...linkable.filter(({ isRefund }) => isRefund), ...exchanges.map(handedBack)].sort(byDate);
}

/** Takes documents with no copies among them. `refunds` is by the purchase's id. */
export function matchRefunds(documents: readonly Document[]) {
  const matches: RefundMatch[] = [];
  const refunds = new Map<string, Refund[]>();
  const returns = returnsAmong(documents);
  if (!returns.length) return { matches, refunds };

  const purchases = documents.filter((one) => isPurchase(one) && !one.locked);
  const sameSeller = sameSellerAmong(purchases, returns);

  for (const refund of returns) {
    // The server has taken it off a purchase that this user cannot open.
    const stub = refund.refundOf && documents.find(({ id, locked }) => locked && id === refund.refundOf);
    if (stub) {
      matches.push({ refund, purchase: stub, candidates: [] });
      continue;
    }
    const candidates = sameSeller(refund).filter((one) => effectiveDate(one) <= effectiveDate(refund));
    candidates.sort(byDate).reverse();
    const returned = returnedLines(refund);
    const fitTo = (purchase: Document) => fitOf(refund, returned, purchase, refunds.get(purchase.id) ?? []);
    const chosen = refund.refundOf ? purchases.find(({ id }) => id === refund.refundOf) : undefined;
    const fit = chosen ? fitTo(chosen) : refund.totalCents ? clearFit(candidates.map(fitTo), refund) : undefined;
    if (fit || refund.isRefund) matches.push({ refund, purchase: fit?.purchase ?? null, candidates });
    if (!fit) continue;

    // A year that may have been lodged changes only when the user says so.
    const fromFy = chosen ? 0 : refund.fy;
    const parts = fit.parts.map((part) => ({ ...part, documentId: refund.id, fromFy }));
    refunds.set(fit.purchase.id, [...(refunds.get(fit.purchase.id) ?? []), ...parts]);
  }
  return { matches, refunds };
}
