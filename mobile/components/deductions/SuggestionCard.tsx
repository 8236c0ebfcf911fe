import { canAccept, formatMoney, fyName } from "@tax-receipts/core";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Card, Icon, Inline, SourceLink, Text, Touchable } from "@/components/ui";
import { t } from "@/lib/i18n";
import { space, TOUCH } from "@/lib/theme";
import { type DeductionProps, useDeductionChange } from "./actions";
import { CategoryPicker } from "./CategoryPicker";
import { Equipment } from "./Equipment";
import { CONFIDENCE_TONES, ConfidenceBadge, Covered } from "./Grounds";
import { WorkUse, WorkUseSheet } from "./WorkUse";

/** A deduction that is pending or accepted. */
export function SuggestionCard(props: DeductionProps) {
  const { category, confidence, userDecision, deductibleCents, baseCents, workUsePct, reason, source } =
    props.deduction;
  const [picking, setPicking] = useState(false);
  const name = t(`common.category.${category}`);
  const accepted = userDecision === "accepted";
  const priced = canAccept(props.document);
  return (
    <Card
      role="group"
      aria-label={name}
      stripe={accepted ? "success" : CONFIDENCE_TONES[confidence]}
      style={styles.card}
    >
      <Touchable
        aria-label={t("deductions.changeCategory", { category: name })}
        onPress={() => setPicking(true)}
        style={styles.category}
      >
        <Text variant="strong">{name}</Text>
        <Icon name="chevron-down" size={16} color="muted" />
      </Touchable>
      <Inline wrap style={styles.amount}>
        {priced && (
          <Text variant="amount" figures>
            {formatMoney(deductibleCents)}
          </Text>
        )}
        <ConfidenceBadge confidence={confidence} />
      </Inline>
      {priced && workUsePct < 100 && (
        <Text variant="smallStrong" color="muted">
          {t("deductions.shareOf", { percent: workUsePct, amount: formatMoney(baseCents) })}
        </Text>
      )}
      <Covered {...props} />
      <Text>{reason}</Text>
      {source && <SourceLink source={source} />}
      <Equipment {...props} />
      <WorkUse {...props} />
      {accepted ? <Accepted {...props} /> : <Decision {...props} />}
      {picking && <CategoryPicker {...props} onClose={() => setPicking(false)} />}
    </Card>
  );
}

function Decision(props: DeductionProps) {
  const change = useDeductionChange(props);
  const [askingShare, setAskingShare] = useState(false);
  // Accepting at 0% would claim nothing, so it asks for the share first.
  const accept = () => (props.deduction.workUsePct ? change({ userDecision: "accepted" }) : setAskingShare(true));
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
  return (
    <Inline>
      <Icon name="checkmark-circle" color="success" />
      <Text variant="strong" color="success" grow>
        {t("deductions.acceptedFor", { year: fyName(props.deduction.fy) })}
      </Text>
      <Button label={t("deductions.undo")} variant="link" onPress={() => change({ userDecision: "pending" })} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, gap: 6 },
  category: { flexDirection: "row", alignItems: "center", alignSelf: "flex-start", gap: space.xs, minHeight: TOUCH },
  amount: { justifyContent: "space-between", marginTop: -space.md },
  decision: { marginTop: space.xs },
});
