import {
  type DeductionInput,
  type Document,
  type DocumentEdit,
  inspectFile,
  type NewDocument,
  newDocumentSchema,
  type Side,
} from "@tax-receipts/core";
import type { Entries } from "./entries";
import { isDeleted, newEntry, withChanges } from "./document-entry";
import { originalName } from "./layout";
import type { Clock, Files } from "./ports";
import { Refusal } from "./refusal";
import { additionStep, decisionStep, type DeductionChange, editStep, settlingSteps, type Step } from "./steps";
import type { Change, DocumentEntry } from "./types";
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
  save(work: () => DocumentEntry[]): Promise<void>;
  /** Whether the document's first waiting change is stuck. */
  isStuck(id: string): boolean;
  onFileAdded(bytes: number): void;
}

const queued = (entry: DocumentEntry, change: Change): DocumentEntry => ({
  ...entry,
  changes: [...entry.changes, change],
});

/** What a user can do. Each action resolves once it is on disk, and none waits for the network. */
export function createActions({ userId, entries, files, clock, save, isStuck, onFileAdded }: Needs) {
  /** Queues a change for each step, in one write. If any step is refused, none is saved. */
  const queueAll = (steps: Step[]) =>
    save(() => {
      const changed = new Map<string, DocumentEntry>();
      for (const [id, changeFor] of steps) {
        const entry = changed.get(id) ?? entries.get(id);
        if (!entry || isDeleted(entry)) throw new Refusal("document_gone");
        changed.set(id, queued(entry, changeFor(withChanges(entry))));
      }
      return [...changed].map(([id, entry]) => (isStuck(id) ? unblock(entry) : entry));
    });

  const retryFailed = (candidates: () => (DocumentEntry | undefined)[]) =>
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

    editDocument: async (id: string, edit: DocumentEdit, opened?: Document) => queueAll([editStep(id, edit, opened)]),

    editDeductions: async (changes: DeductionChange[]) => queueAll(changes.map(decisionStep)),

    addDeduction: async (input: DeductionInput) => queueAll([additionStep(input)]),

    settleConflict: async (shown: Document, conflictId: string, side: Side) =>
      queueAll(settlingSteps(shown, conflictId, side)),

    deleteDocuments: (ids: string[]) =>
      save(() =>
        ids.flatMap((id): DocumentEntry[] => {
          const entry = entries.get(id);
          if (!entry || isDeleted(entry)) return [];
          return [{ ...entry, document: withChanges(entry), changes: [{ kind: "delete" }] }];
        }),
      ),

    retryAnalysis: (id: string) => retryFailed(() => [entries.get(id)]),
    retryAllFailed: () => retryFailed(entries.all),
  };
}
