import type { DeductionEdit } from "@tax-receipts/core";
import { toast } from "@/components/ui";
import { describeError } from "@/lib/api/errors";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { decideAll } from "@/lib/receipts/batch";

type Decision = DeductionEdit & { userDecision: "accepted" | "rejected" };

/** Decides several suggestions at once, and offers one Undo. */
export const useBatch = () =>
  useAction(async (members: Parameters<typeof decideAll>[0], decision: Decision, note?: string) => {
    const undo = await decideAll(members, decision, note);
    toast.undoable(t(`triage.${decision.userDecision}`, { count: members.length }), () =>
      undo().catch((error) => toast.error(describeError(error).message)),
    );
  });
