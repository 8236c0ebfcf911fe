// Keeps a document's pending suggestions in step with its fields and its owner's occupation.
import { randomUUID } from "node:crypto";
import {
  bindTypedAmounts,
  choicesFor,
  completeDeduction,
  habitId,
  isClaimable,
  isTypedAmount,
  linesOf,
  priceDocument,
  recordsOfKind,
  separateAssets,
  type Thing,
  usersOwn,
  withoutOverlaps,
  withoutSpentSuggestions,
  yearRecordId,
} from "@tax-receipts/core";
import type { Db } from "../../db/types";
import { suggestDeductions } from "../deductions/suggest";
import { identifiedLines, thingOf, thingsIn } from "../deductions/things";
import type { Purchase, Suggestion, Taxpayer } from "../deductions/types";
import type { StoredDocument } from "../documents/stored-document";
import { liveRecords, withIds } from "../records/stored-record";

/** A purchase is judged for the occupations of its own year, starting from the user's habits with its seller. */
export async function purchaseOf(db: Db, stored: StoredDocument, taxpayer: Taxpayer): Promise<Purchase> {
  const text = stored.rawText ?? "";
  const lines = identifiedLines(stored, text);
  const document = priceDocument({ ...stored, things: lines.map(thingOf), deductions: usersOwn(stored) });
  const { merchant, things, fy } = document;
  const habitIds = merchant ? [...new Set(things?.map(({ kind }) => kind))].map((kind) => habitId(merchant, kind)) : [];
  const records = await liveRecords(db, stored.userId, withIds([yearRecordId(fy), ...habitIds]));
  return {
    document,
    text,
    lines,
    taxpayer: { ...taxpayer, ...choicesFor(records, fy).work },
    habits: recordsOfKind(records, "habit"),
  };
}

/** A suggestion that differs in these gets a new id, so that a late Accept never lands on one that nobody saw. */
const substance = (suggestion: Suggestion) =>
  [suggestion.category, suggestion.workUsePct, suggestion.basis.kind, linesOf(suggestion)].join();

/** Replaces the suggestions that the user has not touched. One that says the same as before keeps its id. */
export function withSuggestions(
  document: StoredDocument,
  suggestions: Suggestion[],
  things: Thing[] | null = thingsIn(document, document.rawText ?? ""),
): StoredDocument {
  const own = usersOwn(document);
  const replaced = document.deductions.filter((deduction) => !deduction.carried && !own.includes(deduction));
  const ids = new Map(replaced.map((deduction) => [substance(deduction), deduction.id]));
  const suggested = suggestions.map((suggestion) =>
    completeDeduction({ ...suggestion, id: ids.get(substance(suggestion)) ?? randomUUID(), documentId: document.id }),
  );
  const priced = priceDocument({ ...document, things, deductions: [...own, ...suggested] });
  const bound = separateAssets(bindTypedAmounts(priced));
  return { ...document, ...withoutSpentSuggestions(withoutOverlaps(bound, bound.deductions.filter(isTypedAmount))) };
}

/** Suggests again by the rules. A document of which nothing is known yet gets no suggestion. */
export async function suggestAgain(db: Db, document: StoredDocument, taxpayer: Taxpayer): Promise<StoredDocument> {
  const isKnown = document.rawText !== null || document.totalCents !== null;
  if (!isKnown || !isClaimable(document)) return withSuggestions(document, []);
  const purchase = await purchaseOf(db, document, taxpayer);
  return withSuggestions(document, suggestDeductions(purchase), purchase.document.things);
}
