// Merges a saved record with what another device has done to it.
import { choicesFor, mergeChoices } from "../records/ids";
import type { AnyRecord, RecordInput, RecordSave } from "../schemas/record";
import { isSame } from "./conflicts";

type Fields = Record<string, unknown>;

/** The fields that the user changed. One that is missing is the same as one that is empty. */
export const changedFields = (opened: Fields, saved: Fields) =>
  Object.keys(saved).filter((name) => !isSame(saved[name] ?? null, opened[name] ?? null));

/** A year's choices add to the earlier ones. Any other save replaces the fields that it changed, or all of them without that list. */
export function mergeRecord(held: AnyRecord | undefined, { changed, ...input }: RecordSave): RecordInput {
  if (input.kind === "year") return mergeChoices(choicesFor(held ? [held] : [], input.fy), input);
  if (!changed || held?.kind !== input.kind) return input;
  const changes = changed.map((name) => [name, (input as Fields)[name]]);
  return { ...held, ...Object.fromEntries(changes) };
}

/** One save that does the work of two. */
export function joinSaves(first: RecordSave, second: RecordSave): RecordSave {
  const changed = first.changed && second.changed && [...new Set([...first.changed, ...second.changed])];
  return { ...mergeRecord(first, second), changed };
}
