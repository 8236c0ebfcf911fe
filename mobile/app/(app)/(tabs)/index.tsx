import { router } from "expo-router";
import { UnfinishedReceipt } from "@/components/capture/UnfinishedReceipt";
import { AddReceipt } from "@/components/home/AddReceipt";
import { Attention } from "@/components/home/Attention";
import { MayBeMissing } from "@/components/home/MayBeMissing";
import { StandardDeduction } from "@/components/home/StandardDeduction";
import { TopCategories } from "@/components/home/TopCategories";
import { YearQuestion } from "@/components/home/YearQuestion";
import { YearTotal } from "@/components/home/YearTotal";
import { InboxCard } from "@/components/inbox/InboxCard";
import { QuickRecords } from "@/components/records/QuickRecords";
import { Disclaimer, IconButton, Screen } from "@/components/ui";
import { YearQuestions } from "@/components/year/YearChanges";
import { useYear } from "@/lib/hooks/useYear";
import { t } from "@/lib/i18n";
import { refresh } from "@/lib/store/documents";
import { usePricedYear } from "@/lib/store/year";

export default function Home() {
  const { fy } = useYear();
  const year = usePricedYear(fy);
  return (
    <Screen
      title={t("common.tabs.home")}
      onRefresh={refresh}
      actions={
        <IconButton
          icon="settings-outline"
          label={t("home.settings")}
          color="onHeader"
          onPress={() => router.push("/settings")}
        />
      }
    >
      <YearTotal year={year} />
      <AddReceipt />
      <UnfinishedReceipt />
      <YearQuestion />
      <Attention year={year} />
      <YearQuestions year={year} />
      <QuickRecords />
      <TopCategories year={year} />
      <InboxCard />
      <MayBeMissing fy={fy} />
      <StandardDeduction year={year} />
      <Disclaimer />
    </Screen>
  );
}
