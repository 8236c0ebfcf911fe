import { StandardDeduction } from "@/components/home/StandardDeduction";
import { YearTotal } from "@/components/home/YearTotal";
import { Methods } from "@/components/records/Methods";
import { RecordIssues } from "@/components/records/RecordIssues";
import { AuditCheck } from "@/components/review/AuditCheck";
import { Exports } from "@/components/review/Exports";
import { MyTaxGuide } from "@/components/review/MyTaxGuide";
import { NotCounted } from "@/components/review/NotCounted";
import { Disclaimer, Screen } from "@/components/ui";
import { UpdateNotice } from "@/components/waiting/UpdateNotice";
import { YearChanges, YearQuestions } from "@/components/year/YearChanges";
import { useYear } from "@/lib/hooks/useYear";
import { t } from "@/lib/i18n";
import { refresh } from "@/lib/store/documents";
import { usePricedYear } from "@/lib/store/year";

export default function Review() {
  const { fy } = useYear();
  const year = usePricedYear(fy);
  return (
    <Screen title={t("common.tabs.review")} onRefresh={refresh}>
      <UpdateNotice />
      <YearTotal year={year} />
      <NotCounted fy={fy} />
      <YearQuestions year={year} />
      <RecordIssues year={year} />
      <StandardDeduction year={year} />
      <Methods year={year} />
      <MyTaxGuide year={year} />
      <YearChanges year={year} />
      <AuditCheck year={year} />
      <Exports fy={fy} />
      <Disclaimer />
    </Screen>
  );
}
