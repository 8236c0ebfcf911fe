import { best } from "../text/words";
import { sizeOf, withRole, type Entry } from "./entries";
import { purchases, type Charge, type ItemSums } from "./item-sums";
import { findCandidates, WEIGHTS, type Candidate } from "./total-candidates";
import { findSteps, hasLooseEnd, isAfterOtherMoney, paidAmounts, taxAgrees } from "./total-checks";

export interface Total extends Candidate {
  /** The items that add up to it, if any do. */
  charges: Charge[] | undefined;
  /** How many of the receipt's own sums agree with it. */
  witnesses: number;
  isDoubtful: boolean;
}

interface Judged extends Omit<Total, "isDoubtful"> {
  checks: Record<"items" | "steps" | "payments" | "tax" | "repeated", boolean>;
  /** How many sums could be made, and came to something else. */
  failures: number;
  omitsItems: boolean;
  score: number;
}

const WITNESS_SCORE = 2;
const RULED_OUT_SCORE = -10;
const CLEAR_LEAD = 1.5;

function judge(entries: Entry[], items: ItemSums): Judged[] {
  const candidates = findCandidates(entries);
  const steps = findSteps(entries);
  const paid = paidAmounts(entries);
  const taxes = withRole(entries, "tax");
  const taxCents = sizeOf(
    best(
      taxes.filter((tax) => tax.cents),
      (tax) => -sizeOf(tax),
    ) ?? { cents: 0 },
  );
  const subtotals = withRole(entries, "subtotal").map(sizeOf);
  const hasChange = withRole(entries, "change").some(({ cents }) => cents);
  const largest = best(
    candidates.filter(({ weight }) => weight > WEIGHTS.due),
    ({ cents }) => cents,
  );

  return candidates.map((candidate) => {
    const { cents, weight } = candidate;
    const printed = candidate.entries.filter((entry) => entry.role !== "item" && sizeOf(entry) === cents);
    const asSum = printed.filter(({ role }) => role !== "payment");
    const isOnlyCharge = items.listed.length === 1 && items.listed[0]?.cents === cents;
    const charges = weight > WEIGHTS.unnamed || isOnlyCharge ? items.addingTo(cents) : undefined;
    const checks = {
      items:
        !!charges && charges.length * 2 >= items.listed.length && !charges.some(({ entry }) => printed.includes(entry)),
      steps: steps.some(({ to }) => to === cents),
      // A payment cannot vouch for itself.
      payments: paid.has(cents) && (printed.length !== 1 || asSum.length === 1),
      tax: taxAgrees(taxes, cents),
      repeated: asSum.length > 1,
    };
    const witnesses = Object.values(checks).filter(Boolean).length;
    const failures = [
      paid.size > 0 && !paid.has(cents),
      items.listed.length > 0 && !checks.items,
      subtotals.length > 0 && !subtotals.includes(cents) && !checks.steps && !checks.items,
    ].filter(Boolean).length;
    const isOnTheWay = steps.some(
      ({ from, to }) => from === cents && !steps.some((back) => back.from === to && back.to === from),
    );
    const lacksTax = taxCents > cents || (taxCents > 0 && asSum.some(({ concepts }) => concepts.has("excluding")));
    const score =
      weight -
      WITNESS_SCORE * Number(lacksTax) +
      WITNESS_SCORE * (witnesses + Number(checks.payments && hasChange)) +
      Number(candidate === largest) +
      (isOnTheWay || isAfterOtherMoney(entries, candidate, candidates) ? RULED_OUT_SCORE : 0);
    const omitsItems = purchases(charges ?? []) < purchases(items.listed);
    return { ...candidate, charges, omitsItems, checks, witnesses, failures, score };
  });
}

/** Exact text needs only a clear label. A scan needs the receipt's arithmetic too. */
function isSure(entries: Entry[], total: Judged): boolean {
  const { cents, weight, checks, witnesses, failures } = total;
  const wasPaid = weight === WEIGHTS.payment || total.entries.some(({ role }) => role === "payment");
  const isProven = checks.items && checks.tax && !failures;
  const isNamed = weight > WEIGHTS.payment || checks.payments || (wasPaid && witnesses > 0) || isProven;
  if (total.entries.some(({ line }) => line.isExact)) {
    const isOnlyAmount = entries.every((entry) => sizeOf(entry) === cents || entry.isInProse || entry.role === "tax");
    const isSumOfAll = checks.items && !failures && !total.omitsItems;
    return (isNamed || isOnlyAmount || isSumOfAll) && (failures < 2 || witnesses > 0);
  }
  // GST pins a total down only to within a few cents, and some of the items may add up by chance.
  const isBorneOut = witnesses > Number(checks.tax) + Number(checks.items && total.omitsItems) && witnesses > failures;
  return (
    isNamed &&
    isBorneOut &&
    total.entries.some(({ isGuess }) => !isGuess) &&
    !hasLooseEnd(entries, total, total.charges)
  );
}

/** Chooses the printed amount that its label and the receipt's own arithmetic best bear out. */
export function findTotal(entries: Entry[], items: ItemSums): Total | null {
  const [winner, rival] = judge(entries, items).sort((a, b) => b.score - a.score);
  if (!winner || (winner.weight <= WEIGHTS.unnamed && rival && !winner.witnesses)) return null;
  const isContested = !!rival && winner.score - rival.score < CLEAR_LEAD;
  return { ...winner, isDoubtful: isContested || !isSure(entries, winner) };
}
