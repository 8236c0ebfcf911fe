import { type Document, formatMoney } from "@tax-receipts/core";
import { useState } from "react";
import { Banner, Button, Section } from "@/components/ui";
import { t } from "@/lib/i18n";
import { hiddenClaimCents, unclaimedCents } from "@/lib/receipts/lines";
import { AddDeductionSheet } from "./AddDeductionSheet";
import { SuggestionCard } from "./SuggestionCard";
import { PrivateCard, RejectedCard } from "./UnclaimedCards";

export function Deductions({ document }: { document: Document }) {
  const [adding, setAdding] = useState(false);
  const canAdd = !document.isRefund && unclaimedCents(document) > 0;
  if (!document.deductions.length && !canAdd) return null;

  const hiddenCents = hiddenClaimCents(document);
  const privateLast = [...document.deductions].sort(
    (a, b) => Number(a.category === "none") - Number(b.category === "none"),
  );
  return (
    <Section label={t("deductions.title")}>
      {hiddenCents > 0 && (
        <Banner
          tone="success"
          icon="bulb-outline"
          title={t("deductions.hidden")}
          text={t("deductions.hiddenText", { amount: formatMoney(hiddenCents) })}
        />
      )}
      {privateLast.map((deduction) => {
        const Card =
          deduction.category === "none"
            ? PrivateCard
            : deduction.userDecision === "rejected"
              ? RejectedCard
              : SuggestionCard;
        return <Card key={deduction.id} document={document} deduction={deduction} />;
      })}
      {canAdd && (
        <Button label={t("deductions.add.title")} icon="add" variant="secondary" onPress={() => setAdding(true)} />
      )}
      {adding && <AddDeductionSheet document={document} onClose={() => setAdding(false)} />}
    </Section>
  );
}
