import { chatHistorySchema, type ChatInput, chatReplySchema } from "@tax-receipts/core";
import { request } from "./client";

/** Longer than the server waits for an AI provider, so that its own refusal arrives first. */
const ANSWER_TIMEOUT_MS = 120_000;

export const getChat = () => request(chatHistorySchema, { url: "/chat" });

export const postQuestion = (question: ChatInput) =>
  request(chatReplySchema, { method: "POST", url: "/chat", data: question, timeout: ANSWER_TIMEOUT_MS });
