// A year's receipts, item by item, and the search of them.
import {
  type Books,
  type Deduction,
  type Document,
  directDeductions,
  effectiveDate,
  isClaimable,
  isItem,
  netLines,
  ownersOf,
  sumCents,
  type Year,
} from "@tax-receipts/core";
import { wordsOf } from "../../tax-data/words";
import type { RecordQuery } from "../understanding/record-query";
import { findItems } from "../understanding/lexicon";

export interface Item {
  name: string;
  cents: number;
  deduction: Deduction | undefined;
  /** Its id in the vocabulary of things bought. */
  kind: string | undefined;
}

/** A receipt, or those of its items that a search found. */
export interface Purchase {
  document: Document;
  items: Item[];
  /** Negative for a refund. */
  cents: number;
}

function purchaseOf(document: Document): Purchase {
  const sign = document.isRefund ? -1 : 1;
  const cents = sign * (document.totalCents ?? 0);
  const kindOf = (lineId: string | null) => document.things?.find(({ lineItemId }) => lineItemId === lineId)?.kind;
  const lines = document.foreign ? [] : document.lineItems.filter(isItem);
  if (!lines.length) {
    const [deduction] = directDeductions(document);
    return { document, cents, items: [{ name: deduction?.label ?? "", cents, deduction, kind: kindOf(null) }] };
  }
  const owners = ownersOf(document);
  const { amounts } = netLines(document.lineItems);
  const items = lines.map(({ id, description, amountCents }) => ({
    name: description,
    cents: sign * (amounts.get(id) ?? amountCents),
    deduction: owners.get(id),
    kind: kindOf(id),
  }));
  return { document, cents, items };
}

const purchasesByYear = new WeakMap<Year, Purchase[]>();

/** Newest first, without quotes, payslips and second copies. */
export function purchasesIn(books: Books, year: Year): Purchase[] {
  const counts = (document: Document) =>
    document.fy === year.fy && isClaimable(document) && (!document.duplicateOf || document.isSecondPurchase);
  const newestFirst = (a: Document, b: Document) => (effectiveDate(a) < effectiveDate(b) ? 1 : -1);
  const purchases = purchasesByYear.get(year) ?? books.documents.filter(counts).sort(newestFirst).map(purchaseOf);
  purchasesByYear.set(year, purchases);
  return purchases;
}

function narrowed(purchases: Purchase[], keeps: (item: Item, document: Document) => boolean): Purchase[] {
  return purchases.flatMap((purchase) => {
    const items = purchase.items.filter((item) => keeps(item, purchase.document));
    if (items.length === purchase.items.length) return purchase;
    return items.length ? { ...purchase, items, cents: sumCents(items.map(({ cents }) => cents)) } : [];
  });
}

const wordsByItem = new WeakMap<Item, string>();

/** Each word, and each pair run together, since people type "hifi" for "Hi-Fi". */
function searchableWords(text: string): string {
  const words = wordsOf(text);
  const pairs = words.slice(1).map((word, at) => words[at] + word);
  return ` ${[...words, ...pairs].join(" ")} `;
}

/** A search word may be the start of a longer one, as "office" is of "Officeworks". */
function mentions(item: Item, { merchant }: Document, word: string): boolean {
  const words = wordsByItem.get(item) ?? searchableWords(`${item.name} ${merchant ?? ""}`);
  wordsByItem.set(item, words);
  return words.includes(word.length > 3 ? ` ${word}` : ` ${word} `);
}

export function withinFilters(purchases: Purchase[], query: RecordQuery, year: Year): Purchase[] {
  const { months, range, category, isWaiting, isAcceptedOnly } = query;
  const waiting = new Set(year.toReview.documentIds);
  const inRange = <Value>(value: Value, bounds?: [Value, Value]) =>
    !bounds || (value >= bounds[0] && value <= bounds[1]);
  const receipts = purchases.filter(
    ({ document, cents }) =>
      inRange(effectiveDate(document).slice(0, 7), months) &&
      inRange(cents, range) &&
      (!isWaiting || waiting.has(document.id)),
  );
  return narrowed(
    receipts,
    ({ deduction }) =>
      (!category || deduction?.category === category) && (!isAcceptedOnly || deduction?.userDecision === "accepted"),
  );
}

/** `isAlike` when nothing has the words, and the purchases are only of the same kind: fuel, for "petrol". */
export function named(
  purchases: Purchase[],
  words: string[],
  meansEither: boolean,
): { found: Purchase[]; isAlike: boolean } {
  if (!words.length) return { found: purchases, isAlike: false };
  const hasWords = (item: Item, document: Document) =>
    words[meansEither ? "some" : "every"]((word) => mentions(item, document, word));
  const found = narrowed(purchases, hasWords);
  if (found.length) return { found, isAlike: false };
  const kinds = findItems(words.join(" ")).map(({ id }) => id);
  return { found: narrowed(purchases, ({ kind }) => kinds.includes(kind ?? "")), isAlike: true };
}

/** Those of the words that some receipt has. */
export const wordsFoundIn = (purchases: Purchase[], words: string[]) =>
  words.filter((word) => purchases.some(({ items, document }) => items.some((item) => mentions(item, document, word))));
