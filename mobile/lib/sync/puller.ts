import type { DocumentsApi } from "../api/documents";
import type { Page } from "../api/page";
import type { Entries } from "./entries";
import type { Clock, Connection } from "./ports";
import { coalesce, createQueue } from "./turns";

/** The least time from one held request to the next. After news it is short, since more is likely on its way. */
const SPACING_MS = { afterNews: 100, afterNothing: 1000 };
const LONGEST_RETRY_MS = 15_000;

interface Needs {
  entries: Entries;
  api: DocumentsApi;
  clock: Clock;
  connection: Connection;
  store(page: Page): Promise<void>;
}

/**
 * Follows the server's changes, through one request that the server holds until it has news. While offline, its
 * tries are what finds the server again.
 */
export function createPuller({ entries, api, clock, connection, store }: Needs) {
  const inTurn = createQueue();
  /** Ends the wait or the held request that is under way. */
  let cancel = () => {};
  let failures = 0;
  let stopped = false;

  function next(step: () => Promise<void>, ms: number) {
    cancel();
    if (stopped || !connection.getState().foreground) return;
    cancel = clock.after(ms, () => void step().catch(() => {}));
  }

  const retry = () => next(pull, Math.min(LONGEST_RETRY_MS, 1000 * 2 ** failures++));

  async function readToEnd() {
    for (let more = true; more;) {
      const page = await api.changesSince(entries.position().cursor);
      await store(page);
      more = page.hasMore;
    }
  }

  const pull = coalesce(async () => {
    cancel();
    try {
      await inTurn(readToEnd);
    } catch (error) {
      retry();
      throw error;
    }
    failures = 0;
    next(listen, SPACING_MS.afterNews);
  });

  async function listen() {
    const request = new AbortController();
    const { signal } = request;
    cancel = () => request.abort();
    const { cursor } = entries.position();
    const askedAt = clock.now();
    try {
      const page = await api.nextChanges(cursor, signal);
      // A pull that has begun meanwhile brings the same, and this page could set its position back.
      await inTurn(async () => signal.aborted || store(page));
      if (signal.aborted) return;
      const spacing = page.cursor === cursor ? SPACING_MS.afterNothing : SPACING_MS.afterNews;
      next(page.hasMore ? pull : listen, Math.max(0, askedAt + spacing - clock.now()));
    } catch {
      if (!signal.aborted) retry();
    }
  }

  return {
    pull,
    /** A held request would not notice that the server has gone, and must not outlive the foreground. */
    onConnectionChange() {
      const { online, foreground } = connection.getState();
      if (!foreground) cancel();
      else if (!online) next(pull, SPACING_MS.afterNothing);
    },
    stop() {
      stopped = true;
      cancel();
    },
  };
}
