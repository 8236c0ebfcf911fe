import type { Document } from "@tax-receipts/core";
import words from "../../../data/document-kinds.json";
import { findPurchaseSigns } from "./purchase-signs";
import * as rules from "./rules";
import { findStatementYear } from "./statement";
import { toLines } from "./wording";

type Fields = Pick<Document, "docDate" | "totalCents" | "abn" | "foreign" | "isRefund">;
export type Verdict = Pick<Document, "kind" | "statementFy">;

type Rule = [Document["kind"], (paper: rules.Paper) => boolean];

/** These name a year too, and must not pass for a statement of payments. */
const BEFORE_STATEMENTS: Rule[] = [
  ["payslip", rules.isPayslip],
  ["own-invoice", rules.isOwnInvoice],
  ["bank-statement", rules.isBankStatement],
  ["other", rules.isOther],
];
const AFTER_STATEMENTS: Rule[] = [
  ["declined", rules.isDeclined],
  ["quote", rules.isQuote],
  ["cart", rules.isCart],
  ["shipping", rules.isShippingNotice],
  ["credit", rules.isInCredit],
  ["other", rules.isDenied],
  ...(["declined", "cart", "shipping", "quote"] as const).map((kind): Rule => [
    kind,
    rules.isOnlyAbout(words[kind].topics),
  ]),
];

/** What a document is, from its text (a row a line, two spaces between cells). When in doubt, it is a purchase. */
export function tellKind(text: string, fields: Fields, ownAbn: string | null): Verdict {
  const lines = toLines(text);
  const paper = { ...fields, lines, purchase: findPurchaseSigns(lines), ownAbn };
  const firstThatFits = (candidates: Rule[]) => candidates.find(([, fits]) => fits(paper))?.[0];

  const kind = firstThatFits(BEFORE_STATEMENTS);
  if (kind) return { kind, statementFy: null };
  const statementFy = findStatementYear(lines, paper.purchase, fields.docDate);
  if (statementFy !== null) return { kind: "statement", statementFy };
  return { kind: firstThatFits(AFTER_STATEMENTS) ?? "purchase", statementFy: null };
}
