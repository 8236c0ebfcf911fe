import { type Document, type Evidence, formatDate, formatMoney, type LocatedField } from "@tax-receipts/core";
import { Button } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { editDocument } from "@/lib/store/documents";

interface Props {
  document: Document;
  evidence: Evidence;
  name: LocatedField;
}

/** Sets a field to the reader's second choice. */
export function RunnerUp({ document, evidence, name }: Props) {
  const runnerUp = name === "gstCents" ? null : evidence.runnersUp[name];
  const [take] = useAction(() => editDocument(document.id, { [name]: runnerUp?.value }));
  // The total that can be edited is in our dollars, and a foreign receipt's runner-up is not.
  const isForeignTotal = name === "totalCents" && document.foreign !== null;
  if (!runnerUp || runnerUp.value === document[name] || isForeignTotal) return null;

  const { value } = runnerUp;
  const shown = typeof value === "number" ? formatMoney(value) : name === "docDate" ? formatDate(value) : value;
  return <Button label={t("evidence.useInstead", { value: shown })} variant="secondary" onPress={take} />;
}
