// Merges two devices' line items, line by line and within a line.
import { linesOf } from "../claims/lines";
import type { Conflict, Document, LineItem } from "../schemas/document";
import type { Seen } from "../schemas/seen";
import { isSame, keysOf, newConflict, pick, unseenClaims } from "./conflicts";

type Line = LineItem | null;

interface Versions {
  /** The one that the editor started from. */
  saw: Line;
  mine: Line;
  held: Line;
}

const alteredParts = (changed: LineItem, saw: Line) =>
  keysOf({ ...saw, ...changed }).filter((key) => changed[key] !== saw?.[key]);

/** `base` with each part that `changed` has altered since `saw`. */
const withAlterations = (base: LineItem, changed: LineItem, saw: Line): LineItem => ({
  ...base,
  ...pick(changed, alteredParts(changed, saw)),
});

/** `other` is the version that lost, where the two cannot both be had. */
function mergeLine({ saw, mine, held }: Versions, isClaimedUnseen: boolean): { kept: Line; other?: Line } {
  if (isSame(mine, saw) || isSame(mine, held)) return { kept: held };
  if (isSame(held, saw) && (mine || !isClaimedUnseen)) return { kept: mine };
  // One device removed what the other changed or claimed. Keeping it loses nobody's work.
  if (!mine || !held) return { kept: mine ?? held, other: null };

  const mineLast = withAlterations(held, mine, saw);
  const theirsLast = withAlterations(mine, held, saw);
  if (isSame(mineLast, theirsLast)) return { kept: mineLast };
  const isMineSafer = mineLast.amountCents < theirsLast.amountCents;
  return isMineSafer ? { kept: mineLast, other: theirsLast } : { kept: theirsLast, other: mineLast };
}

/** A line that only the editor has follows the one that they put it under, since a discount belongs to the line above. */
function orderOf(held: LineItem[], mine: LineItem[]): string[] {
  const order = held.map(({ id }) => id);
  mine.forEach(({ id }, index) => {
    if (!order.includes(id)) order.splice(order.indexOf(mine[index - 1]?.id ?? "") + 1, 0, id);
  });
  return order;
}

const find = (lines: LineItem[], lineId: string) => lines.find(({ id }) => id === lineId) ?? null;

/** What is left of an earlier conflict's version once the line is edited again. Undefined ends the conflict. */
function stillDisputed(other: Line, { saw, mine }: Omit<Versions, "held">, wasSeen: boolean): Line | undefined {
  if (isSame(mine, saw)) return other;
  if (!mine || !other) return wasSeen || isSame(other, saw) ? undefined : other;
  const replaced = alteredParts(mine, saw).filter((key) => wasSeen || other[key] === saw?.[key]);
  return { ...other, ...pick(mine, replaced) };
}

/** The deductions on which the other device's decision lost, and would be forgotten if they went. */
function unseenDisputes({ conflicts, deductions }: Document, seen: Seen) {
  const unseen = conflicts.filter(({ id }) => !seen.conflictIds.includes(id));
  return deductions.filter(({ id }) => unseen.some((one) => one.kind === "decision" && one.deductionId === id));
}

/** Gives the merged lines, and all the line conflicts that are then left. */
export function mergeLines(document: Document, mine: LineItem[], saw: LineItem[], seen: Seen) {
  const claimedUnseen = new Set([...unseenClaims(document, seen), ...unseenDisputes(document, seen)].flatMap(linesOf));
  // The user's word wins over what was only read.
  const isOnlyRead = !document.editedFields.includes("lineItems") && claimedUnseen.size === 0;
  if (isOnlyRead) return { lineItems: mine, conflicts: [] };

  const conflicts = document.conflicts.flatMap((conflict): Conflict[] => {
    if (conflict.kind !== "line") return [];
    const { id, lineId } = conflict;
    const versions = { saw: find(saw, lineId), mine: find(mine, lineId) };
    const line = stillDisputed(conflict.line, versions, seen.conflictIds.includes(id));
    return line === undefined ? [] : [newConflict(document, { kind: "line", lineId, line })];
  });
  const lineItems = orderOf(document.lineItems, mine).flatMap((lineId) => {
    const versions = { saw: find(saw, lineId), mine: find(mine, lineId), held: find(document.lineItems, lineId) };
    const { kept, other } = mergeLine(versions, claimedUnseen.has(lineId));
    if (other !== undefined) conflicts.push(newConflict(document, { kind: "line", lineId, line: other }));
    return kept ?? [];
  });
  return { lineItems, conflicts };
}
