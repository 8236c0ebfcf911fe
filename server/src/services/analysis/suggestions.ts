// Keeps a document's pending suggestions in step with its fields and its owner's occupation.
import { randomUUID } from "node:crypto";
import {
  completeDeduction,
  type Deduction,
  isClaimable,
  usersOwn,
  linesOf,
  priceDocument,
  withoutSpentSuggestions,
} from "@tax-receipts/core";
import { and, desc, eq, ne } from "drizzle-orm";
import { documents } from "../../db/schema/documents";
import type { Db } from "../../db/types";
import { suggestDeductions } from "../deductions/suggest";
import { thingsIn } from "../deductions/things";
import type { Purchase, Suggestion, Taxpayer } from "../deductions/types";
import { hasDeduction, type StoredDocument } from "../documents/stored-document";

const REMEMBERED_RECEIPTS = 20;

async function pastChoices(db: Db, { userId, id, merchantKey }: StoredDocument): Promise<Deduction[]> {
  if (!merchantKey) return [];
  const sameShop = and(eq(documents.userId, userId), eq(documents.merchantKey, merchantKey), ne(documents.id, id));
  const earlier = await db
    .select({ deductions: documents.deductions })
    .from(documents)
    .where(and(sameShop, hasDeduction({ userDecision: "accepted" })))
    .orderBy(desc(documents.revision))
    .limit(REMEMBERED_RECEIPTS);
  return earlier.flatMap(({ deductions }) => deductions).filter(({ userDecision }) => userDecision === "accepted");
}

export async function purchaseOf(db: Db, document: StoredDocument, taxpayer: Taxpayer): Promise<Purchase> {
  return {
    document: priceDocument({ ...document, deductions: usersOwn(document) }),
    text: document.rawText ?? "",
    taxpayer,
    habits: (await pastChoices(db, document)).flatMap(({ itemKinds, ...choice }) =>
      itemKinds.map((itemKind) => ({
        ...choice,
        kind: "habit",
        seller: "",
        itemKind,
        deductionId: choice.id,
        userDecision: "accepted",
      })),
    ),
  };
}

/** A suggestion that differs in these gets a new id, so that a late Accept never lands on one that nobody saw. */
const substance = (suggestion: Suggestion) =>
  [suggestion.category, suggestion.workUsePct, suggestion.basis.kind, linesOf(suggestion)].join();

/** Replaces the suggestions that the user has not touched. One that says the same as before keeps its id. */
export function withSuggestions(document: StoredDocument, suggestions: Suggestion[]): StoredDocument {
  const own = usersOwn(document);
  const replaced = document.deductions.filter((deduction) => !deduction.carried && !own.includes(deduction));
  const ids = new Map(replaced.map((deduction) => [substance(deduction), deduction.id]));
  const suggested = suggestions.map((suggestion) =>
    completeDeduction({ ...suggestion, id: ids.get(substance(suggestion)) ?? randomUUID(), documentId: document.id }),
  );
  const things = thingsIn(document, document.rawText ?? "");
  const priced = priceDocument({ ...document, things, deductions: [...own, ...suggested] });
  return { ...document, ...withoutSpentSuggestions(priced) };
}

/** Suggests again by the rules. A document of which nothing is known yet gets no suggestion. */
export async function suggestAgain(db: Db, document: StoredDocument, taxpayer: Taxpayer): Promise<StoredDocument> {
  const isKnown = document.rawText !== null || document.totalCents !== null;
  return withSuggestions(
    document,
    isKnown && isClaimable(document) ? suggestDeductions(await purchaseOf(db, document, taxpayer)) : [],
  );
}
