import { type Document, type DocumentEdit, documentEditSchema, formatAbn, lineItemSchema } from "@tax-receipts/core";
import { z } from "zod";
import { amountText, blankAsNull, optionalAmount, typedAmount } from "./typed";

const rules = documentEditSchema.shape;

export const editFormSchema = z.object({
  merchant: blankAsNull.pipe(rules.merchant.unwrap()),
  docDate: blankAsNull.pipe(rules.docDate.unwrap()),
  totalCents: optionalAmount.pipe(rules.totalCents.unwrap()),
  gstCents: optionalAmount.pipe(rules.gstCents.unwrap()),
  abn: blankAsNull.pipe(rules.abn.unwrap()),
  isRefund: z.boolean(),
  lineItems: z.array(lineItemSchema.extend({ amountCents: typedAmount.pipe(lineItemSchema.shape.amountCents) })),
});

export type EditForm = z.input<typeof editFormSchema>;

export const toEditForm = (document: Document): EditForm => ({
  merchant: document.merchant ?? "",
  docDate: document.docDate ?? "",
  totalCents: amountText(document.totalCents),
  gstCents: amountText(document.gstCents),
  abn: formatAbn(document.abn ?? ""),
  isRefund: document.isRefund,
  lineItems: document.lineItems.map((item) => ({ ...item, amountCents: amountText(item.amountCents) })),
});

/** Only what differs from the document as the form found it, so that analysis and other devices keep the rest. */
export function changedFields(opened: Document, values: z.output<typeof editFormSchema>): DocumentEdit {
  const before: Record<string, unknown> = opened;
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name])),
  );
}
