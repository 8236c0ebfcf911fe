import {
  type Document,
  formatAbn,
  formatDate,
  formatMoney,
  type LocatedField,
  type PageRange,
} from "@tax-receipts/core";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { FieldSheet } from "@/components/evidence/FieldSheet";
import { Card, Icon, IconButton, Inline, Text, Touchable } from "@/components/ui";
import { t } from "@/lib/i18n";
import { addedOn, foreignTotalOf } from "@/lib/receipts/standing";
import { space, TOUCH } from "@/lib/theme";
import { openEditor } from "./open-editor";

const money = (cents: number | null) => (cents === null ? null : formatMoney(cents));

const describePages = ({ first, last }: PageRange) =>
  t(first === last ? "evidence.pageOfFile" : "evidence.pagesOfFile", { first, last });

export function Facts({ document }: { document: Document }) {
  const { docDate, totalCents, gstCents, abn, foreign, sender, source, status, pageRange } = document;
  const notes = [
    foreign && t("documents.field.printedAs", { amount: foreignTotalOf(document) }),
    abn && `${t("documents.field.abn")} ${formatAbn(abn)}`,
    sender && t("documents.sender", { sender }),
    pageRange && describePages(pageRange),
  ];
  return (
    <Card style={styles.card}>
      <Inline gap={0}>
        <Inline wrap style={styles.facts}>
          <Fact
            document={document}
            name="docDate"
            label={t("documents.field.date")}
            value={docDate && formatDate(docDate)}
          />
          <Fact document={document} name="totalCents" label={t("documents.field.total")} value={money(totalCents)} />
          <Fact document={document} name="gstCents" label={t("documents.field.gst")} value={money(gstCents)} />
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

interface FactProps {
  document: Document;
  name: LocatedField;
  label: string;
  value: string | null;
}

/** A tap shows where on the receipt it was read. */
function Fact({ document, name, label, value }: FactProps) {
  const [isOpen, setOpen] = useState(false);
  const doubtful = document.doubtfulFields.includes(name);
  const title = value ? `${label} ${value}` : label;
  return (
    <>
      <Touchable accessibilityHint={t("evidence.hint")} onPress={() => setOpen(true)} style={styles.fact}>
        <Inline gap={space.xs}>
          <Text variant="small" color={doubtful ? "warning" : "muted"}>
            {label}
          </Text>
          {doubtful && <Icon name="help-circle" size={16} color="warning" />}
          {!doubtful && !!value && <Icon name="search-outline" size={13} color="muted" />}
        </Inline>
        <Text variant="strong" color={doubtful ? "warning" : "text"}>
          {value ?? "–"}
        </Text>
      </Touchable>
      {isOpen && <FieldSheet document={document} name={name} title={title} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingRight: space.xs, gap: space.xs },
  facts: { flex: 1 },
  fact: { flexGrow: 1, minHeight: TOUCH, justifyContent: "center" },
  notes: { paddingRight: space.sm },
});
