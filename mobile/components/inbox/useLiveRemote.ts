import { useCallback, useState } from "react";
import { describeError } from "@/lib/api/errors";
import { useWhileShown } from "./useWhileShown";

/** People stay on a mail screen to see what they have just sent arrive. */
export const MAIL_POLL_MS = 4000;

/** Keeps what `load` gives up to date while its screen shows. A failure leaves the last data on show. */
export function useLiveRemote<Data>(load: () => Promise<Data>) {
  const [result, setResult] = useState<{ data?: Data; error?: string }>({});
  const reload = useCallback(
    () =>
      load().then(
        (data) => setResult({ data }),
        (error: unknown) => setResult(({ data }) => ({ data, error: describeError(error).message })),
      ),
    [load],
  );
  useWhileShown(reload, MAIL_POLL_MS);
  return { ...result, reload };
}
