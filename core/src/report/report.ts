// Puts a priced year into a report. No amount is priced again here.
import { formatAbn } from "../checksums";
import { compareText } from "../compare-text";
import { type CalendarDate, formatDate } from "../dates";
import { fyLabel } from "../financial-year";
import { formatMoney } from "../money";
import type { Profile } from "../schemas/account";
import type { Document } from "../schemas/document";
import type { ExportJob, Report, Table } from "../schemas/report";
import type { Books, Claim, Year, YearIssue } from "../year/types";
import { changesTable, claimTables, summaryTable } from "./claims";
import { depreciationTable } from "./depreciation";
import { diaryTables } from "./diaries";
import { waitingNotice } from "./doubts";
import { methodsTable, standardDeductionText } from "./methods";
import { numberDocuments, type Numbering, originalsOf, originalsTable, receiptNumbers } from "./originals";
import { field, sentences, tableOf } from "./tables";

export interface ReportSource {
  books: Books;
  year: Year;
  /** The app holds no name, and a TFN is never exported. */
  taxpayer: Pick<Profile, "abn" | "employmentType"> & { email: string; occupations: string[] };
  today: CalendarDate;
  /** Receipts that the device has yet to upload. */
  unsent?: number;
  /** Whether the report goes with the files, and so lists them. */
  isForPack?: boolean;
}

const WORKS_AS = { employee: "Employee", contractor: "Contractor", mixed: "Employee and contractor" };

/** Each of these already has its mark or its table. */
const SHOWN_ELSEWHERE: YearIssue["code"][] = ["gain", "unsure-figures", "rule-change", "which-vehicle"];

const byDate = (a: Claim, b: Claim) => compareText(a.date ?? "~", b.date ?? "~") || compareText(a.id, b.id);

const factsOf = ({ taxpayer, today }: ReportSource): Report["facts"] => [
  { name: "Taxpayer", value: sentences([taxpayer.email, taxpayer.abn && `(ABN ${formatAbn(taxpayer.abn)})`]) },
  { name: "Occupation", value: taxpayer.occupations.join("; ") },
  { name: "Works as", value: WORKS_AS[taxpayer.employmentType] },
  { name: "Prepared", value: formatDate(today) },
];

function apartTable(year: Year) {
  const standardText = standardDeductionText(year);
  const figures = [
    { name: "Business costs", cents: year.businessCents, text: "These go in the business section, at no D label." },
    { name: "Income to declare", cents: year.incomeCents, text: "Gains on equipment that was sold." },
    { name: "Standard deduction", cents: year.standard.cents, text: standardText },
  ];
  return tableOf(
    "Not in the total",
    figures.filter(({ cents }) => cents),
    [
      field.text("Figure", ({ name }) => name, { width: 20 }),
      field.text("What it is", ({ text }) => text, { width: 70 }),
      field.money("Amount", ({ cents }) => cents),
    ],
  );
}

/** A question about private purchases alone is left out, since a report goes to other people. */
function questionsTable({ year, books }: ReportSource, numbering: Numbering) {
  const bearsOnClaims = ({ code, documentIds }: YearIssue) =>
    code.startsWith("refund") || !documentIds.length || documentIds.some((id) => numbering.has(id));
  const describe = ({ merchant, docDate, totalCents }: Document) =>
    sentences([merchant, docDate && formatDate(docDate), totalCents !== null && formatMoney(totalCents)]);
  function subjectOf({ documentIds }: YearIssue) {
    const numbers = receiptNumbers(numbering, documentIds);
    const document = numbers ? undefined : books.documents.find(({ id }) => id === documentIds[0]);
    return document ? describe(document) : numbers || "Records";
  }
  const issues = year.issues.filter((issue) => !SHOWN_ELSEWHERE.includes(issue.code) && bearsOnClaims(issue));
  return tableOf("Open questions", issues, [
    field.text("About", subjectOf),
    field.text("Question", ({ message }) => message, { width: 100 }),
  ]);
}

export function buildReport(source: ReportSource): Pick<ExportJob, "report" | "originals"> {
  const { books, year, unsent = 0, isForPack } = source;
  const accepted = [...year.byId.values()].filter(({ isAccepted }) => isAccepted).sort(byDate);
  const gains = accepted.filter(({ gainCents }) => gainCents > 0);
  const changed = [...year.changed].sort(byDate);
  const inRowOrder = [
    ...year.claims.filter(({ forBusiness }) => !forBusiness),
    ...year.claims.filter(({ forBusiness }) => forBusiness),
    ...gains,
    ...changed,
    ...accepted.filter(({ assets }) => assets.length > 0),
  ];
  const numbering = numberDocuments(inRowOrder, books.documents);

  const schedules = [
    changesTable(changed, numbering),
    questionsTable(source, numbering),
    depreciationTable(accepted, year.fy, numbering),
    methodsTable(year),
    ...diaryTables(books.records, year.fy),
    ...(isForPack ? [originalsTable(numbering)] : []),
  ];
  const hasRows = ({ rows }: Table) => rows.length > 0;
  const report = {
    title: `Deductions ${fyLabel(year.fy)}`,
    waiting: waitingNotice(year, books.documents, unsent),
    facts: factsOf(source),
    summary: [summaryTable(year), ...[apartTable(year)].filter(hasRows)],
    ...claimTables(year, gains, numbering, books.records),
    schedules: schedules.filter(hasRows),
  };
  return { report, originals: originalsOf(numbering) };
}
