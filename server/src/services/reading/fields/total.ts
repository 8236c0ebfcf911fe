import { sizeOf, withRole, type Entry } from "./entries";
import type { Charge, ItemSums } from "./item-sums";
import { findSteps, paidAmounts, taxAgrees } from "./total-checks";
import { best } from "./words";

export interface Total {
  cents: number;
  /** Where this amount is printed, best label first. */
  entries: Entry[];
  /** The items that add up to it, if any do. */
  charges: Charge[] | undefined;
  isDoubtful: boolean;
}

interface Candidate {
  cents: number;
  entries: Entry[];
  /** How firmly its best label says "this is the total". */
  weight: number;
}

const WEIGHTS = { newCharges: 7, total: 6, due: 4.5, payment: 3, subtotal: 2, unnamed: 0.5 };
const MAX_CANDIDATES = 12;
const CLEAR_LEAD = 1.5;

function weightOf(entry: Entry, isAfterPayment: boolean): number {
  const { role, concepts, isPlain } = entry;
  if (role === "item")
    return entry.isInProse && (concepts.has("paid") || concepts.has("total")) ? WEIGHTS.payment : WEIGHTS.unnamed;
  if (role === "payment") return concepts.has("cash") ? WEIGHTS.subtotal : WEIGHTS.payment;
  if (role !== "total" && role !== "newCharges" && role !== "due" && role !== "subtotal") return 0;
  // After a payment come the card slip and what is left to pay, which may be a part of the cost or more than it.
  const discount = (isAfterPayment && role !== "newCharges" ? 1.5 : 0) + (isPlain ? 0 : 1);
  return WEIGHTS[role] + (concepts.has("final") ? 0.5 : 0) - discount;
}

function findCandidates(entries: Entry[]): Candidate[] {
  const byAmount = new Map<number, Candidate>();
  const add = (cents: number, entry: Entry, weight: number) => {
    const candidate = byAmount.get(cents) ?? { cents, entries: [], weight: 0 };
    if (weight > candidate.weight) byAmount.set(cents, { cents, entries: [entry, ...candidate.entries], weight });
    else candidate.entries.push(entry);
  };
  let isAfterPayment = false;
  for (const entry of entries) {
    const weight = weightOf(entry, isAfterPayment);
    if (entry.isGuess && (entry.role !== "total" || !entry.isPlain)) continue;
    // Zero is a paid invoice's balance, unless it is all that was charged.
    if (weight > 0 && (entry.cents || (entry.role === "total" && !entry.concepts.has("due")))) {
      add(sizeOf(entry), entry, !entry.cents ? 1 : entry.isGuess ? weight - 2 : weight);
      if (weight > WEIGHTS.payment) for (const cents of entry.alternatives) add(Math.abs(cents), entry, weight - 2);
    }
    isAfterPayment ||= (entry.role === "payment" || entry.role === "prepaid") && entry.isPlain && !entry.isGuess;
  }
  return [...byAmount.values()].sort((a, b) => b.weight - a.weight || b.cents - a.cents).slice(0, MAX_CANDIDATES);
}

/** Chooses the printed amount that its label and the receipt's own arithmetic best bear out. */
export function findTotal(entries: Entry[], items: ItemSums): Total | null {
  const candidates = findCandidates(entries);
  const steps = findSteps(entries);
  const paid = paidAmounts(entries);
  const taxes = withRole(entries, "tax");
  const cashOuts = withRole(entries, "cashOut").map(sizeOf).filter(Boolean);
  const largest = best(
    candidates.filter(({ weight }) => weight >= WEIGHTS.total - 1),
    ({ cents }) => cents,
  );

  const judged = candidates.map((candidate) => {
    const { cents, weight } = candidate;
    const printed = candidate.entries.filter((entry) => entry.role !== "item" && sizeOf(entry) === cents);
    const isOnlyPayment = printed.every(({ role }) => role === "payment") && weight <= WEIGHTS.payment;
    const charges = weight > WEIGHTS.unnamed ? items.addingTo(cents) : undefined;
    const checks = {
      items: !!charges && charges.length * 2 >= items.listed.length,
      steps: steps.some(({ to }) => to === cents),
      payments: paid.has(cents) && !(isOnlyPayment && printed.length === 1),
      tax: taxAgrees(taxes, cents),
      repeated: printed.filter(({ role }) => role !== "payment").length > 1,
    };
    const witnesses = Object.values(checks).filter(Boolean).length;
    const isStepOnTheWay = steps.some(
      ({ from, to }) => from === cents && !steps.some((back) => back.from === to && back.to === from),
    );
    const includesCashOut = cashOuts.some((out) => candidates.some((other) => other.cents === cents - out));
    const score =
      weight + 2 * witnesses + (candidate === largest ? 1 : 0) - (isStepOnTheWay || includesCashOut ? 10 : 0);
    return { ...candidate, charges, checks, witnesses, score };
  });

  const [winner, rival] = judged.sort((a, b) => b.score - a.score);
  if (!winner || (winner.weight <= WEIGHTS.unnamed && candidates.length > 1 && !winner.witnesses)) return null;
  const { cents, charges, checks, witnesses, weight } = winner;
  const isNamed = weight > WEIGHTS.payment || checks.payments || (weight === WEIGHTS.payment && witnesses > 0);
  const isContested = !!rival && winner.score - rival.score < CLEAR_LEAD;
  const failures = Number(paid.size > 0 && !checks.payments) + Number(items.listed.length > 0 && !checks.items);
  // GST pins a total down only to within a few cents, so it cannot vouch for a scanned one alone.
  const isBorneOut = witnesses > Number(checks.tax) && witnesses > failures;
  const isExact = winner.entries.some(({ line }) => line.isExact);
  const isSure = isExact
    ? (isNamed || candidates.length === 1) && (failures < 2 || witnesses > 0)
    : isNamed && isBorneOut;
  return { cents, entries: winner.entries, charges, isDoubtful: isContested || !isSure };
}
