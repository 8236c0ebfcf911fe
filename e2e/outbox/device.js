// The phone's real outbox and API client, on storage in memory and a clock that the test moves.
import { createHash } from "node:crypto";
import axios from "axios";
import { createStore } from "zustand/vanilla";
import { createDocumentsApi } from "../../mobile/lib/api/documents.ts";
import { createClient } from "../../mobile/lib/api/http.ts";
import { openOutbox } from "../../mobile/lib/sync/outbox.ts";

export const sha256 = (bytes) => createHash("sha256").update(bytes).digest("hex");

const httpAdapter = axios.getAdapter("http");
export const overHttp = (config) => httpAdapter({ ...config, proxy: false });

const under = (map, prefix) => [...map].filter(([key]) => key.startsWith(prefix));

function memoryDisk() {
  const texts = new Map();
  const blobs = new Map();
  const storage = {
    get: (key) => texts.get(key) ?? null,
    setMany: (pairs) => pairs.forEach(([key, value]) => texts.set(key, value)),
    entries: (prefix) => under(texts, prefix),
  };
  const files = {
    save: (name, bytes) => void blobs.set(name, bytes),
    sha256: (name) => sha256(blobs.get(name)),
    uri: (name) => (blobs.has(name) ? name : null),
    remove: (name) => void blobs.delete(name),
    list: (folder) =>
      under(blobs, `${folder}/`).map(([name, { length }]) => ({
        name: name.slice(folder.length + 1),
        size: length,
        modifiedAt: START,
      })),
  };
  return { storage, files, blobs };
}

const START = Date.now();

function manualClock() {
  const timers = new Set();
  let now = START;
  return {
    now: () => now,
    after(ms, call) {
      const timer = { at: now + ms, call };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(ms) {
      now += ms;
      for (const timer of [...timers]) if (timer.at <= now && timers.delete(timer)) timer.call();
    },
  };
}

const through = (port, around) =>
  Object.fromEntries(
    Object.entries(port).map(([name, call]) => [name, (...args) => around(name, () => call(...args))]),
  );

/** Storage outlives each launch. `onDisk` and `onWire` stand around every storage call and every request. */
export function createDevice(origin, userId, transport = overHttp) {
  const { storage, files, blobs } = memoryDisk();

  async function launch(token, { onDisk = async (_, run) => run(), onWire = (_, run) => run(), ...hooks } = {}) {
    const { onUnauthorized = () => {}, alterApi = (api) => api, onShow = () => {} } = hooks;
    const clock = manualClock();
    const connection = createStore(() => ({ online: true, foreground: true }));
    const onReachable = (online) => online === connection.getState().online || connection.setState({ online });

    // An axios instance takes its transport from the defaults at the moment it is made.
    axios.defaults.adapter = (config) =>
      // The test's clock decides when time passes, so the server holds no request.
      onWire(config, () => transport({ ...config, params: { ...config.params, wait: undefined } }));
    const client = createClient({ origin, token, onReachable, onUnauthorized });
    const api = alterApi(
      createDocumentsApi(client, async (name) => ({ data: blobs.get(name) })),
      blobs,
    );

    const view = { documents: [], byId: new Map(), records: [] };
    const disk = { storage: through(storage, onDisk), files: through(files, onDisk) };
    const show = (changed) => {
      Object.assign(view, changed);
      onShow(changed);
    };
    const outbox = await openOutbox({ userId, api, ...disk, clock, connection, show });
    return { ...outbox, view, clock, client };
  }

  return { launch, blobs };
}
