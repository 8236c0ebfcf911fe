import { setStringAsync } from "expo-clipboard";
import { t } from "@/lib/i18n";
import { IconButton } from "./Button";
import { toast } from "./Toasts";

export function CopyButton({ label, text }: { label: string; text: string }) {
  async function copy() {
    if (await setStringAsync(text)) toast.success(t("common.copied"));
    else toast.error(t("common.copyFailed"));
  }
  return <IconButton icon="copy-outline" label={label} onPress={() => void copy()} />;
}
