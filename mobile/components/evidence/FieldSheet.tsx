import type { Document, LocatedField } from "@tax-receipts/core";
import { openEditor } from "@/components/documents/open-editor";
import { Button, Sheet, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { RunnerUp } from "./RunnerUp";
import { useEvidence } from "./useEvidence";
import { WhereRead } from "./WhereRead";

interface Props {
  document: Document;
  name: LocatedField;
  /** The field and its value. */
  title: string;
  onClose: () => void;
}

export function FieldSheet({ document, name, title, onClose }: Props) {
  const evidence = useEvidence(document);
  const { runnersUp, regions } = evidence ?? {};
  const runnerUp = name === "gstCents" ? null : runnersUp?.[name];
  const tookRunnerUp = !!runnerUp && runnerUp.value === document[name];
  const region = tookRunnerUp ? runnerUp.region : regions?.[name];

  function correct() {
    onClose();
    openEditor(document);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <WhereRead document={document} evidence={evidence} region={region} name={t(`documents.doubtField.${name}`)} />
      {!!region && !tookRunnerUp && document.editedFields.includes(name) && (
        <Text variant="small" color="muted">
          {t("evidence.edited")}
        </Text>
      )}
      {evidence && document.doubtfulFields.includes(name) && (
        <RunnerUp document={document} evidence={evidence} name={name} />
      )}
      <Button label={t("documents.correct")} variant="secondary" onPress={correct} />
    </Sheet>
  );
}
