import type { Claim } from "@tax-receipts/core";
import { useState } from "react";
import { Button, Field, Sheet } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { editDocument } from "@/lib/store/documents";
import type { DeductionProps } from "./actions";

/** Asks what would lift a claim out of low confidence. The answer is the receipt's note. */
export function Purpose({ document, deduction, claim }: DeductionProps & { claim: Claim }) {
  const [typed, setTyped] = useState<string>();
  const [save, saving] = useAction(async () => {
    await editDocument(document.id, { note: typed });
    setTyped(undefined);
  });
  if (claim.confidence !== "low" || deduction.staysLow || document.locked) return null;
  return (
    <>
      <Button label={t("deductions.purpose.ask")} variant="link" onPress={() => setTyped("")} />
      {typed !== undefined && (
        <Sheet title={t("deductions.purpose.ask")} onClose={() => setTyped(undefined)}>
          <Field
            label={t("deductions.purpose.field")}
            maxLength={500}
            autoFocus
            value={typed}
            onChangeText={setTyped}
          />
          <Button label={t("common.save")} disabled={!typed.trim()} busy={saving} onPress={save} />
        </Sheet>
      )}
    </>
  );
}
