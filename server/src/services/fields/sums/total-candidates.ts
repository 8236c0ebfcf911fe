import { sizeOf, type Entry } from "./entries";

export interface Candidate {
  cents: number;
  /** Where this amount is printed, best label first. */
  entries: Entry[];
  /** How firmly its best label says "this is the total". */
  weight: number;
}

export const WEIGHTS = { newCharges: 8, total: 6, due: 4.5, payment: 3, subtotal: 2, unnamed: 0.5 };
/** A letter may give the amount only in a sentence: "Thank you for your gift of $50". */
const PAYMENT_WORDS = ["paid", "total", "due", "donation", "prepaid"] as const;
const MAX_CANDIDATES = 12;

function weightOf(entry: Entry, isAfterPayment: boolean): number {
  const { role, concepts, isPlain } = entry;
  if (entry.isInProse) {
    const tellsOfPayment = PAYMENT_WORDS.some((concept) => concepts.has(concept));
    return tellsOfPayment && role !== "tax" && !concepts.has("aside") ? WEIGHTS.payment : 0;
  }
  if (role === "item") return WEIGHTS.unnamed;
  // A bare "Balance" may be what is left on a card.
  if (role === "due" && !concepts.has("due")) return WEIGHTS.subtotal;
  if (role === "payment") return concepts.has("cash") ? WEIGHTS.subtotal : WEIGHTS.payment;
  if (role !== "total" && role !== "newCharges" && role !== "due" && role !== "subtotal") return 0;
  // After a payment come the card slip and what is left to pay, which may be a part of the cost or more than it.
  const discount = (isAfterPayment && role !== "newCharges" ? 1.5 : 0) + (isPlain ? 0 : 1);
  return WEIGHTS[role] + (concepts.has("final") || (role === "total" && concepts.has("due")) ? 0.5 : 0) - discount;
}

/** The amounts that could be the total, each once, best label first. */
export function findCandidates(entries: Entry[]): Candidate[] {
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
