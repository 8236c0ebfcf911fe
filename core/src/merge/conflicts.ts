import stableJson from "fast-json-stable-stringify";
import { v5 as derivedId } from "uuid";
import { isPurchase } from "../claims/permissions";
import { isClaim } from "../claims/standing";
import { type Deduction, type DeductionEdit, deductionEditSchema } from "../schemas/deduction";
import type { Conflict, Document, DocumentEdit } from "../schemas/document";
import type { Seen } from "../schemas/seen";

/** PostgreSQL reorders an object's keys. */
export const isSame = (a: unknown, b: unknown) => stableJson(a) === stableJson(b);

export const keysOf = <T extends object>(value: T) => Object.keys(value) as (keyof T)[];

export const pick = <T extends object, Key extends keyof T>(value: T, keys: Key[]) =>
  Object.fromEntries(keys.map((key) => [key, value[key]])) as Pick<T, Key>;

/** The edit that would make any deduction into this one. */
export const choicesIn = (deduction: Deduction): DeductionEdit => pick(deduction, deductionEditSchema.keyof().options);

/** What the user had before them when they changed these fields, or these choices of one deduction. */
export function seenIn(shown: Document, change: { edit?: DocumentEdit; choices?: DeductionEdit; id?: string } = {}) {
  const deduction = shown.deductions.find(({ id }) => id === change.id);
  const seen: Seen = {
    wasPurchase: isPurchase(shown),
    acceptedIds: shown.deductions.filter(isClaim).map(({ id }) => id),
    conflictIds: shown.conflicts.map(({ id }) => id),
  };
  if (change.edit) seen.fields = pick(shown, keysOf(change.edit));
  if (change.choices && deduction) seen.choices = pick(deduction, keysOf(change.choices));
  return seen;
}

/** The claims on the purchase itself that another device has accepted. */
export const unseenClaims = (document: Document, seen: Seen) =>
  document.deductions.filter((claim) => isClaim(claim) && !claim.carried && !seen.acceptedIds.includes(claim.id));

type WithoutId<T> = T extends unknown ? Omit<T, "id"> : never;

/** The phone and the server each work its id out, so a change that is sent twice raises one conflict. */
export const newConflict = (document: Document, contents: WithoutId<Conflict>): Conflict => ({
  ...contents,
  id: derivedId(stableJson(contents), document.id),
});

/** Whether its two sides still differ. */
function isOpen(document: Document, conflict: Conflict): boolean {
  const deductionOf = (deductionId: string) => document.deductions.find(({ id }) => id === deductionId);
  switch (conflict.kind) {
    case "field":
      return !isSame(document[conflict.field], conflict.value);
    case "line":
      return !isSame(document.lineItems.find(({ id }) => id === conflict.lineId) ?? null, conflict.line);
    case "decision": {
      const held = deductionOf(conflict.deductionId);
      return held !== undefined && !isSame(pick(held, keysOf(conflict.choices)), conflict.choices);
    }
    case "not-purchase":
    case "lines-gone":
    case "overlap": {
      const held = deductionOf(conflict.claim.id);
      return !isPurchase(document) || !held || !isSame(choicesIn(held), choicesIn(conflict.claim));
    }
  }
}

export const openConflicts = (document: Document) =>
  document.conflicts.filter((conflict) => isOpen(document, conflict));

/** A total that is in dispute is a doubtful one, so that nothing shows it as sure. */
export function withConflicts(document: Document, candidates: Conflict[]): Document {
  const distinct = [...new Map(candidates.map((conflict) => [conflict.id, conflict])).values()];
  const conflicts = openConflicts({ ...document, conflicts: distinct });
  const isTotalInDispute = conflicts.some((conflict) => conflict.kind === "field" && conflict.field === "totalCents");
  const doubtfulFields = isTotalInDispute
    ? [...new Set([...document.doubtfulFields, "totalCents" as const])]
    : document.doubtfulFields;
  return { ...document, conflicts, doubtfulFields };
}
