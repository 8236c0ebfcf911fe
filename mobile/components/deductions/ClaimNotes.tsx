import type { Claim, Note } from "@tax-receipts/core";
import { router } from "expo-router";
import { View } from "react-native";
import { Button, Inline, Text } from "@/components/ui";
import { useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { editDocument, useDocument } from "@/lib/store/documents";
import { type DeductionProps, markSecondPurchase, useDeductionChange } from "./actions";

/** Why the year changed a claim or set it aside, each with its way out. */
export function ClaimNotes({ claim, ...props }: DeductionProps & { claim: Claim }) {
  return claim.notes.map((note, index) => (
    <View key={index}>
      <Text variant="smallStrong" color={note.code === "vehicle-share" ? "muted" : "warning"}>
        {note.text}
      </Text>
      <Remedy {...props} note={note} />
    </View>
  ));
}

function Remedy({ note, ...props }: DeductionProps & { note: Note }) {
  const change = useDeductionChange(props);
  const otherIds = note.documentIds?.filter((id) => id !== props.document.id) ?? [];
  const other = useDocument(otherIds[0]);
  const [undoRefunds] = useAction(() => Promise.all(otherIds.map((id) => editDocument(id, { refundOf: "none" }))));
  const [countAgain] = useAction(async () => other && markSecondPurchase(props.document, other));

  if (note.code === "rule-change") {
    return (
      <Button label={t("year.useNewFigure")} variant="secondary" onPress={() => change({ earlierFigure: null })} />
    );
  }
  if (note.code === "km-method" || note.code === "fixed-rate") {
    return <Button label={t("year.compareMethods")} variant="link" onPress={() => router.navigate("/review")} />;
  }
  if (!other) return null;
  return (
    <Inline wrap>
      <Button
        label={t(note.code === "refunded" ? "year.openRefund" : "year.openOther")}
        variant="link"
        onPress={() => router.push(`/document/${other.id}`)}
      />
      {note.code === "refunded" && <Button label={t("year.undoRefund")} variant="link" onPress={undoRefunds} />}
      {note.code === "duplicate" && <Button label={t("year.boughtAgain")} variant="link" onPress={countAgain} />}
    </Inline>
  );
}
