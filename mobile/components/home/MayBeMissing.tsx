import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { openDiary } from "@/components/records/routes";
import { Button, Group, Icon, IconButton, Inline, Section, Sheet, SourceLink, Text, Touchable } from "@/components/ui";
import type { OftenMissed } from "@tax-receipts/core";
import { t } from "@/lib/i18n";
import { stillMissing } from "@/lib/receipts/missing";
import { useAccount } from "@/lib/store/account";
import { createUserStore } from "@/lib/store/user-store";
import { useBooks } from "@/lib/store/year";
import { space } from "@/lib/theme";

const SHOWN = 3;

/** A dismissal holds for one financial year. */
const useDismissed = createUserStore<{ keys: string[] }>({ keys: [] }, "dismissed-reminders");

export function MayBeMissing({ fy }: { fy: number }) {
  const oftenMissed = useAccount((account) => account.reference?.oftenMissed) ?? [];
  const dismissed = useDismissed((state) => state.keys);
  const keyOf = ({ id }: OftenMissed) => `${fy}/${id}`;
  const reminders = stillMissing(oftenMissed, useBooks(), fy).filter((item) => !dismissed.includes(keyOf(item)));
  if (!reminders.length) return null;
  return (
    <Section label={t("home.missing")}>
      <Group>
        {reminders.slice(0, SHOWN).map((item) => (
          <Reminder
            key={item.id}
            item={item}
            onDismiss={() => useDismissed.setState({ keys: [...dismissed, keyOf(item)] })}
          />
        ))}
      </Group>
    </Section>
  );
}

function Reminder({ item, onDismiss }: { item: OftenMissed; onDismiss: () => void }) {
  const { title, reason, record, source } = item;
  const [open, setOpen] = useState(false);
  function act() {
    setOpen(false);
    if (record) openDiary(record);
    else router.push("/capture");
  }
  return (
    <Inline gap={0}>
      <Touchable onPress={() => setOpen(true)} style={styles.reminder}>
        <Icon name="bulb-outline" size={24} color="link" />
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {reason}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="close" label={t("home.dismiss", { title })} color="muted" onPress={onDismiss} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Text>{reason}</Text>
          <SourceLink source={source} />
          <Button label={t(`records.tipAction.${record ?? "receipt"}`)} onPress={act} />
        </Sheet>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  reminder: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md, padding: space.md, paddingRight: 0 },
  words: { flex: 1 },
});
