import { useCallback, useEffect, useState } from "react";
import { useSession } from "@/lib/store/session";
import { loadDraft, useDraft } from "./draft";

/** The signed-in user's draft. It is null while it loads, and after a failure until `retry` succeeds. */
export function useLoadedDraft() {
  const userId = useSession((session) => session.user?.id);
  const draft = useDraft((state) => (state.draft?.userId === userId ? state.draft : null));
  const [failed, setFailed] = useState(false);
  const retry = useCallback(() => void (userId && loadDraft(userId).catch(() => setFailed(true))), [userId]);
  useEffect(retry, [retry]);
  return { draft, failed, retry };
}
