import { awaitsDecision, canAccept, formatMoney, fyName } from "@tax-receipts/core";
import { useState } from "react";
import { View } from "react-native";
import { OfferForOthers } from "@/components/triage/OfferForOthers";
import { Badge, Button, Card, Checkbox, Inline, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { type DeductionProps, useDeductionChange } from "./actions";
import { CategoryPicker } from "./CategoryPicker";
import { ConfidenceBadge, Covered } from "./Grounds";

/** The part of a receipt that is not deductible, or that we could not place. */
export function PrivateCard(props: DeductionProps) {
  const { document, deduction } = props;
  const change = useDeductionChange(props);
  const [picking, setPicking] = useState(false);
  const unsure = awaitsDecision(deduction);
  const name = t("common.category.none");
  return (
    <Card role="group" aria-label={name} stripe={unsure ? "warning" : "neutral"}>
      <Inline>
        <Text variant="strong" grow>
          {unsure ? t("deductions.unsure") : name}
        </Text>
        {canAccept(document) && (
          <Text variant="strong" figures>
            {formatMoney(deduction.costCents)}
          </Text>
        )}
      </Inline>
      <Covered {...props} />
      {!deduction.editedByUser && <Text variant="small">{deduction.reason}</Text>}
      <Inline wrap style={{ justifyContent: "space-between" }}>
        {!document.isRefund && (
          <Button label={t("deductions.claimAnyway")} variant="link" onPress={() => setPicking(true)} />
        )}
        {!deduction.editedByUser && <ConfidenceBadge confidence={deduction.confidence} />}
      </Inline>
      {unsure && (
        <Button
          label={t("deductions.itsPrivate")}
          variant="secondary"
          onPress={() => change({ userDecision: "rejected" })}
        />
      )}
      {picking && <CategoryPicker {...props} onClose={() => setPicking(false)} />}
    </Card>
  );
}

export function RejectedCard(props: DeductionProps) {
  const { category, reimbursed, carried, fy } = props.deduction;
  const change = useDeductionChange(props);
  const name = t(`common.category.${category}`);
  return (
    <Card role="group" aria-label={name} stripe="neutral">
      <Inline>
        <Text variant="strong" grow>
          {name}
        </Text>
        <Badge label={t(carried ? "deductions.rejectedFor" : "deductions.rejected", { year: fyName(fy) })} />
      </Inline>
      <Covered {...props} />
      <Inline>
        <View style={{ flex: 1 }}>
          <Checkbox
            label={t("deductions.reimbursed")}
            checked={reimbursed}
            onChange={(paidBack) => change({ reimbursed: paidBack })}
          />
        </View>
        <Button label={t("deductions.undo")} variant="link" onPress={() => change({ userDecision: "pending" })} />
      </Inline>
      <OfferForOthers {...props} />
    </Card>
  );
}
