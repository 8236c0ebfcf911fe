import { type Asset, declineSchedule, formatMoney, fyLabel, fyOf, percentOf, sydneyDate } from "@tax-receipts/core";
import { Group, Row, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { claimFor, useBooks } from "@/lib/store/year";
import type { DeductionProps } from "./actions";

const YEARS_AHEAD = 4;

/** An asset's claim year by year. Each year has its own work share, and years to come keep the latest. */
export function Schedule({ document, deduction, asset }: DeductionProps & { asset: Asset }) {
  const books = useBooks();
  const firstId = deduction.carried?.fromId ?? deduction.id;
  const ofAsset = document.deductions.filter(({ id, carried }) => (carried?.fromId ?? id) === firstId);

  function shareIn(fy: number): number {
    const latest = ofAsset.findLast((one) => one.fy <= fy) ?? deduction;
    const isRejected = latest.fy === fy && latest.userDecision === "rejected";
    return isRejected ? 0 : (claimFor(books, latest) ?? latest).workUsePct;
  }
  return <ScheduleRows asset={asset} shareIn={shareIn} />;
}

export function ScheduleRows({ asset, shareIn }: { asset: Asset; shareIn: (fy: number) => number }) {
  const lastShownFy = fyOf(sydneyDate()) + YEARS_AHEAD;
  const schedule = declineSchedule(asset, lastShownFy + 1);
  return (
    <>
      <Group>
        {schedule
          .filter(({ fy }) => fy <= lastShownFy)
          .map(({ fy, daysHeld, declineCents, lossCents }) => (
            <Row
              key={fy}
              title={fyLabel(fy)}
              subtitle={t("deductions.asset.yearDetail", {
                days: daysHeld,
                percent: shareIn(fy),
                decline: formatMoney(declineCents + lossCents),
              })}
              value={formatMoney(percentOf(declineCents + lossCents, shareIn(fy)))}
            />
          ))}
      </Group>
      {schedule.some(({ fy }) => fy > lastShownFy) && (
        <Text variant="small" color="muted">
          {t("deductions.asset.later")}
        </Text>
      )}
    </>
  );
}
