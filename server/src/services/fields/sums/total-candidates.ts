import { sumCents } from "@tax-receipts/core";
import weights from "../../../../data/reading/total-weights.json";
import { weigh } from "../weighing";
import { sizeOf, withRole, type MoneyEntry } from "./entries";
import type { ItemSums } from "./item-sums";

export interface Candidate {
  cents: number;
  /** Where this amount is printed, best label first. */
  entries: MoneyEntry[];
  /** How firmly its best label says "this is the total". */
  weight: number;
}

export const LABEL_WEIGHTS = weights.labels;
/** A letter may give the amount only in a sentence: "Thank you for your gift of $50". */
const PAYMENT_WORDS = ["paid", "total", "due", "donation", "prepaid", "refund"] as const;
const SPEAKS_OF_OTHERS = /\b(?:supporters|donors|members|customers|every|could|can|would|up to|over|orders|spend)\b/i;
const MAX_CANDIDATES = 12;

function weightInProse({ role, concepts, labelCells }: MoneyEntry): number {
  const tellsOfPayment = PAYMENT_WORDS.some((concept) => concepts.has(concept));
  const clause =
    labelCells
      .join(" ")
      .split(/[.!?] /)
      .at(-1) ?? "";
  const isOther = role === "tax" || concepts.has("aside") || SPEAKS_OF_OTHERS.test(clause);
  return tellsOfPayment && !isOther ? LABEL_WEIGHTS.payment : 0;
}

function weightOf(entry: MoneyEntry, isAfterPayment: boolean): number {
  const { role, concepts, isPlain } = entry;
  if (entry.isInProse) return weightInProse(entry);
  if (role === "item") return LABEL_WEIGHTS.unnamed;
  // A bare "Balance" may be what is left on a card.
  if (role === "due" && !concepts.has("due")) return LABEL_WEIGHTS.subtotal;
  if (role === "payment") return concepts.has("cash") ? LABEL_WEIGHTS.subtotal : LABEL_WEIGHTS.payment;
  if (role !== "total" && role !== "newCharges" && role !== "due" && role !== "subtotal") return 0;

  const signs = {
    // After a payment come the card slip and what is left to pay, which may be a part of the cost or more than it.
    afterPayment: isAfterPayment && role !== "newCharges",
    otherWords: !isPlain,
    final: concepts.has("final") || (role === "total" && concepts.has("due")),
    lostPoint: entry.isGuess,
  };
  return LABEL_WEIGHTS[role] + weigh(signs, weights.labelSigns);
}

/** A till may take a gift card off before it prints any total. The goods then cost what is left plus the card. */
function costBeforePrepayments(entries: MoneyEntry[], items: ItemSums): Candidate | undefined {
  const prepayments = withRole(entries, "prepaid");
  const [first] = prepayments;
  const left = first && withRole(entries, "total", "due", "payment").find(({ at }) => at > first.at);
  if (!left) return;
  const cents = sizeOf(left) + sumCents(prepayments.filter(({ at }) => at < left.at).map(sizeOf));
  const isSumOfItems = items.addingTo(cents) && !items.addingTo(sizeOf(left));
  return isSumOfItems ? { cents, entries: [left], weight: LABEL_WEIGHTS.due } : undefined;
}

/** The amounts that could be the total, each once, best label first. */
export function findCandidates(entries: MoneyEntry[], items: ItemSums): Candidate[] {
  const byAmount = new Map<number, Candidate>();
  const add = (cents: number, entry: MoneyEntry, weight: number) => {
    const candidate = byAmount.get(cents) ?? { cents, entries: [], weight: 0 };
    if (weight > candidate.weight) byAmount.set(cents, { cents, entries: [entry, ...candidate.entries], weight });
    else candidate.entries.push(entry);
  };
  let isAfterPayment = false;
  for (const entry of entries) {
    if (entry.isGuess && (entry.role !== "total" || !entry.isPlain)) continue;
    const weight = weightOf(entry, isAfterPayment);
    // Zero is a paid invoice's balance, unless it is all that was charged.
    const mayBeZero = entry.role === "total" && !entry.concepts.has("due");
    if (weight > 0 && entry.cents) add(sizeOf(entry), entry, weight);
    else if (weight > 0 && mayBeZero) add(0, entry, LABEL_WEIGHTS.zero);
    if (weight > LABEL_WEIGHTS.payment && entry.cents) {
      for (const cents of entry.alternatives) add(Math.abs(cents), entry, weight + weights.labelSigns.lostPoint);
    }
    isAfterPayment ||= (entry.role === "payment" || entry.role === "prepaid") && entry.isPlain && !entry.isGuess;
  }
  const cost = costBeforePrepayments(entries, items);
  if (cost) add(cost.cents, cost.entries[0]!, cost.weight);
  return [...byAmount.values()].sort((a, b) => b.weight - a.weight || b.cents - a.cents).slice(0, MAX_CANDIDATES);
}
