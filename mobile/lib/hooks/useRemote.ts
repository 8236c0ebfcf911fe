import { useEffect, useState } from "react";
import { describeError } from "@/lib/api/errors";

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

  function retry() {
    setResult({});
    setAttempt(attempt + 1);
  }
  return { ...result, retry };
}
