// The user's last decision on a kind of thing from a seller is where the next suggestion for it starts.
import { type Deduction, type Document, habitId, recordsOfKind } from "@tax-receipts/core";
import type { Ledger } from "../documents/ledger";
import { liveRecords, withIds, writeRecord } from "../records/stored-record";

const NO_HABIT = ["unknown", "surcharge"];

/** A repaid purchase, a rejected copy and a private receipt that was only cleared say nothing of the next purchase. */
function teachesNothing({ duplicateOf }: Document, { userDecision, reimbursed, category, editedByUser }: Deduction) {
  const isCopyRejected = userDecision === "rejected" && duplicateOf !== null;
  return reimbursed || isCopyRejected || (category === "none" && !editedByUser);
}

/** Undoing a decision forgets what it taught. */
export async function learnHabits(ledger: Ledger, document: Document, deduction: Deduction) {
  const seller = document.merchant;
  const itemKinds = deduction.itemKinds.filter((kind) => !NO_HABIT.includes(kind));
  if (!seller || !itemKinds.length || deduction.carried) return;
  const ids = itemKinds.map((itemKind) => habitId(seller, itemKind));
  const known = recordsOfKind(await liveRecords(ledger.tx, ledger.userId, withIds(ids)), "habit");

  const { id: deductionId, userDecision, label, category, workUsePct, vehicleId, forBusiness } = deduction;
  if (userDecision === "pending" || teachesNothing(document, deduction)) {
    for (const habit of known) if (habit.deductionId === deductionId) await writeRecord(ledger, habit.id, null);
    return;
  }
  const choice = { category, workUsePct, userDecision, vehicleId, forBusiness };
  for (const itemKind of itemKinds) {
    const habit = known.find((other) => other.itemKind === itemKind);
    const isKnown =
      habit && Object.entries(choice).every(([name, value]) => habit[name as keyof typeof choice] === value);
    if (isKnown) continue;
    await writeRecord(ledger, habitId(seller, itemKind), {
      kind: "habit",
      seller,
      itemKind,
      label,
      deductionId,
      ...choice,
    });
  }
}
