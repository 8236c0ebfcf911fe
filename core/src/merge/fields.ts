// Merges an edit of a document with what another device has done to it.
import { editDocument } from "../claims/changes";
import { isClaimable, isPurchase } from "../claims/permissions";
import type { Conflict, Document, DocumentEdit, DocumentKind } from "../schemas/document";
import type { Seen } from "../schemas/seen";
import { keysOf, newConflict, unseenClaims, withConflicts } from "./conflicts";
import { mergeLines } from "./lines";

type FieldConflict = Extract<Conflict, { kind: "field" }>;
type Field = FieldConflict["field"];
type Value = FieldConflict["value"];

/** Of the values in dispute, the least risky is kept. Among equals, that is the one that was there. */
function riskOf(field: Field, value: Value): number {
  if (field === "totalCents") return typeof value === "number" ? value : Number.MAX_SAFE_INTEGER;
  return field === "kind" && isClaimable({ kind: value as DocumentKind }) ? 1 : 0;
}

const isAbout = (field: Field, conflict: Conflict): conflict is FieldConflict =>
  conflict.kind === "field" && conflict.field === field;

/** Every value that the field has been given and that this edit did not knowingly replace, the one to keep first. */
function valuesInPlay(document: Document, field: Field, mine: Value, seen: Seen): Value[] {
  const held = document.editedFields.includes(field) ? [document[field]] : [];
  const disputed = document.conflicts
    .filter((conflict) => isAbout(field, conflict))
    .filter(({ id }) => !seen.conflictIds.includes(id));
  const rivals = [...held, ...disputed.map(({ value }) => value)].filter((value) => value !== seen.fields?.[field]);
  return [...new Set([...rivals, mine])].sort((a, b) => riskOf(field, a) - riskOf(field, b));
}

/** Like `editDocument`. Where both devices changed one thing, it keeps the safer value and notes the other. */
export function mergeEdit(document: Document, edit: DocumentEdit, seen?: Seen): Document {
  if (!seen) return editDocument(document, edit);
  const { lineItems, ...fields } = edit;
  const safe: DocumentEdit = {};
  let conflicts = document.conflicts.filter(({ id }) => id !== seen.settles);

  for (const field of keysOf(fields)) {
    const [kept, ...others] = valuesInPlay(document, field, fields[field] ?? null, seen);
    Object.assign(safe, { [field]: kept });
    conflicts = conflicts.filter((conflict) => !isAbout(field, conflict));
    conflicts.push(...others.map((value) => newConflict(document, { kind: "field", field, value })));
  }

  if (lineItems) {
    const merged = mergeLines(
      { ...document, conflicts },
      lineItems,
      seen.fields?.lineItems ?? document.lineItems,
      seen,
    );
    safe.lineItems = merged.lineItems;
    conflicts = [...conflicts.filter(({ kind }) => kind !== "line"), ...merged.conflicts];
  }

  const edited = editDocument(document, safe);
  const stopped = isPurchase(document) && !isPurchase(edited) ? unseenClaims(document, seen) : [];
  conflicts.push(...stopped.map((claim) => newConflict(document, { kind: "not-purchase", claim })));
  return withConflicts(edited, conflicts);
}
