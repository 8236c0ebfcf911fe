import { followsVehicle, waitingLike } from "@tax-receipts/core";
import type { DeductionProps } from "@/components/deductions/actions";
import { Button } from "@/components/ui";
import { t } from "@/lib/i18n";
import { claimFor, useBooks, yearOf } from "@/lib/store/year";
import { useBatch } from "./useBatch";

/** After a decision, offers it for the same seller's other receipts of that kind. */
export function OfferForOthers({ document, deduction }: DeductionProps) {
  const books = useBooks();
  const [decide, deciding] = useBatch();
  const { userDecision, category, workUsePct, vehicleId, forBusiness, reimbursed, fy } = deduction;
  const others = reimbursed ? [] : waitingLike(books, yearOf(books, fy), document, deduction);
  if (userDecision === "pending" || !others.length) return null;

  const claim = claimFor(books, deduction);
  const isRejected = userDecision === "rejected";
  const offer = isRejected ? "reject" : claim && followsVehicle(claim) ? "accept" : "share";
  const choices = isRejected ? {} : { category, workUsePct, vehicleId, forBusiness };
  return (
    <Button
      label={t(`triage.others.${offer}`, { count: others.length, percent: workUsePct })}
      variant="secondary"
      busy={deciding}
      onPress={() => decide(others, { ...choices, userDecision })}
    />
  );
}
