import { parseAmount, type CalendarDate } from "@tax-receipts/core";
import type { ReceiptFields, TextRow } from "../types";

/** What the rows say, and the indexes of rows that are worth a closer look. */
export function extractFields(rows: TextRow[], today: CalendarDate): { fields: ReceiptFields; doubtfulRows: number[] } {
  const texts = rows.map((row) => row.cells.map((cell) => cell.text).join(" "));
  const priced = texts.flatMap((text) => {
    const [, description = "", amount] = /^(.{1,200}?) \$?([\d,]{1,7}\.\d\d)$/.exec(text) ?? [];
    return amount ? [{ description, amountCents: parseAmount(amount) ?? 0, quantity: 1 }] : [];
  });
  const totalAt = priced.findIndex(({ description }) => /^total/i.test(description));
  const docDate = /\d\d\/\d\d\/\d{4}/.exec(texts.join("\n"))?.[0].split("/").reverse().join("-");
  return {
    fields: {
      merchant: texts[0] ?? null,
      docDate: docDate && docDate <= today && Date.parse(docDate) ? docDate : null,
      totalCents: priced[totalAt]?.amountCents ?? null,
      gstCents: null,
      abn: null,
      foreign: null,
      isRefund: false,
      lineItems: priced.slice(0, Math.max(0, totalAt)),
      doubtfulFields: [],
      reference: null,
      isUnpaid: false,
    },
    doubtfulRows: [],
  };
}
