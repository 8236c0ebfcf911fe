// What to send again after the server's database was restored from a backup.
import {
  type Deduction,
  deductionEditSchema,
  type Document,
  type FieldName,
  fieldNameSchema,
  isUsersOwn,
} from "@tax-receipts/core";
import { isDeleted, waitsTo, withChanges } from "./entry";
import type { Change, Entry, Run } from "./types";

/** Whether the server may have forgotten something that it once confirmed. `theirs` is its copy, if it has one. */
export function mayBeForgotten(entry: Entry, theirs: Document | null, run: Run): boolean {
  if (!entry.run || isDeleted(entry) || theirs?.deleted) return false;
  if (entry.run.epoch !== run.epoch) return true;
  // A new tier or year also starts a run. So does a database that was wound back without a new epoch.
  return entry.run.number !== run.number && (!theirs || theirs.revision < entry.document.revision);
}

const differ = (a: unknown, b: unknown) => JSON.stringify(a) !== JSON.stringify(b);

const choicesIn = (deduction: Deduction) => deductionEditSchema.parse(deduction);

/** With no file left to read again, what was read from it is worth as much as what was typed. */
const fieldsToKeep = (mine: Document, fileSurvives: boolean): FieldName[] =>
  fieldNameSchema.options.filter(
    (name) =>
      mine.editedFields.includes(name) ||
      (!fileSurvives && mine.status === "analysed" && !mine.doubtfulFields.includes(name)),
  );

function editsLacking(mine: Document, theirs: Document | null, fileSurvives: boolean): Change[] {
  // What someone has set since the restore stands. What the backup held gives way.
  const theirsIsNewer = theirs !== null && theirs.updatedAt > mine.updatedAt;
  const names = fieldsToKeep(mine, fileSurvives).filter(
    (name) => !theirs?.editedFields.includes(name) || (!theirsIsNewer && differ(mine[name], theirs[name])),
  );
  const decisions = mine.deductions.filter(isUsersOwn).filter((deduction) => {
    const known = theirs?.deductions.find(({ id }) => id === deduction.id);
    return !known || !isUsersOwn(known) || (!theirsIsNewer && differ(choicesIn(deduction), choicesIn(known)));
  });

  const changes = decisions.map((result): Change => ({ kind: "editDeduction", edit: choicesIn(result), result }));
  // A stub's empty fields are not the user's.
  if (mine.locked || !names.length) return changes;
  return [{ kind: "edit", edit: Object.fromEntries(names.map((name) => [name, mine[name]])) }, ...changes];
}

/** Joins an entry to the restored database. `theirs` is null when the backup does not have the document. */
export function rejoin(entry: Entry, theirs: Document | null, run: Run, holdsFile: boolean): Entry {
  const serverHasFile = Boolean(theirs?.sha256);
  const changes = [...editsLacking(withChanges(entry), theirs, serverHasFile || holdsFile), ...entry.changes];
  if (!theirs) changes.unshift({ kind: "create" });
  const wasUploaded = entry.document.sha256 !== null;
  if (!serverHasFile && wasUploaded && !waitsTo(entry, "upload")) changes.push({ kind: "upload" });
  return { document: theirs ?? { ...entry.document, revision: 0, sha256: null, status: "queued" }, run, changes };
}
