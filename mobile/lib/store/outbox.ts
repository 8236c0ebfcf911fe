// The signed-in user's outbox, on this device's real storage and network.
import { createDocumentsApi } from "../api/documents";
import type { Client } from "../api/http";
import { files } from "../device/files";
import { storage } from "../device/storage";
import { fileBody } from "../device/upload";
import { openOutbox, type Outbox } from "../sync/outbox";
import type { Clock } from "../sync/ports";
import { Refusal } from "../sync/refusal";
import type { OutboxView } from "../sync/types";
import { useConnection } from "./connection";
import { createUserStore } from "./user-store";

export const useOutboxView = createUserStore<OutboxView>({
  documents: [],
  byId: new Map(),
  records: [],
  waiting: [],
  progress: {},
  firstSync: true,
  skipped: 0,
});

const clock: Clock = {
  now: () => Date.now(),
  after(ms, call) {
    const timer = setTimeout(call, ms);
    return () => clearTimeout(timer);
  },
};

let current: Outbox | null = null;

export function outbox(): Outbox {
  if (!current) throw new Refusal("signed_out");
  return current;
}

export async function startOutbox(userId: string, client: Client) {
  const api = createDocumentsApi(client, fileBody);
  current = await openOutbox({
    userId,
    api,
    storage,
    files,
    clock,
    connection: useConnection,
    show: useOutboxView.setState,
  });
}

export async function stopOutbox() {
  const stopping = current;
  current = null;
  await stopping?.close();
}

/** Never rejects: the banner and the waiting list say how it went. */
export const syncDocuments = async () => current?.sync().catch(() => {});
