import {
  type Deduction,
  type Document,
  formatMoney,
  hiddenClaimCents,
  typeableCents,
  unclaimedLines,
} from "@tax-receipts/core";
import { useState } from "react";
import { Banner, Button, Section } from "@/components/ui";
import { DocumentIssues } from "@/components/year/DocumentIssues";
import { t } from "@/lib/i18n";
import { claimFor, useBooks, useLinkedDocument } from "@/lib/store/year";
import { AddDeductionSheet } from "./AddDeductionSheet";
import { SuggestionCard } from "./SuggestionCard";
import { PrivateCard, RejectedCard } from "./UnclaimedCards";

/** A later year with nothing left is shown only to say what became of an accepted claim, or to undo a repayment. */
const isWorthShowing = ({ carried, baseCents, userDecision, reimbursed, sold }: Deduction) =>
  !carried || baseCents > 0 || userDecision === "accepted" || reimbursed || sold !== null;

export function Deductions({ document: stored }: { document: Document }) {
  const books = useBooks();
  const document = useLinkedDocument(stored);
  const [adding, setAdding] = useState(false);
  const hasFreeLines = document.totalCents !== null && unclaimedLines(document).length > 0;
  const canAdd = !document.isRefund && (hasFreeLines || typeableCents(document) > 0);
  const shown = document.deductions.filter(
    (one) => isWorthShowing(one) && (one.category !== "none" || !(document.isRefund || one.carried)),
  );
  if (!shown.length && !canAdd) return null;

  const hiddenCents = hiddenClaimCents(document);
  const privateLast = shown.sort((a, b) => Number(a.category === "none") - Number(b.category === "none"));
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
      <DocumentIssues document={document} />
      {privateLast.map((deduction) => {
        const props = { document, deduction };
        if (deduction.category === "none") return <PrivateCard key={deduction.id} {...props} />;
        if (deduction.userDecision === "rejected") return <RejectedCard key={deduction.id} {...props} />;
        const claim = claimFor(books, deduction);
        return claim && <SuggestionCard key={deduction.id} {...props} claim={claim} />;
      })}
      {canAdd && (
        <Button label={t("deductions.add.title")} icon="add" variant="secondary" onPress={() => setAdding(true)} />
      )}
      {adding && <AddDeductionSheet document={document} onClose={() => setAdding(false)} />}
    </Section>
  );
}
