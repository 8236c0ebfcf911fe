import type { RecordFields } from "@tax-receipts/core";
import { bigint, jsonb, pgTable, primaryKey, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { moment } from "../columns";
import { owner } from "./accounts";

export const records = pgTable(
  "records",
  {
    userId: owner(),
    id: uuid().notNull(),
    revision: bigint({ mode: "number" }).notNull(),
    /** Null once the record is deleted. */
    fields: jsonb().$type<RecordFields>(),
    updatedAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] }), uniqueIndex().on(table.userId, table.revision)],
);
