import {
  followsVehicle,
  formatMoney,
  percentOf,
  recordsOfKind,
  type Suggested,
  sumCents,
  type WaitingGroup,
} from "@tax-receipts/core";
import { router } from "expo-router";
import { useState } from "react";
import { typedWorkUse } from "@/components/deductions/WorkUse";
import { Button, Card, Chips, Field, Inline, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { useRecords } from "@/lib/store/records";
import { Members } from "./Members";
import { useBatch } from "./useBatch";

const STRIPES = { sure: "success", private: "neutral" } as const;

/** Suggestions that ask the same thing. The user may leave any of them out before answering. */
export function GroupCard({ group: { kind, members } }: { group: WaitingGroup }) {
  const vehicles = recordsOfKind(useRecords(), "vehicle");
  const [decide, deciding] = useBatch();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [typedShare, setTypedShare] = useState("");
  const [purpose, setPurpose] = useState("");
  const [vehicleId, setVehicleId] = useState<string>();

  const chosen = members.filter(({ deduction }) => !leftOut.includes(deduction.id));
  const firstClaim = members[0]?.claim;
  const isPrivate = kind === "private" || kind === "unknown";
  const asksVehicle = kind === "vehicle" && vehicles.length > 0 && !firstClaim?.vehicle;
  const asksShare = !isPrivate && kind !== "sure" && kind !== "likely" && !(firstClaim && followsVehicle(firstClaim));
  const asksPurpose = kind === "work-trip" || kind === "work-purpose";
  const share = typedWorkUse.safeParse(typedShare);
  const isAnswered = (!asksShare || Boolean(share.data)) && (!asksVehicle || vehicleId !== undefined);

  // Until the question is answered, each shows its cost.
  function centsOf({ claim, deduction }: Suggested): number {
    if (!claim || !isAnswered || asksVehicle) return claim?.baseCents ?? deduction.costCents;
    const isSetAside = claim.deductibleCents < percentOf(claim.baseCents, claim.workUsePct);
    return asksShare && !isSetAside ? percentOf(claim.baseCents, share.data ?? 0) : claim.deductibleCents;
  }
  const count = chosen.length;
  const amount = formatMoney(sumCents(chosen.map(centsOf)));
  const answers = { ...(asksShare && { workUsePct: share.data }), ...(asksVehicle && { vehicleId }) };
  const title = t(`triage.${kind}.title`);

  return (
    <Card role="group" aria-label={title} stripe={kind === "sure" || kind === "private" ? STRIPES[kind] : "warning"}>
      <Text variant="strong">{title}</Text>
      <Text variant="small" color="muted">
        {t(`triage.${kind}.text`)}
      </Text>
      <Members members={members} leftOut={leftOut} onLeftOut={setLeftOut} centsOf={centsOf} />
      {kind === "vehicle" && !vehicles.length && (
        <Button label={t("deductions.addVehicle")} variant="link" onPress={() => router.push("/records/vehicle")} />
      )}
      {asksVehicle && (
        <Chips
          label={t("deductions.vehicle")}
          options={vehicles.map(({ id, name }) => ({ value: id, label: name }))}
          value={vehicleId}
          onChange={setVehicleId}
        />
      )}
      {asksShare && (
        <Field
          label={t("deductions.shareField")}
          error={typedShare ? share.error?.issues[0]?.message : undefined}
          inputMode="numeric"
          value={typedShare}
          onChangeText={setTypedShare}
        />
      )}
      {asksPurpose && <Field label={t("triage.purpose")} maxLength={500} value={purpose} onChangeText={setPurpose} />}
      <Inline wrap>
        <Button
          label={t(isPrivate ? "triage.clear" : "triage.reject", { count })}
          variant="secondary"
          grow
          disabled={deciding || !count}
          onPress={() => decide(chosen, { userDecision: "rejected" })}
        />
        {!isPrivate && (
          <Button
            label={t(isAnswered && !asksVehicle ? "triage.acceptSum" : "triage.accept", { count, amount })}
            grow
            disabled={deciding || !count || !isAnswered}
            onPress={() => decide(chosen, { ...answers, userDecision: "accepted" }, purpose.trim())}
          />
        )}
      </Inline>
    </Card>
  );
}
