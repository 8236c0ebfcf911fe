import { Group, Section } from "@/components/ui";
import { t } from "@/lib/i18n";
import { Address } from "./Address";
import { RecentMailRow } from "./Shortcuts";

export function InboxCard() {
  return (
    <Section label={t("inbox.forwardTo")}>
      <Group>
        <Address />
        <RecentMailRow />
      </Group>
    </Section>
  );
}
