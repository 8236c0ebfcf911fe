// Sorts what waits for the user into groups that one answer can settle.
import { hasUnsureFigures } from "../claims/standing";
import { canAccept, isPurchase } from "../claims/permissions";
import { merchantKeyOf } from "../merchant-key";
import { openConflicts } from "../merge/conflicts";
import type { Deduction } from "../schemas/deduction";
import type { Document } from "../schemas/document";
import { linkBooks } from "../year/links";
import type { Books, Claim, Year } from "../year/types";

export interface Suggested {
  document: Document;
  deduction: Deduction;
  /** What the year would make of it. Something private has none. */
  claim: Claim | undefined;
}

/** `unknown` is what we could not place. `careful` must be opened one by one. The rest name their question. */
export const GROUP_KINDS = [
  "sure",
  "likely",
  "vehicle",
  "work-use",
  "work-trip",
  "work-purpose",
  "unknown",
  "private",
  "careful",
] as const;
export type GroupKind = (typeof GROUP_KINDS)[number];

export interface WaitingGroup {
  key: string;
  kind: GroupKind;
  members: Suggested[];
}

/** No batch may take a doubtful total, a possible duplicate or a foreign amount. */
export function needsCare(books: Books, document: Document): boolean {
  const isOdd = hasUnsureFigures(document) || document.foreign !== null || !canAccept(document);
  return isOdd || linkBooks(books).copies.has(document.id) || openConflicts(document).length > 0;
}

/** Its vehicle decides what it comes to, so it needs no share of its own. */
export const followsVehicle = ({ notes }: Claim) =>
  notes.some(({ code }) => ["vehicle-share", "km-method", "no-logbook", "which-vehicle"].includes(code));

/** A share that we only guessed is never accepted unasked. */
export function hasItsShare({ deduction: { question, editedByUser }, claim }: Suggested): boolean {
  return claim !== undefined && (followsVehicle(claim) || (claim.workUsePct > 0 && (!question || editedByUser)));
}

function kindOf(books: Books, { document, deduction, claim }: Suggested): GroupKind {
  const { confidence, question, workUsePct } = deduction;
  if (needsCare(books, document)) return "careful";
  if (!claim) return confidence === "low" ? "unknown" : "private";
  if (question) return question;
  if (confidence === "low" || workUsePct === 0) return "work-purpose";
  return confidence === "high" ? "sure" : "likely";
}

const sellerOf = ({ merchant, id }: Document) => merchantKeyOf(merchant) ?? id;

/** One share suits one seller's bills, or one kind of trip. Things that we do not know share nothing. */
function keyOf(kind: GroupKind, { document, deduction, claim }: Suggested): string {
  const itemKind = deduction.itemKinds[0] ?? deduction.id;
  if (kind === "vehicle") return `${kind} ${claim?.vehicle?.id}`;
  if (kind === "work-use") return `${kind} ${itemKind} ${sellerOf(document)}`;
  return kind === "work-trip" || kind === "work-purpose" ? `${kind} ${itemKind}` : kind;
}

function suggestionsIn({ documents }: Books, year: Year): Suggested[] {
  return documents.flatMap((document) => {
    const pending = document.deductions.filter(({ fy, userDecision }) => fy === year.fy && userDecision === "pending");
    const suggested = pending.map((deduction) => ({ document, deduction, claim: year.byId.get(deduction.id) }));
    // The private part of a mixed basket needs no answer, and nor does what the user has called private.
    const isAllPrivate = document.deductions.every(({ category }) => category === "none");
    const isAsked = ({ deduction: { category, confidence, editedByUser } }: Suggested) =>
      category !== "none" || (!editedByUser && (isAllPrivate || confidence === "low"));
    return isPurchase(document) && !document.deleted ? suggested.filter(isAsked) : [];
  });
}

export function waitingGroups(books: Books, year: Year): WaitingGroup[] {
  const groups = new Map<string, WaitingGroup>();
  for (const suggested of suggestionsIn(books, year)) {
    const kind = kindOf(books, suggested);
    const key = keyOf(kind, suggested);
    const group = groups.get(key) ?? { key, kind, members: [] };
    group.members.push(suggested);
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => GROUP_KINDS.indexOf(a.kind) - GROUP_KINDS.indexOf(b.kind));
}

/** The suggestions of its year that wait for the same kind of thing from the same seller. */
export function waitingLike(books: Books, year: Year, document: Document, { itemKinds }: Deduction): Suggested[] {
  const seller = sellerOf(document);
  const isAlike = ({ deduction }: Suggested) =>
    deduction.category !== "none" &&
    deduction.itemKinds.length > 0 &&
    deduction.itemKinds.every((kind) => itemKinds.includes(kind));
  const fromSeller = books.documents.filter((other) => other.id !== document.id && sellerOf(other) === seller);
  const waiting = suggestionsIn({ ...books, documents: fromSeller }, year).filter(isAlike);
  return waiting.filter((other) => !needsCare(books, other.document));
}
