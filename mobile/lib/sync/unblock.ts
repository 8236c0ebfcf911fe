// How later changes get past one that keeps failing. Each rule leaves the document as the user last saw it. No I/O.
import type { DocumentEdit } from "@tax-receipts/core";
import { isEdit } from "./document-entry";
import type { Change, DocumentEntry } from "./types";

type Edit = Extract<Change, { kind: "edit" }>;
type Decision = Extract<Change, { kind: "editDeduction" | "addDeduction" }>;

const fieldsSetBy = (changes: Change[]): DocumentEdit =>
  Object.assign({}, ...changes.map((change) => change.kind === "edit" && change.edit));

/** Edits need the document on the server, but not its file. */
const pastUpload = (upload: Change, later: Change[]): Change[] | null =>
  later.some(isEdit) ? [{ kind: "create" }, ...later, upload] : null;

/** A correction takes the place of the value that was refused. */
function pastEdit(head: Edit, later: Change[]): Change[] | null {
  const refused = head.edit;
  const corrections = Object.entries(fieldsSetBy(later)).filter(([name]) => name in refused);
  const edit = { ...refused, ...Object.fromEntries(corrections) };
  return JSON.stringify(edit) === JSON.stringify(refused) ? null : [{ ...head, edit }, ...later];
}

const deductionOf = (change: Decision) => (change.kind === "addDeduction" ? change.deduction : change.result);

/** A claim is refused while its receipt has no total in our dollars. Entering one, or taking the claim back, mends it. */
function pastClaim(claim: Decision, later: Change[]): Change[] | null {
  const { totalCents } = fieldsSetBy(later);
  if (typeof totalCents === "number") {
    const seen = later.find((change): change is Edit => change.kind === "edit" && "totalCents" in change.edit)?.seen;
    // The claim is copied because a new change is tried at once.
    return [{ kind: "edit", edit: { totalCents }, seen }, { ...claim }, ...later.flatMap(withoutTotal)];
  }

  const { id, userDecision } = deductionOf(claim);
  const isTakenBack = later.some(
    (change) => change.kind === "editDeduction" && change.result.id === id && change.result.userDecision !== "accepted",
  );
  return userDecision === "accepted" && isTakenBack ? [undecided(claim), ...later] : null;
}

function withoutTotal(change: Change): Change[] {
  if (change.kind !== "edit") return [change];
  const others = Object.entries(change.edit).filter(([name]) => name !== "totalCents");
  return others.length ? [{ ...change, edit: Object.fromEntries(others) }] : [];
}

function undecided(claim: Decision): Change {
  const pending = { userDecision: "pending" } as const;
  return claim.kind === "addDeduction"
    ? { ...claim, deduction: { ...claim.deduction, ...pending } }
    : { ...claim, edit: { ...claim.edit, ...pending }, result: { ...claim.result, ...pending } };
}

function past(head: Change, later: Change[]): Change[] | null {
  switch (head.kind) {
    case "upload":
      return pastUpload(head, later);
    case "edit":
      return pastEdit(head, later);
    case "editDeduction":
    case "addDeduction":
      return pastClaim(head, later);
    default:
      return null;
  }
}

/** For an entry whose first change is stuck. Gives the same entry unless a later change can pass or mend it. */
export function unblock(entry: DocumentEntry): DocumentEntry {
  const [head, ...later] = entry.changes;
  const changes = head && past(head, later);
  return changes ? { ...entry, changes } : entry;
}

const isDecision = (change: Change) => change.kind === "editDeduction" || change.kind === "addDeduction";

/** An upload is given up by deleting its receipt, and a deletion is final. */
export const isDiscardable = ({ kind }: Change) => kind !== "upload" && kind !== "create" && kind !== "delete";

/** Later decisions on a discarded claim go with it, since each would bring it back whole. */
export function discardChange(entry: DocumentEntry, discarded: Change): DocumentEntry {
  const isSameClaim = (change: Change) =>
    isDecision(change) && isDecision(discarded) && deductionOf(change).id === deductionOf(discarded).id;
  return { ...entry, changes: entry.changes.filter((change) => change !== discarded && !isSameClaim(change)) };
}
