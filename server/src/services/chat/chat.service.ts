import { type ChatMessage, type ChatReply, MASK, maskTogether, storableText, sydneyDate } from "@tax-receipts/core";
import { desc, eq, getTableColumns } from "drizzle-orm";
import type { Context } from "../../context";
import { chatMessages } from "../../db/schema/chat";
import type { Db } from "../../db/types";
import { type Account, taxpayerOf } from "../accounts/account.service";
import { AnalysisError } from "../analysis-error";
import { ApiError } from "../api-error";
import { resolveOccupation } from "../tax-data";
import { type Answer, answerFromGuide, understand } from "./answer";
import { describeClaims } from "./claims";
import { answerWithProvider } from "./provider";

const SHOWN_MESSAGES = 200;
/** Enough turns to hold a TFN typed one digit at a time. */
const MASKED_TOGETHER = 20;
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

async function answer(context: Context, account: Account, history: ChatMessage[], text: string): Promise<Answer> {
  const { question, hits, fy = account.freeFy } = understand(text, questionsIn(history).at(-1)?.text, sydneyDate());
  const taxpayer = taxpayerOf(account);
  const wantsClaims = hits.some(({ passage }) => passage.answer.includes("{claims}"));
  const claims = wantsClaims ? await describeClaims(context.db, account, fy) : "";
  const asked = { question, fy, claims, occupation: resolveOccupation(taxpayer) };
  if (!context.ai) return answerFromGuide(hits, asked);

  const thread = [...history, { role: "user" as const, text }];
  try {
    return await answerWithProvider(context.ai, thread, { hits, asked, taxpayer });
  } catch (error) {
    if (!(error instanceof AnalysisError)) throw error;
    context.log.warn("chat failed", { errorCode: error.code, error });
    throw new ApiError(502, error.code, "Couldn't answer, try again");
  }
}

/** A question is stored only with its answer, so that trying again after a failure does not repeat it. */
export async function ask(context: Context, account: Account, typed: string): Promise<ChatReply> {
  const { db } = context;
  const userId = account.user.id;
  const text = await maskQuestion(db, await chatHistory(db, userId, MASKED_TOGETHER), typed);
  const reply = await answer(context, account, await chatHistory(db, userId, SENT_MESSAGES), text);
  const [question, message] = await db
    .insert(chatMessages)
    .values([
      { userId, role: "user", text, sources: [], numberRemoved: text.includes(MASK) },
      { userId, role: "assistant", ...reply, numberRemoved: false },
    ])
    .returning(messageColumns);
  if (!question || !message) throw new Error("The chat turn was not stored");
  return { question, message };
}
