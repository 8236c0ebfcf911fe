// Finds the purchase that each refund is for.
import { lineCosts } from "../claims/costs";
import { isItem } from "../claims/net-lines";
import type { Refund } from "../claims/parts";
import { isClaimable, isPurchase } from "../claims/permissions";
import { compareText } from "../compare-text";
import { effectiveDate } from "../financial-year";
import { merchantKeyOf } from "../merchant-key";
import { apportion, sumCents } from "../money";
import type { Document, LineItem } from "../schemas/document";
import { likeness } from "./names";

const SAME_PRODUCT = 0.74;
const ROUNDING_CENTS = 5;

export interface RefundMatch {
  refund: Document;
  /** Null when the user must say. */
  purchase: Document | null;
  /** The same seller's earlier purchases, newest first. */
  candidates: Document[];
}

/** A refund's lines may be printed as negative or positive. */
function returnedLines({ lineItems, totalCents }: Document): { description: string; cents: number }[] {
  const sign = sumCents(lineItems.map((line) => line.amountCents)) < 0 ? -1 : 1;
  const lines = lineItems.map((line) => ({ ...line, amountCents: line.amountCents * sign })).filter(isItem);
  const amounts = apportion(
    totalCents ?? 0,
    lines.map((line) => line.amountCents),
  );
  return lines.map(({ description }, index) => ({ description, cents: amounts[index] ?? 0 }));
}

interface Fit {
  purchase: Document;
  parts: Pick<Refund, "lineItemId" | "cents">[];
  /** 3: it names every line. 2: it equals the total. 1: it equals one line. */
  strength: number;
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
  for (const { description, cents } of returned) {
    const scored = items.map((line) => ({ line, score: likeness(description, line.description) }));
    const alike = scored.filter(({ line, score }) => score >= SAME_PRODUCT && leftOn(line) > 0);
    const [best] = alike.sort((a, b) => b.score - a.score);
    if (best) parts.push({ lineItemId: best.line.id, cents });
  }
  const isWhole = cents >= leftCents - ROUNDING_CENTS;
  if (cents > leftCents + ROUNDING_CENTS) return { purchase, parts: whole, strength: 0 };
  if (parts.length > 0 && parts.length === returned.length)
    return { purchase, parts: isWhole ? whole : parts, strength: 3 };
  if (isWhole) return { purchase, parts: whole, strength: 2 };

  const [line, another] = items.filter((item) => item.amountCents === cents && leftOn(item) > 0);
  if (line && !another) return { purchase, parts: [{ lineItemId: line.id, cents }], strength: 1 };
  return { purchase, parts: [...parts, { lineItemId: null, cents: cents - refundedOf(parts) }], strength: 0 };
}

/** Where the same thing was bought more than once at one price, it is taken to be the latest that came back. */
function clearFit(fits: Fit[], refund: Document): Fit | undefined {
  const strongest = Math.max(1, ...fits.map((fit) => fit.strength));
  const best = fits.filter((fit) => fit.strength === strongest);
  const sameYear = best.filter(({ purchase }) => purchase.fy === refund.fy);
  const [latest, ...others] = sameYear.length ? sameYear : best;
  const priceOf = ({ purchase, parts }: Fit) =>
    parts.map(
      ({ lineItemId }) => purchase.lineItems.find(({ id }) => id === lineItemId)?.amountCents ?? purchase.totalCents,
    );
  const isSameBuy = (other: Fit) => strongest === 3 && latest && priceOf(other).join() === priceOf(latest).join();
  return others.every(isSameBuy) ? latest : undefined;
}

const knownKeys = new WeakMap<Document, string[]>();

function sellerKeys(document: Document): string[] {
  const keys =
    knownKeys.get(document) ?? [document.abn, merchantKeyOf(document.merchant)].filter((key) => key !== null);
  knownKeys.set(document, keys);
  return keys;
}

const byDate = (a: Document, b: Document) =>
  compareText(effectiveDate(a), effectiveDate(b)) || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

/** Takes documents with no copies among them. `refunds` is by the purchase's id. */
export function matchRefunds(documents: readonly Document[]) {
  const matches: RefundMatch[] = [];
  const refunds = new Map<string, Refund[]>();
  const returns = documents.filter((one) => one.isRefund && isClaimable(one) && one.refundOf !== "none");
  if (!returns.length) return { matches, refunds };

  const purchases = documents.filter((one) => isPurchase(one) && !one.locked);
  const bySeller = new Map<string, Document[]>(returns.flatMap(sellerKeys).map((key) => [key, []]));
  for (const purchase of purchases) for (const key of sellerKeys(purchase)) bySeller.get(key)?.push(purchase);

  for (const refund of returns.sort(byDate)) {
    // The server has taken it off a purchase that this user cannot open.
    const stub = refund.refundOf && documents.find(({ id, locked }) => locked && id === refund.refundOf);
    if (stub) {
      matches.push({ refund, purchase: stub, candidates: [] });
      continue;
    }
    const fromSeller = new Set(sellerKeys(refund).flatMap((key) => bySeller.get(key) ?? []));
    const candidates = [...fromSeller].filter((one) => effectiveDate(one) <= effectiveDate(refund));
    candidates.sort(byDate).reverse();
    const returned = returnedLines(refund);
    const fitTo = (purchase: Document) => fitOf(refund, returned, purchase, refunds.get(purchase.id) ?? []);
    const chosen = refund.refundOf ? purchases.find(({ id }) => id === refund.refundOf) : undefined;
    const fit = chosen ? fitTo(chosen) : refund.totalCents ? clearFit(candidates.map(fitTo), refund) : undefined;
    matches.push({ refund, purchase: fit?.purchase ?? null, candidates });
    if (!fit) continue;

    // A year that may have been lodged changes only when the user says so.
    const fromFy = chosen ? 0 : refund.fy;
    const parts = fit.parts.map((part) => ({ ...part, documentId: refund.id, fromFy }));
    refunds.set(fit.purchase.id, [...(refunds.get(fit.purchase.id) ?? []), ...parts]);
  }
  return { matches, refunds };
}
