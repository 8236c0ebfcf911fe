import type { Logger } from "../config/logger";
import type { Settings } from "../config/settings";
import { connectEmbedded } from "./embedded/connect";
import { connectPostgres } from "./postgres";
import type { Connection } from "./types";

/** Opens the database and brings its tables up to date. */
export const connect = (settings: Settings, log: Logger): Promise<Connection> =>
  settings.DATABASE_URL ? connectPostgres(settings.DATABASE_URL, log) : connectEmbedded(settings.DATA_DIR, log);
