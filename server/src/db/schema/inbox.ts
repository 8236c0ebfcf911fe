import type { Mail } from "@tax-receipts/core";
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { moment, now } from "../columns";
import { owner, users } from "./accounts";

/** A retired address keeps its row, with no user, so that it is never issued again. */
export const inboxAddresses = pgTable("inbox_addresses", {
  localPart: text().primaryKey(),
  userId: uuid()
    .unique()
    .references(() => users.id, { onDelete: "set null" }),
  createdAt: moment().notNull().$defaultFn(now),
});

export const mail = pgTable(
  "mail",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    /** The same for every delivery of one message. */
    fingerprint: text().notNull(),
    /** `arriving` until the message is stored. The row comes first, so that no file is left without one. */
    status: text().$type<Mail["status"] | "arriving">().notNull().default("arriving"),
    sender: text(),
    subject: text(),
    parts: jsonb().$type<Mail["parts"]>().notNull().default([]),
    /** Times that unpacking crashed or stalled the reader. */
    failedAttempts: integer().notNull().default(0),
    /** It made no document, or may hold an unsaved receipt. Null until that has been examined. */
    needsUser: boolean(),
    /** When the user was shown that it needs them. */
    seenAt: moment(),
    receivedAt: moment().notNull().$defaultFn(now),
  },
  (table) => [
    unique().on(table.userId, table.fingerprint),
    index().on(table.userId, table.receivedAt),
    index().on(table.receivedAt),
  ],
);
export type MailRow = typeof mail.$inferSelect;
