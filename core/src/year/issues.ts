// What the year knows to be unanswered or unsupported.
import { netLines } from "../claims/net-lines";
import { hasUnsureFigures } from "../claims/standing";
import { fyOf, fySpan } from "../financial-year";
import { formatMoney, sumCents } from "../money";
import { ratesFor } from "../rates";
import type { Document } from "../schemas/document";
import type { Trip } from "../schemas/record";
import { possibleSets } from "./identical";
import type { LinkedBooks } from "./links";
import type { Claim, Year, YearIssue } from "./types";
import { logbookStanding } from "./vehicles";

type Priced = Pick<Year, "fy" | "vehicles" | "home"> & { accepted: Claim[] };

const mayBeClaimed = ({ deductions }: Document) =>
  deductions.some(({ category, userDecision }) => category !== "none" && userDecision !== "rejected");

function refundIssues(books: LinkedBooks, fy: number): YearIssue[] {
  return books.refunds.flatMap(({ refund, purchase }): YearIssue[] => {
    if (refund.fy !== fy) return [];
    if (!purchase) {
      const message = "Say which purchase this refund is for. Until then it reduces no claim.";
      return [{ code: "refund-unmatched", message, documentIds: [refund.id] }];
    }
    if (purchase.fy >= fy || !(purchase.locked || mayBeClaimed(purchase))) return [];
    const message = `This refund is for a purchase in ${fySpan(purchase.fy)}. If you claimed it, that return may need amending.`;
    return [{ code: "refund-earlier-year", message, documentIds: [refund.id, purchase.id] }];
  });
}

function duplicateIssues(books: LinkedBooks, fy: number, accepted: Claim[]): YearIssue[] {
  const laterYears = new Set(accepted.filter(({ assets }) => assets.length).map(({ document }) => document?.id));
  const groups = [...new Set(books.copies.values())].filter((group) =>
    group.some((one) => one.fy === fy || laterYears.has(one.id)),
  );
  return groups.map((group) => ({
    code: "duplicate",
    message: "These look like one purchase, so it is counted once. If you bought it again, say so on the later one.",
    documentIds: group.map(({ id }) => id).reverse(),
  }));
}

function setIssues(books: LinkedBooks, fy: number): YearIssue[] {
  const claimedAtOnce = books.equipment.filter(
    ({ deduction, piece }) =>
      deduction.fy === fy && deduction.userDecision === "accepted" && !books.identical.has(piece.lines[0]?.id ?? ""),
  );
  return possibleSets(claimedAtOnce).map((set) => {
    const cost = formatMoney(sumCents(set.map((one) => one.costCents)));
    const names = set.slice(0, 3).map(({ piece }) => piece.name);
    return {
      code: "possible-set",
      message: `Are these a set, made or sold to go together? ${names.join(", ")}${set.length > 3 ? " and others" : ""} cost ${cost}, and a set over $300 is claimed over its life.`,
      documentIds: [...new Set(set.map(({ document }) => document.id))],
      deductionIds: [...new Set(set.map(({ deduction }) => deduction.id))],
    };
  });
}

function documentIssues(document: Document): YearIssue[] {
  const issues: YearIssue[] = [];
  const documentIds = [document.id];
  if (hasUnsureFigures(document)) {
    const message =
      "A claim rests on a total, date or lines that we could not be sure of. Check them against the receipt.";
    issues.push({ code: "unsure-figures", message, documentIds });
  }
  if (document.readKind === "bank-statement") {
    const message = "A bank record does not show what was bought. Keep other evidence with it, such as an invoice.";
    issues.push({ code: "missing-evidence", message, documentIds });
  }
  const mayMatter = document.deductions.length > 1 && document.lineItems.some((line) => line.amountCents < 0);
  for (const { id, description } of mayMatter ? netLines(document.lineItems).unclearDiscounts : []) {
    const message = `Is “${description}” for the item above it, or for the whole basket? We took it off the item.`;
    issues.push({ code: "unclear-discount", message, documentIds, lineItemId: id });
  }
  return issues;
}

function claimIssues({ id, document, recordIds, notes, gainCents, label }: Claim): YearIssue[] {
  if (!notes.length && !gainCents) return [];
  const about = document
    ? { documentIds: [document.id], deductionIds: [id] }
    : { documentIds: [], recordId: recordIds[0] };
  const issues = notes.flatMap(({ code, text }): YearIssue[] =>
    code === "rule-change" || code === "which-vehicle" ? [{ code, message: text, ...about }] : [],
  );
  if (!gainCents) return issues;
  const message = `${label} sold for more than it was still worth. Declare ${formatMoney(gainCents)} as income.`;
  return [...issues, { code: "gain", message, ...about }];
}

/** Equipment is entered by hand for its later years. In the year of its purchase it is an expense like any other. */
function unreceiptedIssues({ fy, accepted }: Priced): YearIssue[] {
  const bought = accepted.filter(
    ({ origin, date, deductibleCents }) => origin === "equipment" && deductibleCents > 0 && date && fyOf(date) === fy,
  );
  return bought.map(({ id, label }) => ({
    code: "missing-evidence",
    message: `${label} is new in ${fySpan(fy)} and has no receipt here. Add its receipt, and delete it from Equipment.`,
    documentIds: [],
    recordId: id,
  }));
}

function vehicleIssues({ fy, vehicles, accepted }: Priced, trips: Trip[]): YearIssue[] {
  const documentsOf = (claims: Claim[]) => [...new Set(claims.flatMap(({ document }) => document?.id ?? []))];
  if (!vehicles.length) {
    const documentIds = documentsOf(accepted.filter((claim) => claim.category === "D1" && claim.deductibleCents > 0));
    const message = "A car's running costs need a 12-week logbook. Add your vehicle, and compare the two methods.";
    return documentIds.length ? [{ code: "no-logbook", message, documentIds }] : [];
  }
  return vehicles.flatMap(({ vehicle, km, kmCents, method, sharePct }) => {
    const issues: YearIssue[] = [];
    const about = { documentIds: [], recordId: vehicle.id };
    const costs = documentsOf(accepted.filter((claim) => claim.vehicle === vehicle));
    const lacks = logbookStanding(vehicle, trips)?.lacks;
    if (lacks && method !== "km") {
      issues.push({
        code: "unfinished-logbook",
        message: `The logbook for ${vehicle.name} is not finished. ${lacks}`,
        ...about,
      });
    } else if (method !== "km" && sharePct === null && costs.length) {
      issues.push({
        code: "no-logbook",
        message: `Give ${vehicle.name} a work share, so that its costs count.`,
        ...about,
      });
    }
    if (vehicle.isCar && km > 0 && kmCents === null) {
      const message = `This version has no cents per kilometre rate for ${fySpan(fy)}, so trips add nothing yet.`;
      issues.push({ code: "no-rate", message, ...about });
    }
    return issues;
  });
}

function diaryIssues({ fy, home, accepted }: Priced, hasHomeBill: boolean): YearIssue[] {
  const issues: YearIssue[] = [];
  const add = (code: YearIssue["code"], message: string) => issues.push({ code, message, documentIds: [] });
  if (home.hours > 0 && home.fixedCents === null) add("no-rate", `Home hours are not priced for ${fySpan(fy)}.`);
  if (home.hours > 0 && home.method === "fixed" && !hasHomeBill) {
    add("missing-evidence", "The fixed rate needs one bill for each cost that it covers, such as power or internet.");
  }
  const laundryCents = sumCents(accepted.map((claim) => (claim.origin === "laundry" ? claim.deductibleCents : 0)));
  if (laundryCents > (ratesFor(fy)?.laundryWithoutReceiptsCents ?? 0)) {
    add("missing-evidence", "Beside your count of loads, keep evidence of what washing costs you, such as a receipt.");
  }
  return issues;
}

export function issuesOf(books: LinkedBooks, year: Priced, trips: Trip[]): YearIssue[] {
  const { fy, accepted } = year;
  const counted = new Set(
    accepted.flatMap(({ document, deductibleCents }) => (document && deductibleCents ? document : [])),
  );
  const hasHomeBill = books.documents.some(
    (one) => one.fy === fy && one.things?.some(({ role }) => role === "home-cost"),
  );
  return [
    ...accepted.flatMap(claimIssues),
    ...refundIssues(books, fy),
    ...duplicateIssues(books, fy, accepted),
    ...setIssues(books, fy),
    ...[...counted].flatMap(documentIssues),
    ...unreceiptedIssues(year),
    ...vehicleIssues(year, trips),
    ...diaryIssues(year, hasHomeBill),
  ];
}
