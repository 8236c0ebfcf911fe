import { formatDate, formatMoney } from "@tax-receipts/core";
import { router } from "expo-router";
import { useState } from "react";
import { Button, Group, Row } from "@/components/ui";
import { t } from "@/lib/i18n";
import { addedOn, titleOf } from "@/lib/receipts/standing";
import { useOutboxView } from "@/lib/store/outbox";

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

/** Rows that open these documents, each with its date and amount. */
export function DocumentLinks({ ids }: { ids: string[] }) {
  const byId = useOutboxView((view) => view.byId);
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);
  const documents = ids.flatMap((id) => byId.get(id) ?? []);
  if (!documents.length) return null;
  return (
    <>
      <Group>
        {documents.slice(0, shownCount).map((document) => {
          const { id, docDate, totalCents, foreign, source } = document;
          const foreignAmount = foreign ? formatMoney(foreign.totalCents, foreign.currency) : undefined;
          return (
            <Row
              key={id}
              title={titleOf(document)}
              subtitle={docDate ? formatDate(docDate) : t(`documents.origin.${source}`, { date: addedOn(document) })}
              value={totalCents === null ? foreignAmount : formatMoney(totalCents)}
              onPress={() => router.push(`/document/${id}`)}
            />
          );
        })}
      </Group>
      {shownCount < documents.length && (
        <Button
          label={t("triage.showMore", { count: documents.length - shownCount })}
          variant="link"
          onPress={() => setShownCount(shownCount + MORE_SHOWN)}
        />
      )}
    </>
  );
}
