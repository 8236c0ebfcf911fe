import { setStringAsync } from "expo-clipboard";
import { toast } from "@/components/ui/Toasts";
import { t } from "@/lib/i18n";

export async function copyText(text: string) {
  if (await setStringAsync(text)) toast.success(t("common.copied"));
  else toast.error(t("common.copyFailed"));
}
