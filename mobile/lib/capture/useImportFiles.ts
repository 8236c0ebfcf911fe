import { pickFiles } from "@/lib/device/picker";
import { useAction } from "@/lib/hooks/useAction";
import { addPickedFiles } from "./incoming";
import { showSaved } from "./show-saved";

/** With `replace`, the new document takes the place of the open screen. */
export function useImportFiles({ replace = false } = {}) {
  const [importFiles, importing] = useAction(async () =>
    showSaved(await addPickedFiles(await pickFiles()), replace ? "replace" : "push"),
  );
  return { importFiles, importing };
}
