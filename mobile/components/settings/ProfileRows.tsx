import { fyLabel, workingYear } from "@tax-receipts/core";
import { router } from "expo-router";
import { Group, Row, Section } from "@/components/ui";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/store/account";

const edit = () => router.push("/settings/profile");

export function ProfileRows() {
  const { profile, reference } = useAccount();
  if (!profile) return null;
  const listed = reference?.occupations.find(({ id }) => id === profile.occupation);
  const second = reference?.occupations.find(({ id }) => id === profile.secondOccupation);
  return (
    <Section label={t("settings.profile.title")}>
      <Group>
        <Row
          icon="briefcase-outline"
          title={t("auth.occupation")}
          subtitle={profile.occupationOther ?? listed?.name ?? profile.occupation}
          onPress={edit}
        />
        {second && (
          <Row icon="briefcase-outline" title={t("records.secondOccupation")} subtitle={second.name} onPress={edit} />
        )}
        <Row
          icon="person-outline"
          title={t("auth.employmentType")}
          subtitle={t(`auth.employment.${profile.employmentType}`)}
          onPress={edit}
        />
        <Row
          icon="business-outline"
          title={t("kinds.abnRow")}
          subtitle={profile.abn ?? t("kinds.noAbn")}
          onPress={edit}
        />
        <Row
          icon="calendar-outline"
          title={t("auth.year")}
          subtitle={fyLabel(workingYear(profile.currentFy))}
          onPress={edit}
        />
      </Group>
    </Section>
  );
}
