import { Banner, Button, Card, CopyButton, Inline, Text } from "@/components/ui";
import { getPersonalCode } from "@/lib/api/auth";
import { useRemote } from "@/lib/hooks/useRemote";
import { t } from "@/lib/i18n";

/** Fetched each time, since a code that was kept on the device would outlive signing out. */
export function PersonalCode() {
  const { data, error, retry } = useRemote(getPersonalCode);
  if (error) {
    const text = t("auth.personalCode.unavailable", { reason: error });
    return (
      <Banner icon="key-outline" title={t("auth.personalCode.title")} text={text}>
        <Button label={t("auth.personalCode.show")} variant="secondary" onPress={retry} />
      </Banner>
    );
  }
  if (!data?.code) return null;
  return (
    <Card>
      <Text variant="strong">{t("auth.personalCode.title")}</Text>
      <Inline>
        <Text variant="strong" figures selectable grow>
          {data.code}
        </Text>
        <CopyButton label={t("auth.personalCode.copy")} text={data.code} />
      </Inline>
      <Text variant="small" color="muted">
        {t("auth.personalCode.text")}
      </Text>
    </Card>
  );
}
