import type { DocumentsApi } from "../api/documents";
import { ApiError } from "../api/errors";
import { createActions } from "./actions";
import { createDelivery } from "./deliver";
import { createDisplay } from "./display";
import { idOf, loadEntries } from "./entries";
import { isDeleted } from "./document-entry";
import { createFileCache } from "./file-cache";
import { originalsFolder } from "./layout";
import { adoptOrphans } from "./orphans";
import { storePage } from "./pages";
import { createParcels } from "./parcels";
import type { Clock, Connection, Files, TextStorage } from "./ports";
import { createPuller } from "./puller";
import { createRecordActions } from "./record-actions";
import { createSender } from "./sender";
import type { AnyEntry, OutboxView } from "./types";
import { createView } from "./view";

/** With more than this waiting, screens hear of progress in batches. */
const BACKLOG = 10;

interface Needs {
  userId: string;
  /** Bound to this user's token, so that a queue can never run under another's. */
  api: DocumentsApi;
  storage: TextStorage;
  files: Files;
  clock: Clock;
  connection: Connection & { subscribe(listener: () => void): () => void };
  show(view: Partial<OutboxView>): void;
}

export type Outbox = Awaited<ReturnType<typeof openOutbox>>;

/** Loads a user's documents and records and keeps them in step with the server. If it rejects, it wrote nothing. */
export async function openOutbox({ userId, api, storage, files, clock, connection, show }: Needs) {
  const [entries, originals] = await Promise.all([loadEntries(storage, userId), files.list(originalsFolder(userId))]);
  // A full disk must not keep the app from opening, so each sync tries this again.
  const adopt = () => entries.update(() => adoptOrphans(entries, originals)).catch(() => {});
  await adopt();

  const view = createView(entries, () => sender.waiting());
  const display = createDisplay({ clock, show, render: view.render, isBacklog: () => sender.count() > BACKLOG });
  const cache = createFileCache(userId, entries, files, api);
  const puller = createPuller({
    entries,
    api,
    clock,
    connection,
    store: (page) => storePage(page, entries, cache.heldOriginals),
  });
  const sender = createSender({
    clock,
    connection,
    onAdvance: display.noteChange,
    onSettled: (id) => view.setProgress(id, null),
  });

  function onProgress(id: string, fraction: number) {
    view.setProgress(id, fraction);
    display.noteChange();
  }
  const parcelOf = createParcels(entries, createDelivery({ userId, api, files, onProgress }));

  function track(changed: AnyEntry[]) {
    view.touch(changed);
    sender.track(changed.map((entry) => [idOf(entry), parcelOf(entry)]));
  }

  /** Skips every wait and asks the server for news. */
  function sync() {
    void adopt();
    sender.skipWaits();
    return puller.pull();
  }

  entries.watch((changed) => {
    track(changed);
    if (changed.some((entry) => "document" in entry && isDeleted(entry))) void cache.trim();
  });
  const unsubscribe = connection.subscribe(() => {
    sender.advance();
    puller.onConnectionChange();
  });
  track([...entries.all(), ...entries.allRecords()]);
  display.flush();
  puller.pull().then(cache.trim, cache.trim);

  const save = (work: () => AnyEntry[]) => entries.update(work).then(display.flush);

  return {
    ...createActions({ userId, entries, files, clock, save, isStuck: sender.isStuck, onFileAdded: cache.noteAdded }),
    ...createRecordActions({ entries, save }),
    cache,
    detail: api.detail,
    sync,
    discard: (id: string) => sender.discard(id).then(display.flush),

    async sendNow() {
      await sync().catch(() => {});
      await sender.drain(() => true);
    },

    /** Resolves once the server has every edit, record and delete, so that a report made there matches the screen. */
    async flush() {
      await sync();
      const isDrained = await sender.drain(({ hasEdits }) => hasEdits);
      if (!isDrained) throw new ApiError(connection.getState().online ? "unsent" : "offline");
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
