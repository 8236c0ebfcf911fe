import { MAX_LINE_ITEMS } from "@tax-receipts/core";
import { useFieldArray, useFormContext } from "react-hook-form";
import { Platform, StyleSheet, View } from "react-native";
import { Button, FormField, IconButton, Inline, Section } from "@/components/ui";
import { newId } from "@/lib/device/ids";
import { t } from "@/lib/i18n";
import type { EditForm } from "@/lib/receipts/edit-form";

/** A discount is negative, and the iPhone's decimal keypad has no minus sign. */
const SIGNED_KEYPAD = Platform.OS === "ios" ? "numbers-and-punctuation" : Platform.OS === "web" ? "default" : "numeric";

export function LineItemFields() {
  const { control } = useFormContext<EditForm>();
  const { fields, append, remove } = useFieldArray({ control, name: "lineItems", keyName: "key" });
  return (
    <Section label={t("documents.lines")}>
      {fields.map(({ key }, index) => {
        const number = index + 1;
        return (
          <Inline key={key} gap={6} style={styles.line}>
            <View style={styles.description}>
              <FormField
                control={control}
                name={`lineItems.${index}.description`}
                label={t("documents.field.line", { number })}
              />
            </View>
            <View style={styles.amount}>
              <FormField
                control={control}
                name={`lineItems.${index}.amountCents`}
                label={t("documents.field.lineAmount")}
                aria-label={t("documents.field.lineAmountName", { number })}
                keyboardType={SIGNED_KEYPAD}
              />
            </View>
            <View style={styles.remove}>
              <IconButton
                icon="close"
                label={t("documents.field.removeLine", { number })}
                color="muted"
                onPress={() => remove(index)}
              />
            </View>
          </Inline>
        );
      })}
      {fields.length < MAX_LINE_ITEMS && (
        <Button
          label={t("documents.field.addLine")}
          icon="add"
          variant="secondary"
          onPress={() => append({ id: newId(), description: "", amountCents: "", quantity: 1 })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "flex-start" },
  description: { flex: 2 },
  amount: { flex: 1, minWidth: 88 },
  remove: { marginTop: 26, marginRight: -10, marginLeft: -4 },
});
