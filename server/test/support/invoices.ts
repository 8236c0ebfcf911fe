import { sydneyDate } from "@tax-receipts/core";
import { receiptPdf, receiptRows } from "../reading/draw";

export const printed = (date) => date.split("-").reverse().join("/");

/** A text PDF, by default of a $120 stethoscope bought today. */
export const invoice = ({
  merchant = "Kestrel Clinical Supplies",
  date = sydneyDate(),
  items = [["Stethoscope", 12_000]],
} = {}) => receiptPdf(receiptRows({ merchant, date: printed(date), items }));

export const decide = (user, deduction, edit = {}) =>
  user.must("PATCH", `/deductions/${deduction.id}`, { userDecision: "accepted", ...edit });

/** Analyses an invoice and accepts its first suggestion. */
export async function claim(user, purchase = {}, edit = {}) {
  const { deductions } = await user.analyse(await invoice(purchase));
  return (await decide(user, deductions[0], edit)).document;
}
