import { Alert, Platform } from "react-native";
import { create } from "zustand";
import { t } from "@/lib/i18n";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
}

const useOpenQuestion = create<{ open?: Question & { resolve: (confirmed: boolean) => void } }>(() => ({}));

/** Asks with the system's alert on a phone. That does nothing in a browser, where `ConfirmHost` asks instead. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    if (Platform.OS === "web") return useOpenQuestion.setState({ open: { ...question, resolve } });
    Alert.alert(question.title, question.message, [
      { text: t("common.cancel"), style: "cancel", onPress: () => resolve(false) },
      {
        text: question.confirmLabel,
        style: question.destructive ? "destructive" : "default",
        onPress: () => resolve(true),
      },
    ]);
  });
}

export function ConfirmHost() {
  const { open } = useOpenQuestion();
  if (!open) return null;
  const answer = (confirmed: boolean) => {
    useOpenQuestion.setState({ open: undefined });
    open.resolve(confirmed);
  };
  return (
    <Sheet title={open.title} onClose={() => answer(false)}>
      <Text>{open.message}</Text>
      <Button
        label={open.confirmLabel}
        variant={open.destructive ? "danger" : "primary"}
        onPress={() => answer(true)}
      />
      <Button label={t("common.cancel")} variant="secondary" onPress={() => answer(false)} />
    </Sheet>
  );
}
