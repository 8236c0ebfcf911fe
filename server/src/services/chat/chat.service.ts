import { randomUUID } from "node:crypto";
import {
  type ChatInput,
  type ChatMessage,
  type ChatReply,
  isLockedYear,
  MASK,
  maskTogether,
  storableText,
  sydneyDate,
} from "@tax-receipts/core";
import { desc, eq, getTableColumns } from "drizzle-orm";
import type { Context } from "../../context";
import { chatMessages } from "../../db/schema/chat";
import type { Db } from "../../db/types";
import { type Account, taxpayerOf } from "../accounts/account.service";
import { AnalysisError } from "../analysis-error";
import { ApiError, invalidValue } from "../api-error";
import { pricedBooks } from "../years/books";
import { answer, type Asker } from "./answer";
import type { Reply } from "./answers/reply";
import { rewordedByProvider } from "./provider";

const SHOWN_MESSAGES = 200;
/** Enough turns to hold a TFN typed one digit at a time. */
const MASKED_TOGETHER = 20;
/** A follow-up can reach back this far for its subject. */
const FOLLOWED_MESSAGES = 10;
const SENT_MESSAGES = 6;

const { userId: _userId, position: _position, ...messageColumns } = getTableColumns(chatMessages);

/** The latest messages, oldest first. */
export async function chatHistory(db: Db, userId: string, limit = SHOWN_MESSAGES): Promise<ChatMessage[]> {
  const latest = await db
    .select(messageColumns)
    .from(chatMessages)
    .where(eq(chatMessages.userId, userId))
    .orderBy(desc(chatMessages.position))
    .limit(limit);
  return latest.reverse();
}

const questionsIn = (history: ChatMessage[]) => history.filter(({ role }) => role === "user");

/** Masks a new question. When it completes a number that earlier ones began, those are masked again in the store. */
async function maskQuestion(db: Db, history: ChatMessage[], typed: string): Promise<string> {
  const earlier = questionsIn(history);
  const masked = maskTogether([...earlier.map(({ text }) => text), storableText(typed)]);
  for (const [index, { id, text }] of earlier.entries()) {
    if (masked[index] === text) continue;
    await db.update(chatMessages).set({ text: masked[index], numberRemoved: true }).where(eq(chatMessages.id, id));
  }
  return masked.at(-1) ?? "";
}

function askerFor(db: Db, account: Account): Asker {
  return {
    taxpayer: taxpayerOf(account),
    today: sydneyDate(),
    usualFy: account.freeFy,
    openYear: async (fy) => (isLockedYear(account, fy) ? null : pricedBooks(db, account, fy)),
  };
}

async function replyTo(text: string, history: ChatMessage[], context: Context, account: Account): Promise<Reply> {
  const asker = askerFor(context.db, account);
  const reply = await answer([...questionsIn(history).map((question) => question.text), text], asker);
  if (!context.ai) return reply;
  try {
    return await rewordedByProvider(
      context.ai,
      reply,
      [...history.slice(-SENT_MESSAGES), { role: "user", text }],
      asker,
    );
  } catch (error) {
    if (!(error instanceof AnalysisError)) throw error;
    context.log.warn("chat failed", { errorCode: error.code, error });
    throw new ApiError(502, error.code, "Couldn't answer, try again");
  }
}

function turnIn(history: ChatMessage[], questionId: string): ChatReply | undefined {
  const at = history.findIndex(({ id, role }) => id === questionId && role === "user");
  const [question, message] = at < 0 ? [] : history.slice(at);
  return question && message && { question, message };
}

/** A question is stored only with its answer, and once for each id, so that trying again never repeats it. */
export async function ask(
  context: Context,
  account: Account,
  { id = randomUUID(), text: typed }: ChatInput,
): Promise<ChatReply> {
  const { db } = context;
  const userId = account.user.id;
  const recent = await chatHistory(db, userId, MASKED_TOGETHER);
  const stored = turnIn(recent, id);
  if (stored) return stored;

  const text = await maskQuestion(db, recent, typed);
  const reply = await replyTo(text, await chatHistory(db, userId, FOLLOWED_MESSAGES), context, account);
  const turn = await db.transaction(async (tx) => {
    const [question] = await tx
      .insert(chatMessages)
      .values({ id, userId, role: "user", text, sources: [], numberRemoved: text.includes(MASK) })
      .onConflictDoNothing()
      .returning(messageColumns);
    if (!question) return turnIn(await chatHistory(tx, userId), id);
    const [message] = await tx
      .insert(chatMessages)
      .values({ userId, role: "assistant", ...reply, numberRemoved: false })
      .returning(messageColumns);
    return message && { question, message };
  });
  if (!turn) throw invalidValue("That id belongs to another message.");
  return turn;
}
