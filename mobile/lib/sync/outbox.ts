import type { DocumentsApi } from "../api/documents";
import { ApiError } from "../api/errors";
import { createActions } from "./actions";
import { createDelivery } from "./deliver";
import { createDisplay } from "./display";
import { loadEntries } from "./entries";
import { isDeleted, isEdit } from "./entry";
import { createFileCache } from "./file-cache";
import { originalsFolder } from "./layout";
import { createListing } from "./listing";
import { adoptOrphans } from "./orphans";
import type { Clock, Connection, Files, Records } from "./ports";
import { createPuller } from "./puller";
import { createSender } from "./sender";
import type { Entry, OutboxView } from "./types";

interface Needs {
  userId: string;
  /** Bound to this user's token, so that a queue can never run under another's. */
  api: DocumentsApi;
  records: Records;
  files: Files;
  clock: Clock;
  connection: Connection & { subscribe(listener: () => void): () => void };
  show(view: Partial<OutboxView>): void;
}

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;

const hasEdits = ({ changes }: Entry) => changes.some(isEdit);

/** Loads a user's documents and keeps them in step with the server. Rejects, having written nothing, if it cannot. */
export async function openOutbox({ userId, api, records, files, clock, connection, show }: Needs) {
  const [entries, originals] = await Promise.all([loadEntries(records, userId), files.list(originalsFolder(userId))]);
  // A full disk must not keep the app from opening, so each sync tries this again.
  const adopt = () => entries.update(() => adoptOrphans(entries, originals)).catch(() => {});
  await adopt();

  let progress: OutboxView["progress"] = {};
  const { publish, ...display } = createDisplay(show, clock);
  const relist = createListing((id) => id in progress);

  function setProgress(id: string, fraction: number | null) {
    const { [id]: before, ...others } = progress;
    progress = fraction === null ? others : { ...others, [id]: fraction };
    const entry = entries.get(id);
    // Only the start and the end of an upload change the list.
    const statusChanged = (before === undefined) !== (fraction === null);
    publish(entry && statusChanged ? { progress, ...relist([entry]) } : { progress });
  }

  const cache = createFileCache(userId, entries, files, api);
  const puller = createPuller({ entries, api, clock, connection, heldOriginals: cache.heldOriginals });
  const sender = createSender({
    entries,
    clock,
    connection,
    deliver: createDelivery({ userId, api, files, onProgress: setProgress }),
    onWaiting: (waiting) => publish({ waiting }),
    onSettled(id) {
      setProgress(id, null);
      puller.pullSoon();
    },
  });

  function track(changed: Entry[]) {
    publish({ firstSync: !entries.position().finished, ...(changed.length > 0 && relist(changed)) });
    puller.track(changed);
    sender.track(changed);
  }

  /** Skips every wait and asks the server for news. */
  function sync() {
    void adopt();
    sender.skipWaits();
    return puller.pull();
  }

  entries.watch((changed) => {
    track(changed);
    if (changed.some(isDeleted)) void cache.trim();
  });
  const unsubscribe = connection.subscribe(() => {
    sender.advance();
    if (!connection.getState().online) puller.pullSoon();
  });
  track(entries.all());
  display.flush();
  puller.pull().then(cache.trim, cache.trim);

  return {
    ...createActions({
      userId,
      entries,
      files,
      clock,
      isStuck: sender.isStuck,
      onFileAdded: cache.noteAdded,
      onSaved: display.flush,
    }),
    cache,
    detail: api.detail,
    sync,

    async sendNow() {
      await sync().catch(() => {});
      await sender.drain(() => true);
    },

    /** Resolves once the server has every edit and delete, so that a report made there matches the screen. */
    async flush() {
      await sync();
      if (!(await sender.drain(hasEdits))) throw new ApiError(connection.getState().online ? "unsent" : "offline");
    },

    async close() {
      display.close();
      unsubscribe();
      sender.stop();
      puller.stop();
      await entries.close();
    },
  };
}
