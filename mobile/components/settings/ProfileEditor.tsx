import { zodResolver } from "@hookform/resolvers/zod";
import { workingYear, type Profile } from "@tax-receipts/core";
import { useForm } from "react-hook-form";
import { ProfileFields, profileFormSchema } from "@/components/auth/ProfileFields";
import { FormScreen } from "@/components/ui";
import { t } from "@/lib/i18n";
import { saveProfile } from "@/lib/store/account";

export function ProfileEditor({ profile }: { profile: Profile }) {
  const { occupation, occupationOther, employmentType, currentFy, disclaimerAcceptedAt } = profile;
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      occupation,
      occupationOther: occupationOther ?? "",
      secondOccupation: profile.secondOccupation ?? null,
      employmentType,
      abn: profile.abn ?? "",
      currentFy: workingYear(currentFy),
    },
  });
  return (
    <FormScreen
      needsConnection
      title={t("settings.profile.title")}
      form={form}
      onSave={(edited) => saveProfile({ ...edited, disclaimerAcceptedAt })}
      savedText={t("settings.profile.saved")}
    >
      <ProfileFields />
    </FormScreen>
  );
}
