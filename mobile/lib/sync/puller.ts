import type { SyncPage } from "@tax-receipts/core";
import type { DocumentsApi } from "../api/documents";
import type { Entries } from "./entries";
import { isDeleted, receive } from "./entry";
import type { Clock, Connection } from "./ports";
import { predates, rejoin } from "./restore";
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

  async function store({ documents, cursor, hasMore, epoch }: SyncPage) {
    const settled = entries.position().epoch;
    const held = epoch === settled ? new Set() : await heldOriginals();
    const received = () =>
      documents.map((document) => {
        const entry = entries.get(document.id);
        const restored = entry && predates(entry, epoch) && !document.deleted;
        return restored ? rejoin(entry, document, epoch, held.has(document.id)) : receive(entry, document, epoch);
      });
    await entries.update(received, { cursor, epoch: settled });
    if (hasMore || epoch === settled) return;

    // The whole of a new database has been read, so it lacks whatever it has not mentioned.
    const lacking = () => entries.all().filter((entry) => predates(entry, epoch));
    const rejoined = () => lacking().map((entry) => rejoin(entry, null, epoch, held.has(entry.document.id)));
    await entries.update(rejoined, { cursor, epoch });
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
