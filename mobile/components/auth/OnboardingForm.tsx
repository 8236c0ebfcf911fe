import { zodResolver } from "@hookform/resolvers/zod";
import { fyOf, sydneyDate, tfnInputSchema } from "@tax-receipts/core";
import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { z } from "zod";
import { Button, Card, Checkbox, Text } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { deleteTfn, saveProfile, saveTfn } from "@/lib/store/account";
import { PersonalCode } from "./PersonalCode";
import { ProfileFields, profileFormSchema } from "./ProfileFields";
import { TfnField } from "./TfnField";

const onboardingSchema = profileFormSchema.safeExtend({
  tfn: z
    .string()
    .trim()
    .transform((typed) => typed || undefined)
    .pipe(tfnInputSchema.shape.tfn.optional()),
});

export function OnboardingForm() {
  const [understood, setUnderstood] = useState(false);
  const form = useForm({
    resolver: zodResolver(onboardingSchema),
    defaultValues: { occupation: "", employmentType: "employee" as const, currentFy: fyOf(sydneyDate()), tfn: "" },
  });
  const [finish, busy] = useAction(
    form.handleSubmit(async ({ tfn, ...profile }) => {
      // The profile goes last, because saving it leaves this screen.
      // An empty field also takes back a TFN that an earlier, failed try had saved.
      await (tfn ? saveTfn(tfn) : deleteTfn());
      await saveProfile({ ...profile, disclaimerAcceptedAt: new Date().toISOString() });
    }),
  );

  return (
    <FormProvider {...form}>
      <PersonalCode />
      <Text color="muted">{t("auth.onboarding.intro")}</Text>
      <ProfileFields />
      <TfnField optional />
      <Card stripe="warning">
        <Text variant="strong">{t("auth.onboarding.disclaimerTitle")}</Text>
        <Text variant="small">{t("auth.onboarding.disclaimer")}</Text>
        <Checkbox label={t("auth.onboarding.understand")} checked={understood} onChange={setUnderstood} />
      </Card>
      {Object.keys(form.formState.errors).length > 0 && (
        <Text variant="small" color="danger">
          {t("common.checkFields")}
        </Text>
      )}
      <Button label={t("common.continue")} disabled={!understood} busy={busy} onPress={finish} />
    </FormProvider>
  );
}
