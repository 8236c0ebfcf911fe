// The last audit report of each year, kept with a mark of the year that it checked.
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import type { AuditReport, Year } from "@tax-receipts/core";
import { postAudit } from "../api/review";
import { useAccount } from "./account";
import { flush, getDocuments } from "./documents";
import { createUserStore } from "./user-store";
import { getBooks, yearOf } from "./year";

interface Checked {
  report: AuditReport;
  fingerprint: string;
}

export const useAudits = createUserStore<{ byYear: Record<number, Checked> }>({ byYear: {} }, "audits");

const fingerprints = new WeakMap<Year, string>();

/** Changes with anything that the check looks at. */
export function fingerprintOf(year: Year): string {
  const known = fingerprints.get(year);
  if (known) return known;
  const claims = [...year.byId.values()].map(({ id, isAccepted, category, deductibleCents, confidence, document }) =>
    [
      id,
      isAccepted,
      category,
      deductibleCents,
      confidence,
      document?.docDate,
      document?.merchant,
      document?.totalCents,
    ].join(),
  );
  const documents = getDocuments().filter(({ fy }) => fy === year.fy);
  const facts = [
    ...claims,
    ...year.issues.map(({ message }) => message),
    ...year.toReview.documentIds,
    ...documents.map(({ id, status, conflicts }) => [id, status, conflicts.length].join()),
    useAccount.getState().profile?.occupation,
  ];
  const fingerprint = bytesToHex(sha256(utf8ToBytes(facts.sort().join("\n"))));
  fingerprints.set(year, fingerprint);
  return fingerprint;
}

export async function runAudit(fy: number) {
  await flush();
  const fingerprint = fingerprintOf(yearOf(getBooks(), fy));
  const report = await postAudit(fy);
  useAudits.setState(({ byYear }) => ({ byYear: { ...byYear, [fy]: { report, fingerprint } } }));
}
