import { canAccept, type Claim, followsVehicle, formatMoney, fyName, isVehicleCost } from "@tax-receipts/core";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { OfferForOthers } from "@/components/triage/OfferForOthers";
import { Button, Card, Checkbox, Icon, IconButton, Inline, Text, Touchable } from "@/components/ui";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/store/account";
import { space, TOUCH } from "@/lib/theme";
import { type DeductionProps, useDeductionChange } from "./actions";
import { Assets } from "./Assets";
import { CategoryPicker } from "./CategoryPicker";
import { ClaimNotes } from "./ClaimNotes";
import { CONFIDENCE_TONES, ConfidenceBadge, Covered, Reason } from "./Grounds";
import { OptionsSheet } from "./OptionsSheet";
import { Purpose } from "./Purpose";
import { VehicleChoice } from "./VehicleChoice";
import { WorkUse, WorkUseSheet } from "./WorkUse";

type Props = DeductionProps & { claim: Claim };

/** A deduction that is pending or accepted, with the figure that the year gives it. */
export function SuggestionCard({ claim, ...props }: Props) {
  const { document, deduction } = props;
  const { category, confidence, isAccepted, deductibleCents, baseCents, workUsePct } = claim;
  const [sheet, setSheet] = useState<"category" | "options">();
  const close = () => setSheet(undefined);
  const name = t(`common.category.${category}`);
  const priced = canAccept(document);
  const showsShare = priced && workUsePct < 100 && deductibleCents > 0 && !deduction.earlierFigure;
  return (
    <Card
      role="group"
      aria-label={name}
      stripe={isAccepted ? "success" : CONFIDENCE_TONES[confidence]}
      style={styles.card}
    >
      <Inline style={styles.heading}>
        <Touchable
          aria-label={t("deductions.changeCategory", { category: name })}
          onPress={() => setSheet("category")}
          style={styles.category}
        >
          <Text variant="strong" style={styles.name}>
            {name}
          </Text>
          <Icon name="chevron-down" size={16} color="muted" />
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          label={t("deductions.options.title")}
          onPress={() => setSheet("options")}
        />
      </Inline>
      <Inline wrap style={styles.amount}>
        {priced && (
          <Text variant="amount" figures>
            {formatMoney(deductibleCents)}
          </Text>
        )}
        <ConfidenceBadge confidence={confidence} />
      </Inline>
      {showsShare && (
        <Text variant="smallStrong" color="muted">
          {t("deductions.shareOf", { percent: workUsePct, amount: formatMoney(baseCents) })}
        </Text>
      )}
      <Covered {...props} />
      <Reason deduction={deduction} />
      <ClaimNotes {...props} claim={claim} />
      <Assets {...props} claim={claim} />
      {isVehicleCost(document, deduction) && <VehicleChoice {...props} claim={claim} />}
      {!followsVehicle(claim) && <WorkUse {...props} />}
      <Purpose {...props} claim={claim} />
      <Business {...props} />
      {isAccepted ? <Accepted {...props} /> : <Decision {...props} claim={claim} />}
      {isAccepted && <OfferForOthers {...props} />}
      {sheet === "category" && <CategoryPicker {...props} onClose={close} />}
      {sheet === "options" && <OptionsSheet {...props} claim={claim} onClose={close} />}
    </Card>
  );
}

/** Only someone with a business is asked. */
function Business(props: DeductionProps) {
  const change = useDeductionChange(props);
  const isEmployee = useAccount(({ profile }) => profile?.employmentType === "employee");
  const { forBusiness, category } = props.deduction;
  if ((isEmployee && !forBusiness) || category === "gifts" || category === "D15") return null;
  return (
    <Checkbox
      label={t("deductions.forBusiness")}
      checked={forBusiness}
      onChange={(is) => change({ forBusiness: is })}
    />
  );
}

function Decision({ claim, ...props }: Props) {
  const change = useDeductionChange(props);
  const [askingShare, setAskingShare] = useState(false);
  // Accepting at 0% would claim nothing, so it asks for the share first.
  const hasShare = props.deduction.workUsePct > 0 || followsVehicle(claim);
  const accept = () => (hasShare ? change({ userDecision: "accepted" }) : setAskingShare(true));
  return (
    <Inline wrap gap={10} style={styles.decision}>
      <Button
        label={t("deductions.reject")}
        variant="secondary"
        grow
        onPress={() => change({ userDecision: "rejected" })}
      />
      <Button label={t("deductions.accept")} grow disabled={!canAccept(props.document)} onPress={accept} />
      {askingShare && (
        <WorkUseSheet
          confirmLabel={t("deductions.accept")}
          onConfirm={(workUsePct) => change({ workUsePct, userDecision: "accepted" })}
          onClose={() => setAskingShare(false)}
        />
      )}
    </Inline>
  );
}

function Accepted(props: DeductionProps) {
  const change = useDeductionChange(props);
  const { fy } = props.deduction.earlierFigure ?? props.deduction;
  return (
    <Inline wrap>
      <Icon name="checkmark-circle" color="success" />
      <Text variant="strong" color="success" grow>
        {t("deductions.acceptedFor", { year: fyName(fy) })}
      </Text>
      <Button label={t("deductions.reject")} variant="link" onPress={() => change({ userDecision: "rejected" })} />
      <Button label={t("deductions.undo")} variant="link" onPress={() => change({ userDecision: "pending" })} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, gap: 6 },
  heading: { justifyContent: "space-between", marginRight: -space.sm },
  category: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: space.xs, minHeight: TOUCH },
  name: { flexShrink: 1 },
  amount: { justifyContent: "space-between", marginTop: -space.sm },
  decision: { marginTop: space.xs },
});
