import { boolean, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment } from "../columns";

/** One row, for what every process must agree on. */
export const installation = pgTable("installation", {
  single: boolean().primaryKey().default(true),
  /** Renewed by a restore, which tells phones to sync from the start. */
  epoch: uuid().notNull().defaultRandom(),
  fileKeyId: text().notNull(),
  /** Seals TFNs until an agent's key is set. Its private half was never kept. */
  placeholderAgentKey: text().notNull(),
  /** When the remains of deleted data were last cleared away. */
  scrubbedAt: moment(),
});

/** A migration makes this table unlogged: it is written on every request, and losing it in a crash does no harm. */
export const rateCounters = pgTable("rate_counters", {
  key: text().primaryKey(),
  hits: integer().notNull(),
  resetsAt: moment().notNull(),
});
