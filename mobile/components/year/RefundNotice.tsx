import { type Document, effectiveDate, formatDate, formatMoney, fySpan, hasClaim, linkBooks } from "@tax-receipts/core";
import { router } from "expo-router";
import { useState } from "react";
import { Banner, Button, Inline, PickerSheet } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { titleOf } from "@/lib/receipts/standing";
import { editDocument } from "@/lib/store/documents";
import { useBooks } from "@/lib/store/year";

const MAX_CHOICES = 40;

const describe = (purchase: Document) =>
  [
    titleOf(purchase),
    formatDate(effectiveDate(purchase)),
    purchase.totalCents !== null && formatMoney(purchase.totalCents),
    purchase.deductions[0]?.label,
  ]
    .filter(Boolean)
    .join(" · ");

/** Says which purchase a refund reduces, and lets the user name another. */
export function RefundNotice({ refund }: { refund: Document }) {
  const books = linkBooks(useBooks());
  const [picking, setPicking] = useState(false);
  const [choose] = useAction((refundOf: string) => editDocument(refund.id, { refundOf }));
  const match = books.refunds.find((one) => one.refund.id === refund.id);
  const purchase = match?.purchase;
  // The seller's name may differ on a refund, so other claimed purchases are offered after its own.
  const earlier = books.documents.filter((one) => hasClaim(one) && effectiveDate(one) <= effectiveDate(refund));
  const choices = [...new Set([...(match?.candidates ?? []), ...earlier])].slice(0, MAX_CHOICES);

  const isEarlierYear = purchase && purchase.fy < refund.fy;
  const leavesThatYear = isEarlierYear && !purchase.locked && refund.refundOf !== purchase.id;
  const about = { purchase: purchase ? describe(purchase) : "", year: fySpan(purchase?.fy ?? refund.fy) };
  const state = isEarlierYear ? "earlierYear" : purchase ? "matched" : match ? "unmatched" : "none";
  return (
    <Banner
      tone={state === "unmatched" || isEarlierYear ? "warning" : "neutral"}
      icon="return-down-back-outline"
      title={t("documents.refund")}
      text={t(`year.refund.${state}`, about)}
    >
      <Inline wrap>
        {purchase && (
          <Button
            label={t("year.refund.open")}
            variant="secondary"
            grow
            onPress={() => router.push(`/document/${purchase.id}`)}
          />
        )}
        <Button label={t("year.refund.choose")} variant="secondary" grow onPress={() => setPicking(true)} />
      </Inline>
      {leavesThatYear && (
        <Button label={t("year.refund.amend", about)} variant="link" onPress={() => choose(purchase.id)} />
      )}
      {picking && (
        <PickerSheet
          title={t("year.refund.question")}
          options={[
            ...choices.map((one) => ({ value: one.id, label: describe(one) })),
            { value: "none", label: t("year.refund.nothingClaimed") },
          ]}
          value={purchase?.id ?? refund.refundOf ?? undefined}
          onPick={choose}
          onClose={() => setPicking(false)}
        />
      )}
    </Banner>
  );
}
