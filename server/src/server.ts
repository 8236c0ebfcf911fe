import { setMaxListeners } from "node:events";
import { createServer } from "node:http";
import { createApp } from "./app";
import { listen } from "./config/listen";
import { createLogger, type Logger } from "./config/logger";
import type { Settings } from "./config/settings";
import type { Context } from "./context";
import { connect } from "./db/connect";
import { startJobs } from "./jobs/queue";
import { startWorkers } from "./jobs/workers";
import { createOidcProvider } from "./services/accounts/oidc";
import { createAiClient } from "./services/ai/client";
import { startMailListener } from "./services/inbox/listener";
import { openInstallation } from "./services/installation.service";
import { startReader } from "./services/reading/reader";
import { refuseToStartOnFullDisk, watchDisk } from "./services/storage/disk-space";
import { openStorage } from "./services/storage/storage.service";

const REQUEST_DRAIN_MS = 10_000;
const READER_REST_MS = 10 * 60_000;

type OnStop = (stop: () => Promise<unknown>) => void;

export interface RunningServer {
  context: Context;
  /** Undefined where this process does not have the role. */
  port?: number;
  smtpPort?: number;
  /** Stops taking work, finishes what is under way, and closes. */
  stop(): Promise<void>;
}

async function openContext(settings: Settings, log: Logger, stopping: AbortSignal, onStop: OnStop): Promise<Context> {
  refuseToStartOnFullDisk(settings);
  onStop(watchDisk(settings, log));

  // The reader warms up while the database opens. Without the worker role it only draws previews.
  const warmingReader = startReader({
    workers: settings.ROLES.includes("worker") ? settings.READER_THREADS : 1,
    // A worker on its own gets no warning of a file, so it stays ready.
    restAfterMs: settings.ROLES.includes("api") ? READER_REST_MS : undefined,
  });
  warmingReader.catch(() => {});
  onStop(async () => (await warmingReader).close());

  const connection = await connect(settings, log);
  onStop(connection.close);
  const installation = await openInstallation(connection.db, settings);
  const storage = await openStorage(settings, installation.keys);
  const jobs = await startJobs(connection, log);
  onStop(jobs.stop);

  const reader = await warmingReader;
  const { AI_BASE_URL: baseUrl, AI_MODEL: model, OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId } = settings;
  const aiAccess = { apiKey: settings.AI_API_KEY, timeoutMs: settings.AI_TIMEOUT_MS };
  return {
    ...installation,
    settings,
    log,
    db: connection.db,
    jobs,
    signals: jobs.signals,
    stopping,
    storage,
    reader,
    ai: baseUrl && model ? createAiClient({ baseUrl, model, ...aiAccess }) : null,
    oidc:
      issuer && clientId ? createOidcProvider({ issuer, clientId, clientSecret: settings.OIDC_CLIENT_SECRET }) : null,
  };
}

async function startHttp(context: Context, onStop: OnStop): Promise<number> {
  const server = createServer(createApp(context));
  const port = await listen(server, context.settings.HOST, context.settings.PORT, "PORT");
  onStop(async () => {
    // close() ends only the connections that are idle at that moment.
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), REQUEST_DRAIN_MS);
    await new Promise((closed) => server.close(closed));
    clearInterval(sweep);
    clearTimeout(deadline);
  });
  return port;
}

export async function startServer(settings: Settings, log = createLogger(settings.LOG_LEVEL)): Promise<RunningServer> {
  const started: (() => Promise<unknown>)[] = [];
  const onStop: OnStop = (stop) => started.push(stop);
  const stopping = new AbortController();
  // Every waiting request listens to it.
  setMaxListeners(0, stopping.signal);
  async function stop() {
    stopping.abort();
    for (const stopPart of started.splice(0).reverse()) {
      await stopPart().catch((error) => log.warn("a part did not stop cleanly", { error }));
    }
  }

  try {
    const context = await openContext(settings, log, stopping.signal, onStop);
    if (settings.ROLES.includes("worker")) await startWorkers(context);
    const smtp = settings.ROLES.includes("mail") ? await startMailListener(context) : undefined;
    if (smtp) onStop(smtp.close);
    const port = settings.ROLES.includes("api") ? await startHttp(context, onStop) : undefined;
    return { context, port, smtpPort: smtp?.port, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
