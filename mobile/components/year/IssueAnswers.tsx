import type { YearIssue } from "@tax-receipts/core";
import { Button, Inline } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import type { DeductionChange } from "@/lib/sync/steps";
import { editDeductions, editDocument, getDocuments } from "@/lib/store/documents";

function editAll({ documentIds, deductionIds = [] }: YearIssue, edit: DeductionChange["edit"]) {
  const named = getDocuments().filter(({ id }) => documentIds.includes(id));
  const deductions = named.flatMap(({ deductions }) => deductions.filter(({ id }) => deductionIds.includes(id)));
  return editDeductions(deductions.map(({ id, documentId }) => ({ documentId, deductionId: id, edit })));
}

async function placeDiscount({ documentIds, lineItemId }: YearIssue, wholeBasket: boolean) {
  const document = getDocuments().find(({ id }) => id === documentIds[0]);
  if (!document) return;
  const lineItems = document.lineItems.map((line) => (line.id === lineItemId ? { ...line, wholeBasket } : line));
  await editDocument(document.id, { lineItems });
}

function answersTo(issue: YearIssue): [label: string, give: () => Promise<void>][] {
  switch (issue.code) {
    case "rule-change":
      return [[t("year.useNewFigure"), () => editAll(issue, { earlierFigure: null })]];
    case "possible-set":
      return [
        [t("year.notSet"), () => editAll(issue, { inSet: false })],
        [t("year.isSet"), () => editAll(issue, { inSet: true })],
      ];
    case "unclear-discount":
      return [
        [t("year.forItem"), () => placeDiscount(issue, false)],
        [t("year.forBasket"), () => placeDiscount(issue, true)],
      ];
    default:
      return [];
  }
}

/** The buttons for an issue that one tap can answer. */
export function IssueAnswers({ issue }: { issue: YearIssue }) {
  const [answer] = useAction((give: () => Promise<void>) => give());
  const answers = answersTo(issue);
  if (!answers.length) return null;
  return (
    <Inline wrap>
      {answers.map(([label, give]) => (
        <Button key={label} label={label} variant="secondary" grow onPress={() => answer(give)} />
      ))}
    </Inline>
  );
}
