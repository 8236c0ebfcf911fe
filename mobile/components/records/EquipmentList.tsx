import { type Asset, type Claim, formatDate, formatMoney, fyName, recordsOfKind, type Year } from "@tax-receipts/core";
import { useState } from "react";
import { Assets } from "@/components/deductions/Assets";
import { ScheduleRows } from "@/components/deductions/Schedule";
import { Badge, Button, Card, EmptyState, Group, Inline, Row, Screen, Section, Sheet, Text } from "@/components/ui";
import { useYear } from "@/lib/hooks/useYear";
import { t } from "@/lib/i18n";
import { useRecords } from "@/lib/store/records";
import { useBooks, usePricedYear, yearOf } from "@/lib/store/year";
import { openClaim, openRecord } from "./routes";

/** The claims that depreciate something, accepted or still waiting. */
export const depreciatedIn = (year: Year) => [...year.byId.values()].filter(({ assets }) => assets.length);

const costText = ({ costCents, lifeYears }: Asset) =>
  t("deductions.asset.cost", { cost: formatMoney(costCents), years: lifeYears });

export function EquipmentList() {
  const { fy } = useYear();
  const year = usePricedYear(fy);
  const claims = depreciatedIn(year);
  const idle = recordsOfKind(useRecords(), "asset").filter(({ id }) => !year.byId.has(id));
  return (
    <Screen
      title={t("records.asset.list")}
      back
      footer={<Button label={t("records.asset.add")} icon="add" onPress={() => openRecord("asset")} />}
    >
      {!claims.length && (
        <EmptyState
          icon="construct-outline"
          title={t("records.asset.empty", { year: fyName(fy) })}
          text={t("records.asset.emptyText")}
        />
      )}
      {claims.map((claim) => (
        <EquipmentCard key={claim.id} claim={claim} fy={fy} />
      ))}
      {idle.length > 0 && (
        <Section label={t("records.asset.otherYears", { year: fyName(fy) })}>
          <Group>
            {idle.map((asset) => (
              <Row
                key={asset.id}
                title={asset.name}
                subtitle={costText(asset)}
                onPress={() => openRecord("asset", asset.id)}
              />
            ))}
          </Group>
        </Section>
      )}
    </Screen>
  );
}

function EquipmentCard({ claim, fy }: { claim: Claim; fy: number }) {
  const { id, label, document, assets, isAccepted, deductibleCents, gainCents, notes } = claim;
  const deduction = document?.deductions.find((one) => one.id === id);
  const [asset] = assets;
  const remarks = [asset?.sold && t("records.asset.sold", { date: formatDate(asset.sold.date) }), notes[0]?.text];
  return (
    <Card role="group" aria-label={label} stripe={isAccepted ? "success" : "warning"}>
      <Inline>
        <Text variant="strong" grow>
          {label}
        </Text>
        {!isAccepted && <Badge label={t("records.asset.waits")} tone="warning" />}
        <Text variant="strong" figures>
          {formatMoney(deductibleCents)}
        </Text>
      </Inline>
      {remarks.filter(Boolean).map((remark) => (
        <Text key={remark} variant="small" color="muted">
          {remark}
        </Text>
      ))}
      {gainCents > 0 && (
        <Text variant="smallStrong" color="warning">
          {t("records.asset.gain", { amount: formatMoney(gainCents) })}
        </Text>
      )}
      {document && deduction && <Assets document={document} deduction={deduction} claim={claim} />}
      {!document && asset && <RecordSchedule claim={claim} asset={asset} fy={fy} />}
      <Button
        label={t(document ? "records.asset.openReceipt" : "records.asset.change")}
        variant="link"
        onPress={() => openClaim(claim)}
      />
    </Card>
  );
}

function RecordSchedule({ claim, asset, fy }: { claim: Claim; asset: Asset; fy: number }) {
  const books = useBooks();
  const [open, setOpen] = useState(false);

  /** A vehicle's share, and whether its costs count at all, can differ in each year. */
  function shareIn(shownFy: number): number {
    if (!claim.vehicle) return claim.workUsePct;
    const then = yearOf(books, shownFy).byId.get(claim.id);
    return then?.deductibleCents ? then.workUsePct : 0;
  }
  return (
    <Group>
      <>
        <Row
          icon="trending-down-outline"
          title={t("deductions.asset.decline", { year: fyName(fy) })}
          subtitle={costText(asset)}
          onPress={() => setOpen(true)}
        />
        {open && (
          <Sheet title={asset.name} onClose={() => setOpen(false)}>
            <ScheduleRows asset={asset} shareIn={shareIn} />
          </Sheet>
        )}
      </>
    </Group>
  );
}
