// The tables that list a year's claims.
import { formatAbn } from "../checksums";
import { coveredLines, firstYearOf } from "../claims/lines";
import { hasUnsureFigures } from "../claims/standing";
import { formatMoney } from "../money";
import type { LineItem } from "../schemas/document";
import type { AnyRecord } from "../schemas/record";
import { RETURN_LABELS } from "../year/labels";
import type { CategoryTotal, Claim, Year } from "../year/types";
import { doubtsAbout } from "./doubts";
import { evidenceFor, numberField, type Numbering, receiptNumbers } from "./originals";
import { DETAIL, type Field, field, sentences, SUMMED, tableOf, WARNING } from "./tables";

export const AMOUNT = "Amount";

export const labelOf = ({ forBusiness, category }: Claim) => (forBusiness ? "Business" : RETURN_LABELS[category].label);

const boughtIn = ({ label, assets }: Claim) => (assets.length ? `${label} (decline in value)`.trim() : label);

/** A later year of an asset has its lines on the deduction of its first. */
export function firstDeductionOf({ id, document }: Claim) {
  const deduction = document?.deductions.find((one) => one.id === id);
  return document && deduction ? firstYearOf(document, deduction) : undefined;
}

export function claimedLines(claim: Claim): LineItem[] {
  const first = firstDeductionOf(claim);
  return claim.document && first ? coveredLines(claim.document, first) : [];
}

function itemsOf(claim: Claim): string {
  const currency = claim.document?.foreign?.currency;
  const describe = ({ description, amountCents }: LineItem) => `${description} ${formatMoney(amountCents, currency)}`;
  return claimedLines(claim).map(describe).join("; ");
}

function changesTo({ notes }: Claim, numbering: Numbering): string {
  const explained = notes.map((note) => {
    const numbers = receiptNumbers(numbering, evidenceFor(note));
    return numbers ? `${note.text} (${numbers})` : note.text;
  });
  return sentences(explained);
}

/** The first nine columns are those of the first release's CSV, which people's spreadsheets rely on. */
function claimFields(numbering: Numbering, records: readonly AnyRecord[]): Field<Claim>[] {
  const equipmentNotes = new Map(records.flatMap((one) => (one.kind === "asset" ? [[one.id, one.note] as const] : [])));
  return [
    field.text("Label", labelOf, { width: 10 }),
    field.date("Date", ({ date }) => date),
    field.text("Merchant", ({ document }) => document?.merchant),
    // Spaced, so that no spreadsheet takes it for a number.
    field.text("ABN", ({ document }) => document?.abn && formatAbn(document.abn), { width: 16 }),
    field.text("Bought", boughtIn, { width: 30 }),
    field.money("Receipt total", ({ document }) => document?.totalCents),
    field.money("Base amount", ({ baseCents }) => baseCents),
    field.percent("Work use", ({ workUsePct }) => workUsePct),
    field.money(AMOUNT, ({ deductibleCents }) => deductibleCents, SUMMED),
    field.money("GST on receipt", ({ document }) => document?.gstCents, { width: 11 }),
    numberField(numbering, (claim) => claim),
    field.text("Check", doubtsAbout, WARNING),
    field.text("Items", itemsOf, DETAIL),
    field.text("Note", ({ id, document }) => document?.note ?? equipmentNotes.get(id), DETAIL),
    field.text("Adjusted", (claim) => changesTo(claim, numbering), DETAIL),
  ];
}

/** A gain takes the columns of a claim, with its own label, date and amount. */
const AS_INCOME: Record<string, Field<Claim>["read"]> = {
  Label: ({ forBusiness }) => (forBusiness ? "Business income" : "Income"),
  Date: ({ assets }) => assets.find(({ sold }) => sold)?.sold?.date,
  Bought: ({ label }) => `${label} (gain on sale)`,
  "Base amount": () => null,
  [AMOUNT]: ({ gainCents }) => gainCents,
};

export function claimTables(year: Year, gains: Claim[], numbering: Numbering, records: readonly AnyRecord[]) {
  const fields = claimFields(numbering, records);
  const incomeFields = fields.map((one) => ({ ...one, read: AS_INCOME[one.heading] ?? one.read }));
  const lodged = year.claims.filter(({ forBusiness }) => !forBusiness);
  const business = year.claims.filter(({ forBusiness }) => forBusiness);
  return {
    claims: tableOf("Claims", lodged, fields),
    business: tableOf("Business costs", business, fields),
    income: tableOf("Income to declare", gains, incomeFields),
  };
}

export function summaryTable({ totals, claims }: Year) {
  function doubtsIn({ category }: CategoryTotal) {
    const own = claims.filter((claim) => claim.category === category && !claim.forBusiness);
    return sentences([
      own.some(({ document }) => document && hasUnsureFigures(document)) && "Includes a doubtful figure.",
      own.some(({ isProvisional }) => isProvisional) && "Includes a provisional rate.",
    ]);
  }
  return tableOf("Summary", totals, [
    field.text("Label", ({ category }) => RETURN_LABELS[category].label, { width: 7 }),
    field.text("Heading in myTax", ({ category }) => RETURN_LABELS[category].heading, { width: 54 }),
    field.number("Claims", ({ count }) => count, SUMMED),
    field.money(AMOUNT, ({ cents }) => cents, SUMMED),
    field.text("Check", doubtsIn, WARNING),
  ]);
}

export const changesTable = (changed: Claim[], numbering: Numbering) =>
  tableOf("Changed or set aside", changed, [
    field.text("Label", labelOf, { width: 10 }),
    field.date("Date", ({ date }) => date),
    field.text("Merchant", ({ document }) => document?.merchant),
    field.text("Bought", boughtIn),
    field.text("Why", (claim) => changesTo(claim, numbering), { width: 55 }),
    field.money("Base amount", ({ baseCents }) => baseCents),
    field.money("Counted", ({ deductibleCents }) => deductibleCents),
    numberField(numbering, (claim) => claim),
  ]);
