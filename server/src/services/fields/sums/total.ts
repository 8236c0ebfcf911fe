import weights from "../../../../data/reading/total-weights.json";
import { isShaky } from "../text/lines";
import { best } from "../text/words";
import { ranked, weigh, type Signs, type Verdict } from "../weighing";
import { sizeOf, withRole, type MoneyEntry } from "./entries";
import { purchases, type Charge, type ItemSums } from "./item-sums";
import { findCandidates, LABEL_WEIGHTS, type Candidate } from "./total-candidates";
import { findSteps, hasLooseEnd, isAfterOtherMoney, paidAmounts, taxAgrees } from "./total-checks";

export interface Total extends Candidate {
  /** The items that add up to it, if any do. */
  charges: Charge[] | undefined;
  /** How many of the receipt's own sums agree with it. */
  witnesses: number;
  isDoubtful: boolean;
  runnerUp: Candidate | undefined;
  /** What was considered, likeliest first. */
  verdicts: Verdict[];
}

interface WeighedTotal extends Pick<Total, keyof Candidate | "charges" | "witnesses"> {
  signs: Signs<keyof typeof weights.signs>;
  score: number;
  /** The sums that could be made, and came to something else. */
  fails: Record<"payments" | "items" | "subtotal", boolean>;
  omitsItems: boolean;
}

const CLEAR_LEAD = 1.5;

const countOf = (facts: Record<string, boolean>) => Object.values(facts).filter(Boolean).length;

function weighTotals(entries: MoneyEntry[], items: ItemSums): WeighedTotal[] {
  const candidates = findCandidates(entries, items);
  const steps = findSteps(entries);
  const paid = paidAmounts(entries);
  const taxes = withRole(entries, "tax");
  const smallestTax = best(taxes.map(sizeOf).filter(Boolean), (cents) => -cents) ?? 0;
  const subtotals = withRole(entries, "subtotal").map(sizeOf);
  const hasChange = withRole(entries, "change").some(({ cents }) => cents);
  const namedTotals = candidates.filter(({ weight }) => weight > LABEL_WEIGHTS.due);
  const largest = best(namedTotals, ({ cents }) => cents);

  return candidates.map((candidate) => {
    const { cents, weight } = candidate;
    const printed = candidate.entries.filter((entry) => entry.role !== "item" && sizeOf(entry) === cents);
    const asSum = printed.filter(({ role }) => role !== "payment");
    const isOnlyCharge = items.listed.length === 1 && items.listed[0]?.cents === cents;
    const charges = weight > LABEL_WEIGHTS.unnamed || isOnlyCharge ? items.addingTo(cents) : undefined;
    const hasMostItems = !!charges && charges.length * 2 >= items.listed.length;
    const checks = {
      items: hasMostItems && !charges.some(({ entry }) => printed.includes(entry)),
      steps: steps.some(({ to }) => to === cents),
      // A payment cannot vouch for itself.
      payments: paid.has(cents) && (printed.length !== 1 || asSum.length === 1),
      tax: taxAgrees(taxes, cents),
      repeated: asSum.length > 1,
    };
    const leadsBack = (to: number) => steps.some((back) => back.from === to && back.to === cents);
    const isBeforeTax = smallestTax > 0 && asSum.some(({ concepts }) => concepts.has("excluding"));
    const signs = {
      label: weight,
      ...checks,
      leavesChange: checks.payments && hasChange,
      largest: candidate === largest,
      lacksTax: smallestTax > cents || isBeforeTax,
      onTheWay: steps.some(({ from, to }) => from === cents && !leadsBack(to)),
      afterOtherMoney: isAfterOtherMoney(entries, candidate, candidates),
    };
    return {
      ...candidate,
      charges,
      signs,
      score: weigh(signs, weights.signs),
      witnesses: countOf(checks),
      fails: {
        payments: paid.size > 0 && !paid.has(cents),
        items: items.listed.length > 0 && !checks.items,
        subtotal: subtotals.length > 0 && !subtotals.includes(cents) && !checks.steps && !checks.items,
      },
      omitsItems: purchases(charges ?? []) < purchases(items.listed),
    };
  });
}

/** A label or a payment says that it is the total, or the items and the GST both do. */
function isNamed({ weight, entries, signs, witnesses, fails }: WeighedTotal): boolean {
  const wasPaid = weight === LABEL_WEIGHTS.payment || entries.some(({ role }) => role === "payment");
  const isProven = !!signs.items && !!signs.tax && countOf(fails) === 0;
  return weight > LABEL_WEIGHTS.payment || !!signs.payments || (wasPaid && witnesses > 0) || isProven;
}

/** Exact text needs only a clear label. */
function isSureInText(entries: MoneyEntry[], total: WeighedTotal): boolean {
  const failures = countOf(total.fails);
  const isOnlyAmount = entries.every(
    (entry) => sizeOf(entry) === total.cents || entry.isInProse || entry.role === "tax",
  );
  const isSumOfAll = total.signs.items && !failures && !total.omitsItems;
  return !!(isNamed(total) || isOnlyAmount || isSumOfAll) && (failures < 2 || total.witnesses > 0);
}

/** A scan's digits need the receipt's arithmetic too, unless it has none and they were read cleanly. */
function isSureInScan(entries: MoneyEntry[], total: WeighedTotal): boolean {
  const { signs, fails } = total;
  // GST pins a total down only to within a few cents, and some of the items may add up by chance.
  const proofs = total.witnesses - Number(signs.tax) - Number(!!signs.items && total.omitsItems);
  // One misread item spoils their sum, which says little against a total that other sums reach to the cent.
  const objections = Number(fails.payments) + Number(fails.subtotal && !signs.payments);
  const isClean = total.entries.some(
    (entry) =>
      sizeOf(entry) === total.cents && !isShaky(entry.cell) && (signs.items || entry.alternatives.length === 0),
  );
  const isBorneOut = proofs > objections || (isClean && countOf(fails) === 0);
  const isPrinted = !!signs.leavesChange || total.entries.some(({ isGuess }) => !isGuess);
  return isNamed(total) && isBorneOut && isPrinted && !hasLooseEnd(entries, total, total.charges);
}

/** Chooses the amount that its label and the receipt's own arithmetic best bear out. */
export function findTotal(entries: MoneyEntry[], items: ItemSums): Total | null {
  const all = ranked(weighTotals(entries, items));
  const [winner, rival] = all;
  if (!winner || (winner.weight <= LABEL_WEIGHTS.unnamed && rival && !winner.witnesses)) return null;
  const isContested = !!rival && winner.score - rival.score < CLEAR_LEAD;
  const isExact = winner.entries.some(({ line }) => line.isExact);
  const isSure = isExact ? isSureInText : isSureInScan;
  // The best label may stand beside a misread digit, when the sums bear out another total and not this one.
  const isOutwitnessed =
    !isExact && !winner.witnesses && all.some((other) => other.weight >= LABEL_WEIGHTS.due && other.witnesses > 0);
  return {
    ...winner,
    isDoubtful: isContested || isOutwitnessed || !isSure(entries, winner),
    runnerUp: all.slice(1).find(({ weight }) => weight > LABEL_WEIGHTS.unnamed),
    verdicts: all.map(({ cents, signs, score }) => ({ value: cents, signs, score })),
  };
}
