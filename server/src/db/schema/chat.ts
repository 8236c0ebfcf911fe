import type { ChatMessage } from "@tax-receipts/core";
import { bigint, boolean, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { moment, now } from "../columns";
import { owner } from "./accounts";

export const chatMessages = pgTable(
  "chat_messages",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    /** Orders a question and an answer that share a time stamp. */
    position: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    role: text().$type<ChatMessage["role"]>().notNull(),
    text: text().notNull(),
    sources: jsonb().$type<ChatMessage["sources"]>().notNull(),
    verdict: text().$type<ChatMessage["verdict"]>(),
    receipts: jsonb().$type<ChatMessage["receipts"]>().notNull().default([]),
    suggestions: jsonb().$type<ChatMessage["suggestions"]>().notNull().default([]),
    numberRemoved: boolean().notNull(),
    createdAt: moment().notNull().$defaultFn(now),
  },
  (table) => [index().on(table.userId, table.position)],
);
