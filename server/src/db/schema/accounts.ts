import type { Profile } from "@tax-receipts/core";
import { bigint, index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { moment, now } from "../columns";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** "local", or the OpenID provider's address. */
    issuer: text().notNull(),
    subject: text().notNull(),
    email: text().notNull(),
    /** The last revision given to one of this user's documents. */
    revision: bigint({ mode: "number" }).notNull().default(0),
    /** The latest year for which this user's assets have had their deductions made. */
    carriedThroughFy: integer().notNull(),
    createdAt: moment().notNull().$defaultFn(now),
  },
  (table) => [unique().on(table.issuer, table.subject)],
);

/** A column for rows that go when their user does. */
export const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

export const sessions = pgTable(
  "sessions",
  { tokenHash: text().primaryKey(), userId: owner(), expiresAt: moment().notNull() },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** Only the random id is kept, so that a device can learn at any time that its account is gone. */
export const deletedAccounts = pgTable("deleted_accounts", {
  id: uuid().primaryKey(),
});

export const profiles = pgTable("profiles", {
  userId: owner().primaryKey(),
  occupation: text().notNull(),
  occupationOther: text(),
  secondOccupation: text(),
  abn: text(),
  employmentType: text().$type<Profile["employmentType"]>().notNull(),
  currentFy: integer().notNull(),
  disclaimerAcceptedAt: moment().notNull(),
});

export const subscriptions = pgTable("subscriptions", {
  userId: owner().primaryKey(),
  expiresAt: moment().notNull(),
  originalTransactionId: text().notNull(),
});

export const tfnVault = pgTable("tfn_vault", {
  userId: owner().primaryKey(),
  /** A compact JWE that only the agent's private key opens. */
  ciphertext: text().notNull(),
  keyId: text().notNull(),
  last3: text().notNull(),
  updatedAt: moment().notNull(),
});
