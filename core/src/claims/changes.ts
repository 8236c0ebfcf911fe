// What each of a user's changes does to a document. The phone applies these at once, and the server when they arrive.
import { effectiveDate, fyOf } from "../financial-year";
import type { Basis, Deduction, DeductionEdit, DeductionInput } from "../schemas/deduction";
import type { Document, DocumentEdit, FieldName } from "../schemas/document";
import { isDepreciated } from "./depreciation";
import { isUsersOwn, priceDocument, usersOwn } from "./pricing";

type Origin = Pick<Document, "id" | "source" | "mimeType" | "createdAt"> &
  Partial<Pick<Document, "fileName" | "sender" | "pageRange">>;

export function blankDocument({ id, source, mimeType, createdAt, fileName, sender, pageRange }: Origin): Document {
  return {
    id,
    source,
    mimeType,
    fileName: fileName ?? null,
    sender: sender ?? null,
    sha256: null,
    pageCount: null,
    pageRange: pageRange ?? null,
    status: "queued",
    errorCode: null,
    fy: fyOf(effectiveDate({ docDate: null, createdAt })),
    merchant: null,
    docDate: null,
    totalCents: null,
    gstCents: null,
    abn: null,
    lineItems: [],
    isRefund: false,
    kind: "purchase",
    readKind: "purchase",
    statementFy: null,
    note: null,
    refundOf: null,
    isSecondPurchase: false,
    things: null,
    holdsTfn: null,
    datedAt: null,
    currency: "AUD",
    foreign: null,
    doubtfulFields: [],
    editedFields: [],
    deductions: [],
    conflicts: [],
    duplicateOf: null,
    locked: false,
    deleted: false,
    revision: 0,
    createdAt,
    updatedAt: createdAt,
  };
}

/** A whole deduction from the parts given. `priceDocument` fills in its figures. */
export function completeDeduction(input: DeductionInput): Deduction {
  return {
    fy: 0,
    basis: { kind: "remainder" },
    costCents: 0,
    baseCents: 0,
    deductibleCents: 0,
    confidence: "medium",
    label: "",
    reason: "You added this deduction yourself.",
    source: null,
    itemKinds: [],
    equipment: null,
    equipmentByUser: false,
    inSet: null,
    sold: null,
    chosenFy: null,
    vehicleId: null,
    forBusiness: false,
    question: null,
    staysLow: false,
    earlierFigure: null,
    carried: null,
    onTopOfStandard: false,
    userDecision: "pending",
    reimbursed: false,
    editedByUser: false,
    ...input,
  };
}

export const linesOf = ({ basis }: Pick<Deduction, "basis">) => (basis.kind === "lines" ? basis.lineItemIds : []);

/** Keeps only the lines that pass. A deduction left with none goes. */
function keepLines(deductions: Deduction[], passes: (lineItemId: string) => boolean): Deduction[] {
  return deductions.flatMap((deduction) => {
    if (deduction.basis.kind !== "lines" || deduction.carried) return deduction;
    const lineItemIds = deduction.basis.lineItemIds.filter(passes);
    return lineItemIds.length ? { ...deduction, basis: { kind: "lines" as const, lineItemIds } } : [];
  });
}

export function editDocument(document: Document, edit: DocumentEdit): Document {
  const names = Object.keys(edit) as FieldName[];
  const edited = { ...document, ...edit };
  const lineItemIds = new Set(edited.lineItems.map((item) => item.id));
  return priceDocument({
    ...edited,
    editedFields: [...new Set([...document.editedFields, ...names])],
    doubtfulFields: document.doubtfulFields.filter((name) => !names.includes(name)),
    // What was claimed as a purchase no longer holds once the user says that it is a refund.
    deductions: edit.isRefund && !document.isRefund ? [] : keepLines(document.deductions, (id) => lineItemIds.has(id)),
  });
}

/** Puts the user's deduction in place. A line belongs to one deduction, so others give up the lines that it names. */
function place(document: Document, deduction: Deduction): Document {
  const own = {
    ...deduction,
    editedByUser: true,
    reimbursed: deduction.reimbursed && deduction.userDecision === "rejected",
  };
  const taken = new Set(own.carried ? [] : linesOf(own));
  const index = document.deductions.findIndex(({ id }) => id === own.id);
  const others = document.deductions.filter(({ id }) => id !== own.id);
  const deductions = keepLines(others, (id) => !taken.has(id));
  deductions.splice(index < 0 ? deductions.length : index, 0, own);

  return withoutSpentSuggestions(priceDocument({ ...document, deductions }));
}

/** Drops the suggestions for which the user's own deductions leave nothing of the total. */
export function withoutSpentSuggestions(priced: Document): Document {
  if (!priced.totalCents) return priced;
  return { ...priced, deductions: priced.deductions.filter((other) => isUsersOwn(other) || other.costCents > 0) };
}

/** Leaves the document as it is when it has no such deduction. */
export function editDeduction(document: Document, deductionId: string, edit: DeductionEdit): Document {
  const deduction = document.deductions.find(({ id }) => id === deductionId);
  if (!deduction) return document;
  const changesSide = edit.category && (edit.category === "none") !== (deduction.category === "none");
  const workUsePct = !changesSide ? deduction.workUsePct : edit.category === "none" ? 0 : 100;
  return place(document, { ...deduction, workUsePct, ...edit });
}

function basisOf(document: Document, input: DeductionInput): Basis {
  const { basis, baseCents, costCents = baseCents } = input;
  // Only an asset's base differs from its cost, so on anything else a different base is a new amount.
  const cents = isDepreciated(completeDeduction(input)) ? costCents : (baseCents ?? costCents);
  const known = new Set(document.lineItems.map((item) => item.id));
  if (basis && cents === costCents && linesOf({ basis }).every((id) => known.has(id))) return basis;
  return cents === undefined || cents === document.totalCents ? { kind: "remainder" } : { kind: "amount", cents };
}

/** Adds a deduction, or restores one that was decided offline and that a later analysis has since replaced. */
export function putDeduction(document: Document, input: DeductionInput): Document {
  const deduction = completeDeduction({ ...input, basis: basisOf(document, input) });
  const coversAll = deduction.basis.kind === "remainder" && !deduction.carried;
  return place(coversAll ? { ...document, deductions: usersOwn(document) } : document, deduction);
}
