import { claimsIn } from "@tax-receipts/core";
import { StandardDeduction } from "@/components/home/StandardDeduction";
import { YearTotal } from "@/components/home/YearTotal";
import { AuditCheck } from "@/components/review/AuditCheck";
import { Exports } from "@/components/review/Exports";
import { LodgingNotes, MyTaxGuide } from "@/components/review/MyTaxGuide";
import { NotCounted } from "@/components/review/NotCounted";
import { Disclaimer, Screen } from "@/components/ui";
import { UpdateNotice } from "@/components/waiting/UpdateNotice";
import { useYear } from "@/lib/hooks/useYear";
import { t } from "@/lib/i18n";
import { refresh, useDocuments } from "@/lib/store/documents";

export default function Review() {
  const { fy } = useYear();
  const claims = useDocuments().flatMap((document) => claimsIn(document, fy));
  return (
    <Screen title={t("common.tabs.review")} onRefresh={refresh}>
      <UpdateNotice />
      <YearTotal claims={claims} />
      <NotCounted fy={fy} />
      <MyTaxGuide claims={claims} fy={fy} />
      <AuditCheck key={fy} claims={claims} fy={fy} />
      <Exports fy={fy} />
      <StandardDeduction claims={claims} fy={fy} />
      <LodgingNotes />
      <Disclaimer />
    </Screen>
  );
}
