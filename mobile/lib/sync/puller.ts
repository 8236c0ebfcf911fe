import type { Document, SyncPage } from "@tax-receipts/core";
import type { DocumentsApi } from "../api/documents";
import type { Entries } from "./entries";
import { isDeleted, receive } from "./entry";
import type { Clock, Connection } from "./ports";
import { mayBeForgotten, rejoin } from "./restore";
import { coalesce } from "./turns";
import type { Entry } from "./types";

/** While a document is being read, so that its result shows within a second. */
const BRISK_MS = 400;
/** For mail and other devices, and the longest wait between tries while offline. */
const IDLE_MS = 15_000;

interface Needs {
  entries: Entries;
  api: DocumentsApi;
  clock: Clock;
  connection: Connection;
  heldOriginals(): Promise<Set<string>>;
}

/** Follows the server's changes. While offline, its tries are what finds the server again. */
export function createPuller({ entries, api, clock, connection, heldOriginals }: Needs) {
  const beingRead = new Set<string>();
  let timer = { at: Infinity, cancel: () => {} };
  let failures = 0;
  let stopped = false;

  async function store({ documents, cursor, hasMore, restarted, epoch }: SyncPage) {
    const { run: lastRun, finished } = entries.position();
    const run = restarted || epoch !== lastRun.epoch ? { number: lastRun.number + 1, epoch } : lastRun;
    const held = run.number === finished ? new Set() : await heldOriginals();
    const rejoined = (entry: Entry | undefined, theirs: Document | null) =>
      entry && mayBeForgotten(entry, theirs, run) ? rejoin(entry, theirs, run, held.has(entry.document.id)) : null;

    const take = (theirs: Document) => {
      const entry = entries.get(theirs.id);
      return rejoined(entry, theirs) ?? receive(entry, theirs, run);
    };
    await entries.update(() => documents.map(take), { cursor, run, finished });
    if (hasMore || run.number === finished) return;

    // The server has now been read from start to end, so it lacks whatever it has not mentioned.
    const lacking = () => entries.all().flatMap((entry) => rejoined(entry, null) ?? []);
    await entries.update(lacking, { cursor, run, finished: run.number });
  }

  const pull = coalesce(async () => {
    try {
      for (let more = true; more;) {
        const page = await api.changesSince(entries.position().cursor);
        await store(page);
        more = page.hasMore;
      }
      failures = 0;
      pullIn(beingRead.size ? BRISK_MS : IDLE_MS);
    } catch (error) {
      pullIn(Math.min(IDLE_MS, 1000 * 2 ** failures++));
      throw error;
    }
  });

  /** Never puts off a pull that is due sooner. */
  function pullIn(ms: number) {
    const at = clock.now() + ms;
    if (stopped || at >= timer.at) return;
    timer.cancel();
    const cancel = clock.after(ms, () => {
      timer.at = Infinity;
      if (connection.getState().foreground) pull().catch(() => {});
    });
    timer = { at, cancel };
  }

  return {
    pull,
    pullSoon: () => pullIn(BRISK_MS),
    track(changed: Entry[]) {
      for (const entry of changed) {
        const { id, status } = entry.document;
        if ((status === "uploaded" || status === "analysing") && !isDeleted(entry)) beingRead.add(id);
        else beingRead.delete(id);
      }
    },
    stop() {
      stopped = true;
      timer.cancel();
    },
  };
}
