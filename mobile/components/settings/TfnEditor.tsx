import { zodResolver } from "@hookform/resolvers/zod";
import { tfnInputSchema } from "@tax-receipts/core";
import { useForm } from "react-hook-form";
import { TfnField } from "@/components/auth/TfnField";
import { Banner, FormScreen } from "@/components/ui";
import { t } from "@/lib/i18n";
import { saveTfn } from "@/lib/store/account";

export function TfnEditor() {
  const form = useForm({ resolver: zodResolver(tfnInputSchema), defaultValues: { tfn: "" } });
  return (
    <FormScreen
      needsConnection
      title={t("settings.tfn.editTitle")}
      form={form}
      onSave={({ tfn }) => saveTfn(tfn)}
      savedText={t("settings.tfn.saved")}
    >
      <TfnField />
      <Banner icon="lock-closed-outline" text={t("settings.tfn.note")} />
    </FormScreen>
  );
}
