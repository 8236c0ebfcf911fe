import { Card, Icon, Inline, Section, Text, type IconName } from "@/components/ui";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/store/account";
import { space } from "@/lib/theme";

export function AiExplanation() {
  const aiIsOff = useAccount((account) => account.reference?.aiEnabled === false);
  const sentences: [IconName, string][] = [
    ["server-outline", t("settings.ai.files")],
    ["eye-off-outline", t("settings.ai.mask")],
    ["reader-outline", t(aiIsOff ? "settings.ai.off" : "settings.ai.on")],
  ];
  return (
    <Section label={t("settings.ai.title")}>
      <Card style={{ gap: space.md }}>
        {sentences.map(([icon, sentence]) => (
          <Inline key={icon} gap={space.md} style={{ alignItems: "flex-start" }}>
            <Icon name={icon} color="muted" />
            <Text variant="small" grow>
              {sentence}
            </Text>
          </Inline>
        ))}
      </Card>
    </Section>
  );
}
