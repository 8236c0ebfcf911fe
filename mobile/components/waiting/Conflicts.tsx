import { type Conflict, type Document, mayClaimBoth, openConflicts, type Side } from "@tax-receipts/core";
import { router } from "expo-router";
import { Banner, Button, Card, Text } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { settleConflict, useDocuments } from "@/lib/store/documents";
import { sidesOf, titleOfConflict } from "./sides";

/** What two devices did to this receipt that could not be merged, for the user to choose between. */
export function Conflicts({ document }: { document: Document }) {
  return openConflicts(document).map((conflict) => (
    <Choice key={conflict.id} document={document} conflict={conflict} />
  ));
}

function Choice({ document, conflict }: { document: Document; conflict: Conflict }) {
  const [choose] = useAction((side: Side) => settleConflict(document, conflict.id, side));
  const { kept, other } = sidesOf(document, conflict);
  return (
    <Banner
      tone="warning"
      icon="git-compare-outline"
      title={titleOfConflict(conflict)}
      text={t("waiting.conflict.text")}
    >
      <Version value={kept} action="keep" onPress={() => choose("kept")} />
      <Version value={other} action="use" onPress={() => choose("other")} />
      {mayClaimBoth(document, conflict) && (
        <Button label={t("waiting.conflict.both")} variant="link" onPress={() => choose("both")} />
      )}
    </Banner>
  );
}

function Version({ value, action, onPress }: { value: string; action: "keep" | "use"; onPress: () => void }) {
  return (
    <Card>
      <Text>{value}</Text>
      <Button
        label={t(`waiting.conflict.${action}`)}
        accessibilityLabel={t(`waiting.conflict.${action}One`, { value })}
        variant="secondary"
        onPress={onPress}
      />
    </Card>
  );
}

/** Leads from Home to the first receipt that has a conflict. */
export function ConflictNotice() {
  const disputed = useDocuments().filter((document) => openConflicts(document).length > 0);
  const [first] = disputed;
  if (!first) return null;
  return (
    <Banner
      tone="warning"
      icon="git-compare-outline"
      title={t("waiting.conflict.home", { count: disputed.length })}
      text={t("waiting.conflict.homeText")}
      onPress={() => router.push(`/document/${first.id}`)}
    />
  );
}
