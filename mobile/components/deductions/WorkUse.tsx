import { zodResolver } from "@hookform/resolvers/zod";
import { deductionSchema } from "@tax-receipts/core";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button, Chips, FormField, Inline, Sheet, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { typedNumber } from "@/lib/receipts/typed";
import { type DeductionProps, useDeductionChange } from "./actions";

const USUAL_SHARES = [50, 100];

export const typedWorkUse = typedNumber.pipe(deductionSchema.shape.workUsePct);

export function WorkUse(props: DeductionProps) {
  const change = useDeductionChange(props);
  const [typing, setTyping] = useState(false);
  const { workUsePct } = props.deduction;
  const isUsual = USUAL_SHARES.includes(workUsePct);
  const options = [
    ...USUAL_SHARES.map((value) => ({ value, label: `${value}%` })),
    { value: null, label: isUsual || !workUsePct ? t("deductions.otherShare") : `${workUsePct}%` },
  ];
  return (
    <Inline wrap style={{ justifyContent: "space-between" }}>
      <Text>{t("deductions.workUse")}</Text>
      <Chips
        label={t("deductions.workUse")}
        options={options}
        value={isUsual || !workUsePct ? workUsePct : null}
        onChange={(share) => (share === null ? setTyping(true) : change({ workUsePct: share }))}
      />
      {typing && (
        <WorkUseSheet
          confirmLabel={t("common.save")}
          onConfirm={(share) => change({ workUsePct: share })}
          onClose={() => setTyping(false)}
        />
      )}
    </Inline>
  );
}

interface SheetProps {
  confirmLabel: string;
  onConfirm: (workUsePct: number) => void;
  onClose: () => void;
}

export function WorkUseSheet({ confirmLabel, onConfirm, onClose }: SheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ share: typedWorkUse })),
    defaultValues: { share: "" },
  });
  const submit = handleSubmit(({ share }) => {
    onClose();
    onConfirm(share);
  });
  return (
    <Sheet title={t("deductions.shareQuestion")} onClose={onClose}>
      <FormField
        control={control}
        name="share"
        label={t("deductions.shareField")}
        hint={t("deductions.shareHint")}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <Button label={confirmLabel} onPress={submit} />
    </Sheet>
  );
}
