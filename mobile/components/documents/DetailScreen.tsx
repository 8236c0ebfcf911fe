import { type Document, isClaimable, needsReview } from "@tax-receipts/core";
import { router } from "expo-router";
import { useState } from "react";
import { Deductions } from "@/components/deductions/Deductions";
import { LineItems } from "@/components/deductions/LineItems";
import { DocumentNote } from "@/components/records/DocumentNote";
import { Button, Disclaimer, goBack, Group, IconButton, Row, Screen, Section } from "@/components/ui";
import { Conflicts } from "@/components/waiting/Conflicts";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { isSettled, nextToReview, titleOf } from "@/lib/receipts/standing";
import { useDocuments } from "@/lib/store/documents";
import { useOriginal } from "@/lib/store/files";
import { AiPayloadSheet } from "./AiPayloadSheet";
import { deleteAfterAsking } from "./delete-document";
import { Facts } from "./Facts";
import { Glimpse } from "./Glimpse";
import { KindNotice, KindRow } from "./Kind";
import { Notices } from "./Notices";
import { shareOriginal } from "./share-original";
import { StatusNotice } from "./StatusNotice";
import { TfnNotice } from "./TfnNotice";

export function DetailScreen({ document }: { document: Document }) {
  const next = nextToReview(useDocuments(), document.id);
  const [remove] = useAction(async () => (await deleteAfterAsking(document)) && goBack());
  const undecided = needsReview(document);
  const onward = next && (
    <Button
      label={t("documents.next")}
      variant={undecided ? "secondary" : "primary"}
      onPress={() => router.setParams({ id: next.id })}
    />
  );
  return (
    <Screen
      title={titleOf(document)}
      back
      actions={<IconButton icon="trash-outline" label={t("common.delete")} color="onHeader" onPress={remove} />}
      footer={!undecided && onward}
    >
      <Glimpse document={document} />
      <StatusNotice document={document} />
      <Conflicts document={document} />
      <KindNotice document={document} />
      {!document.locked && <Facts document={document} />}
      {isClaimable(document) && (
        <>
          <Notices document={document} />
          <Deductions document={document} />
          {undecided && onward}
          <LineItems document={document} />
        </>
      )}
      {!document.locked && <DocumentNote document={document} />}
      {!document.locked && <Original document={document} />}
      <Disclaimer />
    </Screen>
  );
}

function Original({ document }: { document: Document }) {
  const [showsAi, setShowsAi] = useState(false);
  const [share, sharing] = useAction(shareOriginal);
  // Fetched now, so that a receipt seen once can be opened and shared offline.
  useOriginal(document);
  return (
    <Section label={t("documents.file")}>
      <TfnNotice document={document} />
      <Group>
        {isSettled(document) && <KindRow document={document} />}
        <Row
          icon="share-outline"
          title={t("documents.shareOriginal")}
          disabled={sharing}
          onPress={() => share(document)}
        />
        {isSettled(document) && (
          <Row icon="eye-outline" title={t("documents.ai.title")} onPress={() => setShowsAi(true)} />
        )}
      </Group>
      {showsAi && <AiPayloadSheet documentId={document.id} onClose={() => setShowsAi(false)} />}
    </Section>
  );
}
