import { fyLabel, fyOf, selectableYears, sydneyDate } from "@tax-receipts/core";
import { Banner, Button } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { viewYear } from "@/lib/hooks/useYear";
import { t } from "@/lib/i18n";
import { saveProfile, useAccount } from "@/lib/store/account";
import { createUserStore } from "@/lib/store/user-store";

const useAnswered = createUserStore<{ fy: number | null }>({ fy: null }, "year-question");

/** From July to November, asks once whether the user is on the new year or still lodging the last. */
export function YearQuestion() {
  const profile = useAccount((account) => account.profile);
  const answeredFy = useAnswered((answered) => answered.fy);
  const years = selectableYears();
  const thisFy = fyOf(sydneyDate());

  const [choose, busy] = useAction(async (currentFy: number) => {
    if (profile && currentFy !== profile.currentFy) await saveProfile({ ...profile, currentFy });
    useAnswered.setState({ fy: thisFy });
    viewYear(null);
  });

  // Someone who joined this season chose a year then.
  const joinedFy = profile && fyOf(sydneyDate(new Date(profile.disclaimerAcceptedAt)));
  if (years.length < 2 || answeredFy === thisFy || joinedFy === thisFy) return null;
  return (
    <Banner tone="warning" icon="calendar-outline" title={t("home.yearQuestion")} text={t("home.yearQuestionText")}>
      {years.map((fy) => (
        <Button key={fy} label={fyLabel(fy)} variant="secondary" disabled={busy} onPress={() => choose(fy)} />
      ))}
    </Banner>
  );
}
