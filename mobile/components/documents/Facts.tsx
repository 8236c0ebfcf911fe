import { type Document, formatAbn, formatDate, formatMoney } from "@tax-receipts/core";
import { StyleSheet, View } from "react-native";
import { Card, Icon, IconButton, Inline, Text } from "@/components/ui";
import { t } from "@/lib/i18n";
import { addedOn } from "@/lib/receipts/standing";
import { space } from "@/lib/theme";
import { openEditor } from "./open-editor";

const money = (cents: number | null) => (cents === null ? null : formatMoney(cents));

export function Facts({ document }: { document: Document }) {
  const { docDate, totalCents, gstCents, abn, foreign, sender, source, status, doubtfulFields } = document;
  const notes = [
    foreign && t("documents.field.printedAs", { amount: formatMoney(foreign.totalCents, foreign.currency) }),
    abn && `${t("documents.field.abn")} ${formatAbn(abn)}`,
    sender && t("documents.sender", { sender }),
  ];
  return (
    <Card style={styles.card}>
      <Inline gap={0}>
        <Inline wrap style={styles.facts}>
          <Fact
            label={t("documents.field.date")}
            value={docDate && formatDate(docDate)}
            doubtful={doubtfulFields.includes("docDate")}
          />
          <Fact
            label={t("documents.field.total")}
            value={money(totalCents)}
            doubtful={doubtfulFields.includes("totalCents")}
          />
          <Fact
            label={t("documents.field.gst")}
            value={money(gstCents)}
            doubtful={doubtfulFields.includes("gstCents")}
          />
        </Inline>
        <IconButton icon="create-outline" label={t("documents.edit")} onPress={() => openEditor(document)} />
      </Inline>
      <View style={styles.notes}>
        {notes.filter(Boolean).map((note) => (
          <Text key={note} variant="small" color="muted" selectable>
            {note}
          </Text>
        ))}
        <Text variant="small" color="muted">
          {t(`documents.origin.${source}`, { date: addedOn(document) })}
          {status === "analysed" && ` · ${t("documents.status.analysed")}`}
        </Text>
      </View>
    </Card>
  );
}

function Fact({ label, value, doubtful }: { label: string; value: string | null; doubtful: boolean }) {
  return (
    <View accessible style={styles.fact}>
      <Inline gap={space.xs}>
        <Text variant="small" color={doubtful ? "warning" : "muted"}>
          {label}
        </Text>
        {doubtful && <Icon name="help-circle" size={16} color="warning" />}
      </Inline>
      <Text variant="strong" color={doubtful ? "warning" : "text"}>
        {value ?? "–"}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingRight: space.xs, gap: space.xs },
  facts: { flex: 1 },
  fact: { flexGrow: 1 },
  notes: { paddingRight: space.sm },
});
