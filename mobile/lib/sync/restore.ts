// What to send again after the server's database was restored from a backup.
import {
  blankDocument,
  choicesIn,
  type Document,
  type FieldName,
  fieldNameSchema,
  isClaim,
  isSame,
  isUsersOwn,
  recordFieldsSchema,
  seenIn,
  type TaxRecord,
} from "@tax-receipts/core";
import { isDeleted, waitsTo } from "./document-entry";
import { withChange } from "./record-entry";
import type { Change, DocumentEntry, RecordChange, RecordEntry, Run } from "./types";

type Copy = { revision: number };

/** Whether the server may have forgotten what it vouched for in an earlier run. `theirs` is its copy, if it has one. */
function isWoundBack(vouched: Run | null, mine: Copy, theirs: Copy | null, run: Run): boolean {
  if (!vouched) return false;
  // It was confirmed before the first sync, whose page may well be older than it.
  if (!vouched.epoch) return !theirs;
  if (vouched.epoch !== run.epoch) return true;
  // A new tier or year also starts a run. So does a database that was wound back without a new epoch.
  return vouched.number !== run.number && (!theirs || theirs.revision < mine.revision);
}

export const mayBeForgotten = (entry: DocumentEntry, theirs: Document | null, run: Run) =>
  !isDeleted(entry) && !theirs?.deleted && isWoundBack(entry.run, entry.document, theirs, run);

/**
 * With no file left to read again, what was read from it is worth as much as what was typed. So is the total under a
 * claim, which the server would refuse until it has one.
 */
function fieldsToKeep(mine: Document, theirs: Document | null, fileSurvives: boolean): FieldName[] {
  const needsTotal = mine.deductions.some(isClaim) && (theirs?.totalCents ?? null) === null;
  const isSureReading = (name: FieldName) => mine.status === "analysed" && !mine.doubtfulFields.includes(name);
  const isWanted = (name: FieldName) => !fileSurvives || (name === "totalCents" && needsTotal);
  return fieldNameSchema.options.filter(
    (name) => mine.editedFields.includes(name) || (isSureReading(name) && isWanted(name)),
  );
}

function editsLacking(mine: Document, theirs: Document | null, fileSurvives: boolean): Change[] {
  // What someone has set since the restore stands. What the backup held gives way.
  const theirsIsNewer = theirs !== null && theirs.updatedAt > mine.updatedAt;
  const names = fieldsToKeep(mine, theirs, fileSurvives).filter(
    (name) => !theirs?.editedFields.includes(name) || (!theirsIsNewer && !isSame(mine[name], theirs[name])),
  );
  const decisions = mine.deductions.filter(isUsersOwn).filter((deduction) => {
    const known = theirs?.deductions.find(({ id }) => id === deduction.id);
    return !known || !isUsersOwn(known) || (!theirsIsNewer && !isSame(choicesIn(deduction), choicesIn(known)));
  });

  const changes = decisions.map((result): Change => ({ kind: "editDeduction", edit: choicesIn(result), result }));
  // A stub's empty fields are not the user's.
  if (mine.locked || !names.length) return changes;
  const edit = Object.fromEntries(names.map((name) => [name, mine[name]]));
  return [{ kind: "edit", edit, seen: seenIn(theirs ?? blankDocument(mine), { edit }) }, ...changes];
}

/** Joins an entry to the restored database. `theirs` is null when the backup does not have the document. */
export function rejoin(entry: DocumentEntry, theirs: Document | null, run: Run, holdsFile: boolean): DocumentEntry {
  const serverHasFile = Boolean(theirs?.sha256);
  const changes = [...editsLacking(entry.document, theirs, serverHasFile || holdsFile), ...entry.changes];
  const wasUploaded = entry.document.sha256 !== null;
  // The file goes ahead of the edits, so that none that is refused can keep it back.
  if (!serverHasFile && wasUploaded && !waitsTo(entry, "upload")) changes.unshift({ kind: "upload" });
  if (!theirs) changes.unshift({ kind: "create" });
  return { document: theirs ?? { ...entry.document, revision: 0, sha256: null, status: "queued" }, run, changes };
}

function recordChangeLacking({ record: mine, change }: RecordEntry, theirs: TaxRecord | null): RecordChange | null {
  // What someone has saved since the restore stands.
  if (theirs && (theirs.deleted || (!change && theirs.updatedAt >= mine.updatedAt))) return null;
  if (mine.deleted || change?.kind === "delete") return { kind: "delete" };
  const shown = withChange({ record: mine, run: null, change });
  // This phone holds nothing of a record in a locked year.
  const fields = recordFieldsSchema.safeParse(shown).data;
  return fields ? { kind: "save", input: { ...fields, id: mine.id } } : change;
}

/** Joins a record to the restored database. Null when the server cannot have forgotten it. */
export function rejoinRecord(entry: RecordEntry, theirs: TaxRecord | null, run: Run): RecordEntry | null {
  if (!isWoundBack(entry.run, entry.record, theirs, run)) return null;
  return { record: theirs ?? { ...entry.record, revision: 0 }, run, change: recordChangeLacking(entry, theirs) };
}
