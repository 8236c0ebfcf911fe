import type { Document, YearIssue } from "@tax-receipts/core";
import { Banner } from "@/components/ui";
import { useBooks, yearOf } from "@/lib/store/year";
import { IssueAnswers } from "./IssueAnswers";

/** The other issues have a notice, or a note on their card. */
const SHOWN: YearIssue["code"][] = ["possible-set", "unclear-discount", "missing-evidence", "gain"];

export function DocumentIssues({ document }: { document: Document }) {
  const books = useBooks();
  const years = [...new Set(document.deductions.map(({ fy }) => fy))];
  const issues = years.flatMap((fy) => yearOf(books, fy).issues);
  const own = issues.filter(({ code, documentIds }) => SHOWN.includes(code) && documentIds.includes(document.id));
  return [...new Map(own.map((issue) => [issue.message, issue]))].map(([message, issue]) => (
    <Banner key={message} tone="warning" icon="help-circle-outline" text={message}>
      <IssueAnswers issue={issue} />
    </Banner>
  ));
}
