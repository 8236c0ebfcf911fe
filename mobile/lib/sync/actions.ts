import {
  type DeductionEdit,
  deductionEditSchema,
  type DeductionInput,
  deductionInputSchema,
  type Document,
  type DocumentEdit,
  documentEditSchema,
  editDeduction,
  inspectFile,
  type NewDocument,
  newDocumentSchema,
} from "@tax-receipts/core";
import type { Entries } from "./entries";
import { isDeleted, newEntry, withChanges } from "./entry";
import { originalName } from "./layout";
import type { Clock, Files } from "./ports";
import { Refusal } from "./refusal";
import type { Change, Entry } from "./types";
import { unblock } from "./unblock";

export interface Capture {
  /** Bytes, or the URI of a temporary file. */
  file: string | Uint8Array;
  source: NewDocument["source"];
  fileName?: string | null;
  /** Adding the same id again changes nothing. */
  id: string;
}

interface Needs {
  userId: string;
  entries: Entries;
  files: Files;
  clock: Clock;
  isStuck(change: Change): boolean;
  onFileAdded(bytes: number): void;
  onSaved(): void;
}

const withoutUndefined = <T extends object>(value: T) =>
  Object.fromEntries(Object.entries(value).filter(([, field]) => field !== undefined)) as T;

const queued = (entry: Entry, change: Change): Entry => ({ ...entry, changes: [...entry.changes, change] });

/** What a user can do. Each action resolves once it is on disk, and none waits for the network. */
export function createActions({ userId, entries, files, clock, isStuck, onFileAdded, onSaved }: Needs) {
  const save = (work: () => Entry[]) => entries.update(work).then(onSaved);

  const change = (id: string, work: (entry: Entry, shown: Document) => Entry) =>
    save(() => {
      const entry = entries.get(id);
      if (!entry || isDeleted(entry)) throw new Refusal("document_gone");
      return [unblock(work(entry, withChanges(entry)), isStuck)];
    });

  const retryFailed = (candidates: () => (Entry | undefined)[]) =>
    save(() =>
      candidates().flatMap((entry) =>
        entry && !isDeleted(entry) && withChanges(entry).status === "failed" ? queued(entry, { kind: "analyse" }) : [],
      ),
    );

  return {
    async addDocument({ id, file, source, fileName }: Capture): Promise<string> {
      if (entries.get(id)) return id;
      const found = typeof file === "string" ? await files.head(file) : { head: file, size: file.length };
      if (!found) throw new Refusal("file_unreadable");
      const verdict = inspectFile(found.head, found.size);
      if ("refusal" in verdict) throw new Refusal(verdict.refusal);

      const createdAt = new Date(clock.now()).toISOString();
      const origin = newDocumentSchema.parse({ id, source, createdAt, fileName: fileName?.slice(0, 200), ...verdict });
      const name = originalName(userId, origin);
      // The file goes first. Should the app be killed here, the next start adopts it.
      await files.save(name, file);
      try {
        await save(() => [entries.get(origin.id) ?? newEntry(origin)]);
      } catch (error) {
        // The user hears that it failed and will try again, so it must not be adopted later.
        await files.remove(name);
        throw error;
      }
      onFileAdded(found.size);
      return origin.id;
    },

    async editDocument(id: string, typed: DocumentEdit) {
      const edit = withoutUndefined(documentEditSchema.parse(typed));
      await change(id, (entry) => queued(entry, { kind: "edit", edit }));
    },

    async editDeduction(documentId: string, deductionId: string, typed: DeductionEdit) {
      const edit = withoutUndefined(deductionEditSchema.parse(typed));
      await change(documentId, (entry, shown) => {
        const result = editDeduction(shown, deductionId, edit).deductions.find(({ id }) => id === deductionId);
        if (!result) throw new Refusal("deduction_gone");
        return queued(entry, { kind: "editDeduction", edit, result });
      });
    },

    async addDeduction(typed: DeductionInput) {
      const deduction = withoutUndefined(deductionInputSchema.parse(typed));
      await change(deduction.documentId, (entry) => queued(entry, { kind: "addDeduction", deduction }));
    },

    deleteDocument: (id: string) =>
      save(() => {
        const entry = entries.get(id);
        return entry && !isDeleted(entry)
          ? [{ ...entry, document: withChanges(entry), changes: [{ kind: "delete" }] }]
          : [];
      }),

    retryAnalysis: (id: string) => retryFailed(() => [entries.get(id)]),
    retryAllFailed: () => retryFailed(entries.all),
  };
}
