// Answers about the user's own receipts and claims. Every claimed figure is the priced year's.
import {
  type Books,
  type Claim,
  effectiveDate,
  formatDate,
  formatMoney,
  formatMonth,
  fySpan,
  RETURN_LABELS,
  sumCents,
  totalsByCategory,
  type Year,
} from "@tax-receipts/core";
import { wordsOf } from "../../tax-data/words";
import type { Measure, RecordQuery } from "../understanding/record-query";
import { findItems } from "../understanding/lexicon";
import { named, type Purchase, purchasesIn, withinFilters, wordsFoundIn } from "./purchases";
import { type Reply, stated, unsure } from "./reply";

const MAX_NAMED = 4;
const MAX_LINKED = 10;
const MAX_NAME_LENGTH = 60;

interface Findings {
  query: RecordQuery;
  year: Year;
  /** Newest first. */
  purchases: Purchase[];
  claims: Claim[];
  /** The filters in words: " for “boots” in July 2026". */
  scope: string;
}

const plural = (count: number, noun: string) => `${count.toLocaleString("en-AU")} ${noun}${count === 1 ? "" : "s"}`;
const spentOn = (purchases: Purchase[]) => sumCents(purchases.map(({ cents }) => cents));
const claimedBy = (claims: Claim[]) => sumCents(claims.map(({ deductibleCents }) => deductibleCents));
const sellerOf = ({ document }: Purchase) => document.merchant?.slice(0, MAX_NAME_LENGTH) ?? "an unnamed seller";
const dateOf = ({ document }: Purchase) => formatDate(effectiveDate(document));

function described(purchase: Purchase): string {
  const [first, ...others] = purchase.items;
  const name = `${first?.name.slice(0, MAX_NAME_LENGTH) || "A purchase"}${others.length ? ` and ${plural(others.length, "other item")}` : ""}`;
  return `${name} from ${sellerOf(purchase)}, ${formatMoney(purchase.cents)}, on ${dateOf(purchase)}`;
}

function listed(purchases: Purchase[]): string {
  const more = purchases.length > MAX_NAMED ? [`and ${purchases.length - MAX_NAMED} more`] : [];
  return [...purchases.slice(0, MAX_NAMED).map(described), ...more].join("\n");
}

type Worded = [text: string, linked: Purchase[]];

const oneOf =
  (adjective: string, pick: (purchases: Purchase[]) => Purchase | undefined) =>
  ({ purchases, scope, query, year }: Findings): Worded => {
    const claimOn = ({ items }: Purchase) => {
      const ids = new Set(items.map(({ deduction }) => deduction?.id ?? ""));
      return claimedBy([...ids].flatMap((id) => year.byId.get(id) ?? []));
    };
    const priced = query.isAcceptedOnly
      ? purchases.map((purchase) => ({ ...purchase, cents: claimOn(purchase) }))
      : purchases;
    const picked = pick(priced.filter(({ cents }) => cents > 0));
    if (!picked) return [`I found nothing above $0.00${scope}.`, []];
    return [
      `Your ${adjective} ${query.isAcceptedOnly ? "claim" : "purchase"}${scope} is ${described(picked)}.`,
      [picked],
    ];
  };

const topBy =
  (nameOf: (purchase: Purchase) => string, preposition: string) =>
  ({ purchases, scope }: Findings): Worded => {
    const totals = new Map<string, number>();
    for (const purchase of purchases)
      totals.set(nameOf(purchase), (totals.get(nameOf(purchase)) ?? 0) + purchase.cents);
    const [name] = [...totals].sort(([, a], [, b]) => b - a)[0] ?? [];
    const top = purchases.filter((purchase) => nameOf(purchase) === name);
    return [`You spent the most${scope} ${preposition} ${name}: ${formatMoney(spentOn(top))}.`, top];
  };

const byPrice = (purchases: Purchase[]) => purchases.toSorted((a, b) => a.cents - b.cents);

function labelLines(claims: Claim[]): string[] {
  return totalsByCategory(claims).map(
    ({ category, cents }) =>
      `${RETURN_LABELS[category].label} ${RETURN_LABELS[category].heading}: ${formatMoney(cents)}`,
  );
}

function claimed({ claims, purchases, scope, year }: Findings): Worded {
  const [only, another] = claims;
  const share =
    only && !another && only.workUsePct < 100 ? ` That is ${only.workUsePct}% of ${formatMoney(only.baseCents)}.` : "";
  const waiting = purchases.filter(({ document }) => year.toReview.documentIds.includes(document.id));
  const toReview = waiting.length
    ? [`Still to review: ${plural(waiting.length, "receipt")}, ${formatMoney(spentOn(waiting))} spent.`]
    : [];
  const total = `You have claimed ${formatMoney(claimedBy(claims))}${scope}, counting accepted deductions only.${share}`;
  return [[total, ...labelLines(claims), ...toReview].join("\n"), purchases];
}

function spent({ purchases, claims, scope }: Findings): Worded {
  const total = `You have spent ${formatMoney(spentOn(purchases))}${scope}, on ${plural(purchases.length, "receipt")}`;
  return [`${total}, and claimed ${formatMoney(claimedBy(claims))}.\n${listed(purchases)}`, purchases];
}

const MEASURED: Record<Measure, (findings: Findings) => Worded> = {
  claimed,
  spent,
  list: ({ purchases, scope }) => [
    `You have ${plural(purchases.length, "receipt")}${scope}, totalling ${formatMoney(spentOn(purchases))}.\n${listed(purchases)}`,
    purchases,
  ],
  count: ({ purchases, scope, query }) => [
    `You have ${plural(purchases.length, query.isAcceptedOnly ? "claimed receipt" : "receipt")}${scope}, totalling ${formatMoney(spentOn(purchases))}.`,
    purchases,
  ],
  biggest: oneOf("biggest", (purchases) => byPrice(purchases).at(-1)),
  smallest: oneOf("smallest", (purchases) => byPrice(purchases)[0]),
  latest: oneOf("latest", (purchases) => purchases[0]),
  earliest: oneOf("earliest", (purchases) => purchases.at(-1)),
  topSeller: topBy(sellerOf, "at"),
  topMonth: topBy(({ document }) => formatMonth(effectiveDate(document)), "in"),
  topLabel: ({ claims, scope }) => {
    const top = totalsByCategory(claims).sort((a, b) => b.cents - a.cents)[0];
    const [line = "none yet"] = labelLines(claims.filter(({ category }) => category === top?.category));
    return [`Your biggest label${scope} is ${line}.`, []];
  },
  standard: ({ year: { standard, fy } }) => {
    if (standard.cents === null) return [`There is no standard deduction for ${fySpan(fy)}.`, []];
    const gap = formatMoney(Math.abs(standard.cents - standard.coveredCents));
    const side = standard.coveredCents > standard.cents ? "over" : "short of";
    return [
      `Your accepted work expenses are ${formatMoney(standard.coveredCents)}, which is ${gap} ${side} the ${formatMoney(standard.cents)} standard deduction.`,
      [],
    ];
  },
  average: ({ purchases, scope }) => [
    `Your average receipt${scope} is ${formatMoney(Math.round(spentOn(purchases) / purchases.length))}.`,
    purchases,
  ],
  gst: ({ purchases, scope }) => {
    const cents = sumCents(purchases.map(({ document }) => (document.isRefund ? -1 : 1) * (document.gstCents ?? 0)));
    return [
      `Your receipts${scope} show ${formatMoney(cents)} of GST. Those that state none are not counted.`,
      purchases,
    ];
  },
  distance: ({ year }) => {
    const km = year.vehicles.reduce((sum, vehicle) => sum + vehicle.km, 0);
    return [`You have recorded ${km.toLocaleString("en-AU")} km of work trips for ${fySpan(year.fy)}.`, []];
  },
  hours: ({ year }) => [
    `You have recorded ${plural(year.home.hours, "hour")} worked from home for ${fySpan(year.fy)}.`,
    [],
  ],
};

function waiting({ purchases, scope }: Findings): Worded {
  if (!purchases.length) return [`Nothing is left to review${scope}.`, []];
  return [
    `You have ${plural(purchases.length, "receipt")} to review${scope}, totalling ${formatMoney(spentOn(purchases))}.\n${listed(purchases)}`,
    purchases,
  ];
}

function scopeOf({ category, months, range, fy }: RecordQuery, words: string[]): string {
  const [from, to] = (months ?? []).map((month) => formatMonth(`${month}-01`));
  const [least = 0, most = Infinity] = range ?? [];
  return [
    words.length > 0 && ` matching “${words.join(" ")}”`,
    category && ` at ${RETURN_LABELS[category].label}`,
    range && (least ? ` over ${formatMoney(least - 1)}` : ` under ${formatMoney(most + 1)}`),
    from ? (from === to ? ` in ${from}` : ` from ${from} to ${to}`) : ` for ${fySpan(fy)}`,
  ]
    .filter(Boolean)
    .join("");
}

/** A claim from a diary, or from an earlier year's equipment, has no receipt in this year. */
function claimsAmong(purchases: Purchase[], query: RecordQuery, words: string[], year: Year): Claim[] {
  const lodged = year.claims.filter(
    ({ category, forBusiness }) => !forBusiness && category === (query.category ?? category),
  );
  if (!words.length && !query.months && !query.range) return lodged;
  const ids = new Set(purchases.flatMap(({ items }) => items.map(({ deduction }) => deduction?.id)));
  const isNamed = ({ label, document }: Claim) =>
    document?.fy !== year.fy &&
    !query.months &&
    words.length > 0 &&
    words.every((word) => wordsOf(label).includes(word));
  return lodged.filter((claim) => ids.has(claim.id) || isNamed(claim));
}

/** A word that no receipt has is either what is sought, or only a manner of speaking. */
function soughtAmong(words: string[], known: string[], text: string): string[] {
  const all = wordsOf(text);
  const follows = (word: string, before: RegExp) =>
    all.some((one, at) => one === word && before.test(all[at - 1] ?? ""));
  const isSought = (word: string) =>
    follows(word, /^(?:at|from)$/) ||
    findItems(word).length > 0 ||
    (!known.length && follows(word, /^(?:on|for|any|an?|my|the|with|pay)$/));
  return words.filter((word) => known.includes(word) || isSought(word));
}

export function onRecords(query: RecordQuery, text: string, { books, year }: { books: Books; year: Year }): Reply {
  const all = purchasesIn(books, year);
  const known = wordsFoundIn(all, query.words);
  const words = soughtAmong(query.words, known, text);
  const hasFilter = query.category ?? query.months ?? query.isWaiting;
  const needsNoReceipt = query.measure === "distance" || query.measure === "hours" || query.measure === "standard";
  const meansEither = /. (?:and|or) (?!donations|laundry)./.test(text);
  const isUnclear = words.length ? meansEither && query.category : query.words.length && !hasFilter && !needsNoReceipt;
  if (isUnclear) {
    return unsure("I'm not sure which of your receipts you mean. Can you name one seller, item, month or label?");
  }

  const { found: purchases, isAlike } = named(withinFilters(all, query, year), words, meansEither && known.length > 1);
  const claims = claimsAmong(purchases, query, words, year);
  const typed = words.map((word) => text.match(/[\p{L}\d]+/gu)?.find((one) => wordsOf(one)[0] === word) ?? word);
  const scope = scopeOf(query, isAlike && purchases.length ? [] : typed);
  const findings = { query, year, purchases, claims, scope };
  const isOnlyClaimed = !purchases.length && (claims.length > 0 || (query.measure === "claimed" && !words.length));
  if (!purchases.length && !isOnlyClaimed && !needsNoReceipt && !query.isWaiting)
    return stated(`I found no receipts${scope}.`);

  const measure = isOnlyClaimed && !needsNoReceipt ? "claimed" : query.measure;
  const [answer, linked] = query.isWaiting ? waiting(findings) : MEASURED[measure](findings);
  const caveat =
    isAlike && purchases.length && !needsNoReceipt
      ? `No receipt says “${typed.join(" ")}”, so this counts things of the same kind. `
      : "";
  const receipts = linked.slice(0, MAX_LINKED).map((purchase) => ({
    documentId: purchase.document.id,
    title: sellerOf(purchase),
    detail: `${formatMoney(purchase.cents)} · ${dateOf(purchase)}`,
  }));
  return { ...stated(caveat + answer), receipts };
}
