import type { ForwardingConfirmation } from "@tax-receipts/core";
import { Linking, View } from "react-native";
import { Button, Card, CopyButton, Inline, Text } from "@/components/ui";
import { t } from "@/lib/i18n";

export function GmailConfirmation({ requester, code, link }: ForwardingConfirmation) {
  return (
    <Card>
      <Text variant="strong">{t("inbox.gmail.title")}</Text>
      <Text color="muted">
        {requester ? t("inbox.gmail.requestedBy", { account: requester }) : t("inbox.gmail.requested")}
      </Text>
      {code && (
        <Inline>
          <View style={{ flex: 1 }}>
            <Text variant="small" color="muted">
              {t("inbox.gmail.code")}
            </Text>
            <Text variant="amount" selectable>
              {code}
            </Text>
          </View>
          <CopyButton label={t("inbox.gmail.copyCode")} text={code} />
        </Inline>
      )}
      {link && <Button label={t("inbox.gmail.open")} icon="open-outline" onPress={() => void Linking.openURL(link)} />}
    </Card>
  );
}
