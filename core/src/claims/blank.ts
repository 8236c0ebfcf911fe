import { effectiveDate, fyOf } from "../financial-year";
import type { Deduction, DeductionInput } from "../schemas/deduction";
import type { Document } from "../schemas/document";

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
