// What a document still needs from its owner.
import { sumCents } from "../money";
import type { Deduction } from "../schemas/deduction";
import type { Document, FieldName, LineItem } from "../schemas/document";
import { linesAddUp, unlistedCents } from "./costs";
import { directDeductions, ownersOf } from "./lines";
import { isItem } from "./net-lines";
import { isPurchase } from "./permissions";

/** Only these can count toward a total. */
export const isClaim = ({ userDecision, category }: Deduction) => userDecision === "accepted" && category !== "none";

export const hasClaim = (document: Document) => isPurchase(document) && document.deductions.some(isClaim);

/** Something plainly private needs no decision. Something that was not recognised does. */
export const awaitsDecision = ({ userDecision, category, confidence, editedByUser }: Deduction) =>
  userDecision === "pending" && (category !== "none" || (confidence === "low" && !editedByUser));

/** A claim's amount rests on the total and the lines, and its year on the date. A stub has none of them to check. */
export function hasUnsureFigures({ locked, docDate, statementFy, doubtfulFields, lineItems }: Document): boolean {
  const matters = (name: FieldName) =>
    name === "totalCents" || name === "docDate" || (name === "lineItems" && lineItems.length > 0);
  return !locked && ((!docDate && statementFy === null) || doubtfulFields.some(matters));
}

export const needsReview = (document: Document) =>
  isPurchase(document) &&
  (document.deductions.some(awaitsDecision) || (hasClaim(document) && hasUnsureFigures(document)));

export const costOf = (deductions: Deduction[]) => sumCents(deductions.map((deduction) => deduction.costCents));

/** The items that no accepted claim covers. */
export function unclaimedLines(document: Document): LineItem[] {
  const owners = ownersOf(document);
  const isClaimed = (owner?: Deduction) => owner !== undefined && isClaim(owner);
  return document.lineItems.filter((line) => isItem(line) && !isClaimed(owners.get(line.id)));
}

/** How much can be claimed by typing an amount. Where there are lines, that is only what they leave unexplained. */
export function typeableCents(document: Document): number {
  const claims = directDeductions(document).filter(isClaim);
  const unclaimedCents = (document.totalCents ?? 0) - costOf(claims);
  if (!document.lineItems.some(isItem)) return unclaimedCents;
  const typedCents = costOf(claims.filter(({ basis }) => basis.kind === "amount"));
  return linesAddUp(document) ? 0 : Math.max(0, Math.min(unclaimedCents, unlistedCents(document) - typedCents));
}

/** The cost of what may be claimed in a basket that is mostly private, or else zero. */
export function hiddenClaimCents(document: Document): number {
  const direct = directDeductions(document);
  const claimable = direct.filter((deduction) => deduction.category !== "none" && deduction.workUsePct > 0);
  const privateCents = costOf(direct.filter(({ category }) => category === "none"));
  return costOf(claimable) < privateCents ? costOf(claimable.filter(awaitsDecision)) : 0;
}
