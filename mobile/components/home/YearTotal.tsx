import { formatMoney, fyLabel, fyOf, sumCents, type Year } from "@tax-receipts/core";
import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { Icon, Inline, PickerSheet, Text, Touchable } from "@/components/ui";
import { useYear, viewYear } from "@/lib/hooks/useYear";
import { t } from "@/lib/i18n";
import { yearsOf } from "@/lib/receipts/list";
import { useIsSubscriber } from "@/lib/store/account";
import { useDocuments } from "@/lib/store/documents";
import { useRecords } from "@/lib/store/records";
import { makeStyles, space, TOUCH } from "@/lib/theme";

export function YearTotal({ year: { fy, totalCents, totals } }: { year: Year }) {
  const styles = useStyles();
  return (
    <View role="summary" aria-label={t("home.total")} style={styles.hero}>
      <Inline wrap gap={0} style={styles.top}>
        <Text variant="strong" color="gold">
          {fyLabel(fy)}
        </Text>
        <YearSwitcher />
      </Inline>
      <Text variant="hero" color="onHeader" figures numberOfLines={1} adjustsFontSizeToFit>
        {formatMoney(totalCents)}
      </Text>
      <Text color="onHeaderMuted">{t("home.claimedIn", { count: sumCents(totals.map(({ count }) => count)) })}</Text>
    </View>
  );
}

function YearSwitcher() {
  const styles = useStyles();
  const { fy, isOpen } = useYear();
  const [picking, setPicking] = useState(false);
  const diaryYears = new Set(useRecords().flatMap((record) => ("date" in record ? fyOf(record.date) : [])));
  const years = yearsOf(useDocuments(), fy, fy - 1, ...diaryYears);
  const canSwitch = useIsSubscriber() || years.filter(isOpen).length > 1;
  const openPaywall = () => router.push("/paywall");
  return (
    <>
      <Touchable onPress={() => (canSwitch ? setPicking(true) : openPaywall())} style={styles.switcher}>
        <Icon name={canSwitch ? "calendar-outline" : "lock-closed-outline"} size={16} color="onHeader" />
        <Text variant="small" color="onHeader">
          {t(canSwitch ? "home.changeYear" : "home.pastYears")}
        </Text>
      </Touchable>
      {picking && (
        <PickerSheet
          title={t("auth.year")}
          options={years.map((value) => ({
            value,
            label: isOpen(value) ? fyLabel(value) : t("home.lockedYear", { year: fyLabel(value) }),
          }))}
          value={fy}
          onPick={(picked) => (isOpen(picked) ? viewYear(picked) : openPaywall())}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  hero: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg, backgroundColor: colors.header },
  top: { justifyContent: "space-between" },
  switcher: { flexDirection: "row", alignItems: "center", gap: 6, minHeight: TOUCH },
}));
