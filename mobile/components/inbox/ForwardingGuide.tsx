import { useState } from "react";
import { Banner, Card, Chips, Group, Inline, Section, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { space } from "@/lib/theme";
import { Address } from "./Address";
import { RecentMailRow } from "./Shortcuts";

const PROVIDERS = ["gmail", "outlook", "icloud"] as const;

export function ForwardingGuide() {
  const [provider, setProvider] = useState<(typeof PROVIDERS)[number]>("gmail");
  const options = PROVIDERS.map((value) => ({ value, label: t(`inbox.guide.${value}.name`) }));
  return (
    <>
      <Group>
        <Address />
      </Group>
      <Section label={t("inbox.guide.provider")}>
        <Chips label={t("inbox.guide.provider")} options={options} value={provider} onChange={setProvider} />
        <Card role="list" style={{ gap: space.md }}>
          {t(`inbox.guide.${provider}.steps`, { returnObjects: true }).map((step, index) => (
            <Inline key={step} role="listitem" gap={space.md} style={{ alignItems: "flex-start" }}>
              <Text variant="strong" color="link" figures>
                {index + 1}
              </Text>
              <Text grow>{step}</Text>
            </Inline>
          ))}
        </Card>
      </Section>
      <Banner icon="funnel-outline" text={t("inbox.guide.advice")} />
      <Group>
        <RecentMailRow />
      </Group>
    </>
  );
}
