import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { confirm } from "@/components/ui/Confirm";
import { t } from "@/lib/i18n";

/** Asks before the user leaves a screen that holds unsaved typing, by any way out. */
export function useDiscardGuard(unsaved: boolean) {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    const discard = await confirm({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
}
