import { useCallback, useEffect, useState } from "react";
import { describeError } from "@/lib/api/errors";
import { useConnection } from "@/lib/store/connection";

/** Loads something that the phone does not keep. `load` must keep its identity between renders. */
export function useRemote<Data>(load: () => Promise<Data>) {
  const [result, setResult] = useState<{ data?: Data; error?: string }>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let current = true;
    load().then(
      (data) => current && setResult({ data }),
      (error: unknown) => current && setResult({ error: describeError(error).message }),
    );
    return () => void (current = false);
  }, [load, attempt]);

  const retry = useCallback(() => {
    setResult({});
    setAttempt((count) => count + 1);
  }, []);

  // What failed for want of a connection loads by itself once that is back.
  useEffect(() => {
    if (result.error) return useConnection.subscribe(({ online }, before) => online && !before.online && retry());
  }, [result.error, retry]);

  return { ...result, retry };
}
