// Decides many suggestions in one write, with one way back.
import type { DeductionEdit, Suggested } from "@tax-receipts/core";
import { editDeductions, editDocument } from "@/lib/store/documents";

type Member = Pick<Suggested, "document" | "deduction">;

const change = ({ document, deduction }: Member, edit: DeductionEdit) => ({
  documentId: document.id,
  deductionId: deduction.id,
  edit,
});

function asItWas(member: Member, edit: DeductionEdit) {
  const names = Object.keys(edit) as (keyof DeductionEdit)[];
  // Any decision lets go of an earlier release's figure.
  if (member.deduction.earlierFigure) names.push("earlierFigure");
  return change(member, Object.fromEntries(names.map((name) => [name, member.deduction[name]])));
}

/** `note` goes on each receipt that has none. Resolves to the function that undoes it all. */
export async function decideAll(members: Member[], edit: DeductionEdit, note = ""): Promise<() => Promise<void>> {
  const unnoted = [...new Set(members.map(({ document }) => document))].filter((document) => note && !document.note);
  const setNotes = (text: string | null) => Promise.all(unnoted.map(({ id }) => editDocument(id, { note: text })));
  await editDeductions(members.map((member) => change(member, edit)));
  await setNotes(note);
  return async () => {
    await editDeductions(members.map((member) => asItWas(member, edit)));
    await setNotes(null);
  };
}
