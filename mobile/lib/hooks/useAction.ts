import { useRef, useState } from "react";
import { toast } from "@/components/ui/Toasts";
import { describeError } from "@/lib/api/errors";

/** Runs a user's action one at a time, so that a double tap does it once, and shows any failure. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      toast.error(describeError(error).message);
    }
    running.current = false;
    setBusy(false);
  }
  return [run, busy] as const;
}
