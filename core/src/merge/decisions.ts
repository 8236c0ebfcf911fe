// Merges a decision on a deduction with what another device has decided on the same receipt.
import { completeDeduction } from "../claims/blank";
import { editDeduction, putDeduction } from "../claims/changes";
import { linesOf } from "../claims/lines";
import { isPurchase } from "../claims/permissions";
import { isUsersOwn } from "../claims/pricing";
import { isClaim } from "../claims/standing";
import type { Deduction, DeductionEdit, DeductionInput } from "../schemas/deduction";
import type { Conflict, Document } from "../schemas/document";
import type { Seen } from "../schemas/seen";
import { choicesIn, isSame, keysOf, newConflict, pick, unseenClaims, withConflicts } from "./conflicts";

const find = (document: Document, deductionId: string) => document.deductions.find(({ id }) => id === deductionId);

const holdsBack = (conflict: Conflict, deductionId: string): conflict is Extract<Conflict, { claim: Deduction }> =>
  "claim" in conflict && conflict.claim.id === deductionId;

/** The other device's claims that this one would cut into, or that may be for the same money. */
function rivalsOf(mine: Deduction, before: Document, after: Document, seen: Seen): Deduction[] {
  if (mine.carried) return [];
  const earlier = find(before, mine.id);
  const isNewClaim = isClaim(mine) && !(earlier && isClaim(earlier));
  return unseenClaims(before, seen).filter((rival) => {
    if (rival.id === mine.id) return false;
    const now = find(after, rival.id);
    if (!now || now.costCents < rival.costCents) return true;
    // A bare amount does not say which part of the receipt it is for.
    const mayBeSame = mine.basis.kind === "amount" || rival.basis.kind === "amount" || mine.costCents === 0;
    return isNewClaim && mayBeSame;
  });
}

/** Lines that a new reading has replaced are another matter: a decision outlives those. */
const lacksLinesOf = (claim: Deduction, { editedFields, lineItems }: Document) =>
  !claim.carried &&
  editedFields.includes("lineItems") &&
  linesOf(claim).some((lineId) => !lineItems.some(({ id }) => id === lineId));

/** Whether the change started from this version of the claim, or repeats it. */
const isVersionSeen = (version: Deduction, mine: Deduction, { choices }: Seen) =>
  isSame(choicesIn(version), choicesIn(mine)) ||
  (choices !== undefined && isSame(pick(version, keysOf(choices)), choices));

/** `after` is the document with the decision made. If the claim cannot safely stand, it waits in a conflict instead. */
function unlessClashing(before: Document, after: Document, wanted: Deduction, seen: Seen): Document {
  const claim = find(after, wanted.id) ?? wanted;
  // An earlier version that is held back gives way only to someone who had it before them.
  const isReplaced = (conflict: Conflict) =>
    holdsBack(conflict, claim.id) &&
    (seen.conflictIds.includes(conflict.id) || isVersionSeen(conflict.claim, claim, seen));
  const others = (document: Document) => document.conflicts.filter((conflict) => !isReplaced(conflict));
  const holdBack = (conflict: Conflict) => withConflicts(before, [...others(before), conflict]);

  if (isClaim(claim) && seen.wasPurchase && !isPurchase(before)) {
    return holdBack(newConflict(before, { kind: "not-purchase", claim }));
  }
  if (isClaim(claim) && lacksLinesOf(wanted, before)) {
    return holdBack(newConflict(before, { kind: "lines-gone", claim }));
  }
  const rivalIds = rivalsOf(claim, before, after, seen).map(({ id }) => id);
  if (rivalIds.length) return holdBack(newConflict(before, { kind: "overlap", claim, rivalIds }));
  // The claim now stands, so all that is left to ask about another version is whose choices are right.
  const asDecision = (conflict: Conflict) =>
    holdsBack(conflict, claim.id)
      ? newConflict(after, { kind: "decision", deductionId: claim.id, choices: choicesIn(conflict.claim) })
      : conflict;
  return withConflicts(after, others(after).map(asDecision));
}

const STAKES = { rejected: 0, pending: 1, accepted: 2 };

function claimsLess(mine: Deduction, held: Deduction): boolean {
  const difference = STAKES[mine.userDecision] - STAKES[held.userDecision];
  return difference === 0 ? mine.deductibleCents < held.deductibleCents : difference < 0;
}

/** An earlier dispute over these choices ends when the user has seen it, or has replaced their own side of it. */
function isAnswered(conflict: Conflict, deductionId: string, edit: DeductionEdit, seen: Seen): boolean {
  if (conflict.kind !== "decision" || conflict.deductionId !== deductionId) return false;
  const keys = keysOf(conflict.choices);
  if (seen.conflictIds.includes(conflict.id)) return keys.some((key) => key in edit);
  return isSame(pick(seen.choices ?? {}, keys), conflict.choices);
}

/** Like `editDeduction`. Where both devices made one choice differently, the one that claims less is kept. */
export function mergeDecision(document: Document, deductionId: string, edit: DeductionEdit, seen?: Seen): Document {
  const held = find(document, deductionId);
  if (!seen || !held) return editDeduction(document, deductionId, edit);

  // The user believes that their claim stands, so this is one more change to the claim that is held back.
  const heldBack = document.conflicts.find((conflict) => holdsBack(conflict, deductionId));
  if (heldBack && !isClaim(held) && seen.acceptedIds.includes(deductionId) && !edit.userDecision) {
    const amended = { ...heldBack.claim, ...edit };
    return unlessClashing(document, putDeduction(document, amended), amended, seen);
  }

  const conflicts = document.conflicts.filter((conflict) => !isAnswered(conflict, deductionId, edit, seen));
  const before = { ...document, conflicts };
  const after = editDeduction(before, deductionId, edit);
  const wanted = find(after, deductionId) ?? { ...held, ...edit };
  const keys = keysOf(edit);
  const isContested = (key: keyof DeductionEdit) =>
    !isSame(held[key], seen.choices?.[key]) && !isSame(held[key], edit[key]);
  if (!isUsersOwn(held) || !keys.some(isContested)) return unlessClashing(before, after, wanted, seen);

  const dispute = (choices: DeductionEdit) => newConflict(document, { kind: "decision", deductionId, choices });
  if (!claimsLess(wanted, held)) return withConflicts(before, [...conflicts, dispute(edit)]);
  const disputed = { ...after, conflicts: [...conflicts, dispute(pick(held, keys))] };
  return unlessClashing(before, disputed, wanted, seen);
}

/** Like `putDeduction`. A claim that may repeat another device's is held back until the user has compared them. */
export function mergeAddition(document: Document, input: DeductionInput, seen?: Seen): Document {
  if (!seen) return putDeduction(document, input);
  const held = find(document, input.id);
  // A repeat, whose first reply was lost. The deduction may have been changed since.
  if (held && isUsersOwn(held)) return document;
  return unlessClashing(document, putDeduction(document, input), completeDeduction(input), seen);
}
