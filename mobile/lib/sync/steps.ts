// Turns what the user did into changes for the outbox, each with what they had before them. No I/O.
import {
  choicesIn,
  type Deduction,
  type DeductionEdit,
  deductionEditSchema,
  type DeductionInput,
  deductionInputSchema,
  type Document,
  type DocumentEdit,
  documentEditSchema,
  editDeduction,
  seenIn,
  settlementOf,
  type Side,
} from "@tax-receipts/core";
import { Refusal } from "./refusal";
import type { Change } from "./types";

/** A document's id, and how to make the change from that document as the phone shows it. */
export type Step = [id: string, changeFor: (shown: Document) => Change];

export interface DeductionChange {
  documentId: string;
  deductionId: string;
  edit: DeductionEdit;
}

const withoutUndefined = <T extends object>(value: T) =>
  Object.fromEntries(Object.entries(value).filter(([, field]) => field !== undefined)) as T;

export function editStep(id: string, typed: DocumentEdit, opened?: Document): Step {
  const edit = withoutUndefined(documentEditSchema.parse(typed));
  return [id, (shown) => ({ kind: "edit", edit, seen: seenIn(opened ?? shown, { edit }) })];
}

export function decisionStep({ documentId, deductionId, edit: typed }: DeductionChange): Step {
  const edit = withoutUndefined(deductionEditSchema.parse(typed));
  function changeFor(shown: Document): Change {
    const result = editDeduction(shown, deductionId, edit).deductions.find(({ id }) => id === deductionId);
    if (!result) throw new Refusal("deduction_gone");
    return { kind: "editDeduction", edit, result, seen: seenIn(shown, { choices: edit, id: deductionId }) };
  }
  return [documentId, changeFor];
}

export function additionStep(typed: DeductionInput): Step {
  const deduction = withoutUndefined(deductionInputSchema.parse(typed));
  return [deduction.documentId, (shown) => ({ kind: "addDeduction", deduction, seen: seenIn(shown) })];
}

/** A claim that was held back may be on the receipt already, as a suggestion. */
function claimStep(claim: Deduction): Step {
  const { id: deductionId, documentId } = claim;
  const [, decide] = decisionStep({ documentId, deductionId, edit: choicesIn(claim) });
  const [, add] = additionStep(claim);
  return [documentId, (shown) => (shown.deductions.some(({ id }) => id === deductionId) ? decide : add)(shown)];
}

export function settlingSteps(shown: Document, conflictId: string, side: Side): Step[] {
  const conflict = shown.conflicts.find(({ id }) => id === conflictId);
  if (!conflict) return [];
  const { edit, decisions, addition } = settlementOf(shown, conflict, side);
  return [
    [shown.id, () => ({ kind: "edit", edit, seen: { ...seenIn(shown, { edit }), settles: conflictId } })],
    ...decisions.map((decision) => decisionStep({ documentId: shown.id, ...decision })),
    ...(addition ? [claimStep(addition)] : []),
  ];
}
