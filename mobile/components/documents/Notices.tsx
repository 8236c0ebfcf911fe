import { type Document, fyName, hasClaim } from "@tax-receipts/core";
import { router } from "expo-router";
import { MarkedFields } from "@/components/evidence/MarkedFields";
import { Banner, Button, Inline } from "@/components/ui";
import { RefundNotice } from "@/components/year/RefundNotice";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { addedOn, copiesOf, foreignTotalOf, titleOf } from "@/lib/receipts/standing";
import { editDocument, useDocuments } from "@/lib/store/documents";
import { openEditor } from "./open-editor";

interface Props {
  document: Document;
}

/** What to check or supply before claiming. */
export function Notices({ document }: Props) {
  if (document.locked) return null;
  return (
    <>
      <MissingTotal document={document} />
      <MissingDate document={document} />
      <Doubts document={document} />
      <Duplicate document={document} />
      {(document.isRefund || document.refundOf !== null) && <RefundNotice refund={document} />}
    </>
  );
}

function MissingTotal({ document }: Props) {
  const { totalCents, foreign, status } = document;
  if (totalCents !== null || !(foreign || status === "analysed")) return null;
  return (
    <Banner
      tone="warning"
      icon="cash-outline"
      title={foreign ? t("documents.foreign", { amount: foreignTotalOf(document) }) : t("documents.noTotal")}
      text={t(foreign ? "documents.foreignText" : "documents.noTotalText")}
    >
      <Button label={t(foreign ? "documents.enterAud" : "documents.enterTotal")} onPress={() => openEditor(document)} />
    </Banner>
  );
}

function MissingDate({ document }: Props) {
  if (document.docDate || document.statementFy !== null || !(document.status === "analysed" || hasClaim(document)))
    return null;
  return (
    <Banner
      tone="warning"
      icon="calendar-outline"
      title={t("documents.noDate")}
      text={t("documents.noDateText", { year: fyName(document.fy) })}
    >
      <Button label={t("documents.enterDate")} variant="secondary" onPress={() => openEditor(document)} />
    </Banner>
  );
}

function Doubts({ document }: Props) {
  const names = document.doubtfulFields;
  const [confirmReading] = useAction(() =>
    editDocument(document.id, Object.fromEntries(names.map((name) => [name, document[name]]))),
  );
  if (!names.length) return null;
  const fields = names
    .map((name) => t(`documents.doubtField.${name}`))
    .join(", ")
    .replace(/, (?!.*,)/, t("documents.and"));
  return (
    <Banner
      tone="warning"
      icon="help-circle-outline"
      title={t("documents.doubt", { fields })}
      text={t("documents.doubtText")}
    >
      <MarkedFields document={document} />
      <Inline wrap>
        <Button label={t("documents.correct")} variant="secondary" grow onPress={() => openEditor(document)} />
        <Button label={t("documents.looksRight")} variant="secondary" grow onPress={confirmReading} />
      </Inline>
    </Banner>
  );
}

function Duplicate({ document }: Props) {
  const [copy] = copiesOf(document, useDocuments());
  if (!copy) return null;
  return (
    <Banner
      tone="warning"
      icon="copy-outline"
      title={t("documents.duplicate")}
      text={t("documents.duplicateText", { title: titleOf(copy), date: addedOn(copy) })}
      onPress={() => router.push(`/document/${copy.id}`)}
    />
  );
}
