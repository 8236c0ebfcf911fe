import { claimsIn } from "@tax-receipts/core";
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
import { Disclaimer, IconButton, Screen } from "@/components/ui";
import { useYear } from "@/lib/hooks/useYear";
import { t } from "@/lib/i18n";
import { refresh, useDocuments } from "@/lib/store/documents";

export default function Home() {
  const { fy } = useYear();
  const claims = useDocuments().flatMap((document) => claimsIn(document, fy));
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
      <YearTotal claims={claims} />
      <AddReceipt />
      <UnfinishedReceipt />
      <YearQuestion />
      <Attention />
      <TopCategories claims={claims} fy={fy} />
      <InboxCard />
      <MayBeMissing fy={fy} />
      <StandardDeduction claims={claims} fy={fy} />
      <Disclaimer />
    </Screen>
  );
}
