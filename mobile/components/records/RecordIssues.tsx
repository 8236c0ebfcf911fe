import type { Year, YearIssue } from "@tax-receipts/core";
import { Banner } from "@/components/ui";
import { openRecord } from "./routes";

const isAboutRecords = ({ code, documentIds }: YearIssue) => !documentIds.length || code === "no-logbook";

/** What the year says about vehicles, diaries and earlier equipment. A receipt's issues show on the receipt. */
export function RecordIssues({ year }: { year: Year }) {
  function remedyFor({ code, recordId }: YearIssue) {
    if (code === "gain" || (code === "missing-evidence" && recordId)) return () => openRecord("asset", recordId);
    if (code === "no-logbook" || code === "unfinished-logbook") return () => openRecord("vehicle", recordId);
  }
  return year.issues
    .filter(isAboutRecords)
    .map((issue, index) => <Banner key={index} tone="warning" text={issue.message} onPress={remedyFor(issue)} />);
}
