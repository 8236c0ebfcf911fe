import type { KeyObject } from "node:crypto";
import type { Keys } from "./config/keys";
import type { Logger } from "./config/logger";
import type { Settings } from "./config/settings";
import type { Signals } from "./db/signals";
import type { Db } from "./db/types";
import type { Jobs } from "./jobs/queue";
import type { OidcProvider } from "./services/accounts/oidc";
import type { AiClient } from "./services/ai/client";
import type { Reader } from "./services/reading/types";
import type { Storage } from "./services/storage/types";

/** What services work with. It holds no state that a second process would need. */
export interface Context {
  settings: Settings;
  log: Logger;
  keys: Keys;
  agentKey: KeyObject;
  epoch: string;
  db: Db;
  jobs: Jobs;
  signals: Signals;
  /** Aborts when the process begins to shut down. */
  stopping: AbortSignal;
  storage: Storage;
  reader: Reader;
  /** Null unless the operator has set a provider. */
  ai: AiClient | null;
  /** Null while sign-in is local. */
  oidc: OidcProvider | null;
}
