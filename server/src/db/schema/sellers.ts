import { pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { owner } from "./accounts";

/** What each user calls the seller with an ABN, where they have set the name themselves. */
export const sellerNames = pgTable(
  "seller_names",
  { userId: owner(), abn: text().notNull(), name: text().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.abn] })],
);
